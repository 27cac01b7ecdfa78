package schedule_test

import (
	"testing"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is one family on 11 January 2027.
type fixture struct {
	server      *apitest.Server
	childminder *apitest.Client
	parent      *apitest.Client
	childID     uuid.UUID
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	childID := childminder.CreateChild().ID
	return fixture{server, childminder, childminder.CreateParent(childID), childID}
}

// createStartedAbsence returns the parent's report for 11 to 15 January, and moves the clock to 13 January.
func (f fixture) createStartedAbsence() oapi.Absence {
	record := f.parent.CreateAbsence(f.childID, "2027-01-11", "2027-01-15")
	f.server.SetTime("2027-01-13T09:00:00Z")
	return record
}

func TestCreateClosure_RejectsEndBeforeStart(t *testing.T) {
	record := oapi.Closure{ID: uuid.New(), Start: "2027-02-02", End: "2027-02-01"}

	newFixture(t).childminder.Create("closure", record.ID, record).RequireRejected(oapi.ErrorCodeEndBeforeStart)
}

func TestCreateAbsence_AcceptsPastDatesFromChildminder(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewAbsence(f.childID, "2027-01-04", "2027-01-06")

	f.childminder.Create("absence", record.ID, record).RequireApplied()
}

func TestCreateAbsence_RejectsPastDatesFromParent(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewAbsence(f.childID, "2027-01-10", "2027-01-12")

	f.parent.Create("absence", record.ID, record).RequireRejected(oapi.ErrorCodeAbsenceInPast)
}

func TestDeleteAbsence_LetsParentWithdrawReportForToday(t *testing.T) {
	f := newFixture(t)
	record := f.parent.CreateAbsence(f.childID, "2027-01-11", "2027-01-12")

	f.parent.Delete("absence", record.ID).RequireApplied()
}

func TestDeleteAbsence_RejectsParentOnceADayHasPassed(t *testing.T) {
	f := newFixture(t)

	f.parent.Delete("absence", f.createStartedAbsence().ID).RequireRejected(oapi.ErrorCodeAbsenceInPast)
}

func TestDeleteAbsence_RejectsParentWhoDidNotReportIt(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreateAbsence(f.childID, "2027-01-12", "2027-01-12")

	f.parent.Delete("absence", record.ID).RequireRejected(oapi.ErrorCodeForbidden)
}

func TestUpdateAbsence_LetsParentEndItYesterday(t *testing.T) {
	f := newFixture(t)

	f.parent.Update("absence", f.createStartedAbsence().ID, apitest.Fields{"end": "2027-01-12"}).RequireApplied()
}

func TestUpdateAbsence_RejectsParentWhoRemovesPastDay(t *testing.T) {
	f := newFixture(t)

	f.parent.Update("absence", f.createStartedAbsence().ID, apitest.Fields{"end": "2027-01-11"}).RequireRejected(oapi.ErrorCodeAbsenceInPast)
}

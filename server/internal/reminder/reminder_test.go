package reminder_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

// The fixture's invoice is sent on 11 January and due on 25 January.
const (
	firstOverdueMorning = "2027-01-26T09:00:00Z"
	oneWeekLater        = "2027-02-02T09:00:00Z"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

type fixture struct {
	server      *apitest.Server
	childminder *apitest.Client
	guardian    oapi.Guardian
	invoice     oapi.Invoice
}

func newFixture(t *testing.T, totalPence int) fixture {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	child := childminder.CreateChild()
	guardian := childminder.CreateGuardian(child.ID)
	return fixture{server, childminder, guardian, childminder.CreateSentInvoice(child.ID, totalPence)}
}

// runJobAt runs the periodic jobs at each time, and returns every reminder delivered so far.
func (f fixture) runJobAt(times ...string) []apitest.Mail {
	for _, now := range times {
		f.server.SetTime(now)
		f.server.RunPeriodicJobs()
	}
	var reminders []apitest.Mail
	for _, message := range f.server.DeliverMails() {
		if strings.Contains(strings.ToLower(message.Subject), "reminder") {
			reminders = append(reminders, message)
		}
	}
	return reminders
}

func TestSendDueReminders_FollowsSchedule(t *testing.T) {
	testCases := map[string]struct {
		runTimes      []string
		expectedCount int
	}{
		"none on the due date":             {[]string{"2027-01-25T19:00:00Z"}, 0},
		"none at night":                    {[]string{"2027-01-26T00:15:00Z"}, 0},
		"one on the first overdue day":     {[]string{firstOverdueMorning}, 1},
		"no second within the week":        {[]string{firstOverdueMorning, "2027-02-01T19:00:00Z"}, 1},
		"a second one week later":          {[]string{firstOverdueMorning, oneWeekLater}, 2},
		"no third":                         {[]string{firstOverdueMorning, oneWeekLater, "2027-03-01T09:00:00Z"}, 2},
		"one at a time after a late start": {[]string{"2027-03-01T09:00:00Z", "2027-03-01T09:15:00Z"}, 1},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, 53500)

			reminders := f.runJobAt(testCase.runTimes...)

			assert.Len(t, reminders, testCase.expectedCount)
		})
	}
}

func TestSendDueReminders_SendsOnceFromOverlappingRuns(t *testing.T) {
	f := newFixture(t, 53500)
	f.server.SetTime(firstOverdueMorning)

	var runs sync.WaitGroup
	for range 3 {
		runs.Go(func() { assert.NoError(t, f.server.App.Jobs.RunPeriodicJobs(t.Context())) })
	}
	runs.Wait()

	assert.Len(t, f.runJobAt(), 1)
}

func TestSendDueReminders_HonoursSwitch(t *testing.T) {
	f := newFixture(t, 53500)
	f.childminder.Update("setting", f.childminder.GetSettingID(), apitest.Fields{"remindersEnabled": false}).RequireApplied()

	assert.Empty(t, f.runJobAt(firstOverdueMorning))
}

func TestSendDueReminders_SkipsPaidInvoice(t *testing.T) {
	f := newFixture(t, 53500)
	f.childminder.CreatePayment(f.invoice, 53500)

	assert.Empty(t, f.runJobAt(firstOverdueMorning))
}

func TestSendDueReminders_SkipsVoidInvoice(t *testing.T) {
	f := newFixture(t, 53500)
	f.childminder.PostInvoiceAction(f.invoice.ID, "void").RequireStatus(http.StatusOK)

	assert.Empty(t, f.runJobAt(firstOverdueMorning))
}

func TestSendDueReminders_SkipsZeroInvoice(t *testing.T) {
	f := newFixture(t, 0)

	assert.Empty(t, f.runJobAt(firstOverdueMorning))
}

func TestSendDueReminders_StatesBalanceAfterPartPayment(t *testing.T) {
	f := newFixture(t, 53500)
	f.childminder.CreatePayment(f.invoice, 40000)

	reminders := f.runJobAt(firstOverdueMorning)

	require.Len(t, reminders, 1)
	assert.Contains(t, string(reminders[0].Text), "£135.00")
}

func TestSendDueReminders_MailsEachRecipientSeparately(t *testing.T) {
	f := newFixture(t, 53500)
	secondGuardian := f.childminder.CreateGuardian(f.invoice.ChildID)

	reminders := f.runJobAt(firstOverdueMorning)

	require.Len(t, reminders, 2)
	assert.ElementsMatch(t, []string{f.guardian.Email, secondGuardian.Email}, []string{reminders[0].Recipient, reminders[1].Recipient})
}

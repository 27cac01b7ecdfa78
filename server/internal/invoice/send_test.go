package invoice_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/datetime"
)

func TestSendInvoice_StampsAttendance(t *testing.T) {
	f := newFixture(t)
	draft, visit := f.createAttendanceDraft()

	f.SendInvoice(draft.ID)

	assert.Equal(t, &draft.ID, f.getStamp(visit.ID))
}

func TestSendInvoice_AcceptsHoursAndLateFeeOfOneRecord(t *testing.T) {
	f := newFixture(t)
	visit := f.CreateAttendance(f.childID, "2027-01-04T08:00:00Z", "2027-01-04T13:20:00Z")
	lateFee := apitest.NewAttendanceLine(visit)
	lateFee.Category = oapi.InvoiceLineCategoryLateFee

	sent := f.SendInvoice(f.CreateDraft(f.childID, apitest.NewAttendanceLine(visit), lateFee).ID)

	assert.Equal(t, oapi.InvoiceStatusSent, sent.Status)
}

func TestSendInvoice_LetsOneOfTwoConcurrentDraftsBillARecord(t *testing.T) {
	f := newFixture(t)
	firstDraft, visit := f.createAttendanceDraft()
	secondDraft := f.CreateDraft(f.childID, apitest.NewAttendanceLine(visit))
	statuses := make([]int, 2)

	var sends sync.WaitGroup
	for index, id := range []uuid.UUID{firstDraft.ID, secondDraft.ID} {
		sends.Go(func() { statuses[index] = f.PostInvoiceAction(id, "send").Status })
	}
	sends.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestSendInvoice_RejectsChangedTimes(t *testing.T) {
	f := newFixture(t)
	draft, visit := f.createAttendanceDraft()
	f.Update("attendance", visit.ID, apitest.Fields{"checkOut": "2027-01-04T13:20:00Z"}).RequireApplied()

	f.PostInvoiceAction(draft.ID, "send").RequireError(http.StatusConflict, oapi.ErrorCodeInvoiceOutdated)
}

func TestSendInvoice_RejectsRemovedRecord(t *testing.T) {
	f := newFixture(t)
	draft, visit := f.createAttendanceDraft()
	f.Delete("attendance", visit.ID).RequireApplied()

	f.PostInvoiceAction(draft.ID, "send").RequireError(http.StatusConflict, oapi.ErrorCodeInvoiceOutdated)
}

func TestSendInvoice_RejectsRecordOfAnotherChild(t *testing.T) {
	f := newFixture(t)
	_, visit := f.createAttendanceDraft()
	draft := f.CreateDraft(f.CreateChild().ID, apitest.NewAttendanceLine(visit))

	f.PostInvoiceAction(draft.ID, "send").RequireError(http.StatusConflict, oapi.ErrorCodeInvoiceOutdated)
}

func TestSendInvoice_RejectsDraftWithoutLines(t *testing.T) {
	f := newFixture(t)

	f.PostInvoiceAction(f.CreateDraft(f.childID).ID, "send").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceEmpty)
}

func TestSendInvoice_RejectsVoidInvoice(t *testing.T) {
	f := newFixture(t)
	draft, _ := f.createAttendanceDraft()
	f.PostInvoiceAction(draft.ID, "void").RequireStatus(http.StatusOK)

	f.PostInvoiceAction(draft.ID, "send").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceNotDraft)
}

func TestSendInvoice_CountsTermsFromLondonDate(t *testing.T) {
	server := apitest.NewServer(t)
	server.SetTime("2027-06-30T23:30:00Z")
	childminder := server.CreateChildminder()

	sent := childminder.CreateSentInvoice(childminder.CreateChild().ID, 500)

	assert.Equal(t, datetime.Date("2027-07-15"), *sent.DueDate)
}

func TestSendInvoice_KeepsDetailsThatItWasSentWith(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)

	f.updateSetting(apitest.Fields{"name": "Renamed", "paymentTermsDays": 1})
	f.Update("child", f.childID, apitest.Fields{"firstName": "Renamed"}).RequireApplied()

	assert.Equal(t, sent, f.SendInvoice(sent.ID))
}

func TestSendInvoice_MailsOnlyGuardiansWhoReceiveInvoices(t *testing.T) {
	f := newFixture(t)
	first, second := f.CreateGuardian(f.childID), f.CreateGuardian(f.childID)
	excludedLink := f.CreateLink(f.CreateGuardian().ID, f.childID)
	f.Update("guardianLink", excludedLink.ID, apitest.Fields{"receivesInvoices": false}).RequireApplied()

	f.CreateSentInvoice(f.childID, 500)

	var recipients []string
	for _, message := range f.Server.DeliverMails() {
		recipients = append(recipients, message.Recipient)
	}
	assert.ElementsMatch(t, []string{first.Email, second.Email}, recipients)
}

func TestSendInvoice_SendsNoSecondMailOnRetry(t *testing.T) {
	f := newFixture(t)
	f.CreateGuardian(f.childID)
	sent := f.CreateSentInvoice(f.childID, 500)

	f.SendInvoice(sent.ID)

	assert.Len(t, f.Server.DeliverMails(), 1)
}

func TestSendInvoice_ReturnsInvoiceAndAttendanceOnRetry(t *testing.T) {
	f := newFixture(t)
	draft, _ := f.createAttendanceDraft()
	f.SendInvoice(draft.ID)

	changes := apitest.DecodeResponse[oapi.ChangedRecords](f.PostInvoiceAction(draft.ID, "send"))

	assert.Len(t, changes.Records, 2)
}

func TestSendInvoice_SucceedsWithoutRecipients(t *testing.T) {
	f := newFixture(t)

	sent := f.CreateSentInvoice(f.childID, 500)

	assert.Equal(t, oapi.InvoiceStatusSent, sent.Status)
}

func TestSendInvoice_RecordsFailedDelivery(t *testing.T) {
	f := newFixture(t)
	recipient := f.CreateGuardian(f.childID)
	sent := f.CreateSentInvoice(f.childID, 500)
	f.Server.RefuseMail(550)

	f.Server.DeliverMails()

	events := *f.getInvoice(sent.ID).Events
	require.Len(t, events, 2)
	assert.Equal(t, oapi.InvoiceEventKindDeliveryFailed, events[1].Kind)
	assert.Equal(t, []string{recipient.Name}, events[1].RecipientNames)
}

func TestResendInvoice_MailsOnceForEachRequestID(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)
	f.CreateGuardian(f.childID)
	repeatedID := uuid.New()

	for _, requestID := range []uuid.UUID{repeatedID, repeatedID, uuid.New()} {
		f.resendInvoice(sent.ID, requestID).RequireStatus(http.StatusOK)
	}

	assert.Len(t, f.Server.DeliverMails(), 2)
}

func TestResendInvoice_ChangesOnlyEvents(t *testing.T) {
	f := newFixture(t)
	f.CreateGuardian(f.childID)
	sent := f.CreateSentInvoice(f.childID, 500)
	f.Server.SetTime("2027-01-13T09:00:00Z")

	f.resendInvoice(sent.ID, uuid.New()).RequireStatus(http.StatusOK)

	resent := f.getInvoice(sent.ID)
	resent.Events = sent.Events
	assert.Equal(t, sent, resent)
}

func TestResendInvoice_RejectsInvoiceWithoutRecipients(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)

	f.resendInvoice(sent.ID, uuid.New()).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceNoRecipients)
}

func TestResendInvoice_RejectsDraft(t *testing.T) {
	f := newFixture(t)

	f.resendInvoice(f.CreateDraft(f.childID).ID, uuid.New()).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceNotSent)
}

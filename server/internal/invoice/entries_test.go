package invoice_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

// hoursEntry bills 10 hours at 650 pence on a date with nothing billed.
var hoursEntry = oapi.InvoiceEntry{Date: "2027-01-04", Category: oapi.InvoiceLineCategoryPaidHours, QuantityHundredths: 1000, UnitPence: 650}

// repricingEntries change the price of hoursEntry and leave its quantity as it is.
var repricingEntries = []oapi.InvoiceEntry{
	{Date: "2027-01-04", Category: oapi.InvoiceLineCategoryPaidHours, QuantityHundredths: -1000, UnitPence: 650, BilledQuantityHundredths: 1000, BilledPence: 6500},
	{Date: "2027-01-04", Category: oapi.InvoiceLineCategoryPaidHours, QuantityHundredths: 1000, UnitPence: 700, BilledQuantityHundredths: 1000, BilledPence: 6500},
}

func newContractFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.CreateContract(f.childID)
	return f
}

func (f fixture) sendEntries(entries ...oapi.InvoiceEntry) oapi.Invoice {
	return f.SendInvoice(f.CreateEntryDraft(f.childID, entries...).ID)
}

func (f fixture) requireOutdated(draft oapi.Invoice) {
	f.PostInvoiceAction(draft.ID, "send").RequireError(http.StatusConflict, oapi.ErrorCodeInvoiceOutdated)
}

func TestCreateDraft_RejectsEntriesThatDifferFromLines(t *testing.T) {
	f := newContractFixture(t)
	record := apitest.NewEntryDraft(f.childID, hoursEntry)
	record.Entries = &[]oapi.InvoiceEntry{}

	f.Create("invoice", record.ID, record).RequireRejected(oapi.ErrorCodeInvalidRequest)
}

func TestSendInvoice_RejectsDateThatIsBilled(t *testing.T) {
	f := newContractFixture(t)
	f.sendEntries(hoursEntry)

	f.requireOutdated(f.CreateEntryDraft(f.childID, hoursEntry))
}

func TestSendInvoice_RejectsRepeatedChangeOfPrice(t *testing.T) {
	f := newContractFixture(t)
	f.sendEntries(hoursEntry)
	f.sendEntries(repricingEntries...)

	f.requireOutdated(f.CreateEntryDraft(f.childID, repricingEntries...))
}

func TestSendInvoice_RejectsAttendanceUnderContract(t *testing.T) {
	f := newFixture(t)
	draft, _ := f.createAttendanceDraft()
	f.CreateContract(f.childID)

	f.requireOutdated(draft)
}

func TestSendInvoice_RejectsBookedHoursOutsideContract(t *testing.T) {
	f := newFixture(t)

	f.requireOutdated(f.CreateEntryDraft(f.childID, hoursEntry))
}

func TestVoidInvoice_ReleasesEntries(t *testing.T) {
	f := newContractFixture(t)
	f.PostInvoiceAction(f.sendEntries(hoursEntry).ID, "void").RequireStatus(http.StatusOK)

	assert.Equal(t, oapi.InvoiceStatusSent, f.sendEntries(hoursEntry).Status)
}

func TestVoidInvoice_RejectsInvoiceThatLaterOneAdjusts(t *testing.T) {
	f := newContractFixture(t)
	original := f.sendEntries(hoursEntry)
	f.sendEntries(repricingEntries...)

	f.PostInvoiceAction(original.ID, "void").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceAdjusted)
}

func TestVoidInvoice_AcceptsAdjustingInvoice(t *testing.T) {
	f := newContractFixture(t)
	f.sendEntries(hoursEntry)

	f.PostInvoiceAction(f.sendEntries(repricingEntries...).ID, "void").RequireStatus(http.StatusOK)
}

func TestVoidInvoice_RejectsRefundedInvoice(t *testing.T) {
	f := newFixture(t)
	refund := f.CreateRefundInvoice(f.childID)
	f.Create("refund", refund.ID, refund).RequireApplied()

	f.PostInvoiceAction(refund.InvoiceID, "void").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceHasPayments)
}

func TestCreateRefund_RejectsVoidInvoice(t *testing.T) {
	f := newFixture(t)
	refund := f.CreateRefundInvoice(f.childID)
	f.PostInvoiceAction(refund.InvoiceID, "void").RequireStatus(http.StatusOK)

	f.Create("refund", refund.ID, refund).RequireRejected(oapi.ErrorCodeRefundNotDue)
}

func TestGetPDF_ShowsCalendar(t *testing.T) {
	f := newContractFixture(t)
	record := apitest.NewEntryDraft(f.childID, hoursEntry)
	record.Calendar = &[]oapi.InvoiceDay{{Date: "2027-01-04", FundedHundredths: 550, PaidHundredths: 400, MissedKind: new(oapi.MissedDayKindChildSick)}}
	f.Create("invoice", record.ID, record).RequireApplied()

	text := f.readPDFText(t, record.ID)

	for _, expected := range []string{"4 Jan", "Off sick", "5.5 h funded", "4 h paid"} {
		assert.Contains(t, text, expected)
	}
}

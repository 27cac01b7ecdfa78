package invoice_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/invoice"
	"wellies/server/internal/pdf/pdftest"
)

var bankDetails = apitest.Fields{"bankSortCode": "200000", "bankAccountNumber": "12345678"}

func (f fixture) readPDFText(t *testing.T, id uuid.UUID) string {
	return pdftest.ReadText(t, getPDF(f.Client, id).RequireStatus(http.StatusOK).Body)
}

func TestGetInvoicePDF_ShowsProviderLinesTotalAndHowToPay(t *testing.T) {
	f := newFixture(t)
	f.updateSetting(bankDetails)
	draft, _ := f.createAttendanceDraft()

	text := f.readPDFText(t, f.SendInvoice(draft.ID).ID)

	for _, expected := range []string{
		"Invoice INV-0001", "Little Acorns", "Sarah Hughes", "EY123456", "Amelia Clarke", "Childcare, Mon 4 Jan",
		"£30.00", "Due by Monday 25 January 2027", "20-00-00", "12345678",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestGetInvoicePDF_PrintsWelshAndPolishLetters(t *testing.T) {
	f := newFixture(t)
	f.Update("child", f.childID, apitest.Fields{"firstName": "Łucja", "lastName": "Glyndŵr"}).RequireApplied()

	assert.Contains(t, f.readPDFText(t, f.CreateSentInvoice(f.childID, 500).ID), "Łucja Glyndŵr")
}

func TestGetInvoicePDF_PrintsEveryOneOf500Lines(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateDraft(f.childID, slices.Repeat([]oapi.InvoiceLine{apitest.NewManualLine(300)}, 500)...)

	assert.Equal(t, 500, strings.Count(f.readPDFText(t, draft.ID), "Lunches"))
}

func TestGetInvoicePDF_MarksDraft(t *testing.T) {
	f := newFixture(t)

	assert.Contains(t, f.readPDFText(t, f.CreateDraft(f.childID).ID), "has not been sent yet")
}

func TestGetInvoicePDF_ShowsBalanceAfterPartPayment(t *testing.T) {
	f := newFixture(t)

	assert.Regexp(t, `Left to pay\s+£40\.00`, f.readPDFText(t, f.createInvoiceWithPayment(1000).ID))
}

func TestGetInvoicePDF_OmitsHowToPayOnceVoid(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)
	f.PostInvoiceAction(sent.ID, "void").RequireStatus(http.StatusOK)

	assert.NotContains(t, f.readPDFText(t, sent.ID), "How to pay")
}

func TestInvoiceMail_StatesAmountDueDateAndBankDetails(t *testing.T) {
	f := newFixture(t)
	f.updateSetting(bankDetails)
	f.CreateGuardian(f.childID)
	f.CreateSentInvoice(f.childID, 123450)

	mails := f.Server.DeliverMails()

	require.Len(t, mails, 1)
	for _, expected := range []string{"Amount to pay: £1,234.50", "Due by Monday 25 January 2027", "Sort code: 20-00-00"} {
		assert.Contains(t, string(mails[0].Text), expected)
	}
}

func TestInvoiceMail_SaysNothingToPayForZeroTotal(t *testing.T) {
	f := newFixture(t)
	f.CreateGuardian(f.childID)
	f.CreateSentInvoice(f.childID, 0)

	assert.Contains(t, string(f.Server.DeliverMails()[0].Text), "Nothing to pay")
}

func TestInvoiceMail_ShowsPaymentReferenceOnlyToItsGuardian(t *testing.T) {
	f := newFixture(t)
	f.CreateGuardian(f.childID)
	payer := f.CreateGuardian()
	f.Update("guardianLink", f.CreateLink(payer.ID, f.childID).ID, apitest.Fields{"paymentReference": "ACLA12345TFC"}).RequireApplied()
	f.CreateSentInvoice(f.childID, 500)

	mails := f.Server.DeliverMails()

	require.Len(t, mails, 2)
	for _, message := range mails {
		assert.Equal(t, message.Recipient == payer.Email, strings.Contains(string(message.Text), "ACLA12345TFC"))
	}
}

func TestFormatPeriod(t *testing.T) {
	for expected, record := range map[string]oapi.Invoice{
		"4 January 2027":                     {PeriodStart: "2027-01-04", PeriodEnd: "2027-01-04"},
		"4 to 10 January 2027":               {PeriodStart: "2027-01-04", PeriodEnd: "2027-01-10"},
		"25 January to 7 February 2027":      {PeriodStart: "2027-01-25", PeriodEnd: "2027-02-07"},
		"28 December 2026 to 3 January 2027": {PeriodStart: "2026-12-28", PeriodEnd: "2027-01-03"},
	} {
		assert.Equal(t, expected, invoice.FormatPeriod(record))
	}
}

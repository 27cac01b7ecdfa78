package payment_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/pdf/pdftest"
)

func getReceipt(client *apitest.Client, record oapi.Payment) *apitest.Response {
	return client.Get("/payments/" + record.ID.String() + "/receipt")
}

func (f fixture) readReceiptText(record oapi.Payment) string {
	return pdftest.ReadText(f.t, getReceipt(f.parent, record).RequireStatus(http.StatusOK).Body)
}

func TestGetReceipt_HoldsUniversalCreditEvidence(t *testing.T) {
	f := newFixture(t)
	f.updateSetting(apitest.Fields{"address": "14 Orchard Close\nBristol", "phone": "07700 900456"})
	record := f.childminder.CreatePayment(f.invoice, 40000)

	text := f.readReceiptText(record)

	for _, expected := range []string{
		"Little Acorns", "Sarah Hughes", "EY123456", "14 Orchard Close", "07700 900456",
		"Amelia Clarke", "Childminder", "1 to 31 January 2027", "£400.00", "11 January 2027",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestGetReceipt_OmitsPaymentReference(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewPayment(f.invoice, 40000)
	record.Reference = "ACLA12345TFC"
	f.childminder.Create("payment", record.ID, record).RequireApplied()

	assert.NotContains(t, f.readReceiptText(record), record.Reference)
}

func TestGetReceipt_StatesRefund(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, totalPence+500)
	f.markRefunded(record.ID).RequireApplied()

	assert.Regexp(t, `Refunded\s+£5.00 on 11 January 2027`, f.readReceiptText(record))
}

func TestGetReceipt_RejectsReversedPayment(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)
	f.reversePayment(record.ID).RequireApplied()

	getReceipt(f.childminder, record).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestGetReceipt_HidesAnotherFamilysPayment(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	getReceipt(otherParent, record).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

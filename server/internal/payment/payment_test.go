package payment_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/invoice"
)

func TestCreatePayment_LeavesBalanceAfterPartPayment(t *testing.T) {
	f := newFixture(t)

	f.childminder.CreatePayment(f.invoice, 40000)

	stored := f.getInvoice()
	assert.Equal(t, oapi.InvoiceStatusSent, stored.Status)
	assert.Equal(t, 13500, invoice.GetBalance(stored))
}

func TestCreatePayment_StoresStatementRowID(t *testing.T) {
	f := newFixture(t)
	imported := apitest.NewPayment(f.invoice, 40000)
	imported.StatementRowID = new(uuid.New())

	f.childminder.Create("payment", imported.ID, imported).RequireApplied()

	assert.Equal(t, imported.StatementRowID, f.getPayment(imported.ID).StatementRowID)
}

func TestCreatePayment_PaysInvoiceWhenPaymentsReachTotal(t *testing.T) {
	f := newFixture(t)
	partPayment := apitest.NewPayment(f.invoice, 40000)
	partPayment.Method = oapi.PaymentMethodTaxFreeChildcare
	f.childminder.Create("payment", partPayment.ID, partPayment).RequireApplied()

	f.childminder.CreatePayment(f.invoice, 13500)

	stored := f.getInvoice()
	assert.Equal(t, oapi.InvoiceStatusPaid, stored.Status)
	assert.Equal(t, new(oapi.PaymentMethodTransfer), stored.PaymentMethod)
	assert.NotNil(t, stored.PaidAt)
}

func TestCreatePayment_StoresRepeatedIDOnce(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewPayment(f.invoice, totalPence)

	for range 3 {
		f.childminder.Create("payment", record.ID, record).RequireApplied()
	}

	assert.Len(t, f.listPayments(), 1)
}

func TestCreatePayment_StoresExcessAsRefundDue(t *testing.T) {
	f := newFixture(t)

	record := f.childminder.CreatePayment(f.invoice, totalPence+500)

	assert.Equal(t, 500, *record.RefundDuePence)
	assert.Equal(t, totalPence, *f.getInvoice().PaidPence)
}

func TestCreatePayment_StoresPaymentForVoidInvoiceAsRefundDue(t *testing.T) {
	f := newFixture(t)
	f.voidInvoice()

	record := f.childminder.CreatePayment(f.invoice, 1000)

	assert.Equal(t, 1000, *record.RefundDuePence)
	assert.Equal(t, oapi.InvoiceStatusVoid, f.getInvoice().Status)
}

func TestCreatePayment_RejectsInvalidRecord(t *testing.T) {
	f := newFixture(t)
	draft, sibling := f.childminder.CreateDraft(f.invoice.ChildID), f.childminder.CreateChild()
	testCases := map[string]struct {
		change       func(record *oapi.Payment)
		expectedCode oapi.ErrorCode
	}{
		"card method":   {func(record *oapi.Payment) { record.Method = oapi.PaymentMethodCard }, oapi.ErrorCodeFieldForbidden},
		"zero amount":   {func(record *oapi.Payment) { record.AmountPence = 0 }, oapi.ErrorCodeInvalidRequest},
		"future date":   {func(record *oapi.Payment) { record.Date = "2027-01-13" }, oapi.ErrorCodePaymentInFuture},
		"draft invoice": {func(record *oapi.Payment) { record.InvoiceID = draft.ID }, oapi.ErrorCodeInvoiceNotSent},
		"another child": {func(record *oapi.Payment) { record.ChildID = sibling.ID }, oapi.ErrorCodeInvalidRequest},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			record := apitest.NewPayment(f.invoice, 1000)
			testCase.change(&record)

			result := f.childminder.Create("payment", record.ID, record)

			require.Equal(t, oapi.MutationStatusRejected, result.Status)
			assert.Equal(t, testCase.expectedCode, result.Error.Code)
		})
	}
}

func TestCreatePayment_RejectsParent(t *testing.T) {
	f := newFixture(t)
	record := apitest.NewPayment(f.invoice, totalPence)

	f.parent.Create("payment", record.ID, record).RequireRejected(oapi.ErrorCodeForbidden)
}

func TestUpdatePayment_RejectsNewAmount(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)

	f.childminder.Update("payment", record.ID, apitest.Fields{"amountPence": 2000}).RequireRejected(oapi.ErrorCodeFieldForbidden)
}

func TestDeletePayment_IsForbidden(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)

	f.childminder.Delete("payment", record.ID).RequireRejected(oapi.ErrorCodeForbidden)
}

func TestVoidInvoice_RejectsInvoiceWithPayment(t *testing.T) {
	f := newFixture(t)
	f.childminder.CreatePayment(f.invoice, 1000)

	response := f.childminder.PostInvoiceAction(f.invoice.ID, "void")

	response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceHasPayments)
}

func TestReversePayment_ReopensBalance(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, totalPence)

	f.reversePayment(record.ID).RequireApplied()

	stored := f.getInvoice()
	assert.Equal(t, totalPence, invoice.GetBalance(stored))
	assert.Nil(t, stored.PaidAt)
}

func TestReversePayment_IsAuditedOnce(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)

	f.reversePayment(record.ID).RequireApplied()
	f.reversePayment(record.ID).RequireApplied()

	entries := apitest.ListRecords[oapi.AuditEntry](f.childminder, "auditEntry")
	require.Len(t, entries, 1)
	assert.Equal(t, oapi.AuditActionPaymentReversed, entries[0].Action)
	assert.Equal(t, new(1000), entries[0].Details.AmountPence)
}

func TestReversePayment_IsFinal(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)
	f.reversePayment(record.ID).RequireApplied()

	f.childminder.Update("payment", record.ID, apitest.Fields{"reversedAt": nil})

	assert.NotNil(t, f.getPayment(record.ID).ReversedAt)
}

func TestReversePayment_AppliesLaterExcessToBalance(t *testing.T) {
	f := newFixture(t)
	mistaken := f.childminder.CreatePayment(f.invoice, totalPence)
	excess := f.childminder.CreatePayment(f.invoice, totalPence)

	f.reversePayment(mistaken.ID).RequireApplied()

	assert.Zero(t, *f.getPayment(excess.ID).RefundDuePence)
	assert.Equal(t, oapi.InvoiceStatusPaid, f.getInvoice().Status)
}

func TestReversePayment_DoesNotApplyRefundedExcess(t *testing.T) {
	f := newFixture(t)
	mistaken := f.childminder.CreatePayment(f.invoice, totalPence)
	f.markRefunded(f.childminder.CreatePayment(f.invoice, totalPence).ID).RequireApplied()

	f.reversePayment(mistaken.ID).RequireApplied()

	assert.Equal(t, totalPence, invoice.GetBalance(f.getInvoice()))
}

func TestReversePayment_RejectsCardPayment(t *testing.T) {
	f := newFixture(t)
	f.postConfirmation(f.payAtProvider()).RequireStatus(http.StatusNoContent)

	f.reversePayment(f.listPayments()[0].ID).RequireRejected(oapi.ErrorCodePaymentNotReversible)
}

func TestReversePayment_RemovesItFromParents(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, 1000)
	cursor := f.parent.Pull().Cursor

	f.reversePayment(record.ID).RequireApplied()

	assert.Equal(t, []uuid.UUID{record.ID}, f.parent.PullSince(cursor).ListRemovedIDs("payment"))
}

func TestMarkRefunded_RejectsPaymentWithoutExcess(t *testing.T) {
	f := newFixture(t)
	record := f.childminder.CreatePayment(f.invoice, totalPence)

	f.markRefunded(record.ID).RequireRejected(oapi.ErrorCodeRefundNotDue)
}

func TestPullPayments_HidesThemFromAnotherFamily(t *testing.T) {
	f := newFixture(t)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	f.childminder.CreatePayment(f.invoice, 1000)

	assert.Empty(t, otherParent.Pull().ListIDs("payment"))
}

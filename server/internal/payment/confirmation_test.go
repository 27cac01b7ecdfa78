package payment_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/payment"
)

func (f fixture) postConfirmationsConcurrently(confirmations ...payment.ProviderCheckout) {
	var requests sync.WaitGroup
	for _, confirmation := range confirmations {
		requests.Go(func() { assert.Equal(f.t, http.StatusNoContent, f.postConfirmation(confirmation).Status) })
	}
	requests.Wait()
}

func TestConfirmCheckout_PaysInvoiceByCard(t *testing.T) {
	f := newFixture(t)

	f.postConfirmation(f.payAtProvider()).RequireStatus(http.StatusNoContent)

	stored := f.getInvoice()
	assert.Equal(t, oapi.InvoiceStatusPaid, stored.Status)
	assert.Equal(t, new(oapi.PaymentMethodCard), stored.PaymentMethod)
}

func TestConfirmCheckout_RecordsRepeatedConfirmationOnce(t *testing.T) {
	f := newFixture(t)
	confirmation := f.payAtProvider()

	f.postConfirmationsConcurrently(confirmation, confirmation, confirmation)

	assert.Len(t, f.listPayments(), 1)
}

func TestConfirmCheckout_RecordsNothingForWrongSignature(t *testing.T) {
	f := newFixture(t)

	response := f.postSignedConfirmation(f.payAtProvider(), "another-secret")

	response.RequireError(http.StatusUnauthorized, oapi.ErrorCodeInvalidSignature)
	assert.Empty(t, f.listPayments())
}

func TestConfirmCheckout_RecordsNothingForMismatch(t *testing.T) {
	changes := map[string]func(confirmation *payment.ProviderCheckout){
		"amount":   func(confirmation *payment.ProviderCheckout) { confirmation.AmountPence-- },
		"currency": func(confirmation *payment.ProviderCheckout) { confirmation.Currency = "EUR" },
		"merchant": func(confirmation *payment.ProviderCheckout) { confirmation.MerchantID = "merchant-2" },
		"invoice":  func(confirmation *payment.ProviderCheckout) { confirmation.Metadata.InvoiceID = uuid.New() },
		"status":   func(confirmation *payment.ProviderCheckout) { confirmation.Status = "unknown" },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			confirmation := f.payAtProvider()
			change(&confirmation)

			f.postConfirmation(confirmation).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvalidRequest)

			assert.Empty(t, f.listPayments())
		})
	}
}

func TestConfirmCheckout_RecordsNothingForFailedPayment(t *testing.T) {
	f := newFixture(t)
	confirmation := f.provider.SetStatus(f.openCheckout(f.parent).ID, oapi.CheckoutStatusFailed)

	f.postConfirmation(confirmation).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listPayments())
}

func TestConfirmCheckout_StoresRefundDueAfterVoid(t *testing.T) {
	f := newFixture(t)
	confirmation := f.payAtProvider()
	f.voidInvoice()

	f.postConfirmation(confirmation).RequireStatus(http.StatusNoContent)

	assert.Equal(t, totalPence, *f.getPayment(confirmation.Metadata.CheckoutID).RefundDuePence)
	assert.Equal(t, oapi.InvoiceStatusVoid, f.getInvoice().Status)
}

func TestConfirmCheckout_StoresRefundDueAfterCash(t *testing.T) {
	f := newFixture(t)
	confirmation := f.payAtProvider()
	cash := apitest.NewPayment(f.invoice, totalPence)
	cash.Method = oapi.PaymentMethodCash
	f.childminder.Create("payment", cash.ID, cash).RequireApplied()

	f.postConfirmation(confirmation).RequireStatus(http.StatusNoContent)

	assert.Equal(t, totalPence, *f.getPayment(confirmation.Metadata.CheckoutID).RefundDuePence)
	assert.Equal(t, new(oapi.PaymentMethodCash), f.getInvoice().PaymentMethod)
}

func TestConfirmCheckout_KeepsBothPaymentsOfTwoParents(t *testing.T) {
	f := newFixture(t)
	firstCheckout := f.openCheckout(f.parent)
	f.childminder.CreatePayment(f.invoice, 3500)
	secondCheckout := f.openCheckout(f.childminder.CreateParent(f.invoice.ChildID))

	f.postConfirmationsConcurrently(
		f.provider.SetStatus(firstCheckout.ID, oapi.CheckoutStatusPaid),
		f.provider.SetStatus(secondCheckout.ID, oapi.CheckoutStatusPaid))

	refundDuePence := *f.getPayment(firstCheckout.ID).RefundDuePence + *f.getPayment(secondCheckout.ID).RefundDuePence
	assert.Equal(t, 3500+53500+50000, *f.getInvoice().PaidPence+refundDuePence)
}

func TestSettlement_RecordsPaymentWithoutConfirmation(t *testing.T) {
	f := newFixture(t)
	f.payAtProvider()

	f.server.RunPeriodicJobs()

	assert.Equal(t, oapi.InvoiceStatusPaid, f.getInvoice().Status)
}

func TestSettlement_RecordsPaymentMadeJustBeforeVoid(t *testing.T) {
	f := newFixture(t)
	f.payAtProvider()
	f.voidInvoice()

	f.server.RunPeriodicJobs()

	payments := f.listPayments()
	require.Len(t, payments, 1)
	assert.Equal(t, totalPence, *payments[0].RefundDuePence)
}

func TestSettlement_LeavesRecentCheckoutOpen(t *testing.T) {
	f := newFixture(t)
	checkout := f.openCheckout(f.parent)

	f.server.RunPeriodicJobs()

	assert.Equal(t, oapi.CheckoutStatusOpen, f.provider.GetCheckout(checkout.ID).Status)
}

func TestSettlement_ExpiresCheckoutAtProvider(t *testing.T) {
	causes := map[string]func(f fixture){
		"after a void":         fixture.voidInvoice,
		"after a part payment": func(f fixture) { f.childminder.CreatePayment(f.invoice, 100) },
		"after an hour":        func(f fixture) { f.server.AdvanceTime(61 * time.Minute) },
	}
	for name, applyCause := range causes {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			checkout := f.openCheckout(f.parent)
			applyCause(f)

			f.server.RunPeriodicJobs()

			assert.Equal(t, oapi.CheckoutStatusExpired, f.provider.GetCheckout(checkout.ID).Status)
		})
	}
}

func TestSettlement_ExpiresCheckoutFromTaskAfterVoid(t *testing.T) {
	f := newFixture(t)
	checkout := f.openCheckout(f.parent)
	f.server.StartWorkers()

	f.voidInvoice()

	isExpired := func() bool { return f.provider.GetCheckout(checkout.ID).Status == oapi.CheckoutStatusExpired }
	assert.Eventually(t, isExpired, 30*time.Second, 20*time.Millisecond)
}

func TestSettlement_ClosesCheckoutThatProviderNeverAnswered(t *testing.T) {
	f := newFixture(t)
	f.provider.Intercept(respondWithStatus(http.StatusBadGateway))
	f.parent.PostInvoiceAction(f.invoice.ID, "pay").RequireStatus(http.StatusServiceUnavailable)
	f.server.AdvanceTime(61 * time.Minute)

	f.server.RunPeriodicJobs()

	var unsettledCount int64
	require.NoError(t, f.server.App.DB.Table("checkouts").Where("NOT is_settled").Count(&unsettledCount).Error)
	assert.Zero(t, unsettledCount)
}

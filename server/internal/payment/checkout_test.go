package payment_test

import (
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/config"
)

func respondWithStatus(statusCode int) func(http.ResponseWriter, *http.Request) bool {
	return func(writer http.ResponseWriter, _ *http.Request) bool {
		writer.WriteHeader(statusCode)
		return true
	}
}

func TestCreateCheckout_RequestsBalanceForSettingsMerchant(t *testing.T) {
	f := newFixture(t)
	f.childminder.CreatePayment(f.invoice, 40000)

	checkout := f.openCheckout(f.parent)

	request := f.provider.GetCheckout(checkout.ID)
	assert.Equal(t, 13500, request.AmountPence)
	assert.Equal(t, merchantID, request.MerchantID)
}

func TestCreateCheckout_GivesSimultaneousParentsOneCheckout(t *testing.T) {
	f := newFixture(t)
	parents := []*apitest.Client{f.parent, f.childminder.CreateParent(f.invoice.ChildID)}
	responses := make([]*apitest.Response, len(parents))

	var requests sync.WaitGroup
	for index, parent := range parents {
		requests.Go(func() { responses[index] = parent.PostInvoiceAction(f.invoice.ID, "pay") })
	}
	requests.Wait()

	assert.Equal(t, apitest.DecodeResponse[oapi.Checkout](responses[0]), apitest.DecodeResponse[oapi.Checkout](responses[1]))
}

func TestCreateCheckout_ReplacesCheckoutThatFailedWithoutConfirmation(t *testing.T) {
	f := newFixture(t)
	failed := f.openCheckout(f.parent)
	f.provider.SetStatus(failed.ID, oapi.CheckoutStatusFailed)

	checkout := f.openCheckout(f.parent)

	assert.NotEqual(t, failed.ID, checkout.ID)
	assert.Equal(t, oapi.CheckoutStatusOpen, checkout.Status)
}

func TestCreateCheckout_UsesNewMerchantAfterChange(t *testing.T) {
	f := newFixture(t)
	f.openCheckout(f.parent)
	f.updateSetting(apitest.Fields{"merchantId": "merchant-2"})

	checkout := f.openCheckout(f.parent)

	assert.Equal(t, "merchant-2", f.provider.GetCheckout(checkout.ID).MerchantID)
}

func TestCreateCheckout_RejectsInvoicePaidWithoutConfirmation(t *testing.T) {
	f := newFixture(t)
	f.payAtProvider()

	response := f.parent.PostInvoiceAction(f.invoice.ID, "pay")

	response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoicePaid)
}

func TestCreateCheckout_RejectsVoidInvoice(t *testing.T) {
	f := newFixture(t)
	f.voidInvoice()

	f.parent.PostInvoiceAction(f.invoice.ID, "pay").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvoiceNotSent)
}

func TestCreateCheckout_RejectsSettingWithoutMerchant(t *testing.T) {
	f := newFixture(t)
	f.updateSetting(apitest.Fields{"merchantId": ""})

	f.parent.PostInvoiceAction(f.invoice.ID, "pay").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeCardUnavailable)
}

func TestCreateCheckout_ReportsProviderRefusal(t *testing.T) {
	f := newFixture(t)
	f.provider.Intercept(respondWithStatus(http.StatusUnprocessableEntity))

	f.parent.PostInvoiceAction(f.invoice.ID, "pay").RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeCardUnavailable)
}

func TestCreateCheckout_HidesAnotherFamilysInvoice(t *testing.T) {
	f := newFixture(t)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	otherParent.PostInvoiceAction(f.invoice.ID, "pay").RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestCreateCheckout_LeavesInvoicePayableAfterProviderTimeout(t *testing.T) {
	f := newFixture(t, func(cfg *config.Config) { cfg.CardProvider.Timeout = time.Second })
	f.provider.Intercept(func(_ http.ResponseWriter, request *http.Request) bool {
		// The server notices that the client has gone only after the body has been read.
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
		return true
	})
	f.parent.PostInvoiceAction(f.invoice.ID, "pay").RequireError(http.StatusServiceUnavailable, oapi.ErrorCodeProviderUnavailable)
	f.provider.Intercept(nil)

	f.postConfirmation(f.payAtProvider()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, oapi.InvoiceStatusPaid, f.getInvoice().Status)
}

func TestCreateCheckout_AllowsWritesDuringProviderCall(t *testing.T) {
	f := newFixture(t)
	var recordPayment sync.Once
	f.provider.Intercept(func(http.ResponseWriter, *http.Request) bool {
		recordPayment.Do(func() { f.childminder.CreatePayment(f.invoice, 40000) })
		return false
	})

	checkout := f.openCheckout(f.parent)

	assert.Equal(t, 13500, f.provider.GetCheckout(checkout.ID).AmountPence)
}

func TestGetCheckout_RecordsNothingWhileProviderReportsOpen(t *testing.T) {
	f := newFixture(t)
	checkout := f.openCheckout(f.parent)

	response := f.parent.Get("/checkouts/" + checkout.ID.String())

	assert.Equal(t, oapi.CheckoutStatusOpen, apitest.DecodeResponse[oapi.Checkout](response).Status)
	assert.Empty(t, f.listPayments())
}

func TestGetCheckout_ReportsProviderOutcomeBeforeConfirmation(t *testing.T) {
	for _, status := range []oapi.CheckoutStatus{oapi.CheckoutStatusPaid, oapi.CheckoutStatusFailed, oapi.CheckoutStatusCancelled} {
		t.Run(string(status), func(t *testing.T) {
			f := newFixture(t)
			checkout := f.openCheckout(f.parent)
			f.provider.SetStatus(checkout.ID, status)

			response := f.parent.Get("/checkouts/" + checkout.ID.String())

			assert.Equal(t, status, apitest.DecodeResponse[oapi.Checkout](response).Status)
		})
	}
}

func TestGetCheckout_FailsWhileOutcomeIsUnknown(t *testing.T) {
	f := newFixture(t)
	checkout := f.openCheckout(f.parent)
	f.provider.Intercept(respondWithStatus(http.StatusBadGateway))

	f.parent.Get("/checkouts/"+checkout.ID.String()).RequireError(http.StatusServiceUnavailable, oapi.ErrorCodeProviderUnavailable)
}

func TestGetCheckout_HidesAnotherFamilysCheckout(t *testing.T) {
	f := newFixture(t)
	checkout := f.openCheckout(f.parent)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	otherParent.Get("/checkouts/"+checkout.ID.String()).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestParentSetting_AcceptsCardsWithProviderAndMerchant(t *testing.T) {
	f := newFixture(t)

	settings := apitest.ListRecords[oapi.ParentSetting](f.parent, "setting")

	require.Len(t, settings, 1)
	assert.True(t, settings[0].AcceptsCards)
}

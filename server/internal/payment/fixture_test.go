package payment_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/config"
	"wellies/server/internal/payment"
	"wellies/server/internal/payment/cardprovider"
	"wellies/server/internal/payment/cardprovider/providertest"
)

const (
	totalPence = 53500
	merchantID = "merchant-1"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a setting that accepts cards, with one parent and one sent invoice of totalPence.
type fixture struct {
	t           *testing.T
	server      *apitest.Server
	provider    *providertest.Provider
	childminder *apitest.Client
	parent      *apitest.Client
	invoice     oapi.Invoice
}

func newFixture(t *testing.T, configure ...func(cfg *config.Config)) fixture {
	f := fixture{t: t, provider: providertest.Start(t)}
	f.server = apitest.NewServer(t, append(configure, f.provider.Configure)...)
	f.childminder = f.server.CreateChildminder()
	f.updateSetting(apitest.Fields{"merchantId": merchantID})
	child := f.childminder.CreateChild()
	f.parent = f.childminder.CreateParent(child.ID)
	f.invoice = f.childminder.CreateSentInvoice(child.ID, totalPence)
	return f
}

func (f fixture) updateSetting(fields apitest.Fields) {
	f.childminder.Update("setting", f.childminder.GetSettingID(), fields).RequireApplied()
}

func (f fixture) getInvoice() oapi.Invoice {
	return apitest.GetRecord[oapi.Invoice](f.childminder, "invoice", f.invoice.ID)
}

func (f fixture) getPayment(id uuid.UUID) oapi.Payment {
	return apitest.GetRecord[oapi.Payment](f.childminder, "payment", id)
}

func (f fixture) listPayments() []oapi.Payment {
	return apitest.ListRecords[oapi.Payment](f.childminder, "payment")
}

func (f fixture) voidInvoice() {
	f.childminder.PostInvoiceAction(f.invoice.ID, "void").RequireStatus(http.StatusOK)
}

func (f fixture) reversePayment(id uuid.UUID) apitest.Result {
	return f.childminder.Update("payment", id, apitest.Fields{"reversedAt": apitest.StartTime})
}

func (f fixture) markRefunded(id uuid.UUID) apitest.Result {
	return f.childminder.Update("payment", id, apitest.Fields{"refundedOn": "2027-01-11"})
}

func (f fixture) openCheckout(parent *apitest.Client) oapi.Checkout {
	return apitest.DecodeResponse[oapi.Checkout](parent.PostInvoiceAction(f.invoice.ID, "pay"))
}

// payAtProvider opens a checkout and pays it, and returns the confirmation without posting it.
func (f fixture) payAtProvider() payment.ProviderCheckout {
	return f.provider.SetStatus(f.openCheckout(f.parent).ID, oapi.CheckoutStatusPaid)
}

func (f fixture) postConfirmation(confirmation payment.ProviderCheckout) *apitest.Response {
	return f.postSignedConfirmation(confirmation, providertest.SigningSecret)
}

func (f fixture) postSignedConfirmation(confirmation payment.ProviderCheckout, signingSecret string) *apitest.Response {
	body, err := json.Marshal(confirmation)
	require.NoError(f.t, err)
	header := http.Header{"Content-Type": {"application/json"}, cardprovider.SignatureHeader: {cardprovider.Sign(signingSecret, body)}}
	return f.server.NewClient().Send(http.MethodPost, "/card-confirmations", header, body)
}

package payment

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

// Currency is the ISO 4217 code of every amount.
const Currency = "GBP"

// Errors that a Provider wraps.
var (
	ErrInvalidSignature = errors.New("signature does not match the body")
	ErrCheckoutRefused  = errors.New("provider refused to create the checkout")
)

// Provider is a card processor with a hosted payment page. docs/payments.md describes its contract.
// Every ProviderCheckout that it returns has been verified to come from the processor.
type Provider interface {
	// CreateCheckout is idempotent by request.Metadata.CheckoutID, and returns the checkout's current state.
	CreateCheckout(ctx context.Context, request CheckoutRequest) (ProviderCheckout, error)
	FetchCheckout(ctx context.Context, providerID string) (ProviderCheckout, error)
	// ExpireCheckout closes an open checkout and returns its final state, which may be paid.
	ExpireCheckout(ctx context.Context, providerID string) (ProviderCheckout, error)
	VerifyConfirmation(body []byte, signature string) (ProviderCheckout, error)
}

// CheckoutMetadata identifies a checkout on this server. The provider returns it unchanged.
type CheckoutMetadata struct {
	SettingID  uuid.UUID `json:"settingId"`
	InvoiceID  uuid.UUID `json:"invoiceId"`
	CheckoutID uuid.UUID `json:"checkoutId"`
}

// CheckoutRequest asks for a page on which one payment can be made to a merchant.
type CheckoutRequest struct {
	MerchantID  string           `json:"merchantId"`
	AmountPence int              `json:"amountPence"`
	Currency    string           `json:"currency"`
	Description string           `json:"description"`
	ReturnURL   string           `json:"returnUrl"`
	Metadata    CheckoutMetadata `json:"metadata"`
}

// ProviderCheckout is the provider's statement about a checkout.
type ProviderCheckout struct {
	CheckoutRequest
	ID     string              `json:"id"`
	URL    string              `json:"url"`
	Status oapi.CheckoutStatus `json:"status"`
}

package payment

import (
	"context"
	"errors"
	"log/slog"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
)

// ConfirmCheckout verifies and applies a confirmation that the provider posted.
func (s *CheckoutService) ConfirmCheckout(ctx context.Context, body []byte, signature string) error {
	if s.provider == nil {
		return apperror.New(oapi.ErrorCodeCardUnavailable, "CARD_PROVIDER_URL is not set")
	}
	reported, err := s.provider.VerifyConfirmation(body, signature)
	if errors.Is(err, ErrInvalidSignature) {
		return apperror.New(oapi.ErrorCodeInvalidSignature, "X-Signature does not match the body")
	}
	if err != nil {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "%v", err)
	}
	_, err = s.applyProviderState(ctx, reported)
	return err
}

// applyProviderState is the only code that records a card payment. Reports may repeat and arrive in any
// order: paid overrides every other status, and nothing overrides paid.
func (s *CheckoutService) applyProviderState(ctx context.Context, reported ProviderCheckout) (checkout, error) {
	var stored checkout
	err := s.store.Write(ctx, changelog.NewSystemActor(reported.Metadata.SettingID), func(tx *entity.Tx) (err error) {
		if stored, err = getCheckout(tx.DB, tx.SettingID, reported.Metadata.CheckoutID); err != nil {
			return err
		}
		if !stored.matches(reported) {
			slog.ErrorContext(ctx, "card provider's checkout differs from the stored one", "checkout_id", stored.ID, "status", reported.Status)
			return apperror.New(oapi.ErrorCodeInvalidRequest, "invoice, merchant, amount or currency differs from checkout %s", stored.ID)
		}
		if stored.Status == oapi.CheckoutStatusPaid {
			return nil
		}

		isPaid := reported.Status == oapi.CheckoutStatusPaid
		if isPaid || stored.Status == oapi.CheckoutStatusOpen {
			stored.Status = reported.Status
		}
		stored.ProviderID, stored.URL = reported.ID, reported.URL
		stored.IsSettled = stored.IsSettled || reported.Status != oapi.CheckoutStatusOpen
		if err := tx.DB.Select("status", "provider_id", "url", "is_settled").Updates(&stored).Error; err != nil || !isPaid {
			return err
		}
		return insertCardPayment(tx, stored)
	})
	return stored, err
}

func (c checkout) matches(reported ProviderCheckout) bool {
	return reported.Metadata.InvoiceID == c.InvoiceID && reported.MerchantID == c.MerchantID &&
		reported.AmountPence == c.AmountPence && reported.Currency == Currency
}

func insertCardPayment(tx *entity.Tx, paid checkout) error {
	billed, err := invoice.Table.Get(tx.DB, tx.SettingID, paid.InvoiceID)
	if err != nil {
		return err
	}
	record := oapi.Payment{
		ID:          paid.ID,
		InvoiceID:   billed.ID,
		ChildID:     billed.ChildID,
		Date:        datetime.GetDate(tx.Now),
		AmountPence: paid.AmountPence,
		Method:      oapi.PaymentMethodCard,
		Reference:   paid.ProviderID,
	}
	if err := appendToInvoice(tx, billed, &record); err != nil {
		return err
	}
	return Table.Insert(tx, record)
}

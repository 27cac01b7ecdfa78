package payment

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
	"wellies/server/internal/job"
	"wellies/server/internal/setting"
)

const (
	// returnURL uses the scheme in app.config.ts.
	returnURL        = "wellies://payment-return"
	checkoutLifetime = time.Hour
	// maxOpenAttemptCount allows for a stored checkout that the provider turns out to have closed.
	maxOpenAttemptCount = 2
)

// checkout is one attempt to pay an invoice's balance by card. The payment that it produces has the same id.
type checkout struct {
	SettingID   uuid.UUID `gorm:"primaryKey"`
	ID          uuid.UUID `gorm:"primaryKey"`
	InvoiceID   uuid.UUID
	MerchantID  string
	AmountPence int
	Status      oapi.CheckoutStatus
	ProviderID  string
	URL         string
	ExpiresAt   time.Time
	IsSettled   bool
}

// CheckoutService takes card payments. It calls the provider only between transactions, because each
// transaction holds the setting's lock.
type CheckoutService struct {
	store    *entity.Store
	jobs     *job.Runner
	provider Provider
}

// NewCheckoutService registers the service's listener and jobs. With a nil provider it refuses every request.
func NewCheckoutService(store *entity.Store, jobs *job.Runner, provider Provider) *CheckoutService {
	service := &CheckoutService{store: store, jobs: jobs, provider: provider}
	if provider != nil {
		store.AddListeners(entity.OnChange(invoice.Table, service.expireAfterBalanceChange))
		jobs.HandleTask(settleTaskType, service.settleSetting)
		jobs.SchedulePeriodic("payment:settle-all", settlementInterval, service.settleAll)
	}
	return service
}

// OpenCheckout returns the open checkout of an invoice that actor may see, and creates it if needed.
func (s *CheckoutService) OpenCheckout(ctx context.Context, actor changelog.Actor, invoiceID uuid.UUID) (oapi.Checkout, error) {
	for range maxOpenAttemptCount {
		var request CheckoutRequest
		err := s.store.Write(ctx, actor, func(tx *entity.Tx) (err error) {
			request, err = s.reserveCheckout(tx, invoiceID)
			return err
		})
		if err != nil {
			return oapi.Checkout{}, err
		}
		reported, err := s.provider.CreateCheckout(ctx, request)
		if err != nil {
			return oapi.Checkout{}, translateProviderError(ctx, err)
		}
		stored, err := s.applyProviderState(ctx, reported)
		if err != nil || stored.Status == oapi.CheckoutStatusOpen {
			return stored.toResponse(), err
		}
	}
	return oapi.Checkout{}, apperror.New(oapi.ErrorCodeProviderUnavailable, "%d checkouts closed before they were returned", maxOpenAttemptCount)
}

// GetCheckout returns a checkout whose invoice actor may see. It asks the provider about one that is not settled.
func (s *CheckoutService) GetCheckout(ctx context.Context, actor changelog.Actor, id uuid.UUID) (oapi.Checkout, error) {
	db := s.store.GetDB(ctx)
	stored, err := getCheckout(db, actor.SettingID, id)
	if err != nil {
		return oapi.Checkout{}, err
	}
	if err := changelog.RequireVisible(db, actor, invoice.Table.Entity, stored.InvoiceID); err != nil {
		return oapi.Checkout{}, err
	}
	if !stored.IsSettled && s.provider != nil {
		stored, err = s.settleCheckout(ctx, stored)
	}
	return stored.toResponse(), err
}

// reserveCheckout stores the open checkout first, so that simultaneous and repeated requests send the
// provider the same idempotency key.
func (s *CheckoutService) reserveCheckout(tx *entity.Tx, invoiceID uuid.UUID) (CheckoutRequest, error) {
	billed, err := invoice.Table.GetVisible(tx.DB, tx.Actor, invoiceID)
	if err != nil {
		return CheckoutRequest{}, err
	}
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return CheckoutRequest{}, err
	}
	switch {
	case billed.Status == oapi.InvoiceStatusDraft || billed.Status == oapi.InvoiceStatusVoid:
		return CheckoutRequest{}, apperror.New(oapi.ErrorCodeInvoiceNotSent, "invoice %s has status %s", invoiceID, billed.Status)
	case invoice.GetBalance(billed) == 0:
		return CheckoutRequest{}, apperror.New(oapi.ErrorCodeInvoicePaid, "invoice %s has no balance", invoiceID)
	case s.provider == nil || details.MerchantID == "":
		return CheckoutRequest{}, apperror.New(oapi.ErrorCodeCardUnavailable, "CARD_PROVIDER_URL or merchantId is not set")
	}

	if err := s.expireCheckouts(tx, "invoice_id = ? AND merchant_id <> ?", invoiceID, details.MerchantID); err != nil {
		return CheckoutRequest{}, err
	}
	var stored checkout
	err = tx.DB.Raw(`
		INSERT INTO checkouts (setting_id, id, invoice_id, merchant_id, amount_pence, status, provider_id, url, expires_at, is_settled)
		VALUES (?, ?, ?, ?, ?, 'open', '', '', ?, false)
		ON CONFLICT (setting_id, invoice_id) WHERE status = 'open' DO UPDATE SET expires_at = excluded.expires_at
		RETURNING *`,
		tx.SettingID, uuid.New(), invoiceID, details.MerchantID, invoice.GetBalance(billed), tx.Now.Add(checkoutLifetime),
	).Scan(&stored).Error
	if err != nil {
		return CheckoutRequest{}, fmt.Errorf("upsert checkout of invoice %s: %w", invoiceID, err)
	}
	return CheckoutRequest{
		MerchantID:  stored.MerchantID,
		AmountPence: stored.AmountPence,
		Currency:    Currency,
		Description: billed.Provider.Name + ", invoice " + *billed.Number,
		ReturnURL:   returnURL,
		Metadata:    CheckoutMetadata{SettingID: tx.SettingID, InvoiceID: invoiceID, CheckoutID: stored.ID},
	}, nil
}

func getCheckout(db *gorm.DB, settingID, id uuid.UUID) (checkout, error) {
	var stored checkout
	query := db.Where("setting_id = ? AND id = ?", settingID, id).Find(&stored)
	if query.Error == nil && query.RowsAffected == 0 {
		return checkout{}, apperror.NewNotFound("checkout", id)
	}
	return stored, query.Error
}

func (c checkout) toResponse() oapi.Checkout {
	return oapi.Checkout{ID: c.ID, Status: c.Status, URL: c.URL, ReturnURL: returnURL}
}

// translateProviderError logs the cause, which the caller must not see.
func translateProviderError(ctx context.Context, err error) error {
	slog.WarnContext(ctx, "card provider call failed", "error", err)
	if errors.Is(err, ErrCheckoutRefused) {
		return apperror.New(oapi.ErrorCodeCardUnavailable, "card provider refused the merchant or amount")
	}
	return apperror.New(oapi.ErrorCodeProviderUnavailable, "card provider did not answer")
}

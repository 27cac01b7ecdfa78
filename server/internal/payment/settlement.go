package payment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
)

const (
	settleTaskType     = "payment:settle-setting"
	settlementInterval = time.Minute
	// settlementPeriod is how long after its expiry the provider is still asked about a checkout.
	settlementPeriod = 30 * 24 * time.Hour
)

// expireAfterBalanceChange closes the open checkout when a payment, reversal or void makes its amount wrong.
func (s *CheckoutService) expireAfterBalanceChange(tx *entity.Tx, before, after *oapi.Invoice) error {
	if before == nil || after == nil || invoice.GetBalance(*before) == invoice.GetBalance(*after) {
		return nil
	}
	return s.expireCheckouts(tx, "invoice_id = ?", after.ID)
}

// expireCheckouts expires the open checkouts that match condition, and tells the provider after the commit.
func (s *CheckoutService) expireCheckouts(tx *entity.Tx, condition string, arguments ...any) error {
	update := tx.DB.Model(&checkout{}).Where("setting_id = ? AND status = 'open'", tx.SettingID).Where(condition, arguments...).
		Update("status", oapi.CheckoutStatusExpired)
	if update.RowsAffected > 0 {
		tx.AfterCommit(func() { s.jobs.Enqueue(tx.DB.Statement.Context, settleTaskType, tx.SettingID.String()) })
	}
	return update.Error
}

func (s *CheckoutService) settleSetting(ctx context.Context, settingID string) error {
	return s.settleCheckouts(ctx, s.store.GetDB(ctx).Where("setting_id = ?", settingID))
}

func (s *CheckoutService) settleAll(ctx context.Context) error {
	return s.settleCheckouts(ctx, s.store.GetDB(ctx))
}

// settleCheckouts stops after settlementInterval, so that a slow provider cannot occupy every worker.
// The random order then keeps the same checkouts from being left out of every run.
func (s *CheckoutService) settleCheckouts(ctx context.Context, query *gorm.DB) error {
	var unsettled []checkout
	err := query.Where("NOT is_settled AND expires_at > ?", s.store.GetTime(ctx).Add(-settlementPeriod)).Order("random()").Find(&unsettled).Error
	if err != nil {
		return fmt.Errorf("list unsettled checkouts: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, settlementInterval)
	defer cancel()
	var settleErrors []error
	for _, stored := range unsettled {
		if _, err := s.settleCheckout(ctx, stored); err != nil {
			settleErrors = append(settleErrors, fmt.Errorf("settle checkout %s: %w", stored.ID, err))
		}
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(settleErrors...)
}

// settleCheckout applies the provider's state of stored, and expires it there first if it should no longer be paid.
func (s *CheckoutService) settleCheckout(ctx context.Context, stored checkout) (checkout, error) {
	now := s.store.GetTime(ctx)
	if stored.ProviderID == "" {
		// The provider never answered, so nobody has the page's address and no money can arrive.
		err := s.store.GetDB(ctx).Model(&stored).Where("provider_id = '' AND expires_at < ?", now).
			Updates(map[string]any{"status": oapi.CheckoutStatusExpired, "is_settled": true}).Error
		if err != nil {
			return checkout{}, err
		}
		return getCheckout(s.store.GetDB(ctx), stored.SettingID, stored.ID)
	}

	callProvider := s.provider.FetchCheckout
	if stored.Status != oapi.CheckoutStatusOpen || now.After(stored.ExpiresAt) {
		callProvider = s.provider.ExpireCheckout
	}
	reported, err := callProvider(ctx, stored.ProviderID)
	if err != nil {
		return checkout{}, translateProviderError(ctx, err)
	}
	if reported.Status == oapi.CheckoutStatusOpen {
		return stored, nil
	}
	return s.applyProviderState(ctx, reported)
}

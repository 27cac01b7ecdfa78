package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
)

// claimMailSQL takes a due mail and postpones it, by one minute at first and doubling up to an hour.
// That delay is both the lease, which outlasts smtpTimeout, and the backoff if the attempt fails.
const claimMailSQL = `
	UPDATE mails SET attempt_count = attempt_count + 1,
		next_attempt_at = now() + least(power(2, attempt_count), 60) * interval '1 minute'
	WHERE id = ? AND next_attempt_at <= now() RETURNING *`

// ListDueIDs returns the ids of the mails whose next attempt is due, oldest first.
func (m *Mailer) ListDueIDs(ctx context.Context) ([]string, error) {
	var ids []string
	err := m.store.GetDB(ctx).Model(&storedMail{}).Where("next_attempt_at <= now()").Order("created_at").Pluck("id", &ids).Error
	if err != nil {
		return nil, fmt.Errorf("list due mails: %w", err)
	}
	return ids, nil
}

func (m *Mailer) enqueueDueMails(ctx context.Context) error {
	ids, err := m.ListDueIDs(ctx)
	for _, id := range ids {
		m.jobs.Enqueue(ctx, deliverTaskType, id)
	}
	return err
}

// Deliver makes one attempt to send the mail with id. It does nothing if that mail is not due.
func (m *Mailer) Deliver(ctx context.Context, id string) error {
	var stored storedMail
	claim := m.store.GetDB(ctx).Raw(claimMailSQL, id).Scan(&stored)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	err := m.sender.sendMessage(ctx, m.from.Address, stored.Recipient, stored.Content)
	if err == nil {
		return deleteMail(m.store.GetDB(context.WithoutCancel(ctx)), stored)
	}
	slog.WarnContext(ctx, "mail attempt failed", "mail_id", id, "attempt_count", stored.AttemptCount, "error", err)
	if errors.Is(err, errRefused) || stored.AttemptCount >= maxAttemptCount {
		return m.recordFailure(ctx, stored)
	}
	return nil
}

func (m *Mailer) recordFailure(ctx context.Context, stored storedMail) error {
	handler, hasHandler := m.failureHandlers[stored.Topic]
	if !hasHandler || stored.SettingID == nil {
		return deleteMail(m.store.GetDB(ctx), stored)
	}
	return m.store.Write(ctx, changelog.NewSystemActor(*stored.SettingID), func(tx *entity.Tx) error {
		if err := handler(tx, Failure{ReferenceID: stored.ReferenceID, RecipientName: stored.RecipientName}); err != nil {
			return err
		}
		return deleteMail(tx.DB, stored)
	})
}

func deleteMail(db *gorm.DB, stored storedMail) error {
	return db.Where("id = ?", stored.ID).Delete(&storedMail{}).Error
}

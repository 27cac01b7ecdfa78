// Package mail stores outgoing mail in the business transaction and delivers it over SMTP afterwards.
package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	netmail "net/mail"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/changelog"
	"wellies/server/internal/config"
	"wellies/server/internal/entity"
	"wellies/server/internal/job"
)

const (
	deliverTaskType = "mail:deliver"
	sweepInterval   = time.Minute
	// maxAttemptCount covers about three days with the delays in claimMailSQL.
	maxAttemptCount = 78
)

// claimMailSQL takes a due mail and postpones it, by one minute at first and doubling up to an hour.
// That delay is both the lease, which outlasts smtpTimeout, and the backoff if the attempt fails.
const claimMailSQL = `
	UPDATE mails SET attempt_count = attempt_count + 1,
		next_attempt_at = now() + least(power(2, attempt_count), 60) * interval '1 minute'
	WHERE id = ? AND next_attempt_at <= now() RETURNING *`

// Failure describes a mail of a setting that could not be delivered.
type Failure struct {
	ReferenceID   uuid.UUID
	RecipientName string
}

// FailureHandler records a Failure on the record that the mail was about.
type FailureHandler func(tx *entity.Tx, failure Failure) error

// Mailer queues and delivers mail.
type Mailer struct {
	store           *entity.Store
	jobs            *job.Runner
	sender          smtpSender
	from            netmail.Address
	failureHandlers map[string]FailureHandler
}

type storedMail struct {
	ID            uuid.UUID
	SettingID     *uuid.UUID
	UserID        *uuid.UUID
	Recipient     string
	RecipientName string
	Content       []byte
	Topic         string
	ReferenceID   uuid.UUID
	AttemptCount  int
}

func (storedMail) TableName() string {
	return "mails"
}

// NewMailer returns a Mailer, and registers its delivery task and sweep with jobs.
func NewMailer(cfg config.Config, store *entity.Store, jobs *job.Runner) (*Mailer, error) {
	sender, err := newSMTPSender(cfg.SMTPURL, cfg.SMTPRequireTLS)
	if err != nil {
		return nil, err
	}
	from, err := netmail.ParseAddress(cfg.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	mailer := &Mailer{store: store, jobs: jobs, sender: sender, from: *from, failureHandlers: map[string]FailureHandler{}}
	jobs.HandleTask(deliverTaskType, mailer.Deliver)
	jobs.SchedulePeriodic("mail:sweep", sweepInterval, mailer.enqueueDueMails)
	return mailer, nil
}

// HandleFailure registers the handler for the messages with topic. Call it only during startup.
func (m *Mailer) HandleFailure(topic string, handler FailureHandler) {
	m.failureHandlers[topic] = handler
}

// Queue stores message in tx, so that it is delivered if and only if tx commits.
func (m *Mailer) Queue(tx *entity.Tx, message Message) error {
	stored := storedMail{ID: uuid.New(), SettingID: &tx.SettingID}
	tx.AfterCommit(func() { m.jobs.Enqueue(tx.DB.Statement.Context, deliverTaskType, stored.ID.String()) })
	return m.insertMail(tx.DB, stored, message)
}

// QueueForUser stores a message that belongs to no setting, in one transaction with write.
func (m *Mailer) QueueForUser(ctx context.Context, userID uuid.UUID, message Message, write func(db *gorm.DB) error) error {
	stored := storedMail{ID: uuid.New(), UserID: &userID}
	err := m.store.GetDB(ctx).Transaction(func(db *gorm.DB) error {
		if err := write(db); err != nil {
			return err
		}
		return m.insertMail(db, stored, message)
	})
	if err == nil {
		m.jobs.Enqueue(ctx, deliverTaskType, stored.ID.String())
	}
	return err
}

func (m *Mailer) insertMail(db *gorm.DB, stored storedMail, message Message) (err error) {
	stored.Recipient, stored.RecipientName = message.To, message.ToName
	stored.Topic, stored.ReferenceID = message.Topic, message.ReferenceID
	if stored.Content, err = message.encode(m.from); err != nil {
		return err
	}
	if err := db.Create(&stored).Error; err != nil {
		return fmt.Errorf("insert mail: %w", err)
	}
	return nil
}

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

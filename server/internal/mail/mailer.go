// Package mail stores outgoing mail in the business transaction and delivers it over SMTP afterwards.
package mail

import (
	"context"
	"fmt"
	netmail "net/mail"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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

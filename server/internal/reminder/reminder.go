// Package reminder mails the guardians of an overdue invoice: once when it becomes overdue, and once a week later.
package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/invoice"
	"wellies/server/internal/job"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
)

// CheckInterval is how often SendDueReminders should run.
const CheckInterval = 15 * time.Minute

const (
	maxReminderCount     = 2
	daysBetweenReminders = 7
	// Reminders are sent from startHour until endHour in London, so that none arrives at night.
	startHour = 9
	endHour   = 20
)

// listCandidatesSQL spares the setting's lock for invoices that need no reminder. sendReminder decides.
const listCandidatesSQL = `
	SELECT invoices.setting_id, invoices.id, invoices.events
	FROM invoices JOIN setting_details USING (setting_id)
	WHERE status = 'sent' AND due_date < ? AND total_pence > paid_pence AND reminders_enabled
		AND EXISTS (SELECT FROM guardian_links
			WHERE setting_id = invoices.setting_id AND child_id = invoices.child_id AND receives_invoices)`

type candidate struct {
	SettingID uuid.UUID
	ID        uuid.UUID
	Events    []oapi.InvoiceEvent `gorm:"serializer:json"`
}

// Sender queues reminders.
type Sender struct {
	Store  *entity.Store
	Mailer *mail.Mailer
}

// SendDueReminders queues the due reminders of every setting. Each is stored with its event in the
// invoice's history, so repeated and overlapping runs send it once.
func (s Sender) SendDueReminders(ctx context.Context) error {
	now := s.Store.GetTime(ctx)
	if hour := now.In(datetime.London).Hour(); hour < startHour || hour >= endHour {
		return nil
	}
	today := datetime.GetDate(now)
	var candidates []candidate
	if err := s.Store.GetDB(ctx).Raw(listCandidatesSQL, today).Scan(&candidates).Error; err != nil {
		return fmt.Errorf("list overdue invoices: %w", err)
	}

	return job.RunForEach(candidates, func(overdue candidate) error {
		if !isReminderDue(listReminderDates(overdue.Events), today) {
			return nil
		}
		err := s.Store.Write(ctx, changelog.NewSystemActor(overdue.SettingID), func(tx *entity.Tx) error {
			return s.sendReminder(tx, overdue.ID)
		})
		if err != nil {
			return fmt.Errorf("send reminder for invoice %s: %w", overdue.ID, err)
		}
		return nil
	})
}

func (s Sender) sendReminder(tx *entity.Tx, invoiceID uuid.UUID) error {
	record, err := invoice.Table.Get(tx.DB, tx.SettingID, invoiceID)
	if err != nil {
		return err
	}
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return err
	}
	reminderDates := listReminderDates(*record.Events)
	if !details.RemindersEnabled || invoice.GetBalance(record) == 0 || !isReminderDue(reminderDates, datetime.GetDate(tx.Now)) {
		return nil
	}
	recipients, err := guardian.ListInvoiceRecipients(tx.DB, tx.SettingID, record.ChildID)
	if err != nil || len(recipients) == 0 {
		return err
	}
	return invoice.QueueMails(tx, s.Mailer, record, recipients, oapi.InvoiceEventKindReminded,
		func(tx *entity.Tx, record oapi.Invoice, recipient oapi.Guardian) (mail.Message, error) {
			return newMessage(tx, record, recipient, len(reminderDates) == 0)
		})
}

func listReminderDates(events []oapi.InvoiceEvent) []datetime.Date {
	var dates []datetime.Date
	for _, event := range events {
		if event.Kind == oapi.InvoiceEventKindReminded {
			dates = append(dates, datetime.GetDate(event.OccurredAt.Time))
		}
	}
	return dates
}

// isReminderDue reports whether an overdue invoice that was reminded on reminderDates needs a reminder today.
func isReminderDue(reminderDates []datetime.Date, today datetime.Date) bool {
	if len(reminderDates) == 0 {
		return true
	}
	return len(reminderDates) < maxReminderCount && today >= reminderDates[len(reminderDates)-1].AddDays(daysBetweenReminders)
}

package invoice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/attendance"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
	"wellies/server/internal/mail"
	"wellies/server/internal/setting"
)

const insertResendSQL = `INSERT INTO invoice_resends (setting_id, invoice_id, request_id) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`

// Service performs the invoice routes. Each of them is safe to retry.
type Service struct {
	store  *entity.Store
	mailer *mail.Mailer
}

// NewService returns a Service, and registers its handler for failed deliveries with mailer.
func NewService(store *entity.Store, mailer *mail.Mailer) *Service {
	mailer.HandleFailure(mailTopic, recordDeliveryFailure)
	return &Service{store: store, mailer: mailer}
}

// Send stamps the attendance of a draft, fixes its details and due date, and mails it to each recipient.
// An invoice without recipients is sent without mail, for the childminder to hand over.
func (s *Service) Send(ctx context.Context, actor changelog.Actor, id uuid.UUID) (oapi.ChangedRecords, error) {
	return s.writeInvoice(ctx, actor, id, func(tx *entity.Tx, record oapi.Invoice) error {
		if record.Status == oapi.InvoiceStatusSent || record.Status == oapi.InvoiceStatusPaid {
			return republishWithAttendance(tx, id)
		}
		if err := requireDraft(record); err != nil {
			return err
		}
		if len(record.Lines) == 0 {
			return apperror.New(oapi.ErrorCodeInvoiceEmpty, "invoice %s has no lines", id)
		}
		if err := requireCurrentContracts(tx, record); err != nil {
			return err
		}
		if err := requireCurrentEntries(tx, record); err != nil {
			return err
		}
		if err := stampAttendance(tx, record); err != nil {
			return err
		}
		if err := setSnapshot(tx.DB, tx.SettingID, &record, tx.Now); err != nil {
			return err
		}
		record.Status, record.SentRevision = oapi.InvoiceStatusSent, &tx.Revision

		recipients, err := guardian.ListInvoiceRecipients(tx.DB, tx.SettingID, record.ChildID)
		if err != nil {
			return err
		}
		return QueueMails(tx, s.mailer, record, recipients, oapi.InvoiceEventKindSent, NewMessage)
	})
}

// Resend mails a sent invoice to its current recipients, once for each requestID.
func (s *Service) Resend(ctx context.Context, actor changelog.Actor, id, requestID uuid.UUID) (oapi.ChangedRecords, error) {
	return s.writeInvoice(ctx, actor, id, func(tx *entity.Tx, record oapi.Invoice) error {
		if err := refusePaid(record); err != nil {
			return err
		}
		if record.Status != oapi.InvoiceStatusSent {
			return apperror.New(oapi.ErrorCodeInvoiceNotSent, "invoice %s has status %s", id, record.Status)
		}
		insertion := tx.DB.Exec(insertResendSQL, tx.SettingID, id, requestID)
		if insertion.Error != nil {
			return fmt.Errorf("insert resend of invoice %s: %w", id, insertion.Error)
		}
		if insertion.RowsAffected == 0 {
			return Table.Republish(tx, "id = ?", id)
		}

		recipients, err := guardian.ListInvoiceRecipients(tx.DB, tx.SettingID, record.ChildID)
		if err != nil {
			return err
		}
		if len(recipients) == 0 {
			return apperror.New(oapi.ErrorCodeInvoiceNoRecipients, "no guardian of child %s has receivesInvoices", record.ChildID)
		}
		return QueueMails(tx, s.mailer, record, recipients, oapi.InvoiceEventKindResent, NewMessage)
	})
}

// Void cancels a draft, or a sent invoice without payments, and makes its attendance and entries billable again.
func (s *Service) Void(ctx context.Context, actor changelog.Actor, id uuid.UUID) (oapi.ChangedRecords, error) {
	return s.writeInvoice(ctx, actor, id, func(tx *entity.Tx, record oapi.Invoice) error {
		if record.Status == oapi.InvoiceStatusVoid {
			return Table.Republish(tx, "id = ?", id)
		}
		if err := refusePaid(record); err != nil {
			return err
		}
		if *record.PaidPence > 0 {
			return apperror.New(oapi.ErrorCodeInvoiceHasPayments, "invoice %s has paidPence %d", id, *record.PaidPence)
		}
		if err := refuseRefunded(tx, record); err != nil {
			return err
		}
		if err := refuseAdjusted(tx, record); err != nil {
			return err
		}
		if err := releaseAttendance(tx, id); err != nil {
			return err
		}
		record.Status = oapi.InvoiceStatusVoid
		appendEvent(tx, &record, oapi.InvoiceEventKindVoided, nil)
		return Table.Update(tx, record)
	})
}

// GetPDF renders an invoice that actor may see. One that was never sent shows the current details.
func (s *Service) GetPDF(ctx context.Context, actor changelog.Actor, id uuid.UUID) ([]byte, error) {
	db := s.store.GetDB(ctx)
	record, err := Table.GetVisible(db, actor, id)
	if err != nil {
		return nil, err
	}
	if record.SentAt == nil {
		if err := setSnapshot(db, actor.SettingID, &record, s.store.GetTime(ctx)); err != nil {
			return nil, err
		}
	}
	return RenderPDF(record)
}

func (s *Service) writeInvoice(
	ctx context.Context, actor changelog.Actor, id uuid.UUID, write func(tx *entity.Tx, record oapi.Invoice) error,
) (oapi.ChangedRecords, error) {
	return s.store.WriteAndListChanges(ctx, actor, func(tx *entity.Tx) error {
		record, err := Table.Get(tx.DB, tx.SettingID, id)
		if err != nil {
			return err
		}
		return write(tx, record)
	})
}

// republishWithAttendance gives a retried send the records of the response that it lost.
func republishWithAttendance(tx *entity.Tx, id uuid.UUID) error {
	if err := attendance.Table.Republish(tx, "invoice_id = ?", id); err != nil {
		return err
	}
	return Table.Republish(tx, "id = ?", id)
}

func refusePaid(record oapi.Invoice) error {
	if record.Status == oapi.InvoiceStatusPaid {
		return apperror.New(oapi.ErrorCodeInvoicePaid, "invoice %s is paid", record.ID)
	}
	return nil
}

// setSnapshot copies the child's name and the setting's details onto record, and dates it sentAt.
func setSnapshot(db *gorm.DB, settingID uuid.UUID, record *oapi.Invoice, sentAt time.Time) error {
	billedChild, err := child.Table.Get(db, settingID, record.ChildID)
	if err != nil {
		return err
	}
	details, err := setting.Get(db, settingID)
	if err != nil {
		return err
	}
	owner, err := auth.GetUser(db, *details.OwnerUserID)
	if err != nil {
		return err
	}

	record.ChildName = new(child.GetFullName(billedChild))
	record.SentAt = new(datetime.NewTimestamp(sentAt))
	record.DueDate = new(datetime.GetDate(sentAt).AddDays(details.PaymentTermsDays))
	record.Provider = &oapi.InvoiceProvider{
		Name:              details.Name,
		OwnerName:         details.OwnerName,
		RegNumber:         details.RegNumber,
		Email:             owner.Email,
		Address:           details.Address,
		Phone:             details.Phone,
		BankAccountName:   details.BankAccountName,
		BankSortCode:      details.BankSortCode,
		BankAccountNumber: details.BankAccountNumber,
	}
	return nil
}

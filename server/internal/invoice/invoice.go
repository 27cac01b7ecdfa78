// Package invoice numbers, sends and voids invoices. It checks the arithmetic of their lines and never prices them.
package invoice

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/setting"
)

// Table stores invoices. Number, PaidPence and Events are never nil. ChildName, Provider and DueDate are set with SentAt.
var Table = entity.Table[oapi.Invoice]{Entity: "invoice", Name: "invoices"}

// Definition holds the rules of an invoice. A mutation can only write a draft.
var Definition = entity.Definition[oapi.Invoice]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	Publish:               publishInvoice,
	BeforeSave:            prepareDraft,
	BeforeDelete:          func(_ *entity.Tx, stored oapi.Invoice) error { return requireDraft(stored) },
	Listeners:             []entity.Listener{entity.OnPreDelete(child.Table, deleteUnsentInvoices)},
}

// GetBalance returns the pence left to pay on record, which is 0 once it is paid or void.
func GetBalance(record oapi.Invoice) int {
	if record.Status == oapi.InvoiceStatusPaid || record.Status == oapi.InvoiceStatusVoid {
		return 0
	}
	return max(record.TotalPence-*record.PaidPence, 0)
}

// appendEvent adds an event at tx.Now to the history of record. The caller stores record.
func appendEvent(tx *entity.Tx, record *oapi.Invoice, kind oapi.InvoiceEventKind, recipientNames []string) {
	// The copy turns nil into an empty JSON array.
	event := oapi.InvoiceEvent{Kind: kind, OccurredAt: datetime.NewTimestamp(tx.Now), RecipientNames: append([]string{}, recipientNames...)}
	record.Events = new(append(*record.Events, event))
}

func publishInvoice(_ *entity.Tx, record oapi.Invoice) (entity.Publication, error) {
	var publication entity.Publication
	// Drafts and unpaid invoices stay undated, because they need attention however old they are.
	if record.Status == oapi.InvoiceStatusPaid || record.Status == oapi.InvoiceStatusVoid {
		publication.HistoryDate = &record.PeriodEnd
	}
	if record.SentAt == nil {
		return publication, nil
	}
	publication.Audience = changelog.ForBilling(record.ChildID)
	publication.ParentRecord = oapi.ParentInvoice{
		ID:          record.ID,
		ChildID:     record.ChildID,
		ChildName:   *record.ChildName,
		Number:      *record.Number,
		Status:      record.Status,
		PeriodStart: record.PeriodStart,
		PeriodEnd:   record.PeriodEnd,
		Lines:       record.Lines,
		Calendar:    record.Calendar,
		TotalPence:  record.TotalPence,
		PaidPence:   *record.PaidPence,
		Provider:    *record.Provider,
		SentAt:      *record.SentAt,
		DueDate:     *record.DueDate,
	}
	return publication, nil
}

func prepareDraft(tx *entity.Tx, stored, record *oapi.Invoice) (err error) {
	if stored != nil {
		if err := requireDraft(*stored); err != nil {
			return err
		}
	}
	if err := validateDraft(*record); err != nil || stored != nil {
		return err
	}
	record.PaidPence, record.Events = new(0), &[]oapi.InvoiceEvent{}
	record.Number, err = takeNextNumber(tx)
	return err
}

// takeNextNumber advances the setting's counter. tx holds the setting's lock, so no two invoices get one number.
func takeNextNumber(tx *entity.Tx) (*string, error) {
	details, err := setting.Get(tx.DB, tx.SettingID)
	if err != nil {
		return nil, err
	}
	details.InvoiceCounter++
	return new(fmt.Sprintf("INV-%04d", details.InvoiceCounter)), setting.Table.Update(tx, details)
}

func requireDraft(record oapi.Invoice) error {
	if record.Status != oapi.InvoiceStatusDraft {
		return apperror.New(oapi.ErrorCodeInvoiceNotDraft, "invoice %s has status %s", record.ID, record.Status)
	}
	return nil
}

// deleteUnsentInvoices leaves the sent ones, whose foreign key refuses the child's deletion.
func deleteUnsentInvoices(tx *entity.Tx, deletedChild oapi.Child) error {
	return Table.DeleteWhere(tx, "child_id = ? AND sent_at IS NULL", deletedChild.ID)
}

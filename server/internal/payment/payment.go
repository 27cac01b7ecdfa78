// Package payment records the money received for invoices, takes card payments and renders receipts.
package payment

import (
	"reflect"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/audit"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
)

// Table stores payments.
var Table = entity.Table[oapi.Payment]{Entity: "payment", Name: "payments"}

// Definition holds the rules of a payment. Devices derive the id of "Mark paid" and of a bank statement
// row, so a duplicate is the same payment.
var Definition = entity.Definition[oapi.Payment]{
	Table:                 Table,
	ChildminderOperations: entity.Create | entity.Update,
	ImmutableFields:       []string{"invoiceId", "date", "amountPence", "method", "reference", "statementRowId"},
	OnDuplicate:           entity.IgnoreDuplicate,
	Publish:               publishPayment,
	BeforeSave:            preparePayment,
	Listeners:             []entity.Listener{entity.OnChange(Table, reconcileAfterChange)},
}

// listInvoicePayments returns the payments in the order received, reversed ones included.
func listInvoicePayments(db *gorm.DB, settingID, invoiceID uuid.UUID) ([]oapi.Payment, error) {
	var payments []oapi.Payment
	err := Table.Query(db, settingID).Where("invoice_id = ?", invoiceID).Order("sequence").Find(&payments).Error
	return payments, err
}

func publishPayment(_ *entity.Tx, record oapi.Payment) (entity.Publication, error) {
	var publication entity.Publication
	// A refund due stays undated, because Today shows it however old it is.
	if *record.RefundDuePence == 0 || record.RefundedOn != nil {
		publication.HistoryDate = &record.Date
	}
	if record.ReversedAt == nil {
		publication.Audience = changelog.ForBilling(record.ChildID)
		publication.ParentRecord = oapi.ParentPayment{
			ID:             record.ID,
			InvoiceID:      record.InvoiceID,
			ChildID:        record.ChildID,
			Date:           record.Date,
			AmountPence:    record.AmountPence,
			Method:         record.Method,
			RefundDuePence: *record.RefundDuePence,
			RefundedOn:     record.RefundedOn,
		}
	}
	return publication, nil
}

func preparePayment(tx *entity.Tx, stored, record *oapi.Payment) error {
	billed, err := invoice.Table.GetReference(tx, record.InvoiceID)
	if err != nil {
		return err
	}
	if stored == nil {
		if err := validateManualPayment(tx, billed, *record); err != nil {
			return err
		}
		if err := appendToInvoice(tx, billed, record); err != nil {
			return err
		}
	}

	// A reversal is final, and a second device's copy of it changes nothing.
	if stored != nil && stored.ReversedAt != nil {
		record.ReversedAt = stored.ReversedAt
	} else if record.ReversedAt != nil {
		return auditReversal(tx, billed, *record)
	}
	if record.RefundedOn != nil && *record.RefundDuePence == 0 {
		return apperror.NewFieldError(oapi.ErrorCodeRefundNotDue, "refundedOn", "must be null while refundDuePence is 0")
	}
	return nil
}

// validateManualPayment accepts a payment for a paid or void invoice, because the money was received.
func validateManualPayment(tx *entity.Tx, billed oapi.Invoice, record oapi.Payment) error {
	// One more day allows for a device whose clock passes midnight first.
	latestDate := datetime.GetDate(tx.Now).AddDays(1)
	switch {
	case record.Method == oapi.PaymentMethodCard:
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "method", "card is recorded from the provider's confirmation")
	case record.ChildID != billed.ChildID:
		return apperror.NewInvalidField("childId", "must equal the invoice's childId")
	case billed.SentAt == nil:
		return apperror.New(oapi.ErrorCodeInvoiceNotSent, "invoice %s was never sent", billed.ID)
	case record.Date > latestDate:
		return apperror.NewFieldError(oapi.ErrorCodePaymentInFuture, "date", "must not be after "+string(latestDate))
	default:
		return nil
	}
}

// appendToInvoice sets the server's fields of a new record, as the latest payment of billed.
func appendToInvoice(tx *entity.Tx, billed oapi.Invoice, record *oapi.Payment) error {
	earlierPayments, err := listInvoicePayments(tx.DB, tx.SettingID, billed.ID)
	if err != nil {
		return err
	}
	record.Sequence = new(len(earlierPayments) + 1)
	record.RefundDuePence = new(max(record.AmountPence-invoice.GetBalance(billed), 0))
	return nil
}

func auditReversal(tx *entity.Tx, billed oapi.Invoice, record oapi.Payment) error {
	if record.Method == oapi.PaymentMethodCard || record.RefundedOn != nil {
		return apperror.New(oapi.ErrorCodePaymentNotReversible, "payment %s was made by card or has been refunded", record.ID)
	}
	return audit.Append(tx, oapi.AuditActionPaymentReversed, record.ChildID, oapi.AuditDetails{
		InvoiceNumber: billed.Number, AmountPence: &record.AmountPence,
	})
}

// reconcileAfterChange ignores a change of refundDuePence alone, which reconcileInvoice itself makes.
func reconcileAfterChange(tx *entity.Tx, before, after *oapi.Payment) error {
	if before != nil && reflect.DeepEqual(before.ReversedAt, after.ReversedAt) && reflect.DeepEqual(before.RefundedOn, after.RefundedOn) {
		return nil
	}
	return reconcileInvoice(tx, after.InvoiceID)
}

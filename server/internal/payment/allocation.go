package payment

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/invoice"
)

// getAppliedPence returns the part of record that pays its invoice.
func getAppliedPence(record oapi.Payment) int {
	if record.ReversedAt != nil {
		return 0
	}
	return record.AmountPence - *record.RefundDuePence
}

// allocatePayments returns payments with refundDuePence set. A refunded payment keeps its split; the
// others pay the rest of payablePence in order. src/domain/payment predicts the same result offline.
func allocatePayments(payablePence int, payments []oapi.Payment) []oapi.Payment {
	balancePence := payablePence
	for _, record := range payments {
		if record.RefundedOn != nil {
			balancePence -= getAppliedPence(record)
		}
	}

	allocated := slices.Clone(payments)
	for index, record := range payments {
		switch {
		case record.ReversedAt != nil:
			allocated[index].RefundDuePence = new(0)
		case record.RefundedOn == nil:
			appliedPence := min(record.AmountPence, balancePence)
			balancePence -= appliedPence
			allocated[index].RefundDuePence = new(record.AmountPence - appliedPence)
		}
	}
	return allocated
}

// reconcileInvoice recomputes an invoice's paid amount and status, and each refund due, from its payments.
func reconcileInvoice(tx *entity.Tx, invoiceID uuid.UUID) error {
	billed, err := invoice.Table.Get(tx.DB, tx.SettingID, invoiceID)
	if err != nil {
		return err
	}
	payments, err := listInvoicePayments(tx.DB, tx.SettingID, invoiceID)
	if err != nil {
		return err
	}
	payablePence := billed.TotalPence
	if billed.Status == oapi.InvoiceStatusVoid {
		payablePence = 0
	}

	paidPence := 0
	var lastMethod oapi.PaymentMethod
	for index, record := range allocatePayments(payablePence, payments) {
		if appliedPence := getAppliedPence(record); appliedPence > 0 {
			paidPence += appliedPence
			lastMethod = record.Method
		}
		if *record.RefundDuePence != *payments[index].RefundDuePence {
			if err := Table.Update(tx, record); err != nil {
				return err
			}
		}
	}
	return storePaidAmount(tx, billed, paidPence, lastMethod)
}

// storePaidAmount leaves a void or zero invoice unchanged, because no payment applies to it.
func storePaidAmount(tx *entity.Tx, billed oapi.Invoice, paidPence int, lastMethod oapi.PaymentMethod) error {
	if billed.Status == oapi.InvoiceStatusVoid || billed.TotalPence == 0 {
		return nil
	}
	billed.PaidPence = &paidPence
	if paidPence == billed.TotalPence {
		billed.Status, billed.PaymentMethod = oapi.InvoiceStatusPaid, &lastMethod
		billed.PaidAt = cmp.Or(billed.PaidAt, new(datetime.NewTimestamp(tx.Now)))
	} else {
		billed.Status, billed.PaymentMethod, billed.PaidAt = oapi.InvoiceStatusSent, nil, nil
	}
	return invoice.Table.Update(tx, billed)
}

package invoice

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// RefundTable stores the refunds that were paid to leavers.
var RefundTable = entity.Table[oapi.Refund]{Entity: "refund", Name: "refunds"}

// RefundDefinition holds the rules of a refund, which no parent sees. Devices derive its id from its invoice.
var RefundDefinition = entity.Definition[oapi.Refund]{
	Table:                 RefundTable,
	ChildminderOperations: entity.Create | entity.Delete,
	OnDuplicate:           entity.IgnoreDuplicate,
	BeforeSave:            validateRefund,
}

func getRefundDue(record oapi.Invoice) int {
	refundPence := 0
	for _, line := range record.Lines {
		if line.Category == oapi.InvoiceLineCategoryRefund {
			refundPence += line.AmountPence
		}
	}
	return refundPence
}

func validateRefund(tx *entity.Tx, _, record *oapi.Refund) error {
	refunded, err := Table.GetReference(tx, record.InvoiceID)
	switch {
	case err != nil:
		return err
	case refunded.ChildID != record.ChildID:
		return apperror.NewInvalidField("childId", "must be the childId of the invoice")
	case refunded.Status != oapi.InvoiceStatusSent || getRefundDue(refunded) == 0:
		return apperror.New(oapi.ErrorCodeRefundNotDue, "invoice %s has no refund due", refunded.ID)
	case record.AmountPence != getRefundDue(refunded):
		return apperror.NewInvalidField("amountPence", fmt.Sprintf("must be %d, the refund due", getRefundDue(refunded)))
	case record.Date > datetime.GetDate(tx.Now):
		return apperror.NewFieldError(oapi.ErrorCodePaymentInFuture, "date", "must not be after today")
	default:
		return nil
	}
}

// refuseRefunded keeps a credit that was paid out from being released to another invoice.
func refuseRefunded(tx *entity.Tx, record oapi.Invoice) error {
	refunds, err := RefundTable.List(tx.DB, tx.SettingID, "invoice_id = ?", record.ID)
	if err != nil || len(refunds) == 0 {
		return err
	}
	return apperror.New(oapi.ErrorCodeInvoiceHasPayments, "invoice %s has refund %s", record.ID, refunds[0].ID)
}

package contract

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// CouncilPaymentTable stores the council's payments.
var CouncilPaymentTable = entity.Table[oapi.CouncilPayment]{Entity: "councilPayment", Name: "council_payments"}

// CouncilPaymentDefinition holds the rules of a council payment, which no parent sees.
var CouncilPaymentDefinition = entity.Definition[oapi.CouncilPayment]{
	Table:                 CouncilPaymentTable,
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.CouncilPayment) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.Date}, nil
	},
	BeforeSave: func(tx *entity.Tx, _, record *oapi.CouncilPayment) error {
		if record.Date > datetime.GetDate(tx.Now) {
			return apperror.NewFieldError(oapi.ErrorCodePaymentInFuture, "date", "must not be after today")
		}
		return nil
	},
}

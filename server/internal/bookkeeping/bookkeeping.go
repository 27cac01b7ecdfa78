// Package bookkeeping stores the childminder's expenses, other income, mileage and tax year options.
// No definition has an audience, so parents never receive these records. The app computes every total.
package bookkeeping

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/entity"
	"wellies/server/internal/photo"
)

// ExpenseTable stores expenses.
var ExpenseTable = entity.Table[oapi.Expense]{Entity: "expense", Name: "expenses"}

// ExpenseDefinition holds the rules of an expense.
var ExpenseDefinition = entity.Definition[oapi.Expense]{
	Table:                 ExpenseTable,
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.Expense) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.Date}, nil
	},
}

// OtherIncomeDefinition holds the rules of income that is neither an invoice's payment nor the council's.
var OtherIncomeDefinition = entity.Definition[oapi.OtherIncome]{
	Table:                 entity.Table[oapi.OtherIncome]{Entity: "otherIncome", Name: "other_incomes"},
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.OtherIncome) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.Date}, nil
	},
}

// JourneyDefinition holds the rules of an entry in the mileage log.
var JourneyDefinition = entity.Definition[oapi.Journey]{
	Table:                 entity.Table[oapi.Journey]{Entity: "journey", Name: "journeys"},
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.Journey) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.Date}, nil
	},
}

// RegularJourneyDefinition holds the rules of a template for journeys.
var RegularJourneyDefinition = entity.Definition[oapi.RegularJourney]{
	Table:                 entity.Table[oapi.RegularJourney]{Entity: "regularJourney", Name: "regular_journeys"},
	ChildminderOperations: entity.AllOperations,
}

// TaxYearOptionsDefinition holds the rules of one tax year's options. Devices derive the id from taxYear,
// so a second create replaces the first.
var TaxYearOptionsDefinition = entity.Definition[oapi.TaxYearOptions]{
	Table:                 entity.Table[oapi.TaxYearOptions]{Entity: "taxYearOptions", Name: "tax_year_options"},
	ChildminderOperations: entity.Create | entity.Update,
	ImmutableFields:       []string{"taxYear"},
	OnDuplicate:           entity.UpdateDuplicate,
}

// DescribePhotoOwner is the argument of photo.RegisterOwner for ExpenseTable.
func DescribePhotoOwner(record oapi.Expense) (uuid.UUID, photo.Owner) {
	owner := photo.Owner{Date: record.Date, MaxPhotoCount: 1}
	if record.PhotoID != nil {
		owner.PhotoIDs = []uuid.UUID{*record.PhotoID}
	}
	return record.ID, owner
}

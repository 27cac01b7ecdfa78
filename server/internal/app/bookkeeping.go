package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/bookkeeping"
	"wellies/server/internal/photo"
)

func registerBookkeeping(a *App, handlers *api.Handlers) {
	a.Store.Register(
		bookkeeping.ExpenseDefinition, bookkeeping.OtherIncomeDefinition, bookkeeping.JourneyDefinition,
		bookkeeping.RegularJourneyDefinition, bookkeeping.TaxYearOptionsDefinition,
	)
	photo.RegisterOwner(handlers.Photos, bookkeeping.ExpenseTable, bookkeeping.DescribePhotoOwner)
}

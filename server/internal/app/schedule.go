package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/contract"
	"wellies/server/internal/schedule"
)

func registerSchedule(a *App, _ *api.Handlers) {
	a.Store.Register(contract.Definition, contract.CouncilPaymentDefinition)
	a.Store.Register(schedule.TermDefinition, schedule.ClosureDefinition, schedule.AbsenceDefinition, schedule.ExtraBookingDefinition)
}

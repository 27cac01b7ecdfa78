package app

import (
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/attendance"
	"wellies/server/internal/audit"
	"wellies/server/internal/child"
	"wellies/server/internal/guardian"
	"wellies/server/internal/setting"
)

// features lists the functions that register each feature's entities, jobs and route services.
var features = []func(a *App, handlers *api.Handlers){
	registerAccounts,
	registerSettings,
	registerChildren,
	registerPhotos,
	registerObservations,
	registerInvoices,
	registerPayments,
	registerInvitations,
	registerMessages,
}

func registerSettings(a *App, _ *api.Handlers) {
	a.Store.Register(setting.NewDefinition(a.Config.CardProvider.URL != ""), audit.Definition)
	a.Jobs.SchedulePeriodic("auth:delete-expired-attempts", time.Hour, a.Auth.DeleteExpiredAttempts)
}

func registerChildren(a *App, _ *api.Handlers) {
	a.Store.Register(child.Definition, guardian.Definition, guardian.LinkDefinition, attendance.Definition)
}

package app

import (
	"context"
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/attendance"
	"wellies/server/internal/audit"
	"wellies/server/internal/child"
	"wellies/server/internal/guardian"
	"wellies/server/internal/ratio"
	"wellies/server/internal/setting"
)

// features lists the functions that register each feature's entities, jobs and route services.
// A function may use the services of an earlier one.
var features = []func(a *App, handlers *api.Handlers){
	registerAccounts,
	registerSettings,
	registerChildren,
	registerSchedule,
	registerPhotos,
	registerExport,
	registerObservations,
	registerCareRecords,
	registerInvoices,
	registerPayments,
	registerInvitations,
	registerMessages,
	registerBookkeeping,
	registerDiary,
	registerReports,
}

func registerSettings(a *App, _ *api.Handlers) {
	hasCardProvider := a.Config.CardProvider.URL != ""
	a.Store.Register(setting.NewDefinition(hasCardProvider), audit.Definition)
	a.Jobs.SchedulePeriodic("setting:republish-card-acceptance", 10*time.Minute, func(ctx context.Context) error {
		return setting.RepublishCardAcceptance(ctx, a.Store, hasCardProvider)
	})
}

func registerChildren(a *App, _ *api.Handlers) {
	a.Store.Register(child.Definition, guardian.Definition, guardian.LinkDefinition, attendance.Definition)
	a.Store.Register(ratio.OwnChildDefinition)
}

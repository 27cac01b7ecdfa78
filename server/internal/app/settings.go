package app

import (
	"context"
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/audit"
	"wellies/server/internal/setting"
)

func registerSettings(a *App, _ *api.Handlers) {
	hasCardProvider := a.Config.CardProvider.URL != ""
	a.Store.Register(setting.NewDefinition(hasCardProvider), audit.Definition)
	a.Jobs.SchedulePeriodic("setting:republish-card-acceptance", 10*time.Minute, func(ctx context.Context) error {
		return setting.RepublishCardAcceptance(ctx, a.Store, hasCardProvider)
	})
}

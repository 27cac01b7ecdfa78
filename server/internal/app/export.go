package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/export"
)

func registerExport(a *App, handlers *api.Handlers) {
	handlers.Exporter = &export.Exporter{Store: a.Store, Photos: handlers.Photos}
}

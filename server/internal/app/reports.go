package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/progresscheck"
	"wellies/server/internal/renewal"
	"wellies/server/internal/report"
)

func registerReports(a *App, handlers *api.Handlers) {
	a.Store.Register(progresscheck.Definition, renewal.Definition)
	handlers.Reports = &report.Renderer{Store: a.Store, Photos: handlers.Photos}
}

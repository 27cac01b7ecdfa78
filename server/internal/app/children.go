package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/attendance"
	"wellies/server/internal/child"
	"wellies/server/internal/guardian"
	"wellies/server/internal/ratio"
)

func registerChildren(a *App, _ *api.Handlers) {
	a.Store.Register(child.Definition, guardian.Definition, guardian.LinkDefinition, attendance.Definition)
	a.Store.Register(ratio.OwnChildDefinition)
}

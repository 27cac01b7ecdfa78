package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/observation"
	"wellies/server/internal/photo"
)

func registerObservations(a *App, handlers *api.Handlers) {
	a.Store.Register(observation.Definition, observation.CommentDefinition, observation.AcknowledgementDefinition)
	photo.RegisterOwner(handlers.Photos, observation.Table, observation.DescribePhotoOwner)
}

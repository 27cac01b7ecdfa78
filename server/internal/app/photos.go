package app

import (
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/photo"
)

// registerPhotos must precede every feature whose records own photos.
func registerPhotos(a *App, handlers *api.Handlers) {
	handlers.Photos = photo.NewService(a.Store, a.Bucket)
	a.Jobs.SchedulePeriodic("photo:retry-file-deletions", time.Hour, handlers.Photos.RetryFileDeletions)
}

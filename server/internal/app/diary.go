package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/diary"
)

func registerDiary(a *App, _ *api.Handlers) {
	a.Store.Register(diary.Definition)
}

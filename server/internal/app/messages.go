package app

import (
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/message"
	"wellies/server/internal/photo"
)

func registerMessages(a *App, handlers *api.Handlers) {
	a.Store.Register(message.Definition, message.ReadMarkDefinition)
	a.Store.AddListeners(message.UnlinkListener)
	photo.RegisterOwner(handlers.Photos, message.Table, message.DescribePhotoOwner)
	reminder := message.Reminder{Store: a.Store, Mailer: a.Mailer}
	a.Jobs.SchedulePeriodic("message:mail-unread", time.Minute, reminder.SendDueMails)
}

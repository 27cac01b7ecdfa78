package app

import (
	"time"

	"wellies/server/internal/api"
	"wellies/server/internal/invitation"
	"wellies/server/internal/message"
	"wellies/server/internal/photo"
)

func registerInvitations(a *App, handlers *api.Handlers) {
	a.Store.AddListeners(invitation.Listener)
	handlers.Invitations = &invitation.Service{Store: a.Store, Auth: a.Auth, Mailer: a.Mailer}
	a.Mailer.HandleFailure(invitation.MailTopic, invitation.RecordDeliveryFailure)
}

func registerMessages(a *App, handlers *api.Handlers) {
	a.Store.Register(message.Definition, message.ReadMarkDefinition)
	a.Store.AddListeners(message.UnlinkListener)
	photo.RegisterOwner(handlers.Photos, message.Table, message.DescribePhotoOwner)
	reminder := message.Reminder{Store: a.Store, Mailer: a.Mailer}
	a.Jobs.SchedulePeriodic("message:mail-unread", time.Minute, reminder.SendDueMails)
}

package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/invitation"
)

func registerInvitations(a *App, handlers *api.Handlers) {
	a.Store.AddListeners(invitation.Listener)
	handlers.Invitations = &invitation.Service{Store: a.Store, Auth: a.Auth, Mailer: a.Mailer}
	a.Mailer.HandleFailure(invitation.MailTopic, invitation.RecordDeliveryFailure)
}

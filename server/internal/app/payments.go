package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/payment"
	"wellies/server/internal/payment/cardprovider"
	"wellies/server/internal/reminder"
)

func registerPayments(a *App, handlers *api.Handlers) {
	var provider payment.Provider
	if a.Config.CardProvider.URL != "" {
		provider = cardprovider.NewClient(a.Config.CardProvider)
	}
	a.Store.Register(payment.Definition)
	handlers.Checkouts = payment.NewCheckoutService(a.Store, a.Jobs, provider)

	reminders := reminder.Sender{Store: a.Store, Mailer: a.Mailer}
	a.Jobs.SchedulePeriodic("reminder:send", reminder.CheckInterval, reminders.SendDueReminders)
}

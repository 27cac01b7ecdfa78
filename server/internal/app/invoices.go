package app

import (
	"wellies/server/internal/api"
	"wellies/server/internal/invoice"
)

func registerInvoices(a *App, handlers *api.Handlers) {
	a.Store.Register(invoice.Definition, invoice.RefundDefinition)
	handlers.Invoices = invoice.NewService(a.Store, a.Mailer)
}

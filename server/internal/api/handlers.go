package api

import (
	"wellies/server/internal/account"
	"wellies/server/internal/auth"
	"wellies/server/internal/entity"
	"wellies/server/internal/export"
	"wellies/server/internal/invitation"
	"wellies/server/internal/invoice"
	"wellies/server/internal/payment"
	"wellies/server/internal/photo"
	"wellies/server/internal/report"
)

// Handlers implements oapi.StrictServerInterface, with one file for each tag in openapi.yaml.
type Handlers struct {
	Store       *entity.Store
	Auth        *auth.Service
	Photos      *photo.Service
	Accounts    *account.Service
	Exporter    *export.Exporter
	Invitations *invitation.Service
	Invoices    *invoice.Service
	Checkouts   *payment.CheckoutService
	Reports     *report.Renderer
}

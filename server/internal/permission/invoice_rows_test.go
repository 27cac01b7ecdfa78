package permission_test

import (
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func (f fixture) createDraft() oapi.Invoice {
	return f.childminder.CreateDraft(f.child.ID, apitest.NewManualLine(1000))
}

func (f fixture) createSentInvoice() oapi.Invoice {
	return f.childminder.CreateSentInvoice(f.child.ID, 1000)
}

func (f fixture) createCardInvoice() oapi.Invoice {
	f.childminder.Update("setting", f.childminder.GetSettingID(), apitest.Fields{"merchantId": "merchant-1"}).RequireApplied()
	return f.createSentInvoice()
}

func getInvoicePath(record oapi.Invoice, action string) string {
	return "/invoices/" + record.ID.String() + "/" + action
}

func init() {
	registerRoutes(
		routeRow{
			route: "POST /invoices/{id}/send", expected: childminderRecord,
			arrange: func(f fixture) sender { return sendPost(getInvoicePath(f.createDraft(), "send"), nil) },
		},
		routeRow{
			route: "POST /invoices/{id}/resend", expected: childminderRecord,
			arrange: func(f fixture) sender {
				return sendPost(getInvoicePath(f.createSentInvoice(), "resend"), oapi.IdempotentRequest{RequestID: uuid.New()})
			},
		},
		routeRow{
			route: "POST /invoices/{id}/void", expected: childminderRecord,
			arrange: func(f fixture) sender { return sendPost(getInvoicePath(f.createSentInvoice(), "void"), nil) },
		},
		routeRow{
			route: "GET /invoices/{id}/pdf", expected: billingRecord,
			arrange: func(f fixture) sender { return sendGet(getInvoicePath(f.createSentInvoice(), "pdf")) },
		},
		routeRow{
			route: "GET /invoices/{id}/pdf", expected: hiddenRecord,
			arrange: func(f fixture) sender { return sendGet(getInvoicePath(f.createDraft(), "pdf")) },
		},
		routeRow{
			route: "POST /invoices/{id}/pay", expected: billingRecord,
			arrange: func(f fixture) sender { return sendPost(getInvoicePath(f.createCardInvoice(), "pay"), nil) },
		},
		routeRow{
			route: "GET /checkouts/{id}", expected: billingRecord,
			arrange: func(f fixture) sender {
				checkout := apitest.DecodeResponse[oapi.Checkout](f.parent.PostInvoiceAction(f.createCardInvoice().ID, "pay"))
				return sendGet("/checkouts/" + checkout.ID.String())
			},
		},
		routeRow{
			route: "POST /card-confirmations", isPublic: true, expected: expectForAll(http.StatusUnauthorized),
			arrange: func(fixture) sender { return sendPost("/card-confirmations", apitest.Fields{"status": "paid"}) },
		},
		routeRow{
			route: "GET /payments/{id}/receipt", expected: billingRecord,
			arrange: func(f fixture) sender {
				return sendGet("/payments/" + f.childminder.CreatePayment(f.createSentInvoice(), 1000).ID.String() + "/receipt")
			},
		},
	)
	registerEntities(
		entityRow{
			entity: "invoice", state: "draft",
			create: func(f fixture) uuid.UUID { return f.createDraft().ID },
		},
		entityRow{
			entity: "invoice", state: "sent", readers: linkedParent, privateFields: []string{"events"},
			create: func(f fixture) uuid.UUID { return f.createSentInvoice().ID },
		},
		entityRow{
			entity: "payment", readers: linkedParent, privateFields: []string{"reference"},
			create: func(f fixture) uuid.UUID { return f.childminder.CreatePayment(f.createSentInvoice(), 1000).ID },
		},
	)
}

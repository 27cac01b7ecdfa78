package api

import (
	"bytes"
	"context"

	"wellies/server/internal/api/oapi"
)

func (h *Handlers) SendInvoice(ctx context.Context, request oapi.SendInvoiceRequestObject) (oapi.SendInvoiceResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := h.Invoices.Send(ctx, member.Actor, request.ID)
	return oapi.SendInvoice200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse(changes)}, err
}

func (h *Handlers) ResendInvoice(ctx context.Context, request oapi.ResendInvoiceRequestObject) (oapi.ResendInvoiceResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := h.Invoices.Resend(ctx, member.Actor, request.ID, request.Body.RequestID)
	return oapi.ResendInvoice200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse(changes)}, err
}

func (h *Handlers) VoidInvoice(ctx context.Context, request oapi.VoidInvoiceRequestObject) (oapi.VoidInvoiceResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	changes, err := h.Invoices.Void(ctx, member.Actor, request.ID)
	return oapi.VoidInvoice200JSONResponse{ChangedRecordsJSONResponse: oapi.ChangedRecordsJSONResponse(changes)}, err
}

func (h *Handlers) GetInvoicePdf(ctx context.Context, request oapi.GetInvoicePdfRequestObject) (oapi.GetInvoicePdfResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	file, err := h.Invoices.GetPDF(ctx, member.Actor, request.ID)
	return oapi.GetInvoicePdf200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, err
}

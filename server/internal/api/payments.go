package api

import (
	"bytes"
	"context"
	"fmt"
	"io"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/payment"
)

func (h *Handlers) CreateCheckout(ctx context.Context, request oapi.CreateCheckoutRequestObject) (oapi.CreateCheckoutResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	checkout, err := h.Checkouts.OpenCheckout(ctx, member.Actor, request.ID)
	return oapi.CreateCheckout200JSONResponse(checkout), err
}

func (h *Handlers) GetCheckout(ctx context.Context, request oapi.GetCheckoutRequestObject) (oapi.GetCheckoutResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	checkout, err := h.Checkouts.GetCheckout(ctx, member.Actor, request.ID)
	return oapi.GetCheckout200JSONResponse(checkout), err
}

func (h *Handlers) ConfirmCheckout(ctx context.Context, request oapi.ConfirmCheckoutRequestObject) (oapi.ConfirmCheckoutResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read confirmation: %w", err)
	}
	var signature string
	if request.Params.XSignature != nil {
		signature = *request.Params.XSignature
	}
	return oapi.ConfirmCheckout204Response{}, h.Checkouts.ConfirmCheckout(ctx, body, signature)
}

func (h *Handlers) GetReceiptPdf(ctx context.Context, request oapi.GetReceiptPdfRequestObject) (oapi.GetReceiptPdfResponseObject, error) {
	member, err := getMember(ctx)
	if err != nil {
		return nil, err
	}
	file, err := payment.RenderReceipt(ctx, h.Store, member.Actor, request.ID)
	return oapi.GetReceiptPdf200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, err
}

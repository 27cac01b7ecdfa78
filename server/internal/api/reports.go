package api

import (
	"bytes"
	"context"

	"wellies/server/internal/api/oapi"
)

func (h *Handlers) RenderReportPdf(ctx context.Context, request oapi.RenderReportPdfRequestObject) (oapi.RenderReportPdfResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	file, err := h.Reports.RenderPDF(ctx, member.Actor, *request.Body)
	return oapi.RenderReportPdf200ApplicationPdfResponse{Body: bytes.NewReader(file), ContentLength: int64(len(file))}, err
}

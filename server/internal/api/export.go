package api

import (
	"context"
	"io"
	"net/http"

	"wellies/server/internal/api/oapi"
)

// exportResponse writes the archive straight to the connection instead of reading it from a buffer.
type exportResponse func(writer io.Writer) error

func (writeArchive exportResponse) VisitExportSettingResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="wellies-export.zip"`)
	return writeArchive(writer)
}

func (h *Handlers) ExportSetting(ctx context.Context, _ oapi.ExportSettingRequestObject) (oapi.ExportSettingResponseObject, error) {
	member, err := getChildminder(ctx)
	if err != nil {
		return nil, err
	}
	return exportResponse(func(writer io.Writer) error {
		return h.Exporter.WriteArchive(ctx, member.SettingID, writer)
	}), nil
}

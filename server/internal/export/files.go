package export

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/invoice"
	"wellies/server/internal/photo"
)

// addPhotos adds each photo at full size, named by the id that its record lists. It leaves out the file of a
// photo that was deleted after the snapshot.
func (e *Exporter) addPhotos(ctx context.Context, settingID uuid.UUID, records *snapshot, archive *zipArchive) error {
	return forEachRecord(records, photo.Table.Entity, func(record oapi.Photo) error {
		reader, err := e.Photos.Open(ctx, changelog.NewSystemActor(settingID), record.ID, oapi.PhotoSizeFull)
		if err == nil {
			err = errors.Join(archive.addFile("photos/"+record.ID.String()+".jpg", reader), reader.Close())
		}
		if err != nil && !apperror.HasCode(err, oapi.ErrorCodeNotFound) {
			return fmt.Errorf("export photo %s: %w", record.ID, err)
		}
		return nil
	})
}

// addInvoices adds the PDF of each invoice that was sent.
func addInvoices(records *snapshot, archive *zipArchive) error {
	return forEachRecord(records, invoice.Table.Entity, func(record oapi.Invoice) error {
		if record.SentAt == nil {
			return nil
		}
		content, err := invoice.RenderPDF(record)
		if err != nil {
			return fmt.Errorf("render invoice %s: %w", record.ID, err)
		}
		return archive.addFile("invoices/"+*record.Number+".pdf", bytes.NewReader(content))
	})
}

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

// addPhotos adds each photo at full size, named by the id that its record lists.
func (e *Exporter) addPhotos(ctx context.Context, settingID uuid.UUID, archive *zipArchive) error {
	var ids []uuid.UUID
	if err := photo.Table.Query(e.Store.GetDB(ctx), settingID).Order("id").Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list photos: %w", err)
	}
	for _, id := range ids {
		reader, err := e.Photos.Open(ctx, changelog.NewSystemActor(settingID), id, oapi.PhotoSizeFull)
		if err == nil {
			err = errors.Join(archive.addFile("photos/"+id.String()+".jpg", reader), reader.Close())
		}
		if err != nil && !isDeletedMeanwhile(err) {
			return fmt.Errorf("export photo %s: %w", id, err)
		}
	}
	return nil
}

// addInvoices adds the PDF of each invoice that was sent.
func (e *Exporter) addInvoices(ctx context.Context, settingID uuid.UUID, archive *zipArchive) error {
	db := e.Store.GetDB(ctx)
	var ids []uuid.UUID
	if err := invoice.Table.Query(db, settingID).Where("sent_at IS NOT NULL").Order("sent_at").Pluck("id", &ids).Error; err != nil {
		return fmt.Errorf("list invoices: %w", err)
	}
	for _, id := range ids {
		record, err := invoice.Table.Get(db, settingID, id)
		if err != nil {
			return err
		}
		content, err := invoice.RenderPDF(record)
		if err != nil {
			return fmt.Errorf("render invoice %s: %w", id, err)
		}
		if err := archive.addFile("invoices/"+*record.Number+".pdf", bytes.NewReader(content)); err != nil {
			return err
		}
	}
	return nil
}

func isDeletedMeanwhile(err error) bool {
	return apperror.HasCode(err, oapi.ErrorCodeNotFound)
}

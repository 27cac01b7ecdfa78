// Package export streams everything that a setting holds as a ZIP archive.
package export

import (
	"archive/zip"
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"

	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/photo"
)

// Exporter writes archives. It covers every registered entity without further configuration.
type Exporter struct {
	Store  *entity.Store
	Photos *photo.Service
}

// zipArchive is a ZIP archive that is being written.
type zipArchive struct {
	writer       *zip.Writer
	modifiedTime time.Time
}

// WriteArchive writes json/<entity>.json and csv/<entity>.csv for each entity, and then the invoice
// PDFs and photos, all from one snapshot. It holds one record or one file in memory at a time.
func (e *Exporter) WriteArchive(ctx context.Context, settingID uuid.UUID, writer io.Writer) error {
	records, err := takeSnapshot(e.Store.GetDB(ctx), settingID)
	if err != nil {
		return err
	}
	defer records.file.Close()

	archive := &zipArchive{writer: zip.NewWriter(writer), modifiedTime: e.Store.GetTime(ctx).In(datetime.London)}
	for _, entityName := range e.Store.ListEntities() {
		if err := addRecords(records, entityName, archive); err != nil {
			return fmt.Errorf("export %s: %w", entityName, err)
		}
	}
	if err := addInvoices(records, archive); err != nil {
		return err
	}
	if err := e.addPhotos(ctx, settingID, records, archive); err != nil {
		return err
	}
	return archive.writer.Close()
}

// addFile copies content that is already compressed, such as a JPEG or PDF, to path.
func (a *zipArchive) addFile(path string, content io.Reader) error {
	writer, err := a.createFile(path, zip.Store)
	if err != nil {
		return err
	}
	_, err = io.Copy(writer, content)
	return err
}

func (a *zipArchive) createFile(path string, compressionMethod uint16) (io.Writer, error) {
	return a.writer.CreateHeader(&zip.FileHeader{Name: path, Method: compressionMethod, Modified: a.modifiedTime})
}

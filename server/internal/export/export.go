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
)

// FileSource adds a setting's files of one kind, such as photos, holding only one in memory at a time.
type FileSource func(ctx context.Context, settingID uuid.UUID, archive *Archive) error

// Exporter writes archives. It covers every registered entity without further configuration.
type Exporter struct {
	Store       *entity.Store
	FileSources []FileSource
}

// Archive is a ZIP archive that is being written.
type Archive struct {
	writer       *zip.Writer
	modifiedTime time.Time
}

// WriteArchive writes json/<entity>.json and csv/<entity>.csv for each entity, and then the files of each source.
func (e *Exporter) WriteArchive(ctx context.Context, settingID uuid.UUID, writer io.Writer) error {
	archive := &Archive{writer: zip.NewWriter(writer), modifiedTime: e.Store.GetTime(ctx).In(datetime.London)}
	for _, entityName := range e.Store.ListEntities() {
		if err := addRecords(e.Store.GetDB(ctx), settingID, entityName, archive); err != nil {
			return fmt.Errorf("export %s: %w", entityName, err)
		}
	}
	for _, addFiles := range e.FileSources {
		if err := addFiles(ctx, settingID, archive); err != nil {
			return fmt.Errorf("export files: %w", err)
		}
	}
	return archive.writer.Close()
}

// AddFile copies content that is already compressed, such as a JPEG or PDF, to path.
func (a *Archive) AddFile(path string, content io.Reader) error {
	writer, err := a.createFile(path, zip.Store)
	if err != nil {
		return err
	}
	_, err = io.Copy(writer, content)
	return err
}

func (a *Archive) createFile(path string, compressionMethod uint16) (io.Writer, error) {
	return a.writer.CreateHeader(&zip.FileHeader{Name: path, Method: compressionMethod, Modified: a.modifiedTime})
}

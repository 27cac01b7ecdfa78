// Package report lays out the content that the app supplies as a PDF. It computes nothing.
package report

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/pdf"
	"wellies/server/internal/photo"
	"wellies/server/internal/setting"
)

// maxPhotoCount bounds the file, which the server and the device both hold in memory.
const maxPhotoCount = 300

// Renderer renders reports.
type Renderer struct {
	Store  *entity.Store
	Photos *photo.Service
}

// RenderPDF returns request_too_large beyond maxPhotoCount photos or pdf.MaxPageCount pages, and not_found for a
// photo that actor cannot see.
func (r *Renderer) RenderPDF(ctx context.Context, actor changelog.Actor, report oapi.Report) ([]byte, error) {
	if photoCount := countPhotos(report); photoCount > maxPhotoCount {
		return nil, apperror.New(oapi.ErrorCodeRequestTooLarge, "report has %d photos; the limit is %d", photoCount, maxPhotoCount)
	}
	issuer, err := setting.Get(r.Store.GetDB(ctx), actor.SettingID)
	if err != nil {
		return nil, err
	}

	document := pdf.NewDocument(pdf.Header{Title: report.Title, Subtitle: report.Subtitle, Issuer: issuer.Name, CreatedAt: r.Store.GetTime(ctx)})
	for _, section := range report.Sections {
		var jpegFiles [][]byte
		for _, photoID := range section.PhotoIds {
			jpegFile, err := r.readPhoto(ctx, actor, photoID)
			if err != nil {
				return nil, err
			}
			jpegFiles = append(jpegFiles, jpegFile)
		}
		addSection(document, section, jpegFiles)
	}

	file, err := document.Render()
	if errors.Is(err, pdf.ErrTooManyPages) {
		return nil, apperror.New(oapi.ErrorCodeRequestTooLarge, "report exceeds the limit of %d pages", pdf.MaxPageCount)
	}
	return file, err
}

func countPhotos(report oapi.Report) int {
	photoCount := 0
	for _, section := range report.Sections {
		photoCount += len(section.PhotoIds)
	}
	return photoCount
}

func (r *Renderer) readPhoto(ctx context.Context, actor changelog.Actor, photoID uuid.UUID) ([]byte, error) {
	reader, err := r.Photos.Open(ctx, actor, photoID, oapi.PhotoSizeThumbnail)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	jpegFile, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", photoID, err)
	}
	return jpegFile, nil
}

package photo

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/job"
)

const deletionTimeout = 5 * time.Second

// deletion is a row of photo_deletions.
type deletion struct {
	SettingID uuid.UUID
	PhotoID   uuid.UUID
}

// GetKey returns the bucket key of one size of a photo.
func GetKey(settingID, photoID uuid.UUID, size oapi.PhotoSize) string {
	return fmt.Sprintf("%s/%s.%s.jpg", settingID, photoID, size)
}

// Open returns the JPEG file of a photo that actor may see, or not_found. The caller closes it.
func (s *Service) Open(ctx context.Context, actor changelog.Actor, photoID uuid.UUID, size oapi.PhotoSize) (*blob.Reader, error) {
	if err := changelog.RequireVisible(s.store.GetDB(ctx), actor, Table.Entity, photoID); err != nil {
		return nil, err
	}
	reader, err := s.bucket.NewReader(ctx, GetKey(actor.SettingID, photoID, size), nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.NewNotFound(Table.Entity, photoID)
	}
	if err != nil {
		return nil, fmt.Errorf("open photo %s: %w", photoID, err)
	}
	return reader, nil
}

// RetryFileDeletions deletes the files that remained in the bucket after their photo was deleted.
func (s *Service) RetryFileDeletions(ctx context.Context) error {
	var deletions []deletion
	if err := s.store.GetDB(ctx).Table("photo_deletions").Find(&deletions).Error; err != nil {
		return fmt.Errorf("list photo deletions: %w", err)
	}
	return job.RunForEach(deletions, func(pending deletion) error { return s.completeDeletion(ctx, pending) })
}

// queueFileDeletion deletes the files after the commit. Its row lets RetryFileDeletions finish a failed attempt.
func (s *Service) queueFileDeletion(tx *entity.Tx, record oapi.Photo) error {
	pending := deletion{SettingID: tx.SettingID, PhotoID: record.ID}
	if err := tx.DB.Table("photo_deletions").Create(&pending).Error; err != nil {
		return fmt.Errorf("queue deletion of photo %s: %w", record.ID, err)
	}
	tx.AfterCommit(func() {
		ctx, cancel := context.WithTimeout(context.Background(), deletionTimeout)
		defer cancel()
		if err := s.completeDeletion(ctx, pending); err != nil {
			slog.WarnContext(ctx, "photo file deletion failed", "photo_id", record.ID, "error", err)
		}
	})
	return nil
}

func (s *Service) completeDeletion(ctx context.Context, pending deletion) error {
	if err := s.deleteOrphanedFiles(ctx, pending.SettingID, pending.PhotoID); err != nil {
		return err
	}
	return s.store.GetDB(ctx).
		Exec("DELETE FROM photo_deletions WHERE setting_id = ? AND photo_id = ?", pending.SettingID, pending.PhotoID).Error
}

func (s *Service) writeFiles(ctx context.Context, settingID, photoID uuid.UUID, rendered renditions) error {
	for size, data := range rendered.dataBySize {
		key := GetKey(settingID, photoID, size)
		if err := s.bucket.WriteAll(ctx, key, data, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			refusal := apperror.New(oapi.ErrorCodeServiceUnavailable, "photo storage is full or unreachable")
			return fmt.Errorf("%w: write %s: %w", refusal, key, err)
		}
	}
	return nil
}

// deleteOrphanedFiles deletes the files of photoID unless it has a record.
func (s *Service) deleteOrphanedFiles(ctx context.Context, settingID, photoID uuid.UUID) error {
	if stored, err := Table.Find(s.store.GetDB(ctx), settingID, photoID); err != nil || stored != nil {
		return err
	}
	for _, size := range []oapi.PhotoSize{oapi.PhotoSizeFull, oapi.PhotoSizeThumbnail} {
		key := GetKey(settingID, photoID, size)
		if err := s.bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return fmt.Errorf("delete %s: %w", key, err)
		}
	}
	return nil
}

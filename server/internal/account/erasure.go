package account

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"

	"wellies/server/internal/job"
)

// EraseFilesJobName is the name under which EraseFiles is scheduled.
const EraseFilesJobName = "account:erase-files"

// EraseFiles is a periodic job that removes the files of deleted settings from the bucket.
func (s *Service) EraseFiles(ctx context.Context) error {
	db := s.Store.GetDB(ctx)
	var settingIDs []uuid.UUID
	if err := db.Raw("SELECT deleted_setting_id FROM pending_erasures").Scan(&settingIDs).Error; err != nil {
		return fmt.Errorf("list pending erasures: %w", err)
	}
	return job.RunForEach(settingIDs, func(settingID uuid.UUID) error {
		if err := deleteByPrefix(ctx, s.Bucket, settingID.String()+"/"); err != nil {
			return fmt.Errorf("erase files of setting %s: %w", settingID, err)
		}
		if err := db.Exec("DELETE FROM pending_erasures WHERE deleted_setting_id = ?", settingID).Error; err != nil {
			return fmt.Errorf("complete erasure of setting %s: %w", settingID, err)
		}
		return nil
	})
}

func deleteByPrefix(ctx context.Context, bucket *blob.Bucket, prefix string) error {
	objects := bucket.List(&blob.ListOptions{Prefix: prefix})
	for {
		object, err := objects.Next(ctx)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		// An overlapping run of the job may have deleted the object already.
		if err := bucket.Delete(ctx, object.Key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
}

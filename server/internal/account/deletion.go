package account

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
)

// EraseFilesJobName is the name under which EraseFiles is scheduled.
const EraseFilesJobName = "account:erase-files"

// Every table of a setting's data cascades from settings, so this erases later entities too.
const deleteOwnedSettingSQL = `
	WITH deleted AS (
		DELETE FROM settings WHERE id IN (SELECT setting_id FROM setting_details WHERE owner_user_id = ?) RETURNING id
	)
	INSERT INTO pending_erasures SELECT id FROM deleted ON CONFLICT DO NOTHING`

// DeleteAccount erases a user and the setting that the user owns. In a setting where the user is a
// parent, the guardian record, messages and invoices stay.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password, clientIP string) error {
	if err := s.confirmPassword(ctx, userID, password, clientIP); err != nil {
		return err
	}
	memberships, err := auth.ListMemberships(s.Store.GetDB(ctx), userID)
	if err != nil {
		return err
	}
	for _, membership := range memberships {
		if membership.Role == oapi.RoleParent {
			if err := s.detachGuardian(ctx, membership.SettingID, userID); err != nil {
				return err
			}
		}
	}

	err = s.Store.GetDB(ctx).Transaction(func(db *gorm.DB) error {
		if err := db.Exec(deleteOwnedSettingSQL, userID).Error; err != nil {
			return err
		}
		return db.Exec("DELETE FROM users WHERE id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	s.Auth.AnnounceToSettings(memberships)
	s.Jobs.Enqueue(ctx, EraseFilesJobName, "")
	return nil
}

func (s *Service) detachGuardian(ctx context.Context, settingID, userID uuid.UUID) error {
	return s.Store.Write(ctx, changelog.NewSystemActor(settingID), func(tx *entity.Tx) error {
		records, err := guardian.Table.List(tx.DB, settingID, "user_id = ?", userID)
		if err != nil || len(records) == 0 {
			return err
		}
		return guardian.Table.Update(tx, guardian.DetachUser(records[0]))
	})
}

// EraseFiles is a periodic job that removes the files of deleted settings from the bucket.
func (s *Service) EraseFiles(ctx context.Context) error {
	db := s.Store.GetDB(ctx)
	var settingIDs []uuid.UUID
	if err := db.Raw("SELECT deleted_setting_id FROM pending_erasures").Scan(&settingIDs).Error; err != nil {
		return fmt.Errorf("list pending erasures: %w", err)
	}
	for _, settingID := range settingIDs {
		if err := deleteByPrefix(ctx, s.Bucket, settingID.String()+"/"); err != nil {
			return fmt.Errorf("erase files of setting %s: %w", settingID, err)
		}
		if err := db.Exec("DELETE FROM pending_erasures WHERE deleted_setting_id = ?", settingID).Error; err != nil {
			return fmt.Errorf("complete erasure of setting %s: %w", settingID, err)
		}
	}
	return nil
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

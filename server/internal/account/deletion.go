package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
	"wellies/server/internal/guardian"
)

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

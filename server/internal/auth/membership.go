package auth

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/database"
)

// ListMemberships returns a user's memberships, most recently used first.
func ListMemberships(db *gorm.DB, userID uuid.UUID) ([]oapi.Membership, error) {
	memberships := []oapi.Membership{}
	err := db.Raw(`
		SELECT memberships.id, setting_id, setting_details.name AS setting_name, role, display_name
		FROM memberships JOIN setting_details USING (setting_id)
		WHERE user_id = ? ORDER BY last_used_at DESC`, userID).Scan(&memberships).Error
	if err != nil {
		return nil, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	return memberships, nil
}

// CreateMembership stores member, or returns already_member if the user belongs to that setting.
func CreateMembership(db *gorm.DB, member changelog.Actor) error {
	guardianID := uuid.NullUUID{UUID: member.GuardianID, Valid: member.IsParent()}
	err := db.Exec("INSERT INTO memberships (setting_id, user_id, role, guardian_id, display_name) VALUES (?, ?, ?, ?, ?)",
		member.SettingID, member.UserID, member.Role, guardianID, member.DisplayName).Error
	if database.ViolatesConstraint(err, "memberships_user_key") {
		return apperror.New(oapi.ErrorCodeAlreadyMember, "user %s already belongs to the setting", member.UserID)
	}
	return err
}

// RevokeMembership makes every token of the user in that setting answer membership_revoked.
func RevokeMembership(db *gorm.DB, settingID, userID uuid.UUID) error {
	return db.Exec("DELETE FROM memberships WHERE setting_id = ? AND user_id = ?", settingID, userID).Error
}

// RenameMember sets the display name of the user in that setting.
func RenameMember(db *gorm.DB, settingID, userID uuid.UUID, displayName string) error {
	return db.Exec("UPDATE memberships SET display_name = ? WHERE setting_id = ? AND user_id = ?",
		displayName, settingID, userID).Error
}

// AdvanceAccessVersion makes the guardian's devices pull everything again and drop what no longer arrives.
func AdvanceAccessVersion(db *gorm.DB, settingID, guardianID uuid.UUID) error {
	return db.Exec("UPDATE memberships SET access_version = nextval('access_versions') WHERE setting_id = ? AND guardian_id = ?",
		settingID, guardianID).Error
}

package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
)

// LogOut revokes every token of the caller's session.
func (s *Service) LogOut(ctx context.Context, caller Caller) error {
	if err := s.db.WithContext(ctx).Exec("DELETE FROM sessions WHERE id = ?", caller.SessionID).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", caller.SessionID, err)
	}
	return s.AnnounceRevocation(ctx, caller.UserID)
}

// ReplacePassword stores passwordHash and revokes the user's sessions except keptSessionID, which may be uuid.Nil.
func ReplacePassword(db *gorm.DB, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := db.Exec("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, userID).Error; err != nil {
		return fmt.Errorf("update password of user %s: %w", userID, err)
	}
	return db.Exec("DELETE FROM sessions WHERE user_id = ? AND id <> ?", userID, keptSessionID).Error
}

// AnnounceRevocation closes the live sockets of the user's revoked sessions. Call it after the commit.
func (s *Service) AnnounceRevocation(ctx context.Context, userID uuid.UUID) error {
	memberships, err := ListMemberships(s.db.WithContext(ctx), userID)
	s.AnnounceToSettings(memberships)
	return err
}

// AnnounceToSettings makes the live sockets in the setting of each membership authenticate again.
func (s *Service) AnnounceToSettings(memberships []oapi.Membership) {
	for _, membership := range memberships {
		s.notifySetting(membership.SettingID)
	}
}

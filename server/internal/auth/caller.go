package auth

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
)

// Caller is the holder of a valid token.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// Member is nil for a token that is scoped to no setting.
	Member *Member
}

// GetMember returns the caller as a member of a setting, or membership_required.
func (c Caller) GetMember() (Member, error) {
	if c.Member == nil {
		return Member{}, apperror.New(oapi.ErrorCodeMembershipRequired, "token is scoped to no setting")
	}
	return *c.Member, nil
}

// Member is a caller within one setting, with the sync state that authentication read.
type Member struct {
	changelog.Actor
	MembershipID    uuid.UUID
	AccessVersion   int64
	SettingRevision int64
	DatabaseEpoch   uuid.UUID
}

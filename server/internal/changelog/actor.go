package changelog

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

// Actor is the member who reads or writes a setting's records.
type Actor struct {
	SettingID   uuid.UUID
	UserID      uuid.UUID
	Role        oapi.Role
	DisplayName string
	// GuardianID is set for a parent only.
	GuardianID uuid.UUID
}

// NewSystemActor returns the actor of a job or webhook. It sees what the childminder sees and has no user.
func NewSystemActor(settingID uuid.UUID) Actor {
	return Actor{SettingID: settingID, Role: oapi.RoleChildminder, DisplayName: "Wellies"}
}

// IsParent reports whether a has the parent role.
func (a Actor) IsParent() bool {
	return a.Role != oapi.RoleChildminder
}

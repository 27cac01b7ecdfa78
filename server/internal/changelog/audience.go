package changelog

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Audience selects the parents who see a record. The childminder sees every record, and the zero
// Audience is the childminder alone. A record may alternate between the zero Audience and one other,
// but not between two others: only its latest parent audience is told about a removal.
type Audience struct {
	kind string
	id   uuid.UUID
}

// ForFamily returns the audience of the guardians linked to the child.
func ForFamily(childID uuid.UUID) Audience {
	return Audience{kind: "family", id: childID}
}

// ForBilling returns the audience of the guardians linked to the child with receivesInvoices.
func ForBilling(childID uuid.UUID) Audience {
	return Audience{kind: "billing", id: childID}
}

// ForAllParents returns the audience of every parent in the setting.
func ForAllParents() Audience {
	return Audience{kind: "allParents"}
}

// ForUser returns the audience of one parent.
func ForUser(userID uuid.UUID) Audience {
	return Audience{kind: "user", id: userID}
}

// view is the part of the changes table that one actor may read.
type view struct {
	rows           *gorm.DB
	revisionColumn string
	fieldsColumn   string
}

// newView holds the only visibility rule. Every read on behalf of an actor goes through it.
func newView(db *gorm.DB, actor Actor) view {
	rows := db.Table("changes").Where("setting_id = ?", actor.SettingID)
	if !actor.IsParent() {
		return view{rows: rows, revisionColumn: "revision", fieldsColumn: "fields"}
	}
	rows = rows.Where("parent_revision IS NOT NULL").Where(`
		(audience = 'allParents'
		OR (audience = 'user' AND audience_id = @user)
		OR (audience = 'family' AND audience_id IN (
			SELECT child_id FROM guardian_links WHERE setting_id = @setting AND guardian_id = @guardian))
		OR (audience = 'billing' AND audience_id IN (
			SELECT child_id FROM guardian_links WHERE setting_id = @setting AND guardian_id = @guardian AND receives_invoices)))`,
		map[string]any{"setting": actor.SettingID, "user": actor.UserID, "guardian": actor.GuardianID})
	return view{rows: rows, revisionColumn: "parent_revision", fieldsColumn: "parent_fields"}
}

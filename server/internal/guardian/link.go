package guardian

import (
	"cmp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
)

const linkedGuardianSQL = "id IN (SELECT guardian_id FROM guardian_links WHERE setting_id = ? AND child_id = ? AND (receives_invoices OR ?))"

// LinkTable stores which guardians belong to which children.
var LinkTable = entity.Table[oapi.GuardianLink]{Entity: "guardianLink", Name: "guardian_links"}

// LinkDefinition holds the rules of a link.
var LinkDefinition = entity.Definition[oapi.GuardianLink]{
	Table:                 LinkTable,
	ChildminderOperations: entity.AllOperations,
	ImmutableFields:       []string{"guardianId"},
	OnDuplicate:           entity.UpdateDuplicate,
	Publish:               publishLink,
	Listeners: []entity.Listener{
		entity.CascadeDelete(child.Table, LinkTable, "child_id"),
		entity.CascadeDelete(Table, LinkTable, "guardian_id"),
		entity.OnChange(Table, republishLinks),
		entity.OnChange(LinkTable, updateAccess),
	},
}

// ListFamily returns the guardians linked to a child.
func ListFamily(db *gorm.DB, settingID, childID uuid.UUID) ([]oapi.Guardian, error) {
	return Table.List(db, settingID, linkedGuardianSQL, settingID, childID, true)
}

// ListInvoiceRecipients returns the guardians linked to a child with receivesInvoices.
func ListInvoiceRecipients(db *gorm.DB, settingID, childID uuid.UUID) ([]oapi.Guardian, error) {
	return Table.List(db, settingID, linkedGuardianSQL, settingID, childID, false)
}

func publishLink(tx *entity.Tx, link oapi.GuardianLink) (entity.Publication, error) {
	linked, err := Table.Get(tx.DB, tx.SettingID, link.GuardianID)
	if err != nil || linked.UserID == nil {
		return entity.Publication{}, err
	}
	return entity.Publication{
		Audience:     changelog.ForFamily(link.ChildID),
		ParentRecord: oapi.ParentGuardianLink{ID: link.ID, ChildID: link.ChildID, UserID: *linked.UserID, Name: linked.Name},
	}, nil
}

// republishLinks updates the guardian's name and user in the parents' view of each link.
func republishLinks(tx *entity.Tx, before, after *oapi.Guardian) error {
	if before == nil || after == nil || (before.UserID == nil && after.UserID == nil) {
		return nil
	}
	return LinkTable.Republish(tx, "guardian_id = ?", after.ID)
}

// updateAccess resets a joined guardian's devices if the link changes what they may see, and
// republishes the guardian, whose own view lists the payment reference of each link.
func updateAccess(tx *entity.Tx, before, after *oapi.GuardianLink) error {
	guardianID := cmp.Or(after, before).GuardianID
	if before == nil || after == nil || before.ReceivesInvoices != after.ReceivesInvoices {
		if err := auth.AdvanceAccessVersion(tx.DB, tx.SettingID, guardianID); err != nil {
			return err
		}
	}
	return Table.Republish(tx, "id = ? AND user_id IS NOT NULL", guardianID)
}

// Package childprofile holds the parts of a child's record that only the childminder sees.
// Neither definition has a Publish function, so no parent receives them.
package childprofile

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
)

// Table stores at most one profile for each child.
var Table = entity.Table[oapi.ChildProfile]{Entity: "childProfile", Name: "child_profiles"}

// ContactTable stores emergency contacts and authorised collectors.
var ContactTable = entity.Table[oapi.Contact]{Entity: "contact", Name: "contacts"}

// Definition holds the rules of a profile. Devices derive its id from the child's. A second device's create is
// rejected, not merged, because its blank fields would overwrite stored ones such as dietaryNeeds.
var Definition = entity.Definition[oapi.ChildProfile]{
	Table:                 Table,
	ChildminderOperations: entity.Create | entity.Update,
	Listeners:             []entity.Listener{entity.CascadeDelete(child.Table, Table, "child_id")},
}

// ContactDefinition holds the rules of a contact.
var ContactDefinition = entity.Definition[oapi.Contact]{
	Table:                 ContactTable,
	ChildminderOperations: entity.AllOperations,
	BeforeSave:            validateContact,
	Listeners:             []entity.Listener{entity.CascadeDelete(child.Table, ContactTable, "child_id")},
}

func validateContact(_ *entity.Tx, _, record *oapi.Contact) error {
	if record.IsEmergencyContact && record.Phone == "" {
		return apperror.NewInvalidField("phone", "must not be empty when isEmergencyContact is true")
	}
	return nil
}

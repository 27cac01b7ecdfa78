// Package ratio holds the childminder's own children, who count towards her ratios. The app computes the ratios.
package ratio

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
)

// OwnChildTable stores the childminder's own children.
var OwnChildTable = entity.Table[oapi.OwnChild]{Entity: "ownChild", Name: "own_children"}

// OwnChildDefinition holds the rules of an own child. Parents never receive one, and dob may be a due date.
var OwnChildDefinition = entity.Definition[oapi.OwnChild]{
	Table:                 OwnChildTable,
	ChildminderOperations: entity.AllOperations,
	BeforeSave:            validateOwnChild,
}

func validateOwnChild(_ *entity.Tx, _, record *oapi.OwnChild) error {
	if err := child.ValidateSchoolStartDate(record.SchoolStartDate, record.Dob); err != nil {
		return err
	}
	return child.ValidateBookings("bookings", record.Bookings)
}

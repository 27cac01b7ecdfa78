// Package schedule holds the records that change who is booked on a date: terms, closures, absences and extra bookings.
package schedule

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// TermTable stores school terms.
var TermTable = entity.Table[oapi.Term]{Entity: "term", Name: "terms"}

// ClosureTable stores the dates on which the setting is closed.
var ClosureTable = entity.Table[oapi.Closure]{Entity: "closure", Name: "closures"}

// ExtraBookingTable stores bookings for a single date.
var ExtraBookingTable = entity.Table[oapi.ExtraBooking]{Entity: "extraBooking", Name: "extra_bookings"}

// TermDefinition holds the rules of a term.
var TermDefinition = entity.Definition[oapi.Term]{
	Table:                 TermTable,
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.Term) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.End, Audience: changelog.ForAllParents(), ParentRecord: record}, nil
	},
	BeforeSave: func(_ *entity.Tx, _, record *oapi.Term) error { return validateRange(record.Start, record.End) },
}

// ClosureDefinition holds the rules of a closure.
var ClosureDefinition = entity.Definition[oapi.Closure]{
	Table:                 ClosureTable,
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.Closure) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.End, Audience: changelog.ForAllParents(), ParentRecord: record}, nil
	},
	BeforeSave: func(_ *entity.Tx, _, record *oapi.Closure) error { return validateRange(record.Start, record.End) },
}

// ExtraBookingDefinition holds the rules of an extra booking. It may overlap other bookings, which the app merges.
var ExtraBookingDefinition = entity.Definition[oapi.ExtraBooking]{
	Table:                 ExtraBookingTable,
	ChildminderOperations: entity.AllOperations,
	Publish: func(_ *entity.Tx, record oapi.ExtraBooking) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.Date, Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
	},
	BeforeSave: func(_ *entity.Tx, _, record *oapi.ExtraBooking) error {
		if record.End <= record.Start {
			return apperror.NewFieldError(oapi.ErrorCodeEndBeforeStart, "end", "must be after start")
		}
		return nil
	},
	Listeners: []entity.Listener{entity.CascadeDelete(child.Table, ExtraBookingTable, "child_id")},
}

func validateRange(start, end datetime.Date) error {
	if end < start {
		return apperror.NewFieldError(oapi.ErrorCodeEndBeforeStart, "end", "must not be before start")
	}
	return nil
}

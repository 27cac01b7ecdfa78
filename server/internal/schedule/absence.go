package schedule

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// AbsenceTable stores absences.
var AbsenceTable = entity.Table[oapi.Absence]{Entity: "absence", Name: "absences"}

// AbsenceDefinition holds the rules of an absence. An absence changes what its dates cost, so a parent
// may write only their own reports, and may neither add nor remove a date before today.
var AbsenceDefinition = entity.Definition[oapi.Absence]{
	Table:                 AbsenceTable,
	ChildminderOperations: entity.AllOperations,
	ParentOperations:      entity.AllOperations,
	ParentUpdateFields:    []string{"end", "note"},
	Publish: func(_ *entity.Tx, record oapi.Absence) (entity.Publication, error) {
		return entity.Publication{HistoryDate: &record.End, Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
	},
	BeforeSave:   prepareAbsence,
	BeforeDelete: func(tx *entity.Tx, stored oapi.Absence) error { return authorizeParentChange(tx, &stored, nil) },
	Listeners:    []entity.Listener{entity.CascadeDelete(child.Table, AbsenceTable, "child_id")},
}

func prepareAbsence(tx *entity.Tx, stored, record *oapi.Absence) error {
	if stored == nil {
		record.ReportedByUserID, record.ReportedByName = &tx.Actor.UserID, &tx.Actor.DisplayName
		record.ReportedAt = new(datetime.NewTimestamp(tx.Now))
	}
	if err := validateRange(record.Start, record.End); err != nil {
		return err
	}
	return authorizeParentChange(tx, stored, record)
}

// authorizeParentChange takes a nil before for a create, and a nil after for a delete.
func authorizeParentChange(tx *entity.Tx, before, after *oapi.Absence) error {
	if !tx.Actor.IsParent() {
		return nil
	}
	if before != nil && *before.ReportedByUserID != tx.Actor.UserID {
		return apperror.New(oapi.ErrorCodeForbidden, "absence %s was reported by another user", before.ID)
	}
	today := datetime.GetDate(tx.Now)
	if getLastPastDate(before, today) != getLastPastDate(after, today) {
		return apperror.New(oapi.ErrorCodeAbsenceInPast, "a parent cannot change an absence on dates before %s", today)
	}
	return nil
}

// getLastPastDate returns the last date of record that is before today, or "" if there is none.
func getLastPastDate(record *oapi.Absence, today datetime.Date) datetime.Date {
	if record == nil || record.Start >= today {
		return ""
	}
	return min(record.End, today.AddDays(-1))
}

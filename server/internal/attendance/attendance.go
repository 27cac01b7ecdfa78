// Package attendance holds the register of check-ins and check-outs.
package attendance

import (
	"reflect"
	"time"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/audit"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// maxClockSkew is how far ahead of the server's clock a device's time may be.
const maxClockSkew = 5 * time.Minute

// Table stores attendance records.
var Table = entity.Table[oapi.Attendance]{Entity: "attendance", Name: "attendance"}

// Definition holds the rules of an attendance record.
var Definition = entity.Definition[oapi.Attendance]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	Publish:               publishAttendance,
	BeforeSave:            prepareAttendance,
	ExplainOverlap:        explainOverlap,
	BeforeDelete:          prepareRemoval,
	Listeners:             []entity.Listener{entity.OnChange(child.Table, refuseArchiveWhileIn)},
}

func publishAttendance(_ *entity.Tx, record oapi.Attendance) (entity.Publication, error) {
	publication := entity.Publication{
		Audience: changelog.ForFamily(record.ChildID),
		ParentRecord: oapi.ParentAttendance{
			ID:       record.ID,
			ChildID:  record.ChildID,
			Date:     record.Date,
			CheckIn:  record.CheckIn,
			CheckOut: record.CheckOut,
			Bookings: record.Bookings,
		},
	}
	// An open record stays undated, because Today flags it however old it is.
	if record.CheckOut != nil {
		publication.HistoryDate = &record.Date
	}
	return publication, nil
}

func prepareAttendance(tx *entity.Tx, stored, record *oapi.Attendance) error {
	record.CheckIn = dropSeconds(record.CheckIn)
	if record.CheckOut != nil {
		record.CheckOut = new(dropSeconds(*record.CheckOut))
	}
	record.Date = datetime.GetDate(record.CheckIn.Time)

	if stored == nil {
		record.RecordedBy = &tx.Actor.UserID
		return validateTimes(tx, *record)
	}
	if stored.InvoiceID != nil && !reflect.DeepEqual(stored, record) {
		return newInvoicedError(*stored)
	}
	isCheckInChanged, isCheckOutChanged := stored.CheckIn != record.CheckIn, !reflect.DeepEqual(stored.CheckOut, record.CheckOut)
	if !isCheckInChanged && !isCheckOutChanged {
		return nil
	}
	if err := validateTimes(tx, *record); err != nil {
		return err
	}
	if isFirstCheckOut := stored.CheckOut == nil && !isCheckInChanged; isFirstCheckOut {
		return nil
	}
	return audit.Append(tx, oapi.AuditActionAttendanceEdited, record.ChildID, oapi.AuditDetails{
		PreviousCheckIn: &stored.CheckIn, PreviousCheckOut: stored.CheckOut, CheckIn: &record.CheckIn, CheckOut: record.CheckOut,
	})
}

func prepareRemoval(tx *entity.Tx, stored oapi.Attendance) error {
	if stored.InvoiceID != nil {
		return newInvoicedError(stored)
	}
	return audit.Append(tx, oapi.AuditActionAttendanceRemoved, stored.ChildID, oapi.AuditDetails{
		PreviousCheckIn: &stored.CheckIn, PreviousCheckOut: stored.CheckOut,
	})
}

func validateTimes(tx *entity.Tx, record oapi.Attendance) error {
	latestTime := tx.Now.Add(maxClockSkew)
	futureReason := "must be at most " + maxClockSkew.String() + " ahead of the server's time"
	switch {
	case record.CheckIn.After(latestTime):
		return apperror.NewFieldError(oapi.ErrorCodeAttendanceInFuture, "checkIn", futureReason)
	case record.CheckOut != nil && record.CheckOut.After(latestTime):
		return apperror.NewFieldError(oapi.ErrorCodeAttendanceInFuture, "checkOut", futureReason)
	case record.CheckOut != nil && record.CheckOut.Before(record.CheckIn.Time):
		return apperror.NewFieldError(oapi.ErrorCodeCheckOutBeforeCheckIn, "checkOut", "must not be before checkIn")
	default:
		return nil
	}
}

func explainOverlap(tx *entity.Tx, record oapi.Attendance) error {
	conflicts, err := Table.List(tx.DB, tx.SettingID,
		"child_id = ? AND id <> ? AND get_attendance_period(date, check_in, check_out) && get_attendance_period(?, ?, ?)",
		record.ChildID, record.ID, record.Date, record.CheckIn, record.CheckOut)
	if err != nil || len(conflicts) == 0 {
		return err
	}
	for _, conflict := range conflicts {
		if conflict.CheckOut == nil && conflict.Date == record.Date {
			return apperror.New(oapi.ErrorCodeAttendanceAlreadyOpen, "child %s has an open record on %s", record.ChildID, record.Date).
				WithConflictingRecord(conflict.ID)
		}
	}
	return apperror.New(oapi.ErrorCodeAttendanceOverlap, "times overlap attendance %s", conflicts[0].ID).
		WithConflictingRecord(conflicts[0].ID)
}

func refuseArchiveWhileIn(tx *entity.Tx, before, after *oapi.Child) error {
	if before == nil || after == nil || before.Archived || !after.Archived {
		return nil
	}
	openRecords, err := Table.List(tx.DB, tx.SettingID,
		"child_id = ? AND date = ? AND check_out IS NULL", after.ID, datetime.GetDate(tx.Now))
	if err != nil || len(openRecords) == 0 {
		return err
	}
	return apperror.New(oapi.ErrorCodeChildIsIn, "child %s is checked in", after.ID).WithConflictingRecord(openRecords[0].ID)
}

func dropSeconds(timestamp datetime.Timestamp) datetime.Timestamp {
	return datetime.NewTimestamp(timestamp.Truncate(time.Minute))
}

func newInvoicedError(record oapi.Attendance) error {
	return apperror.New(oapi.ErrorCodeAttendanceInvoiced, "attendance %s is billed by invoice %s", record.ID, *record.InvoiceID)
}

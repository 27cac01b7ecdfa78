// Package contract holds the children's contracts and the council's payments for funded hours. It never prices them.
package contract

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/attendance"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// Table stores contracts. Those of one child never overlap.
var Table = entity.Table[oapi.Contract]{Entity: "contract", Name: "contracts"}

// Definition holds the rules of a contract.
var Definition = entity.Definition[oapi.Contract]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	Publish:               publishContract,
	BeforeSave:            validateContract,
	ExplainOverlap:        explainOverlap,
	Listeners:             []entity.Listener{entity.CascadeDelete(child.Table, Table, "child_id")},
}

// Covers reports whether date is from the start to the end of record.
func Covers(record oapi.Contract, date datetime.Date) bool {
	return record.StartsOn <= date && (record.EndsOn == nil || date <= *record.EndsOn)
}

func publishContract(_ *entity.Tx, record oapi.Contract) (entity.Publication, error) {
	return entity.Publication{
		Audience: changelog.ForFamily(record.ChildID),
		ParentRecord: oapi.ParentContract{
			ID: record.ID, ChildID: record.ChildID, StartsOn: record.StartsOn, EndsOn: record.EndsOn, Bookings: record.Bookings,
			KeepsAttending: record.KeepsAttending,
		},
	}, nil
}

func validateContract(tx *entity.Tx, _, record *oapi.Contract) error {
	if record.EndsOn != nil && *record.EndsOn < record.StartsOn {
		return apperror.NewFieldError(oapi.ErrorCodeEndBeforeStart, "endsOn", "must not be before startsOn")
	}
	if err := validateBookings(record.Bookings); err != nil {
		return err
	}
	return refuseInvoicedAttendance(tx, *record)
}

// validateBookings allows two bookings to overlap only if one is for term time and the other for holidays.
func validateBookings(bookings []oapi.ContractBooking) error {
	for index, booking := range bookings {
		if booking.End <= booking.Start {
			return apperror.NewInvalidField(fmt.Sprintf("bookings.%d.end", index), "must be after start")
		}
		for _, earlier := range bookings[:index] {
			sharesWeeks := earlier.Weeks == booking.Weeks || earlier.Weeks == oapi.BookingWeeksAll || booking.Weeks == oapi.BookingWeeksAll
			if sharesWeeks && earlier.Weekday == booking.Weekday && earlier.Start < booking.End && booking.Start < earlier.End {
				return apperror.NewInvalidField(fmt.Sprintf("bookings.%d.start", index), "overlaps another booking")
			}
		}
	}
	return nil
}

func explainOverlap(tx *entity.Tx, record oapi.Contract) error {
	conflicts, err := Table.List(tx.DB, tx.SettingID,
		"child_id = ? AND id <> ? AND daterange(starts_on, ends_on, '[]') && daterange(?::date, ?::date, '[]')",
		record.ChildID, record.ID, record.StartsOn, record.EndsOn)
	if err != nil || len(conflicts) == 0 {
		return err
	}
	return apperror.New(oapi.ErrorCodeContractOverlap, "dates overlap contract %s", conflicts[0].ID).WithConflictingRecord(conflicts[0].ID)
}

// refuseInvoicedAttendance keeps a date from being billed both from attendance and from its bookings.
func refuseInvoicedAttendance(tx *entity.Tx, record oapi.Contract) error {
	visits, err := attendance.Table.List(tx.DB, tx.SettingID,
		"child_id = ? AND invoice_id IS NOT NULL AND date <@ daterange(?::date, ?::date, '[]')",
		record.ChildID, record.StartsOn, record.EndsOn)
	if err != nil || len(visits) == 0 {
		return err
	}
	return apperror.New(oapi.ErrorCodeContractOverInvoicedAttendance, "attendance on %s is billed by invoice %s",
		visits[0].Date, *visits[0].InvoiceID).WithConflictingRecord(visits[0].ID)
}

// Package child holds the children of a setting.
package child

import (
	"fmt"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

const maxAgeYears = 12

// Table stores children.
var Table = entity.Table[oapi.Child]{Entity: "child", Name: "children"}

// Definition holds the rules of a child. An entity that refers to a child either follows its deletion
// with entity.CascadeDelete or refuses it with its foreign key.
var Definition = entity.Definition[oapi.Child]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	Publish:               publishChild,
	BeforeSave:            prepareChild,
	InUseCode:             oapi.ErrorCodeChildHasRecords,
}

// GetFullName returns the first and last name of record.
func GetFullName(record oapi.Child) string {
	return record.FirstName + " " + record.LastName
}

func publishChild(_ *entity.Tx, record oapi.Child) (entity.Publication, error) {
	return entity.Publication{
		Audience: changelog.ForFamily(record.ID),
		ParentRecord: oapi.ParentChild{
			ID:           record.ID,
			FirstName:    record.FirstName,
			LastName:     record.LastName,
			Dob:          record.Dob,
			Allergies:    record.Allergies,
			PhotoConsent: record.PhotoConsent,
			Bookings:     record.Bookings,
			Archived:     record.Archived,
		},
	}, nil
}

func prepareChild(tx *entity.Tx, stored, record *oapi.Child) error {
	if stored == nil || stored.Dob != record.Dob {
		if err := validateDateOfBirth(record.Dob, datetime.GetDate(tx.Now)); err != nil {
			return err
		}
	}
	if err := ValidateSchoolStartDate(record.SchoolStartDate, record.Dob); err != nil {
		return err
	}
	record.UpdatedAt = new(datetime.NewTimestamp(tx.Now))
	return ValidateBookings("bookings", record.Bookings)
}

func validateDateOfBirth(dateOfBirth, today datetime.Date) error {
	if dateOfBirth >= today {
		return apperror.NewInvalidField("dob", "must be in the past")
	}
	if dateOfBirth < datetime.GetDate(today.GetStartTime().AddDate(-maxAgeYears, 0, 0)) {
		return apperror.NewInvalidField("dob", fmt.Sprintf("must be at most %d years ago", maxAgeYears))
	}
	return nil
}

// ValidateSchoolStartDate returns invalid_request unless schoolStartDate is nil or after dateOfBirth.
func ValidateSchoolStartDate(schoolStartDate *datetime.Date, dateOfBirth datetime.Date) error {
	if schoolStartDate != nil && *schoolStartDate <= dateOfBirth {
		return apperror.NewInvalidField("schoolStartDate", "must be after dob")
	}
	return nil
}

// ValidateBookings returns invalid_request under field unless each booking ends after its start and overlaps no other.
func ValidateBookings(field string, bookings []oapi.Booking) error {
	for index, booking := range bookings {
		if booking.End <= booking.Start {
			return apperror.NewInvalidField(fmt.Sprintf("%s.%d.end", field, index), "must be after start")
		}
		for _, earlier := range bookings[:index] {
			if earlier.Weekday == booking.Weekday && earlier.Start < booking.End && booking.Start < earlier.End {
				return apperror.NewInvalidField(fmt.Sprintf("%s.%d.start", field, index), "overlaps another booking")
			}
		}
	}
	return nil
}

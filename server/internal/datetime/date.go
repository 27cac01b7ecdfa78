// Package datetime holds the API's date and timestamp types and the Europe/London calendar.
package datetime

import (
	"database/sql/driver"
	"fmt"
	"time"
	_ "time/tzdata" // London must load on a host without a time zone database.
)

// Years outside this range are input errors, and PostgreSQL refuses some of them.
const (
	minYear = 1900
	maxYear = 2999
)

// London is the time zone of every date and displayed time.
var London = mustLoadLocation("Europe/London")

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Date is a calendar date in the form yyyy-MM-dd, so the operators <, == and > compare dates.
type Date string

// GetDate returns the date in London at instant.
func GetDate(instant time.Time) Date {
	return Date(instant.In(London).Format(time.DateOnly))
}

// ParseDate returns an error unless text is an existing date in the form yyyy-MM-dd.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil || parsed.Year() < minYear || parsed.Year() > maxYear {
		return "", fmt.Errorf("date must be yyyy-MM-dd with a year from %d to %d", minYear, maxYear)
	}
	return Date(text), nil
}

// GetStartTime returns midnight in London at the start of d, or the zero time if d is empty.
func (d Date) GetStartTime() time.Time {
	start, _ := time.ParseInLocation(time.DateOnly, string(d), London)
	return start
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return GetDate(d.GetStartTime().AddDate(0, 0, dayCount))
}

// Format formats d with a layout of package time.
func (d Date) Format(layout string) string {
	return d.GetStartTime().Format(layout)
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}

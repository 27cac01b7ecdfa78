package datetime

import (
	"context"
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"time"
)

const timestampLayout = "2006-01-02T15:04:05.000Z"

// Clock returns the current time for business rules. It takes a context so that the development
// server can override the time of one request.
type Clock func(ctx context.Context) time.Time

// GetSystemTime is the production Clock.
func GetSystemTime(context.Context) time.Time {
	return time.Now()
}

// Timestamp is an instant with millisecond precision. Its JSON equals JavaScript's toISOString.
type Timestamp struct {
	time.Time
}

// NewTimestamp truncates instant to milliseconds. Timestamps from it can be compared with ==.
func NewTimestamp(instant time.Time) Timestamp {
	return Timestamp{instant.UTC().Truncate(time.Millisecond)}
}

// ParseTimestamp parses RFC 3339 text.
func ParseTimestamp(text string) (Timestamp, error) {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil || parsed.UTC().Year() < minYear || parsed.UTC().Year() > maxYear {
		return Timestamp{}, fmt.Errorf("timestamp must be RFC 3339 with a year from %d to %d", minYear, maxYear)
	}
	return NewTimestamp(parsed), nil
}

// MarshalJSON implements json.Marshaler.
func (t Timestamp) MarshalJSON() ([]byte, error) {
	return json.Marshal(t.UTC().Format(timestampLayout))
}

// UnmarshalJSON implements json.Unmarshaler.
func (t *Timestamp) UnmarshalJSON(data []byte) (err error) {
	var text string
	if err := json.Unmarshal(data, &text); err != nil {
		return err
	}
	*t, err = ParseTimestamp(text)
	return err
}

// Value implements driver.Valuer.
func (t Timestamp) Value() (driver.Value, error) {
	return t.Time, nil
}

// Scan implements sql.Scanner.
func (t *Timestamp) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into Timestamp", source)
	}
	*t = NewTimestamp(instant)
	return nil
}

// GormDataType names the column type, which stops GORM from overwriting CreatedAt and UpdatedAt.
func (Timestamp) GormDataType() string {
	return "timestamptz"
}

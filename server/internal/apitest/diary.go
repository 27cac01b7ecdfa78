package apitest

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
)

// NewNap returns a nap in progress that started at an RFC 3339 time.
func NewNap(childID uuid.UUID, startedAt string) oapi.DiaryEntry {
	occurredAt := ParseTimestamp(startedAt)
	return oapi.DiaryEntry{
		ID: uuid.New(), ChildID: childID, Date: datetime.GetDate(occurredAt.Time), Kind: oapi.DiaryKindNap,
		OccurredAt: occurredAt, CheckTimes: []datetime.Timestamp{},
	}
}

// CreateNap stores NewNap.
func (c *Client) CreateNap(childID uuid.UUID, startedAt string) oapi.DiaryEntry {
	c.T.Helper()
	record := NewNap(childID, startedAt)
	return DecodeResult[oapi.DiaryEntry](c.Create("diaryEntry", record.ID, record))
}

// CreateProgressCheck stores a check with a summary of each prime area.
func (c *Client) CreateProgressCheck(childID uuid.UUID, status oapi.ProgressCheckStatus) oapi.ProgressCheck {
	c.T.Helper()
	record := oapi.ProgressCheck{
		ID: uuid.New(), ChildID: childID, Date: "2027-01-11", Status: status,
		Communication: "Joins three words.", Physical: "Runs and climbs.", Personal: "Plays beside friends.",
	}
	return DecodeResult[oapi.ProgressCheck](c.Create("progressCheck", record.ID, record))
}

// Package diary holds the daily diary: meals, bottles, naps and nappies. Each entry belongs to one child, so a meal
// that several children shared reaches each family as a separate record.
package diary

import (
	"fmt"
	"slices"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// maxCheckCount equals maxItems of checkTimes in openapi.yaml.
const maxCheckCount = 200

// Table stores diary entries. Its constraints decide which properties each kind has.
var Table = entity.Table[oapi.DiaryEntry]{Entity: "diaryEntry", Name: "diary_entries"}

// Definition holds the rules of a diary entry.
var Definition = entity.Definition[oapi.DiaryEntry]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	ImmutableFields:       []string{"kind"},
	Publish:               publishEntry,
	BeforeSave:            prepareEntry,
}

func publishEntry(_ *entity.Tx, record oapi.DiaryEntry) (entity.Publication, error) {
	return entity.Publication{HistoryDate: &record.Date, Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
}

func prepareEntry(_ *entity.Tx, stored, record *oapi.DiaryEntry) error {
	record.Date = datetime.GetDate(record.OccurredAt.Time)
	if record.EndedAt != nil && record.EndedAt.Before(record.OccurredAt.Time) {
		return apperror.NewInvalidField("endedAt", "must not be before occurredAt")
	}
	if stored != nil {
		record.CheckTimes = mergeCheckTimes(stored.CheckTimes, record.CheckTimes)
	}
	if len(record.CheckTimes) > maxCheckCount {
		return apperror.NewInvalidField("checkTimes", fmt.Sprintf("must have at most %d items", maxCheckCount))
	}
	return nil
}

// mergeCheckTimes returns the sorted union, so that one device never erases a sleep check that another recorded.
func mergeCheckTimes(storedTimes, newTimes []datetime.Timestamp) []datetime.Timestamp {
	merged := slices.Concat(storedTimes, newTimes)
	slices.SortFunc(merged, func(first, second datetime.Timestamp) int { return first.Compare(second.Time) })
	return slices.Compact(merged)
}

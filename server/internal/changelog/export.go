package changelog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/datetime"
)

const exportPageSize = 250

const selectExportPageSQL = `
	SELECT coalesce(history_date, '0001-01-01') AS sort_date, record_id, fields FROM changes
	WHERE setting_id = ? AND entity = ? AND fields IS NOT NULL
		AND (coalesce(history_date, '0001-01-01'), record_id) > (?, ?)
	ORDER BY sort_date, record_id LIMIT ?`

type exportRow struct {
	SortDate datetime.Date
	RecordID uuid.UUID
	Fields   string
}

// ForEachRecord calls visit with the childminder's JSON of each record of entity, in date order. It
// reads in pages, so that a slow visit holds neither a connection nor more than one page.
func ForEachRecord(db *gorm.DB, settingID uuid.UUID, entity string, visit func(fields string) error) error {
	last := exportRow{SortDate: "-infinity"}
	for {
		var page []exportRow
		err := db.Raw(selectExportPageSQL, settingID, entity, last.SortDate, last.RecordID, exportPageSize).Scan(&page).Error
		if err != nil {
			return fmt.Errorf("read records of %s: %w", entity, err)
		}
		for _, last = range page {
			if err := visit(last.Fields); err != nil {
				return err
			}
		}
		if len(page) < exportPageSize {
			return nil
		}
	}
}

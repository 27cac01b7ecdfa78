package changelog

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const exportPageSize = 250

// ForEachRecord calls visit with the childminder's JSON of each record of entity, in date order. It sorts
// the ids once and then reads in pages, so that a slow visit holds neither a connection nor more than one page.
func ForEachRecord(db *gorm.DB, settingID uuid.UUID, entity string, visit func(fields string) error) error {
	selectRecords := func() *gorm.DB {
		return db.Table("changes").Where("setting_id = ? AND entity = ? AND fields IS NOT NULL", settingID, entity).
			Order("history_date NULLS FIRST, record_id")
	}
	var ids []uuid.UUID
	if err := selectRecords().Pluck("record_id", &ids).Error; err != nil {
		return fmt.Errorf("list records of %s: %w", entity, err)
	}
	for pageIDs := range slices.Chunk(ids, exportPageSize) {
		var page []string
		if err := selectRecords().Where("record_id IN ?", pageIDs).Pluck("fields", &page).Error; err != nil {
			return fmt.Errorf("read records of %s: %w", entity, err)
		}
		for _, fields := range page {
			if err := visit(fields); err != nil {
				return err
			}
		}
	}
	return nil
}

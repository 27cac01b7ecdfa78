package changelog

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const exportPageSize = 250

// selectPage looks up each id by the primary key; its LIMIT stops PostgreSQL from turning that into a join. With a
// join or an IN list, a cached plan assumes a setting of average size and scans the whole entity for every page.
const selectPage = `
	SELECT record.fields
	FROM unnest(string_to_array(?, ',')::uuid[]) WITH ORDINALITY AS page (record_id, ordinal)
	CROSS JOIN LATERAL (
		SELECT fields FROM changes
		WHERE setting_id = ? AND entity = ? AND record_id = page.record_id AND fields IS NOT NULL
		LIMIT 1
	) AS record
	ORDER BY page.ordinal`

// ForEachRecord calls visit with the childminder's JSON of each record of entity, in date order. It sorts
// the ids once and then reads in pages, so that a slow visit holds neither a connection nor more than one page.
func ForEachRecord(db *gorm.DB, settingID uuid.UUID, entity string, visit func(fields string) error) error {
	var ids []string
	err := db.Table("changes").Where("setting_id = ? AND entity = ? AND fields IS NOT NULL", settingID, entity).
		Order("history_date NULLS FIRST, record_id").Pluck("record_id", &ids).Error
	if err != nil {
		return fmt.Errorf("list records of %s: %w", entity, err)
	}
	for pageIDs := range slices.Chunk(ids, exportPageSize) {
		var page []string
		if err := db.Raw(selectPage, strings.Join(pageIDs, ","), settingID, entity).Scan(&page).Error; err != nil {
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

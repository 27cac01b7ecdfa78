package changelog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ForEachRecord calls visit with the childminder's JSON of each record of a setting, by entity and then by date.
// It is one query, so it reads one snapshot, and it holds a connection until the last visit returns.
func ForEachRecord(db *gorm.DB, settingID uuid.UUID, visit func(entity, fields string) error) error {
	rows, err := db.Table("changes").Select("entity", "fields").Where("setting_id = ? AND fields IS NOT NULL", settingID).
		Order("entity, history_date NULLS FIRST, record_id").Rows()
	if err != nil {
		return fmt.Errorf("query records of setting %s: %w", settingID, err)
	}
	defer rows.Close()

	for rows.Next() {
		var entity, fields string
		if err := rows.Scan(&entity, &fields); err != nil {
			return fmt.Errorf("scan record: %w", err)
		}
		if err := visit(entity, fields); err != nil {
			return err
		}
	}
	return rows.Err()
}

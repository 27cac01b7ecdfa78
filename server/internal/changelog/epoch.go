package changelog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const selectBackupRevisionSQL = `
	SELECT coalesce(max(backup_revision), 0) FROM settings, database_state WHERE id = ? AND backup_epoch = ?`

// RotateEpoch invalidates every cursor, so that each device learns that the database was restored. It stores
// the backup's epoch and each setting's revision, from which a device works out what the backup lacks.
func RotateEpoch(db *gorm.DB) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE settings SET backup_revision = revision").Error; err != nil {
			return fmt.Errorf("store backup revisions: %w", err)
		}
		return tx.Exec("UPDATE database_state SET backup_epoch = epoch, epoch = gen_random_uuid()").Error
	})
}

// GetBackupRevision returns the last of the revisions issued in epoch that the database still has. It returns
// 0 unless the latest restored backup was taken in epoch, because nothing is then known to have survived.
func GetBackupRevision(db *gorm.DB, settingID, epoch uuid.UUID) (int64, error) {
	var revision int64
	if err := db.Raw(selectBackupRevisionSQL, settingID, epoch).Scan(&revision).Error; err != nil {
		return 0, fmt.Errorf("read backup revision of setting %s: %w", settingID, err)
	}
	return revision, nil
}

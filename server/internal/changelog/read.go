package changelog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/datetime"
)

// Position is a point in the order of changes. Without an Entity it lies after every change at Revision.
type Position struct {
	Revision int64     `json:"r"`
	Entity   string    `json:"e,omitzero"`
	RecordID uuid.UUID `json:"i,omitzero"`
}

// Snapshot selects one part of the records that existed at a revision and have not changed since.
type Snapshot struct {
	Revision int64
	// CutoffDate is the first date that counts as recent. Undated records are recent too.
	CutoffDate datetime.Date
	IsRecent   bool
	// ExcludedEntity is an entity that the caller delivers separately.
	ExcludedEntity string
}

// ListChanges returns up to limit changes after a position, including removals.
func ListChanges(db *gorm.DB, actor Actor, after Position, limit int) ([]oapi.SyncRecord, error) {
	actorView := newView(db, actor)
	return actorView.readRecords(actorView.selectAfter(after).Limit(limit))
}

// ListSnapshot returns up to limit records of snapshot after a position.
func ListSnapshot(db *gorm.DB, actor Actor, snapshot Snapshot, after Position, limit int) ([]oapi.SyncRecord, error) {
	actorView := newView(db, actor)
	return actorView.readRecords(actorView.selectAfter(after).
		Where(actorView.fieldsColumn+" IS NOT NULL").
		Where(actorView.revisionColumn+" <= ?", snapshot.Revision).
		Where("entity <> ?", snapshot.ExcludedEntity).
		Where("coalesce(history_date >= ?, true) = ?", snapshot.CutoffDate, snapshot.IsRecent).
		Limit(limit))
}

// CountRecords returns the number of records that actor may see.
func CountRecords(db *gorm.DB, actor Actor) (int, error) {
	actorView := newView(db, actor)
	var recordCount int64
	if err := actorView.rows.Where(actorView.fieldsColumn + " IS NOT NULL").Count(&recordCount).Error; err != nil {
		return 0, fmt.Errorf("count records: %w", err)
	}
	return int(recordCount), nil
}

// FindRecord returns the actor's view of a record, with nil Fields if it was deleted or hidden.
// isFound is false if the actor never could see it.
func FindRecord(db *gorm.DB, actor Actor, entity string, id uuid.UUID) (record oapi.SyncRecord, isFound bool, err error) {
	actorView := newView(db, actor)
	records, err := actorView.readRecords(actorView.rows.Where("entity = ? AND record_id = ?", entity, id))
	if err != nil || len(records) == 0 {
		return oapi.SyncRecord{}, false, err
	}
	return records[0], true, nil
}

// RequireVisible returns not_found unless sync would deliver the record to actor.
func RequireVisible(db *gorm.DB, actor Actor, entity string, id uuid.UUID) error {
	record, _, err := FindRecord(db, actor, entity, id)
	if err != nil {
		return err
	}
	if record.Fields == nil {
		return apperror.NewNotFound(entity, id)
	}
	return nil
}

// IsAnyDeleted reports whether one of ids belongs to a deleted record of any entity.
func IsAnyDeleted(db *gorm.DB, settingID uuid.UUID, ids []uuid.UUID) (bool, error) {
	var deletedCount int64
	err := db.Table("changes").
		Where("setting_id = ? AND record_id IN ? AND fields IS NULL", settingID, ids).Count(&deletedCount).Error
	if err != nil {
		return false, fmt.Errorf("count deleted records: %w", err)
	}
	return deletedCount > 0, nil
}

func (v view) selectAfter(after Position) *gorm.DB {
	rows := v.rows.Order(v.revisionColumn + ", entity, record_id")
	if after.Entity == "" {
		return rows.Where(v.revisionColumn+" > ?", after.Revision)
	}
	return rows.Where("("+v.revisionColumn+", entity, record_id) > (?, ?, ?)", after.Revision, after.Entity, after.RecordID)
}

// readRecords scans without reflection, because a full pull reads tens of thousands of rows.
func (v view) readRecords(query *gorm.DB) ([]oapi.SyncRecord, error) {
	rows, err := query.Select("entity", "record_id", v.revisionColumn, v.fieldsColumn).Rows()
	if err != nil {
		return nil, fmt.Errorf("query changes: %w", err)
	}
	defer rows.Close()

	records := []oapi.SyncRecord{}
	for rows.Next() {
		var record oapi.SyncRecord
		if err := rows.Scan(&record.Entity, &record.ID, &record.Revision, (*[]byte)(&record.Fields)); err != nil {
			return nil, fmt.Errorf("scan change: %w", err)
		}
		records = append(records, record)
	}
	return records, rows.Err()
}

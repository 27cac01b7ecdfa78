// Package changelog orders a setting's writes by revision, stores each record's rendered JSON, and
// decides who may read it.
package changelog

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/datetime"
)

const (
	lockSettingSQL   = `UPDATE settings SET revision = revision + 1 WHERE id = ? RETURNING revision`
	upsertSettingSQL = `
		INSERT INTO settings (id, revision) VALUES (?, 1)
		ON CONFLICT (id) DO UPDATE SET revision = settings.revision + 1 RETURNING revision`
	upsertChangeSQL = `
		INSERT INTO changes (setting_id, entity, record_id, history_date, revision, fields,
			parent_revision, parent_fields, audience, audience_id)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (setting_id, entity, record_id) DO UPDATE SET
			history_date = excluded.history_date,
			revision = excluded.revision,
			fields = excluded.fields,
			parent_revision = CASE
				WHEN changes.parent_fields IS NOT DISTINCT FROM excluded.parent_fields
					AND changes.audience_id IS NOT DISTINCT FROM coalesce(excluded.audience_id, changes.audience_id)
				THEN changes.parent_revision ELSE excluded.revision END,
			parent_fields = excluded.parent_fields,
			audience = coalesce(excluded.audience, changes.audience),
			audience_id = coalesce(excluded.audience_id, changes.audience_id)`
)

// Log runs write transactions.
type Log struct {
	DB    *gorm.DB
	Clock datetime.Clock
	// OnCommit is called after each transaction that recorded a change. It must not block.
	OnCommit func(settingID uuid.UUID)
}

// Tx is a write transaction that holds its setting's lock.
type Tx struct {
	DB        *gorm.DB
	SettingID uuid.UUID
	Actor     Actor
	// Now is the time of everything that the transaction does.
	Now      time.Time
	Revision int64

	records         []oapi.SyncRecord
	commitCallbacks []func()
}

// Change is the new state of one record.
type Change struct {
	Entity   string
	RecordID uuid.UUID
	// HistoryDate orders a first sync: records dated before the last 60 days come last.
	HistoryDate *datetime.Date
	// Fields is the childminder's JSON, or nil for a deletion.
	Fields []byte
	// ParentFields is the JSON that Audience receives. It is ignored for the zero Audience.
	ParentFields []byte
	Audience     Audience
}

// Write runs write in a transaction that has taken the next revision of the actor's setting.
func (l *Log) Write(ctx context.Context, actor Actor, write func(tx *Tx) error) error {
	return l.runTransaction(ctx, actor, gorm.Expr(lockSettingSQL, actor.SettingID), write)
}

// WriteNewSetting is like Write, but first inserts the setting's row if it is missing.
func (l *Log) WriteNewSetting(ctx context.Context, actor Actor, write func(tx *Tx) error) error {
	return l.runTransaction(ctx, actor, gorm.Expr(upsertSettingSQL, actor.SettingID), write)
}

// runTransaction starts with lock, a statement that returns the setting's next revision.
func (l *Log) runTransaction(ctx context.Context, actor Actor, lock clause.Expr, write func(tx *Tx) error) error {
	tx := &Tx{SettingID: actor.SettingID, Actor: actor}
	err := l.DB.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		err := db.Raw(lock.SQL, lock.Vars...).Row().Scan(&tx.Revision)
		if errors.Is(err, sql.ErrNoRows) {
			return apperror.NewNotFound("setting", actor.SettingID)
		}
		if err != nil {
			return fmt.Errorf("lock setting %s: %w", actor.SettingID, err)
		}
		tx.DB = db
		tx.Now = l.Clock(ctx)
		return write(tx)
	})
	if err != nil {
		return err
	}
	if len(tx.records) > 0 {
		l.OnCommit(actor.SettingID)
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// AfterCommit registers a callback that runs only if the transaction commits.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// RecordChange stores change at the transaction's revision.
func (tx *Tx) RecordChange(change Change) error {
	var parentRevision, parentFields, audienceKind, audienceID any
	if change.Audience != (Audience{}) {
		parentRevision, parentFields = tx.Revision, string(change.ParentFields)
		audienceKind, audienceID = change.Audience.kind, change.Audience.id
	}
	var fields any
	if change.Fields != nil {
		fields = string(change.Fields)
	}
	err := tx.DB.Exec(upsertChangeSQL, tx.SettingID, change.Entity, change.RecordID, change.HistoryDate,
		tx.Revision, fields, parentRevision, parentFields, audienceKind, audienceID).Error
	if err != nil {
		return fmt.Errorf("record change of %s %s: %w", change.Entity, change.RecordID, err)
	}

	tx.records = slices.DeleteFunc(tx.records, func(record oapi.SyncRecord) bool {
		return record.ID == change.RecordID && record.Entity == change.Entity
	})
	tx.records = append(tx.records,
		oapi.SyncRecord{Entity: change.Entity, ID: change.RecordID, Revision: tx.Revision, Fields: change.Fields})
	return nil
}

// ListChangedRecords returns what the transaction has recorded so far, in its actor's view.
func (tx *Tx) ListChangedRecords() ([]oapi.SyncRecord, error) {
	if tx.Actor.IsParent() {
		parentView := newView(tx.DB, tx.Actor)
		return parentView.readRecords(parentView.rows.Where("parent_revision = ?", tx.Revision))
	}
	return append([]oapi.SyncRecord{}, tx.records...), nil
}

// FindRecord is like the function FindRecord for the transaction's actor. It needs no query for a
// record that the childminder has just written.
func (tx *Tx) FindRecord(entity string, id uuid.UUID) (oapi.SyncRecord, bool, error) {
	index := slices.IndexFunc(tx.records, func(record oapi.SyncRecord) bool {
		return record.ID == id && record.Entity == entity
	})
	if index >= 0 && !tx.Actor.IsParent() {
		return tx.records[index], true, nil
	}
	return FindRecord(tx.DB, tx.Actor, entity, id)
}

package entity

import (
	"encoding/json"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/database"
	"wellies/server/internal/schema"
)

// Table reads and writes the SQL table of one entity. That table has the column setting_id, and one
// snake_case column for each field of the generated type T.
type Table[T any] struct {
	// Entity is the property name in RecordCatalog.
	Entity string
	// Name is the name of the SQL table.
	Name string
}

type row[T any] struct {
	SettingID uuid.UUID
	Record    T `gorm:"embedded"`
}

// Query returns a query that is limited to one setting's rows.
func (t Table[T]) Query(db *gorm.DB, settingID uuid.UUID) *gorm.DB {
	return db.Table(t.Name).Where(t.Name+".setting_id = ?", settingID)
}

// List returns the records that match a SQL condition, ordered by id.
func (t Table[T]) List(db *gorm.DB, settingID uuid.UUID, condition string, arguments ...any) ([]T, error) {
	var records []T
	if err := t.Query(db, settingID).Where("("+condition+")", arguments...).Order("id").Find(&records).Error; err != nil {
		return nil, fmt.Errorf("list %s: %w", t.Name, err)
	}
	return records, nil
}

// Find returns the record with id, or nil.
func (t Table[T]) Find(db *gorm.DB, settingID, id uuid.UUID) (*T, error) {
	records, err := t.List(db, settingID, "id = ?", id)
	if err != nil || len(records) == 0 {
		return nil, err
	}
	return &records[0], nil
}

// Get returns the record with id, or not_found. It does not check visibility.
func (t Table[T]) Get(db *gorm.DB, settingID, id uuid.UUID) (T, error) {
	var zero T
	record, err := t.Find(db, settingID, id)
	if err != nil {
		return zero, err
	}
	if record == nil {
		return zero, apperror.NewNotFound(t.Entity, id)
	}
	return *record, nil
}

// GetVisible returns the whole record if actor may see it, and not_found otherwise.
func (t Table[T]) GetVisible(db *gorm.DB, actor changelog.Actor, id uuid.UUID) (T, error) {
	if err := changelog.RequireVisible(db, actor, t.Entity, id); err != nil {
		var zero T
		return zero, err
	}
	return t.Get(db, actor.SettingID, id)
}

// GetReference returns the record that a mutation refers to. A missing one is missing_reference, which
// blocks a childminder's mutation. For a parent, a missing or hidden one is not_found.
func (t Table[T]) GetReference(tx *Tx, id uuid.UUID) (T, error) {
	if tx.Actor.IsParent() {
		return t.GetVisible(tx.DB, tx.Actor, id)
	}
	record, err := t.Get(tx.DB, tx.SettingID, id)
	if apperror.HasCode(err, oapi.ErrorCodeNotFound) {
		return record, apperror.New(oapi.ErrorCodeMissingReference, "%s %s does not exist", t.Entity, id)
	}
	return record, err
}

// Insert stores and publishes a new record.
func (t Table[T]) Insert(tx *Tx, record T) error {
	replaceNilSlices(&record)
	if err := tx.DB.Table(t.Name).Create(&row[T]{SettingID: tx.SettingID, Record: record}).Error; err != nil {
		return t.translateWriteError(err)
	}
	return t.finishSave(tx, nil, record)
}

// Update overwrites every column of the stored record that has the id of record, and publishes it.
func (t Table[T]) Update(tx *Tx, record T) error {
	stored, err := t.Get(tx.DB, tx.SettingID, getID(record))
	if err != nil {
		return err
	}
	return t.replace(tx, stored, record)
}

func (t Table[T]) replace(tx *Tx, stored, record T) error {
	replaceNilSlices(&record)
	// Select("*") makes GORM write false, 0, "" and nil too.
	err := t.Query(tx.DB, tx.SettingID).Where("id = ?", getID(record)).Select("*").Omit("id").Updates(&record).Error
	if err != nil {
		return t.translateWriteError(err)
	}
	return t.finishSave(tx, &stored, record)
}

// Delete removes record and publishes the removal. It returns record_in_use if a row still refers to it.
func (t Table[T]) Delete(tx *Tx, record T) error {
	for _, listener := range tx.store.listeners[t.Entity] {
		if callback, ok := listener.callback.(preDeleteCallback[T]); ok {
			if err := callback(tx, record); err != nil {
				return err
			}
		}
	}
	id := getID(record)
	err := t.Query(tx.DB, tx.SettingID).Where("id = ?", id).Delete(new(T)).Error
	if database.HasCode(err, database.ForeignKeyViolation) {
		return apperror.New(oapi.ErrorCodeRecordInUse, "another record refers to %s %s", t.Entity, id)
	}
	if err != nil {
		return fmt.Errorf("delete from %s: %w", t.Name, err)
	}
	if err := tx.RecordChange(changelog.Change{Entity: t.Entity, RecordID: id}); err != nil {
		return err
	}
	return t.notifyListeners(tx, &record, nil)
}

// DeleteWhere calls Delete for each record that matches a SQL condition.
func (t Table[T]) DeleteWhere(tx *Tx, condition string, arguments ...any) error {
	return t.forEach(tx, t.Delete, condition, arguments)
}

// Republish calls Publish again for each record that matches a SQL condition, without running listeners.
// Call it when something else that their Publication depends on has changed.
func (t Table[T]) Republish(tx *Tx, condition string, arguments ...any) error {
	return t.forEach(tx, t.publish, condition, arguments)
}

func (t Table[T]) forEach(tx *Tx, action func(tx *Tx, record T) error, condition string, arguments []any) error {
	records, err := t.List(tx.DB, tx.SettingID, condition, arguments...)
	if err != nil {
		return err
	}
	for _, record := range records {
		if err := action(tx, record); err != nil {
			return err
		}
	}
	return nil
}

func (t Table[T]) finishSave(tx *Tx, stored *T, record T) error {
	if err := t.publish(tx, record); err != nil {
		return err
	}
	return t.notifyListeners(tx, stored, &record)
}

func (t Table[T]) publish(tx *Tx, record T) error {
	definition, ok := tx.store.definitions[t.Entity].(Definition[T])
	if !ok {
		return fmt.Errorf("entity %q is not registered", t.Entity)
	}
	var publication Publication
	var err error
	if definition.Publish != nil {
		if publication, err = definition.Publish(tx, record); err != nil {
			return err
		}
	}

	change := changelog.Change{
		Entity: t.Entity, RecordID: getID(record), HistoryDate: publication.HistoryDate, Audience: publication.Audience,
	}
	if change.Fields, err = json.Marshal(record); err != nil {
		return fmt.Errorf("encode %s: %w", t.Entity, err)
	}
	if change.ParentFields, err = json.Marshal(publication.ParentRecord); err != nil {
		return fmt.Errorf("encode %s for parents: %w", t.Entity, err)
	}
	return tx.RecordChange(change)
}

func (t Table[T]) notifyListeners(tx *Tx, before, after *T) error {
	for _, listener := range tx.store.listeners[t.Entity] {
		if callback, ok := listener.callback.(changeCallback[T]); ok {
			if err := callback(tx, before, after); err != nil {
				return err
			}
		}
	}
	return nil
}

// translateWriteError keeps err in the chain, so that callers can still test for a named constraint.
func (t Table[T]) translateWriteError(err error) error {
	var refusal *apperror.Error
	switch {
	case database.HasCode(err, database.ForeignKeyViolation):
		refusal = apperror.New(oapi.ErrorCodeMissingReference, "%s refers to a record that does not exist", t.Entity)
	case database.HasCode(err, database.UniqueViolation):
		refusal = apperror.New(oapi.ErrorCodeRecordExists, "an equivalent %s already exists", t.Entity)
	case database.HasCode(err, database.CheckViolation), database.HasCode(err, database.ExclusionViolation),
		database.HasCode(err, database.DataExceptionClass):
		refusal = apperror.New(oapi.ErrorCodeInvalidRequest, "%s violates a database constraint", t.Entity)
	default:
		return fmt.Errorf("write to %s: %w", t.Name, err)
	}
	return fmt.Errorf("%w: %w", refusal, err)
}

func (t Table[T]) getSchema() *openapi3.Schema {
	return schema.MustGetEntitySchema(t.Entity)
}

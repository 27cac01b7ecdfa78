package entity

import (
	"errors"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
)

const childIDField = "childId"

// ErrNotArrived marks a childminder's update or delete of a record that the server never had.
var ErrNotArrived = errors.New("record has not arrived")

func (d Definition[T]) applyMutation(tx *Tx, mutation oapi.Mutation, check conflictCheck) error {
	stored, err := d.findStored(tx, mutation, check)
	if err != nil {
		return err
	}
	if stored != nil && tx.Actor.IsParent() {
		if err := changelog.RequireVisible(tx.DB, tx.Actor, d.Table.Entity, mutation.RecordID); err != nil {
			return err
		}
	}

	isCreate := mutation.Operation == oapi.MutationOperationCreate
	if stored == nil && !isCreate {
		return d.checkMissingRecord(tx, mutation)
	}
	if err := d.authorizeOperation(tx.Actor, mutation.Operation); err != nil {
		return err
	}

	switch {
	case mutation.Operation == oapi.MutationOperationDelete:
		return d.applyDelete(tx, *stored)
	case isCreate && stored != nil && d.OnDuplicate == RejectDuplicate:
		return apperror.New(oapi.ErrorCodeRecordExists, "%s %s already exists", d.Table.Entity, mutation.RecordID).
			WithConflictingRecord(mutation.RecordID)
	case isCreate && stored != nil && d.OnDuplicate == IgnoreDuplicate:
		return nil
	default:
		return d.applySave(tx, stored, mutation, check)
	}
}

// findStored needs no query for a create that the primary key would refuse if its record existed.
func (d Definition[T]) findStored(tx *Tx, mutation oapi.Mutation, check conflictCheck) (*T, error) {
	if check == checkByConstraint && mutation.Operation == oapi.MutationOperationCreate && d.OnDuplicate == RejectDuplicate {
		return nil, nil
	}
	return d.Table.Find(tx.DB, tx.SettingID, mutation.RecordID)
}

func (d Definition[T]) authorizeOperation(actor changelog.Actor, operation oapi.MutationOperation) error {
	granted := d.ChildminderOperations
	if actor.IsParent() {
		granted = d.ParentOperations
	}
	if granted&operationsByName[operation] == 0 {
		return apperror.New(oapi.ErrorCodeForbidden, "role %s may not %s %s", actor.Role, operation, d.Table.Entity)
	}
	return nil
}

// checkMissingRecord decides the result of an update or delete of a record that is not stored.
func (d Definition[T]) checkMissingRecord(tx *Tx, mutation oapi.Mutation) error {
	_, wasDeleted, err := tx.FindRecord(d.Table.Entity, mutation.RecordID)
	switch {
	case err != nil:
		return err
	case wasDeleted && mutation.Operation == oapi.MutationOperationDelete:
		return nil
	case wasDeleted:
		return apperror.New(oapi.ErrorCodeRecordDeleted, "%s %s was deleted", d.Table.Entity, mutation.RecordID)
	case tx.Actor.IsParent():
		return apperror.NewNotFound(d.Table.Entity, mutation.RecordID)
	default:
		return errors.Join(apperror.NewNotFound(d.Table.Entity, mutation.RecordID), ErrNotArrived)
	}
}

func (d Definition[T]) applyDelete(tx *Tx, stored T) error {
	if d.BeforeDelete != nil {
		if err := d.BeforeDelete(tx, stored); err != nil {
			return err
		}
	}
	err := d.Table.Delete(tx, stored)
	if d.InUseCode != "" && apperror.HasCode(err, oapi.ErrorCodeRecordInUse) {
		return apperror.New(d.InUseCode, "another record refers to %s %s", d.Table.Entity, getID(stored))
	}
	return err
}

func (d Definition[T]) applySave(tx *Tx, stored *T, mutation oapi.Mutation, check conflictCheck) error {
	changedFields, err := parseFields(d.Table.getSchema(), mutation)
	if err != nil {
		return err
	}
	fields := changedFields
	if stored != nil {
		if fields, err = d.mergeFields(tx.Actor, *stored, changedFields); err != nil {
			return err
		}
	}
	fields["id"] = mutation.RecordID.String()
	record, err := decodeRecord[T](d.Table.getSchema(), fields)
	if err != nil {
		return err
	}

	if err := requireVisibleChild(tx, fields); err != nil {
		return err
	}
	if d.BeforeSave != nil {
		if err := d.BeforeSave(tx, stored, &record); err != nil {
			return err
		}
	}
	if check == checkByQuery && d.ExplainOverlap != nil {
		if err := d.ExplainOverlap(tx, record); err != nil {
			return err
		}
	}
	if stored != nil {
		return d.Table.replace(tx, *stored, record)
	}
	return d.Table.Insert(tx, record)
}

// mergeFields returns the fields of stored with changedFields applied.
func (d Definition[T]) mergeFields(actor changelog.Actor, stored T, changedFields map[string]any) (map[string]any, error) {
	fields, err := encodeFields(stored)
	if err != nil {
		return nil, err
	}
	for _, name := range slices.Sorted(maps.Keys(changedFields)) {
		if actor.IsParent() && d.ParentUpdateFields != nil && !slices.Contains(d.ParentUpdateFields, name) {
			return nil, apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, name, "cannot be written by a parent")
		}
		isImmutable := name == childIDField || slices.Contains(d.ImmutableFields, name)
		if isImmutable && !reflect.DeepEqual(fields[name], changedFields[name]) {
			return nil, apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, name, "cannot change after creation")
		}
		fields[name] = changedFields[name]
	}
	return fields, nil
}

// requireVisibleChild stops a parent from writing a record for another family's child.
func requireVisibleChild(tx *Tx, fields map[string]any) error {
	childID, hasChild := fields[childIDField].(string)
	if !hasChild || !tx.Actor.IsParent() {
		return nil
	}
	id, err := uuid.Parse(childID)
	if err != nil {
		return apperror.NewInvalidField(childIDField, "must be a UUID")
	}
	return changelog.RequireVisible(tx.DB, tx.Actor, "child", id)
}

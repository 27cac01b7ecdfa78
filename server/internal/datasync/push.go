// Package datasync implements the two halves of /sync: applying mutations and paging changes.
package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
)

type recordKey struct {
	entity string
	id     uuid.UUID
}

// Push applies each mutation in its own transaction, so that a refusal affects no unrelated mutation.
// After an error, such as a lost connection, the device can safely repeat the whole batch.
func Push(ctx context.Context, store *entity.Store, actor changelog.Actor, mutations []oapi.Mutation) ([]oapi.MutationResult, error) {
	results := make([]oapi.MutationResult, 0, len(mutations))
	refusedRecords := map[recordKey]bool{}
	for _, mutation := range mutations {
		key := recordKey{mutation.Entity, mutation.RecordID}
		if refusedRecords[key] {
			cause := apperror.New(oapi.ErrorCodeMissingReference, "an earlier mutation of record %s was not applied", key.id)
			results = append(results, newRefusedResult(mutation, oapi.MutationStatusBlocked, cause))
			continue
		}
		result, err := pushMutation(ctx, store, actor, mutation)
		if err != nil {
			return nil, fmt.Errorf("apply mutation %s: %w", mutation.MutationID, err)
		}
		refusedRecords[key] = result.Status != oapi.MutationStatusApplied
		results = append(results, result)
	}
	return results, nil
}

func pushMutation(ctx context.Context, store *entity.Store, actor changelog.Actor, mutation oapi.Mutation) (oapi.MutationResult, error) {
	var record oapi.SyncRecord
	err := store.Write(ctx, actor, func(tx *entity.Tx) (err error) {
		record, err = applyOnce(tx, mutation)
		return err
	})
	if err == nil {
		return oapi.MutationResult{MutationID: mutation.MutationID, Status: oapi.MutationStatusApplied, Record: &record}, nil
	}

	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return oapi.MutationResult{}, err
	}
	isBlocked := errors.Is(err, entity.ErrNotArrived)
	if refusal.Body.Code == oapi.ErrorCodeMissingReference && !actor.IsParent() {
		// A deleted record will never arrive, so waiting for it would block the mutation forever.
		isDeleted, err := changelog.IsAnyDeleted(store.GetDB(ctx), actor.SettingID, listReferencedIDs(mutation))
		if err != nil {
			return oapi.MutationResult{}, err
		}
		isBlocked = !isDeleted
	}
	if isBlocked {
		return newRefusedResult(mutation, oapi.MutationStatusBlocked, refusal), nil
	}
	return newRefusedResult(mutation, oapi.MutationStatusRejected, refusal), nil
}

// applyOnce applies mutation unless its id is already stored, and returns the actor's view of its record.
func applyOnce(tx *entity.Tx, mutation oapi.Mutation) (oapi.SyncRecord, error) {
	if strings.ContainsRune(mutation.Entity, 0) {
		return oapi.SyncRecord{}, apperror.NewInvalidField("entity", "must not contain the character U+0000")
	}
	if mutation.RecordID == uuid.Nil {
		return oapi.SyncRecord{}, apperror.NewInvalidField("recordId", "must not be the nil UUID")
	}
	insert := tx.DB.Exec("INSERT INTO applied_mutations (setting_id, mutation_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
		tx.SettingID, mutation.MutationID)
	if insert.Error != nil {
		return oapi.SyncRecord{}, fmt.Errorf("store mutation id: %w", insert.Error)
	}
	if isReplay := insert.RowsAffected == 0; !isReplay {
		if err := tx.ApplyMutation(mutation); err != nil {
			return oapi.SyncRecord{}, err
		}
	}

	record, isVisible, err := tx.FindRecord(mutation.Entity, mutation.RecordID)
	if err == nil && !isVisible {
		record = oapi.SyncRecord{Entity: mutation.Entity, ID: mutation.RecordID, Revision: tx.Revision}
	}
	return record, err
}

// listReferencedIDs returns the UUIDs in the mutation's properties whose name ends in "Id".
func listReferencedIDs(mutation oapi.Mutation) []uuid.UUID {
	var fields map[string]json.RawMessage
	if err := json.Unmarshal(mutation.Fields, &fields); err != nil {
		return nil
	}
	var ids []uuid.UUID
	for name, value := range fields {
		var id uuid.UUID
		if strings.HasSuffix(name, "Id") && json.Unmarshal(value, &id) == nil {
			ids = append(ids, id)
		}
	}
	return ids
}

func newRefusedResult(mutation oapi.Mutation, status oapi.MutationStatus, cause *apperror.Error) oapi.MutationResult {
	return oapi.MutationResult{MutationID: mutation.MutationID, Status: status, Error: &cause.Body}
}

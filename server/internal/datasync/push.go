// Package datasync implements the two halves of /sync: applying mutations and paging changes.
package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	if refusal := validateRecordKey(mutation); refusal != nil {
		return newRefusedResult(mutation, oapi.MutationStatusRejected, refusal), nil
	}
	result, err := decideMutation(ctx, store, actor, mutation)
	if errors.Is(err, changelog.ErrReplay) {
		return replayMutation(ctx, store, actor, mutation)
	}
	return result, err
}

func validateRecordKey(mutation oapi.Mutation) *apperror.Error {
	switch {
	case strings.ContainsRune(mutation.Entity, 0):
		return apperror.NewInvalidField("entity", "must not contain the character U+0000")
	case mutation.RecordID == uuid.Nil:
		return apperror.NewInvalidField("recordId", "must not be the nil UUID")
	default:
		return nil
	}
}

// decideMutation stores a rejection, so that a late duplicate cannot apply a change that the user has since
// discarded or corrected. It stores nothing for a blocked mutation, which the device sends again with the same id.
func decideMutation(ctx context.Context, store *entity.Store, actor changelog.Actor, mutation oapi.Mutation) (oapi.MutationResult, error) {
	record, applyErr := store.ApplyMutation(ctx, actor, mutation)
	refusal, isRefusal := errors.AsType[*apperror.Error](applyErr)
	if !isRefusal {
		return newAppliedResult(mutation, record), applyErr
	}
	isBlocked, err := isAwaitingRecord(store.GetDB(ctx), actor, mutation, applyErr)
	if err != nil || isBlocked {
		return newRefusedResult(mutation, oapi.MutationStatusBlocked, refusal), err
	}
	err = store.RejectMutation(ctx, actor, mutation.MutationID, refusal.Body)
	return newRefusedResult(mutation, oapi.MutationStatusRejected, refusal), err
}

// replayMutation repeats the stored result of mutation. For an applied one, it returns the current record.
func replayMutation(ctx context.Context, store *entity.Store, actor changelog.Actor, mutation oapi.Mutation) (oapi.MutationResult, error) {
	var result oapi.MutationResult
	err := store.Write(ctx, actor, func(tx *entity.Tx) error {
		rejection, err := tx.FindRejection(mutation.MutationID)
		if err != nil {
			return err
		}
		if rejection != nil {
			result = newRefusedResult(mutation, oapi.MutationStatusRejected, &apperror.Error{Body: *rejection})
			return nil
		}
		record, err := tx.GetMutatedRecord(mutation)
		result = newAppliedResult(mutation, record)
		return err
	})
	return result, err
}

// isAwaitingRecord reports whether the cause of refusal is a record that may still arrive.
func isAwaitingRecord(db *gorm.DB, actor changelog.Actor, mutation oapi.Mutation, refusal error) (bool, error) {
	if !apperror.HasCode(refusal, oapi.ErrorCodeMissingReference) || actor.IsParent() {
		return errors.Is(refusal, entity.ErrNotArrived), nil
	}
	// A deleted record will never arrive, so waiting for it would block the mutation forever.
	isDeleted, err := changelog.IsAnyDeleted(db, actor.SettingID, listReferencedIDs(mutation))
	return !isDeleted, err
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

func newAppliedResult(mutation oapi.Mutation, record oapi.SyncRecord) oapi.MutationResult {
	return oapi.MutationResult{MutationID: mutation.MutationID, Status: oapi.MutationStatusApplied, Record: &record}
}

func newRefusedResult(mutation oapi.Mutation, status oapi.MutationStatus, cause *apperror.Error) oapi.MutationResult {
	return oapi.MutationResult{MutationID: mutation.MutationID, Status: status, Error: &cause.Body}
}

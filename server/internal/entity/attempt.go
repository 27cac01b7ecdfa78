package entity

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
)

// conflictCheck is how an attempt to apply a mutation detects a duplicate id or an overlap.
type conflictCheck int

const (
	// checkByConstraint costs no round trip, but a violation aborts the transaction without naming the other record.
	checkByConstraint conflictCheck = iota
	checkByQuery
)

// ApplyMutation authorizes, validates and stores one mutation in a transaction of its own, and returns the actor's
// view of its record. It returns changelog.ErrReplay if the mutation's id already has a result.
//
// Conflicts are rare, so only a refused mutation pays for the queries that identify one, in a second attempt.
func (s *Store) ApplyMutation(ctx context.Context, actor changelog.Actor, mutation oapi.Mutation) (oapi.SyncRecord, error) {
	record, err := s.attemptMutation(ctx, actor, mutation, checkByConstraint)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return s.attemptMutation(ctx, actor, mutation, checkByQuery)
	}
	return record, err
}

// RejectMutation makes rejection the final result of mutationID, or returns changelog.ErrReplay if it has one.
func (s *Store) RejectMutation(ctx context.Context, actor changelog.Actor, mutationID uuid.UUID, rejection oapi.ErrorBody) error {
	return s.log.RejectMutation(ctx, actor, mutationID, rejection)
}

func (s *Store) attemptMutation(
	ctx context.Context, actor changelog.Actor, mutation oapi.Mutation, check conflictCheck,
) (record oapi.SyncRecord, err error) {
	err = s.log.WriteMutation(ctx, actor, mutation.MutationID, s.adaptWrite(func(tx *Tx) (err error) {
		definition, ok := s.definitions[mutation.Entity]
		if !ok {
			return apperror.NewInvalidField("entity", "is not a known entity")
		}
		if err := definition.applyMutation(tx, mutation, check); err != nil {
			return err
		}
		record, err = tx.GetMutatedRecord(mutation)
		return err
	}))
	return record, err
}

// GetMutatedRecord returns the actor's view of the record that mutation names, with nil Fields if there is none.
func (tx *Tx) GetMutatedRecord(mutation oapi.Mutation) (oapi.SyncRecord, error) {
	record, isFound, err := tx.FindRecord(mutation.Entity, mutation.RecordID)
	if err == nil && !isFound {
		record = oapi.SyncRecord{Entity: mutation.Entity, ID: mutation.RecordID, Revision: tx.Revision}
	}
	return record, err
}

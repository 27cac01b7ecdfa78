package changelog

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/database"
)

// lockAndStoreResultSQL saves a round trip on every mutation by doing both in one statement.
const lockAndStoreResultSQL = `
	WITH locked AS (` + lockSettingSQL + `),
	stored AS (INSERT INTO mutation_results (setting_id, mutation_id, rejection) SELECT ?, ?, ? FROM locked)
	SELECT revision FROM locked`

// ErrReplay means that a mutation id already has a result, which is final.
var ErrReplay = errors.New("mutation id already has a result")

// WriteMutation is like Write, and stores mutationID as applied. It returns ErrReplay without calling write
// if that id has a result.
func (l *Log) WriteMutation(ctx context.Context, actor Actor, mutationID uuid.UUID, write func(tx *Tx) error) error {
	return l.writeWithResult(ctx, actor, mutationID, nil, write)
}

// RejectMutation stores rejection as the result of mutationID. It returns ErrReplay if that id has a result.
func (l *Log) RejectMutation(ctx context.Context, actor Actor, mutationID uuid.UUID, rejection oapi.ErrorBody) error {
	data, err := json.Marshal(rejection)
	if err != nil {
		return fmt.Errorf("encode rejection of mutation %s: %w", mutationID, err)
	}
	return l.writeWithResult(ctx, actor, mutationID, new(string(data)), func(*Tx) error { return nil })
}

func (l *Log) writeWithResult(
	ctx context.Context, actor Actor, mutationID uuid.UUID, rejection *string, write func(tx *Tx) error,
) error {
	lock := gorm.Expr(lockAndStoreResultSQL, actor.SettingID, actor.SettingID, mutationID, rejection)
	err := l.runTransaction(ctx, actor, lock, write)
	if database.ViolatesConstraint(err, "mutation_results_pkey") {
		return ErrReplay
	}
	return err
}

// FindRejection returns the stored rejection of a mutation id that has a result, or nil if it was applied.
func (tx *Tx) FindRejection(mutationID uuid.UUID) (rejection *oapi.ErrorBody, err error) {
	var data []byte
	err = tx.DB.Raw("SELECT rejection FROM mutation_results WHERE setting_id = ? AND mutation_id = ?", tx.SettingID, mutationID).
		Row().Scan(&data)
	if err == nil && data != nil {
		err = json.Unmarshal(data, &rejection)
	}
	if err != nil {
		return nil, fmt.Errorf("read result of mutation %s: %w", mutationID, err)
	}
	return rejection, nil
}

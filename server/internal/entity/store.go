package entity

import (
	"context"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/changelog"
)

// Store is the one write path to the records of every setting.
type Store struct {
	log         *changelog.Log
	definitions map[string]Registration
	listeners   map[string][]Listener
}

// Tx is a write transaction in one setting. Table methods take it.
type Tx struct {
	*changelog.Tx
	store *Store
}

// NewStore returns a Store without entities.
func NewStore(log *changelog.Log) *Store {
	return &Store{log: log, definitions: map[string]Registration{}, listeners: map[string][]Listener{}}
}

// Register adds entities with their listeners. Call it only during startup.
func (s *Store) Register(definitions ...Registration) {
	for _, definition := range definitions {
		s.definitions[definition.getEntity()] = definition
		s.AddListeners(definition.getListeners()...)
	}
}

// AddListeners adds listeners that belong to no entity. Call it only during startup.
func (s *Store) AddListeners(listeners ...Listener) {
	for _, listener := range listeners {
		s.listeners[listener.entity] = append(s.listeners[listener.entity], listener)
	}
}

// ListEntities returns the names of the registered entities in alphabetical order.
func (s *Store) ListEntities() []string {
	return slices.Sorted(maps.Keys(s.definitions))
}

// GetTableName returns the SQL table of a registered entity.
func (s *Store) GetTableName(entity string) string {
	return s.definitions[entity].getTableName()
}

// GetDB returns a handle for reads outside a transaction.
func (s *Store) GetDB(ctx context.Context) *gorm.DB {
	return s.log.DB.WithContext(ctx)
}

// GetTime returns the current time for rules outside a transaction. Inside one, use Tx.Now.
func (s *Store) GetTime(ctx context.Context) time.Time {
	return s.log.Clock(ctx)
}

// Write runs write in one transaction under the lock of the actor's setting. An error rolls it back.
func (s *Store) Write(ctx context.Context, actor changelog.Actor, write func(tx *Tx) error) error {
	return s.log.Write(ctx, actor, s.adaptWrite(write))
}

// WriteNewSetting is like Write, but first creates the actor's setting if it is missing.
func (s *Store) WriteNewSetting(ctx context.Context, actor changelog.Actor, write func(tx *Tx) error) error {
	return s.log.WriteNewSetting(ctx, actor, s.adaptWrite(write))
}

// WriteAndListChanges is like Write, and returns what the transaction recorded, in the actor's view.
func (s *Store) WriteAndListChanges(
	ctx context.Context, actor changelog.Actor, write func(tx *Tx) error,
) (oapi.ChangedRecords, error) {
	var changes oapi.ChangedRecords
	err := s.Write(ctx, actor, func(tx *Tx) (err error) {
		if err := write(tx); err != nil {
			return err
		}
		changes.Records, err = tx.ListChangedRecords()
		return err
	})
	return changes, err
}

func (s *Store) adaptWrite(write func(tx *Tx) error) func(tx *changelog.Tx) error {
	return func(tx *changelog.Tx) error {
		return write(&Tx{Tx: tx, store: s})
	}
}

// Package photo stores the photos of any kind of record. A photo is visible to whoever sees its owner,
// and to parents only while its child has photo consent.
package photo

import (
	"slices"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// maxConcurrentRenders bounds memory, since a decoded upload can take hundreds of megabytes.
const maxConcurrentRenders = 2

// Table stores photos.
var Table = entity.Table[oapi.Photo]{Entity: "photo", Name: "photos"}

// Owner describes a record that lists photos.
type Owner struct {
	// ChildID is nil for a record that only the childminder sees, whose photos need no consent.
	ChildID  *uuid.UUID
	Date     datetime.Date
	PhotoIDs []uuid.UUID
	// MaxPhotoCount is the schema's limit on PhotoIDs.
	MaxPhotoCount int
	// IsShared is true if the child's family sees the record.
	IsShared bool
	// UploaderUserID is the only user who may upload its photos. If it is nil, the childminder is.
	UploaderUserID *uuid.UUID
}

type ownerLoader func(db *gorm.DB, actor changelog.Actor, ownerID uuid.UUID) (Owner, error)

// Service uploads, serves and deletes photos.
type Service struct {
	store        *entity.Store
	bucket       *blob.Bucket
	ownerLoaders map[oapi.PhotoOwnerEntity]ownerLoader
	renderSlots  chan struct{}
}

// NewService registers the photo entity in store, and returns a Service that has no owner entities yet.
func NewService(store *entity.Store, bucket *blob.Bucket) *Service {
	s := &Service{
		store: store, bucket: bucket,
		ownerLoaders: map[oapi.PhotoOwnerEntity]ownerLoader{}, renderSlots: make(chan struct{}, maxConcurrentRenders),
	}
	store.Register(entity.Definition[oapi.Photo]{
		Table:                 Table,
		ChildminderOperations: entity.Delete,
		Publish:               s.publishPhoto,
		Listeners: []entity.Listener{
			entity.CascadeDelete(child.Table, Table, "child_id"),
			entity.OnChange(child.Table, applyConsentChange),
			entity.OnPreDelete(Table, s.queueFileDeletion),
		},
	})
	return s
}

// RegisterOwner lets the records of table own photos, which then follow their visibility and deletion.
// The table's entity must be in PhotoOwnerEntity. Call it only during startup.
func RegisterOwner[T any](s *Service, table entity.Table[T], describe func(record T) (id uuid.UUID, owner Owner)) {
	s.ownerLoaders[oapi.PhotoOwnerEntity(table.Entity)] = func(db *gorm.DB, actor changelog.Actor, ownerID uuid.UUID) (Owner, error) {
		record, err := table.GetVisible(db, actor, ownerID)
		if err != nil {
			return Owner{}, err
		}
		_, owner := describe(record)
		return owner, nil
	}

	const isOwnedSQL = "owner_entity = ? AND owner_id = ?"
	s.store.AddListeners(entity.OnChange(table, func(tx *entity.Tx, before, after *T) error {
		if before == nil {
			return nil
		}
		ownerID, previous := describe(*before)
		var current Owner
		if after != nil {
			_, current = describe(*after)
		}
		removedIDs := slices.DeleteFunc(slices.Clone(previous.PhotoIDs), func(id uuid.UUID) bool {
			return slices.Contains(current.PhotoIDs, id)
		})
		if len(removedIDs) > 0 {
			if err := Table.DeleteWhere(tx, isOwnedSQL+" AND id IN ?", table.Entity, ownerID, removedIDs); err != nil {
				return err
			}
		}
		if previous.IsShared == current.IsShared && previous.Date == current.Date {
			return nil
		}
		return Table.Republish(tx, isOwnedSQL, table.Entity, ownerID)
	}))
}

func (s *Service) getOwner(db *gorm.DB, actor changelog.Actor, record oapi.Photo) (Owner, error) {
	loadOwner, isRegistered := s.ownerLoaders[record.OwnerEntity]
	if !isRegistered {
		return Owner{}, apperror.NewInvalidField("ownerEntity", "cannot own photos")
	}
	return loadOwner(db, actor, record.OwnerID)
}

func (s *Service) publishPhoto(tx *entity.Tx, record oapi.Photo) (entity.Publication, error) {
	owner, err := s.getOwner(tx.DB, changelog.NewSystemActor(tx.SettingID), record)
	if err != nil {
		return entity.Publication{}, err
	}
	publication := entity.Publication{HistoryDate: &owner.Date}
	if !owner.IsShared || owner.ChildID == nil {
		return publication, nil
	}
	subject, err := child.Table.Get(tx.DB, tx.SettingID, *owner.ChildID)
	if err == nil && subject.PhotoConsent {
		publication.Audience, publication.ParentRecord = changelog.ForFamily(subject.ID), record
	}
	return publication, err
}

func applyConsentChange(tx *entity.Tx, before, after *oapi.Child) error {
	if before == nil || after == nil || before.PhotoConsent == after.PhotoConsent {
		return nil
	}
	return Table.Republish(tx, "child_id = ?", after.ID)
}

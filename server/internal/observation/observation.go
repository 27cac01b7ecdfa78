// Package observation holds the childminder's notes about a child, and the family's feedback on them.
package observation

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
	"wellies/server/internal/photo"
)

const maxPhotoCount = 6

// Table stores observations.
var Table = entity.Table[oapi.Observation]{Entity: "observation", Name: "observations"}

// Definition holds the rules of an observation. Consent is checked when each photo is uploaded,
// so that a note written offline is stored even if its photos are refused.
var Definition = entity.Definition[oapi.Observation]{
	Table:                 Table,
	ChildminderOperations: entity.AllOperations,
	ImmutableFields:       []string{"createdAt"},
	Publish:               publishObservation,
	BeforeSave:            validateObservation,
	BeforeDelete:          requireDraft,
	Listeners:             []entity.Listener{entity.CascadeDelete(child.Table, Table, "child_id")},
}

// DescribePhotoOwner is the argument of photo.RegisterOwner for Table.
func DescribePhotoOwner(record oapi.Observation) (uuid.UUID, photo.Owner) {
	return record.ID, photo.Owner{
		ChildID: &record.ChildID, Date: record.Date, PhotoIDs: record.PhotoIds, MaxPhotoCount: maxPhotoCount, IsShared: isShared(record),
	}
}

func isShared(record oapi.Observation) bool {
	return record.Status == oapi.ObservationStatusShared
}

func publishObservation(_ *entity.Tx, record oapi.Observation) (entity.Publication, error) {
	return newPublication(record, record), nil
}

// newPublication delivers parentRecord to the family for as long as subject is shared.
func newPublication(subject oapi.Observation, parentRecord any) entity.Publication {
	publication := entity.Publication{HistoryDate: &subject.Date}
	if isShared(subject) {
		publication.Audience, publication.ParentRecord = changelog.ForFamily(subject.ChildID), parentRecord
	}
	return publication
}

func validateObservation(_ *entity.Tx, _, record *oapi.Observation) error {
	switch {
	case isShared(*record) && record.Note == "":
		return apperror.NewInvalidField("note", "must not be empty when status is shared")
	case isShared(*record) && len(record.Areas) == 0:
		return apperror.NewInvalidField("areas", "must not be empty when status is shared")
	default:
		return nil
	}
}

func requireDraft(_ *entity.Tx, stored oapi.Observation) error {
	if isShared(stored) {
		return apperror.New(oapi.ErrorCodeObservationShared, "observation %s has status shared", stored.ID)
	}
	return nil
}

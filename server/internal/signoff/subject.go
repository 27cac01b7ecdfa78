// Package signoff holds what accidents and medicines share: signatures, corrections and mail to the family.
package signoff

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// Subject describes a record that can be signed and corrected.
type Subject struct {
	ChildID uuid.UUID
	// SavedAt identifies the version of the record's content.
	SavedAt datetime.Timestamp
	// Title names the record in mail, such as "accident record of 12 January".
	Title string
}

// SubjectLoader returns the subject with id, or the error of Table.GetReference.
type SubjectLoader func(tx *entity.Tx, id uuid.UUID) (Subject, error)

// SubjectLoaders has an entry for each value of SignableEntity.
type SubjectLoaders map[oapi.SignableEntity]SubjectLoader

func (l SubjectLoaders) loadSubject(tx *entity.Tx, subjectEntity oapi.SignableEntity, subjectID, childID uuid.UUID) (Subject, error) {
	subject, err := l[subjectEntity](tx, subjectID)
	if err == nil && subject.ChildID != childID {
		return subject, apperror.NewInvalidField("childId", "must be the childId of the subject")
	}
	return subject, err
}

// newPublication delivers record with the first pages of a sync if its subject is a permission,
// because a permission that was signed long ago may still apply today.
func newPublication(subjectEntity oapi.SignableEntity, childID uuid.UUID, date datetime.Date, record any) entity.Publication {
	publication := entity.Publication{Audience: changelog.ForFamily(childID), ParentRecord: record}
	if subjectEntity != oapi.SignableEntityMedicinePermission {
		publication.HistoryDate = &date
	}
	return publication
}

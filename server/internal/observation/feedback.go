package observation

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/entity"
)

// CommentTable stores comments.
var CommentTable = entity.Table[oapi.Comment]{Entity: "comment", Name: "comments"}

// AcknowledgementTable stores acknowledgements.
var AcknowledgementTable = entity.Table[oapi.Acknowledgement]{Entity: "acknowledgement", Name: "acknowledgements"}

// CommentDefinition holds the rules of a comment, which either role may add and nobody may change.
var CommentDefinition = entity.Definition[oapi.Comment]{
	Table:                 CommentTable,
	ChildminderOperations: entity.Create,
	ParentOperations:      entity.Create,
	Publish: func(tx *entity.Tx, record oapi.Comment) (entity.Publication, error) {
		return publishFeedback(tx, record.ObservationID, record)
	},
	BeforeSave: func(tx *entity.Tx, _, record *oapi.Comment) error {
		record.AuthorName = tx.Actor.DisplayName
		return validateFeedback(tx, record.ObservationID, record.ChildID, record.AuthorUserID)
	},
	Listeners: newFeedbackListeners(CommentTable),
}

// AcknowledgementDefinition holds the rules of an acknowledgement. Devices derive its id from its observation and author.
var AcknowledgementDefinition = entity.Definition[oapi.Acknowledgement]{
	Table:            AcknowledgementTable,
	ParentOperations: entity.Create,
	OnDuplicate:      entity.IgnoreDuplicate,
	Publish: func(tx *entity.Tx, record oapi.Acknowledgement) (entity.Publication, error) {
		return publishFeedback(tx, record.ObservationID, record)
	},
	BeforeSave: func(tx *entity.Tx, _, record *oapi.Acknowledgement) error {
		record.AuthorName = tx.Actor.DisplayName
		return validateFeedback(tx, record.ObservationID, record.ChildID, record.AuthorUserID)
	},
	Listeners: newFeedbackListeners(AcknowledgementTable),
}

// newFeedbackListeners makes the records of table follow the visibility and deletion of their observation.
func newFeedbackListeners[T any](table entity.Table[T]) []entity.Listener {
	return []entity.Listener{
		entity.CascadeDelete(Table, table, "observation_id"),
		entity.OnChange(Table, func(tx *entity.Tx, before, after *oapi.Observation) error {
			if before == nil || after == nil || (before.Status == after.Status && before.Date == after.Date) {
				return nil
			}
			return table.Republish(tx, "observation_id = ?", after.ID)
		}),
	}
}

func publishFeedback(tx *entity.Tx, observationID uuid.UUID, record any) (entity.Publication, error) {
	subject, err := Table.Get(tx.DB, tx.SettingID, observationID)
	return newPublication(subject, record), err
}

func validateFeedback(tx *entity.Tx, observationID, childID, authorUserID uuid.UUID) error {
	if authorUserID != tx.Actor.UserID {
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "authorUserId", "must be the id of the caller")
	}
	subject, err := Table.GetReference(tx, observationID)
	if err == nil && subject.ChildID != childID {
		return apperror.NewInvalidField("childId", "must be the childId of the observation")
	}
	return err
}

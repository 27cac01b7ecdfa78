// Package message holds each child's thread, its read marks and the mail about unread messages.
package message

import (
	"fmt"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
)

// Table stores messages.
var Table = entity.Table[oapi.Message]{Entity: "message", Name: "messages"}

// Definition holds the rules of a message. No role may change or delete one.
var Definition = entity.Definition[oapi.Message]{
	Table:                 Table,
	ChildminderOperations: entity.Create,
	ParentOperations:      entity.Create,
	Publish:               publishMessage,
	BeforeSave:            prepareMessage,
	Listeners: []entity.Listener{
		entity.CascadeDelete(child.Table, Table, "child_id"),
		entity.OnChange(Table, scheduleReminders),
	},
}

func publishMessage(_ *entity.Tx, record oapi.Message) (entity.Publication, error) {
	return entity.Publication{
		HistoryDate:  new(datetime.GetDate(record.SentAt.Time)),
		Audience:     changelog.ForFamily(record.ChildID),
		ParentRecord: record,
	}, nil
}

// prepareMessage accepts a photoId without consent, so that the text still arrives. The upload is what is refused.
func prepareMessage(tx *entity.Tx, _, record *oapi.Message) error {
	if record.SenderUserID != tx.Actor.UserID {
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "senderUserId", "must be the caller's user id")
	}
	if record.Text == "" && record.PhotoID == nil {
		return apperror.NewInvalidField("text", "must not be empty unless photoId is set")
	}
	lastSequence, err := getLastSequence(tx, record.ChildID)
	if err != nil {
		return err
	}
	record.Sequence = new(lastSequence + 1)
	record.SenderName = tx.Actor.DisplayName
	// A device with a fast clock must not date a message in the future.
	if record.SentAt.After(tx.Now) {
		record.SentAt = datetime.NewTimestamp(tx.Now)
	}
	return nil
}

// getLastSequence returns 0 for an empty thread. The setting's lock keeps the result current.
func getLastSequence(tx *entity.Tx, childID uuid.UUID) (int64, error) {
	var sequence int64
	err := Table.Query(tx.DB, tx.SettingID).Where("child_id = ?", childID).Select("coalesce(max(sequence), 0)").Scan(&sequence).Error
	if err != nil {
		return 0, fmt.Errorf("load last sequence of child %s: %w", childID, err)
	}
	return sequence, nil
}

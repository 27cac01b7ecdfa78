package message

import (
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/changelog"
	"wellies/server/internal/child"
	"wellies/server/internal/entity"
)

// ReadMarkTable stores how far each user has read each thread.
var ReadMarkTable = entity.Table[oapi.ReadMark]{Entity: "readMark", Name: "read_marks"}

// ReadMarkDefinition holds the rules of a read mark. Only its user may write it, and it only moves forward.
var ReadMarkDefinition = entity.Definition[oapi.ReadMark]{
	Table:                 ReadMarkTable,
	ChildminderOperations: entity.Create | entity.Update,
	ParentOperations:      entity.Create | entity.Update,
	ImmutableFields:       []string{"userId"},
	Publish:               publishReadMark,
	BeforeSave:            prepareReadMark,
	Listeners: []entity.Listener{
		entity.CascadeDelete(child.Table, ReadMarkTable, "child_id"),
		entity.OnChange(ReadMarkTable, cancelReminders),
	},
}

func publishReadMark(_ *entity.Tx, record oapi.ReadMark) (entity.Publication, error) {
	return entity.Publication{Audience: changelog.ForFamily(record.ChildID), ParentRecord: record}, nil
}

func prepareReadMark(tx *entity.Tx, stored, record *oapi.ReadMark) error {
	if record.UserID != tx.Actor.UserID {
		return apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, "userId", "must be the caller's user id")
	}
	lastSequence, err := getLastSequence(tx, record.ChildID)
	if err != nil {
		return err
	}
	// A mark beyond the last message would hide messages that have not been sent yet.
	record.Sequence = min(record.Sequence, lastSequence)
	if stored != nil {
		record.Sequence = max(record.Sequence, stored.Sequence)
	}
	return nil
}

package message

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/datetime"
	"wellies/server/internal/photo"
)

// DescribePhotoOwner is the argument of photo.RegisterOwner for Table.
func DescribePhotoOwner(record oapi.Message) (uuid.UUID, photo.Owner) {
	owner := photo.Owner{
		ChildID: &record.ChildID, Date: datetime.GetDate(record.SentAt.Time), MaxPhotoCount: 1,
		IsShared: true, UploaderUserID: &record.SenderUserID,
	}
	if record.PhotoID != nil {
		owner.PhotoIDs = []uuid.UUID{*record.PhotoID}
	}
	return record.ID, owner
}

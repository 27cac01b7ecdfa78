package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/apitest"
)

func init() {
	registerEntities(
		entityRow{
			entity: "message", readers: family, parentCreates: true,
			create: func(f fixture) uuid.UUID {
				return f.createAsParent("message", apitest.Fields{
					"senderUserId": f.parent.Session.User.ID, "senderName": "Priya", "text": "Hello", "photoId": nil, "sentAt": apitest.StartTime,
				})
			},
		},
		entityRow{
			entity: "readMark", readers: family, parentCreates: true, parentUpdateFields: []string{"childId", "userId", "sequence"},
			create: func(f fixture) uuid.UUID {
				return f.createAsParent("readMark", apitest.Fields{"userId": f.parent.Session.User.ID, "sequence": 0})
			},
		},
	)
}

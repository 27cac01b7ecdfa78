package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
)

func init() {
	registerEntities(entityRow{
		entity: "ownChild",
		create: func(f fixture) uuid.UUID {
			record := oapi.OwnChild{ID: uuid.New(), FirstName: "Ellie", Dob: "2020-05-02", Bookings: []oapi.Booking{}}
			f.childminder.Create("ownChild", record.ID, record).RequireApplied()
			return record.ID
		},
	})
}

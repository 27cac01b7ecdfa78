package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func init() {
	registerEntities(
		entityRow{
			entity: "childProfile",
			create: func(f fixture) uuid.UUID { return f.childminder.CreateProfile(f.child.ID).ID },
		},
		entityRow{
			entity: "contact",
			create: func(f fixture) uuid.UUID { return f.childminder.CreateContact(f.child.ID).ID },
		},
		entityRow{
			entity: "accident", readers: family, privateFields: []string{"isSerious", "regulatorNotifiedOn"},
			create: func(f fixture) uuid.UUID { return f.childminder.CreateAccident(f.child.ID).ID },
		},
		entityRow{
			entity: "medicinePermission", readers: family, parentCreates: true, parentUpdateFields: []string{"withdrawnAt"},
			create: func(f fixture) uuid.UUID { return f.parent.CreatePermission(f.child.ID).ID },
		},
		entityRow{
			entity: "medicineDose", readers: family,
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateDose(f.childminder.CreatePermission(f.child.ID), apitest.StartTime).ID
			},
		},
		entityRow{
			entity: "signature", readers: family, parentCreates: true,
			create: func(f fixture) uuid.UUID {
				return apitest.DecodeResult[oapi.Signature](f.parent.SignAccident(f.childminder.CreateAccident(f.child.ID))).ID
			},
		},
		entityRow{
			entity: "correction", readers: family,
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateCorrection(f.childminder.CreateAccident(f.child.ID)).ID
			},
		},
	)
}

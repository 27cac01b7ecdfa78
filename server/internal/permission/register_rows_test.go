package permission_test

import (
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func init() {
	registerRoutes(
		routeRow{
			route: "GET /sync", expected: expectForAll(http.StatusOK),
			arrange: func(fixture) sender { return sendGet("/sync") },
		},
		routeRow{
			route: "POST /sync", expected: expectForAll(http.StatusOK),
			arrange: func(f fixture) sender {
				mutation := f.childminder.NewMutation(oapi.MutationOperationUpdate, "guardian", f.guardian.ID, apitest.Fields{"phone": ""})
				return sendPost("/sync", oapi.PushRequest{Mutations: []oapi.Mutation{mutation}})
			},
		},
	)
	registerEntities(
		entityRow{
			entity: "setting", readers: allParents, privateFields: []string{"defaultRatePence", "invoiceCounter", "merchantId"},
			create: func(f fixture) uuid.UUID { return f.childminder.GetSettingID() },
		},
		entityRow{
			entity: "child", readers: family, privateFields: []string{"medicalNotes", "ratePenceOverride"},
			create: func(f fixture) uuid.UUID { return f.child.ID },
		},
		entityRow{
			entity: "guardian", state: "joined", readers: linkedParent,
			create: func(f fixture) uuid.UUID { return f.guardian.ID },
		},
		entityRow{
			entity: "guardian", state: "not joined",
			create: func(f fixture) uuid.UUID { return f.childminder.CreateGuardian(f.child.ID).ID },
		},
		entityRow{
			entity: "guardianLink", readers: family, privateFields: []string{"paymentReference", "guardianId"},
			create: func(f fixture) uuid.UUID {
				return apitest.ListRecords[oapi.ParentGuardianLink](f.parent, "guardianLink")[0].ID
			},
		},
		entityRow{
			entity: "attendance", readers: family, privateFields: []string{"collectedBy", "ratePence"},
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateAttendance(f.child.ID, "2027-01-11T08:00:00Z", "").ID
			},
		},
		entityRow{
			entity:  "auditEntry",
			readers: noParents,
			create: func(f fixture) uuid.UUID {
				visit := f.childminder.CreateAttendance(f.child.ID, "2027-01-11T08:00:00Z", "")
				f.childminder.Delete("attendance", visit.ID).RequireApplied()
				return f.childminder.Pull().ListIDs("auditEntry")[0]
			},
		},
	)
}

package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func init() {
	registerRoutes(routeRow{
		route: "POST /reports/pdf", expected: childminderRoute,
		arrange: func(fixture) sender {
			return func(client *apitest.Client) *apitest.Response {
				return client.Post("/reports/pdf", oapi.Report{Title: "Register", Sections: []oapi.ReportSection{}})
			}
		},
	})
	registerEntities(
		entityRow{
			entity: "diaryEntry", readers: family,
			create: func(f fixture) uuid.UUID { return f.childminder.CreateNap(f.child.ID, apitest.StartTime).ID },
		},
		entityRow{
			entity: "progressCheck", state: "draft",
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateProgressCheck(f.child.ID, oapi.ProgressCheckStatusDraft).ID
			},
		},
		entityRow{
			entity: "progressCheck", state: "shared", readers: family,
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateProgressCheck(f.child.ID, oapi.ProgressCheckStatusShared).ID
			},
		},
		entityRow{
			entity: "renewal",
			create: func(f fixture) uuid.UUID {
				record := oapi.Renewal{ID: uuid.New(), Name: "Insurance", DueDate: "2027-03-01"}
				f.childminder.Create("renewal", record.ID, record).RequireApplied()
				return record.ID
			},
		},
	)
}

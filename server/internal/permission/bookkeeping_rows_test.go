package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func newBookkeepingRow(entity string, fields apitest.Fields) entityRow {
	return entityRow{
		entity: entity,
		create: func(f fixture) uuid.UUID {
			id := uuid.New()
			f.childminder.Create(entity, id, fields).RequireApplied()
			return id
		},
	}
}

func init() {
	registerRoutes(routeRow{
		route: "GET /photos/{id}", expected: hiddenRecord,
		arrange: func(f fixture) sender {
			return sendGet("/photos/" + f.childminder.CreateExpenseWithReceipt().PhotoID.String())
		},
	})
	registerEntities(
		entityRow{
			entity: "expense",
			create: func(f fixture) uuid.UUID { return f.childminder.CreateExpenseWithReceipt().ID },
		},
		entityRow{
			entity: "photo", state: "receipt",
			create: func(f fixture) uuid.UUID { return *f.childminder.CreateExpenseWithReceipt().PhotoID },
		},
		newBookkeepingRow("otherIncome", apitest.Fields{
			"date": "2027-01-11", "description": "Start-up grant", "amountPence": 60000, "isForChildcare": false,
		}),
		newBookkeepingRow("journey", apitest.Fields{"date": "2027-01-11", "name": "School run", "milesHundredths": 320}),
		newBookkeepingRow("regularJourney", apitest.Fields{"name": "School run", "milesHundredths": 320}),
		newBookkeepingRow("taxYearOptions", apitest.Fields{
			"taxYear": 2026, "preferredMethod": oapi.ExpenseMethodAgreement, "outsideIncomePence": 0,
			"weeklyHours": nil, "heatingPercent": nil, "housingPercent": nil,
		}),
	)
}

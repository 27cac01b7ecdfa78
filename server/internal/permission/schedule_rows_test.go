package permission_test

import (
	"github.com/google/uuid"

	"wellies/server/internal/apitest"
)

func (f fixture) createScheduleRecord(entity string, fields apitest.Fields) uuid.UUID {
	id := uuid.New()
	f.childminder.Create(entity, id, fields).RequireApplied()
	return id
}

func init() {
	registerEntities(
		entityRow{
			entity: "contract", readers: family,
			privateFields: []string{"ratePence", "funding", "foodPencePerDay", "consumablesPencePerDay", "chargePercent", "equalPaymentsAnnualPence"},
			create:        func(f fixture) uuid.UUID { return f.childminder.CreateContract(f.child.ID).ID },
		},
		entityRow{
			entity: "councilPayment",
			create: func(f fixture) uuid.UUID {
				return f.createScheduleRecord("councilPayment", apitest.Fields{"date": "2027-01-08", "termStart": "2027-01-01", "amountPence": 100, "reference": ""})
			},
		},
		entityRow{
			entity: "refund",
			create: func(f fixture) uuid.UUID {
				refund := f.childminder.CreateRefundInvoice(f.child.ID)
				f.childminder.Create("refund", refund.ID, refund).RequireApplied()
				return refund.ID
			},
		},
		entityRow{
			entity: "term", readers: allParents,
			create: func(f fixture) uuid.UUID {
				return f.createScheduleRecord("term", apitest.Fields{"name": "Spring", "start": "2027-01-04", "end": "2027-02-12"})
			},
		},
		entityRow{
			entity: "closure", readers: allParents,
			create: func(f fixture) uuid.UUID {
				return f.createScheduleRecord("closure", apitest.Fields{"reason": "Training", "start": "2027-02-01", "end": "2027-02-01"})
			},
		},
		entityRow{
			entity: "extraBooking", readers: family,
			create: func(f fixture) uuid.UUID {
				return f.createScheduleRecord("extraBooking", apitest.Fields{"childId": f.child.ID, "date": "2027-02-05", "start": "09:00", "end": "12:00"})
			},
		},
		entityRow{
			entity: "absence", readers: family, parentCreates: true, parentUpdateFields: []string{"end", "note"}, parentDeletes: true,
			create: func(f fixture) uuid.UUID { return f.parent.CreateAbsence(f.child.ID, "2027-02-01", "2027-02-02").ID },
		},
	)
}

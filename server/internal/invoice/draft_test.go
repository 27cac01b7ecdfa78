package invoice_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestCreateDraft_Gives20ConcurrentSaves20Numbers(t *testing.T) {
	f := newFixture(t)
	numbers, expectedNumbers := make([]string, 20), make([]string, 20)

	var saves sync.WaitGroup
	for index := range numbers {
		expectedNumbers[index] = fmt.Sprintf("INV-%04d", index+1)
		saves.Go(func() { numbers[index] = *f.CreateDraft(f.childID).Number })
	}
	saves.Wait()

	assert.ElementsMatch(t, expectedNumbers, numbers)
}

func TestCreateDraft_SkipsNumberOfDeletedDraft(t *testing.T) {
	f := newFixture(t)
	f.Delete("invoice", f.CreateDraft(f.childID).ID).RequireApplied()

	assert.Equal(t, "INV-0002", *f.CreateDraft(f.childID).Number)
}

func TestCreateDraft_SkipsNumberOfVoidInvoice(t *testing.T) {
	f := newFixture(t)
	f.PostInvoiceAction(f.CreateSentInvoice(f.childID, 500).ID, "void").RequireStatus(http.StatusOK)

	assert.Equal(t, "INV-0002", *f.CreateDraft(f.childID).Number)
}

func TestCreateDraft_UsesFiveDigitsAfter9999(t *testing.T) {
	f := newFixture(t)
	f.updateSetting(apitest.Fields{"invoiceCounter": 9999})

	assert.Equal(t, "INV-10000", *f.CreateDraft(f.childID).Number)
}

func TestCreateDraft_UsesNoNumberWhenChildIsMissing(t *testing.T) {
	f := newFixture(t)
	orphan := apitest.NewDraft(apitest.NewChild().ID)
	f.Create("invoice", orphan.ID, orphan).RequireBlocked()

	assert.Equal(t, "INV-0001", *f.CreateDraft(f.childID).Number)
}

func TestUpdateDraft_KeepsNumber(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateDraft(f.childID)

	result := f.Update("invoice", draft.ID, apitest.Fields{"periodEnd": "2027-01-15"})

	assert.Equal(t, "INV-0001", *apitest.DecodeResult[oapi.Invoice](result).Number)
}

func TestCreateDraft_RejectsInvalidField(t *testing.T) {
	editsByField := map[string]func(draft *oapi.Invoice){
		"totalPence":              func(draft *oapi.Invoice) { draft.TotalPence++ },
		"periodEnd":               func(draft *oapi.Invoice) { draft.PeriodEnd = "2026-12-31" },
		"lines.0.amountPence":     func(draft *oapi.Invoice) { draft.Lines[0].UnitPence++ },
		"lines.0.attendance":      func(draft *oapi.Invoice) { draft.Lines[0].Attendance = nil },
		"lines.0.attendance.date": func(draft *oapi.Invoice) { draft.PeriodStart = "2027-01-05" },
		"lines.1.amountPence":     func(draft *oapi.Invoice) { draft.Lines[1].Category = oapi.InvoiceLineCategoryDeduction },
		"lines.1.attendance.id":   func(draft *oapi.Invoice) { draft.Lines[1] = draft.Lines[0] },
	}
	for field, editDraft := range editsByField {
		t.Run(field, func(t *testing.T) {
			f := newFixture(t)
			visit := apitest.NewAttendance(f.childID, "2027-01-04T08:00:00Z", "2027-01-04T13:00:00Z")
			draft := apitest.NewDraft(f.childID, apitest.NewAttendanceLine(visit), apitest.NewManualLine(3000))
			editDraft(&draft)

			body := f.Create("invoice", draft.ID, draft).RequireRejected(oapi.ErrorCodeInvalidRequest)

			assert.Contains(t, *body.Fields, field)
		})
	}
}

func TestCreateDraft_RejectsNegativeTotal(t *testing.T) {
	f := newFixture(t)
	draft := apitest.NewDraft(f.childID, apitest.NewManualLine(500), apitest.NewManualLine(-501))

	f.Create("invoice", draft.ID, draft).RequireRejected(oapi.ErrorCodeInvoiceNegative)
}

func TestUpdateDraft_RejectsStatusChange(t *testing.T) {
	f := newFixture(t)
	draft := f.CreateDraft(f.childID)

	f.Update("invoice", draft.ID, apitest.Fields{"status": "paid"}).RequireRejected(oapi.ErrorCodeFieldForbidden)
}

func TestUpdateInvoice_RejectsSentInvoice(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)

	f.Update("invoice", sent.ID, apitest.Fields{"status": "draft"}).RequireRejected(oapi.ErrorCodeInvoiceNotDraft)
}

func TestDeleteInvoice_RejectsSentInvoice(t *testing.T) {
	f := newFixture(t)
	sent := f.CreateSentInvoice(f.childID, 500)

	f.Delete("invoice", sent.ID).RequireRejected(oapi.ErrorCodeInvoiceNotDraft)
}

func TestDeleteChild_DeletesDrafts(t *testing.T) {
	f := newFixture(t)
	f.CreateDraft(f.childID)

	f.Delete("child", f.childID).RequireApplied()

	assert.Empty(t, f.Pull().ListIDs("invoice"))
}

func TestDeleteChild_RejectsChildWithSentInvoice(t *testing.T) {
	f := newFixture(t)
	f.CreateSentInvoice(f.childID, 500)

	f.Delete("child", f.childID).RequireRejected(oapi.ErrorCodeChildHasRecords)
}

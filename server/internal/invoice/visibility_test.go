package invoice_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestPull_GivesParentOnlyInvoicesThatWereSent(t *testing.T) {
	f := newFixture(t)
	parent := f.CreateParent(f.childID)
	f.CreateDraft(f.childID)
	f.PostInvoiceAction(f.CreateDraft(f.childID).ID, "void").RequireStatus(http.StatusOK)
	sent, voided := f.CreateSentInvoice(f.childID, 500), f.CreateSentInvoice(f.childID, 500)
	f.PostInvoiceAction(voided.ID, "void").RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []uuid.UUID{sent.ID, voided.ID}, parent.Pull().ListIDs("invoice"))
}

func TestGetInvoicePDF_AllowsParentWhoReceivesInvoices(t *testing.T) {
	f := newFixture(t)
	parent := f.CreateParent(f.childID)

	response := getPDF(parent, f.CreateSentInvoice(f.childID, 500).ID).RequireStatus(http.StatusOK)

	assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
}

func TestGetInvoicePDF_HidesDraftFromParent(t *testing.T) {
	f := newFixture(t)
	parent := f.CreateParent(f.childID)

	getPDF(parent, f.CreateDraft(f.childID).ID).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestGetInvoicePDF_HidesInvoiceFromParentWithoutReceivesInvoices(t *testing.T) {
	f := newFixture(t)
	parent := f.CreateParent(f.childID)
	f.Update("guardianLink", f.Pull().ListIDs("guardianLink")[0], apitest.Fields{"receivesInvoices": false}).RequireApplied()

	getPDF(parent, f.CreateSentInvoice(f.childID, 500).ID).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestGetInvoicePDF_HidesInvoiceFromAnotherFamily(t *testing.T) {
	f := newFixture(t)
	otherParent := f.CreateParent(f.CreateChild().ID)

	getPDF(otherParent, f.CreateSentInvoice(f.childID, 500).ID).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestInvoiceRoutes_HideInvoiceFromAnotherSetting(t *testing.T) {
	f := newFixture(t)
	id := f.CreateSentInvoice(f.childID, 500).ID
	other := fixture{Client: f.Server.CreateChildminder()}

	for _, response := range []*apitest.Response{
		other.PostInvoiceAction(id, "send"), other.PostInvoiceAction(id, "void"), other.resendInvoice(id, uuid.New()), getPDF(other.Client, id),
	} {
		response.RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	}
}

func TestInvoiceRoutes_RefuseChangesByParent(t *testing.T) {
	f := newFixture(t)
	id := f.CreateSentInvoice(f.childID, 500).ID
	parent := fixture{Client: f.CreateParent(f.childID)}

	for _, response := range []*apitest.Response{
		parent.PostInvoiceAction(id, "send"), parent.PostInvoiceAction(id, "void"), parent.resendInvoice(id, uuid.New()),
	} {
		response.RequireError(http.StatusForbidden, oapi.ErrorCodeForbidden)
	}
}

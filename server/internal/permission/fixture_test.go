package permission_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/payment/cardprovider/providertest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is a setting with two families. Every row concerns child.
type fixture struct {
	t      *testing.T
	server *apitest.Server
	child  oapi.Child

	childminder *apitest.Client
	// parent has joined as guardian, who is linked to child with receivesInvoices.
	parent   *apitest.Client
	guardian oapi.Guardian
	// nonBillingParent is linked to child without receivesInvoices.
	nonBillingParent *apitest.Client
	// otherFamily is a parent of another child in the same setting.
	otherFamily *apitest.Client
	// otherSetting is the childminder of another setting.
	otherSetting *apitest.Client
}

func newFixture(t *testing.T) fixture {
	f := fixture{t: t, server: apitest.NewServer(t, providertest.Start(t).Configure)}
	f.childminder = f.server.CreateChildminder()
	f.child = f.childminder.CreateChild()
	f.guardian = f.childminder.CreateGuardian(f.child.ID)
	f.parent = f.childminder.JoinGuardian(f.guardian, f.server.SignUp())

	nonBillingGuardian := f.childminder.CreateGuardian()
	link := f.childminder.CreateLink(nonBillingGuardian.ID, f.child.ID)
	f.childminder.Update("guardianLink", link.ID, apitest.Fields{"receivesInvoices": false}).RequireApplied()
	f.nonBillingParent = f.childminder.JoinGuardian(nonBillingGuardian, f.server.SignUp())

	f.otherFamily = f.childminder.CreateParent(f.childminder.CreateChild().ID)
	f.otherSetting = f.server.CreateChildminder()
	return f
}

// createUnauthenticatedCallers returns the callers that every secured route answers with 401, by name.
func (f fixture) createUnauthenticatedCallers() map[string]*apitest.Client {
	anonymous := f.server.NewClient()
	credentials := oapi.Credentials{Email: f.childminder.Session.User.Email, Password: apitest.Password}
	signedOut := anonymous.WithSession(anonymous.Post("/auth/login", credentials))
	signedOut.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	revokedGuardian := f.childminder.CreateGuardian(f.child.ID)
	revokedParent := f.childminder.JoinGuardian(revokedGuardian, f.server.SignUp())
	f.childminder.Post("/auth/revoke-invite", oapi.GuardianReference{GuardianID: revokedGuardian.ID}).RequireStatus(http.StatusOK)

	return map[string]*apitest.Client{"no token": anonymous, "revoked token": signedOut, "revoked parent": revokedParent}
}

// assertUnchanged runs attempt and asserts that it changed no record of the setting.
func (f fixture) assertUnchanged(description string, attempt func()) {
	cursor := f.childminder.Pull().Cursor
	attempt()
	assert.Empty(f.t, f.childminder.PullSince(cursor).Records, "records changed by %s", description)
}

package invitation_test

import (
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

const week = 7 * 24 * time.Hour

var codePattern = regexp.MustCompile(`[A-Z0-9]{4}-[A-Z0-9]{4}-[A-Z0-9]{4}`)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is a setting with one child whose guardian has been mailed code.
type fixture struct {
	server      *apitest.Server
	childminder *apitest.Client
	child       oapi.Child
	guardian    oapi.Guardian
	code        string
}

func newFixture(t *testing.T) fixture {
	f := fixture{server: apitest.NewServer(t)}
	f.childminder = f.server.CreateChildminder()
	f.child = f.childminder.CreateChild()
	f.guardian = f.childminder.CreateGuardian(f.child.ID)
	f.code = f.sendInvitation()
	return f
}

func (f fixture) postInvitation(client *apitest.Client) *apitest.Response {
	return client.Post("/auth/invite", oapi.GuardianReference{GuardianID: f.guardian.ID})
}

func (f fixture) postRevocation(client *apitest.Client) *apitest.Response {
	return client.Post("/auth/revoke-invite", oapi.GuardianReference{GuardianID: f.guardian.ID})
}

func (f fixture) sendInvitation() string {
	f.postInvitation(f.childminder).RequireStatus(http.StatusOK)
	mails := f.server.DeliverMails()
	return string(codePattern.Find(mails[len(mails)-1].Text))
}

func (f fixture) joinParent() *apitest.Client {
	user := f.server.SignUp()
	return user.WithSession(postCode(user, f.code))
}

func (f fixture) getInviteStatus() oapi.InviteStatus {
	return *apitest.GetRecord[oapi.Guardian](f.childminder, "guardian", f.guardian.ID).InviteStatus
}

func postCode(user *apitest.Client, code string) *apitest.Response {
	return user.Post("/auth/accept-invite", oapi.AcceptInvitationRequest{Code: code})
}

func requireInvalidCode(response *apitest.Response) {
	response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvalidCode)
}

func TestInvite_MailsGuardianWithoutNamingChild(t *testing.T) {
	f := newFixture(t)

	mails := f.server.ListReceivedMails()

	require.Len(t, mails, 1)
	assert.Equal(t, f.guardian.Email, mails[0].Recipient)
	assert.NotContains(t, mails[0].Subject+string(mails[0].Text)+string(mails[0].HTML), f.child.FirstName)
}

func TestInvite_MarksGuardianAsInvited(t *testing.T) {
	assert.Equal(t, oapi.InviteStatusInvited, newFixture(t).getInviteStatus())
}

func TestInvite_StoresOnlyHash(t *testing.T) {
	f := newFixture(t)

	var storedRow string
	require.NoError(t, f.server.App.DB.Raw("SELECT invitations::text FROM invitations").Scan(&storedRow).Error)

	assert.NotContains(t, strings.ReplaceAll(storedRow, "-", ""), strings.ReplaceAll(f.code, "-", ""))
}

func TestInvite_CancelsEarlierCode(t *testing.T) {
	f := newFixture(t)

	f.sendInvitation()

	requireInvalidCode(postCode(f.server.SignUp(), f.code))
}

func TestInvite_RejectsJoinedGuardian(t *testing.T) {
	f := newFixture(t)
	f.joinParent()

	f.postInvitation(f.childminder).RequireError(http.StatusConflict, oapi.ErrorCodeAlreadyMember)
}

func TestInvite_LimitsMailsToOneGuardian(t *testing.T) {
	f := newFixture(t)
	for range 9 {
		f.postInvitation(f.childminder).RequireStatus(http.StatusOK)
	}

	f.postInvitation(f.childminder).RequireError(http.StatusTooManyRequests, oapi.ErrorCodeTooManyAttempts)
}

func TestInviteAndRevoke_RejectParent(t *testing.T) {
	f := newFixture(t)
	parent := f.childminder.CreateParent(f.child.ID)

	f.postInvitation(parent).RequireError(http.StatusForbidden, oapi.ErrorCodeForbidden)
	f.postRevocation(parent).RequireError(http.StatusForbidden, oapi.ErrorCodeForbidden)
}

func TestInviteAndRevoke_HideAnotherSettingsGuardian(t *testing.T) {
	f := newFixture(t)
	otherChildminder := f.server.CreateChildminder()

	f.postInvitation(otherChildminder).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
	f.postRevocation(otherChildminder).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestAccept_GrantsAccessToLinkedChildOnly(t *testing.T) {
	f := newFixture(t)
	f.childminder.CreateChild()

	parent := f.joinParent()

	assert.Equal(t, []uuid.UUID{f.child.ID}, parent.Pull().ListIDs("child"))
}

func TestAccept_IgnoresCaseAndSeparators(t *testing.T) {
	f := newFixture(t)

	postCode(f.server.SignUp(), " "+strings.ToLower(strings.ReplaceAll(f.code, "-", " "))).RequireStatus(http.StatusOK)
}

func TestAccept_AddsMembershipToExistingAccount(t *testing.T) {
	f := newFixture(t)
	otherChildminder := f.server.CreateChildminder()

	session := otherChildminder.WithSession(postCode(otherChildminder, f.code)).Session

	assert.Len(t, session.Memberships, 2)
	assert.Equal(t, oapi.RoleParent, session.Membership.Role)
}

func TestAccept_ReturnsSameMembershipOnRetry(t *testing.T) {
	f := newFixture(t)
	parent := f.joinParent()

	retried := parent.WithSession(postCode(parent, f.code))

	assert.Equal(t, parent.Session.Membership.ID, retried.Session.Membership.ID)
}

func TestAccept_AdmitsOneOfConcurrentAccounts(t *testing.T) {
	f := newFixture(t)
	statuses := make([]int, 3)
	users := []*apitest.Client{f.server.SignUp(), f.server.SignUp(), f.server.SignUp()}

	var requests sync.WaitGroup
	for index, user := range users {
		requests.Go(func() { statuses[index] = postCode(user, f.code).Status })
	}
	requests.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity, http.StatusUnprocessableEntity}, statuses)
}

func TestAccept_AcceptsCodeUntilSevenDays(t *testing.T) {
	f := newFixture(t)
	f.server.AdvanceTime(week - time.Hour)

	postCode(f.server.SignUp(), f.code).RequireStatus(http.StatusOK)
}

func TestAccept_RejectsCodeAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	f.server.AdvanceTime(week)

	requireInvalidCode(postCode(f.server.SignUp(), f.code))
}

func TestAccept_RejectsSettingOwnerAndKeepsCode(t *testing.T) {
	f := newFixture(t)

	postCode(f.childminder, f.code).RequireError(http.StatusConflict, oapi.ErrorCodeAlreadyMember)

	postCode(f.server.SignUp(), f.code).RequireStatus(http.StatusOK)
}

func TestAccept_ThrottlesAfterTenFailures(t *testing.T) {
	f := newFixture(t)
	user := f.server.SignUp()
	for range 10 {
		requireInvalidCode(postCode(user, "AAAA-AAAA-AAAA"))
	}

	postCode(user, f.code).RequireError(http.StatusTooManyRequests, oapi.ErrorCodeTooManyAttempts)
}

func TestSignUp_DoesNotLinkMatchingEmail(t *testing.T) {
	f := newFixture(t)

	response := f.server.NewClient().Post("/auth/signup", oapi.Credentials{Email: f.guardian.Email, Password: apitest.Password})

	assert.Empty(t, apitest.DecodeResponse[oapi.Session](response).Memberships)
}

func TestRevoke_RefusesNextRequest(t *testing.T) {
	f := newFixture(t)
	parent := f.joinParent()

	f.postRevocation(f.childminder).RequireStatus(http.StatusOK)

	parent.Get("/sync").RequireError(http.StatusUnauthorized, oapi.ErrorCodeMembershipRevoked)
}

func TestRevoke_PreventsRejoiningWithUsedCode(t *testing.T) {
	f := newFixture(t)
	user := f.server.SignUp()
	postCode(user, f.code).RequireStatus(http.StatusOK)

	f.postRevocation(f.childminder).RequireStatus(http.StatusOK)

	requireInvalidCode(postCode(user, f.code))
}

func TestRevoke_CancelsUnusedCode(t *testing.T) {
	f := newFixture(t)

	f.postRevocation(f.childminder).RequireStatus(http.StatusOK)

	requireInvalidCode(postCode(f.server.SignUp(), f.code))
}

func TestChangeEmail_CancelsUnusedCode(t *testing.T) {
	f := newFixture(t)

	f.childminder.Update("guardian", f.guardian.ID, apitest.Fields{"email": apitest.GenerateEmail()}).RequireApplied()

	requireInvalidCode(postCode(f.server.SignUp(), f.code))
	assert.Equal(t, oapi.InviteStatusNone, f.getInviteStatus())
}

func TestChangeEmail_KeepsAccessOfJoinedGuardian(t *testing.T) {
	f := newFixture(t)
	parent := f.joinParent()

	f.childminder.Update("guardian", f.guardian.ID, apitest.Fields{"email": apitest.GenerateEmail()}).RequireApplied()

	parent.Get("/sync").RequireStatus(http.StatusOK)
}

func TestDeleteGuardian_CancelsUnusedCode(t *testing.T) {
	f := newFixture(t)

	f.childminder.Delete("guardian", f.guardian.ID).RequireApplied()

	requireInvalidCode(postCode(f.server.SignUp(), f.code))
}

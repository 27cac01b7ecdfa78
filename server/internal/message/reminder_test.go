package message_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

const reminderDelay = 15 * time.Minute

// deliverMailsAfter runs the jobs once duration has passed, and returns every mail so far.
func (f fixture) deliverMailsAfter(duration time.Duration) []apitest.Mail {
	f.server.AdvanceTime(duration)
	f.server.RunPeriodicJobs()
	return f.server.DeliverMails()
}

func TestReminder_MailsEachRecipientButNotSender(t *testing.T) {
	f := newFixture(t)
	secondParent := f.childminder.CreateParent(f.child.ID)
	f.childminder.CreateParent(f.childminder.CreateChild().ID)
	f.sendMessage(f.parent)

	mails := f.deliverMailsAfter(reminderDelay)

	require.Len(t, mails, 2)
	assert.ElementsMatch(t,
		[]string{f.childminder.Session.User.Email, secondParent.Session.User.Email},
		[]string{mails[0].Recipient, mails[1].Recipient})
}

func TestReminder_OmitsTextAndChildName(t *testing.T) {
	f := newFixture(t)
	sent := f.sendMessage(f.childminder)

	mails := f.deliverMailsAfter(reminderDelay)

	require.Len(t, mails, 1)
	content := mails[0].Subject + string(mails[0].Text) + string(mails[0].HTML)
	assert.NotContains(t, content, sent.Text)
	assert.NotContains(t, content, f.child.FirstName)
}

func TestReminder_WaitsFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)

	assert.Empty(t, f.deliverMailsAfter(reminderDelay-time.Minute))
}

func TestReminder_CoversSeveralMessagesWithOneMail(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)
	f.server.AdvanceTime(10 * time.Minute)
	f.sendMessage(f.childminder)

	f.deliverMailsAfter(5 * time.Minute)
	mails := f.deliverMailsAfter(time.Hour)

	require.Len(t, mails, 1)
	assert.Contains(t, mails[0].Subject, "2 new messages")
}

func TestReminder_SkipsReadMessage(t *testing.T) {
	f := newFixture(t)
	f.createReadMark(f.parent, *f.sendMessage(f.childminder).Sequence)

	assert.Empty(t, f.deliverMailsAfter(reminderDelay))
}

func TestReminder_SkipsRevokedParent(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)
	guardianID := f.childminder.Pull().ListIDs("guardian")[0]

	f.childminder.Post("/auth/revoke-invite", oapi.GuardianReference{GuardianID: guardianID}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.deliverMailsAfter(reminderDelay))
}

func TestReminder_SkipsUnlinkedParent(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)

	f.childminder.Delete("guardianLink", f.childminder.Pull().ListIDs("guardianLink")[0]).RequireApplied()

	assert.Empty(t, f.deliverMailsAfter(reminderDelay))
}

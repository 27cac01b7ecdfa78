package message_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

// fixture is one child's thread with its two participants.
type fixture struct {
	server      *apitest.Server
	childminder *apitest.Client
	parent      *apitest.Client
	child       oapi.Child
}

func newFixture(t *testing.T) fixture {
	f := fixture{server: apitest.NewServer(t)}
	f.childminder = f.server.CreateChildminder()
	f.child = f.childminder.CreateChild()
	f.parent = f.childminder.CreateParent(f.child.ID)
	return f
}

func (f fixture) newMessage(sender *apitest.Client) oapi.Message {
	return oapi.Message{
		ID: uuid.New(), ChildID: f.child.ID, SenderUserID: sender.Session.User.ID, SenderName: sender.Session.Membership.DisplayName,
		Text: "She slept badly", SentAt: apitest.ParseTimestamp(apitest.StartTime),
	}
}

func (f fixture) sendMessage(sender *apitest.Client) oapi.Message {
	return apitest.DecodeResult[oapi.Message](pushMessage(sender, f.newMessage(sender)))
}

func (f fixture) createReadMark(reader *apitest.Client, sequence int64) oapi.ReadMark {
	mark := oapi.ReadMark{ID: uuid.New(), ChildID: f.child.ID, UserID: reader.Session.User.ID, Sequence: sequence}
	return apitest.DecodeResult[oapi.ReadMark](reader.Create("readMark", mark.ID, mark))
}

func pushMessage(client *apitest.Client, record oapi.Message) apitest.Result {
	return client.Create("message", record.ID, record)
}

func TestCreateMessage_ReachesFamily(t *testing.T) {
	f := newFixture(t)

	sent := f.sendMessage(f.childminder)

	assert.Equal(t, []uuid.UUID{sent.ID}, f.parent.Pull().ListIDs("message"))
}

func TestCreateMessage_IsHiddenFromOtherFamily(t *testing.T) {
	f := newFixture(t)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	f.sendMessage(f.parent)

	assert.Empty(t, otherParent.Pull().ListIDs("message"))
}

func TestCreateMessage_RejectsOtherFamilysThread(t *testing.T) {
	f := newFixture(t)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	pushMessage(otherParent, f.newMessage(otherParent)).RequireRejected(oapi.ErrorCodeNotFound)
}

func TestCreateMessage_NumbersThreadInOrderOfArrival(t *testing.T) {
	f := newFixture(t)

	first, second := f.sendMessage(f.childminder), f.sendMessage(f.parent)

	assert.Equal(t, []int64{1, 2}, []int64{*first.Sequence, *second.Sequence})
}

func TestCreateMessage_RejectsAnotherSender(t *testing.T) {
	f := newFixture(t)

	pushMessage(f.parent, f.newMessage(f.childminder)).RequireRejected(oapi.ErrorCodeFieldForbidden)
}

func TestCreateMessage_TakesSenderNameFromMembership(t *testing.T) {
	f := newFixture(t)
	record := f.newMessage(f.parent)
	record.SenderName = f.childminder.Session.Membership.DisplayName

	stored := apitest.DecodeResult[oapi.Message](pushMessage(f.parent, record))

	assert.Equal(t, f.parent.Session.Membership.DisplayName, stored.SenderName)
}

func TestCreateMessage_RejectsBlankTextWithoutPhoto(t *testing.T) {
	f := newFixture(t)
	record := f.newMessage(f.parent)
	record.Text = " \n "

	pushMessage(f.parent, record).RequireRejected(oapi.ErrorCodeInvalidRequest)
}

func TestCreateMessage_AcceptsPhotoWithoutText(t *testing.T) {
	f := newFixture(t)
	record := f.newMessage(f.childminder)
	record.Text, record.PhotoID = "", new(uuid.New())

	pushMessage(f.childminder, record).RequireApplied()
}

func TestCreateMessage_ReplacesFutureTime(t *testing.T) {
	f := newFixture(t)
	record := f.newMessage(f.parent)
	record.SentAt = apitest.ParseTimestamp("2030-01-01T00:00:00Z")

	stored := apitest.DecodeResult[oapi.Message](pushMessage(f.parent, record))

	assert.Equal(t, "2027-01-11", stored.SentAt.Format(time.DateOnly))
}

func TestChangeMessage_IsForbidden(t *testing.T) {
	f := newFixture(t)
	sent := f.sendMessage(f.parent)

	for _, client := range []*apitest.Client{f.parent, f.childminder} {
		client.Update("message", sent.ID, apitest.Fields{"text": "Edited"}).RequireRejected(oapi.ErrorCodeForbidden)
		client.Delete("message", sent.ID).RequireRejected(oapi.ErrorCodeForbidden)
	}
}

func TestDeleteChild_DeletesThread(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.parent)
	f.createReadMark(f.parent, 1)

	f.childminder.Delete("child", f.child.ID).RequireApplied()

	assert.Empty(t, f.childminder.Pull().ListIDs("message"))
}

func TestUpdateReadMark_NeverMovesBackward(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)
	f.sendMessage(f.childminder)
	mark := f.createReadMark(f.parent, 2)

	updated := apitest.DecodeResult[oapi.ReadMark](f.parent.Update("readMark", mark.ID, apitest.Fields{"sequence": 1}))

	assert.Equal(t, int64(2), updated.Sequence)
}

func TestCreateReadMark_StopsAtLastMessage(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)

	assert.Equal(t, int64(1), f.createReadMark(f.parent, 99).Sequence)
}

func TestCreateReadMark_AcceptsOneFromEachDevice(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.childminder)

	f.createReadMark(f.parent, 1)
	f.createReadMark(f.parent, 1)

	assert.Len(t, f.childminder.Pull().ListIDs("readMark"), 2)
}

func TestUpdateReadMark_RejectsAnotherUsersMark(t *testing.T) {
	f := newFixture(t)
	f.sendMessage(f.parent)
	mark := f.createReadMark(f.childminder, 0)

	f.parent.Update("readMark", mark.ID, apitest.Fields{"sequence": 1}).RequireRejected(oapi.ErrorCodeFieldForbidden)
}

package observation_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

var feedbackEntities = []string{"comment", "acknowledgement"}

func (f fixture) newFeedback(entity string, author *apitest.Client) apitest.Fields {
	fields := apitest.Fields{
		"childId": f.observation.ChildID, "observationId": f.observation.ID, "createdAt": apitest.ParseTimestamp(apitest.StartTime),
		"authorUserId": author.Session.User.ID, "authorName": author.Session.Membership.DisplayName,
	}
	if entity == "comment" {
		fields["text"] = "Lovely!"
	}
	return fields
}

func (f fixture) createFeedback(entity string, author *apitest.Client) uuid.UUID {
	id := uuid.New()
	author.Create(entity, id, f.newFeedback(entity, author)).RequireApplied()
	return id
}

// runForEachEntity runs test for a comment and for an acknowledgement, each on a new shared observation.
func runForEachEntity(t *testing.T, test func(t *testing.T, f fixture, entity string)) {
	for _, entity := range feedbackEntities {
		t.Run(entity, func(t *testing.T) { test(t, newFixture(t, oapi.ObservationStatusShared), entity) })
	}
}

func TestFeedback_ReachesChildminder(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, f fixture, entity string) {
		id := f.createFeedback(entity, f.parent)

		assert.Equal(t, []uuid.UUID{id}, f.childminder.Pull().ListIDs(entity))
	})
}

func TestFeedback_IsRemovedFromParentOnUnshare(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, f fixture, entity string) {
		id := f.createFeedback(entity, f.parent)
		cursor := f.parent.Pull().Cursor

		f.setStatus(oapi.ObservationStatusDraft)

		changes := f.parent.PullSince(cursor)
		assert.Equal(t, []uuid.UUID{f.observation.ID}, changes.ListRemovedIDs("observation"))
		assert.Equal(t, []uuid.UUID{id}, changes.ListRemovedIDs(entity))
	})
}

func TestFeedback_ReturnsWhenSharedAgain(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, f fixture, entity string) {
		id := f.createFeedback(entity, f.parent)
		f.setStatus(oapi.ObservationStatusDraft)

		f.setStatus(oapi.ObservationStatusShared)

		assert.Equal(t, []uuid.UUID{id}, f.parent.Pull().ListIDs(entity))
	})
}

func TestFeedback_IsDeletedWithObservation(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, f fixture, entity string) {
		f.createFeedback(entity, f.parent)
		f.setStatus(oapi.ObservationStatusDraft)

		f.childminder.Delete("observation", f.observation.ID).RequireApplied()

		assert.Empty(t, f.childminder.Pull().ListIDs(entity))
	})
}

func TestFeedback_RefusesForgedAuthorID(t *testing.T) {
	runForEachEntity(t, func(_ *testing.T, f fixture, entity string) {
		f.parent.Create(entity, uuid.New(), f.newFeedback(entity, f.childminder)).RequireRejected(oapi.ErrorCodeFieldForbidden)
	})
}

func TestFeedback_ReplacesForgedAuthorName(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, f fixture, entity string) {
		fields := f.newFeedback(entity, f.parent)
		fields["authorName"] = f.childminder.Session.Membership.DisplayName

		stored := apitest.DecodeResult[apitest.Fields](f.parent.Create(entity, uuid.New(), fields))

		assert.Equal(t, f.parent.Session.Membership.DisplayName, stored["authorName"])
	})
}

func TestFeedback_RefusesParentOnDraft(t *testing.T) {
	runForEachEntity(t, func(_ *testing.T, f fixture, entity string) {
		f.setStatus(oapi.ObservationStatusDraft)

		f.parent.Create(entity, uuid.New(), f.newFeedback(entity, f.parent)).RequireRejected(oapi.ErrorCodeNotFound)
	})
}

func TestFeedback_RefusesAnotherFamily(t *testing.T) {
	runForEachEntity(t, func(_ *testing.T, f fixture, entity string) {
		otherChild := f.childminder.CreateChild()
		otherParent := f.childminder.CreateParent(otherChild.ID)
		fields := f.newFeedback(entity, otherParent)
		fields["childId"] = otherChild.ID

		otherParent.Create(entity, uuid.New(), fields).RequireRejected(oapi.ErrorCodeNotFound)
	})
}

func TestComment_AnswerReachesParent(t *testing.T) {
	f := newFixture(t, oapi.ObservationStatusShared)

	id := f.createFeedback("comment", f.childminder)

	assert.Equal(t, []uuid.UUID{id}, f.parent.Pull().ListIDs("comment"))
}

func TestAcknowledgement_IsStoredOnceForTwoDevices(t *testing.T) {
	f := newFixture(t, oapi.ObservationStatusShared)
	id := f.createFeedback("acknowledgement", f.parent)

	f.parent.Create("acknowledgement", id, f.newFeedback("acknowledgement", f.parent)).RequireApplied()

	assert.Equal(t, []uuid.UUID{id}, f.childminder.Pull().ListIDs("acknowledgement"))
}

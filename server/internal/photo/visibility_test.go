package photo_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestDownload_ServesFamilyWithoutCaching(t *testing.T) {
	f := newUploadedFixture(t)

	response := f.childminder.CreateParent(f.child.ID).Get(f.photoPath).RequireStatus(http.StatusOK)

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestDownload_RequiresToken(t *testing.T) {
	f := newUploadedFixture(t)

	f.childminder.Server.NewClient().Get(f.photoPath).RequireError(http.StatusUnauthorized, oapi.ErrorCodeUnauthenticated)
}

func TestDownload_HidesPhotoFromAnotherFamily(t *testing.T) {
	f := newUploadedFixture(t)
	otherParent := f.childminder.CreateParent(f.childminder.CreateChild().ID)

	otherParent.Get(f.photoPath).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestDownload_HidesPhotoFromAnotherSetting(t *testing.T) {
	f := newUploadedFixture(t)

	f.childminder.Server.CreateChildminder().Get(f.photoPath).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestDownload_RefusesRevokedParent(t *testing.T) {
	f := newUploadedFixture(t)
	guardian := f.childminder.CreateGuardian(f.child.ID)
	parent := f.childminder.JoinGuardian(guardian, f.childminder.Server.SignUp())

	f.childminder.Post("/auth/revoke-invite", oapi.GuardianReference{GuardianID: guardian.ID}).RequireStatus(http.StatusOK)

	parent.Get(f.photoPath).RequireError(http.StatusUnauthorized, oapi.ErrorCodeMembershipRevoked)
}

func TestVisibility_RemovesHiddenPhotoFromParentOnly(t *testing.T) {
	cases := map[string]func(f fixture){
		"unshare":           func(f fixture) { f.updateObservation(apitest.Fields{"status": "draft"}) },
		"withdrawn consent": func(f fixture) { f.setConsent(false) },
	}
	for name, hidePhoto := range cases {
		t.Run(name, func(t *testing.T) {
			f := newUploadedFixture(t)
			parent := f.childminder.CreateParent(f.child.ID)
			cursor := parent.Pull().Cursor

			hidePhoto(f)

			assert.Equal(t, []uuid.UUID{f.photoID}, parent.PullSince(cursor).ListRemovedIDs("photo"))
			parent.Get(f.photoPath).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
			f.childminder.Get(f.photoPath).RequireStatus(http.StatusOK)
		})
	}
}

func TestVisibility_RestoredConsentShowsPhotoAgain(t *testing.T) {
	f := newUploadedFixture(t)
	f.setConsent(false)

	f.setConsent(true)

	f.childminder.CreateParent(f.child.ID).Get(f.photoPath).RequireStatus(http.StatusOK)
}

func TestVisibility_RestoredConsentKeepsDraftPhotoHidden(t *testing.T) {
	f := newUploadedFixture(t)
	f.updateObservation(apitest.Fields{"status": "draft"})
	f.setConsent(false)

	f.setConsent(true)

	f.childminder.CreateParent(f.child.ID).Get(f.photoPath).RequireError(http.StatusNotFound, oapi.ErrorCodeNotFound)
}

func TestDelete_RemovesFiles(t *testing.T) {
	cases := map[string]func(f fixture){
		"owner stops listing it": func(f fixture) { f.updateObservation(apitest.Fields{"photoIds": []uuid.UUID{}}) },
		"photo is deleted":       func(f fixture) { f.childminder.Delete("photo", f.photoID).RequireApplied() },
		"child is deleted":       func(f fixture) { f.childminder.Delete("child", f.child.ID).RequireApplied() },
		"owner is deleted": func(f fixture) {
			f.updateObservation(apitest.Fields{"status": "draft"})
			f.childminder.Delete("observation", f.observation.ID).RequireApplied()
		},
	}
	for name, deletePhoto := range cases {
		t.Run(name, func(t *testing.T) {
			f := newUploadedFixture(t)
			require.Equal(t, 2, f.countFiles())

			deletePhoto(f)

			assert.Empty(t, f.childminder.Pull().ListIDs("photo"))
			assert.Zero(t, f.countFiles())
		})
	}
}

func TestDelete_RefusesParent(t *testing.T) {
	f := newUploadedFixture(t)

	f.childminder.CreateParent(f.child.ID).Delete("photo", f.photoID).RequireRejected(oapi.ErrorCodeForbidden)
}

func TestRetryFileDeletions_FinishesInterruptedDeletion(t *testing.T) {
	f := newUploadedFixture(t)
	db := f.childminder.Server.App.DB
	require.NoError(t, db.Exec("INSERT INTO photo_deletions SELECT setting_id, id FROM photos").Error)
	require.NoError(t, db.Exec("DELETE FROM photos").Error)

	f.childminder.Server.RunPeriodicJobs()

	assert.Zero(t, f.countFiles())
}

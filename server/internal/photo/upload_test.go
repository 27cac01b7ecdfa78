package photo_test

import (
	"image"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func TestUpload_AppliesOrientation(t *testing.T) {
	f := newFixture(t)

	f.uploadFile(encodeTaggedJPEG(t)).RequireStatus(http.StatusOK)

	served := f.downloadImage(oapi.PhotoSizeFull)
	assert.Equal(t, image.Pt(32, 64), served.Bounds().Size())
	assert.Greater(t, getBrightness(served, 16, 8), uint8(240), "the left half becomes the top half")
	assert.Less(t, getBrightness(served, 16, 56), uint8(15))
}

func TestUpload_RemovesGPSTags(t *testing.T) {
	f := newFixture(t)

	f.uploadFile(encodeTaggedJPEG(t)).RequireStatus(http.StatusOK)

	for _, size := range []string{"full", "thumbnail"} {
		served := f.childminder.Get(f.photoPath + "?size=" + size).RequireStatus(http.StatusOK)
		assert.NotContains(t, string(served.Body), "Exif")
	}
}

func TestUpload_LimitsSideLengthOfEachSize(t *testing.T) {
	f := newFixture(t)

	f.uploadFile(encodePNG(t, image.NewGray(image.Rect(0, 0, 4096, 128)))).RequireStatus(http.StatusOK)

	assert.Equal(t, image.Pt(2048, 64), f.downloadImage(oapi.PhotoSizeFull).Bounds().Size())
	assert.Equal(t, image.Pt(800, 25), f.downloadImage(oapi.PhotoSizeThumbnail).Bounds().Size())
}

func TestUpload_KeepsOnePixelOfVeryNarrowImage(t *testing.T) {
	f := newFixture(t)

	f.uploadFile(encodePNG(t, image.NewGray(image.Rect(0, 0, 5000, 1)))).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.downloadImage(oapi.PhotoSizeThumbnail).Bounds().Dy())
}

func TestUpload_ReplacesTransparencyWithWhite(t *testing.T) {
	f := newFixture(t)

	f.uploadFile(encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)))).RequireStatus(http.StatusOK)

	assert.Equal(t, uint8(255), getBrightness(f.downloadImage(oapi.PhotoSizeFull), 4, 4))
}

func TestUpload_RefusesInvalidFileAndKeepsNote(t *testing.T) {
	taggedJPEG := encodeTaggedJPEG(t)
	cases := map[string]struct {
		data           []byte
		expectedStatus int
		expectedCode   oapi.ErrorCode
	}{
		"text":           {[]byte("not an image"), http.StatusUnsupportedMediaType, oapi.ErrorCodePhotoUnsupported},
		"empty file":     {nil, http.StatusUnsupportedMediaType, oapi.ErrorCodePhotoUnsupported},
		"GIF":            {[]byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"), http.StatusUnsupportedMediaType, oapi.ErrorCodePhotoUnsupported},
		"truncated JPEG": {taggedJPEG[:len(taggedJPEG)-30], http.StatusUnsupportedMediaType, oapi.ErrorCodePhotoUnsupported},
		"41 megapixels":  {encodePNGHeader(t, 8200, 5000), http.StatusRequestEntityTooLarge, oapi.ErrorCodePhotoTooLarge},
		"over 10 MB":     {make([]byte, 10<<20+1), http.StatusRequestEntityTooLarge, oapi.ErrorCodeRequestTooLarge},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			response := f.uploadFile(testCase.data)

			response.RequireError(testCase.expectedStatus, testCase.expectedCode)
			assert.Equal(t, f.observation, apitest.GetRecord[oapi.Observation](f.childminder, "observation", f.observation.ID))
			assert.Zero(t, f.countFiles())
		})
	}
}

func TestUpload_RefusesSeventhPhoto(t *testing.T) {
	f := newFixture(t)
	f.updateObservation(apitest.Fields{"photoIds": []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New(), uuid.New()}})

	f.uploadPhoto(f.childminder).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodePhotoLimitReached)
}

func TestUpload_RefusesPhotoThatOwnerDoesNotList(t *testing.T) {
	f := newFixture(t)

	response := f.childminder.UploadPhoto(oapi.PhotoOwnerEntityObservation, f.observation.ID, uuid.New())

	response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeInvalidRequest)
}

func TestUpload_RefusesObservationPhotoWithoutConsent(t *testing.T) {
	f := newFixture(t)
	f.setConsent(false)

	f.uploadPhoto(f.childminder).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodePhotoConsentRequired)
}

func TestUpload_RefusesMessagePhotoWithoutConsent(t *testing.T) {
	f := newFixture(t)
	f.setConsent(false)
	photoID := uuid.New()
	message := createMessage(f.childminder, f.child.ID, photoID)

	response := f.childminder.UploadPhoto(oapi.PhotoOwnerEntityMessage, message.ID, photoID)

	response.RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodePhotoConsentRequired)
}

func TestUpload_RetryKeepsFirstFile(t *testing.T) {
	f := newUploadedFixture(t)

	changes := apitest.DecodeResponse[oapi.ChangedRecords](f.uploadFile(encodeTaggedJPEG(t)))

	assert.Equal(t, f.photoID, changes.Records[0].ID)
	assert.Equal(t, image.Pt(40, 30), f.downloadImage(oapi.PhotoSizeFull).Bounds().Size())
}

func TestUpload_RefusesParentForObservation(t *testing.T) {
	f := newFixture(t)

	f.uploadPhoto(f.childminder.CreateParent(f.child.ID)).RequireError(http.StatusForbidden, oapi.ErrorCodeForbidden)
}

func TestUpload_AcceptsParentForOwnMessage(t *testing.T) {
	f := newFixture(t)
	parent, photoID := f.childminder.CreateParent(f.child.ID), uuid.New()
	message := createMessage(parent, f.child.ID, photoID)

	parent.UploadPhoto(oapi.PhotoOwnerEntityMessage, message.ID, photoID).RequireStatus(http.StatusOK)

	f.childminder.Get("/photos/" + photoID.String()).RequireStatus(http.StatusOK)
}

func TestUpload_RefusesIDOfAnotherOwnersPhoto(t *testing.T) {
	f := newUploadedFixture(t)
	parent := f.childminder.CreateParent(f.child.ID)
	message := createMessage(parent, f.child.ID, f.photoID)

	response := parent.UploadPhoto(oapi.PhotoOwnerEntityMessage, message.ID, f.photoID)

	response.RequireError(http.StatusConflict, oapi.ErrorCodeRecordExists)
}

func TestUpload_RefusesDeletedPhoto(t *testing.T) {
	f := newUploadedFixture(t)
	f.childminder.Delete("photo", f.photoID).RequireApplied()

	f.uploadPhoto(f.childminder).RequireError(http.StatusUnprocessableEntity, oapi.ErrorCodeRecordDeleted)
}

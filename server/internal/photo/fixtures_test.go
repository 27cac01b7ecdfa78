package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/photo"
)

func TestMain(m *testing.M) {
	apitest.RunTests(m)
}

// fixture is a shared observation that lists one photo, which has not been uploaded.
type fixture struct {
	t           *testing.T
	childminder *apitest.Client
	child       oapi.Child
	observation oapi.Observation
	photoID     uuid.UUID
	photoPath   string
}

func newFixture(t *testing.T) fixture {
	f := fixture{t: t, childminder: apitest.NewServer(t).CreateChildminder(), photoID: uuid.New()}
	f.child = f.childminder.CreateChild()
	f.observation = f.childminder.CreateObservation(f.child.ID, oapi.ObservationStatusShared, f.photoID)
	f.photoPath = "/photos/" + f.photoID.String()
	return f
}

func newUploadedFixture(t *testing.T) fixture {
	f := newFixture(t)
	f.uploadPhoto(f.childminder).RequireStatus(http.StatusOK)
	return f
}

func (f fixture) uploadPhoto(client *apitest.Client) *apitest.Response {
	return client.UploadPhoto(oapi.PhotoOwnerEntityObservation, f.observation.ID, f.photoID)
}

func (f fixture) uploadFile(data []byte) *apitest.Response {
	return f.childminder.UploadFile(oapi.PhotoOwnerEntityObservation, f.observation.ID, f.photoID, data)
}

func (f fixture) downloadImage(size oapi.PhotoSize) image.Image {
	response := f.childminder.Get(f.photoPath + "?size=" + string(size)).RequireStatus(http.StatusOK)
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(f.t, err)
	return decoded
}

func (f fixture) setConsent(hasConsent bool) {
	f.childminder.Update("child", f.child.ID, apitest.Fields{"photoConsent": hasConsent}).RequireApplied()
}

func (f fixture) updateObservation(fields apitest.Fields) {
	f.childminder.Update("observation", f.observation.ID, fields).RequireApplied()
}

func (f fixture) countFiles() int {
	fileCount := 0
	for _, size := range []oapi.PhotoSize{oapi.PhotoSizeFull, oapi.PhotoSizeThumbnail} {
		exists, err := f.childminder.Server.App.Bucket.Exists(f.t.Context(), photo.GetKey(f.childminder.GetSettingID(), f.photoID, size))
		require.NoError(f.t, err)
		if exists {
			fileCount++
		}
	}
	return fileCount
}

func createMessage(sender *apitest.Client, childID, photoID uuid.UUID) oapi.Message {
	record := oapi.Message{
		ID: uuid.New(), ChildID: childID, SenderUserID: sender.Session.User.ID, SenderName: "Sender", Text: "Look!",
		PhotoID: &photoID, SentAt: apitest.ParseTimestamp(apitest.StartTime),
	}
	return apitest.DecodeResult[oapi.Message](sender.Create("message", record.ID, record))
}

func encodePNG(t *testing.T, source image.Image) []byte {
	var data bytes.Buffer
	require.NoError(t, png.Encode(&data, source))
	return data.Bytes()
}

// encodePNGHeader returns a tiny PNG whose header declares other dimensions.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	data := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

// encodeTaggedJPEG returns 64 x 32 pixels, white on the left and black on the right, with orientation 6 and a GPS position.
func encodeTaggedJPEG(t *testing.T) []byte {
	pixels := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(pixels, image.Rect(0, 0, 32, 32), image.White, image.Point{}, draw.Src)
	var data bytes.Buffer
	require.NoError(t, jpeg.Encode(&data, pixels, nil))

	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"),
		[]byte{0, 2}, // IFD0 has two entries.
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, 6, 0, 0},  // Orientation is 6.
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38}, // The GPS IFD is at offset 38.
		[]byte{0, 0, 0, 0},
		[]byte{0, 2}, // The GPS IFD has two entries.
		[]byte{0, 1, 0, 2, 0, 0, 0, 2, 'N', 0, 0, 0}, // GPSLatitudeRef is north.
		[]byte{0, 2, 0, 5, 0, 0, 0, 3, 0, 0, 0, 68},  // GPSLatitude is at offset 68.
		[]byte{0, 0, 0, 0},
		[]byte{0, 0, 0, 51, 0, 0, 0, 1, 0, 0, 0, 27, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 1},
	)
	segmentHeader := []byte{0xff, 0xe1, 0, byte(len(exif) + 2)}
	return slices.Concat(data.Bytes()[:2], segmentHeader, exif, data.Bytes()[2:])
}

func getBrightness(source image.Image, x, y int) uint8 {
	gray, _ := color.GrayModel.Convert(source.At(x, y)).(color.Gray)
	return gray.Y
}

package apitest

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
)

// NewObservation returns a valid observation that lists photoIDs.
func NewObservation(childID uuid.UUID, status oapi.ObservationStatus, photoIDs ...uuid.UUID) oapi.Observation {
	return oapi.Observation{
		ID: uuid.New(), ChildID: childID, Date: "2027-01-11", Note: "Built a tower of nine blocks.", Areas: []string{"Mathematics"},
		PhotoIds: append([]uuid.UUID{}, photoIDs...), Status: status, CreatedAt: ParseTimestamp(StartTime),
	}
}

// CreateObservation stores NewObservation. It uploads no photo.
func (c *Client) CreateObservation(childID uuid.UUID, status oapi.ObservationStatus, photoIDs ...uuid.UUID) oapi.Observation {
	c.T.Helper()
	record := NewObservation(childID, status, photoIDs...)
	return DecodeResult[oapi.Observation](c.Create("observation", record.ID, record))
}

// UploadFile sends data as a photo of the owner.
func (c *Client) UploadFile(ownerEntity oapi.PhotoOwnerEntity, ownerID, photoID uuid.UUID, data []byte) *Response {
	c.T.Helper()
	path := fmt.Sprintf("/photos?id=%s&ownerEntity=%s&ownerId=%s", photoID, ownerEntity, ownerID)
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {"application/octet-stream"}}, data)
}

// UploadPhoto sends a valid JPEG of 40 x 30 pixels as a photo of the owner.
func (c *Client) UploadPhoto(ownerEntity oapi.PhotoOwnerEntity, ownerID, photoID uuid.UUID) *Response {
	c.T.Helper()
	var data bytes.Buffer
	require.NoError(c.T, jpeg.Encode(&data, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return c.UploadFile(ownerEntity, ownerID, photoID, data.Bytes())
}

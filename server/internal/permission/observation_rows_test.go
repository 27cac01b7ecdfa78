package permission_test

import (
	"net/http"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func (f fixture) createPhoto(status oapi.ObservationStatus) uuid.UUID {
	photoID := uuid.New()
	owner := f.childminder.CreateObservation(f.child.ID, status, photoID)
	f.childminder.UploadPhoto(oapi.PhotoOwnerEntityObservation, owner.ID, photoID).RequireStatus(http.StatusOK)
	return photoID
}

// createAsParent stores fields as a new record of f.child, written by f.parent.
func (f fixture) createAsParent(entity string, fields apitest.Fields) uuid.UUID {
	id := uuid.New()
	fields["childId"] = f.child.ID
	f.parent.Create(entity, id, fields).RequireApplied()
	return id
}

func (f fixture) newFeedbackFields() apitest.Fields {
	return apitest.Fields{
		"observationId": f.childminder.CreateObservation(f.child.ID, oapi.ObservationStatusShared).ID,
		"authorUserId":  f.parent.Session.User.ID, "authorName": "Priya", "createdAt": apitest.StartTime,
	}
}

func init() {
	registerRoutes(
		routeRow{
			route:    "POST /photos",
			expected: statuses{http.StatusNotFound, http.StatusNotFound, http.StatusForbidden, http.StatusForbidden, http.StatusOK},
			arrange: func(f fixture) sender {
				owner := f.childminder.CreateObservation(f.child.ID, oapi.ObservationStatusShared, uuid.New())
				return func(client *apitest.Client) *apitest.Response {
					return client.UploadPhoto(oapi.PhotoOwnerEntityObservation, owner.ID, owner.PhotoIds[0])
				}
			},
		},
		routeRow{
			route: "GET /photos/{id}", expected: familyRecord,
			arrange: func(f fixture) sender {
				return sendGet("/photos/" + f.createPhoto(oapi.ObservationStatusShared).String())
			},
		},
		routeRow{
			route: "GET /photos/{id}", expected: hiddenRecord,
			arrange: func(f fixture) sender {
				return sendGet("/photos/" + f.createPhoto(oapi.ObservationStatusDraft).String())
			},
		},
	)
	registerEntities(
		entityRow{
			entity: "observation", state: "draft",
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateObservation(f.child.ID, oapi.ObservationStatusDraft).ID
			},
		},
		entityRow{
			entity: "observation", state: "shared", readers: family,
			create: func(f fixture) uuid.UUID {
				return f.childminder.CreateObservation(f.child.ID, oapi.ObservationStatusShared).ID
			},
		},
		entityRow{
			entity: "photo", state: "draft",
			create: func(f fixture) uuid.UUID { return f.createPhoto(oapi.ObservationStatusDraft) },
		},
		entityRow{
			entity: "photo", state: "shared", readers: family,
			create: func(f fixture) uuid.UUID { return f.createPhoto(oapi.ObservationStatusShared) },
		},
		entityRow{
			entity: "comment", readers: family, parentCreates: true,
			create: func(f fixture) uuid.UUID {
				fields := f.newFeedbackFields()
				fields["text"] = "Lovely!"
				return f.createAsParent("comment", fields)
			},
		},
		entityRow{
			entity: "acknowledgement", readers: family, parentCreates: true,
			create: func(f fixture) uuid.UUID { return f.createAsParent("acknowledgement", f.newFeedbackFields()) },
		},
	)
}

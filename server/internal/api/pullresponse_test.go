package api

import (
	"encoding/json"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
)

func TestPullResponse_EqualsGeneratedEncoding(t *testing.T) {
	page := oapi.PullResponse{Cursor: "abc", HasMore: true, TotalCount: new(2), Records: []oapi.SyncRecord{
		{Entity: "message", ID: uuid.New(), Revision: 7, Fields: json.RawMessage(`{"text":"\"records\":[ 100% £"}`)},
		{Entity: "child", ID: uuid.New(), Revision: 8},
	}}
	expected, actual := httptest.NewRecorder(), httptest.NewRecorder()
	require.NoError(t, oapi.PullChanges200JSONResponse(page).VisitPullChangesResponse(expected))

	require.NoError(t, pullResponse(page).VisitPullChangesResponse(actual))

	require.JSONEq(t, expected.Body.String(), actual.Body.String())
}

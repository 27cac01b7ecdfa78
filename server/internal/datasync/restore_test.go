package datasync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/changelog"
)

func TestPull_ReportsRevisionOfRestoredBackup(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	child := apitest.NewChild()
	backupRevision := childminder.Create("child", child.ID, child).RequireApplied().Record.Revision
	cursor := childminder.Pull().Cursor
	require.NoError(t, changelog.RotateEpoch(server.App.DB))
	childminder.CreateChild()

	assert.Equal(t, &backupRevision, childminder.PullPage(cursor).BackupRevision)
}

func TestPull_ReportsNoSurvivingRevisionAfterTwoRestores(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	cursor := childminder.Pull().Cursor
	require.NoError(t, changelog.RotateEpoch(server.App.DB))
	require.NoError(t, changelog.RotateEpoch(server.App.DB))

	assert.Equal(t, new(int64(0)), childminder.PullPage(cursor).BackupRevision)
}

func TestPush_RefusesCursorFromBeforeRestore(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	cursor := childminder.Pull().Cursor
	require.NoError(t, changelog.RotateEpoch(server.App.DB))
	child := apitest.NewChild()
	mutation := childminder.NewMutation(oapi.MutationOperationCreate, "child", child.ID, child)

	response := childminder.Post("/sync", oapi.PushRequest{Cursor: &cursor, Mutations: []oapi.Mutation{mutation}})

	response.RequireError(http.StatusConflict, oapi.ErrorCodeDatabaseRestored)
	assert.Empty(t, childminder.Pull().ListIDs("child"))
}

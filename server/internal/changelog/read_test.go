package changelog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/apitest"
	"wellies/server/internal/changelog"
)

const insertChangesSQL = `
	INSERT INTO changes (setting_id, entity, record_id, revision, fields)
	SELECT id, 'diaryEntry', gen_random_uuid(), revision, '{}' FROM settings, generate_series(1, 5000)`

func TestMain(m *testing.M) { apitest.RunTests(m) }

func TestIsAnyDeleted_DoesNotReadCurrentRecords(t *testing.T) {
	server := apitest.NewServer(t, apitest.UseGenericPlans)
	settingID := server.CreateChildminder().GetSettingID()
	require.NoError(t, server.App.DB.Exec(insertChangesSQL).Error)

	blockCount := server.CountBlockReads("changes", func() {
		_, err := changelog.IsAnyDeleted(server.App.DB, settingID, []uuid.UUID{uuid.New(), uuid.New()})
		require.NoError(t, err)
	})

	assert.Less(t, blockCount, 20)
}

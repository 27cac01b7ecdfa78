package migrations_test

import (
	"context"
	_ "embed"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/localenv"
	"wellies/server/migrations"
)

// The last migration of release 1.0.0, and two values in its rows.
const (
	releaseVersion    = 15
	childminderEmail  = "f1202c24-51bd-4e69-b218-0a8f07a16466@example.test"
	appliedMutationID = "9d00572b-bcab-4aa5-ac07-b610137cfbec"
)

//go:embed testdata/release_1.0.0.sql
var insertReleaseRowsSQL string

func TestMain(m *testing.M) { apitest.RunTests(m) }

// newReleaseServer returns a server on a database that has the schema and rows of the release.
func newReleaseServer(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t).StartPeer(func(cfg *config.Config) {
		databaseURL, err := apitest.GenerateDatabaseURL()
		require.NoError(t, err)
		require.NoError(t, localenv.CreateDatabase(t.Context(), databaseURL))
		t.Cleanup(func() { assert.NoError(t, localenv.DropDatabase(context.Background(), databaseURL)) })
		cfg.Database.URL = databaseURL
	})
	pool, err := server.App.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), releaseVersion)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), insertReleaseRowsSQL)
	require.NoError(t, err)
	return server
}

func migrateAndLogIn(server *apitest.Server) *apitest.Client {
	require.NoError(server.T, database.Migrate(server.T.Context(), server.App.DB))
	client := server.NewClient()
	return client.WithSession(client.Post("/auth/login", oapi.Credentials{Email: childminderEmail, Password: apitest.Password}))
}

func listIDs(t *testing.T, query *gorm.DB) []uuid.UUID {
	var ids []uuid.UUID
	require.NoError(t, query.Order("id").Pluck("id", &ids).Error)
	return ids
}

func TestMigrate_KeepsRowsOfEveryEntity(t *testing.T) {
	server := newReleaseServer(t)
	tables, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	expectedIDsByTable := map[string][]uuid.UUID{}
	for _, entityName := range server.App.Store.ListEntities() {
		if table := server.App.Store.GetTableName(entityName); slices.Contains(tables, table) {
			expectedIDsByTable[table] = listIDs(t, server.App.DB.Table(table))
		}
	}

	migrateAndLogIn(server)

	for table, expectedIDs := range expectedIDsByTable {
		require.NotEmpty(t, expectedIDs, table)
		assert.Equal(t, expectedIDs, listIDs(t, server.App.DB.Table(table)), table)
	}
}

func TestMigrate_KeepsEveryRecordPullable(t *testing.T) {
	server := newReleaseServer(t)
	var expectedFields []string
	require.NoError(t, server.App.DB.Raw(`
		SELECT fields FROM changes JOIN setting_details USING (setting_id) JOIN users ON users.id = owner_user_id
		WHERE email = ? AND fields IS NOT NULL`, childminderEmail).Scan(&expectedFields).Error)

	childminder := migrateAndLogIn(server)

	var pulledFields []string
	for _, record := range childminder.Pull().Records {
		pulledFields = append(pulledFields, string(record.Fields))
	}
	assert.ElementsMatch(t, expectedFields, pulledFields)
}

func TestMigrate_KeepsRecordsExportable(t *testing.T) {
	childminder := migrateAndLogIn(newReleaseServer(t))

	childminder.Get("/export.zip").RequireStatus(http.StatusOK)
}

func TestMigrate_KeepsAppliedMutationFromApplyingAgain(t *testing.T) {
	childminder := migrateAndLogIn(newReleaseServer(t))
	record := apitest.NewChild()
	mutation := childminder.NewMutation(oapi.MutationOperationCreate, "child", record.ID, record)
	mutation.MutationID = uuid.MustParse(appliedMutationID)

	childminder.Push(mutation)[0].RequireApplied()

	assert.NotContains(t, childminder.Pull().ListIDs("child"), record.ID)
}

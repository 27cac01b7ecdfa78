// Package apitest runs the real server on PostgreSQL, Redis and an SMTP sink for tests.
//
// A test package declares `func TestMain(m *testing.M) { apitest.RunTests(m) }`, and each test starts
// with apitest.NewServer(t).
package apitest

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/localenv"
)

// Every other table is emptied by a cascade from settings or users.
const resetDatabaseSQL = `
	DELETE FROM settings; DELETE FROM users;
	DELETE FROM revoked_memberships; DELETE FROM failed_attempts; DELETE FROM pending_erasures`

// databasePool assigns each running test a database of its own, and reuses it for later tests.
type databasePool struct {
	mutex       sync.Mutex
	isActive    bool
	createdURLs []string
	idleURLs    []string
}

var databases databasePool

// RunTests runs the package's tests and then drops the databases that they used.
func RunTests(m *testing.M) {
	slog.SetLogLoggerLevel(slog.LevelError)
	ctx := context.Background()
	databases.isActive = true
	exitOnError(localenv.CheckRedis(ctx, localenv.GetVariables()["REDIS_URL"]))
	firstURL, err := databases.acquireURL(ctx)
	if err == nil {
		databases.releaseURL(firstURL)
		m.Run()
	}
	for _, databaseURL := range databases.createdURLs {
		exitOnError(localenv.DropDatabase(ctx, databaseURL))
	}
	exitOnError(err)
}

func exitOnError(err error) {
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

// acquireDatabase returns the URL of a migrated database, which belongs to t until it ends.
func acquireDatabase(t testing.TB) string {
	require.True(t, databases.isActive, "the package needs a TestMain that calls apitest.RunTests")
	databaseURL, err := databases.acquireURL(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { databases.releaseURL(databaseURL) })
	return databaseURL
}

func (p *databasePool) acquireURL(ctx context.Context) (string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if lastIndex := len(p.idleURLs) - 1; lastIndex >= 0 {
		databaseURL := p.idleURLs[lastIndex]
		p.idleURLs = p.idleURLs[:lastIndex]
		return databaseURL, nil
	}

	databaseURL, err := GenerateDatabaseURL()
	if err != nil {
		return "", err
	}
	if err := localenv.CreateDatabase(ctx, databaseURL); err != nil {
		return "", err
	}
	p.createdURLs = append(p.createdURLs, databaseURL)
	return databaseURL, migrateDatabase(ctx, databaseURL)
}

func (p *databasePool) releaseURL(databaseURL string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.idleURLs = append(p.idleURLs, databaseURL)
}

func migrateDatabase(ctx context.Context, databaseURL string) error {
	db, err := database.Open(ctx, config.Database{URL: databaseURL, MaxConnections: 2})
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

// GenerateDatabaseURL returns DATABASE_URL with an unused database name.
func GenerateDatabaseURL() (string, error) {
	databaseURL, err := url.Parse(localenv.GetVariables()["DATABASE_URL"])
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + generateName()
	return databaseURL.String(), nil
}

func generateName() string {
	return "wellies_test_" + strings.ToLower(rand.Text())
}

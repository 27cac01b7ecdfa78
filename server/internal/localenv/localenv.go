// Package localenv prepares the local PostgreSQL and Redis for the development server and the tests.
// The production binary does not import it.
package localenv

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"wellies/server/internal/database"
)

const (
	connectTimeout    = 5 * time.Second
	duplicateDatabase = "42P04"
)

// GetVariables returns the process's environment over defaults that suit a developer's machine.
func GetVariables() map[string]string {
	variables := map[string]string{
		"DATABASE_URL":             "postgres://localhost:5432/wellies_dev?sslmode=disable",
		"DATABASE_MAX_CONNECTIONS": "6",
		"REDIS_URL":                "redis://localhost:6379",
		"REDIS_NAMESPACE":          "wellies_dev",
		"SMTP_URL":                 "smtp://localhost:2525",
		"SMTP_REQUIRE_TLS":         "false",
		"MAIL_FROM":                "Wellies <hello@wellies.test>",
		"TOKEN_SECRET":             "local-token-secret-that-is-not-for-production",
		"BCRYPT_COST":              "4",
		"PHOTO_STORAGE_URL":        "file://./.photos?create_dir=true&no_tmp_dir=true",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	return variables
}

// CheckRedis returns a one-sentence error if Redis does not answer at redisURL.
func CheckRedis(ctx context.Context, redisURL string) error {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	options.DialTimeout, options.MaxRetries = connectTimeout, -1
	client := redis.NewClient(options)
	defer client.Close()
	if client.Ping(ctx).Err() != nil {
		return fmt.Errorf("cannot reach Redis at %s: start it, or set REDIS_URL to its address", options.Addr)
	}
	return nil
}

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	err := executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
	if database.HasCode(err, duplicateDatabase) {
		return nil
	}
	return err
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// executeOnServer connects to the maintenance database and runs statementFormat with the quoted database name.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	serverURL, err := url.Parse(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseName := pgx.Identifier{strings.TrimPrefix(serverURL.Path, "/")}
	serverURL.Path = "/postgres"

	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(connectCtx, serverURL.String())
	if err != nil {
		return fmt.Errorf("cannot connect to PostgreSQL at %s: start it, or set DATABASE_URL to its address and credentials",
			serverURL.Redacted())
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, databaseName.Sanitize()))
	return err
}

// Package app wires the server together. The production, development and test entry points all use it.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/redis/go-redis/v9"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for PHOTO_STORAGE_URL.
	"gorm.io/gorm"

	"wellies/server/internal/api"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/datetime"
	"wellies/server/internal/entity"
	"wellies/server/internal/job"
	"wellies/server/internal/live"
	"wellies/server/internal/mail"
)

// App holds the shared services of one server process.
type App struct {
	Config config.Config
	DB     *gorm.DB
	Redis  *redis.Client
	// Bucket stores photos. Every key starts with "<setting id>/", which account deletion relies on.
	Bucket  *blob.Bucket
	Store   *entity.Store
	Auth    *auth.Service
	Jobs    *job.Runner
	Mailer  *mail.Mailer
	Hub     *live.Hub
	Handler http.Handler
}

// New connects to PostgreSQL and builds the App. It does not need Redis to be reachable.
func New(ctx context.Context, cfg config.Config, clock datetime.Clock) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true

	a := &App{Config: cfg}
	if a.Bucket, err = blob.OpenBucket(ctx, cfg.PhotoStorageURL); err != nil {
		return nil, fmt.Errorf("open PHOTO_STORAGE_URL: %w", err)
	}
	if a.DB, err = database.Open(ctx, cfg.Database); err != nil {
		return nil, errors.Join(err, a.Bucket.Close())
	}
	a.Redis = redis.NewClient(redisOptions)
	if err := a.createServices(clock); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

func (a *App) createServices(clock datetime.Clock) (err error) {
	a.Hub = live.NewHub(a.Redis, a.Config.RedisNamespace)
	a.Jobs = job.NewRunner(a.Redis, a.Config.RedisNamespace)
	a.Store = entity.NewStore(&changelog.Log{DB: a.DB, Clock: clock, OnCommit: a.Hub.Publish})
	a.Auth = auth.NewService(a.Config, a.DB, clock, a.Hub.Publish)
	if a.Mailer, err = mail.NewMailer(a.Config, a.Store, a.Jobs); err != nil {
		return err
	}

	handlers := &api.Handlers{Store: a.Store, Auth: a.Auth}
	for _, registerFeature := range features {
		registerFeature(a, handlers)
	}
	a.Handler, err = api.NewRouter(handlers, live.Handler{Hub: a.Hub, Auth: a.Auth, Store: a.Store}, a.Config.TrustedProxies)
	return err
}

// Close releases the connections of a.
func (a *App) Close() error {
	return errors.Join(a.Bucket.Close(), a.Redis.Close(), database.Close(a.DB))
}

// Command wellies is the production server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for PHOTO_STORAGE_URL.
	"gorm.io/gorm"

	"wellies/server/internal/app"
	"wellies/server/internal/changelog"
	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/datetime"
)

const usage = `usage: wellies <command>

  serve         serve the API and run background jobs
  migrate       apply pending database migrations
  rotate-epoch  run after restoring a backup and before serving, so that devices resynchronize`

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return runServer(ctx)
	case "migrate":
		return runWithDatabase(ctx, func(db *gorm.DB) error { return database.Migrate(ctx, db) })
	case "rotate-epoch":
		return runWithDatabase(ctx, changelog.RotateEpoch)
	default:
		return errors.New(usage)
	}
}

func runServer(ctx context.Context) error {
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	application, err := app.New(ctx, cfg, datetime.GetSystemTime)
	if err != nil {
		return err
	}
	return errors.Join(application.Serve(ctx, application.Handler), application.Close())
}

func runWithDatabase(ctx context.Context, run func(db *gorm.DB) error) error {
	cfg, err := env.ParseAs[config.Database]()
	if err != nil {
		return fmt.Errorf("read configuration: %w", err)
	}
	db, err := database.Open(ctx, cfg)
	if err != nil {
		return err
	}
	return errors.Join(run(db.WithContext(ctx)), database.Close(db))
}

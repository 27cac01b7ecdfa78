// Command dev runs the server for development: local defaults, automatic migration and a settable clock.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"wellies/server/internal/app"
	"wellies/server/internal/config"
	"wellies/server/internal/database"
	"wellies/server/internal/localenv"
)

func main() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	cfg, err := config.Parse(localenv.GetVariables())
	if err != nil {
		return err
	}
	if err := localenv.CreateDatabase(ctx, cfg.Database.URL); err != nil {
		return err
	}
	if err := localenv.CheckRedis(ctx, cfg.RedisURL); err != nil {
		return err
	}

	clock := &localenv.Clock{}
	application, err := app.New(ctx, cfg, clock.GetTime)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()
	if err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}
	return application.Serve(ctx, newDevHandler(application, clock))
}

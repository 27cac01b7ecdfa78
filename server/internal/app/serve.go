package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// The read and write timeouts allow for a photo upload and an export on a slow connection.
	readTimeout     = 5 * time.Minute
	writeTimeout    = 2 * time.Hour
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
)

// Serve runs the HTTP server, the job workers and the live hub until ctx is cancelled, and then waits
// for the requests in progress. handler is a.Handler or a wrapper of it.
func (a *App) Serve(ctx context.Context, handler http.Handler) error {
	address := net.JoinHostPort(a.Config.Host, strconv.Itoa(a.Config.Port))
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on PORT %d: %w", a.Config.Port, err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error { return a.Hub.Run(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	})
	return group.Wait()
}

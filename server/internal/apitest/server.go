package apitest

import (
	"context"
	"errors"
	"net/http/httptest"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/app"
	"wellies/server/internal/config"
	"wellies/server/internal/datetime"
	"wellies/server/internal/localenv"
)

// StartTime is where each server's clock starts: Monday 11 January 2027, 18:00 in London.
const StartTime = "2027-01-11T18:00:00Z"

// Server is one server process. Its job workers do not run unless a test calls StartWorkers.
type Server struct {
	T   testing.TB
	App *app.App
	URL string

	clock    *localenv.Clock
	mailSink *mailSink
}

// NewServer starts a server on an empty database. Each configure function may change its configuration.
func NewServer(t testing.TB, configure ...func(cfg *config.Config)) *Server {
	t.Helper()
	sink := startMailSink(t)
	variables := localenv.GetVariables()
	variables["DATABASE_URL"] = acquireDatabase(t)
	variables["REDIS_NAMESPACE"] = generateName()
	variables["SMTP_URL"] = "smtp://" + sink.address
	variables["PHOTO_STORAGE_URL"] = (&url.URL{Scheme: "file", Path: t.TempDir()}).String()
	cfg, err := config.Parse(variables)
	require.NoError(t, err)

	server := &Server{T: t, clock: &localenv.Clock{}, mailSink: sink}
	server.SetTime(StartTime)
	server.start(cfg, configure)
	require.NoError(t, server.App.DB.Exec(resetDatabaseSQL).Error)
	return server
}

// StartPeer starts another server process that shares the database, Redis namespace and clock of s.
func (s *Server) StartPeer(configure ...func(cfg *config.Config)) *Server {
	peer := &Server{T: s.T, clock: s.clock, mailSink: s.mailSink}
	peer.start(s.App.Config, configure)
	return peer
}

func (s *Server) start(cfg config.Config, configure []func(cfg *config.Config)) {
	for _, configureServer := range configure {
		configureServer(&cfg)
	}
	var err error
	s.App, err = app.New(s.T.Context(), cfg, s.clock.GetTime)
	require.NoError(s.T, err)
	s.T.Cleanup(func() {
		// The queue does not exist if the test enqueued nothing.
		_ = asynq.NewInspectorFromRedisClient(s.App.Redis).DeleteQueue(cfg.RedisNamespace, true)
		assert.NoError(s.T, s.App.Close())
	})

	httpServer := httptest.NewServer(s.App.Handler)
	s.T.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
	s.runUntilCleanup(s.App.Hub.Run)
}

// StartWorkers processes queued tasks in the background, as production does.
func (s *Server) StartWorkers() {
	s.runUntilCleanup(s.App.Jobs.Run)
}

func (s *Server) runUntilCleanup(run func(ctx context.Context) error) {
	var goroutine sync.WaitGroup
	goroutine.Go(func() {
		if err := run(s.T.Context()); !errors.Is(err, context.Canceled) {
			assert.NoError(s.T, err)
		}
	})
	s.T.Cleanup(goroutine.Wait)
}

// SetTime makes the server's clock continue from an RFC 3339 time.
func (s *Server) SetTime(now string) {
	s.clock.SetTime(ParseTimestamp(now).Time)
}

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.clock.SetTime(s.clock.GetTime(s.T.Context()).Add(duration))
}

// RunPeriodicJobs runs every periodic job once.
func (s *Server) RunPeriodicJobs() {
	s.T.Helper()
	require.NoError(s.T, s.App.Jobs.RunPeriodicJobs(s.T.Context()))
}

// ParseTimestamp parses an RFC 3339 literal and panics if it is invalid.
func ParseTimestamp(text string) datetime.Timestamp {
	timestamp, err := datetime.ParseTimestamp(text)
	if err != nil {
		panic(err)
	}
	return timestamp
}

package job_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func TestSchedulePeriodic_RunsAgainAfterFailure(t *testing.T) {
	server := apitest.NewServer(t)
	var runCount atomic.Int32
	server.App.Jobs.SchedulePeriodic("test:fail", 50*time.Millisecond, func(context.Context) error {
		runCount.Add(1)
		return assert.AnError
	})

	server.StartWorkers()

	assert.Eventually(t, func() bool { return runCount.Load() >= 2 }, 30*time.Second, 20*time.Millisecond)
}

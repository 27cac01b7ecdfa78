// Package job runs background tasks and periodic jobs on asynq.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount       = 4
	taskCheckInterval = 250 * time.Millisecond
	enqueueTimeout    = time.Second
	taskTimeout       = 10 * time.Minute
)

// Runner holds the task handlers of one process. A task may run more than once or be lost with Redis,
// and is never retried, so keep its state in PostgreSQL and let a periodic job find unfinished work.
type Runner struct {
	redisClient  *redis.Client
	client       *asynq.Client
	queue        string
	handlers     *asynq.ServeMux
	periodicJobs []periodicJob
}

type periodicJob struct {
	name     string
	interval time.Duration
	run      func(ctx context.Context) error
}

// NewRunner returns a Runner that shares its tasks with the processes that use the same queue.
func NewRunner(redisClient *redis.Client, queue string) *Runner {
	return &Runner{
		redisClient: redisClient,
		client:      asynq.NewClientFromRedisClient(redisClient),
		queue:       queue,
		handlers:    asynq.NewServeMux(),
	}
}

// HandleTask registers the handler of taskType. Call it only during startup.
func (r *Runner) HandleTask(taskType string, handle func(ctx context.Context, payload string) error) {
	r.handlers.HandleFunc(taskType, func(ctx context.Context, task *asynq.Task) error {
		if err := handle(ctx, string(task.Payload())); err != nil {
			slog.ErrorContext(ctx, "task failed", "task_type", taskType, "error", err)
		}
		return nil
	})
}

// SchedulePeriodic registers an idempotent job. Every process schedules it, so two runs may overlap.
// Call it only during startup.
func (r *Runner) SchedulePeriodic(name string, interval time.Duration, run func(ctx context.Context) error) {
	r.periodicJobs = append(r.periodicJobs, periodicJob{name: name, interval: interval, run: run})
	r.HandleTask(name, func(ctx context.Context, _ string) error { return run(ctx) })
}

// Enqueue submits a task. It only logs a failure, so that losing Redis fails no request.
func (r *Runner) Enqueue(ctx context.Context, taskType, payload string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), enqueueTimeout)
	defer cancel()
	task := asynq.NewTask(taskType, []byte(payload), asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if _, err := r.client.EnqueueContext(ctx, task); err != nil {
		slog.WarnContext(ctx, "enqueue failed", "task_type", taskType, "error", err)
	}
}

// RunPeriodicJobs runs every periodic job once in the calling goroutine.
func (r *Runner) RunPeriodicJobs(ctx context.Context) error {
	return RunForEach(r.periodicJobs, func(job periodicJob) error {
		if err := job.run(ctx); err != nil {
			return fmt.Errorf("run job %s: %w", job.name, err)
		}
		return nil
	})
}

// Run schedules and processes tasks until ctx is cancelled, and then waits for the active ones.
func (r *Runner) Run(ctx context.Context) error {
	worker := asynq.NewServerFromRedisClient(r.redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{},
		LogLevel:          asynq.WarnLevel,
	})
	if err := worker.Start(r.handlers); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer worker.Shutdown()

	var schedulers sync.WaitGroup
	for _, job := range r.periodicJobs {
		schedulers.Go(func() { r.enqueuePeriodically(ctx, job) })
	}
	<-ctx.Done()
	schedulers.Wait()
	return nil
}

func (r *Runner) enqueuePeriodically(ctx context.Context, job periodicJob) {
	ticker := time.NewTicker(job.interval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			r.Enqueue(ctx, job.name, "")
		}
	}
}

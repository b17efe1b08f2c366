package jobs

import (
	"context"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
)

const (
	scheduleCheckInterval = 10 * time.Second
	periodicJobTimeout    = 10 * time.Minute
	periodicJobMaxRetries = 3
)

type periodicJob struct {
	jobType  Type[struct{}]
	interval time.Duration
}

// HandlePeriodic registers a job that runs once per interval, however many servers there are.
// Intervals are aligned to UTC, so a 24-hour job runs at midnight, or as soon after it as a server is up.
func (q *Queue) HandlePeriodic(name string, interval time.Duration, handler func(context.Context) error) {
	jobType := Type[struct{}]{Name: name, Priority: Periodic, Timeout: periodicJobTimeout, MaxRetries: periodicJobMaxRetries}
	jobType.Handle(q, func(ctx context.Context, _ struct{}) error { return handler(ctx) })
	q.periodicJobs = append(q.periodicJobs, periodicJob{jobType: jobType, interval: interval})
}

// RunScheduler enqueues periodic jobs as they become due, until ctx is done.
func (q *Queue) RunScheduler(ctx context.Context, now func() time.Time) {
	ticks := time.Tick(scheduleCheckInterval)
	for {
		if err := q.EnqueueDueJobs(ctx, now()); err != nil && ctx.Err() == nil {
			q.logger.ErrorContext(ctx, "scheduling failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticks:
		}
	}
}

// EnqueueDueJobs enqueues each periodic job that no server has enqueued in the interval containing now.
// asynq's own scheduler would enqueue it once per server, and skip it when none is up at the due time.
func (q *Queue) EnqueueDueJobs(ctx context.Context, now time.Time) error {
	for _, job := range q.periodicJobs {
		// Retention keeps the id taken for the rest of the interval.
		taskID := fmt.Sprintf("%s:%d", job.jobType.Name, now.Truncate(job.interval).Unix())
		err := job.jobType.enqueueWithOptions(ctx, q, struct{}{}, asynq.TaskID(taskID), asynq.Retention(job.interval))
		if err != nil {
			return err
		}
	}
	return nil
}

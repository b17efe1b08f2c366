// Package jobs runs background work through asynq.
//
// A job runs at least once, so its handler must be idempotent. Redis may lose jobs: keep the status
// of important work in PostgreSQL, and enqueue what is unfinished again from a periodic job.
package jobs

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"quibble/backend/internal/apperror"
)

const defaultTimeout = time.Minute

// Priority selects a pool of workers. Each priority has its own, so none can starve another.
type Priority string

const (
	// Interactive is for work that a user is waiting for.
	Interactive Priority = "interactive"
	// Background is for work that is done ahead of need.
	Background Priority = "background"
	// Compute is for work that a user is waiting for and that occupies a core for seconds.
	Compute Priority = "compute"
	// Throttled is for work that spends minutes waiting on the rate limit of an outside service.
	Throttled Priority = "throttled"
	// Download is for work that a slow website can prolong for minutes.
	Download Priority = "download"
	// Periodic is for the jobs of HandlePeriodic, which resume the work of the other pools.
	Periodic Priority = "periodic"
)

// Type describes a kind of job. Payload is its argument, and is stored as JSON.
type Type[Payload any] struct {
	// Name is unique among types, such as "rulebook:ingest".
	Name string
	// Priority defaults to Interactive.
	Priority Priority
	// Timeout limits one attempt, and defaults to one minute.
	Timeout time.Duration
	// MaxRetries is the number of attempts after the first.
	MaxRetries int
	// UniqueFor, when set, makes Enqueue ignore a payload equal to that of an earlier job,
	// until that job succeeds or this duration has passed.
	UniqueFor time.Duration
}

// Enqueue adds a job to queue. It returns an apperror.Unavailable error when Redis does not answer.
func (t Type[Payload]) Enqueue(ctx context.Context, queue *Queue, payload Payload) error {
	return t.enqueueWithOptions(ctx, queue, payload)
}

func (t Type[Payload]) enqueueWithOptions(ctx context.Context, queue *Queue, payload Payload, options ...asynq.Option) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", t.Name, err)
	}
	options = append(options,
		asynq.Queue(queue.buildName(cmp.Or(t.Priority, Interactive))),
		asynq.Timeout(cmp.Or(t.Timeout, defaultTimeout)),
		asynq.MaxRetry(t.MaxRetries),
	)
	if t.UniqueFor > 0 {
		options = append(options, asynq.Unique(t.UniqueFor))
	}
	_, err = queue.client.EnqueueContext(ctx, asynq.NewTask(t.Name, encodedPayload), options...)
	isDuplicate := errors.Is(err, asynq.ErrDuplicateTask) || errors.Is(err, asynq.ErrTaskIDConflict)
	if err != nil && !isDuplicate {
		return fmt.Errorf("%w: %w", apperror.New(apperror.Unavailable, "cannot enqueue job %s", t.Name), err)
	}
	return nil
}

// Handle registers the handler of this type. Call it before Queue.StartWorkers.
func (t Type[Payload]) Handle(queue *Queue, handler func(context.Context, Payload) error) {
	queue.mux.HandleFunc(t.Name, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handler(ctx, payload)
	})
}

// IsLastAttempt reports whether the job of ctx will not be retried if it fails.
func IsLastAttempt(ctx context.Context) bool {
	retryCount, _ := asynq.GetRetryCount(ctx)
	maxRetries, _ := asynq.GetMaxRetry(ctx)
	return retryCount >= maxRetries
}

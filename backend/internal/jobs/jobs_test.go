package jobs_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/jobs"
	"quibble/backend/internal/redisdb"
	"quibble/backend/internal/testsupport"
)

func receiveValue[Value any](t *testing.T, values chan Value) Value {
	t.Helper()
	testsupport.WaitUntil(t, "a job has run", func() bool { return len(values) > 0 })
	return <-values
}

func getQueueInfo(t *testing.T, redis *redisdb.Client, priority jobs.Priority) *asynq.QueueInfo {
	t.Helper()
	info, err := asynq.NewInspectorFromRedisClient(redis.Client).GetQueueInfo(redis.BuildKey(string(priority)))
	require.NoError(t, err)
	return info
}

func newQueueWithDailyJob(t *testing.T, redis *redisdb.Client) *jobs.Queue {
	t.Helper()
	queue := jobs.NewQueue(redis, testsupport.NewLogger(t))
	queue.HandlePeriodic("daily", 24*time.Hour, func(context.Context) error { return nil })
	return queue
}

func TestInteractiveJobRunsWhileBackgroundWorkersAreBusy(t *testing.T) {
	t.Parallel()
	queue := testsupport.NewQueue(t)
	blockingJob := jobs.Type[int]{Name: "blocking", Priority: jobs.Background, Timeout: time.Hour}
	blockingJob.Handle(queue, func(context.Context, int) error { <-t.Context().Done(); return nil })
	payloads := make(chan string, 1)
	interactiveJob := jobs.Type[string]{Name: "interactive"}
	interactiveJob.Handle(queue, func(_ context.Context, payload string) error { payloads <- payload; return nil })
	for index := range 20 {
		require.NoError(t, blockingJob.Enqueue(t.Context(), queue, index))
	}
	testsupport.StartWorkers(t, queue)

	require.NoError(t, interactiveJob.Enqueue(t.Context(), queue, "payload"))

	assert.Equal(t, "payload", receiveValue(t, payloads))
}

func TestFailedJobIsRetriedUntilItsLastAttempt(t *testing.T) {
	t.Parallel()
	queue := testsupport.NewQueue(t)
	isLastAttempts := make(chan bool, 2)
	failingJob := jobs.Type[int]{Name: "failing", MaxRetries: 1}
	failingJob.Handle(queue, func(ctx context.Context, _ int) error {
		isLastAttempts <- jobs.IsLastAttempt(ctx)
		return errors.New("expected failure")
	})
	testsupport.StartWorkers(t, queue)

	require.NoError(t, failingJob.Enqueue(t.Context(), queue, 1))

	assert.False(t, receiveValue(t, isLastAttempts))
	assert.True(t, receiveValue(t, isLastAttempts))
}

func TestUniqueJobIsEnqueuedOncePerPayload(t *testing.T) {
	t.Parallel()
	redis := testsupport.NewRedis(t)
	queue := jobs.NewQueue(redis, testsupport.NewLogger(t))
	uniqueJob := jobs.Type[string]{Name: "unique", UniqueFor: time.Hour}

	for _, payload := range []string{"first", "second", "first"} {
		require.NoError(t, uniqueJob.Enqueue(t.Context(), queue, payload))
	}

	assert.Equal(t, 2, getQueueInfo(t, redis, jobs.Interactive).Pending)
}

func TestCompletedPeriodicJobIsNotEnqueuedByAnotherServer(t *testing.T) {
	t.Parallel()
	redis := testsupport.NewRedis(t)
	noon := testsupport.NewClock().Now()
	firstQueue := newQueueWithDailyJob(t, redis)
	stopWorkers, err := firstQueue.StartWorkers()
	require.NoError(t, err)
	require.NoError(t, firstQueue.EnqueueDueJobs(t.Context(), noon))
	testsupport.WaitUntil(t, "the job has completed", func() bool { return getQueueInfo(t, redis, jobs.Periodic).ProcessedTotal == 1 })
	stopWorkers()

	require.NoError(t, newQueueWithDailyJob(t, redis).EnqueueDueJobs(t.Context(), noon.Add(11*time.Hour)))

	assert.Zero(t, getQueueInfo(t, redis, jobs.Periodic).Pending)
}

func TestDailyJobIsDueAgainAtMidnightUTC(t *testing.T) {
	t.Parallel()
	redis := testsupport.NewRedis(t)
	noon := testsupport.NewClock().Now()
	queue := newQueueWithDailyJob(t, redis)
	require.NoError(t, queue.EnqueueDueJobs(t.Context(), noon))

	require.NoError(t, queue.EnqueueDueJobs(t.Context(), noon.Add(12*time.Hour)))

	assert.Equal(t, 2, getQueueInfo(t, redis, jobs.Periodic).Pending)
}

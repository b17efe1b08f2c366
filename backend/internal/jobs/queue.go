package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"

	"quibble/backend/internal/redisdb"
)

const (
	retryCheckInterval = time.Second
	shutdownTimeout    = 5 * time.Second
)

// poolsByPriority polls an empty queue only as often as its jobs need, since polling is most of an idle server's load.
var poolsByPriority = map[Priority]struct {
	workerCount  int
	pollInterval time.Duration
}{
	Interactive: {10, 50 * time.Millisecond},
	Compute:     {2, 100 * time.Millisecond},
	Throttled:   {4, 100 * time.Millisecond},
	Download:    {10, 250 * time.Millisecond},
	Background:  {2, 500 * time.Millisecond},
	Periodic:    {4, 500 * time.Millisecond},
}

// Queue holds the handlers of this process and its connection to the jobs of all processes.
type Queue struct {
	redis        *redisdb.Client
	logger       *slog.Logger
	client       *asynq.Client
	mux          *asynq.ServeMux
	periodicJobs []periodicJob
}

// NewQueue returns a Queue that can enqueue at once, and runs jobs after StartWorkers.
func NewQueue(redis *redisdb.Client, logger *slog.Logger) *Queue {
	return &Queue{
		redis:  redis,
		logger: logger,
		client: asynq.NewClientFromRedisClient(redis.Client),
		mux:    asynq.NewServeMux(),
	}
}

// StartWorkers runs jobs until stopWorkers is called. Jobs that are still running
// shutdownTimeout after that call are cancelled and return to the queue.
func (q *Queue) StartWorkers() (stopWorkers func(), err error) {
	var servers []*asynq.Server
	stopWorkers = func() {
		var group sync.WaitGroup
		for _, server := range servers {
			group.Go(server.Shutdown)
		}
		group.Wait()
	}
	for priority, pool := range poolsByPriority {
		server := asynq.NewServerFromRedisClient(q.redis.Client, asynq.Config{
			Queues:                   map[string]int{q.buildName(priority): 1},
			Concurrency:              pool.workerCount,
			TaskCheckInterval:        pool.pollInterval,
			DelayedTaskCheckInterval: retryCheckInterval,
			RetryDelayFunc:           computeRetryDelay,
			ShutdownTimeout:          shutdownTimeout,
			ErrorHandler:             asynq.ErrorHandlerFunc(q.reportFailure),
			Logger:                   asynqLogger{q.logger},
			LogLevel:                 asynq.WarnLevel,
		})
		if err := server.Start(measureJobs(q.mux)); err != nil {
			stopWorkers()
			return nil, fmt.Errorf("start %s workers: %w", priority, err)
		}
		servers = append(servers, server)
	}
	return stopWorkers, nil
}

func (q *Queue) buildName(priority Priority) string {
	return q.redis.BuildKey(string(priority))
}

func (q *Queue) reportFailure(ctx context.Context, task *asynq.Task, err error) {
	failureCount.WithLabelValues(task.Type()).Inc()
	q.logger.ErrorContext(ctx, "job failed", "job", task.Type(), "isLastAttempt", IsLastAttempt(ctx), "error", err)
}

// computeRetryDelay doubles from one second to about 17 minutes.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	const maxExponent = 10
	return time.Second << min(retryCount, maxExponent)
}

// asynqLogger sends asynq's own messages to slog.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l asynqLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

package jobs

import (
	"context"
	"slices"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	attemptDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "quibble_job_duration_seconds",
		Help:    "Duration of each attempt at a job.",
		Buckets: prometheus.ExponentialBuckets(0.01, 4, 9),
	}, []string{"type"})
	failureCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "quibble_job_failures_total",
		Help: "Attempts that returned an error, panicked or timed out.",
	}, []string{"type"})
	queuedJobsDescription = prometheus.NewDesc("quibble_queue_jobs", "Unfinished jobs of all servers.", []string{"priority", "state"}, nil)
)

func measureJobs(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		defer prometheus.NewTimer(attemptDuration.WithLabelValues(task.Type())).ObserveDuration()
		return next.ProcessTask(ctx, task)
	})
}

// Describe implements prometheus.Collector.
func (q *Queue) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queuedJobsDescription
}

// Collect implements prometheus.Collector. It omits the queue lengths while Redis does not answer.
func (q *Queue) Collect(metrics chan<- prometheus.Metric) {
	if err := q.collectQueueLengths(metrics); err != nil {
		q.logger.Warn("cannot read queue lengths", "error", err)
	}
}

func (q *Queue) collectQueueLengths(metrics chan<- prometheus.Metric) error {
	inspector := asynq.NewInspectorFromRedisClient(q.redis.Client)
	existingNames, err := inspector.Queues()
	if err != nil {
		return err
	}
	for priority := range poolsByPriority {
		info := &asynq.QueueInfo{}
		// A queue exists from its first job on.
		if name := q.buildName(priority); slices.Contains(existingNames, name) {
			if info, err = inspector.GetQueueInfo(name); err != nil {
				return err
			}
		}
		for state, jobCount := range map[string]int{"pending": info.Pending, "active": info.Active, "retry": info.Retry} {
			metrics <- prometheus.MustNewConstMetric(queuedJobsDescription, prometheus.GaugeValue, float64(jobCount), string(priority), state)
		}
	}
	return nil
}

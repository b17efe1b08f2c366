package httpapi_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apitest"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/testsupport"
)

// productionConnectionCount is the default of DATABASE_MAX_CONNECTIONS.
const productionConnectionCount = 20

var corpusDirectory = flag.String("corpus", "",
	"directory with questions.jsonl and rulebooks/<gameSlug>--*.pdf (default: the starter library and generated files)")

func useProductionConnectionCount(b *testing.B, server *apitest.Server) {
	b.Helper()
	pool, err := server.DB.DB()
	require.NoError(b, err)
	pool.SetMaxOpenConns(productionConnectionCount)
	pool.SetMaxIdleConns(productionConnectionCount)
}

// waitForIdleWorkers keeps the jobs of a setup from competing with the measured requests.
func waitForIdleWorkers(b *testing.B, queue *jobs.Queue) {
	b.Helper()
	registry := prometheus.NewRegistry()
	registry.MustRegister(queue)
	testsupport.WaitUntil(b, "no job is queued or running", func() bool {
		families, err := registry.Gather()
		require.NoError(b, err)
		jobCount := 0.0
		for _, metric := range families[0].GetMetric() {
			jobCount += metric.GetGauge().GetValue()
		}
		return jobCount == 0
	})
}

// reportPercentiles reports latencies in place of the mean time of an iteration.
func reportPercentiles(b *testing.B, latencies []time.Duration) {
	b.Helper()
	slices.Sort(latencies)
	b.ReportMetric(0, "ns/op")
	b.ReportMetric(latencies[len(latencies)/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(latencies[len(latencies)*95/100].Seconds()*1000, "p95-ms")
}

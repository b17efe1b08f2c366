package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/testsupport"
)

func startServerWithMetrics(t *testing.T) (server *apitest.Server, readMetrics func() string) {
	t.Helper()
	listener, err := app.ListenForMetrics(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	server = apitest.StartServer(t, func(deps *app.Dependencies) { deps.MetricsListener = listener })
	return server, func() string {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String()+"/metrics", nil)
		require.NoError(t, err)
		response, err := http.DefaultClient.Do(request)
		require.NoError(t, err)
		defer response.Body.Close()
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return string(body)
	}
}

func TestMetricsCountAnAnswerAndItsRequest(t *testing.T) {
	t.Parallel()
	server, readMetrics := startServerWithMetrics(t)

	askQuestion(newAskingClient(t, server), harvestQuestion)

	metrics := readMetrics()
	assert.Contains(t, metrics, `quibble_http_requests_total{route="POST /ask",status="200"}`)
	assert.Contains(t, metrics, `quibble_answers_total{status="answered"}`)
	assert.Regexp(t, `quibble_answer_first_token_seconds_count [1-9]`, metrics)
}

func TestMetricsDescribeJobs(t *testing.T) {
	t.Parallel()
	_, readMetrics := startServerWithMetrics(t)

	testsupport.WaitUntil(t, "a periodic job is measured", func() bool {
		return strings.Contains(readMetrics(), `quibble_job_duration_seconds_count{type="rulebook:resume"}`)
	})

	assert.Contains(t, readMetrics(), `quibble_queue_jobs{priority="background",state="pending"} 0`)
}

func TestMetricLabelsHoldNoTextOfTheClient(t *testing.T) {
	t.Parallel()
	server, readMetrics := startServerWithMetrics(t)
	client := server.NewClient(t)

	client.Get("/games/ARBITRARY")
	client.SendJSON("ARBITRARY", "/ARBITRARY", nil)

	assert.NotContains(t, readMetrics(), "ARBITRARY")
}

func TestAPIAddressServesNoMetrics(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithMetrics(t)

	server.NewClient(t).Get("/metrics").RequireStatus(http.StatusNotFound)
}

package app

import (
	"context"
	"fmt"
	"net"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// ListenForMetrics opens address, which has the form host:port. It returns nil when address is empty.
func ListenForMetrics(ctx context.Context, address string) (net.Listener, error) {
	if address == "" {
		return nil, nil
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot open %q (METRICS_ADDRESS sets it): %w", address, err)
	}
	return listener, nil
}

// newMetricsHandler serves the metrics of this process and the lengths of the shared job queues.
func (a *App) newMetricsHandler() http.Handler {
	queueRegistry := prometheus.NewRegistry()
	queueRegistry.MustRegister(a.Queue)
	gatherers := prometheus.Gatherers{prometheus.DefaultGatherer, queueRegistry}
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(gatherers, promhttp.HandlerOpts{}))
	return mux
}

package httpapi

import (
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	requestCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "quibble_http_requests_total",
		Help: "Completed requests.",
	}, []string{"route", "status"})
	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name: "quibble_http_request_duration_seconds",
		Help: "Time from a request's headers to the end of its response or event stream.",
	}, []string{"route"})
	activeRequestCount = promauto.NewGaugeVec(prometheus.GaugeOpts{
		Name: "quibble_http_requests_in_flight",
		Help: "Requests in progress, open event streams included.",
	}, []string{"route"})
)

// measureRequest labels a request with its route, never with text that the client chooses, which bounds the number of series.
func measureRequest(c *gin.Context) {
	route := "unmatched"
	if c.FullPath() != "" {
		route = c.Request.Method + " " + c.FullPath()
	}
	activeRequests := activeRequestCount.WithLabelValues(route)
	activeRequests.Inc()
	defer activeRequests.Dec()
	defer prometheus.NewTimer(requestDuration.WithLabelValues(route)).ObserveDuration()

	c.Next()

	requestCount.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Inc()
}

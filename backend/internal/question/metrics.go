package question

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var (
	answerCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "quibble_answers_total",
		Help: "Attempts to answer a question, by their final status.",
	}, []string{"status"})
	firstTokenDelay = promauto.NewHistogram(prometheus.HistogramOpts{
		Name: "quibble_answer_first_token_seconds",
		Help: "Time from a validated question to the first token of its answer.",
	})
	indexBuildDuration = promauto.NewHistogram(prometheus.HistogramOpts{
		Name: "quibble_index_build_duration_seconds",
		Help: "Time to load and index a game's rulebooks after a cache miss.",
	})
)

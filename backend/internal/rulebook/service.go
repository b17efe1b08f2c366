// Package rulebook stores, reads, renders and finds the rulebooks of games.
package rulebook

import (
	"context"
	"log/slog"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"gocloud.dev/blob"
	"golang.org/x/sync/singleflight"
	"gorm.io/gorm"

	"quibble/backend/internal/download"
	"quibble/backend/internal/extraction"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/rulebook/finder"
)

// GameSource supplies the names of a game and the links that may lead to its rulebook.
type GameSource interface {
	// DescribeGame returns a Game without links when gameID is unknown.
	DescribeGame(ctx context.Context, gameID string) (finder.Game, error)
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB         *gorm.DB
	Bucket     *blob.Bucket
	Queue      *jobs.Queue
	Limiter    *ratelimit.Limiter
	Logger     *slog.Logger
	Now        func() time.Time
	PDFEngine  *pdf.Engine
	Recognizer extraction.Recognizer
	Downloader *download.Client
	// Games is nil on a server without a community site, which then searches for no rulebooks.
	Games GameSource
}

// Service is the entry point of this package. It is safe for concurrent use.
type Service struct {
	deps        Dependencies
	extractor   *extraction.Extractor
	pageRenders singleflight.Group
	// prioritizedPages holds the blob keys of the pages that this process has already enqueued.
	prioritizedPages *expirable.LRU[string, struct{}]
}

// NewService returns a Service and registers its jobs with deps.Queue.
func NewService(deps Dependencies) *Service {
	s := &Service{
		deps:             deps,
		extractor:        extraction.New(deps.PDFEngine, deps.Recognizer),
		prioritizedPages: expirable.NewLRU[string, struct{}](prioritizedPageCacheSize, nil, 0),
	}
	ingestJob.Handle(deps.Queue, s.ingestFile)
	downloadJob.Handle(deps.Queue, s.downloadLink)
	renderAheadJob.Handle(deps.Queue, s.renderAhead)
	renderCitedJob.Handle(deps.Queue, s.renderCitedPage)
	searchJob.Handle(deps.Queue, s.runSearch)
	deps.Queue.HandlePeriodic("rulebook:resume", time.Minute, s.ResumeUnfinishedWork)
	deps.Queue.HandlePeriodic("rulebook:collectGarbage", time.Hour, s.CollectGarbage)
	return s
}

// logDeferredError logs a failure that a periodic job or a later request makes up for.
func (s *Service) logDeferredError(ctx context.Context, err error) {
	if err != nil {
		s.deps.Logger.WarnContext(ctx, "rulebook work is deferred", "error", err)
	}
}

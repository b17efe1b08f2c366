// Package catalog stores and searches games, and keeps their art, photos and daily ranking.
//
// Reads return what is stored. Whatever is missing or stale is fetched from BoardGameGeek in a job.
package catalog

import (
	"context"
	"log/slog"
	"time"

	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
)

// Translator translates descriptions. Languages are ISO 639-1 codes.
type Translator interface {
	TranslateText(ctx context.Context, text, sourceLanguage, targetLanguage string) (string, error)
}

// Dependencies holds what a Service uses. BGG and the fields after it may be nil.
type Dependencies struct {
	DB      *gorm.DB
	Bucket  *blob.Bucket
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Now     func() time.Time

	// BGG supplies further games, details, art, photos and the ranking.
	BGG        *bgg.Client
	Translator Translator
	// CountUsersByGame returns the number of users active with each game id. Without BGG, it
	// orders the ranking.
	CountUsersByGame func(ctx context.Context, since time.Time) (map[string]int, error)
	// ListFeaturedGameIDs returns the games that lead the result of an empty search.
	ListFeaturedGameIDs func(ctx context.Context, limit int) ([]string, error)
}

// Service is the catalogue.
type Service struct {
	deps         Dependencies
	refreshSlots *semaphore.Weighted
}

// NewService returns a Service and registers its jobs with deps.Queue.
func NewService(deps Dependencies) *Service {
	s := &Service{deps: deps, refreshSlots: semaphore.NewWeighted(maxConcurrentRefreshes)}
	fetchJob.Handle(deps.Queue, s.runFetchJob)
	translateJob.Handle(deps.Queue, s.refreshSubjects)
	// The ranking changes once a day. The other runs make up for one that the site failed.
	deps.Queue.HandlePeriodic("catalog:updateRanking", time.Hour, s.UpdateRanking)
	deps.Queue.HandlePeriodic("catalog:deleteExpiredRefreshes", day, s.deleteExpiredRefreshes)
	return s
}

func (s *Service) getDB(ctx context.Context) *gorm.DB {
	return s.deps.DB.WithContext(ctx)
}

// Package question answers players' questions from their rulebooks, stores them, and enforces the weekly quota.
package question

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/rulebook"
)

// The errors that a client can act on.
var (
	ErrBlankText      = apperror.New(apperror.InvalidRequest, "text must not be blank")
	ErrQuotaExhausted = apperror.NewWithCode(apperror.PaymentRequired, "quotaExhausted", "the weekly quota is exhausted")
	ErrNoRulebook     = apperror.NewWithCode(apperror.Conflict, "noRulebook", "the game has no ready rulebook that is not excluded")
	ErrIDInUse        = apperror.New(apperror.Conflict, "id belongs to a different question")
	ErrNotFound       = apperror.New(apperror.NotFound, "the caller has no answered question with this id")
)

var questionRateLimit = ratelimit.Rule{Name: "questions", Count: 60, Period: time.Minute}

// Library provides rulebooks. *rulebook.Service implements it.
type Library interface {
	ListReady(ctx context.Context, userID uuid.UUID, gameID string) ([]rulebook.Rulebook, error)
	LoadDocument(ctx context.Context, book rulebook.Rulebook) (passage.Document, error)
	PrioritizePages(ctx context.Context, book rulebook.Rulebook, pages []int) error
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB        *gorm.DB
	Queue     *jobs.Queue
	Limiter   *ratelimit.Limiter
	Logger    *slog.Logger
	Now       func() time.Time
	Library   Library
	Generator answer.Generator
	// GetGameName returns "" for a game that the catalogue lacks.
	GetGameName func(ctx context.Context, gameID string) (string, error)
}

// Service answers and stores questions.
type Service struct {
	deps    Dependencies
	indexes *indexCache
}

// NewService returns a Service and registers its periodic job.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps, indexes: newIndexCache(maxIndexCacheBytes)}
	deps.Queue.HandlePeriodic("question:failAbandoned", time.Minute, service.FailAbandonedQuestions)
	return service
}

// Package community syncs a user's collection, wishlist and plays with a BoardGameGeek account.
// docs/boardgamegeek-sync.md describes the rules.
package community

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
)

// The errors that a client can act on.
var (
	ErrUnavailable      = apperror.NewWithCode(apperror.Conflict, "communityUnavailable", "this server does not contact BoardGameGeek")
	ErrUnreachable      = apperror.NewWithCode(apperror.Unavailable, "communityUnreachable", "a request to BoardGameGeek failed")
	ErrUnknownUsername  = apperror.NewWithCode(apperror.InvalidRequest, "unknownUsername", "BoardGameGeek has no member with this username")
	ErrWrongPassword    = apperror.NewWithCode(apperror.InvalidRequest, "authFailed", "BoardGameGeek refused the password")
	ErrAlreadyLinked    = apperror.NewWithCode(apperror.Conflict, "alreadyLinked", "another member is linked")
	ErrNotLinked        = apperror.NewWithCode(apperror.NotFound, "notLinked", "the caller has no linked account")
	ErrReviewChanged    = apperror.NewWithCode(apperror.Conflict, "reviewChanged", "reviewId is not a current review")
	ErrPasswordRequired = apperror.NewWithCode(apperror.Forbidden, "passwordRequired", "credentialRef is not that of the latest login")
)

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB      *gorm.DB
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Now     func() time.Time
	// Secret is the source of the key that encrypts the site's cookies.
	Secret string
	// BGG is nil on a server that does not contact BoardGameGeek.
	BGG      *bgg.Client
	Records  *devicesync.Service
	AddGames func(context.Context, []bgg.GameSummary) error
}

// Service links accounts and runs their sync.
type Service struct {
	deps Dependencies
}

// NewService returns a Service and registers its jobs.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps}
	if service.IsAvailable() {
		syncJob.Handle(deps.Queue, service.RunDueSync)
		deps.Queue.HandlePeriodic("community:enqueueDueSyncs", time.Minute, service.EnqueueDueSyncs)
	}
	return service
}

// IsAvailable reports whether this server contacts BoardGameGeek.
func (s *Service) IsAvailable() bool { return s.deps.BGG != nil }

func (s *Service) getDB(ctx context.Context) *gorm.DB { return s.deps.DB.WithContext(ctx) }

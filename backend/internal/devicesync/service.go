// Package devicesync stores each user's versioned records and photos, and exchanges them with devices.
// docs/sync.md describes the protocol.
package devicesync

import (
	"log/slog"
	"runtime"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
)

// The errors that a client can act on.
var (
	ErrAccountMismatch = apperror.NewWithCode(apperror.Conflict, "accountMismatch", "userId is not the caller")
	ErrCursorExpired   = apperror.NewWithCode(apperror.Conflict, "cursorExpired", "the epoch of cursor is unknown")
	ErrVersionConflict = apperror.New(apperror.Conflict, "baseVersion is not the version of the record")
	ErrBackupFull      = apperror.NewWithCode(apperror.Conflict, "backupFull", "the user's storage limit is reached")
	ErrPhotoMismatch   = apperror.NewWithCode(apperror.Conflict, "photoMismatch", "the play does not have photoId at order")
	ErrPhotoNotFound   = apperror.New(apperror.NotFound, "the caller has no photo with this id")
)

// The limits of one user. MaxRecordCount includes tombstones.
const (
	MaxRecordCount      = 500_000
	MaxTotalRecordBytes = 256 << 20
	MaxTotalPhotoBytes  = 10 << 30
)

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB      *gorm.DB
	Bucket  *blob.Bucket
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Now     func() time.Time
	// ValidateSchema checks decoded JSON against a schema of openapi.yaml.
	ValidateSchema func(schemaName string, value any) error
	// EraseQuestions runs in the transaction that deletes the records of questionIDs.
	EraseQuestions func(tx *gorm.DB, userID uuid.UUID, questionIDs []uuid.UUID) error
}

// Service reads and writes records and photos.
type Service struct {
	deps Dependencies
	// decodingSlots bounds memory: a decoded photo can take over 100 MB.
	decodingSlots *semaphore.Weighted
}

// NewService returns a Service and registers its periodic job.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps, decodingSlots: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
	deps.Queue.HandlePeriodic("devicesync:collectGarbage", time.Hour, service.CollectGarbage)
	return service
}

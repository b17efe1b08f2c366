// Package music serves soundtracks. It renders each track once in a job, keeps the most recently
// used tracks in the blob store, and grants access to them through signed URLs.
package music

import (
	"context"
	"time"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"quibble/backend/internal/catalog"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/soundtrack"
)

// Settings holds what an entry point chooses.
type Settings struct {
	// StorageLimitBytes is the total size of stored tracks past which the least recently used are deleted.
	StorageLimitBytes int64
	// RenderTrack is soundtrack.Track.RenderFLAC, which takes seconds, or a test's substitute.
	RenderTrack func(soundtrack.Track) ([]byte, error)
}

// NewSettings returns the settings of a server that stores up to storageLimitMB of tracks.
func NewSettings(storageLimitMB uint32) Settings {
	const bytesPerMB = 1_000_000
	return Settings{StorageLimitBytes: int64(storageLimitMB) * bytesPerMB, RenderTrack: soundtrack.Track.RenderFLAC}
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	Settings
	DB      *gorm.DB
	Bucket  *blob.Bucket
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Now     func() time.Time
	// Secret signs the grants in track URLs.
	Secret string
	// GetGame returns an apperror.NotFound error for a game that is not in the catalogue.
	GetGame func(ctx context.Context, gameID string) (catalog.Game, error)
}

// Service hands out soundtracks.
type Service struct {
	deps Dependencies
}

// NewService returns a Service and registers its jobs with deps.Queue.
func NewService(deps Dependencies) *Service {
	s := &Service{deps: deps}
	renderJob.Handle(deps.Queue, s.renderTrack)
	deps.Queue.HandlePeriodic("music:evictTracks", time.Hour, s.evictTracks)
	return s
}

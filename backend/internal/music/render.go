package music

import (
	"context"
	"fmt"
	"time"

	"gocloud.dev/blob"

	"quibble/backend/internal/jobs"
	"quibble/backend/internal/soundtrack"
)

// ContentType is the media type of tracks and ambiences.
const ContentType = "audio/flac"

// renderJob takes a track id. It has no retries: once UniqueFor has passed, the next request enqueues it again.
var renderJob = jobs.Type[string]{Name: "music:renderTrack", Priority: jobs.Compute, UniqueFor: 20 * time.Second}

func (s *Service) renderTrack(ctx context.Context, trackID string) error {
	row, isFound, err := s.findTrack(ctx, trackID)
	if err != nil || !isFound {
		return err
	}
	if isReady, err := s.hasAudio(ctx, row); err != nil || isReady {
		return err
	}
	composed, err := soundtrack.ComposeTrack(row.GameID, row.Theme, row.Mood)
	if err != nil {
		return fmt.Errorf("compose track %s: %w", trackID, err)
	}
	audio, err := s.deps.RenderTrack(composed)
	if err != nil {
		return fmt.Errorf("render track %s: %w", trackID, err)
	}
	err = s.deps.Bucket.WriteAll(ctx, buildBlobKey(trackID), audio, &blob.WriterOptions{ContentType: ContentType})
	if err != nil {
		return fmt.Errorf("store track %s: %w", trackID, err)
	}
	row.ByteCount, row.LastUsedAt = int64(len(audio)), s.deps.Now()
	if err := s.upsertTrack(ctx, &row, "byte_count", "last_used_at"); err != nil {
		return err
	}
	return s.evictTracks(ctx)
}

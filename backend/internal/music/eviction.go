package music

import (
	"context"
	"fmt"
	"time"

	"quibble/backend/internal/blobstore"
)

// abandonedTrackAge is the time after its last request at which a track that was never rendered is deleted.
const abandonedTrackAge = time.Hour

// The most recently used track is kept even if it alone exceeds the limit, so that it can be played.
const evictableTracksQuery = `
	SELECT id FROM (
		SELECT *, sum(byte_count) OVER (ORDER BY last_used_at DESC, id) AS running_total FROM music_tracks
	) AS ranked
	WHERE (byte_count > 0 AND running_total > greatest(?, byte_count)) OR (byte_count = 0 AND last_used_at < ?)`

// evictTracks deletes the least recently used tracks past StorageLimitBytes, and abandoned tracks.
func (s *Service) evictTracks(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	var trackIDs []string
	abandonedBefore := s.deps.Now().Add(-abandonedTrackAge)
	if err := db.Raw(evictableTracksQuery, s.deps.StorageLimitBytes, abandonedBefore).Scan(&trackIDs).Error; err != nil {
		return fmt.Errorf("list evictable tracks: %w", err)
	}
	for _, trackID := range trackIDs {
		// The row is deleted last, so that a failure leaves no blob that nothing refers to.
		if err := s.deps.Bucket.Delete(ctx, buildBlobKey(trackID)); err != nil && !blobstore.IsNotFound(err) {
			return fmt.Errorf("delete the audio of track %s: %w", trackID, err)
		}
		if err := db.Delete(&track{ID: trackID}).Error; err != nil {
			return fmt.Errorf("delete track %s: %w", trackID, err)
		}
	}
	return nil
}

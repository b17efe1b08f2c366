package music

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm/clause"

	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/soundtrack/compose"
)

const trackIDByteCount = 16

// track is a row of the music_tracks table.
type track struct {
	ID     string
	GameID string
	Theme  soundtrack.Theme
	Mood   compose.Mood
	// ByteCount is 0 until the audio is stored.
	ByteCount  int64
	LastUsedAt time.Time
}

func (track) TableName() string { return "music_tracks" }

// newTrack returns an unsaved track whose ID is a hash of all that determines its audio.
func newTrack(gameID string, theme soundtrack.Theme, mood compose.Mood, now time.Time) track {
	hash := sha256.Sum256(fmt.Appendln(nil, soundtrack.Version, gameID, theme, mood))
	return track{ID: hex.EncodeToString(hash[:trackIDByteCount]), GameID: gameID, Theme: theme, Mood: mood, LastUsedAt: now}
}

func buildBlobKey(trackID string) string {
	return "music/" + trackID + ".flac"
}

// upsertTrack inserts row or updates the given columns of its stored version, which it then loads into row.
func (s *Service) upsertTrack(ctx context.Context, row *track, columns ...string) error {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(columns)}
	if err := s.deps.DB.WithContext(ctx).Clauses(onConflict, clause.Returning{}).Create(row).Error; err != nil {
		return fmt.Errorf("upsert track %s: %w", row.ID, err)
	}
	return nil
}

// findTrack returns the stored track with trackID, if there is one.
func (s *Service) findTrack(ctx context.Context, trackID string) (row track, isFound bool, err error) {
	result := s.deps.DB.WithContext(ctx).Find(&row, "id = ?", trackID)
	if result.Error != nil {
		return track{}, false, fmt.Errorf("find track %s: %w", trackID, result.Error)
	}
	return row, result.RowsAffected > 0, nil
}

// hasAudio checks the blob store as well as the row, so that a lost file is rendered again.
func (s *Service) hasAudio(ctx context.Context, row track) (bool, error) {
	if row.ByteCount == 0 {
		return false, nil
	}
	exists, err := s.deps.Bucket.Exists(ctx, buildBlobKey(row.ID))
	if err != nil {
		return false, fmt.Errorf("check the audio of track %s: %w", row.ID, err)
	}
	return exists, nil
}

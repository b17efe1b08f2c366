package music

import (
	"context"
	"time"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/soundtrack/compose"
)

// ErrProRequired is returned when a free user requests a mood other than compose.Original.
var ErrProRequired = apperror.NewWithCode(apperror.Forbidden, "proRequired", "moods other than original require Pro")

// newTrackRateLimit allows every mood of eight games in an hour.
var newTrackRateLimit = ratelimit.Rule{Name: "newTracks", Count: 40, Period: time.Hour}

// Request identifies a soundtrack.
type Request struct {
	GameID string
	// GameName determines the theme of a game that is not in the catalogue.
	GameName string
	Mood     compose.Mood
}

// Soundtrack is a game's music in one mood.
type Soundtrack struct {
	soundtrack.Track
	// TrackID changes whenever the audio does.
	TrackID string
	// Grant is nil, and ByteCount is 0, while the track is being rendered.
	Grant     *Grant
	ByteCount int64
}

// RequestSoundtrack returns a soundtrack, and enqueues its render job unless its audio is stored.
// Callers repeat the request until it has a Grant, which also replaces a job that was lost or failed.
// It returns ErrProRequired, or an apperror.RateLimited error if user has requested too many new tracks.
func (s *Service) RequestSoundtrack(ctx context.Context, user account.User, request Request) (Soundtrack, error) {
	if request.Mood != compose.Original && !user.IsPro {
		return Soundtrack{}, ErrProRequired
	}
	theme, err := s.findTheme(ctx, request)
	if err != nil {
		return Soundtrack{}, err
	}
	composed, err := soundtrack.ComposeTrack(request.GameID, theme, request.Mood)
	if err != nil {
		return Soundtrack{}, err
	}
	row := newTrack(request.GameID, theme, request.Mood, s.deps.Now())
	if err := s.recordUse(ctx, user, &row); err != nil {
		return Soundtrack{}, err
	}
	isReady, err := s.hasAudio(ctx, row)
	if err != nil {
		return Soundtrack{}, err
	}
	if !isReady {
		return Soundtrack{Track: composed, TrackID: row.ID}, renderJob.Enqueue(ctx, s.deps.Queue, row.ID)
	}
	grant := s.issueGrant(user, row)
	return Soundtrack{Track: composed, TrackID: row.ID, Grant: &grant, ByteCount: row.ByteCount}, nil
}

func (s *Service) findTheme(ctx context.Context, request Request) (soundtrack.Theme, error) {
	game, err := s.deps.GetGame(ctx, request.GameID)
	if err != nil && apperror.From(err).Kind == apperror.NotFound {
		return soundtrack.ClassifyTheme(request.GameName, nil), nil
	}
	if err != nil {
		return "", err
	}
	return soundtrack.ClassifyTheme(game.Name, game.Categories), nil
}

// recordUse stores row or updates its LastUsedAt. Only a track without a row counts against user's rate limit.
func (s *Service) recordUse(ctx context.Context, user account.User, row *track) error {
	_, isFound, err := s.findTrack(ctx, row.ID)
	if err != nil {
		return err
	}
	if !isFound {
		if err := s.deps.Limiter.Allow(ctx, newTrackRateLimit, user.ID.String()); err != nil {
			return err
		}
	}
	return s.upsertTrack(ctx, row, "last_used_at")
}

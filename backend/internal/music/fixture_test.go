package music

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/soundtrack"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/testsupport"
)

const testTrackByteCount = 100

var nauticalGame = catalog.Game{ID: "42", Name: "Windward", Categories: []string{"Nautical"}}

// fixture is a Service with room for two tracks. Its jobs run only after testsupport.StartWorkers.
type fixture struct {
	*Service
	t           *testing.T
	clock       *testsupport.Clock
	user        account.User
	renderCount atomic.Int32
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: testsupport.NewClock(), user: account.User{ID: uuid.New()}}
	f.Service = NewService(Dependencies{
		Settings: Settings{
			StorageLimitBytes: 2 * testTrackByteCount,
			RenderTrack: func(soundtrack.Track) ([]byte, error) {
				f.renderCount.Add(1)
				return make([]byte, testTrackByteCount), nil
			},
		},
		DB:      testsupport.NewDatabase(t),
		Bucket:  testsupport.NewBucket(t),
		Queue:   testsupport.NewQueue(t),
		Limiter: ratelimit.NewLimiter(testsupport.NewRedis(t), 1),
		Now:     f.clock.Now,
		Secret:  "secret of the music tests",
		GetGame: func(_ context.Context, gameID string) (catalog.Game, error) {
			if gameID != nauticalGame.ID {
				return catalog.Game{}, apperror.New(apperror.NotFound, "no such game")
			}
			return nauticalGame, nil
		},
	})
	return f
}

func (f *fixture) sendRequest(request Request) Soundtrack {
	f.t.Helper()
	result, err := f.RequestSoundtrack(f.t.Context(), f.user, request)
	require.NoError(f.t, err)
	return result
}

// requestOriginal advances the clock first, so that requests are ordered in time.
func (f *fixture) requestOriginal(gameID string) Soundtrack {
	f.t.Helper()
	f.clock.Advance(time.Second)
	return f.sendRequest(Request{GameID: gameID, Mood: compose.Original})
}

// storeTrack requests a track, runs its job on the test's goroutine, and returns its grant.
func (f *fixture) storeTrack(gameID string, mood compose.Mood) Grant {
	f.t.Helper()
	f.clock.Advance(time.Second)
	request := Request{GameID: gameID, Mood: mood}
	require.NoError(f.t, f.renderTrack(f.t.Context(), f.sendRequest(request).TrackID))
	grant := f.sendRequest(request).Grant
	require.NotNil(f.t, grant)
	return *grant
}

func (f *fixture) waitUntilReady(gameID string) {
	f.t.Helper()
	testsupport.WaitUntil(f.t, "the track is ready", func() bool { return f.requestOriginal(gameID).Grant != nil })
}

func (f *fixture) checkAccess(grant Grant) error {
	reader, err := f.OpenTrack(f.t.Context(), grant)
	if err != nil {
		return err
	}
	return reader.Close()
}

func (f *fixture) listStoredGameIDs() []string {
	f.t.Helper()
	var gameIDs []string
	require.NoError(f.t, f.deps.DB.Model(&track{}).Order("game_id").Pluck("game_id", &gameIDs).Error)
	return gameIDs
}

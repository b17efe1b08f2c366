package music

import (
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/soundtrack/ambience"
	"quibble/backend/internal/soundtrack/compose"
	"quibble/backend/internal/testsupport"
)

func TestCatalogueGameTakesItsThemeFromTheCatalogue(t *testing.T) {
	t.Parallel()

	result := newFixture(t).sendRequest(Request{GameID: nauticalGame.ID, GameName: "Space Race", Mood: compose.Original})

	assert.Equal(t, ambience.Sea, result.Ambience)
}

func TestCustomGameTakesItsThemeFromTheRequestedName(t *testing.T) {
	t.Parallel()

	result := newFixture(t).sendRequest(Request{GameID: "custom-1", GameName: "Space Race", Mood: compose.Original})

	assert.Equal(t, ambience.Space, result.Ambience)
}

func TestFreeUserIsRefusedAMoodThatIsAlreadyStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.user.IsPro = true
	f.storeTrack("1", compose.Epic)

	_, err := f.RequestSoundtrack(t.Context(), account.User{ID: uuid.New()}, Request{GameID: "1", Mood: compose.Epic})

	assert.ErrorIs(t, err, ErrProRequired)
}

func TestConcurrentRequestsRenderATrackOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testsupport.StartWorkers(t, f.deps.Queue)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			_, err := f.RequestSoundtrack(t.Context(), f.user, Request{GameID: "1", Mood: compose.Original})
			assert.NoError(t, err)
		})
	}
	requests.Wait()
	f.waitUntilReady("1")

	assert.EqualValues(t, 1, f.renderCount.Load())
}

func TestRepeatedJobDoesNotRenderAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	grant := f.storeTrack("1", compose.Original)

	require.NoError(t, f.renderTrack(t.Context(), grant.TrackID))

	assert.EqualValues(t, 1, f.renderCount.Load())
}

func TestRequestReplacesAJobThatRedisLost(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.requestOriginal("1")

	deps := f.deps
	deps.Queue = testsupport.NewQueue(t)
	f.Service = NewService(deps)
	testsupport.StartWorkers(t, deps.Queue)
	f.waitUntilReady("1")

	assert.EqualValues(t, 1, f.renderCount.Load())
}

func TestTrackWhoseFileIsLostIsRenderedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	grant := f.storeTrack("1", compose.Original)
	require.NoError(t, f.deps.Bucket.Delete(t.Context(), buildBlobKey(grant.TrackID)))

	assert.Nil(t, f.requestOriginal("1").Grant)
	assert.NoError(t, f.checkAccess(f.storeTrack("1", compose.Original)))
}

func TestUserAtTheLimitOfNewTracks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for index := range newTrackRateLimit.Count {
		f.requestOriginal(strconv.Itoa(index))
	}

	t.Run("is refused another", func(t *testing.T) {
		_, err := f.RequestSoundtrack(t.Context(), f.user, Request{GameID: "refused", Mood: compose.Original})

		assert.Equal(t, apperror.RateLimited, apperror.From(err).Kind)
		assert.NotContains(t, f.listStoredGameIDs(), "refused")
	})
	t.Run("can request an earlier track", func(t *testing.T) {
		_, err := f.RequestSoundtrack(t.Context(), f.user, Request{GameID: "0", Mood: compose.Original})

		assert.NoError(t, err)
	})
	t.Run("does not limit other users", func(t *testing.T) {
		otherUser := account.User{ID: uuid.New()}

		_, err := f.RequestSoundtrack(t.Context(), otherUser, Request{GameID: "other", Mood: compose.Original})

		assert.NoError(t, err)
	})
}

package music

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/compose"
)

func TestRenderPastTheLimitEvictsTheLeastRecentlyUsedTrack(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeTrack("1", compose.Original)
	evictedGrant := f.storeTrack("2", compose.Original)
	f.requestOriginal("1")

	f.storeTrack("3", compose.Original)

	assert.Equal(t, []string{"1", "3"}, f.listStoredGameIDs())
	assert.ErrorIs(t, f.checkAccess(evictedGrant), ErrTrackNotFound)
}

func TestLatestTrackIsKeptEvenIfItExceedsTheLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.deps.StorageLimitBytes = 1
	f.storeTrack("1", compose.Original)

	f.storeTrack("2", compose.Original)

	assert.Equal(t, []string{"2"}, f.listStoredGameIDs())
}

func TestEvictionDeletesAnUnrenderedTrackOnceItIsAbandoned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeTrack("stored", compose.Original)
	f.requestOriginal("abandoned")
	f.clock.Advance(abandonedTrackAge)
	f.requestOriginal("pending")

	require.NoError(t, f.evictTracks(t.Context()))

	assert.Equal(t, []string{"pending", "stored"}, f.listStoredGameIDs())
}

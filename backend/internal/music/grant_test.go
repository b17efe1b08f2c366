package music

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/soundtrack/compose"
)

func TestGrantOfOneTrackDoesNotOpenAnother(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.user.IsPro = true
	grant := f.storeTrack("1", compose.Original)

	grant.TrackID = f.storeTrack("1", compose.Epic).TrackID

	assert.ErrorIs(t, f.checkAccess(grant), ErrInvalidGrant)
}

func TestGrantCannotBeExtended(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	grant := f.storeTrack("1", compose.Original)

	grant.ExpiresAt++

	assert.ErrorIs(t, f.checkAccess(grant), ErrInvalidGrant)
}

func TestGrantExpiresAfterItsLifetime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	grant := f.storeTrack("1", compose.Original)

	f.clock.Advance(GrantLifetime - time.Hour)
	require.NoError(t, f.checkAccess(grant))
	f.clock.Advance(time.Hour)

	assert.ErrorIs(t, f.checkAccess(grant), ErrInvalidGrant)
}

func TestOnlyTheGrantOfAMoodExpiresWithPro(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.user.IsPro, f.user.ProExpiresAt = true, new(f.clock.Now().Add(time.Hour))
	originalGrant, moodGrant := f.storeTrack("1", compose.Original), f.storeTrack("1", compose.Calm)

	f.clock.Set(*f.user.ProExpiresAt)

	require.NoError(t, f.checkAccess(originalGrant))
	assert.ErrorIs(t, f.checkAccess(moodGrant), ErrInvalidGrant)
}

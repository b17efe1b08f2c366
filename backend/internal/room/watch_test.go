package room_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/room"
)

func TestSlowWatcherReceivesTheFinalValue(t *testing.T) {
	f := newFixture(t)
	hostWatcher := f.startWatcher(f.host)

	for life := range 10 {
		f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: life}))
	}

	assert.True(t, hostWatcher.waitForLife(guestSeat, 9))
}

func TestHeartbeatDeliversAChangeThatWasNotPublished(t *testing.T) {
	f := newFixture(t)
	hostWatcher := f.startWatcher(f.host)
	require.NoError(t, f.db.Model(&f.room.Players[guestSeat]).Update("life", 4).Error)

	hostWatcher.heartbeats <- f.clock.Now()

	assert.True(t, hostWatcher.waitForLife(guestSeat, 4))
}

func TestStreamEndsAfterTheSnapshotOfTheEndedGame(t *testing.T) {
	f := newFixture(t)
	guestWatcher := f.startWatcher(f.guest)

	f.requireRoom(f.EndGame(t.Context(), f.host, f.room.Code))

	assert.Equal(t, room.StatusEnded, f.requireRoom(guestWatcher.waitForEnd()).Status)
}

func TestReleasedGuestReceivesNoFurtherSnapshot(t *testing.T) {
	f := newFixture(t)
	guestWatcher := f.startWatcher(f.guest)

	released := f.requireRoom(f.releaseSeat(f.host, guestSeat))

	assert.Less(t, f.requireRoom(guestWatcher.waitForEnd()).Version, released.Version)
}

func TestStreamEndsOnShutdown(t *testing.T) {
	f := newFixture(t)
	hostWatcher := f.startWatcher(f.host)

	f.stopBroker()

	_, err := hostWatcher.waitForEnd()
	assert.NoError(t, err)
}

func TestStreamsOfOneRoomAreLimited(t *testing.T) {
	f := newFixture(t)
	for range room.MaxStreamsPerRoom {
		f.startWatcher(f.guest)
	}

	assert.ErrorIs(t, f.startWatcher(f.guest).err, room.ErrTooManyStreams)
}

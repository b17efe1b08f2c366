package room_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/room"
)

func TestOnlyTheOwnerOfASeatSetsItsLife(t *testing.T) {
	f := newFixture(t)
	for name, test := range map[string]struct {
		caller      room.Caller
		seat        int
		expectedErr error
	}{
		"guest, own seat":     {f.guest, guestSeat, nil},
		"guest, host's seat":  {f.guest, hostSeat, room.ErrNotOwnSeat},
		"guest, free seat":    {f.guest, freeSeat, room.ErrNotOwnSeat},
		"host, own seat":      {f.host, hostSeat, nil},
		"host, free seat":     {f.host, freeSeat, nil},
		"host, guest's seat":  {f.host, guestSeat, room.ErrNotOwnSeat},
		"outsider, free seat": {f.createCaller(), freeSeat, room.ErrNotMember},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.setLife(test.caller, test.seat, room.LifeUpdate{Life: 7})

			assert.ErrorIs(t, err, test.expectedErr)
		})
	}
}

func TestZeroLifeIsStored(t *testing.T) {
	f := newFixture(t)

	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 0}))

	assert.Zero(t, f.loadPlayer(guestSeat).Life)
}

func TestDelayedWriteDoesNotOverwriteALaterOneOfTheSameDevice(t *testing.T) {
	f := newFixture(t)
	writerID := uuid.New()
	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 18, WriterID: writerID, Sequence: 2}))

	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 19, WriterID: writerID, Sequence: 1}))

	assert.Equal(t, 18, f.loadPlayer(guestSeat).Life)
}

func TestLastWriteWinsBetweenDevices(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 18, WriterID: uuid.New(), Sequence: 2}))

	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 19, WriterID: uuid.New(), Sequence: 1}))

	assert.Equal(t, 19, f.loadPlayer(guestSeat).Life)
}

func TestConcurrentWritesGetDistinctVersions(t *testing.T) {
	const writeCount = 12
	f := newFixture(t)

	var writers sync.WaitGroup
	for life := range writeCount {
		writers.Go(func() {
			_, err := f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: life})
			assert.NoError(t, err)
		})
	}
	writers.Wait()

	assert.Equal(t, f.room.Version+writeCount, f.requireRoom(f.GetRoom(t.Context(), f.host, f.room.Code)).Version)
}

func TestRestartResetsLifeAndTheStartTime(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 3}))
	f.clock.Advance(time.Hour)

	restarted := f.requireRoom(f.RestartGame(t.Context(), f.host, f.room.Code))

	assert.Equal(t, 20, f.loadPlayer(guestSeat).Life)
	assert.Equal(t, f.clock.Now(), restarted.StartedAt)
}

func TestWriteFromBeforeARestartIsIgnored(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.RestartGame(t.Context(), f.host, f.room.Code))

	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 3, RestartCount: new(0)}))

	assert.Equal(t, 20, f.loadPlayer(guestSeat).Life)
}

func TestGuestCannotRestartOrEndTheGame(t *testing.T) {
	f := newFixture(t)

	_, restartErr := f.RestartGame(t.Context(), f.guest, f.room.Code)
	_, endErr := f.EndGame(t.Context(), f.guest, f.room.Code)

	require.ErrorIs(t, restartErr, room.ErrNotHost)
	require.ErrorIs(t, endErr, room.ErrNotHost)
}

func TestEndedGameIsReadOnly(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.EndGame(t.Context(), f.host, f.room.Code))

	_, err := f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 3})

	require.ErrorIs(t, err, room.ErrEnded)
	assert.Equal(t, 20, f.loadPlayer(guestSeat).Life)
}

func TestRoomExpiresTwelveHoursAfterItsLastChange(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(11 * time.Hour)
	f.requireRoom(f.setLife(f.guest, guestSeat, room.LifeUpdate{Life: 3}))
	f.clock.Advance(12*time.Hour - time.Second)
	f.requireRoom(f.GetRoom(t.Context(), f.host, f.room.Code))

	f.clock.Advance(time.Second)
	_, err := f.GetRoom(t.Context(), f.host, f.room.Code)

	assert.ErrorIs(t, err, room.ErrExpired)
}

func TestExpiredRoomIsDeletedAfterTheRetentionPeriod(t *testing.T) {
	f := newFixture(t)
	for _, expectedErr := range []error{room.ErrExpired, room.ErrNotFound} {
		f.clock.Advance(room.RetentionPeriod / 2)

		require.NoError(t, f.DeleteExpiredRooms(t.Context()))

		_, err := f.GetRoom(t.Context(), f.host, f.room.Code)
		require.ErrorIs(t, err, expectedErr)
	}
}

package room_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/room"
)

func TestRejoiningKeepsTheSeat(t *testing.T) {
	f := newFixture(t)

	rejoined := f.requireRoom(f.JoinRoom(t.Context(), f.guest, f.room.Code, nil))

	assert.Equal(t, f.room.Players, rejoined.Players)
}

func TestMovingToAnotherSeatFreesThePreviousOne(t *testing.T) {
	f := newFixture(t)

	f.requireRoom(f.JoinRoom(t.Context(), f.guest, f.room.Code, new(freeSeat)))

	assert.Nil(t, f.loadPlayer(guestSeat).DeviceUserID)
	assert.Equal(t, &f.guest.ID, f.loadPlayer(freeSeat).DeviceUserID)
}

func TestJoinRefusesAnUnavailableSeat(t *testing.T) {
	f := newFixture(t)
	for seat, expectedErr := range map[int]error{guestSeat: room.ErrSeatTaken, freeSeat + 1: room.ErrInvalidSeat} {
		_, err := f.JoinRoom(t.Context(), f.createCaller(), f.room.Code, &seat)

		require.ErrorIs(t, err, expectedErr)
	}
}

func TestOneOfTwoConcurrentGuestsGetsTheLastSeat(t *testing.T) {
	f := newFixture(t)

	results := make(chan error)
	for _, caller := range []room.Caller{f.createCaller(), f.createCaller()} {
		go func() {
			_, err := f.JoinRoom(t.Context(), caller, f.room.Code, nil)
			results <- err
		}()
	}

	assert.ElementsMatch(t, []error{nil, room.ErrFull}, []error{<-results, <-results})
}

func TestFullRoomListsNoSeats(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.JoinRoom(t.Context(), f.createCaller(), f.room.Code, nil))

	_, err := f.ListAvailableSeats(t.Context(), f.createCaller(), f.room.Code)

	assert.ErrorIs(t, err, room.ErrFull)
}

func TestGuestWhoLeftCannotReadTheRoom(t *testing.T) {
	f := newFixture(t)
	f.requireRoom(f.releaseSeat(f.guest, guestSeat))

	_, err := f.GetRoom(t.Context(), f.guest, f.room.Code)

	assert.ErrorIs(t, err, room.ErrNotMember)
}

func TestGuestCannotReleaseAnotherSeat(t *testing.T) {
	f := newFixture(t)

	_, err := f.releaseSeat(f.guest, hostSeat)

	assert.ErrorIs(t, err, room.ErrNotOwnSeat)
}

func exhaustGuesses(t *testing.T, f *fixture, caller room.Caller) {
	t.Helper()
	var err error
	for range 31 {
		_, err = f.ListAvailableSeats(t.Context(), caller, "AAAAAA")
	}
	require.Equal(t, apperror.RateLimited, apperror.From(err).Kind)
}

func TestGuessLimitAlsoRefusesTheRightCode(t *testing.T) {
	f := newFixture(t)
	outsider := f.createCaller()
	exhaustGuesses(t, f, outsider)

	_, err := f.JoinRoom(t.Context(), outsider, f.room.Code, nil)

	assert.Equal(t, apperror.RateLimited, apperror.From(err).Kind)
}

func TestGuessLimitOfANetworkCoversAllItsUsers(t *testing.T) {
	f := newFixture(t)
	var err error

	// The limit is 300, and it restores one guess every two seconds.
	for range 350 {
		caller := room.Caller{User: account.User{ID: uuid.New()}, Network: "192.0.2.2"}
		if _, err = f.GetRoom(t.Context(), caller, "AAAAAA"); !errors.Is(err, room.ErrNotFound) {
			break
		}
	}

	assert.Equal(t, apperror.RateLimited, apperror.From(err).Kind)
}

func TestGuessLimitDoesNotApplyToTheCallersOwnRoom(t *testing.T) {
	f := newFixture(t)
	exhaustGuesses(t, f, f.guest)

	_, err := f.GetRoom(t.Context(), f.guest, f.room.Code)

	assert.NoError(t, err)
}

func TestDeletingAGuestFreesTheirSeat(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.db.Delete(&f.guest.User).Error)

	assert.Nil(t, f.loadPlayer(guestSeat).DeviceUserID)
}

func TestDeletingTheHostDeletesTheRoom(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.db.Delete(&f.host.User).Error)

	_, err := f.GetRoom(t.Context(), f.guest, f.room.Code)
	assert.ErrorIs(t, err, room.ErrNotFound)
}

package room

import (
	"context"
	"slices"

	"github.com/google/uuid"
)

// ListAvailableSeats returns the seats that caller may take: the free ones, and one that caller holds.
// It returns ErrEnded, and ErrFull when there are none.
func (s *Service) ListAvailableSeats(ctx context.Context, caller Caller, code string) ([]Player, error) {
	room, err := s.loadRoom(ctx, s.deps.DB, caller, code, anyoneWithCode)
	if err != nil {
		return nil, err
	}
	if room.Status == StatusEnded {
		return nil, ErrEnded
	}
	available := slices.DeleteFunc(room.Players, func(player Player) bool {
		return !player.isFree() && !player.isHeldBy(caller.ID)
	})
	if len(available) == 0 {
		return nil, ErrFull
	}
	return available, nil
}

// JoinRoom moves caller to seat. When seat is nil, caller keeps their seat or takes the first free one.
// It returns ErrFull, ErrSeatTaken or ErrInvalidSeat.
func (s *Service) JoinRoom(ctx context.Context, caller Caller, code string, seat *int) (Room, error) {
	return s.changeRoom(ctx, caller, code, anyoneWithCode, func(room *Room) error {
		if current := room.findSeatOf(caller.ID); current != nil {
			if seat == nil {
				return nil
			}
			current.DeviceUserID = nil
		}
		player, err := room.findFreeSeat(seat)
		if err != nil {
			return err
		}
		player.DeviceUserID = &caller.ID
		return nil
	})
}

func (r Room) findFreeSeat(seat *int) (*Player, error) {
	firstFree := r.findPlayer(Player.isFree)
	switch {
	case firstFree == nil:
		return nil, ErrFull
	case seat == nil:
		return firstFree, nil
	case *seat >= len(r.Players):
		return nil, ErrInvalidSeat
	case !r.Players[*seat].isFree():
		return nil, ErrSeatTaken
	}
	return &r.Players[*seat], nil
}

// ReleaseSeat returns the seat of playerID to the host. A guest may release their own seat only.
func (s *Service) ReleaseSeat(ctx context.Context, caller Caller, code string, playerID uuid.UUID) (Room, error) {
	return s.changeRoom(ctx, caller, code, membersOnly, func(room *Room) error {
		player := room.findPlayerByID(playerID)
		if player == nil {
			return ErrPlayerNotFound
		}
		if !player.isHeldBy(caller.ID) && room.HostUserID != caller.ID {
			return ErrNotOwnSeat
		}
		player.DeviceUserID = nil
		return nil
	})
}

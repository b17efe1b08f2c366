package room

import (
	"context"

	"github.com/google/uuid"
)

// LifeUpdate sets a player's life. Its optional fields let the server recognize a delayed request.
type LifeUpdate struct {
	Life int
	// WriterID identifies a device, and Sequence grows with each of its updates.
	WriterID uuid.UUID
	Sequence int
	// RestartCount is that of the game to which Life belongs.
	RestartCount *int
}

func (u LifeUpdate) isOutdated(room Room, player Player) bool {
	isSuperseded := u.Sequence > 0 && u.WriterID == player.WriterID && u.Sequence <= player.WriteSequence
	return isSuperseded || (u.RestartCount != nil && *u.RestartCount != room.RestartCount)
}

// SetLife applies update to playerID, unless the same device has sent a later one or the game has restarted.
// It returns ErrNotOwnSeat unless caller holds the seat, or the seat is free and caller is the host.
func (s *Service) SetLife(ctx context.Context, caller Caller, code string, playerID uuid.UUID, update LifeUpdate) (Room, error) {
	return s.changeRoom(ctx, caller, code, membersOnly, func(room *Room) error {
		player := room.findPlayerByID(playerID)
		if player == nil {
			return ErrPlayerNotFound
		}
		canEdit := player.isHeldBy(caller.ID) || (player.isFree() && room.HostUserID == caller.ID)
		if !canEdit {
			return ErrNotOwnSeat
		}
		if !update.isOutdated(*room, *player) {
			player.Life, player.WriterID, player.WriteSequence = update.Life, update.WriterID, update.Sequence
		}
		return nil
	})
}

// RestartGame gives every player the starting life. It returns ErrNotHost to a guest.
func (s *Service) RestartGame(ctx context.Context, caller Caller, code string) (Room, error) {
	return s.changeRoom(ctx, caller, code, hostOnly, func(room *Room) error {
		room.RestartCount++
		room.StartedAt = s.deps.Now()
		for seat := range room.Players {
			room.Players[seat].Life = room.StartingLife
		}
		return nil
	})
}

// EndGame makes the room read-only. It returns ErrNotHost to a guest.
func (s *Service) EndGame(ctx context.Context, caller Caller, code string) (Room, error) {
	return s.changeRoom(ctx, caller, code, hostOnly, func(room *Room) error {
		room.Status = StatusEnded
		return nil
	})
}

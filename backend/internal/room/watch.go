package room

import (
	"context"
	"errors"
	"time"
)

// HeartbeatInterval is a third of the app's idle timeout for event streams.
const HeartbeatInterval = 15 * time.Second

// WatchRoom calls send with the room, then with each change. On each heartbeat it sends the stored room,
// which covers a lost event, expiry and the deletion of an account.
//
// It returns nil when the game ends, the caller loses their seat, the Broker stops delivering or ctx is done.
func (s *Service) WatchRoom(ctx context.Context, caller Caller, code string, heartbeats <-chan time.Time, send func(Room) error) error {
	room, err := s.GetRoom(ctx, caller, code)
	if err != nil {
		return err
	}
	changes, err := s.Events.subscribers.addSubscriber(room.ID)
	if err != nil {
		return err
	}
	defer s.Events.subscribers.removeSubscriber(room.ID, changes)

	// The room may have changed before the subscription.
	room, err = s.GetRoom(ctx, caller, code)
	for isOpen := true; err == nil && isOpen && room.HasMember(caller.ID); {
		if err := send(room); err != nil || room.Status == StatusEnded {
			return err
		}
		select {
		case room, isOpen = <-changes:
		case <-heartbeats:
			room, err = s.GetRoom(ctx, caller, code)
		case <-ctx.Done():
			return nil
		}
	}
	if errors.Is(err, ErrNotMember) || ctx.Err() != nil {
		return nil
	}
	return err
}

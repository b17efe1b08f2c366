package room

import (
	"slices"
	"sync"

	"github.com/google/uuid"
)

// MaxStreamsPerRoom limits one process. It allows each of eight players three dead connections that are not yet detected.
const MaxStreamsPerRoom = 32

// subscriberRegistry holds a channel for each event stream of this process. Its zero value accepts none.
type subscriberRegistry struct {
	mutex sync.Mutex
	// channelsByRoomID is nil while the registry accepts no subscribers.
	channelsByRoomID map[uuid.UUID][]chan Room
}

func (r *subscriberRegistry) startAccepting() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.channelsByRoomID == nil {
		r.channelsByRoomID = map[uuid.UUID][]chan Room{}
	}
}

// closeAll closes every channel and stops accepting subscribers.
func (r *subscriberRegistry) closeAll() (wasAccepting bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, channels := range r.channelsByRoomID {
		for _, channel := range channels {
			close(channel)
		}
	}
	wasAccepting = r.channelsByRoomID != nil
	r.channelsByRoomID = nil
	return wasAccepting
}

func (r *subscriberRegistry) addSubscriber(roomID uuid.UUID) (chan Room, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.channelsByRoomID == nil {
		return nil, ErrNoEvents
	}
	if len(r.channelsByRoomID[roomID]) >= MaxStreamsPerRoom {
		return nil, ErrTooManyStreams
	}
	channel := make(chan Room, 1)
	r.channelsByRoomID[roomID] = append(r.channelsByRoomID[roomID], channel)
	return channel, nil
}

func (r *subscriberRegistry) removeSubscriber(roomID uuid.UUID, channel chan Room) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(r.channelsByRoomID[roomID], func(other chan Room) bool { return other == channel })
	if len(remaining) == 0 {
		delete(r.channelsByRoomID, roomID)
	} else {
		r.channelsByRoomID[roomID] = remaining
	}
}

// deliverRoom never blocks: the channel of a slow subscriber keeps the newest snapshot alone.
func (r *subscriberRegistry) deliverRoom(room Room) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, channel := range r.channelsByRoomID[room.ID] {
		newest := room
		select {
		case unread := <-channel:
			if unread.Version > room.Version {
				newest = unread
			}
		default:
		}
		channel <- newest
	}
}

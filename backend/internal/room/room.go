package room

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// IdleLifetime is how long a room lasts after its last change.
const IdleLifetime = 12 * time.Hour

// Status tells whether a room still accepts changes.
type Status string

// The statuses of a room.
const (
	StatusActive Status = "active"
	StatusEnded  Status = "ended"
)

// Room is a row of the rooms table, with its players in seat order.
type Room struct {
	ID           uuid.UUID
	Code         string
	HostUserID   uuid.UUID
	StartingLife int
	GameID       string
	GameName     string
	Status       Status
	// Version grows with each change, so that a client can discard an outdated snapshot.
	Version      int
	RestartCount int
	StartedAt    time.Time
	ChangedAt    time.Time
	CreatedAt    time.Time
	Players      []Player
}

// Player is a row of the room_players table.
type Player struct {
	ID     uuid.UUID
	RoomID uuid.UUID
	// Seat is the player's index in Room.Players.
	Seat int
	// DeviceUserID is nil for a free seat, which the host controls.
	DeviceUserID  *uuid.UUID
	Name          string
	Color         string
	Pattern       string
	Life          int
	WriterID      uuid.UUID `json:"-"`
	WriteSequence int       `json:"-"`
}

// TableName implements GORM's Tabler.
func (Player) TableName() string { return "room_players" }

// HasMember reports whether userID hosts the room or holds one of its seats.
func (r Room) HasMember(userID uuid.UUID) bool {
	return r.HostUserID == userID || r.findSeatOf(userID) != nil
}

func (r Room) findSeatOf(userID uuid.UUID) *Player {
	return r.findPlayer(func(player Player) bool { return player.isHeldBy(userID) })
}

func (r Room) findPlayerByID(playerID uuid.UUID) *Player {
	return r.findPlayer(func(player Player) bool { return player.ID == playerID })
}

// findPlayer returns a pointer into r.Players, or nil when no player matches.
func (r Room) findPlayer(isMatch func(Player) bool) *Player {
	if index := slices.IndexFunc(r.Players, isMatch); index >= 0 {
		return &r.Players[index]
	}
	return nil
}

func (p Player) isFree() bool { return p.DeviceUserID == nil }

func (p Player) isHeldBy(userID uuid.UUID) bool { return !p.isFree() && *p.DeviceUserID == userID }

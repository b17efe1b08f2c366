package room

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/ratelimit"
)

const (
	// codeAlphabet lacks characters that look alike (0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V) and vowels, which would spell words.
	codeAlphabet    = "34679CDFGHJKMNPRTWXY"
	codeLength      = 6
	maxCodeAttempts = 5
)

var creationRateLimit = ratelimit.Rule{Name: "roomCreations", Count: 30, Period: time.Hour}

// The default styles, by seat.
var (
	defaultColors   = []string{"#F28B7D", "#7DB4EA", "#6CCBA4", "#F0C35C", "#B9A0F0", "#F09BC6", "#B7D36B", "#AEB8C8"}
	defaultPatterns = []string{"dots", "stripes", "grid", "rings", "waves", "chevrons", "triangles", "crosses"}
)

// Setup describes a new room with one to eight players.
type Setup struct {
	StartingLife int
	GameID       string
	GameName     string
	HostSeat     int
	// Elapsed is how long the game has run before the room opens.
	Elapsed time.Duration
	Players []PlayerSetup
}

// PlayerSetup describes one seat. Every field but Name has a default.
type PlayerSetup struct {
	Name    string
	Color   string
	Pattern string
	Life    *int
}

// CreateRoom stores a room with an unused code, in which caller is the host and holds setup.HostSeat.
func (s *Service) CreateRoom(ctx context.Context, caller Caller, setup Setup) (Room, error) {
	if caller.IsAnonymous {
		return Room{}, account.ErrSignInRequired
	}
	if setup.HostSeat >= len(setup.Players) {
		return Room{}, ErrInvalidSeat
	}
	if err := s.deps.Limiter.Allow(ctx, creationRateLimit, caller.ID.String()); err != nil {
		return Room{}, err
	}

	room := buildRoom(caller.ID, setup, s.deps.Now())
	for attempt := 1; ; attempt++ {
		room.Code = generateCode()
		err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return tx.Create(&room).Error })
		if err == nil {
			return room, nil
		}
		if !errors.Is(err, gorm.ErrDuplicatedKey) || attempt == maxCodeAttempts {
			return Room{}, fmt.Errorf("create room: %w", err)
		}
	}
}

func buildRoom(hostUserID uuid.UUID, setup Setup, now time.Time) Room {
	room := Room{
		ID:           uuid.New(),
		HostUserID:   hostUserID,
		StartingLife: setup.StartingLife,
		GameID:       setup.GameID,
		GameName:     setup.GameName,
		Status:       StatusActive,
		Version:      1,
		StartedAt:    now.Add(-setup.Elapsed),
		ChangedAt:    now,
		CreatedAt:    now,
	}
	for seat, player := range setup.Players {
		room.Players = append(room.Players, Player{
			ID:      uuid.New(),
			RoomID:  room.ID,
			Seat:    seat,
			Name:    player.Name,
			Color:   cmp.Or(player.Color, defaultColors[seat]),
			Pattern: cmp.Or(player.Pattern, defaultPatterns[seat]),
			Life:    *cmp.Or(player.Life, &setup.StartingLife),
		})
	}
	room.Players[setup.HostSeat].DeviceUserID = &hostUserID
	return room
}

func generateCode() string {
	code := make([]byte, codeLength)
	for index := range code {
		offset, _ := rand.Int(rand.Reader, big.NewInt(int64(len(codeAlphabet)))) // rand.Reader never fails
		code[index] = codeAlphabet[offset.Int64()]
	}
	return string(code)
}

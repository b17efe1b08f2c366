package room

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
)

// A guess is a request for a code whose room the caller is not a member of.
var (
	userGuessRateLimit    = ratelimit.Rule{Name: "roomGuessesByUser", Count: 30, Period: 10 * time.Minute}
	networkGuessRateLimit = ratelimit.Rule{Name: "roomGuessesByNetwork", Count: 300, Period: 10 * time.Minute}
	changeRateLimit       = ratelimit.Rule{Name: "roomChanges", Count: 1200, Period: time.Minute}
)

// guessTimeout bounds the time for which a join holds the room's row lock while Redis does not answer.
const guessTimeout = 2 * time.Second

// access says who may send a request for a room.
type access int

const (
	anyoneWithCode access = iota
	membersOnly
	hostOnly
)

// GetRoom returns the room with code. It returns ErrNotFound, ErrExpired or ErrNotMember.
func (s *Service) GetRoom(ctx context.Context, caller Caller, code string) (Room, error) {
	return s.loadRoom(ctx, s.deps.DB, caller, code, membersOnly)
}

// loadRoom reads a room through db and checks that caller has the required access.
func (s *Service) loadRoom(ctx context.Context, db *gorm.DB, caller Caller, code string, required access) (Room, error) {
	if caller.IsAnonymous {
		return Room{}, account.ErrSignInRequired
	}
	// The players are read after the room, so they are never older than its Version.
	var room Room
	err := db.WithContext(ctx).Preload("Players", orderBySeat).Take(&room, "code = ?", strings.ToUpper(code)).Error
	isMissing := errors.Is(err, gorm.ErrRecordNotFound)
	if err != nil && !isMissing {
		return Room{}, fmt.Errorf("load room: %w", err)
	}

	isMember := room.HasMember(caller.ID)
	if !isMember {
		if err := s.countGuess(ctx, caller); err != nil {
			return Room{}, err
		}
	}
	switch {
	case isMissing:
		return Room{}, ErrNotFound
	case s.deps.Now().Sub(room.ChangedAt) >= IdleLifetime:
		return Room{}, ErrExpired
	case required != anyoneWithCode && !isMember:
		return Room{}, ErrNotMember
	case required == hostOnly && room.HostUserID != caller.ID:
		return Room{}, ErrNotHost
	}
	return room, nil
}

func orderBySeat(db *gorm.DB) *gorm.DB { return db.Order("seat") }

func (s *Service) countGuess(ctx context.Context, caller Caller) error {
	ctx, cancel := context.WithTimeout(ctx, guessTimeout)
	defer cancel()
	if err := s.deps.Limiter.Allow(ctx, userGuessRateLimit, caller.ID.String()); err != nil {
		return err
	}
	return s.deps.Limiter.Allow(ctx, networkGuessRateLimit, caller.Network)
}

// countChange admits the change when Redis does not answer, so that running games survive an outage.
func (s *Service) countChange(ctx context.Context, caller Caller) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	err := s.deps.Limiter.Allow(ctx, changeRateLimit, caller.ID.String())
	if apperror.From(err).Kind == apperror.RateLimited {
		return err
	}
	return nil
}

// changeRoom applies change to an active room under its row lock, then publishes the result.
func (s *Service) changeRoom(ctx context.Context, caller Caller, code string, required access, change func(*Room) error) (Room, error) {
	if err := s.countChange(ctx, caller); err != nil {
		return Room{}, err
	}
	var room Room
	err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		room, err = s.loadRoom(ctx, tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), caller, code, required)
		if err != nil {
			return err
		}
		if room.Status == StatusEnded {
			return ErrEnded
		}
		previousPlayers := slices.Clone(room.Players)
		if err := change(&room); err != nil {
			return err
		}
		room.Version++
		room.ChangedAt = s.deps.Now()
		return saveRoom(tx, room, previousPlayers)
	})
	if err != nil {
		return Room{}, err
	}
	s.Events.publishRoom(ctx, room)
	return room, nil
}

func saveRoom(tx *gorm.DB, room Room, previousPlayers []Player) error {
	if err := tx.Select("Status", "Version", "RestartCount", "StartedAt", "ChangedAt").Updates(&room).Error; err != nil {
		return fmt.Errorf("save room %s: %w", room.ID, err)
	}
	for seat, player := range room.Players {
		if player == previousPlayers[seat] {
			continue
		}
		if err := tx.Select("DeviceUserID", "Life", "WriterID", "WriteSequence").Updates(&player).Error; err != nil {
			return fmt.Errorf("save seat %d of room %s: %w", seat, room.ID, err)
		}
	}
	return nil
}

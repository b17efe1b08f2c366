// Package room shares a life counter between the phones at one table.
//
// PostgreSQL holds each room. Every change is published through Redis as a whole snapshot,
// so a client that misses one loses nothing.
package room

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/jobs"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/redisdb"
)

// RetentionPeriod keeps an expired room long enough for its code to be reported as expired.
const RetentionPeriod = 7 * 24 * time.Hour

// The errors that a client can act on.
var (
	ErrNotFound       = apperror.NewWithCode(apperror.NotFound, "roomNotFound", "no room has this code")
	ErrExpired        = apperror.NewWithCode(apperror.NotFound, "roomExpired", "the room has not changed for %s", IdleLifetime)
	ErrEnded          = apperror.NewWithCode(apperror.Conflict, "roomEnded", "the host has ended the game")
	ErrFull           = apperror.NewWithCode(apperror.Conflict, "roomFull", "the room has no free seat")
	ErrSeatTaken      = apperror.NewWithCode(apperror.Conflict, "seatTaken", "another user holds this seat")
	ErrNotMember      = apperror.NewWithCode(apperror.Forbidden, "notRoomMember", "the caller is not a member of the room")
	ErrNotHost        = apperror.New(apperror.Forbidden, "the caller is not the room's host")
	ErrNotOwnSeat     = apperror.New(apperror.Forbidden, "the player's deviceUserId is not the caller")
	ErrPlayerNotFound = apperror.New(apperror.NotFound, "the room has no player with this id")
	ErrInvalidSeat    = apperror.New(apperror.InvalidRequest, "seat must be an index of players")
	ErrNoEvents       = apperror.New(apperror.Unavailable, "room events are unavailable: poll the room instead")
	ErrTooManyStreams = apperror.New(apperror.RateLimited, "the room has %d open event streams", MaxStreamsPerRoom)
)

// Caller is the user who sends a request, and the network that it comes from.
type Caller struct {
	account.User
	Network string
}

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB      *gorm.DB
	Redis   *redisdb.Client
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Logger  *slog.Logger
	Now     func() time.Time
}

// Service stores rooms and delivers their changes. Its methods accept a code in any letter case.
type Service struct {
	// Events delivers changes for as long as its Run method runs.
	Events *Broker

	deps Dependencies
}

// NewService returns a Service and registers its periodic job.
func NewService(deps Dependencies) *Service {
	service := &Service{Events: newBroker(deps.Redis, deps.Logger), deps: deps}
	deps.Queue.HandlePeriodic("room:deleteExpired", time.Hour, service.DeleteExpiredRooms)
	return service
}

// DeleteExpiredRooms deletes the rooms that have not changed for RetentionPeriod.
func (s *Service) DeleteExpiredRooms(ctx context.Context) error {
	cutoff := s.deps.Now().Add(-RetentionPeriod)
	if err := s.deps.DB.WithContext(ctx).Delete(&Room{}, "changed_at <= ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete expired rooms: %w", err)
	}
	return nil
}

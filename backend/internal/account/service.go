// Package account manages users and their sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
)

// ErrUserNotFound is returned for the id of a user that does not exist.
var ErrUserNotFound = apperror.New(apperror.NotFound, "user not found")

// anonymousUserRateLimit admits a games club on one network, and bounds the free questions of one address.
var anonymousUserRateLimit = ratelimit.Rule{Name: "anonymousUsers", Count: 30, Period: time.Hour}

// Service creates and authenticates users.
type Service struct {
	db            *gorm.DB
	limiter       *ratelimit.Limiter
	sessionSecret []byte
	now           func() time.Time
}

// NewService returns a Service that signs session tokens with sessionSecret.
func NewService(db *gorm.DB, limiter *ratelimit.Limiter, sessionSecret string, now func() time.Time) *Service {
	return &Service{db: db, limiter: limiter, sessionSecret: []byte(sessionSecret), now: now}
}

// CreateAnonymousUser stores a new user and returns it with a session token.
// It returns an apperror.RateLimited error when clientNetwork has created too many.
func (s *Service) CreateAnonymousUser(ctx context.Context, clientNetwork string) (user User, token string, err error) {
	if err := s.limiter.Allow(ctx, anonymousUserRateLimit, clientNetwork); err != nil {
		return User{}, "", err
	}
	user = NewAnonymousUser(s.now())
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		token, err = s.createSession(tx, user.ID)
		return err
	})
	if err != nil {
		return User{}, "", fmt.Errorf("create anonymous user: %w", err)
	}
	return user, token, nil
}

// GetUser returns the user with userID, or ErrUserNotFound.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return user.ApplyExpiry(s.now()), nil
}

// SetEntitlement stores whether userID is Pro, until expiresAt or, when that is nil, without an end.
// It returns ErrUserNotFound for an unknown userID.
func (s *Service) SetEntitlement(ctx context.Context, userID uuid.UUID, isPro bool, expiresAt *time.Time) error {
	result := s.db.WithContext(ctx).Model(&User{}).Where("id = ?", userID).
		Updates(map[string]any{"is_pro": isPro, "pro_expires_at": expiresAt})
	if result.Error != nil {
		return fmt.Errorf("set entitlement of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrUserNotFound
	}
	return nil
}

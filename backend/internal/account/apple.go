package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
)

// The errors of Apple sign-in.
var (
	ErrInvalidAppleToken = apperror.NewWithCode(apperror.InvalidRequest, "invalidAppleToken", "identityToken is invalid, expired or already used")
	ErrAppleUnavailable  = apperror.NewWithCode(apperror.Unavailable, "appleSignInUnavailable", "Apple sign-in is unavailable: APPLE_BUNDLE_ID is not set")
)

// appleNonce is a row of the apple_nonces table.
type appleNonce struct {
	NonceHash string `gorm:"primaryKey"`
	ExpiresAt time.Time
}

// SignInWithApple starts a session of the account that identityToken names, which it creates if necessary.
// It returns ErrAppleUnavailable, ErrInvalidAppleToken or an apperror.RateLimited error.
func (s *Service) SignInWithApple(ctx context.Context, device Device, identityToken, nonce string) (User, string, error) {
	if s.deps.Apple == nil {
		return User{}, "", ErrAppleUnavailable
	}
	if err := s.deps.Limiter.Allow(ctx, attemptsByNetworkRateLimit, device.Network); err != nil {
		return User{}, "", err
	}
	verified, err := s.deps.Apple.VerifyToken(ctx, identityToken, nonce)
	if err != nil {
		return User{}, "", fmt.Errorf("%w: %w", ErrInvalidAppleToken, err)
	}
	email, _ := NormalizeEmail(verified.Email) // "" for an Apple account without a verified address

	return s.signIn(ctx, device, identity{email: email, appleSubject: verified.Subject}, func(tx *gorm.DB) error {
		err := tx.Create(&appleNonce{NonceHash: verified.NonceHash, ExpiresAt: verified.ExpiresAt}).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return ErrInvalidAppleToken
		}
		return err
	})
}

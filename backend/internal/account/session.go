package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
)

// ErrInvalidToken is returned for a session token that is missing, malformed, forged or revoked.
var ErrInvalidToken = apperror.New(apperror.Unauthenticated, "the bearer token is missing, invalid or revoked")

// session is a row of the sessions table. Its token has no expiry, since an anonymous user could
// not sign in again; deleting the row revokes it.
type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
}

// Authenticate returns the user of a session token, or ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, token string) (User, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return User{}, ErrInvalidToken
	}
	var user User
	err = s.deps.DB.WithContext(ctx).Take(&user, "id = (SELECT user_id FROM sessions WHERE id = ?)", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrInvalidToken
	}
	if err != nil {
		return User{}, fmt.Errorf("get user of session: %w", err)
	}
	return user.ApplyExpiry(s.deps.Now()), nil
}

// RevokeSession makes token invalid on every server. It returns ErrInvalidToken for a malformed token.
func (s *Service) RevokeSession(ctx context.Context, token string) error {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return ErrInvalidToken
	}
	if err := s.deps.DB.WithContext(ctx).Delete(&session{}, "id = ?", sessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// createSession stores a session of userID in tx and returns its token.
func (s *Service) createSession(tx *gorm.DB, userID uuid.UUID) (string, error) {
	row := session{ID: uuid.New(), UserID: userID, CreatedAt: s.deps.Now()}
	if err := tx.Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session of user %s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(row.CreatedAt)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.deps.SessionSecret))
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.deps.SessionSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

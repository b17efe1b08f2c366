// Package account manages users, their sessions and how they sign in.
package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/apple"
	"quibble/backend/internal/mail"
	"quibble/backend/internal/ratelimit"
)

var (
	// ErrUserNotFound is returned for the id or email of a user that does not exist.
	ErrUserNotFound = apperror.New(apperror.NotFound, "user not found")
	// ErrSignInRequired is returned to an anonymous user by the operations that need an account.
	ErrSignInRequired = apperror.NewWithCode(apperror.Forbidden, "signInRequired", "the operation requires a signed-in user")
)

// anonymousUserRateLimit admits a games club on one network, and bounds the free questions of one address.
var anonymousUserRateLimit = ratelimit.Rule{Name: "anonymousUsers", Count: 30, Period: time.Hour}

// Mailer delivers mail. *mail.Sender implements it.
type Mailer interface {
	Send(ctx context.Context, message mail.Message) error
}

// RecordTransfer gives one subject's records of fromUserID to toUserID in tx.
type RecordTransfer func(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error

// FileDeletion deletes one subject's files of userID, whose records are already deleted.
type FileDeletion func(ctx context.Context, userID uuid.UUID) error

// Dependencies holds what a Service uses.
type Dependencies struct {
	DB            *gorm.DB
	Limiter       *ratelimit.Limiter
	Logger        *slog.Logger
	Now           func() time.Time
	SessionSecret string
	// Mailer is nil on a server without email sign-in.
	Mailer Mailer
	// Apple is nil on a server without Apple sign-in.
	Apple           *apple.Verifier
	TransferRecords []RecordTransfer
	DeleteFiles     []FileDeletion
}

// Service creates, authenticates and deletes users.
type Service struct {
	deps Dependencies
}

// NewService returns a Service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// CreateAnonymousUser stores a new user, whose weekly count starts at carriedQuestionCount, and returns it with a session token.
// It returns an apperror.RateLimited error when clientNetwork has created too many.
func (s *Service) CreateAnonymousUser(ctx context.Context, clientNetwork string, carriedQuestionCount int) (user User, token string, err error) {
	if err := s.deps.Limiter.Allow(ctx, anonymousUserRateLimit, clientNetwork); err != nil {
		return User{}, "", err
	}
	user = NewAnonymousUser(s.deps.Now())
	user.QuestionsUsedThisWeek, user.CarriedQuestionCount = carriedQuestionCount, carriedQuestionCount
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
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
	user, err := takeUser(s.deps.DB.WithContext(ctx).Where("id = ?", userID))
	if err != nil {
		return User{}, err
	}
	return user.ApplyExpiry(s.deps.Now()), nil
}

// FindUserID returns the id of the account of email, ErrInvalidEmail or ErrUserNotFound.
func FindUserID(db *gorm.DB, email string) (uuid.UUID, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return uuid.Nil, err
	}
	user, err := takeUser(db.Where("email = ?", email))
	return user.ID, err
}

func takeUser(query *gorm.DB) (User, error) {
	var user User
	err := query.Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("get user: %w", err)
	}
	return user, nil
}

package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
)

// The limits of one sign-in code.
const (
	CodeLifetime    = 10 * time.Minute
	MaxCodeAttempts = 5
)

const maxEmailBytes = 254

// The errors of email sign-in. None depends on whether the address has an account.
var (
	ErrInvalidEmail     = apperror.NewWithCode(apperror.InvalidRequest, "invalidEmail", "email must be one address without a display name")
	ErrWrongCode        = apperror.NewWithCode(apperror.InvalidRequest, "wrongSignInCode", "code is not the latest one sent to email")
	ErrCodeExpired      = apperror.NewWithCode(apperror.InvalidRequest, "signInCodeExpired", "email has no usable code: request a new one")
	ErrMailFailed       = apperror.NewWithCode(apperror.Unavailable, "mailFailed", "the SMTP server did not accept the mail")
	ErrEmailUnavailable = apperror.NewWithCode(apperror.Unavailable, "emailSignInUnavailable", "email sign-in is unavailable: SMTP_HOST is not set")
)

var (
	codesByNetworkRateLimit    = ratelimit.Rule{Name: "signInCodesByNetwork", Count: 30, Period: time.Hour}
	codesByEmailRateLimit      = ratelimit.Rule{Name: "signInCodesByEmail", Count: 5, Period: time.Hour}
	attemptsByNetworkRateLimit = ratelimit.Rule{Name: "signInAttempts", Count: 60, Period: time.Hour}
)

// signInCode is a row of the sign_in_codes table.
type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// NormalizeEmail returns email in lower case without surrounding spaces, or ErrInvalidEmail.
func NormalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailBytes {
		return "", ErrInvalidEmail
	}
	return email, nil
}

// SendCode mails a code in language to email, which replaces any earlier code.
// It returns ErrEmailUnavailable, ErrInvalidEmail, ErrMailFailed or an apperror.RateLimited error.
func (s *Service) SendCode(ctx context.Context, device Device, email, language string) error {
	if s.deps.Mailer == nil {
		return ErrEmailUnavailable
	}
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	if err := s.deps.Limiter.Allow(ctx, codesByNetworkRateLimit, device.Network); err != nil {
		return err
	}
	// Hashing keeps addresses out of Redis, which account deletion does not reach.
	if err := s.deps.Limiter.Allow(ctx, codesByEmailRateLimit, s.computeHash("email", email)); err != nil {
		return err
	}

	code, err := generateCode()
	if err != nil {
		return err
	}
	row := signInCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: s.deps.Now().Add(CodeLifetime)}
	if err := s.deps.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	message, err := buildCodeMessage(email, code, language)
	if err != nil {
		return err
	}
	if err := s.deps.Mailer.Send(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", ErrMailFailed, err)
	}
	return nil
}

// SignInWithCode starts a session of the account of email, which it creates if necessary.
// It returns ErrInvalidEmail, ErrWrongCode, ErrCodeExpired or an apperror.RateLimited error.
func (s *Service) SignInWithCode(ctx context.Context, device Device, email, code string) (User, string, error) {
	email, err := NormalizeEmail(email)
	if err != nil {
		return User{}, "", err
	}
	if err := s.deps.Limiter.Allow(ctx, attemptsByNetworkRateLimit, device.Network); err != nil {
		return User{}, "", err
	}
	codeHash := s.hashCode(email, code)
	if err := s.checkCode(ctx, email, codeHash); err != nil {
		return User{}, "", err
	}
	return s.signIn(ctx, device, identity{email: email}, func(tx *gorm.DB) error { return consumeCode(tx, email, codeHash) })
}

// checkCode counts an attempt before it compares, so that concurrent requests share MaxCodeAttempts.
func (s *Service) checkCode(ctx context.Context, email, codeHash string) error {
	var row signInCode
	result := s.deps.DB.WithContext(ctx).Model(&row).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", email, s.deps.Now(), MaxCodeAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	switch {
	case result.Error != nil:
		return fmt.Errorf("count sign-in attempt: %w", result.Error)
	case hmac.Equal([]byte(row.CodeHash), []byte(codeHash)):
		return nil
	case result.RowsAffected == 0 || row.AttemptCount == MaxCodeAttempts:
		return ErrCodeExpired
	default:
		return ErrWrongCode
	}
}

// consumeCode returns ErrCodeExpired when a concurrent request has used or replaced the code.
func consumeCode(tx *gorm.DB, email, codeHash string) error {
	result := tx.Delete(&signInCode{}, "email = ? AND code_hash = ?", email, codeHash)
	if result.Error != nil {
		return fmt.Errorf("delete sign-in code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrCodeExpired
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashCode(email, code string) string {
	return s.computeHash("sign-in code", email+" "+code)
}

// computeHash is keyed, since a plain hash of six digits is reversed by trying them all.
func (s *Service) computeHash(purpose, value string) string {
	mac := hmac.New(sha256.New, []byte(s.deps.SessionSecret))
	mac.Write(fmt.Appendln(nil, purpose, value))
	return hex.EncodeToString(mac.Sum(nil))
}

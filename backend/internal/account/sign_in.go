package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Device describes the sender of a sign-in request.
type Device struct {
	// Network is the subject of rate limits by address.
	Network string
	// Token is the device's current session token, or "". Its user is merged into the account if anonymous.
	Token string
}

// SignInMethods reports which ways of signing in the operator has configured.
type SignInMethods struct {
	Email bool
	Apple bool
}

// identity is what a credential has proved. Either field may be empty.
type identity struct {
	email        string
	appleSubject string
}

// GetSignInMethods returns the methods that this server offers.
func (s *Service) GetSignInMethods() SignInMethods {
	return SignInMethods{Email: s.deps.Mailer != nil, Apple: s.deps.Apple != nil}
}

// signIn runs consumeCredential in the transaction that creates the session, so a failure leaves the credential usable.
func (s *Service) signIn(
	ctx context.Context, device Device, proven identity, consumeCredential func(tx *gorm.DB) error,
) (user User, token string, err error) {
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := consumeCredential(tx); err != nil {
			return err
		}
		if user, err = s.resolveAccount(tx, proven, device.Token); err != nil {
			return err
		}
		if proven.appleSubject != "" {
			user.AppleSubject = &proven.appleSubject
		}
		if err := tx.Save(&user).Error; err != nil {
			return err
		}
		token, err = s.createSession(tx, user.ID)
		return err
	})
	if err != nil {
		return User{}, "", fmt.Errorf("sign in: %w", err)
	}
	return user.ApplyExpiry(s.deps.Now()), token, nil
}

// resolveAccount returns the unsaved account of proven, which has absorbed the anonymous user of deviceToken.
func (s *Service) resolveAccount(tx *gorm.DB, proven identity, deviceToken string) (User, error) {
	existing, err := lockAccount(tx, proven)
	if err != nil {
		return User{}, err
	}
	anonymous, err := s.lockAnonymousUser(tx, deviceToken)
	if err != nil {
		return User{}, err
	}
	switch {
	case existing != nil && anonymous != nil:
		return s.mergeUsers(tx, *anonymous, *existing)
	case existing != nil:
		return *existing, nil
	case anonymous != nil:
		// The anonymous token must not become a token of the account.
		return convertToAccount(*anonymous, proven), tx.Delete(&session{}, "user_id = ?", anonymous.ID).Error
	default:
		return convertToAccount(NewAnonymousUser(s.deps.Now()), proven), nil
	}
}

func convertToAccount(user User, proven identity) User {
	user.IsAnonymous = false
	if proven.email != "" {
		user.Email = &proven.email
	}
	return user
}

// mergeUsers moves the records of anonymous to target, deletes anonymous, and returns target with both weekly counts.
func (s *Service) mergeUsers(tx *gorm.DB, anonymous, target User) (User, error) {
	for _, transferRecords := range s.deps.TransferRecords {
		if err := transferRecords(tx, anonymous.ID, target.ID); err != nil {
			return User{}, err
		}
	}
	now := s.deps.Now()
	target = target.ApplyExpiry(now)
	target.QuestionsUsedThisWeek += anonymous.countOwnQuestions(now)
	return target, tx.Delete(&anonymous).Error
}

// lockAccount returns the user with the Apple subject of proven, else the one with its email, else nil.
func lockAccount(tx *gorm.DB, proven identity) (*User, error) {
	// Concurrent first sign-ins have no row to lock.
	lockName := cmp.Or(proven.email, proven.appleSubject)
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", lockName).Error; err != nil {
		return nil, err
	}
	user, err := lockUser(tx.Where("apple_subject = ?", proven.appleSubject))
	if user != nil || err != nil {
		return user, err
	}
	return lockUser(tx.Where("email = ?", proven.email))
}

// lockAnonymousUser returns nil unless token is a valid token of an anonymous user.
func (s *Service) lockAnonymousUser(tx *gorm.DB, token string) (*User, error) {
	sessionID, _ := s.parseSessionID(token) // uuid.Nil for an invalid token, which matches no session
	return lockUser(tx.Where("is_anonymous AND id = (SELECT user_id FROM sessions WHERE id = ?)", sessionID))
}

func lockUser(query *gorm.DB) (*User, error) {
	var user User
	err := query.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	return &user, err
}

// DeleteExpiredCredentials deletes the sign-in codes and Apple nonces that have expired. It runs hourly.
func (s *Service) DeleteExpiredCredentials(ctx context.Context) error {
	for _, model := range []any{&signInCode{}, &appleNonce{}} {
		if err := s.deps.DB.WithContext(ctx).Delete(model, "expires_at < ?", s.deps.Now()).Error; err != nil {
			return fmt.Errorf("delete expired %T: %w", model, err)
		}
	}
	return nil
}

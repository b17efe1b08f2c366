package community

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/account"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/ratelimit"
)

var (
	linkRateLimit = ratelimit.Rule{Name: "communityLinks", Count: 20, Period: time.Hour}
	// loginRateLimit counts by member, so that more Quibble accounts give no more password guesses.
	loginRateLimit = ratelimit.Rule{Name: "communityLogins", Count: 10, Period: time.Hour}
)

// Account is a Link with what the user is waiting for or has to decide.
type Account struct {
	Link
	// ActiveProgress is nil unless a run is in progress or due.
	ActiveProgress *Progress
	Reviews        []Review
}

// GetAccount returns the linked account of userID, or ErrNotLinked.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (Account, error) {
	link, err := s.getLink(ctx, userID)
	if err != nil {
		return Account{}, err
	}
	linked := Account{Link: link, ActiveProgress: link.getActiveProgress(s.deps.Now())}
	err = s.getDB(ctx).Order("kind").Find(&linked.Reviews, "link_id = ? AND is_approved IS NULL", link.ID).Error
	if err != nil {
		return Account{}, fmt.Errorf("list reviews of link %s: %w", link.ID, err)
	}
	return linked, nil
}

// LinkAccount links user to username and starts a run. With an empty password, the link only imports.
// Repeating it for the linked member replaces the credentials. It returns account.ErrSignInRequired,
// ErrUnavailable, ErrUnknownUsername, ErrWrongPassword, ErrUnreachable or ErrAlreadyLinked.
func (s *Service) LinkAccount(ctx context.Context, user account.User, username, password string) (credentialRef *uuid.UUID, err error) {
	if user.IsAnonymous {
		return nil, account.ErrSignInRequired
	}
	if !s.IsAvailable() {
		return nil, ErrUnavailable
	}
	if err := s.deps.Limiter.Allow(ctx, linkRateLimit, user.ID.String()); err != nil {
		return nil, err
	}
	member, err := s.deps.BGG.GetUser(ctx, strings.TrimSpace(username))
	if err != nil {
		return nil, convertSiteError(err)
	}
	now := s.deps.Now()
	link := Link{
		UserID: user.ID, ID: uuid.New(), MemberID: member.ID, Username: member.Username,
		Status: StatusOK, StartedAt: now, DueAt: &now,
	}
	if password != "" {
		if err := s.addCredentials(ctx, &link, password); err != nil {
			return nil, err
		}
	}
	if err := s.saveLink(ctx, link); err != nil {
		return nil, err
	}
	s.enqueueSync(ctx, user.ID)
	return link.CredentialRef, nil
}

// UnlinkAccount erases the link of userID with its credentials, and keeps the user's records.
// A run in progress stops before its next write.
func (s *Service) UnlinkAccount(ctx context.Context, userID uuid.UUID) error {
	if err := s.getDB(ctx).Delete(&Link{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete link of user %s: %w", userID, err)
	}
	return nil
}

func (s *Service) getLink(ctx context.Context, userID uuid.UUID) (Link, error) {
	var link Link
	err := s.getDB(ctx).Take(&link, "user_id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Link{}, ErrNotLinked
	}
	if err != nil {
		return Link{}, fmt.Errorf("get link of user %s: %w", userID, err)
	}
	return link, nil
}

func (s *Service) addCredentials(ctx context.Context, link *Link, password string) error {
	if err := s.deps.Limiter.Allow(ctx, loginRateLimit, link.MemberID); err != nil {
		return err
	}
	session, err := s.deps.BGG.LogIn(ctx, link.Username, password)
	if err != nil {
		return convertSiteError(err)
	}
	link.CredentialRef = new(uuid.New())
	link.EncryptedSession, err = encryptSession(s.deps.Secret, link.UserID, session)
	return err
}

// saveLink inserts link, or updates the user's link to the same member and revokes the lease of its run.
func (s *Service) saveLink(ctx context.Context, link Link) error {
	result := s.getDB(ctx).Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "user_id"}},
		Where:   clause.Where{Exprs: []clause.Expression{gorm.Expr("community_links.member_id = excluded.member_id")}},
		DoUpdates: clause.AssignmentColumns([]string{
			"username", "credential_ref", "encrypted_session", "status", "failure_count", "due_at", "lease_id", "lease_expires_at",
		}),
	}).Create(&link)
	if result.Error != nil {
		return fmt.Errorf("save link of user %s: %w", link.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrAlreadyLinked
	}
	return nil
}

func convertSiteError(err error) error {
	switch {
	case errors.Is(err, bgg.ErrUserNotFound):
		return ErrUnknownUsername
	case errors.Is(err, bgg.ErrAuthenticationFailed):
		return ErrWrongPassword
	default:
		return fmt.Errorf("%w: %w", ErrUnreachable, err)
	}
}

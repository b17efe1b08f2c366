package billing

import (
	"context"
	"crypto/subtle"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apperror"
)

// maxClockSkew bounds OccurredAt, since an event from the future would outrank every later one.
const maxClockSkew = time.Hour

// The errors that the shop can act on.
var (
	ErrInvalidShopSecret = apperror.New(apperror.Unauthenticated, "the bearer token is not SHOP_SECRET")
	ErrEventIDInUse      = apperror.New(apperror.Conflict, "eventId belongs to a different event")
	ErrFutureEvent       = apperror.New(apperror.InvalidRequest, "occurredAt must not be in the future")
	ErrInvalidExpiry     = apperror.New(apperror.InvalidRequest, "expiresAt must be in the years 1970 to 9998; omit it for Pro without an end")
)

// EntitlementEvent is a row of the entitlement_events table: a user's entitlement from OccurredAt on.
type EntitlementEvent struct {
	ID         string
	UserID     uuid.UUID
	OccurredAt time.Time
	IsPro      bool
	// ExpiresAt is nil for an entitlement without an end.
	ExpiresAt *time.Time
}

// ApplyEvent records event and, unless it is a repeat or the user has a later one, sets the entitlement.
// It returns account.ErrUserNotFound or one of this file's errors.
func (s *Service) ApplyEvent(ctx context.Context, shopSecret string, event EntitlementEvent) error {
	if shopSecret == "" || subtle.ConstantTimeCompare([]byte(shopSecret), []byte(s.deps.Settings.ShopSecret)) != 1 {
		return ErrInvalidShopSecret
	}
	if event.OccurredAt.After(s.deps.Now().Add(maxClockSkew)) {
		return ErrFutureEvent
	}
	// A time zone can move the year 9999 past what RFC 3339 can write, and then no response could carry the user.
	if event.ExpiresAt != nil && (event.ExpiresAt.Year() < 1970 || event.ExpiresAt.Year() > 9998) {
		return ErrInvalidExpiry
	}
	if err := s.deps.DB.WithContext(ctx).Transaction(event.apply); err != nil {
		return fmt.Errorf("apply entitlement event of user %s: %w", event.UserID, err)
	}
	return nil
}

func (e EntitlementEvent) apply(tx *gorm.DB) error {
	// The lock orders concurrent events of one user.
	locked := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", e.UserID)
	if locked.Error != nil {
		return locked.Error
	}
	if locked.RowsAffected == 0 {
		return account.ErrUserNotFound
	}

	inserted := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&e)
	if inserted.Error != nil {
		return inserted.Error
	}
	if inserted.RowsAffected == 0 {
		return e.checkRepeat(tx)
	}

	var laterCount int64
	err := tx.Model(&EntitlementEvent{}).Where("user_id = ? AND occurred_at > ?", e.UserID, e.OccurredAt).Count(&laterCount).Error
	if err != nil || laterCount > 0 {
		return err
	}
	return account.SetEntitlement(tx, e.UserID, e.IsPro, e.ExpiresAt)
}

// checkRepeat returns ErrEventIDInUse unless the stored event with the id of e sets the same entitlement.
func (e EntitlementEvent) checkRepeat(tx *gorm.DB) error {
	var equalCount int64
	err := tx.Model(&EntitlementEvent{}).
		Where("id = ? AND user_id = ? AND is_pro = ? AND expires_at IS NOT DISTINCT FROM ?", e.ID, e.UserID, e.IsPro, e.ExpiresAt).
		Count(&equalCount).Error
	if err == nil && equalCount == 0 {
		return ErrEventIDInUse
	}
	return err
}

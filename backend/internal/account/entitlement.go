package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// SetEntitlement stores whether userID is Pro, until expiresAt or, when that is nil, without an end.
// It returns ErrUserNotFound for an unknown userID.
func SetEntitlement(db *gorm.DB, userID uuid.UUID, isPro bool, expiresAt *time.Time) error {
	result := db.Model(&User{}).Where("id = ?", userID).Updates(map[string]any{"is_pro": isPro, "pro_expires_at": expiresAt})
	if result.Error != nil {
		return fmt.Errorf("set entitlement of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrUserNotFound
	}
	return nil
}

// SetEntitlement calls the function SetEntitlement on the service's database.
func (s *Service) SetEntitlement(ctx context.Context, userID uuid.UUID, isPro bool, expiresAt *time.Time) error {
	return SetEntitlement(s.deps.DB.WithContext(ctx), userID, isPro, expiresAt)
}

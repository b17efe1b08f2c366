package question

import (
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
)

// chargeQuota counts one question of userID in the week of weekStart, and returns the updated user.
// It returns ErrQuotaExhausted when none is left. The check and the increment are one statement,
// which keeps the count exact under concurrent requests.
func chargeQuota(tx *gorm.DB, userID uuid.UUID, weekStart time.Time) (account.User, error) {
	var user account.User
	result := tx.Raw(`
		UPDATE users
		SET questions_used_this_week = CASE WHEN week_start < @week THEN 1 ELSE questions_used_this_week + 1 END,
			week_start = GREATEST(week_start, @week)
		WHERE id = @user AND (week_start < @week OR questions_used_this_week < weekly_quota)
		RETURNING *`,
		sql.Named("user", userID), sql.Named("week", weekStart)).Scan(&user)
	if result.Error != nil {
		return account.User{}, fmt.Errorf("charge quota of user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return account.User{}, ErrQuotaExhausted
	}
	return user, nil
}

// refundQuota reverses chargeQuota, unless the user's count has moved on to a later week.
func refundQuota(tx *gorm.DB, userID uuid.UUID, weekStart time.Time) error {
	err := tx.Model(&account.User{}).
		Where("id = ? AND week_start = ? AND questions_used_this_week > 0", userID, weekStart).
		Update("questions_used_this_week", gorm.Expr("questions_used_this_week - 1")).Error
	if err != nil {
		return fmt.Errorf("refund quota of user %s: %w", userID, err)
	}
	return nil
}

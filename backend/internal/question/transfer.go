package question

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TransferQuestions gives the questions of fromUserID to toUserID, in the transaction of an account merge.
func TransferQuestions(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	if err := tx.Model(&Question{}).Where("user_id = ?", fromUserID).Update("user_id", toUserID).Error; err != nil {
		return fmt.Errorf("transfer questions of user %s: %w", fromUserID, err)
	}
	return nil
}

package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// fileDeletionTimeout is shorter than the 10 seconds for which the app waits for a response.
const fileDeletionTimeout = 6 * time.Second

// DeleteUser deletes user with every record and file. Records in other tables follow by ON DELETE CASCADE.
func (s *Service) DeleteUser(ctx context.Context, user User) error {
	err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&signInCode{}, "email = ?", user.Email).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", user.ID, err)
	}

	// The user cannot repeat the request now, so the hourly garbage collection deletes any file that remains.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), fileDeletionTimeout)
	defer cancel()
	for _, deleteFiles := range s.deps.DeleteFiles {
		if err := deleteFiles(ctx, user.ID); err != nil {
			s.deps.Logger.WarnContext(ctx, "files of a deleted user are left to garbage collection", "error", err)
		}
	}
	return nil
}

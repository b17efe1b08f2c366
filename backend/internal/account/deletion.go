package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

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

	// The user cannot repeat the request now, so a failure is left to the hourly garbage collection.
	for _, deleteFiles := range s.deps.DeleteFiles {
		if err := deleteFiles(context.WithoutCancel(ctx), user.ID); err != nil {
			s.deps.Logger.ErrorContext(ctx, "deleting the files of a deleted user failed", "error", err)
		}
	}
	return nil
}

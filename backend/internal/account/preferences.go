package account

import (
	"context"
	"fmt"

	"quibble/backend/internal/apperror"
)

// ErrIconRequiresPro is returned when a free user chooses an alternate icon.
var ErrIconRequiresPro = apperror.NewWithCode(apperror.Forbidden, "proRequired", "an alternate iconChoice requires Pro")

// Preferences holds what users may change about themselves. An empty field stays as it is.
type Preferences struct {
	Language   string
	IconChoice string
}

// UpdatePreferences returns user with preferences applied, or ErrIconRequiresPro.
func (s *Service) UpdatePreferences(ctx context.Context, user User, preferences Preferences) (User, error) {
	isAlternateIcon := preferences.IconChoice != "" && preferences.IconChoice != defaultIconChoice
	if isAlternateIcon && !user.IsPro {
		return User{}, ErrIconRequiresPro
	}
	changes := User{Language: preferences.Language, IconChoice: preferences.IconChoice}
	if err := s.deps.DB.WithContext(ctx).Where("id = ?", user.ID).Updates(changes).Error; err != nil {
		return User{}, fmt.Errorf("update preferences of user %s: %w", user.ID, err)
	}
	return s.GetUser(ctx, user.ID)
}

package catalog

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"quibble/backend/internal/bgg"
)

// gameGallery holds only addresses and captions. The photos stay on the site, with their owners.
type gameGallery struct {
	GameID string      `gorm:"primaryKey"`
	Photos []bgg.Photo `gorm:"serializer:json"`
}

// ListPhotos returns the stored community photos of gameID, and whether they are being fetched.
// It returns an apperror.NotFound error for an unknown game.
func (s *Service) ListPhotos(ctx context.Context, gameID string) (photos []bgg.Photo, isRefreshing bool, err error) {
	if _, err := s.GetGame(ctx, gameID); err != nil {
		return nil, false, err
	}
	isRefreshing = s.deps.BGG != nil && s.requestRefresh(ctx, refreshPhotos, gameID)
	var gallery gameGallery
	if err := s.getDB(ctx).Find(&gallery, "game_id = ?", gameID).Error; err != nil {
		return nil, false, fmt.Errorf("load photos of game %s: %w", gameID, err)
	}
	return gallery.Photos, isRefreshing, nil
}

func (s *Service) fetchPhotos(ctx context.Context, gameID string) error {
	photos, err := s.deps.BGG.ListPhotos(ctx, gameID)
	if err != nil {
		return err
	}
	if err := s.getDB(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&gameGallery{gameID, photos}).Error; err != nil {
		return fmt.Errorf("save photos of game %s: %w", gameID, err)
	}
	return nil
}

package rulebook

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// selectRulebooks starts a query for Rulebook values, oldest first, on rulebooks r and their files f.
func selectRulebooks(db *gorm.DB) *gorm.DB {
	return db.Table("rulebooks r").
		Joins("LEFT JOIN rulebook_files f ON f.id = r.file_id").
		Select(`r.id, r.game_id, r.title, r.origin, r.source_url, r.file_id,
			COALESCE(f.status, CASE r.download_failure WHEN '' THEN 'processing' ELSE 'failed' END) AS status,
			COALESCE(f.failure, r.download_failure) AS failure,
			f.language, f.page_count, f.processed_page_count, f.rendered_page_count`).
		Order("r.created_at, r.id")
}

func omitSuperseded(query *gorm.DB) *gorm.DB { return query.Where("NOT r.is_superseded") }

// selectVisible starts a query for the public rulebooks and those of userID.
func (s *Service) selectVisible(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return selectRulebooks(s.deps.DB.WithContext(ctx)).
		Where("(r.owner_id = ? OR r.owner_id IS NULL AND f.status <> 'failed')", userID)
}

func takeRulebook(query *gorm.DB, rulebookID uuid.UUID) (Rulebook, error) {
	var rulebook Rulebook
	err := query.Where("r.id = ?", rulebookID).Take(&rulebook).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Rulebook{}, errNotFound
	}
	if err != nil {
		return Rulebook{}, fmt.Errorf("get rulebook %s: %w", rulebookID, err)
	}
	return rulebook, nil
}

func findRulebooks(query *gorm.DB, gameID string) ([]Rulebook, error) {
	var rulebooks []Rulebook
	if err := query.Where("r.game_id = ?", gameID).Find(&rulebooks).Error; err != nil {
		return nil, fmt.Errorf("list rulebooks of game %s: %w", gameID, err)
	}
	return rulebooks, nil
}

// Get returns a rulebook, or an apperror.NotFound error when userID cannot see it.
func (s *Service) Get(ctx context.Context, userID, rulebookID uuid.UUID) (Rulebook, error) {
	return takeRulebook(s.selectVisible(ctx, userID), rulebookID)
}

// List returns the rulebooks of gameID that userID can see, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, gameID string) ([]Rulebook, error) {
	return findRulebooks(s.selectVisible(ctx, userID).Scopes(omitSuperseded), gameID)
}

// ListReady returns those rulebooks of List that can answer questions. The text of one never changes.
func (s *Service) ListReady(ctx context.Context, userID uuid.UUID, gameID string) ([]Rulebook, error) {
	return findRulebooks(s.selectVisible(ctx, userID).Scopes(omitSuperseded).Where("f.status = 'ready'"), gameID)
}

// ListGameIDsWithPublicRulebook returns up to limit games, in the order in which they got a public rulebook.
func (s *Service) ListGameIDsWithPublicRulebook(ctx context.Context, limit int) ([]string, error) {
	var gameIDs []string
	err := s.deps.DB.WithContext(ctx).Table("rulebooks r").
		Joins("JOIN rulebook_files f ON f.id = r.file_id").
		Scopes(omitSuperseded).Where("r.owner_id IS NULL AND f.status = 'ready'").
		Group("r.game_id").Order("min(r.created_at), r.game_id").Limit(limit).
		Pluck("r.game_id", &gameIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list games with a public rulebook: %w", err)
	}
	return gameIDs, nil
}

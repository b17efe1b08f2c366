package rulebook

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/ratelimit"
)

// MaxRulebooksPerUser is how many rulebooks of their own a player can keep.
const MaxRulebooksPerUser = 200

var addRateLimit = ratelimit.Rule{Name: "rulebookAdditions", Count: 60, Period: time.Hour}

// ReceiveUpload streams a file of userID to disk, for AddUpload. Before reading content it returns an
// apperror.RateLimited error or one with the code tooManyRulebooks, and while reading one with the code fileTooLarge.
func (s *Service) ReceiveUpload(ctx context.Context, userID uuid.UUID, content io.Reader) (*TempFile, error) {
	if err := s.deps.Limiter.Allow(ctx, addRateLimit, userID.String()); err != nil {
		return nil, err
	}
	if err := checkRulebookCount(s.deps.DB.WithContext(ctx), userID); err != nil {
		return nil, err
	}
	source, err := writeTempFile(content)
	return source, toClientError(err)
}

// AddUpload makes source a rulebook that only userID can see, and starts reading it.
// For a file that cannot be opened, it returns an error whose code is the Failure.
func (s *Service) AddUpload(ctx context.Context, userID uuid.UUID, gameID, title string, source *TempFile) (Rulebook, error) {
	added, err := s.addRulebook(ctx, rulebookRow{GameID: gameID, OwnerID: &userID, Title: title, Origin: OriginPlayer}, source)
	if err != nil {
		return Rulebook{}, toClientError(err)
	}
	s.logDeferredError(ctx, ingestJob.Enqueue(ctx, s.deps.Queue, added.FileID))
	return added, nil
}

func checkRulebookCount(db *gorm.DB, userID uuid.UUID) error {
	var count int64
	if err := db.Model(&rulebookRow{}).Where("owner_id = ?", userID).Count(&count).Error; err != nil {
		return fmt.Errorf("count rulebooks of user %s: %w", userID, err)
	}
	if count >= MaxRulebooksPerUser {
		return apperror.NewWithCode(apperror.Conflict, "tooManyRulebooks", "a user can keep %d rulebooks", MaxRulebooksPerUser)
	}
	return nil
}

// Changes holds new values for a rulebook. An empty field stays as it is.
type Changes struct {
	Title  string
	GameID string
}

// Update renames or moves a rulebook of userID. It returns an apperror.NotFound or apperror.Forbidden error for any other.
func (s *Service) Update(ctx context.Context, userID, rulebookID uuid.UUID, changes Changes) (Rulebook, error) {
	if _, err := s.getOwned(ctx, userID, rulebookID); err != nil {
		return Rulebook{}, err
	}
	row := rulebookRow{GameID: changes.GameID}
	if changes.Title != "" {
		row.Title = normalizeTitle(changes.Title)
	}
	if err := s.deps.DB.WithContext(ctx).Where("id = ? AND owner_id = ?", rulebookID, userID).Updates(row).Error; err != nil {
		return Rulebook{}, fmt.Errorf("update rulebook %s: %w", rulebookID, err)
	}
	return s.Get(ctx, userID, rulebookID)
}

// Delete removes a rulebook of userID. It returns an apperror.NotFound or apperror.Forbidden error for any other.
func (s *Service) Delete(ctx context.Context, userID, rulebookID uuid.UUID) error {
	owned, err := s.getOwned(ctx, userID, rulebookID)
	if err != nil {
		return err
	}
	return s.deleteRulebook(ctx, owned)
}

func (s *Service) deleteRulebook(ctx context.Context, target Rulebook) error {
	db := s.deps.DB.WithContext(ctx)
	if err := db.Delete(&rulebookRow{ID: target.ID}).Error; err != nil {
		return fmt.Errorf("delete rulebook %s: %w", target.ID, err)
	}
	s.logDeferredError(ctx, s.deleteUnreferencedFiles(ctx, db.Model(&fileRow{}).Where("id = ?", target.FileID)))
	return nil
}

func (s *Service) getOwned(ctx context.Context, userID, rulebookID uuid.UUID) (Rulebook, error) {
	visible, err := s.Get(ctx, userID, rulebookID)
	if err == nil && visible.Origin != OriginPlayer {
		return Rulebook{}, apperror.New(apperror.Forbidden, "only the operator can change a public rulebook")
	}
	return visible, err
}

// TransferRulebooks gives the rulebooks and reports of fromUserID to toUserID, in the transaction of an
// account merge. Ids stay the same, so the sources of earlier answers still open.
func TransferRulebooks(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	if err := tx.Model(&rulebookRow{}).Where("owner_id = ?", fromUserID).Update("owner_id", toUserID).Error; err != nil {
		return fmt.Errorf("transfer rulebooks of user %s: %w", fromUserID, err)
	}
	alreadyReported := tx.Model(&reportRow{}).Select("rulebook_id").Where("user_id = ?", toUserID)
	err := tx.Model(&reportRow{}).Where("user_id = ? AND rulebook_id NOT IN (?)", fromUserID, alreadyReported).Update("user_id", toUserID).Error
	if err != nil {
		return fmt.Errorf("transfer rulebook reports of user %s: %w", fromUserID, err)
	}
	return nil
}

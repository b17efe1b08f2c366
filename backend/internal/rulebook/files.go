package rulebook

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

func buildBlobPrefix(fileID uuid.UUID) string { return "rulebooks/" + fileID.String() + "/" }

func buildSourceKey(fileID uuid.UUID) string { return buildBlobPrefix(fileID) + "source.pdf" }

// storeFile validates source and stores it, unless a file with the same content exists. addReference
// runs in the transaction that locks the file's row, so the file cannot be collected in between.
func (s *Service) storeFile(ctx context.Context, source *TempFile, addReference func(tx *gorm.DB, fileID uuid.UUID) error) error {
	document, err := s.extractor.Open(ctx, source.path)
	if err != nil {
		return err
	}
	newID := uuid.New()
	if err := s.uploadSource(ctx, newID, source); err != nil {
		return fmt.Errorf("upload source of file %s: %w", newID, err)
	}

	file := fileRow{
		ID: newID, SHA256: source.sha256, Status: StatusProcessing, PageCount: document.PageCount(), LeaseExpiresAt: expiredLease,
	}
	err = s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := upsertFile(tx, &file); err != nil {
			return fmt.Errorf("store file %s: %w", newID, err)
		}
		return addReference(tx, file.ID)
	})
	if file.ID != newID {
		s.logDeferredError(ctx, s.deleteBlobs(ctx, []uuid.UUID{newID}))
	}
	return err
}

// upsertFile inserts file, or overwrites it with the row that has the same content.
// A file that failed gets new attempts, since the server may have gained OCR or be less busy.
func upsertFile(tx *gorm.DB, file *fileRow) error {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "sha256"}}, DoUpdates: clause.AssignmentColumns([]string{"sha256"})}
	if err := tx.Clauses(onConflict, clause.Returning{}).Create(file).Error; err != nil {
		return err
	}
	if file.Status == StatusFailed {
		return tx.Model(file).Updates(map[string]any{
			"status": StatusProcessing, "failure": "", "attempt_count": 0, "processed_page_count": 0, "lease_expires_at": expiredLease,
		}).Error
	}
	return tx.Delete(&orphanRow{FileID: file.ID}).Error
}

func (s *Service) uploadSource(ctx context.Context, fileID uuid.UUID, source *TempFile) error {
	if err := s.deps.DB.WithContext(ctx).Create(&orphanRow{FileID: fileID, CreatedAt: s.deps.Now()}).Error; err != nil {
		return err
	}
	content, err := os.Open(source.path)
	if err != nil {
		return err
	}
	defer content.Close()
	return s.deps.Bucket.Upload(ctx, buildSourceKey(fileID), content, &blob.WriterOptions{ContentType: "application/pdf"})
}

func (s *Service) downloadSource(ctx context.Context, fileID uuid.UUID) (*TempFile, error) {
	content, err := s.deps.Bucket.NewReader(ctx, buildSourceKey(fileID), nil)
	if err != nil {
		return nil, fmt.Errorf("open source of file %s: %w", fileID, err)
	}
	defer content.Close()
	return writeTempFile(content)
}

// addRulebook stores source under row. When the same owner already has that file for the game, it returns that rulebook.
func (s *Service) addRulebook(ctx context.Context, row rulebookRow, source *TempFile) (added Rulebook, err error) {
	err = s.storeFile(ctx, source, func(tx *gorm.DB, fileID uuid.UUID) error {
		query := selectRulebooks(tx).Where("r.file_id = ? AND r.owner_id IS NOT DISTINCT FROM ?", fileID, row.OwnerID)
		row.FileID = &fileID
		added, err = s.findOrCreateRulebook(tx, query, row)
		return err
	})
	return added, err
}

// findOrCreateRulebook returns the game's first rulebook that duplicateQuery selects, or else inserts row.
func (s *Service) findOrCreateRulebook(tx, duplicateQuery *gorm.DB, row rulebookRow) (Rulebook, error) {
	if row.OwnerID != nil {
		// The lock makes the count below exact under concurrent requests.
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", row.OwnerID).Error; err != nil {
			return Rulebook{}, fmt.Errorf("lock user %s: %w", row.OwnerID, err)
		}
	}
	duplicates, err := findRulebooks(duplicateQuery, row.GameID)
	if err != nil {
		return Rulebook{}, err
	}
	if len(duplicates) > 0 {
		return duplicates[0], nil
	}
	if row.OwnerID != nil {
		if err := checkRulebookCount(tx, *row.OwnerID); err != nil {
			return Rulebook{}, err
		}
	}
	// Version 7 ids are ordered, which breaks ties of created_at.
	row.ID, row.Title, row.CreatedAt = uuid.Must(uuid.NewV7()), normalizeTitle(row.Title), s.deps.Now()
	if err := tx.Create(&row).Error; err != nil {
		return Rulebook{}, fmt.Errorf("create rulebook of game %s: %w", row.GameID, err)
	}
	return takeRulebook(selectRulebooks(tx), row.ID)
}

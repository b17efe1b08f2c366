package rulebook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/blobstore"
)

// orphanRetention outlasts any upload or rendering that could still write a blob.
const orphanRetention = time.Hour

// orphanRow is a row of rulebook_orphans.
type orphanRow struct {
	FileID    uuid.UUID `gorm:"primaryKey"`
	CreatedAt time.Time
}

func (orphanRow) TableName() string { return "rulebook_orphans" }

// CollectGarbage deletes the files that no rulebook refers to, the blobs that belong to no file, and abandoned temporary files.
// It runs hourly. Deleting a user cascades to the user's rulebooks; call this afterwards to delete their files at once.
func (s *Service) CollectGarbage(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	if err := s.deleteUnreferencedFiles(ctx, db.Model(&fileRow{})); err != nil {
		return err
	}
	var fileIDs []uuid.UUID
	cutoff := s.deps.Now().Add(-orphanRetention)
	removeAbandonedTempFiles(cutoff)
	if err := db.Model(&orphanRow{}).Where("created_at < ?", cutoff).Pluck("file_id", &fileIDs).Error; err != nil {
		return fmt.Errorf("list orphaned blobs: %w", err)
	}
	if err := s.deleteBlobs(ctx, fileIDs); err != nil {
		return err
	}
	return db.Where("created_at < ?", cutoff).Delete(&orphanRow{}).Error
}

// deleteUnreferencedFiles deletes those of the files in candidates that no rulebook refers to.
func (s *Service) deleteUnreferencedFiles(ctx context.Context, candidates *gorm.DB) error {
	unreferenced := candidates.Select("id").Where("NOT EXISTS (SELECT FROM rulebooks WHERE file_id = rulebook_files.id)")
	var fileIDs []uuid.UUID
	err := s.deps.DB.WithContext(ctx).Raw(`
		WITH deleted AS (DELETE FROM rulebook_files WHERE id IN (? FOR UPDATE SKIP LOCKED) RETURNING id)
		INSERT INTO rulebook_orphans SELECT id, ? FROM deleted RETURNING file_id`,
		unreferenced, s.deps.Now()).Scan(&fileIDs).Error
	if err != nil {
		return fmt.Errorf("delete unreferenced files: %w", err)
	}
	return s.deleteBlobs(ctx, fileIDs)
}

func (s *Service) deleteBlobs(ctx context.Context, fileIDs []uuid.UUID) error {
	for _, fileID := range fileIDs {
		if err := blobstore.DeletePrefix(ctx, s.deps.Bucket, buildBlobPrefix(fileID)); err != nil {
			return err
		}
	}
	return nil
}

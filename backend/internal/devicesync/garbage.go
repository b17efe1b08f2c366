package devicesync

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/blobstore"
)

const (
	// orphanRetention outlasts any upload that could still claim its blob.
	orphanRetention = time.Hour
	// historyRetention is how long a device may stay away before it has to reconcile in full.
	historyRetention = 2 * 365 * 24 * time.Hour
)

// photoBlob is a row of photo_blobs.
type photoBlob struct {
	Key       string `gorm:"primaryKey"`
	CreatedAt time.Time
}

// DeleteUserFiles deletes the photo files of a user who has been deleted. It lists them in the blob store, since a
// restored database has no rows for the files that were uploaded after its backup.
func (s *Service) DeleteUserFiles(ctx context.Context, userID uuid.UUID) error {
	prefix := buildBlobPrefix(userID)
	if err := blobstore.DeletePrefix(ctx, s.deps.Bucket, prefix); err != nil {
		return err
	}
	if err := s.deps.DB.WithContext(ctx).Delete(&photoBlob{}, "starts_with(key, ?)", prefix).Error; err != nil {
		return fmt.Errorf("unregister blobs of user %s: %w", userID, err)
	}
	return nil
}

// CollectGarbage deletes the blobs that belong to no photo, and expired receipts and epochs. It runs hourly.
func (s *Service) CollectGarbage(ctx context.Context) error {
	db := s.deps.DB.WithContext(ctx)
	now := s.deps.Now()
	return errors.Join(
		s.deleteOrphanedBlobs(ctx, now.Add(-orphanRetention)),
		db.Delete(&syncReceipt{}, "created_at < ?", now.Add(-historyRetention)).Error,
		db.Delete(&syncEpoch{}, "created_at < ?", now.Add(-historyRetention)).Error,
	)
}

func (s *Service) deleteOrphanedBlobs(ctx context.Context, createdBefore time.Time) error {
	var keys []string
	err := s.deps.DB.WithContext(ctx).Model(&photoBlob{}).Where("created_at < ?", createdBefore).
		Where("NOT EXISTS (SELECT FROM play_photos WHERE remote_key = key)").Pluck("key", &keys).Error
	if err != nil {
		return fmt.Errorf("list orphaned photo blobs: %w", err)
	}
	return s.deleteBlobs(ctx, keys)
}

func (s *Service) deleteBlobs(ctx context.Context, keys []string) error {
	for _, key := range keys {
		if err := s.deps.Bucket.Delete(ctx, key); err != nil && !blobstore.IsNotFound(err) {
			return fmt.Errorf("delete blob %q: %w", key, err)
		}
		if err := s.deps.DB.WithContext(ctx).Delete(&photoBlob{Key: key}).Error; err != nil {
			return fmt.Errorf("unregister blob %q: %w", key, err)
		}
	}
	return nil
}

// releaseUnreferencedPhotos deletes the photos that the written plays no longer have, and returns their blob keys.
func (b *batch) releaseUnreferencedPhotos() ([]string, error) {
	var playIDs []string
	for key := range b.written {
		if key.Type == TypePlay {
			playIDs = append(playIDs, key.ID)
		}
	}
	var photos []playPhoto
	if err := b.tx.Find(&photos, "user_id = ? AND play_id IN ?", b.state.UserID, playIDs).Error; err != nil {
		return nil, err
	}

	var photoIDs, blobKeys []string
	for _, photo := range photos {
		play, err := decodeValue[Play](b.written[Key{TypePlay, photo.PlayID}])
		if err != nil {
			return nil, err
		}
		if play == nil || !slices.Contains(play.PhotoIDs, photo.ID) {
			photoIDs = append(photoIDs, photo.ID)
			blobKeys = append(blobKeys, photo.RemoteKey)
		}
	}
	if len(photoIDs) == 0 {
		return nil, nil
	}
	if err := b.loadRecords(photoIDs); err != nil {
		return nil, err
	}
	for _, photoID := range photoIDs {
		b.putRecord(Change{Key: Key{TypePhoto, photoID}})
	}
	return blobKeys, b.tx.Delete(&playPhoto{}, "user_id = ? AND id IN ?", b.state.UserID, photoIDs).Error
}

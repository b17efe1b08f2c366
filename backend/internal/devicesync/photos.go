package devicesync

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"image/jpeg"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/ratelimit"
)

// MaxPhotoEdge is the largest width or height of a photo, in pixels.
const MaxPhotoEdge = 4096

var uploadRateLimit = ratelimit.Rule{Name: "photoUploads", Count: 300, Period: time.Minute}

// PhotoUpload is the file of the photo that a play has at Order.
type PhotoUpload struct {
	PlayID  string
	Order   int
	PhotoID string
	JPEG    []byte
}

// playPhoto is a row of play_photos. Its JSON is the data of the photo's record.
type playPhoto struct {
	UserID    uuid.UUID `json:"-" gorm:"primaryKey"`
	ID        string    `json:"-" gorm:"primaryKey"`
	PlayID    string    `json:"playId"`
	RemoteKey string    `json:"remoteKey"`
	ByteCount int       `json:"-"`
}

// StorePhoto stores upload and writes its record, which tells devices that they can download it. A repeated upload
// changes nothing. It returns ErrPhotoMismatch, ErrBackupFull, or an error with the code invalidPhoto.
func (s *Service) StorePhoto(ctx context.Context, userID uuid.UUID, upload PhotoUpload) error {
	if err := s.deps.Limiter.Allow(ctx, uploadRateLimit, userID.String()); err != nil {
		return err
	}
	db := s.deps.DB.WithContext(ctx)
	if isNeeded, err := admitUpload(db, userID, upload); !isNeeded {
		return err
	}
	if err := s.checkPhoto(ctx, upload.JPEG); err != nil {
		return err
	}

	// Each upload has a key of its own, so the deletion of an earlier blob cannot remove it.
	key := buildBlobPrefix(userID) + uuid.NewString() + ".jpg"
	if err := db.Create(&photoBlob{Key: key, CreatedAt: s.deps.Now()}).Error; err != nil {
		return fmt.Errorf("register blob %q: %w", key, err)
	}
	if err := s.deps.Bucket.WriteAll(ctx, key, upload.JPEG, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return fmt.Errorf("write blob %q: %w", key, err)
	}
	return s.runBatch(ctx, userID, func(b *batch) error {
		// The play may have changed while the blob was written.
		if isNeeded, err := admitUpload(b.tx, userID, upload); !isNeeded {
			return err
		}
		return b.putPhoto(playPhoto{userID, upload.PhotoID, upload.PlayID, key, len(upload.JPEG)})
	})
}

// ReadPhoto returns the JPEG of a photo of userID, or ErrPhotoNotFound.
func (s *Service) ReadPhoto(ctx context.Context, userID uuid.UUID, photoID string) ([]byte, error) {
	var photo playPhoto
	if err := s.deps.DB.WithContext(ctx).Find(&photo, "user_id = ? AND id = ?", userID, photoID).Error; err != nil {
		return nil, fmt.Errorf("get photo %s: %w", photoID, err)
	}
	if photo.RemoteKey == "" {
		return nil, ErrPhotoNotFound
	}
	data, err := s.deps.Bucket.ReadAll(ctx, photo.RemoteKey)
	if blobstore.IsNotFound(err) {
		return nil, ErrPhotoNotFound
	}
	return data, err
}

// admitUpload reports whether upload is to be stored. It returns false and no error for a photo that is stored already.
func admitUpload(db *gorm.DB, userID uuid.UUID, upload PhotoUpload) (bool, error) {
	var record Record
	if err := db.Find(&record, "user_id = ? AND id = ? AND type = ?", userID, upload.PlayID, TypePlay).Error; err != nil {
		return false, fmt.Errorf("get play %s: %w", upload.PlayID, err)
	}
	play, err := decodeValue[Play](record)
	if err != nil {
		return false, err
	}
	if play == nil || upload.Order >= len(play.PhotoIDs) || play.PhotoIDs[upload.Order] != upload.PhotoID {
		return false, ErrPhotoMismatch
	}

	var usage struct {
		IsStored  bool
		ByteCount int
	}
	err = db.Raw(`
		SELECT coalesce(bool_or(id = ?), false) AS is_stored, coalesce(sum(byte_count), 0) AS byte_count
		FROM play_photos WHERE user_id = ?`, upload.PhotoID, userID).Scan(&usage).Error
	if err != nil {
		return false, fmt.Errorf("sum photo sizes of user %s: %w", userID, err)
	}
	if !usage.IsStored && usage.ByteCount+len(upload.JPEG) > MaxTotalPhotoBytes {
		return false, ErrBackupFull
	}
	return !usage.IsStored, nil
}

func (s *Service) checkPhoto(ctx context.Context, data []byte) error {
	if err := s.decodingSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.decodingSlots.Release(1)
	if err := validateJPEG(data); err != nil {
		return apperror.NewWithCode(apperror.InvalidRequest, "invalidPhoto", "%v", err)
	}
	return nil
}

func validateJPEG(data []byte) error {
	config, err := jpeg.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return err
	}
	if max(config.Width, config.Height) > MaxPhotoEdge {
		return fmt.Errorf("%d x %d exceeds %d pixels a side", config.Width, config.Height, MaxPhotoEdge)
	}
	_, err = jpeg.Decode(bytes.NewReader(data))
	return err
}

func (b *batch) putPhoto(photo playPhoto) error {
	data, err := json.Marshal(photo)
	if err != nil {
		return err
	}
	if err := b.loadRecords([]string{photo.ID}); err != nil {
		return err
	}
	change := Change{Key: Key{TypePhoto, photo.ID}, Data: data}
	if !b.hasCapacity(change) {
		return ErrBackupFull
	}
	b.putRecord(change)
	return b.tx.Create(&photo).Error
}

func buildBlobPrefix(userID uuid.UUID) string {
	return "play-photos/" + userID.String() + "/"
}

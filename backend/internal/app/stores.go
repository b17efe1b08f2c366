package app

import (
	"context"
	"errors"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"quibble/backend/internal/blobstore"
	"quibble/backend/internal/config"
	"quibble/backend/internal/database"
	"quibble/backend/internal/redisdb"
)

// Stores holds the connections to everything that keeps state.
type Stores struct {
	DB     *gorm.DB
	Redis  *redisdb.Client
	Bucket *blob.Bucket
}

// OpenStores connects to every store. Its error names the store that failed and that store's variable.
func OpenStores(ctx context.Context, settings config.Stores) (Stores, error) {
	db, err := database.Open(ctx, settings.Database)
	if err != nil {
		return Stores{}, err
	}
	redis, err := redisdb.Open(ctx, settings.Redis)
	if err != nil {
		return Stores{}, errors.Join(err, database.Close(db))
	}
	bucket, err := blobstore.Open(ctx, settings.BlobURL)
	if err != nil {
		return Stores{}, errors.Join(err, redis.Close(), database.Close(db))
	}
	return Stores{DB: db, Redis: redis, Bucket: bucket}, nil
}

// Close closes every connection.
func (s Stores) Close() error {
	return errors.Join(s.Bucket.Close(), s.Redis.Close(), database.Close(s.DB))
}

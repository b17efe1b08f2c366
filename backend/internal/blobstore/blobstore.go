// Package blobstore opens the store that holds the server's files.
package blobstore

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // registers file://
	"gocloud.dev/gcerrors"
)

// Open returns the bucket at a file:// URL, or at one whose driver the program has registered.
func Open(ctx context.Context, bucketURL string) (*blob.Bucket, error) {
	bucket, err := blob.OpenBucket(ctx, bucketURL)
	if err != nil {
		return nil, fmt.Errorf("cannot open the blob store (BLOB_URL sets its address): %w", err)
	}
	return bucket, nil
}

// IsNotFound reports whether err means that a key does not exist.
func IsNotFound(err error) bool {
	return gcerrors.Code(err) == gcerrors.NotFound
}

// DeletePrefix deletes every blob whose key starts with prefix.
func DeletePrefix(ctx context.Context, bucket *blob.Bucket, prefix string) error {
	const pageSize = 1000
	for pageToken := blob.FirstPageToken; len(pageToken) > 0; {
		objects, nextPageToken, err := bucket.ListPage(ctx, pageToken, pageSize, &blob.ListOptions{Prefix: prefix})
		if err != nil {
			return fmt.Errorf("list blobs with prefix %q: %w", prefix, err)
		}
		for _, object := range objects {
			if err := bucket.Delete(ctx, object.Key); err != nil && !IsNotFound(err) {
				return fmt.Errorf("delete blob %q: %w", object.Key, err)
			}
		}
		pageToken = nextPageToken
	}
	return nil
}

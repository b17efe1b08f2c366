package blobstore_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/blobstore"
)

func TestDeletePrefixDeletesOnlyMatchingKeys(t *testing.T) {
	t.Parallel()
	bucket, err := blobstore.Open(t.Context(), "file://"+t.TempDir())
	require.NoError(t, err)
	defer bucket.Close()
	isDeletedByKey := map[string]bool{"users/1/a": true, "users/1/photos/b": true, "users/12/a": false}
	for key := range isDeletedByKey {
		require.NoError(t, bucket.WriteAll(t.Context(), key, []byte("content"), nil))
	}

	require.NoError(t, blobstore.DeletePrefix(t.Context(), bucket, "users/1/"))

	for key, isDeleted := range isDeletedByKey {
		_, err := bucket.ReadAll(t.Context(), key)
		assert.Equal(t, isDeleted, blobstore.IsNotFound(err), key)
	}
}

func TestOpenNamesItsVariableForMissingDirectory(t *testing.T) {
	t.Parallel()

	_, err := blobstore.Open(t.Context(), "file://"+t.TempDir()+"/absent")

	assert.ErrorContains(t, err, "BLOB_URL")
}

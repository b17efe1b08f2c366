package devicesync_test

import (
	"bytes"
	"fmt"
	"image"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/media"
)

func (d device) buildJPEG(width int) []byte {
	d.tb.Helper()
	data, err := media.EncodeJPEG(image.NewGray(image.Rect(0, 0, width, 8)))
	require.NoError(d.tb, err)
	return data
}

func (d device) uploadFirstPhoto(play devicesync.Play, data []byte) apitest.Response {
	d.tb.Helper()
	path := fmt.Sprintf("/plays/%s/photos/0?photoId=%s", play.ID, play.PhotoIDs[0])
	return d.SendBody(http.MethodPut, path, "image/jpeg", bytes.NewReader(data))
}

func (d device) countBlobs() int {
	d.tb.Helper()
	objects, _, err := d.server.Bucket.ListPage(d.tb.Context(), blob.FirstPageToken, 10, &blob.ListOptions{Prefix: "play-photos/"})
	require.NoError(d.tb, err)
	return len(objects)
}

// startWithPhoto stores a play at version 1 and uploads its photo.
func startWithPhoto(t *testing.T) (device, devicesync.Play) {
	t.Helper()
	d := startDevice(t)
	play := buildPlay(uuid.NewString())
	d.pushPlay(play, 0)
	d.uploadFirstPhoto(play, d.buildJPEG(8)).RequireStatus(http.StatusNoContent)
	return d, play
}

func TestOnlyItsOwnerDownloadsAPhoto(t *testing.T) {
	t.Parallel()
	d, play := startWithPhoto(t)
	path := "/photos/" + play.PhotoIDs[0]

	assert.Equal(t, d.buildJPEG(8), d.Get(path).Body)
	addAccount(t, d.server).Get(path).RequireError(http.StatusNotFound, "notFound")
}

func TestRepeatedUploadStoresOneFile(t *testing.T) {
	t.Parallel()
	d, play := startWithPhoto(t)

	d.uploadFirstPhoto(play, d.buildJPEG(8)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, d.countBlobs())
}

func TestLateUploadDoesNotReplaceAnotherPhoto(t *testing.T) {
	t.Parallel()
	d, play := startWithPhoto(t)
	editedPlay := play
	editedPlay.PhotoIDs = []string{uuid.NewString()}
	d.pushPlay(editedPlay, 1)

	d.uploadFirstPhoto(play, d.buildJPEG(8)).RequireError(http.StatusConflict, "photoMismatch")
}

func TestUploadRefusesAnythingButAWholeJPEGWithinLimits(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	play := buildPlay(uuid.NewString())
	d.pushPlay(play, 0)
	valid := d.buildJPEG(512)

	for _, data := range [][]byte{nil, []byte("GIF89a"), valid[:len(valid)-20], d.buildJPEG(devicesync.MaxPhotoEdge + 1)} {
		d.uploadFirstPhoto(play, data).RequireError(http.StatusBadRequest, "invalidPhoto")
	}
}

func TestUploadPastThePhotoLimitStoresNothing(t *testing.T) {
	t.Parallel()
	const storedCount = 8
	d := startDevice(t)
	addPhoto := func() apitest.Response {
		play := buildPlay(uuid.NewString())
		d.pushPlay(play, 0)
		return d.uploadFirstPhoto(play, d.buildJPEG(8))
	}
	for range storedCount {
		addPhoto().RequireStatus(http.StatusNoContent)
	}
	d.execSQL(fmt.Sprintf("UPDATE play_photos SET byte_count = %d", devicesync.MaxTotalPhotoBytes/storedCount))

	addPhoto().RequireError(http.StatusConflict, "backupFull")

	assert.Equal(t, storedCount, d.countBlobs())
}

func TestEditingAPlayKeepsItsPhoto(t *testing.T) {
	t.Parallel()
	d, play := startWithPhoto(t)
	play.Note = "Close game"

	d.pushPlay(play, 1)

	d.Get("/photos/" + play.PhotoIDs[0]).RequireStatus(http.StatusOK)
}

func TestDeletingAPlayDeletesItsPhoto(t *testing.T) {
	t.Parallel()
	d, play := startWithPhoto(t)

	reply := d.syncChanges("", buildDeletion(api.RecordTypePlay, play.ID, 1))

	assert.Equal(t, []api.SyncRecord{{Type: api.RecordTypePhoto, ID: play.PhotoIDs[0], Version: 4, EditVersion: 4}}, reply.Records)
	assert.Zero(t, d.countBlobs())
}

func TestAccountDeletionDeletesThePhotoFilesOfThatUserOnly(t *testing.T) {
	t.Parallel()
	deleted, play := startWithPhoto(t)
	kept := addAccount(t, deleted.server)
	kept.pushPlay(play, 0)
	kept.uploadFirstPhoto(play, kept.buildJPEG(16)).RequireStatus(http.StatusNoContent)

	deleted.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, kept.countBlobs())
	assert.Equal(t, kept.buildJPEG(16), kept.Get("/photos/"+play.PhotoIDs[0]).Body)
}

func TestAccountDeletionDeletesAPhotoFileThatARestoredDatabaseDoesNotList(t *testing.T) {
	t.Parallel()
	d, _ := startWithPhoto(t)
	d.execSQL("DELETE FROM play_photos", "DELETE FROM photo_blobs")

	d.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, d.countBlobs())
}

func TestGarbageCollectionDeletesOnlyOrphanedFiles(t *testing.T) {
	t.Parallel()
	d, _ := startWithPhoto(t)
	d.server.Clock.Advance(2 * time.Hour)

	require.NoError(t, d.server.Sync.CollectGarbage(t.Context()))
	assert.Equal(t, 1, d.countBlobs())

	d.execSQL("DELETE FROM users")
	require.NoError(t, d.server.Sync.CollectGarbage(t.Context()))
	assert.Zero(t, d.countBlobs())
}

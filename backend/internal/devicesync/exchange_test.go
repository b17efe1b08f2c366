package devicesync_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/devicesync"
)

func TestSyncSendsAPlayToOtherDevicesOnly(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	change := d.buildUpsert(buildPlay(), 0)

	reply := d.syncChanges("", change)

	assert.Empty(t, reply.Records)
	assert.Empty(t, d.syncChanges(reply.Cursor).Records)
	assert.JSONEq(t, string(change.Data), string(d.syncChanges("").Records[0].Data))
}

func TestReplayDoesNotRecreateADeletedPlay(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	creation := d.buildUpsert(buildPlay(), 0)
	d.syncChanges("", creation)
	d.syncChanges("", buildDeletion(api.RecordTypePlay, creation.ID, 1))

	reply := d.syncChanges("", creation)

	assert.Equal(t, []api.SyncResult{{Version: new(1)}}, reply.Results)
	assert.Equal(t, []api.SyncRecord{{Type: api.RecordTypePlay, ID: creation.ID, Version: 2, EditVersion: 2}}, reply.Records)
}

func TestOnlyOneOfConcurrentChangesToARecordIsApplied(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	play := buildPlay()
	errs := make([]error, 3)

	var group sync.WaitGroup
	for index := range errs {
		group.Go(func() {
			results, err := d.server.Sync.ApplyChanges(t.Context(), d.User.ID, []devicesync.Change{devicesync.NewUpsert(play, 0)})
			if assert.NoError(t, err) {
				errs[index] = results[0].Err
			}
		})
	}
	group.Wait()

	assert.ElementsMatch(t, []error{nil, devicesync.ErrVersionConflict, devicesync.ErrVersionConflict}, errs)
}

func TestInvalidRecordBlocksNoOther(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	buildEdited := func(oldText, newText string) api.SyncChange {
		change := d.buildUpsert(buildPlay(), 0)
		change.Data = []byte(strings.Replace(string(change.Data), oldText, newText, 1))
		return change
	}
	otherID := d.buildUpsert(buildPlay(), 0)
	otherID.ID = uuid.NewString()

	for name, change := range map[string]api.SyncChange{
		"unknown mode":     buildEdited("competitive", "solo"),
		"unknown field":    buildEdited(`{`, `{"extra":1,`),
		"impossible date":  buildEdited(`"2026-03-01"`, `"2026-02-30"`),
		"impossible time":  buildEdited(`2026-03-01T`, `2026-02-30T`),
		"unnamed game":     buildEdited(`"171":"Chess"`, ``),
		"oversized":        buildEdited(`"note":"`, `"note":"`+strings.Repeat("x", devicesync.MaxRecordBytes)),
		"different id":     otherID,
		"malformed id":     buildDeletion(api.RecordTypeQuestion, "7", 0),
		"server-only type": buildDeletion(api.RecordTypePhoto, uuid.NewString(), 0),
	} {
		results := d.syncChanges("", change, d.buildUpsert(buildPlay(), 0)).Results

		require.NotNil(t, results[0].Error, name)
		assert.Equal(t, "invalidRecord", results[0].Error.Code, name)
		assert.Nil(t, results[1].Error, name)
	}
}

func TestLargeRecordsAreSplitIntoPages(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	changes := make([]devicesync.Change, 120)
	for index := range changes {
		play := buildPlay()
		play.Note = strings.Repeat("x", 20_000)
		changes[index] = devicesync.NewUpsert(play, 0)
	}
	d.applyOnServer(changes...)

	firstPage := d.syncChanges("")
	secondPage := d.syncChanges(firstPage.Cursor)

	assert.True(t, firstPage.HasMore)
	assert.False(t, secondPage.HasMore)
	assert.Len(t, changes, len(firstPage.Records)+len(secondPage.Records))
}

func TestRestoreExpiresOnlyTheCursorsThatIncludeALostWrite(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	tables := []string{"sync_states", "sync_epochs", "sync_records", "sync_receipts"}
	cursorBeforeBackup := d.pushPlay(buildPlay(), 0).Cursor
	for _, table := range tables {
		d.execSQL("CREATE TABLE backup_" + table + " AS TABLE " + table)
	}
	cursorAfterBackup := d.pushPlay(buildPlay(), 0).Cursor

	for _, table := range tables {
		d.execSQL("DELETE FROM "+table, "INSERT INTO "+table+" TABLE backup_"+table)
	}
	d.pushPlay(buildPlay(), 0) // reuses the lost version

	d.Post("/sync", api.SyncRequest{Cursor: &cursorAfterBackup}).RequireError(http.StatusConflict, "cursorExpired")
	assert.Len(t, d.syncChanges(cursorBeforeBackup).Records, 1)
}

func TestFullAccountCanDeleteButNotAdd(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	play := buildPlay()
	d.pushPlay(play, 0)
	require.NoError(t, d.server.DB.Exec("UPDATE sync_states SET byte_count = ?", devicesync.MaxTotalRecordBytes).Error)

	results := d.syncChanges("", d.buildUpsert(buildPlay(), 0), buildDeletion(api.RecordTypePlay, play.ID, 1)).Results

	assert.Equal(t, "backupFull", results[0].Error.Code)
	assert.Nil(t, results[1].Error)
}

func TestSyncListsNoRecordOfAnotherAccount(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	d.pushPlay(buildPlay(), 0)

	assert.Empty(t, addAccount(t, d.server).syncChanges("").Records)
}

func TestSyncRefusesAnUnacceptableRequest(t *testing.T) {
	t.Parallel()
	d := startDevice(t)

	d.server.NewUserClient(t).Post("/sync", api.SyncRequest{}).RequireError(http.StatusForbidden, "signInRequired")
	d.Post("/sync", api.SyncRequest{UserID: new(uuid.New())}).RequireError(http.StatusConflict, "accountMismatch")
	d.Post("/sync", api.SyncRequest{Cursor: new("seven")}).RequireError(http.StatusBadRequest, "invalidRequest")
}

func TestCommunityConflictLastsUntilADeviceWritesItsChoice(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	play := buildPlay()
	cursor := d.pushPlay(play, 0).Cursor
	play.Place = "Club"

	d.applyOnServer(devicesync.NewConflict(d.listPlays()[0], &play))

	record := d.syncChanges(cursor).Records[0]
	assert.Contains(t, string(record.CommunityConflict.Data), "Club")
	assert.True(t, d.listPlays()[0].HasConflict)
	d.pushPlay(play, record.Version)
	assert.False(t, d.listPlays()[0].HasConflict)
}

func TestRemoteIDChangeKeepsTheEditVersion(t *testing.T) {
	t.Parallel()
	d := startDevice(t)
	play := buildPlay()
	cursor := d.pushPlay(play, 0).Cursor

	d.applyOnServer(devicesync.NewRemoteIDChange(play, 1, "9001"))

	record := d.syncChanges(cursor).Records[0]
	assert.Contains(t, string(record.Data), `"remoteId":"9001"`)
	assert.Equal(t, 1, record.EditVersion)
}

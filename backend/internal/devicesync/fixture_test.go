package devicesync_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/devicesync"
)

// device is a signed-in client of the sync operations.
type device struct {
	*apitest.Client
	tb     testing.TB
	server *apitest.Server
}

func startDevice(tb testing.TB) device {
	tb.Helper()
	return addAccount(tb, apitest.StartServer(tb))
}

func addAccount(tb testing.TB, server *apitest.Server) device {
	tb.Helper()
	client := server.NewSignedInClient(tb, uuid.NewString()+"@example.com")
	return device{Client: client, tb: tb, server: server}
}

func (d device) syncChanges(cursor string, changes ...api.SyncChange) api.SyncReply {
	d.tb.Helper()
	request := api.SyncRequest{Cursor: &cursor, Changes: new(append([]api.SyncChange{}, changes...))}
	return apitest.DecodeJSON[api.SyncReply](d.Post("/sync", request), http.StatusOK)
}

func (d device) buildUpsert(play devicesync.Play, baseVersion int) api.SyncChange {
	d.tb.Helper()
	data, err := json.Marshal(play)
	require.NoError(d.tb, err)
	return api.SyncChange{ChangeID: uuid.New(), Type: api.RecordTypePlay, ID: play.ID, BaseVersion: baseVersion, Data: data}
}

func (d device) pushPlay(play devicesync.Play, baseVersion int) api.SyncReply {
	d.tb.Helper()
	return d.syncChanges("", d.buildUpsert(play, baseVersion))
}

func (d device) applyOnServer(changes ...devicesync.Change) {
	d.tb.Helper()
	results, err := d.server.Sync.ApplyChanges(d.tb.Context(), d.User.ID, changes)
	require.NoError(d.tb, err)
	for _, result := range results {
		require.NoError(d.tb, result.Err)
	}
}

func (d device) listPlays() []devicesync.Entry[devicesync.Play] {
	d.tb.Helper()
	entries, err := devicesync.ListEntries[devicesync.Play](d.tb.Context(), d.server.Sync, d.User.ID)
	require.NoError(d.tb, err)
	return entries
}

func (d device) execSQL(statements ...string) {
	d.tb.Helper()
	for _, statement := range statements {
		require.NoError(d.tb, d.server.DB.Exec(statement).Error)
	}
}

func buildDeletion(recordType api.RecordType, id string, baseVersion int) api.SyncChange {
	return api.SyncChange{ChangeID: uuid.New(), Type: recordType, ID: id, BaseVersion: baseVersion}
}

func buildPlay(photoIDs ...string) devicesync.Play {
	createdAt := time.Date(2026, time.March, 1, 20, 0, 0, 0, time.UTC)
	return devicesync.Play{
		ID: uuid.NewString(), GameID: "171", GameNames: devicesync.GameNames{"171": "Chess"},
		PlayedAt: new("2026-03-01"), Mode: "competitive", Quantity: 1, CreatedAt: createdAt, UpdatedAt: createdAt,
		Players:  []devicesync.PlayPlayer{{PlayerID: uuid.NewString(), Name: "Ada"}},
		PhotoIDs: photoIDs,
	}
}

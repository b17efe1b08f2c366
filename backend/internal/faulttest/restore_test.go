//go:build faults

package faulttest

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
)

// This follows "Backup and restore" in docs/server.md.
func TestRestoredBackup(t *testing.T) {
	d := startDeployment(t)
	p := &player{client: d.signInUser(t)}
	dumpPath := filepath.Join(t.TempDir(), "quibble.dump")
	require.True(t, p.addRecord(t.Context()))
	runCommand(t, "pg_dump", "--format", "custom", "--file", dumpPath, d.databaseURL)
	require.True(t, p.addRecord(t.Context()))
	var replyAfterBackup api.SyncReply
	require.Equal(t, http.StatusOK, p.sendJSON(t.Context(), http.MethodPost, "/sync", api.SyncRequest{}, &replyAfterBackup))

	d.server.killProgram(t)
	require.NoError(t, d.db.Exec("DROP SCHEMA public CASCADE; CREATE SCHEMA public").Error)
	runCommand(t, "pg_restore", "--no-owner", "--dbname", d.databaseURL, dumpPath)
	d.startStoppedProcesses(t)

	t.Run("answers questions in an earlier session", func(t *testing.T) {
		assert.Equal(t, api.QuestionStatusAnswered, p.askQuestion(t.Context()).Status)
	})

	t.Run("has the records from before the backup", func(t *testing.T) {
		var reply api.SyncReply
		p.sendJSON(t.Context(), http.MethodPost, "/sync", api.SyncRequest{}, &reply)

		require.Len(t, reply.Records, 1)
		assert.Equal(t, p.recordIDs[0], reply.Records[0].ID)
	})

	t.Run("refuses a later cursor whose version has been assigned again", func(t *testing.T) {
		require.True(t, p.addRecord(t.Context()))

		status := p.sendJSON(t.Context(), http.MethodPost, "/sync", api.SyncRequest{Cursor: &replyAfterBackup.Cursor}, nil)

		assert.Equal(t, http.StatusConflict, status)
	})
}

package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"quibble/backend/internal/apitest"
	"quibble/backend/internal/testsupport"
)

// tablesWithoutCascade gives the reason why deleting a user need not cascade to each of these tables.
var tablesWithoutCascade = map[string]string{
	"ads":               "the operator's",
	"apple_nonces":      "hashes of random values",
	"catalog_refreshes": "the catalogue",
	"game_descriptions": "the catalogue",
	"game_galleries":    "the catalogue",
	"game_name_words":   "the catalogue",
	"game_names":        "the catalogue",
	"games":             "the catalogue",
	"migrations":        "the schema's history",
	"music_tracks":      "a cache that all users share",
	"photo_blobs":       "deleted with the user's files",
	"ranking_snapshots": "the catalogue",
	"rulebook_files":    "deleted with the user's files, unless another rulebook shares the file",
	"rulebook_orphans":  "the ids of deleted files",
	"rulebook_passages": "deleted with their file",
	"rulebook_removals": "the operator's",
	"rulebook_searches": "searches for public rulebooks",
	"sign_in_codes":     "deleted by email",
}

func TestEveryTableCascadesFromUsersOrStatesWhyNot(t *testing.T) {
	t.Parallel()
	var tableNames []string
	require.NoError(t, testsupport.NewDatabase(t).Raw(`
		WITH RECURSIVE cascading (table_id) AS (
			SELECT 'users'::regclass::oid
			UNION
			SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id WHERE confdeltype = 'c'
		)
		SELECT relname FROM pg_class
		WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND oid NOT IN (TABLE cascading)`).Scan(&tableNames).Error)

	require.NotEmpty(t, tableNames)
	for _, tableName := range tableNames {
		assert.NotEmpty(t, tablesWithoutCascade[tableName],
			"table %s must reference users with ON DELETE CASCADE, or be listed in tablesWithoutCascade", tableName)
	}
}

// listTablesMentioningUser returns the tables in which any column holds the id or the email of the client's user.
func listTablesMentioningUser(t *testing.T, server *apitest.Server, client *apitest.Client) []string {
	t.Helper()
	tableNames, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	var mentioningNames []string
	for _, tableName := range tableNames {
		var isMentioned bool
		query := fmt.Sprintf("SELECT EXISTS (SELECT FROM %q AS whole_row WHERE whole_row::text ~ ?)", tableName)
		require.NoError(t, server.DB.Raw(query, client.User.ID.String()+"|"+*client.User.Email).Scan(&isMentioned).Error)
		if isMentioned {
			mentioningNames = append(mentioningNames, tableName)
		}
	}
	return mentioningNames
}

func TestAccountDeletionRemovesEveryRecordOfThatUserOnly(t *testing.T) {
	t.Parallel()
	server := startShopServer(t)
	deleted, kept := server.NewSignedInClient(t, playerEmail), server.NewSignedInClient(t, "other@example.com")
	for _, client := range []*apitest.Client{deleted, kept} {
		client.RequestCode(*client.User.Email)
		insertQuestion(t, server, client.User.ID)
		client.UploadRulebook(ownedGameID, "Rules", buildHarborPDF(t)).RequireStatus(http.StatusAccepted)
		sendShopEvent(t, server, buildShopEvent(server, client, true)).RequireStatus(http.StatusNoContent)
	}

	deleted.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	deleted.Get("/me").RequireStatus(http.StatusUnauthorized)
	assert.Empty(t, listTablesMentioningUser(t, server, deleted))
	assert.Subset(t, listTablesMentioningUser(t, server, kept),
		[]string{"users", "sessions", "sign_in_codes", "questions", "rulebooks", "entitlement_events"})
}

func TestAccountDeletionRemovesRulebookFiles(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.NewSignedInClient(t, playerEmail)
	client.AddRulebook(ownedGameID, "Rules", buildHarborPDF(t))
	testsupport.WaitUntil(t, "every page is rendered", func() bool {
		var isRendered bool
		require.NoError(t, server.DB.Raw("SELECT rendered_page_count = page_count FROM rulebook_files").Scan(&isRendered).Error)
		return isRendered
	})

	client.SendJSON(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	blobs, _, err := server.Bucket.ListPage(t.Context(), blob.FirstPageToken, 10, nil)
	require.NoError(t, err)
	assert.Empty(t, blobs)
}

package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/community"
	"quibble/backend/internal/testsupport"
)

func TestLinkStoresNeitherThePasswordNorReadableCookies(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})

	var row string
	const query = "SELECT l::text || encode(encrypted_session, 'escape') FROM community_links l WHERE user_id = ?"
	require.NoError(t, f.deps.DB.Raw(query, f.user.ID).Scan(&row).Error)

	assert.Contains(t, row, username)
	assert.NotContains(t, row, password)
	assert.NotContains(t, row, "bggpassword")
}

func TestExpiredLoginKeepsImportingAndKeepsWritesQueued(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	saveValue(f, buildLocalPlay(goID, ""))
	f.site.ExpireLogins()
	f.syncUntilIdle()
	f.editMember(func(member *bggsite.Account) { member.Plays = buildSitePlays(1) })
	f.syncUntilIdle()
	require.Equal(t, community.StatusAuthFailed, f.getAccount().Status)
	require.Len(t, f.listPlays(), 2)

	f.linkAccount(username, password)

	assert.Equal(t, community.StatusOK, f.getAccount().Status)
	assert.Len(t, f.getMember().Plays, 2)
}

func TestNewServerSecretAsksForThePasswordAgain(t *testing.T) {
	t.Parallel()
	f := newSyncedFixture(t, bggsite.Account{})
	f.deps.Secret = "another secret"
	f.restartService()

	f.syncNow()

	assert.Equal(t, community.StatusAuthFailed, f.getAccount().Status)
}

func TestLinkingOverHTTP(t *testing.T) {
	t.Parallel()
	site := bggsite.Start(t, bggsite.Options{})
	site.SetAccount(bggsite.Account{Username: username, Password: password})
	// The daily ranking job would otherwise draw and store the cover of each hot game.
	site.SetHotGames(bggsite.NoArtGameID)
	server := apitest.StartServer(t, func(deps *app.Dependencies) { deps.BGG = site.NewClient() })
	sendLink := func(client *apitest.Client, name, secret string) apitest.Response {
		return client.SendJSON(http.MethodPut, "/community/account", api.CommunityLinkRequest{Username: name, Password: &secret})
	}

	t.Run("needs sign-in", func(t *testing.T) {
		sendLink(server.NewUserClient(t), username, "").RequireError(http.StatusForbidden, "signInRequired")
	})
	t.Run("names the cause of a refusal", func(t *testing.T) {
		client := server.NewSignedInClient(t, "refused@example.com")
		sendLink(client, "nobody", "").RequireError(http.StatusBadRequest, "unknownUsername")
		sendLink(client, username, "wrong").RequireError(http.StatusBadRequest, "authFailed")
		site.InjectFaults(bggsite.EndpointLogin, bggsite.FaultChallenge)
		sendLink(client, username, password).RequireError(http.StatusServiceUnavailable, "communityUnreachable")
	})
	t.Run("takes another member only after unlinking", func(t *testing.T) {
		client := server.NewSignedInClient(t, "switching@example.com")
		sendLink(client, username, "").RequireStatus(http.StatusOK)
		sendLink(client, bggsite.DevUsername, "").RequireError(http.StatusConflict, "alreadyLinked")
		client.SendJSON(http.MethodDelete, "/community/account", nil).RequireStatus(http.StatusOK)
		sendLink(client, bggsite.DevUsername, "").RequireStatus(http.StatusOK)
	})
	t.Run("lets a device's sync start a run", func(t *testing.T) {
		client := server.NewSignedInClient(t, "syncing@example.com")
		getAccount := func() *api.LinkedAccount {
			return apitest.DecodeJSON[api.Community](client.Get("/community"), http.StatusOK).Account
		}
		sendLink(client, username, password).RequireStatus(http.StatusOK)
		testsupport.WaitUntil(t, "the first run ends", func() bool { return getAccount().Progress == nil })
		site.SetAccount(bggsite.Account{Username: username, Password: password, Plays: buildSitePlays(1)})
		server.Clock.Advance(time.Hour)

		client.Post("/sync", api.SyncRequest{}).RequireStatus(http.StatusOK)

		testsupport.WaitUntil(t, "the play is imported", func() bool { return getAccount().SyncedCounts["play"] == 1 })
	})
}

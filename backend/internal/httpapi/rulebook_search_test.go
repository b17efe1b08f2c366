package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/dev/bggsite"
	"quibble/backend/dev/publishersite"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/testsupport"
)

// startWithPublisher returns a user of a server whose catalogue links to the stand-in publisher, and that site's URL.
func startWithPublisher(t *testing.T) (*apitest.Client, string) {
	t.Helper()
	publisher := httptest.NewServer(publishersite.NewHandler())
	t.Cleanup(publisher.Close)
	site := bggsite.Start(t, bggsite.Options{
		PublisherURL: publisher.URL + publishersite.GamePagePath, RulesURL: publisher.URL + publishersite.CatalogPath,
	})
	site.SetHotGames(bggsite.NoArtGameID)
	server := apitest.StartServer(t, func(deps *app.Dependencies) {
		deps.BGG = site.NewClient()
		deps.DownloadPolicy = func(address netip.AddrPort) bool { return address.String() == publisher.Listener.Addr().String() }
	})
	require.NoError(t, server.Catalog.RefreshGames(t.Context(), []string{bggsite.LinkedGameID}))
	return server.NewUserClient(t), publisher.URL
}

func searchRulebooks(t *testing.T, client *apitest.Client, gameID string) api.RulebookList {
	t.Helper()
	client.Post("/games/"+gameID+"/rulebook-search", api.RulebookSearchRequest{Language: "en-GB"}).RequireStatus(http.StatusAccepted)
	testsupport.WaitUntil(t, "the search ends", func() bool { return client.ListRulebooks(gameID).SearchStatus != "searching" })
	return client.ListRulebooks(gameID)
}

func TestSearchSkipsTheProductCatalogAndFindsTheRulebook(t *testing.T) {
	t.Parallel()
	client, publisherURL := startWithPublisher(t)

	list := searchRulebooks(t, client, bggsite.LinkedGameID)

	assert.EqualValues(t, "found", list.SearchStatus)
	require.Len(t, list.Items, 1)
	assert.EqualValues(t, "found", list.Items[0].Origin)
	assert.Equal(t, new(publisherURL+publishersite.RulebookPath), list.Items[0].SourceURL)
}

func TestSearchForUnknownGameIsExhausted(t *testing.T) {
	t.Parallel()
	client, _ := startWithPublisher(t)

	assert.EqualValues(t, "exhausted", searchRulebooks(t, client, "unknown").SearchStatus)
}

func TestLinkedRulebookBecomesReady(t *testing.T) {
	t.Parallel()
	client, publisherURL := startWithPublisher(t)
	link := publisherURL + publishersite.RulebookPath

	added := client.WaitForRulebook(client.Post("/games/13/rulebook-links", api.RulebookLinkRequest{URL: link}))

	assert.Equal(t, api.Rulebook{
		ID: added.ID, GameID: "13", Title: "Lantern harbor rules", Status: "ready", Origin: "player",
		SourceURL: &link, Lang: "en", PageCount: 3, ProcessedPageCount: 3,
	}, added)
}

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/media"
	"quibble/backend/internal/starter"
	"quibble/backend/internal/testsupport"
)

func TestCatalogIsServedWithoutASession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	require.NoError(t, server.Catalog.SeedCatalog(t.Context(), starter.Games()[:1]))
	listed := apitest.DecodeJSON[api.GameList](server.NewClient(t).Get("/games?q=bakgammon"), http.StatusOK).Items[0]

	t.Run("describes a game in the requested language", func(t *testing.T) {
		game := apitest.DecodeJSON[api.Game](server.NewClient(t).Get("/games/"+listed.ID+"?language=de-AT"), http.StatusOK)

		assert.Equal(t, "de", game.DescriptionLang)
		assert.NotEmpty(t, game.Description)
	})

	t.Run("serves art in two sizes", func(t *testing.T) {
		for path, expectedWidth := range map[string]int{listed.ThumbnailURL: 320, listed.ImageURL: 800} {
			art, err := media.DecodeImage(server.NewClient(t).Get(path).Body)

			require.NoError(t, err)
			assert.Equal(t, expectedWidth, art.Bounds().Dx())
		}
	})

	t.Run("lets clients cache art", func(t *testing.T) {
		client := server.NewClient(t)
		client.Header.Set("If-None-Match", client.Get(listed.ImageURL).Header.Get("ETag"))

		response := client.Get(listed.ImageURL)

		response.RequireStatus(http.StatusNotModified)
		assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
	})

	t.Run("serves the ranking with its date", func(t *testing.T) {
		ranking := apitest.DecodeJSON[api.Ranking](server.NewClient(t).Get("/ranking"), http.StatusOK)

		assert.Equal(t, "2026-03-04", ranking.Date.String())
		assert.Equal(t, []api.RankingEntry{{Rank: 1, Movement: new(0), Game: listed}}, ranking.Items)
	})

	t.Run("reports an unknown game", func(t *testing.T) {
		for _, path := range []string{"/games/404", "/games/404/art?size=header", "/games/404/photos"} {
			server.NewClient(t).Get(path).RequireError(http.StatusNotFound, "notFound")
		}
	})
}

func TestPhotosArriveForAClientThatAsksAgainWhileRefreshing(t *testing.T) {
	t.Parallel()
	site := bggsite.Start(t, bggsite.Options{})
	site.SetHotGames(bggsite.NoArtGameID)
	client := apitest.StartServer(t, func(deps *app.Dependencies) { deps.BGG = site.NewClient() }).NewClient(t)
	client.Get("/games/" + bggsite.LinkedGameID).RequireStatus(http.StatusOK)

	var photos api.GamePhotoList
	testsupport.WaitUntil(t, "the photos are fetched", func() bool {
		photos = apitest.DecodeJSON[api.GamePhotoList](client.Get("/games/"+bggsite.LinkedGameID+"/photos"), http.StatusOK)
		return photos.IsRefreshing == nil
	})

	require.Len(t, photos.Items, 6)
	assert.Equal(t, "Four players, final round", photos.Items[0].Caption)
}

package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/dev/modelserver"
	"quibble/backend/internal/apitest"
	"quibble/backend/internal/app"
	"quibble/backend/internal/config"
	"quibble/backend/internal/starter"
	"quibble/backend/internal/testsupport"
)

// startServerWithModel starts a server whose model gives reply to every request.
func startServerWithModel(t *testing.T, reply string) *apitest.Server {
	t.Helper()
	modelServer := httptest.NewServer(modelserver.NewHandler(func(modelserver.Request) (string, error) { return reply, nil }))
	t.Cleanup(modelServer.Close)
	model := config.Model{BaseURL: modelServer.URL + "/v1", Name: "test-model", SentenceTimeout: time.Minute}
	return apitest.StartServer(t, func(deps *app.Dependencies) {
		deps.Generator = app.NewGenerator(model, deps.Logger)
		deps.Translator = app.NewTranslator(model)
	})
}

func TestConfiguredModelWordsTheAnswer(t *testing.T) {
	t.Parallel()
	client := newAskingClient(t, startServerWithModel(t,
		`{"flag": "answered", "sentences": [{"passage": 1, "quote": "draws three cards", "text": "You draw 3."}], "uncoveredText": ""}`))

	events := askQuestion(client, harvestQuestion)

	assert.Equal(t, "You draw 3.", decodeNamedEvent[api.TokenEvent](t, events, "token").Text)
}

func TestConfiguredModelTranslatesTheDescription(t *testing.T) {
	t.Parallel()
	server := startServerWithModel(t, `{"translation": "Twee legers."}`)
	require.NoError(t, server.Catalog.SeedCatalog(t.Context(), starter.Games()[:1]))
	client := server.NewClient(t)
	game := apitest.DecodeJSON[api.GameList](client.Get("/games"), http.StatusOK).Items[0]

	testsupport.WaitUntil(t, "the description is in Dutch", func() bool {
		game = apitest.DecodeJSON[api.Game](client.Get("/games/"+game.ID+"?language=nl"), http.StatusOK)
		return game.DescriptionLang == "nl"
	})

	assert.Equal(t, "Twee legers.", game.Description)
}

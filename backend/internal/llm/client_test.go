package llm_test

import (
	"errors"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/modelserver"
	"quibble/backend/internal/config"
	"quibble/backend/internal/llm"
)

func newClient(t *testing.T, composeReply func(modelserver.Request) (string, error)) *llm.Client {
	t.Helper()
	server := httptest.NewServer(modelserver.NewHandler(composeReply))
	t.Cleanup(server.Close)
	return llm.NewClient(config.Model{BaseURL: server.URL + "/v1", Name: "test-model", ReasoningEffort: "none"})
}

func TestTranslateTextJoinsTheStreamedReply(t *testing.T) {
	t.Parallel()
	client := newClient(t, modelserver.ComposeReply)

	translation, err := client.TranslateText(t.Context(), "Trade \"wool\" & ore.\n\nÜber 🎲", "en", "de-AT")

	require.NoError(t, err)
	assert.Equal(t, "[German] Trade \"wool\" & ore.\n\nÜber 🎲", translation)
}

func TestRequestConstrainsTheReply(t *testing.T) {
	t.Parallel()
	requests := make(chan modelserver.Request, 1)
	client := newClient(t, func(request modelserver.Request) (string, error) {
		requests <- request
		return modelserver.ComposeReply(request)
	})

	_, err := client.TranslateText(t.Context(), "A game.", "en", "fr")

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "test-model", request.Model)
	assert.Equal(t, "none", request.ReasoningEffort)
	assert.Equal(t, "json_schema", request.ResponseFormat.Type)
	assert.Contains(t, string(request.ResponseFormat.JSONSchema.Schema), `"required":["translation"]`)
	assert.Positive(t, request.MaxTokens)
	assert.Positive(t, request.Temperature)
}

func TestTranslateTextRefusesUnusableReply(t *testing.T) {
	t.Parallel()
	for name, reply := range map[string]string{
		"cut off":    `{"translation": "Ein Sp`,
		"blank":      `{"translation": " "}`,
		"U+0000":     `{"translation": "a\u0000"}`,
		"plain text": `Here is the translation`,
	} {
		client := newClient(t, func(modelserver.Request) (string, error) { return reply, nil })

		_, err := client.TranslateText(t.Context(), "A game.", "en", "de")

		assert.Error(t, err, name)
	}
}

func TestErrorCarriesMessageOfModelServer(t *testing.T) {
	t.Parallel()
	client := newClient(t, func(modelserver.Request) (string, error) { return "", errors.New("out of memory") })

	_, err := client.TranslateText(t.Context(), "A game.", "en", "de")

	assert.ErrorContains(t, err, "out of memory")
}

package httpapi_test

import (
	"io"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
)

func TestEverySecuredOperationRefusesRequestWithoutToken(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewClient(t)
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	parameterPattern := regexp.MustCompile(`\{\w+\}`)

	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security == nil {
				response := client.SendJSON(method, parameterPattern.ReplaceAllString(path, "1"), nil)
				assert.Equal(t, http.StatusUnauthorized, response.Status, operation.OperationID)
			}
		}
	}
}

func TestInvalidBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	for name, body := range map[string]string{
		"empty":          ``,
		"truncated":      `{"gameId": "1"`,
		"missing field":  `{"gameId": "1", "language": "en"}`,
		"wrong type":     `{"gameId": "1", "language": "en", "text": 1}`,
		"malformed UUID": `{"gameId": "1", "language": "en", "text": "a", "id": "1"}`,
		"U+0000":         `{"gameId": "1", "language": "en", "text": "a\\\u0000"}`,
		"invalid UTF-8":  `{"gameId": "1", "language": "en", "text": "a` + "\xff" + `"}`,
		"deep nesting":   strings.Repeat("[", 20_000),
	} {
		response := client.SendBody(http.MethodPost, "/ask", "application/json", strings.NewReader(body))
		assert.Equal(t, http.StatusBadRequest, response.Status, name)
	}
}

func TestInvalidParameterIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	for _, path := range []string{"/games?q=a%00", "/games?q=%ff", "/games?q=%zz", "/games?limit=0", "/games/a%20b", "/questions/1/alternatives"} {
		assert.Equal(t, http.StatusBadRequest, client.Get(path).Status, path)
	}
}

func TestValidationErrorNamesFieldWithoutItsValue(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)

	response := client.Post("/ask", api.AskRequest{GameID: "1", Text: "a", Language: "confidential"})

	message := apitest.DecodeJSON[api.Error](response, http.StatusBadRequest).Message
	assert.Contains(t, message, "/language")
	assert.NotContains(t, message, "confidential")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewUserClient(t)
	content := strings.Repeat(" ", 64<<10+1)
	withContentLength := strings.NewReader(content)
	chunked := io.MultiReader(strings.NewReader(content))

	for _, body := range []io.Reader{withContentLength, chunked} {
		client.SendBody(http.MethodPost, "/ask", "application/json", body).RequireError(http.StatusRequestEntityTooLarge, "requestTooLarge")
	}
}

func TestKeyInAnotherLetterCaseIsIgnored(t *testing.T) {
	t.Parallel()
	host := newRoomClient(t, apitest.StartServer(t))
	body := `{"startingLife": 20, "STARTINGLIFE": 5000, "players": [{"name": "Ada"}]}`

	room := decodeRoom(host.SendBody(http.MethodPost, "/rooms", "application/json", strings.NewReader(body)))

	assert.Equal(t, 20, room.StartingLife)
}

func TestRepeatedKeyIsRefused(t *testing.T) {
	t.Parallel()
	host := newRoomClient(t, apitest.StartServer(t))
	body := `{"startingLife": 20, "players": [{"name": "Ada", "life": 50000}], "players": [{"name": "Ada"}]}`

	response := host.SendBody(http.MethodPost, "/rooms", "application/json", strings.NewReader(body))

	response.RequireError(http.StatusBadRequest, "invalidRequest")
}

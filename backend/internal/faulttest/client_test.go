//go:build faults

package faulttest

import (
	"bufio"
	"bytes"
	"context"
	"encoding/json"
	"iter"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
)

// statusNoResponse is the status of a request that got no complete response.
const statusNoResponse = 0

// client differs from apitest.Client in that a failed connection does not fail the test.
type client struct {
	url string
	api.Session
}

// signInUser returns a new free user whose quota the load cannot exhaust.
func (d *deployment) signInUser(t *testing.T) client {
	t.Helper()
	c, email := client{url: d.url}, uuid.NewString()+"@example.com"
	require.Equal(t, http.StatusNoContent, c.sendJSON(t.Context(), http.MethodPost, "/auth/code", api.SignInCodeRequest{Email: email}, nil))
	message, _ := d.mailbox.GetLatestMessage(email)
	verification := api.SignInCodeVerification{Email: email, Code: message.Code}
	require.Equal(t, http.StatusOK, c.sendJSON(t.Context(), http.MethodPost, "/auth/verify", verification, &c.Session))
	require.NoError(t, d.db.Exec("UPDATE users SET weekly_quota = 1e6 WHERE id = ?", c.User.ID).Error)
	return c
}

func (c client) startRequest(ctx context.Context, method, path, contentType string, body []byte) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, method, c.url+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header = http.Header{"Authorization": {"Bearer " + c.Token}, "Content-Type": {contentType}}
	return http.DefaultClient.Do(request)
}

// sendBody returns the status, and decodes the body of a successful response into reply unless that is nil.
func (c client) sendBody(ctx context.Context, method, path, contentType string, body []byte, reply any) int {
	response, err := c.startRequest(ctx, method, path, contentType, body)
	if err != nil {
		return statusNoResponse
	}
	defer response.Body.Close()
	if reply != nil && response.StatusCode < http.StatusBadRequest && json.NewDecoder(response.Body).Decode(reply) != nil {
		return statusNoResponse
	}
	return response.StatusCode
}

func (c client) sendJSON(ctx context.Context, method, path string, body, reply any) int {
	return c.sendBody(ctx, method, path, "application/json", encodeJSON(body), reply)
}

func encodeJSON(value any) []byte {
	encoded, _ := json.Marshal(value) // wire types always encode
	return encoded
}

// streamEvents yields the data of each server-sent event, until the stream ends or fails.
func streamEvents[Data any](ctx context.Context, c client, method, path string, body any) iter.Seq[Data] {
	return func(yield func(Data) bool) {
		response, err := c.startRequest(ctx, method, path, "application/json", encodeJSON(body))
		if err != nil {
			return
		}
		defer response.Body.Close()
		for lines := bufio.NewScanner(response.Body); lines.Scan(); {
			var data Data
			encoded, isData := bytes.CutPrefix(lines.Bytes(), []byte("data:"))
			if isData && json.Unmarshal(encoded, &data) == nil && !yield(data) {
				return
			}
		}
	}
}

// askQuestion asks about Chess, and returns the zero value unless it receives a done event.
func (c client) askQuestion(ctx context.Context) api.DoneEvent {
	request := api.AskRequest{GameID: "171", Text: "How does the knight move?", Language: "en"}
	for event := range streamEvents[api.DoneEvent](ctx, c, http.MethodPost, "/ask", request) {
		if event.ID != uuid.Nil {
			return event
		}
	}
	return api.DoneEvent{}
}

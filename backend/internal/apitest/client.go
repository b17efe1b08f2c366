package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/api"
)

// Client sends requests to a Server, and fails its test when one cannot be sent.
type Client struct {
	// Header is sent with every request.
	Header http.Header
	// Session is the zero value for a client from NewClient.
	api.Session

	tb     testing.TB
	server *Server
}

// NewClient returns a client without a session.
func (s *Server) NewClient(tb testing.TB) *Client {
	tb.Helper()
	return &Client{Header: http.Header{}, tb: tb, server: s}
}

// NewUserClient returns a client with the session of a new anonymous user.
func (s *Server) NewUserClient(tb testing.TB) *Client {
	tb.Helper()
	client := s.NewClient(tb)
	client.UseSession(DecodeJSON[api.Session](client.Post("/auth/device", nil), http.StatusOK))
	return client
}

// UseSession authenticates later requests with session.
func (c *Client) UseSession(session api.Session) {
	c.Session = session
	c.Header.Set("Authorization", "Bearer "+session.Token)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.tb.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request with body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.tb.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// SendJSON sends a request with body as JSON, or without a body when that is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.tb.Helper()
	return c.SendBody(method, path, "application/json", c.encodeJSON(body))
}

// SendBody sends a request with any body, and reads the whole response.
func (c *Client) SendBody(method, path, contentType string, body io.Reader) Response {
	c.tb.Helper()
	response := c.startRequest(method, path, contentType, body)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.tb, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, tb: c.tb}
}

func (c *Client) startRequest(method, path, contentType string, body io.Reader) *http.Response {
	c.tb.Helper()
	request, err := http.NewRequestWithContext(c.tb.Context(), method, c.server.URL+path, body)
	require.NoError(c.tb, err)
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", contentType)
	response, err := c.server.httpClient.Do(request)
	require.NoError(c.tb, err)
	return response
}

func (c *Client) encodeJSON(body any) io.Reader {
	c.tb.Helper()
	if body == nil {
		return http.NoBody
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.tb, err)
	return bytes.NewReader(encoded)
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.tb.Helper()
	require.Equal(r.tb, expectedStatus, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.tb.Helper()
	require.Equal(r.tb, expectedCode, DecodeJSON[api.Error](r, expectedStatus).Code)
}

// DecodeJSON returns the body of response, which must have expectedStatus.
func DecodeJSON[Body any](response Response, expectedStatus int) Body {
	response.tb.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}

package apitest

import (
	"bufio"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// Event is one server-sent event.
type Event struct {
	Name string
	Data string

	tb testing.TB
}

// DecodeEvent returns the JSON data of event.
func DecodeEvent[Data any](event Event) Data {
	event.tb.Helper()
	var data Data
	require.NoError(event.tb, json.Unmarshal([]byte(event.Data), &data))
	return data
}

// EventStream reads server-sent events as they arrive.
type EventStream struct {
	tb     testing.TB
	body   io.Closer
	reader *bufio.Reader
}

// OpenStream sends a request with body as JSON, and fails the test unless the reply is 200.
func (c *Client) OpenStream(method, path string, body any) *EventStream {
	c.tb.Helper()
	response := c.startRequest(method, path, "application/json", c.encodeJSON(body)) //nolint:bodyclose // Close does, or the end of the test
	if response.StatusCode != http.StatusOK {
		errorBody, _ := io.ReadAll(response.Body)
		c.tb.Fatalf("%s %s: expected status 200, got %d: %s", method, path, response.StatusCode, errorBody)
	}
	return &EventStream{tb: c.tb, body: response.Body, reader: bufio.NewReader(response.Body)}
}

// ReadEvent waits for the next event. It returns false when the server has ended the stream.
func (s *EventStream) ReadEvent() (Event, bool) {
	s.tb.Helper()
	event := Event{tb: s.tb}
	for {
		line, err := s.reader.ReadString('\n')
		if errors.Is(err, io.EOF) {
			return Event{}, false
		}
		require.NoError(s.tb, err)
		switch field, value, _ := strings.Cut(line, ":"); field {
		case "event":
			event.Name = strings.TrimSpace(value)
		case "data":
			event.Data += strings.TrimSpace(value)
		case "\n":
			return event, true
		}
	}
}

// ReadAll returns the remaining events once the server has ended the stream.
func (s *EventStream) ReadAll() []Event {
	s.tb.Helper()
	defer s.Close()
	var events []Event
	for event, ok := s.ReadEvent(); ok; event, ok = s.ReadEvent() {
		events = append(events, event)
	}
	return events
}

// Close drops the connection.
func (s *EventStream) Close() {
	s.tb.Helper()
	require.NoError(s.tb, s.body.Close())
}

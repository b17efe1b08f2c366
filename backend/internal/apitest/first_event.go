package apitest

import (
	"bufio"
	"io"

	"github.com/stretchr/testify/require"
)

// SendUntilFirstEvent is like SendBody for a stream that does not end: the response's Body is its first event, or an error.
func (c *Client) SendUntilFirstEvent(method, path, contentType string, body io.Reader) Response {
	c.tb.Helper()
	response := c.startRequest(method, path, contentType, body)
	defer response.Body.Close()
	var firstEvent []byte
	lines := bufio.NewScanner(response.Body)
	for lines.Scan() && len(lines.Bytes()) > 0 {
		firstEvent = append(firstEvent, lines.Text()+"\n"...)
	}
	require.NoError(c.tb, lines.Err())
	return Response{Status: response.StatusCode, Header: response.Header, Body: firstEvent, tb: c.tb}
}

package bgg

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
)

// maxResponseBytes is above a 50,000-row collection and the largest box art.
const maxResponseBytes = 64 << 20

// nulEscapeRemover removes U+0000, which PostgreSQL cannot store, from JSON. Its first pair skips an escaped backslash.
var nulEscapeRemover = strings.NewReplacer(`\\`, `\\`, `\u0000`, "")

// response is an HTTP response whose body has been read.
type response struct {
	statusCode int
	header     http.Header
	cookies    []*http.Cookie
	body       []byte
}

func (r response) isChallenge() bool {
	return r.header.Get("Cf-Mitigated") == "challenge" ||
		bytes.Contains(r.body, []byte("<title>Just a moment...</title>"))
}

// describeStatus words an unexpected response for an error message, without its body.
func (r response) describeStatus() string {
	if r.isChallenge() {
		return "challenge page"
	}
	return fmt.Sprintf("status %d", r.statusCode)
}

func sendRequest(httpClient *http.Client, request *http.Request) (response, error) {
	request.Header.Set("User-Agent", userAgent)
	httpResponse, err := httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer httpResponse.Body.Close()

	body, err := io.ReadAll(http.MaxBytesReader(nil, httpResponse.Body, maxResponseBytes))
	if err != nil {
		return response{}, fmt.Errorf("read response of %s: %w", request.URL.Path, err)
	}
	return response{httpResponse.StatusCode, httpResponse.Header, httpResponse.Cookies(), body}, nil
}

// getBody returns the body of a successful GET of address.
func getBody(ctx context.Context, httpClient *http.Client, address string, header http.Header) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, fmt.Errorf("build request: %w", err)
	}
	request.Header = header

	result, err := sendRequest(httpClient, request)
	switch {
	case err != nil:
		return nil, fmt.Errorf("%w: %w", ErrUnreachable, err)
	case result.statusCode == http.StatusBadRequest || result.statusCode == http.StatusNotFound:
		return nil, &RejectedError{Message: http.StatusText(result.statusCode)}
	case result.statusCode == http.StatusAccepted:
		return nil, ErrCollectionQueued
	case result.statusCode == http.StatusUnauthorized:
		return nil, fmt.Errorf("%w: GET %s: the application token was refused", ErrUnreachable, request.URL.Path)
	case result.statusCode != http.StatusOK || result.isChallenge():
		return nil, fmt.Errorf("%w: GET %s: %s", ErrUnreachable, request.URL.Path, result.describeStatus())
	}
	return result.body, nil
}

func (c *Client) getJSON(ctx context.Context, address string, query url.Values, target any) error {
	body, err := getBody(ctx, c.readClient, address+"?"+query.Encode(), http.Header{"Accept": {"application/json"}})
	if err != nil {
		return err
	}
	if err := json.Unmarshal([]byte(nulEscapeRemover.Replace(string(body))), target); err != nil {
		return fmt.Errorf("%w: decode %s: %w", ErrUnreachable, address, err)
	}
	return nil
}

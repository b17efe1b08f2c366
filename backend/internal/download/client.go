// Package download fetches URLs that users and web pages supply, without reaching the server's own network.
package download

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"syscall"
	"time"
)

// UserAgent names this client to web servers and in robots.txt.
const UserAgent = "QuibbleBot"

const (
	connectTimeout        = 10 * time.Second
	responseHeaderTimeout = 15 * time.Second
	idleConnectionTimeout = 30 * time.Second
	maxHeaderBytes        = 64 << 10
	maxRedirectCount      = 5
)

// ErrForbiddenAddress means that the address policy refused a connection.
var ErrForbiddenAddress = errors.New("address policy refuses the connection")

// StatusError is a response with a status other than 200.
type StatusError struct{ StatusCode int }

func (e *StatusError) Error() string { return fmt.Sprintf("response has status %d", e.StatusCode) }

// Request describes one download.
type Request struct {
	URL string
	// MaxBytes limits the decompressed body. Reading past it returns an *http.MaxBytesError.
	MaxBytes int64
	// Timeout covers the redirects and reading the body.
	Timeout time.Duration
	// CheckURL, when set, can refuse URL and each redirect target before it is requested.
	CheckURL func(context.Context, *url.URL) error
}

// Client downloads over HTTP and HTTPS. It is safe for concurrent use.
type Client struct {
	transport *http.Transport
}

// NewClient returns a Client that connects only to addresses that isAllowed accepts. The policy sees
// the resolved address of each connection, so neither a redirect nor a DNS record gets around it.
// A proxy would hide that address, so the client uses none.
func NewClient(isAllowed AddressPolicy) *Client {
	dialer := &net.Dialer{
		Timeout: connectTimeout,
		Control: func(_, address string, _ syscall.RawConn) error {
			if parsed, err := netip.ParseAddrPort(address); err != nil || !isAllowed(parsed) {
				return ErrForbiddenAddress
			}
			return nil
		},
	}
	return &Client{transport: &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    connectTimeout,
		ResponseHeaderTimeout:  responseHeaderTimeout,
		IdleConnTimeout:        idleConnectionTimeout,
		MaxResponseHeaderBytes: maxHeaderBytes,
	}}
}

// Get returns a response with status 200, whose body the caller must close.
// Its error wraps ErrForbiddenAddress, a *StatusError or an *http.MaxBytesError where one is the cause.
func (c *Client) Get(ctx context.Context, options Request) (*http.Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, options.URL, nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("User-Agent", UserAgent)
	if err := options.checkHop(request, nil); err != nil {
		return nil, err
	}

	client := http.Client{Transport: c.transport, Timeout: options.Timeout, CheckRedirect: options.checkHop}
	response, err := client.Do(request)
	switch {
	case err != nil:
		return nil, err
	case response.StatusCode != http.StatusOK:
		return nil, errors.Join(&StatusError{StatusCode: response.StatusCode}, response.Body.Close())
	case response.ContentLength > options.MaxBytes:
		return nil, errors.Join(&http.MaxBytesError{Limit: options.MaxBytes}, response.Body.Close())
	}
	response.Body = http.MaxBytesReader(nil, response.Body, options.MaxBytes)
	return response, nil
}

func (r Request) checkHop(request *http.Request, earlierRequests []*http.Request) error {
	if len(earlierRequests) > maxRedirectCount {
		return fmt.Errorf("more than %d redirects", maxRedirectCount)
	}
	if r.CheckURL == nil {
		return nil
	}
	return r.CheckURL(request.Context(), request.URL)
}

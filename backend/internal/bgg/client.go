// Package bgg is a client for BoardGameGeek: its XML API, and the website endpoints for photos,
// links, login and writes.
package bgg

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"
)

// The base URLs of the live site. The www host can break authorization.
const (
	LiveSiteURL    = "https://boardgamegeek.com"
	LiveJSONAPIURL = "https://api.geekdo.com"
)

// LiveRetryDelay is the Options.RetryDelay that suits the live site.
const LiveRetryDelay = 2 * time.Second

const (
	requestTimeout = 30 * time.Second
	maxRetryCount  = 4
	maxRetryAfter  = time.Minute
	userAgent      = "Quibble/1.0"
)

// Limiter paces requests. Wait blocks until one more request may be sent.
type Limiter interface {
	Wait(ctx context.Context) error
}

// Options configures a Client.
type Options struct {
	// SiteURL is the base URL of the XML API and the website.
	SiteURL string
	// JSONAPIURL is the base URL of the gallery and item endpoints.
	JSONAPIURL string
	// Token is the application's token. Only XML API requests carry it.
	Token string
	// Limiter paces every attempt except image downloads.
	Limiter Limiter
	// RetryDelay precedes the first retry of a read, and doubles with each further retry.
	RetryDelay time.Duration
}

// Client calls BoardGameGeek. It retries reads and never retries writes. It is safe for
// concurrent use.
type Client struct {
	siteURL     string
	jsonAPIURL  string
	token       string
	readClient  *http.Client
	writeClient *http.Client
	imageClient *http.Client
}

// NewClient returns a Client for the site that options names.
func NewClient(options Options) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	pacedClient := &http.Client{
		Transport: pacedTransport{limiter: options.Limiter, next: transport},
		Timeout:   requestTimeout,
	}
	retryingClient := &retryablehttp.Client{
		HTTPClient:   pacedClient,
		RetryWaitMin: options.RetryDelay,
		RetryWaitMax: options.RetryDelay << maxRetryCount,
		RetryMax:     maxRetryCount,
		CheckRetry:   shouldRetryRead,
		Backoff:      retryablehttp.DefaultBackoff,
		ErrorHandler: retryablehttp.PassthroughErrorHandler,
	}
	writeClient := *pacedClient
	// Following a redirect could repeat a write, or send a password to another host.
	writeClient.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	return &Client{
		siteURL:     strings.TrimSuffix(options.SiteURL, "/"),
		jsonAPIURL:  strings.TrimSuffix(options.JSONAPIURL, "/"),
		token:       options.Token,
		readClient:  retryingClient.StandardClient(),
		writeClient: &writeClient,
		imageClient: &http.Client{Transport: transport, Timeout: requestTimeout},
	}
}

// shouldRetryRead adds 202, which the site sends while it prepares a collection, to the statuses
// that the default policy retries. It refuses to occupy a worker for a Retry-After above maxRetryAfter.
func shouldRetryRead(ctx context.Context, response *http.Response, err error) (bool, error) {
	if err == nil && response.StatusCode == http.StatusAccepted {
		return true, nil
	}
	// With limits of 0, DefaultBackoff returns the response's Retry-After, or 0 without one.
	if retryablehttp.DefaultBackoff(0, 0, 0, response) > maxRetryAfter {
		return false, nil
	}
	return retryablehttp.DefaultRetryPolicy(ctx, response, err)
}

type pacedTransport struct {
	limiter Limiter
	next    http.RoundTripper
}

func (t pacedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if err := t.limiter.Wait(request.Context()); err != nil {
		return nil, err
	}
	return t.next.RoundTrip(request)
}

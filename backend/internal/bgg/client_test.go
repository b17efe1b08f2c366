package bgg_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
)

type countingLimiter struct{ waitCount int }

func (l *countingLimiter) Wait(context.Context) error {
	l.waitCount++
	return nil
}

func startSite(t *testing.T) (*bggsite.Site, *bgg.Client) {
	t.Helper()
	site := bggsite.Start(t, bggsite.Options{PublisherURL: "https://publisher.test/", RulesURL: "https://publisher.test/rules.pdf"})
	return site, site.NewClient()
}

// newFixtureClient returns a client whose every request is answered with status 200 and body.
func newFixtureClient(t *testing.T, body string) *bgg.Client {
	t.Helper()
	return newHandlerClient(t, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })
}

func newHandlerClient(t *testing.T, handler http.HandlerFunc) *bgg.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return bgg.NewClient(bgg.Options{SiteURL: server.URL, JSONAPIURL: server.URL, Limiter: &countingLimiter{}})
}

func TestReadIsRetriedAndEachAttemptWaitsForTheLimiter(t *testing.T) {
	site, _ := startSite(t)
	site.InjectFaults(bggsite.EndpointHot, bggsite.FaultRateLimited, bggsite.FaultServerError)
	options, limiter := site.BuildClientOptions(), &countingLimiter{}
	options.Limiter = limiter

	_, err := bgg.NewClient(options).ListHotGames(t.Context())

	require.NoError(t, err)
	assert.Equal(t, 3, limiter.waitCount)
}

func TestReadGivesUpAfterFiveAttempts(t *testing.T) {
	site, client := startSite(t)
	site.InjectPersistentFault(bggsite.EndpointHot, bggsite.FaultRateLimited)

	_, err := client.ListHotGames(t.Context())

	require.ErrorIs(t, err, bgg.ErrUnreachable)
	assert.Equal(t, 5, site.CountRequests(bggsite.EndpointHot))
}

func TestChallengePageIsNotRetried(t *testing.T) {
	site, client := startSite(t)
	site.InjectFaults(bggsite.EndpointWebLinks, bggsite.FaultChallenge)

	_, err := client.ListRulesLinks(t.Context(), bggsite.LinkedGameID)

	assert.ErrorIs(t, err, bgg.ErrUnreachable)
}

func TestWrongApplicationTokenIsNamedAndNotBlamedOnTheMember(t *testing.T) {
	site, _ := startSite(t)
	options := site.BuildClientOptions()
	options.Token = "revoked"

	_, err := bgg.NewClient(options).ListCollection(t.Context(), bggsite.DevUsername)

	require.ErrorIs(t, err, bgg.ErrUnreachable)
	assert.ErrorContains(t, err, "application token")
}

func TestMalformedResponseIsUnreachableRatherThanEmpty(t *testing.T) {
	for name, body := range map[string]string{
		"no body":          "",
		"maintenance page": "<html><body>Back soon</body></html>",
		"truncated":        `<items totalitems="1"><item objectid="1"`,
		"throttling":       "<error><message>Rate limit exceeded.</message></error>",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := newFixtureClient(t, body).ListCollection(t.Context(), "member")

			assert.ErrorIs(t, err, bgg.ErrUnreachable)
		})
	}
}

func TestErrorWithStatus200CarriesTheMessageOfTheSite(t *testing.T) {
	_, err := newFixtureClient(t, "<error message='No such type'/>").SearchGames(t.Context(), "go")

	var rejection *bgg.RejectedError
	require.ErrorAs(t, err, &rejection)
	assert.Equal(t, "No such type", rejection.Message)
}

func TestReadDoesNotWaitForALongRetryAfter(t *testing.T) {
	client := newHandlerClient(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", "3600")
		writer.WriteHeader(http.StatusServiceUnavailable)
	})
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Second)
	defer cancel()

	_, err := client.ListHotGames(ctx)

	require.ErrorIs(t, err, bgg.ErrUnreachable)
	assert.ErrorContains(t, err, "status 503")
}

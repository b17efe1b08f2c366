package main

import (
	"time"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/ratelimit"
)

// bggRequestRule is the fastest pace that the site is known to accept.
var bggRequestRule = ratelimit.Rule{Name: "bgg-requests", Count: 1, Period: time.Second}

// newBGGClient returns a client of the live site, or nil without a token.
func newBGGClient(token string, limiter *ratelimit.Limiter) *bgg.Client {
	if token == "" {
		return nil
	}
	return bgg.NewClient(bgg.Options{
		SiteURL:    bgg.LiveSiteURL,
		JSONAPIURL: bgg.LiveJSONAPIURL,
		Token:      token,
		Limiter:    ratelimit.Throttle{Limiter: limiter, Rule: bggRequestRule},
		RetryDelay: bgg.LiveRetryDelay,
	})
}

package finder

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/temoto/robotstxt"

	"quibble/backend/internal/download"
)

const (
	maxRobotsBytes = 512 << 10
	robotsTimeout  = 10 * time.Second
)

var errDisallowed = errors.New("robots.txt disallows the URL")

// robotsChecker applies each site's robots.txt, which it reads once in a search.
type robotsChecker struct {
	client         *download.Client
	resultByOrigin map[string]robotsResult
}

type robotsResult struct {
	rules *robotstxt.RobotsData
	err   error
}

// checkURL follows RFC 9309: a missing robots.txt allows everything, and an unreachable one nothing.
func (r *robotsChecker) checkURL(ctx context.Context, target *url.URL) error {
	origin := target.Scheme + "://" + target.Host
	result, isCached := r.resultByOrigin[origin]
	if !isCached {
		result.rules, result.err = r.fetchRules(ctx, origin)
		r.resultByOrigin[origin] = result
	}
	if result.err != nil {
		return fmt.Errorf("read robots.txt of %s: %w", origin, result.err)
	}
	if !result.rules.TestAgent(target.RequestURI(), download.UserAgent) {
		return errDisallowed
	}
	return nil
}

func (r *robotsChecker) fetchRules(ctx context.Context, origin string) (*robotstxt.RobotsData, error) {
	response, err := r.client.Get(ctx, download.Request{URL: origin + "/robots.txt", MaxBytes: maxRobotsBytes, Timeout: robotsTimeout})
	if statusError, hasStatus := errors.AsType[*download.StatusError](err); hasStatus {
		return robotstxt.FromStatusAndBytes(statusError.StatusCode, nil)
	}
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	return robotstxt.FromResponse(response)
}

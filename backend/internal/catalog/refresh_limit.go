package catalog

import (
	"context"
	"time"

	"quibble/backend/internal/ratelimit"
)

// The catalogue needs no session, so these limits keep one network from occupying the site's rate limit or the model.
var (
	fetchRateLimit       = ratelimit.Rule{Name: "catalogFetches", Count: 150, Period: 10 * time.Minute}
	translationRateLimit = ratelimit.Rule{Name: "catalogTranslations", Count: 30, Period: time.Hour}
)

type clientNetworkKey struct{}

// WithClientNetwork returns a context whose reads count the refreshes that they start against network.
// Past the limit, a read returns what is stored and starts none.
func WithClientNetwork(ctx context.Context, network string) context.Context {
	return context.WithValue(ctx, clientNetworkKey{}, network)
}

func (s *Service) isRefreshAllowed(ctx context.Context, kind refreshKind) bool {
	rule := fetchRateLimit
	if kind == refreshTranslation {
		rule = translationRateLimit
	}
	network, isFromClient := ctx.Value(clientNetworkKey{}).(string)
	return !isFromClient || s.deps.Limiter.Allow(ctx, rule, network) == nil
}

package app

import "context"

// listFeaturedGameIDs lets the catalogue, which is constructed first, call the rulebook service.
func (a *App) listFeaturedGameIDs(ctx context.Context, limit int) ([]string, error) {
	return a.Rulebooks.ListGameIDsWithPublicRulebook(ctx, limit)
}

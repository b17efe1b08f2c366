package app

import (
	"context"
	"time"

	"quibble/backend/internal/apperror"
)

// listFeaturedGameIDs lets the catalogue, which is constructed first, call the rulebook service.
func (a *App) listFeaturedGameIDs(ctx context.Context, limit int) ([]string, error) {
	return a.Rulebooks.ListGameIDsWithPublicRulebook(ctx, limit)
}

// countUsersByGame lets the catalogue, which is constructed first, call the question service.
func (a *App) countUsersByGame(ctx context.Context, since time.Time) (map[string]int, error) {
	return a.Questions.CountUsersByGame(ctx, since)
}

// getGameName returns "" for a game that the catalogue lacks, such as one that a player added by name.
func (a *App) getGameName(ctx context.Context, gameID string) (string, error) {
	game, err := a.Catalog.GetGame(ctx, gameID)
	if err != nil && apperror.From(err).Kind != apperror.NotFound {
		return "", err
	}
	return game.Name, nil
}

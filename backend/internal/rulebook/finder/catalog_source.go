package finder

import (
	"context"
	"errors"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/catalog"
)

// CatalogSource takes a game's names from the catalogue and its links from BoardGameGeek.
type CatalogSource struct {
	Catalog *catalog.Service
	BGG     *bgg.Client
}

// DescribeGame returns a Game without links when gameID is unknown.
// It tolerates the failure of one kind of link when the other gives some.
func (s CatalogSource) DescribeGame(ctx context.Context, gameID string) (Game, error) {
	entry, err := s.Catalog.GetGame(ctx, gameID)
	if err != nil {
		if apperror.From(err).Kind == apperror.NotFound {
			return Game{}, nil
		}
		return Game{}, err
	}
	game := Game{Names: append([]string{entry.Name}, entry.AlternateNames...), IsExpansion: entry.IsExpansion}

	rulesLinks, rulesErr := s.BGG.ListRulesLinks(ctx, gameID)
	for _, link := range rulesLinks {
		game.Links = append(game.Links, Link{URL: link.URL, Label: link.Name, Languages: link.Languages})
	}
	publisherURL, publisherErr := s.BGG.GetPublisherURL(ctx, gameID)
	if publisherURL != "" {
		game.Links = append(game.Links, Link{URL: publisherURL})
	}
	if len(game.Links) == 0 {
		return game, errors.Join(rulesErr, publisherErr)
	}
	return game, nil
}

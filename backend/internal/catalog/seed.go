package catalog

import (
	"context"
	"strconv"

	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/starter"
)

// SeedCatalog stores starterGames with their covers and descriptions, and gives a new server its
// first ranking. It never contacts the site, and repeating it changes nothing.
func (s *Service) SeedCatalog(ctx context.Context, starterGames []starter.Game) error {
	games := make([]Game, len(starterGames))
	for index, starterGame := range starterGames {
		games[index] = convertStarterGame(starterGame)
	}
	if _, err := saveGames(s.getDB(ctx), games); err != nil {
		return err
	}
	var group errgroup.Group
	for index, starterGame := range starterGames {
		group.Go(func() error { return s.storeStarterContent(ctx, games[index].ID, starterGame) })
	}
	if err := group.Wait(); err != nil {
		return err
	}

	latest, _, err := s.loadSnapshots(ctx)
	if err != nil || !latest.Date.IsZero() {
		return err
	}
	return s.storeActivityRanking(ctx)
}

func (s *Service) storeStarterContent(ctx context.Context, gameID string, starterGame starter.Game) error {
	textByLanguage, err := starterGame.ReadDescriptions()
	if err != nil {
		return err
	}
	for languageCode, text := range textByLanguage {
		if err := saveDescription(s.getDB(ctx), Description{GameID: gameID, Language: languageCode, Text: text}); err != nil {
			return err
		}
	}
	cover, err := starterGame.ReadCover()
	if err != nil {
		return err
	}
	artVersion := computeArtVersion(cover)
	game, err := s.GetGame(ctx, gameID)
	if err != nil || s.hasArt(ctx, game, artVersion) {
		return err
	}
	return s.storeArt(ctx, gameID, artVersion, cover)
}

func convertStarterGame(starterGame starter.Game) Game {
	return Game{
		ID:             strconv.FormatInt(starterGame.ID, 10),
		Source:         SourceStarter,
		Name:           starterGame.Name,
		AlternateNames: starterGame.AlternateNames,
		Year:           starterGame.Year,
		MinPlayers:     starterGame.MinPlayers,
		MaxPlayers:     starterGame.MaxPlayers,
		PlayingTimeMin: starterGame.PlayingMinutes,
		MinAge:         starterGame.MinAge,
		Complexity:     starterGame.Complexity,
		Categories:     starterGame.Categories,
		Mechanics:      starterGame.Mechanics,
	}
}

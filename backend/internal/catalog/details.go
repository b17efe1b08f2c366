package catalog

import (
	"context"
	"errors"
	"slices"

	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/media"
)

// maxConcurrentArtDownloads also bounds memory: a decoded image can take 200 MB.
const maxConcurrentArtDownloads = 3

// AddGames stores games that the site named in a listing, such as a member's collection. Their
// details are fetched when they are first shown.
func (s *Service) AddGames(ctx context.Context, summaries []bgg.GameSummary) error {
	for batch := range slices.Chunk(summaries, saveBatchSize) {
		games := make([]Game, len(batch))
		for index, summary := range batch {
			games[index] = Game{ID: summary.ID, Source: SourceListing, Name: summary.Name, Year: summary.Year, IsExpansion: summary.IsExpansion}
		}
		if _, err := saveGames(s.getDB(ctx), games); err != nil {
			return err
		}
	}
	return nil
}

// RefreshGames fetches and stores the details and art of gameIDs, and returns when that is done.
// It needs Dependencies.BGG. A batch that fails does not stop the others.
func (s *Service) RefreshGames(ctx context.Context, gameIDs []string) error {
	var errs []error
	for batch := range slices.Chunk(gameIDs, bgg.MaxGamesPerRequest) {
		errs = append(errs, s.refreshSubjects(ctx, refreshPayload{refreshDetails, batch}))
	}
	return errors.Join(errs...)
}

// requestDetails reports whether the details of any of gameIDs are being fetched.
func (s *Service) requestDetails(ctx context.Context, gameIDs ...string) bool {
	return s.deps.BGG != nil && s.requestRefresh(ctx, refreshDetails, gameIDs...)
}

func (s *Service) fetchSearchResults(ctx context.Context, text string) error {
	summaries, err := s.deps.BGG.SearchGames(ctx, text)
	if err != nil {
		return err
	}
	return s.AddGames(ctx, summaries)
}

func (s *Service) fetchDetails(ctx context.Context, gameIDs []string) error {
	remoteGames, err := s.deps.BGG.GetGames(ctx, gameIDs)
	if err != nil {
		return err
	}
	if err := s.saveRemoteGames(ctx, remoteGames); err != nil {
		return err
	}

	var group errgroup.Group
	group.SetLimit(maxConcurrentArtDownloads)
	for _, remoteGame := range remoteGames {
		group.Go(func() error { return s.storeRemoteContent(ctx, remoteGame) })
	}
	return group.Wait()
}

func (s *Service) saveRemoteGames(ctx context.Context, remoteGames []bgg.Game) error {
	games := make([]Game, len(remoteGames))
	for index, remoteGame := range remoteGames {
		games[index] = convertRemoteGame(remoteGame)
	}
	_, err := saveGames(s.getDB(ctx), games)
	return err
}

// storeRemoteContent stores the description and art of remoteGame. Starter games keep their own.
func (s *Service) storeRemoteContent(ctx context.Context, remoteGame bgg.Game) error {
	game, err := s.GetGame(ctx, remoteGame.ID)
	if err != nil || game.Source == SourceStarter {
		return err
	}
	if err := s.saveSourceDescription(ctx, game.ID, remoteGame.Description); err != nil {
		return err
	}
	// The site gives each image a URL of its own.
	artVersion := computeArtVersion([]byte(remoteGame.ImageURL))
	if remoteGame.ImageURL == "" || s.hasArt(ctx, game, artVersion) {
		return nil
	}
	data, err := s.deps.BGG.DownloadImage(ctx, remoteGame.ImageURL)
	if err != nil {
		return err
	}
	err = s.storeArt(ctx, game.ID, artVersion, data)
	if errors.Is(err, media.ErrInvalidImage) || errors.Is(err, media.ErrImageTooLarge) {
		// Another attempt would download the same file.
		s.deps.Logger.WarnContext(ctx, "skipping unusable box art", "gameId", game.ID, "error", err)
		return nil
	}
	return err
}

func convertRemoteGame(remoteGame bgg.Game) Game {
	return Game{
		ID:             remoteGame.ID,
		Source:         SourceDetails,
		Name:           remoteGame.Name,
		AlternateNames: remoteGame.AlternateNames,
		Year:           remoteGame.Year,
		IsExpansion:    remoteGame.IsExpansion,
		MinPlayers:     remoteGame.MinPlayers,
		MaxPlayers:     remoteGame.MaxPlayers,
		PlayingTimeMin: remoteGame.PlayingTimeMin,
		MinAge:         remoteGame.MinAge,
		Rating:         remoteGame.Rating,
		RatingCount:    remoteGame.RatingCount,
		Complexity:     remoteGame.Complexity,
		Categories:     remoteGame.Categories,
		Mechanics:      remoteGame.Mechanics,
	}
}

package catalog

import (
	"context"
	"regexp"
	"time"

	"quibble/backend/internal/apperror"
)

// unknownGameTimeout limits the one wait for the site that a request can incur.
const unknownGameTimeout = 4 * time.Second

var catalogIDPattern = regexp.MustCompile(`^[1-9]\d{0,8}$`)

// GamePage is a game with its description.
type GamePage struct {
	Game
	Description Description
	// IsRefreshing reports that details or a translation are being fetched.
	IsRefreshing bool
}

// GetGamePage returns gameID, described in the language of the BCP 47 languageTag if possible and
// otherwise in English. For a game that is not stored it asks the site, and returns an
// apperror.NotFound error or, when the site does not answer, an apperror.Unavailable error.
func (s *Service) GetGamePage(ctx context.Context, gameID, languageTag string) (GamePage, error) {
	_, err := s.GetGame(ctx, gameID)
	if err != nil && apperror.From(err).Kind == apperror.NotFound && s.deps.BGG != nil && catalogIDPattern.MatchString(gameID) {
		err = s.fetchUnknownGame(ctx, gameID)
	}
	if err != nil {
		return GamePage{}, err
	}

	isFetchingDetails := s.requestDetails(ctx, gameID)
	// Reading after that check keeps a refresh that has just finished from being missed.
	game, err := s.GetGame(ctx, gameID)
	if err != nil {
		return GamePage{}, err
	}
	description, isTranslating, err := s.getDescription(ctx, gameID, languageTag)
	if err != nil {
		return GamePage{}, err
	}
	return GamePage{Game: game, Description: description, IsRefreshing: isFetchingDetails || isTranslating}, nil
}

func (s *Service) fetchUnknownGame(ctx context.Context, gameID string) error {
	fetchCtx, cancel := context.WithTimeout(ctx, unknownGameTimeout)
	defer cancel()
	if err := s.refreshSlots.Acquire(fetchCtx, 1); err != nil {
		return apperror.New(apperror.Unavailable, "game %s is not stored, and too many requests await BoardGameGeek", gameID)
	}
	defer s.refreshSlots.Release(1)
	remoteGames, err := s.deps.BGG.GetGames(fetchCtx, []string{gameID})
	if err != nil {
		s.deps.Logger.WarnContext(ctx, "cannot look up an unknown game", "gameId", gameID, "error", err)
		return apperror.New(apperror.Unavailable, "game %s is not stored, and BoardGameGeek did not answer", gameID)
	}
	if err := s.saveRemoteGames(ctx, remoteGames); err != nil {
		return err
	}
	_, err = s.GetGame(ctx, gameID)
	return err
}

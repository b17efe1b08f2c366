package rulebook

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"quibble/backend/internal/rulebook/finder"
)

const (
	crawlTimeout = 3 * time.Minute
	// previewPageCount is how many pages decide whether a PDF is the game's rulebook.
	previewPageCount = 12
	fallbackLanguage = "en"
)

// match is a downloaded PDF that holds the rules of the game.
type match struct {
	source   *TempFile
	language string
	row      rulebookRow
}

// findRulebook adds the best rulebook that the game's links lead to, and reports whether it is in key.Language.
// One in another language is added only to a game that has no public rulebook.
func (s *Service) findRulebook(ctx context.Context, key searchKey) (bool, error) {
	if !s.canSearch(key.GameID) {
		return false, nil
	}
	existing, err := s.ListPublic(ctx, key.GameID)
	if err != nil {
		return false, err
	}
	existing = slices.DeleteFunc(existing, func(candidate Rulebook) bool { return candidate.Status == StatusFailed })
	if slices.ContainsFunc(existing, func(candidate Rulebook) bool { return candidate.Language == key.Language }) {
		return true, nil
	}
	game, err := s.deps.Games.DescribeGame(ctx, key.GameID)
	if err != nil {
		return false, fmt.Errorf("describe game %s: %w", key.GameID, err)
	}

	matches, err := s.collectMatches(ctx, key, game)
	for _, candidate := range matches {
		defer candidate.source.Remove()
	}
	if len(matches) == 0 {
		return false, err
	}
	best := selectBestMatch(matches, key.Language)
	if best.language != key.Language && len(existing) > 0 {
		return false, err
	}
	added, err := s.addRulebook(ctx, best.row, best.source)
	if err != nil {
		return false, err
	}
	s.logDeferredError(ctx, ingestJob.Enqueue(ctx, s.deps.Queue, added.FileID))
	return best.language == key.Language, nil
}

func selectBestMatch(matches []match, language string) match {
	for _, preferred := range []string{language, fallbackLanguage} {
		if index := slices.IndexFunc(matches, func(candidate match) bool { return candidate.language == preferred }); index >= 0 {
			return matches[index]
		}
	}
	return matches[0]
}

// collectMatches crawls until it has a match in key.Language or runs out of links. It can return matches with an error.
func (s *Service) collectMatches(ctx context.Context, key searchKey, game finder.Game) ([]match, error) {
	ctx, cancel := context.WithTimeout(ctx, crawlTimeout)
	defer cancel()
	crawler := finder.Crawler{Client: s.deps.Downloader, Logger: s.deps.Logger, MaxFileBytes: MaxFileBytes, Timeout: downloadTimeout}

	var matches []match
	for candidate := range crawler.FindPDFs(ctx, game, key.Language) {
		verified, err := s.verifyCandidate(ctx, key.GameID, game, candidate)
		if errors.Is(err, finder.ErrMismatch) || errors.Is(err, errTransferInterrupted) || classifyFailure(err) != "" {
			s.deps.Logger.InfoContext(ctx, "rulebook candidate is skipped", "gameId", key.GameID, "url", candidate.URL, "reason", err)
			continue
		}
		if err != nil {
			return matches, err
		}
		if matches = append(matches, verified); verified.language == key.Language {
			break
		}
	}
	return matches, nil
}

func (s *Service) verifyCandidate(ctx context.Context, gameID string, game finder.Game, candidate finder.Candidate) (_ match, err error) {
	source, err := writeTempFile(candidate.Content)
	if err != nil {
		return match{}, err
	}
	defer func() {
		if err != nil {
			source.Remove()
		}
	}()
	isRemoved, err := s.isRemoved(ctx, gameID, source)
	if err != nil {
		return match{}, err
	}
	if isRemoved {
		return match{}, fmt.Errorf("%w: the operator removed it", finder.ErrMismatch)
	}
	preview, err := s.extractor.ExtractFirstPages(ctx, source.path, previewPageCount)
	if err != nil {
		return match{}, err
	}
	if err := finder.VerifyRulebook(game, candidate.Link, preview); err != nil {
		return match{}, err
	}
	row := rulebookRow{GameID: gameID, Title: finder.BuildTitle(game, preview.Language), Origin: OriginFound, SourceURL: candidate.URL}
	return match{source: source, language: preview.Language, row: row}, nil
}

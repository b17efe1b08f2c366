package catalog

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"gorm.io/gorm"

	"quibble/backend/internal/namesearch"
)

const (
	// maxKeywordCount limits the words that select candidates. Every word counts in their scores.
	maxKeywordCount = 8
	// minRemoteQueryBytes avoids searches for which the site would list much of its catalogue.
	minRemoteQueryBytes = 3
	// detailedResultCount is the number of results, about one screen, whose art is fetched ahead.
	detailedResultCount = 10
)

// SearchResult is a list of games, best first.
type SearchResult struct {
	Games []Game
	// IsRefreshing reports that the same search may soon return more games, or more of their details.
	IsRefreshing bool
}

// SearchGames returns up to limit stored games that match text. For blank text it returns the
// featured games, then popular ones.
func (s *Service) SearchGames(ctx context.Context, text string, limit int) (SearchResult, error) {
	text = strings.ToLower(strings.Join(strings.Fields(text), " "))
	gameIDs, isSearching, err := s.searchGameIDs(ctx, text, limit)
	if err != nil {
		return SearchResult{}, fmt.Errorf("search games: %w", err)
	}
	isFetchingDetails := s.requestDetails(ctx, truncateSlice(gameIDs, detailedResultCount)...)
	games, err := s.ListGames(ctx, gameIDs)
	return SearchResult{Games: games, IsRefreshing: isSearching || isFetchingDetails}, err
}

// searchGameIDs also has the site searched when fewer than limit stored games match.
func (s *Service) searchGameIDs(ctx context.Context, text string, limit int) (gameIDs []string, isSearching bool, err error) {
	if text == "" {
		games, err := s.listFeaturedGames(ctx, limit)
		return listGameIDs(games), false, err
	}
	query := namesearch.ParseName(text)
	if len(query) == 0 {
		return nil, false, nil
	}
	canSearchSite := s.deps.BGG != nil && len(text) >= minRemoteQueryBytes
	if canSearchSite {
		// A search of the site that finishes during findGameIDs must still count as pending.
		if _, isSearching, err = s.getRefreshState(ctx, refreshSearch, []string{text}); err != nil {
			return nil, false, err
		}
	}
	if gameIDs, err = findGameIDs(s.getDB(ctx), query); err != nil {
		return nil, false, err
	}
	if canSearchSite && !isSearching && len(gameIDs) < limit {
		isSearching = s.requestRefresh(ctx, refreshSearch, text)
	}
	return truncateSlice(gameIDs, limit), isSearching, nil
}

func (s *Service) listFeaturedGames(ctx context.Context, limit int) ([]Game, error) {
	if s.deps.ListFeaturedGameIDs == nil {
		return s.listPopularGames(ctx, nil, limit)
	}
	featuredIDs, err := s.deps.ListFeaturedGameIDs(ctx, limit)
	if err != nil {
		return nil, fmt.Errorf("list featured games: %w", err)
	}
	return s.listPopularGames(ctx, featuredIDs, limit)
}

// findGameIDs returns the games that have every keyword of query or, when none has, most of them.
func findGameIDs(db *gorm.DB, query namesearch.Name) ([]string, error) {
	var prefixTerms, correctedTerms []string
	for _, keyword := range truncateSlice(query.ListKeywords(), maxKeywordCount) {
		corrections, err := listCorrections(db, keyword)
		if err != nil {
			return nil, err
		}
		prefixTerms = append(prefixTerms, "("+keyword+":*)")
		correctedTerms = append(correctedTerms, "("+strings.Join(append(corrections, keyword+":*"), "|")+")")
	}

	candidates, err := listQueryCandidates(db, query, joinTerms(prefixTerms), joinTerms(correctedTerms))
	if err != nil {
		return nil, err
	}
	if gameIDs := rankCandidates(query, candidates, 0); len(gameIDs) > 0 || len(correctedTerms) == 1 {
		return gameIDs, nil
	}
	if specificQuery := query.RemoveGenericWords(); len(specificQuery) > 0 && len(specificQuery) < len(query) {
		return findGameIDs(db, specificQuery)
	}
	return findPartialMatches(db, query, correctedTerms)
}

// listQueryCandidates starts with the loosest reading of query. When that has too many matches, it
// adds those of the stricter readings, which more popular names may have displaced.
func listQueryCandidates(db *gorm.DB, query namesearch.Name, prefixTerms, correctedTerms string) ([]gameName, error) {
	orJoinedWords := "|" + strings.Join(query, "") + ":*|" + query.BuildKey()
	candidates, err := listCandidatesWithTerms(db, correctedTerms+orJoinedWords)
	if err != nil || len(candidates) < maxCandidateCount {
		return candidates, err
	}
	exactNames, err := listCandidates(db.Where("name_key = ?", query.BuildKey()))
	if err != nil || prefixTerms == correctedTerms {
		return append(candidates, exactNames...), err
	}
	prefixNames, err := listCandidatesWithTerms(db, prefixTerms+orJoinedWords)
	return slices.Concat(candidates, exactNames, prefixNames), err
}

func findPartialMatches(db *gorm.DB, query namesearch.Name, terms []string) ([]string, error) {
	var candidates []gameName
	for index := range terms {
		names, err := listCandidatesWithTerms(db, joinTerms(slices.Concat(terms[:index], terms[index+1:])))
		if err != nil {
			return nil, err
		}
		candidates = append(candidates, names...)
	}
	return rankCandidates(query, candidates, 1), nil
}

func joinTerms(terms []string) string { return strings.Join(terms, "&") }

// rankCandidates returns the ids of the matching games, ordered by the score of their best name.
func rankCandidates(query namesearch.Name, candidates []gameName, maxMissingCount int) []string {
	scoreByGameID := map[string]float64{}
	for _, candidate := range candidates {
		score, isMatch := namesearch.ScoreMatch(query, strings.Fields(candidate.Words), maxMissingCount)
		score += candidate.Popularity
		if bestScore, isScored := scoreByGameID[candidate.GameID]; isMatch && (!isScored || score > bestScore) {
			scoreByGameID[candidate.GameID] = score
		}
	}
	return slices.SortedFunc(maps.Keys(scoreByGameID), func(left, right string) int {
		return cmp.Or(cmp.Compare(scoreByGameID[right], scoreByGameID[left]), cmp.Compare(left, right))
	})
}

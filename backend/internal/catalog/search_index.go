package catalog

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"gorm.io/gorm"

	"quibble/backend/internal/namesearch"
)

// Penalties are in the unit of namesearch.ScoreMatch: a tenfold difference in ratings.
const (
	expansionPenalty     = 0.8
	alternateNamePenalty = 0.7
)

const (
	maxCandidateCount  = 120
	maxCorrectionCount = 40
)

type gameName struct {
	GameID     string
	Words      string
	NameKey    string
	Terms      string
	Popularity float64
}

// indexGames replaces the entries of games in the search index.
func indexGames(tx *gorm.DB, games []Game) error {
	if err := tx.Where("game_id IN ?", listGameIDs(games)).Delete(&gameName{}).Error; err != nil {
		return fmt.Errorf("delete indexed names: %w", err)
	}
	var names []gameName
	var words []string
	for _, game := range games {
		for _, name := range buildGameNames(game) {
			names = append(names, name)
			words = append(words, name.Words)
		}
	}
	if err := tx.CreateInBatches(names, saveBatchSize).Error; err != nil {
		return fmt.Errorf("index names: %w", err)
	}
	const insertWords = `INSERT INTO game_name_words SELECT DISTINCT string_to_table(?, ' ') ON CONFLICT DO NOTHING`
	if err := tx.Exec(insertWords, strings.Join(words, " ")).Error; err != nil {
		return fmt.Errorf("index words: %w", err)
	}
	return nil
}

func buildGameNames(game Game) []gameName {
	var names []gameName
	for index, text := range append([]string{game.Name}, game.AlternateNames...) {
		name := namesearch.ParseName(text)
		words := name.String()
		if words == "" || slices.ContainsFunc(names, func(other gameName) bool { return other.Words == words }) {
			continue
		}
		popularity := math.Log10(float64(1 + game.RatingCount))
		if game.IsExpansion {
			popularity -= expansionPenalty
		}
		if index > 0 {
			popularity -= alternateNamePenalty
		}
		names = append(names, gameName{
			GameID: game.ID, Words: words, NameKey: name.BuildKey(), Terms: strings.Join(name.ListTerms(), " "), Popularity: popularity,
		})
	}
	return names
}

// listCorrections returns the indexed words of which queryWord may be a misspelling, closest first.
func listCorrections(db *gorm.DB, queryWord string) ([]string, error) {
	if namesearch.GetTypoLimit(queryWord) == 0 {
		return nil, nil
	}
	var similarWords []string
	const selectWords = `SELECT word FROM game_name_words WHERE list_spelling_keys(word) && list_spelling_keys(?)`
	if err := db.Raw(selectWords, queryWord).Scan(&similarWords).Error; err != nil {
		return nil, fmt.Errorf("list similar words: %w", err)
	}
	costByWord := map[string]float64{}
	for _, word := range similarWords {
		if cost, isMatch := namesearch.ComputeTypoCost(queryWord, word); isMatch && !strings.HasPrefix(word, queryWord) {
			costByWord[word] = cost
		}
	}
	corrections := slices.SortedFunc(maps.Keys(costByWord), func(left, right string) int {
		return cmp.Or(cmp.Compare(costByWord[left], costByWord[right]), cmp.Compare(left, right))
	})
	return truncateSlice(corrections, maxCorrectionCount), nil
}

// listCandidatesWithTerms returns the most popular names that match a tsquery. Normalized words hold
// only letters and digits, so none can be read as one of its operators.
func listCandidatesWithTerms(db *gorm.DB, tsquery string) ([]gameName, error) {
	// A common term matches tens of thousands of names, and enough of them are in the small
	// game_names_popular_terms_index.
	names, err := listCandidates(db.Where("terms @@ ?::tsquery AND popularity >= 3", tsquery))
	if err != nil || len(names) == maxCandidateCount {
		return names, err
	}
	return listCandidates(db.Where("terms @@ ?::tsquery", tsquery))
}

// listCandidates returns the most popular of the names that selection matches.
func listCandidates(selection *gorm.DB) ([]gameName, error) {
	var names []gameName
	err := selection.Select("game_id", "words", "popularity").Order("popularity DESC").Limit(maxCandidateCount).Find(&names).Error
	if err != nil {
		return nil, fmt.Errorf("list candidate names: %w", err)
	}
	return names, nil
}

package retrieval

import (
	"cmp"
	"math/bits"
	"slices"

	"github.com/hbollon/go-edlib"

	"quibble/backend/internal/retrieval/analysis"
)

const (
	// A word of minOneEditLength bytes may have one typo, and a word of minTwoEditLength bytes two.
	minOneEditLength = 4
	minTwoEditLength = 8
	maxWordLength    = 40
	// minMisspellingLength is the length below which an uncertain repair is not tried, as short words have many neighbors.
	minMisspellingLength = 5
	// maxRealWordRank is the frequency rank beyond which a word is more likely a typo than meant.
	maxRealWordRank = 20000
)

// repairSpelling replaces each token that is no known word with the nearest word of the rulebooks or the lexicon.
func (c *Collection) repairSpelling(analyzer *analysis.Analyzer, tokens []analysis.Token) []analysis.Token {
	repaired := make([]analysis.Token, 0, len(tokens))
	for _, token := range tokens {
		word := c.findIntendedWord(token)
		if word == "" {
			repaired = append(repaired, token)
		}
		for _, intended := range analyzer.TokenizeText(word) {
			// The rulebook's stem comes from the word with its diacritics.
			token.Word, token.Stem, token.Class = intended.Word, cmp.Or(c.vocabulary.stemByWord[intended.Word], intended.Stem), intended.Class
			repaired = append(repaired, token)
		}
	}
	return repaired
}

// findIntendedWord returns the word that token misspells, or an empty string.
func (c *Collection) findIntendedWord(token analysis.Token) string {
	if token.Class != analysis.ClassContent || c.isKnownStem(token.Stem) {
		return ""
	}
	word := findNearestWord(token.Word, c.vocabulary.words, c.Lexicon.ListWords())
	// Without a table of the language's words, a short unknown word is more often real than misspelled.
	if c.vocabulary.vectors == nil && len(token.Word) <= minMisspellingLength && word != token.Word {
		return ""
	}
	if word != "" {
		return word
	}
	// The lexicon lists one inflection of each word, so "sheilds" is nearer to it without its ending.
	if len(token.Stem) > minMisspellingLength {
		return findNearestWord(token.Stem, c.Lexicon.ListWords())
	}
	return ""
}

func (c *Collection) isKnownStem(stem string) bool {
	rank := c.vocabulary.vectors[stem].Rank
	return c.vocabulary.hasTerm(stem) || c.Lexicon.HasStem(stem) || (rank > 0 && rank <= maxRealWordRank)
}

// findNearestWord returns the word with the fewest edits from typed, or an empty string if none is near.
// Dictionaries are sorted, and the first letter is taken to be right. Ties favor the same letters and an earlier dictionary.
func findNearestWord(typed string, dictionaries ...[]string) string {
	maxEditCount := getMaxEditCount(typed)
	typedLetters := collectLetters(typed)
	word, bestCost := "", 0
	for dictionaryIndex, words := range dictionaries {
		start, _ := slices.BinarySearch(words, typed[:1])
		for _, candidate := range words[start:] {
			if candidate[0] != typed[0] {
				break
			}
			differentLetterCount := bits.OnesCount32(typedLetters ^ collectLetters(candidate))
			if differentLetterCount > 2*maxEditCount || max(len(candidate)-len(typed), len(typed)-len(candidate)) > maxEditCount {
				continue
			}
			editCount := edlib.OSADamerauLevenshteinDistance(typed, candidate)
			cost := 16*editCount + 2*differentLetterCount + 3*dictionaryIndex
			if editCount <= maxEditCount && (word == "" || cost < bestCost) {
				word, bestCost = candidate, cost
			}
		}
	}
	return word
}

func getMaxEditCount(word string) int {
	switch {
	case len(word) < minOneEditLength || len(word) > maxWordLength:
		return 0
	case len(word) < minTwoEditLength:
		return 1
	default:
		return 2
	}
}

// collectLetters returns a bit set of the letters of word. One edit changes at most two bits.
func collectLetters(word string) uint32 {
	var letters uint32
	for _, letter := range word {
		letters |= 1 << (letter % 32)
	}
	return letters
}

// Package namesearch normalizes the names of games, and scores how well a query matches one.
// It does no I/O.
package namesearch

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxNameLength keeps every term and key within PostgreSQL's limits for index entries.
const maxNameLength = 200

// letterReplacer folds what Unicode decomposition leaves unchanged.
var letterReplacer = strings.NewReplacer(
	"&", " and ", "'", "", "’", "", "ʼ", "", "`", "",
	"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i",
)

var stopWords = []string{"a", "an", "and", "at", "for", "in", "of", "on", "the", "to"}

// genericWords are what players add to a name, as in "azul board game".
var genericWords = []string{"board", "boardgame", "edition", "expansion", "game"}

// Name is a game's name or a query, as lower-case words without accents or punctuation.
type Name []string

// ParseName normalizes text. The result is empty when text has no letter or digit.
func ParseName(text string) Name {
	var folded []rune
	for _, character := range letterReplacer.Replace(strings.ToLower(norm.NFKD.String(text))) {
		if !unicode.IsMark(character) && len(folded) < maxNameLength {
			folded = append(folded, character)
		}
	}
	return strings.FieldsFunc(string(folded), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// String joins the words with spaces.
func (n Name) String() string { return strings.Join(n, " ") }

// BuildKey returns a key that is equal for names that differ only in spacing, in a leading "the",
// or in how their numbers are written.
func (n Name) BuildKey() string {
	var key strings.Builder
	for index, word := range n {
		if index > 0 || word != "the" || len(n) == 1 {
			key.WriteString(listSpellings(word)[0])
		}
	}
	return key.String()
}

// ListTerms returns the distinct terms under which a name is indexed.
func (n Name) ListTerms() []string {
	terms := []string{n.BuildKey(), n.joinWords()}
	for _, word := range n {
		terms = append(terms, listSpellings(word)...)
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// ListKeywords returns the words other than stop words, or all words when there are no others.
func (n Name) ListKeywords() Name {
	if keywords := slices.DeleteFunc(slices.Clone(n), isStopWord); len(keywords) > 0 {
		return keywords
	}
	return n
}

// RemoveGenericWords returns a copy without words such as "game", which may be empty.
func (n Name) RemoveGenericWords() Name {
	return slices.DeleteFunc(slices.Clone(n), func(word string) bool { return slices.Contains(genericWords, word) })
}

func (n Name) joinWords() string { return strings.Join(n, "") }

func isStopWord(word string) bool { return slices.Contains(stopWords, word) }

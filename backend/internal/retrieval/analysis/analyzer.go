// Package analysis turns text into stems, phrases and cues, with a lexicon for each supported language.
package analysis

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// WordClass says how much a word tells about the subject of a text.
type WordClass uint8

// The word classes.
const (
	ClassContent WordClass = iota
	ClassNumber
	// ClassLight is a general word such as "get", which a rule on the same subject often lacks.
	ClassLight
	// ClassStop is a function word. It counts only within phrases and bigrams.
	ClassStop
	// classDeterminer is an article or possessive. It yields no token, so "end of the game" equals "end of game".
	classDeterminer
)

// Token is a word of a text.
type Token struct {
	// Word is in lower case, and has diacritics only if it is short.
	Word  string
	Stem  string
	Class WordClass
	// FollowsDeterminer is evidence that the word is part of a noun phrase.
	FollowsDeterminer bool
	// Start and End are byte offsets in the text.
	Start, End int
}

// Text is the analysis of a question, sentence or heading.
type Text struct {
	Tokens []Token
	// Matches are the lexicon entries found in Tokens, ordered by their first token.
	Matches []Match
	Cues    Cues
}

// GetTokenCues returns the cues of the matches that contain the token at tokenIndex.
func (t Text) GetTokenCues(tokenIndex int) Cues {
	var cues Cues
	for _, match := range t.Matches {
		if match.Contains(tokenIndex) {
			cues |= match.Cues
		}
	}
	return cues
}

// Analyzer analyzes texts of one language. It memoizes stems, so it is not safe for concurrent use.
type Analyzer struct {
	lexicon      *Lexicon
	tokensByWord map[string][]Token
}

// NewAnalyzer returns an Analyzer for the language of lexicon.
func NewAnalyzer(lexicon *Lexicon) *Analyzer {
	return &Analyzer{lexicon: lexicon, tokensByWord: map[string][]Token{}}
}

// AnalyzeText tokenizes text and finds its phrases and cues.
func (a *Analyzer) AnalyzeText(text string) Text {
	return a.lexicon.AnalyzeTokens(a.TokenizeText(text))
}

// TokenizeText splits text into words, expands contractions and irregular forms, and drops determiners.
func (a *Analyzer) TokenizeText(text string) []Token {
	tokens := make([]Token, 0, strings.Count(text, " ")+1)
	followsDeterminer := false
	for start, end := findWord(text, 0); start < end; start, end = findWord(text, end) {
		word := text[start:end]
		wordTokens, isMemoized := a.tokensByWord[word]
		if !isMemoized {
			wordTokens = a.lexicon.tokenizeWord(word)
			a.tokensByWord[word] = wordTokens
		}
		for _, token := range wordTokens {
			if token.Class != classDeterminer {
				token.Start, token.End, token.FollowsDeterminer = start, end, followsDeterminer
				tokens = append(tokens, token)
			}
			followsDeterminer = token.Class == classDeterminer
		}
	}
	return tokens
}

// findWord returns the byte range of the first word at or after offset, or an empty range.
// A word is a currency or percent sign, or a run of letters and digits with any inner apostrophes.
func findWord(text string, offset int) (start, end int) {
	skipped := strings.IndexFunc(text[offset:], func(character rune) bool {
		return isWordCharacter(character) || isUnitSign(character)
	})
	if skipped < 0 {
		return len(text), len(text)
	}
	start = offset + skipped
	if character, size := utf8.DecodeRuneInString(text[start:]); isUnitSign(character) {
		return start, start + size
	}
	length := strings.IndexFunc(text[start:], func(character rune) bool {
		return !isWordCharacter(character) && !isApostrophe(character)
	})
	if length < 0 {
		length = len(text) - start
	}
	return start, start + len(strings.TrimRightFunc(text[start:start+length], isApostrophe))
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character) || unicode.IsMark(character)
}

func isUnitSign(character rune) bool { return strings.ContainsRune("$€£%", character) }

func isApostrophe(character rune) bool { return character == '\'' || character == '’' }

var typographyReplacer = strings.NewReplacer("’", "'", "œ", "oe")

func normalizeWord(word string) string {
	return typographyReplacer.Replace(strings.ToLower(norm.NFKC.String(word)))
}

// foldWord removes the diacritics of word unless it is short: only they tell French "dé" from "de".
func foldWord(word string) string {
	if isShortWord(word) {
		return word
	}
	return removeDiacritics(word)
}

func isShortWord(word string) bool { return utf8.RuneCountInString(word) <= 3 }

func removeDiacritics(word string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsMark(character) {
			return -1
		}
		return character
	}, norm.NFD.String(word))
}

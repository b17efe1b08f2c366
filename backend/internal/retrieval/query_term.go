package retrieval

import (
	"slices"
	"strings"

	"quibble/backend/internal/retrieval/analysis"
)

// Factors on the weight of a query term. A content word has 1.
const (
	lightWordFactor       = 0.4
	absentLightWordFactor = 0.3
	numberFactor          = 0.7
	phraseWordFactor      = 0.35
	// weakPhraseFactor is for a phrase such as "count as", which is rare although it adds little to its one main word.
	weakPhraseFactor = 0.6
)

// QueryTerm is a word or phrase of a question.
type QueryTerm struct {
	// Text is a stem, or the stems of a phrase joined by spaces.
	Text string
	// Class is ClassContent for a phrase, and ClassLight for each of a phrase's words.
	Class analysis.WordClass
	// Cues are those of the lexicon entries that the term is part of.
	Cues analysis.Cues
	// Weight is the term's share of the question. The weights of a query sum to 1.
	Weight float64
	// BestStrength is 1 if a rulebook has the term itself, and otherwise the strength of its best substitute.
	BestStrength float64
	// Keyness is from 0 to 1, and high for a word that is particular to the game.
	Keyness float64
	// IsTableTalk reports whether the lexicon has the term.
	IsTableTalk bool
	// IsCounted reports whether the term follows "how many".
	IsCounted bool
	// IsVerbForm reports whether the term has the ending of a verb or an adverb.
	IsVerbForm bool

	// word is the term as typed. It is empty for a phrase.
	word   string
	roles  analysis.Roles
	factor float64
	rarity float64
	isNoun bool
	termLinks
	termMatches
}

// HasNumber reports whether the term is a number, or a phrase such as "2 players".
func (t *QueryTerm) HasNumber() bool { return strings.ContainsAny(t.Text, "0123456789") }

func (t *QueryTerm) isPhrase() bool { return t.word == "" }

// listQueryTerms returns the phrases of text, and its words other than function words.
func (c *Collection) listQueryTerms(text analysis.Text, source string) []*QueryTerm {
	phrases := c.selectPhrases(text.Matches)
	var terms []*QueryTerm
	for index, roles := range text.AssignRoles(source) {
		word := c.newWordTerm(text, index)
		word.roles = roles
		for _, phrase := range phrases {
			if phrase.Start == index {
				terms = append(terms, newPhraseTerm(text, phrase, word))
			}
			if phrase.Contains(index) {
				word.Class, word.factor = analysis.ClassLight, word.factor*phraseWordFactor
			}
		}
		if text.Tokens[index].Class != analysis.ClassStop {
			terms = append(terms, word)
		}
	}
	return terms
}

func (c *Collection) newWordTerm(text analysis.Text, index int) *QueryTerm {
	token := text.Tokens[index]
	term := &QueryTerm{
		Text:       token.Stem,
		Class:      token.Class,
		Cues:       text.GetTokenCues(index),
		IsCounted:  index > 0 && text.Tokens[index-1].Class == analysis.ClassStop && text.GetTokenCues(index-1).Has(analysis.AsksCount),
		IsVerbForm: c.Lexicon.HasVerbEnding(token.Word),
		word:       token.Word,
		isNoun:     token.FollowsDeterminer,
	}
	if term.Class == analysis.ClassContent && term.Cues.Has(analysis.NamesAnswerType) {
		term.Class = analysis.ClassLight
	}
	term.factor = getClassFactor(term.Class)
	return term
}

func newPhraseTerm(text analysis.Text, phrase analysis.Match, firstWord *QueryTerm) *QueryTerm {
	term := &QueryTerm{Text: phrase.Term, Cues: firstWord.Cues, IsTableTalk: true, roles: firstWord.roles, factor: 1}
	mainWordCount := 0
	for index := phrase.Start; index < phrase.End; index++ {
		if phrase.Contains(index) && text.Tokens[index].Class != analysis.ClassStop {
			mainWordCount++
		}
	}
	if mainWordCount < 2 {
		term.factor = weakPhraseFactor
	}
	return term
}

// selectPhrases returns the longest phrases among matches that share no token.
func (c *Collection) selectPhrases(matches []analysis.Match) []analysis.Match {
	longestFirst := slices.Clone(matches)
	slices.SortStableFunc(longestFirst, func(left, right analysis.Match) int { return right.WordCount() - left.WordCount() })
	var phrases []analysis.Match
	for _, match := range longestFirst {
		overlaps := func(phrase analysis.Match) bool { return phrase.Contains(match.Start) || phrase.Contains(match.End-1) }
		if match.IsPhrase() && c.canMatchPhrase(match) && !slices.ContainsFunc(phrases, overlaps) {
			phrases = append(phrases, match)
		}
	}
	return phrases
}

// canMatchPhrase reports whether a rulebook has the phrase or a substitute. If not, its words count one by one,
// unless it names a situation, whose absence from the rulebooks is the answer.
func (c *Collection) canMatchPhrase(phrase analysis.Match) bool {
	return phrase.Cues.Has(analysis.NamesSituation) || c.vocabulary.hasTerm(phrase.Term) ||
		slices.ContainsFunc(c.Lexicon.ListRelations(phrase.Term), func(relation analysis.Relation) bool {
			return c.vocabulary.hasTerm(relation.Term)
		})
}

func getClassFactor(class analysis.WordClass) float64 {
	switch class {
	case analysis.ClassLight:
		return lightWordFactor
	case analysis.ClassNumber:
		return numberFactor
	default:
		return 1
	}
}

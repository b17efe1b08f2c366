package retrieval

import (
	"slices"
	"strings"

	"quibble/backend/internal/retrieval/analysis"
)

// Factors on the weight of a query term.
const (
	lightWordFactor  = 0.4
	numberFactor     = 0.7
	phraseWordFactor = 0.35
	weakPhraseFactor = 0.6
)

// Query is a question, matched against the vocabulary of a collection.
type Query struct {
	// Terms are in the order of the question. Those of its context come last.
	Terms []*QueryTerm
	Cues  analysis.Cues

	collection *Collection
	// tokenIDs has the term of each token of the question, function words included, or -1 if no rulebook has it.
	tokenIDs []int32
}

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
	// IsTableTalk reports whether the lexicon has the term.
	IsTableTalk bool
	// IsNoun reports whether the term follows a determiner or "how many".
	IsNoun     bool
	IsCounted  bool
	IsVerbForm bool
	Similarity float64
	// Keyness is high for a word that is particular to the game.
	Keyness float64
	Rank    int

	word   string
	roles  analysis.Roles
	factor float64
	rarity float64
	// isFocus is false for the scenario in "I rolled a 7, what do I lose?".
	isFocus bool
	termLinks
	termMatches
}

// AnalyzeQuestion returns the tokens, phrases and cues of text, with its typos repaired.
func (c *Collection) AnalyzeQuestion(text string) analysis.Text {
	analyzer := analysis.NewAnalyzer(c.Lexicon)
	return c.Lexicon.AnalyzeTokens(c.repairSpelling(analyzer, analyzer.TokenizeText(text)))
}

// ParseQuery matches text against the collection. contextText is a question that text refers to, or empty.
func (c *Collection) ParseQuery(text, contextText string) *Query {
	analyzed := c.AnalyzeQuestion(text)
	query := &Query{Cues: analyzed.Cues, collection: c}
	for _, term := range c.listQueryTerms(analyzed, text) {
		query.addTerm(term)
	}
	if contextText != "" {
		query.addContext(contextText, analyzed)
	}
	for _, token := range analyzed.Tokens {
		id, isKnown := c.vocabulary.idByText[token.Stem]
		if !isKnown {
			id = -1
		}
		query.tokenIDs = append(query.tokenIDs, id)
	}
	query.assignWeights()
	return query
}

func (q *Query) addTerm(term *QueryTerm) {
	if slices.ContainsFunc(q.Terms, func(other *QueryTerm) bool { return other.Text == term.Text }) {
		return
	}
	q.collection.linkTerm(term)
	q.collection.matchTerm(term)
	q.Terms = append(q.Terms, term)
}

func (q *Query) assignWeights() {
	total := 0.0
	for _, term := range q.Terms {
		total += term.factor * term.rarity
	}
	for _, term := range q.Terms {
		term.Weight = divideOrZero(term.factor*term.rarity, total)
	}
}

func (t *QueryTerm) hasNumber() bool { return strings.ContainsAny(t.Text, "0123456789") }

// listQueryTerms returns the phrases of text, and its words other than function words.
func (c *Collection) listQueryTerms(text analysis.Text, source string) []*QueryTerm {
	phrases := c.selectPhrases(text.Matches)
	focusStart := strings.LastIndexAny(strings.TrimRight(source, " ?!."), ",.;")
	var terms []*QueryTerm
	for index, roles := range text.AssignRoles(source) {
		token := text.Tokens[index]
		word := &QueryTerm{
			Text: token.Stem, Class: token.Class, Cues: text.GetTokenCues(index), IsNoun: token.FollowsDeterminer,
			IsCounted:  index > 0 && text.GetTokenCues(index-1).Has(analysis.AsksCount) && text.Tokens[index-1].Class == analysis.ClassStop,
			IsVerbForm: c.Lexicon.HasVerbEnding(token.Word),
			word:       token.Word, roles: roles, isFocus: token.Start > focusStart,
		}
		if word.Class == analysis.ClassContent && word.Cues.Has(analysis.NamesAnswerType) {
			word.Class = analysis.ClassLight
		}
		word.factor = getClassFactor(word.Class)
		for _, phrase := range phrases {
			if phrase.Start == index {
				terms = append(terms, &QueryTerm{Text: phrase.Term, Cues: word.Cues, IsTableTalk: true, roles: roles, isFocus: word.isFocus, factor: computePhraseFactor(text, phrase)})
			}
			if phrase.Contains(index) {
				word.Class, word.factor = analysis.ClassLight, word.factor*phraseWordFactor
			}
		}
		if token.Class != analysis.ClassStop {
			terms = append(terms, word)
		}
	}
	return terms
}

// computePhraseFactor is below 1 for a phrase such as "count as", which is rare although its words say little.
func computePhraseFactor(text analysis.Text, phrase analysis.Match) float64 {
	wordCount := 0
	for index := phrase.Start; index < phrase.End; index++ {
		if phrase.Contains(index) && text.Tokens[index].Class != analysis.ClassStop {
			wordCount++
		}
	}
	if wordCount < 2 {
		return weakPhraseFactor
	}
	return 1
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
// unless it names a subject whose absence is the answer.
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

func divideOrZero(numerator, denominator float64) float64 {
	if denominator == 0 {
		return 0
	}
	return numerator / denominator
}

package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
)

// maxTermCount bounds the work for a very long question. A usual one has fewer than ten terms.
const maxTermCount = 24

// Query is a question, matched against the vocabulary of a collection.
type Query struct {
	// Terms are in the order of the question. Those of its context come last.
	Terms []*QueryTerm
	Cues  analysis.Cues

	collection *Collection
	// tokenIDs has the term of each token of the question, function words included, or -1 if no rulebook has it.
	tokenIDs []int32
	// bestStrengths has the strongest link from any of Terms, by term ID.
	bestStrengths []float32
}

// AnalyzeQuestion returns the tokens, phrases and cues of text, with its typos repaired.
func (c *Collection) AnalyzeQuestion(text string) analysis.Text {
	analyzer := analysis.NewAnalyzer(c.Lexicon)
	return c.Lexicon.AnalyzeTokens(c.repairSpelling(analyzer, analyzer.TokenizeText(text)))
}

// ParseQuery matches text against the collection. contextText is a question that text refers to, or empty.
func (c *Collection) ParseQuery(text, contextText string) *Query {
	analyzed := c.AnalyzeQuestion(text)
	query := &Query{Cues: analyzed.Cues, collection: c, bestStrengths: make([]float32, len(c.vocabulary.terms))}
	terms := c.listQueryTerms(analyzed, text)
	// A long text tells a story first and asks last.
	for _, term := range terms[max(0, len(terms)-maxTermCount):] {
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
	if len(q.Terms) == maxTermCount || slices.ContainsFunc(q.Terms, func(other *QueryTerm) bool { return other.Text == term.Text }) {
		return
	}
	q.collection.linkTerm(term)
	q.collection.matchTerm(term)
	if term.Class == analysis.ClassLight && term.BestStrength < relatedStrength {
		term.factor *= absentLightWordFactor
	}
	for _, id := range term.linkedTermIDs {
		q.bestStrengths[id] = max(q.bestStrengths[id], term.links[id].strength)
	}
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

func divideOrZero(numerator, denominator float64) float64 {
	if denominator == 0 {
		return 0
	}
	return numerator / denominator
}

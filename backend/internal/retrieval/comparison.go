package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/wordvector"
)

// ComputeSimilarity returns the share of the sentence's words, function words aside, that other has too.
func (s *Sentence) ComputeSimilarity(other *Sentence) float64 {
	sharedCount, wordCount := 0.0, 0.0
	for _, token := range s.listTokens() {
		if token.class == analysis.ClassStop {
			continue
		}
		wordCount++
		if other.hasTerm(token.termID) {
			sharedCount++
		}
	}
	return divideOrZero(sharedCount, wordCount)
}

// ComputeOverlap returns the share of words that two sentences have in common, measured on the longer.
func (s *Sentence) ComputeOverlap(other *Sentence) float64 {
	return min(s.ComputeSimilarity(other), other.ComputeSimilarity(s))
}

func (s *Sentence) hasTerm(termID int32) bool {
	return slices.ContainsFunc(s.terms, func(candidate occurrence) bool { return candidate.termID == termID })
}

// ComputeSupport returns how much of what sentence adds to the question other says too, in any words.
// It is 1 for a sentence that adds nothing.
func (q *Query) ComputeSupport(sentence, other *Sentence) float64 {
	unsupported, total := 0.0, 0.0
	for _, token := range sentence.listTokens() {
		if token.class != analysis.ClassStop {
			weight := q.collection.weighOccurrence(token) * (1 - q.getBestStrength(token.termID))
			unsupported += weight * (1 - q.collection.findParaphraseStrength(token.termID, other))
			total += weight
		}
	}
	return 1 - divideOrZero(unsupported, total)
}

// findParaphraseStrength returns how well any term of sentence stands for the term with termID.
func (c *Collection) findParaphraseStrength(termID int32, sentence *Sentence) float64 {
	if sentence.hasTerm(termID) {
		return 1
	}
	terms, strength := c.vocabulary.terms, 0.0
	for _, relation := range c.Lexicon.ListRelations(terms[termID].text) {
		if id, isUsed := c.vocabulary.idByText[relation.Term]; isUsed && sentence.hasTerm(id) {
			_, relationStrength := classifyRelation(relation)
			strength = max(strength, relationStrength)
		}
	}
	for _, token := range sentence.listTokens() {
		similarity := wordvector.ComputeSimilarity(terms[termID].entry.Vector, terms[token.termID].entry.Vector)
		strength = max(strength, getVectorStrength(similarity))
	}
	return strength
}

// NegatesQuestion reports whether sentence has a negation shortly before a term of the question.
func (q *Query) NegatesQuestion(sentence *Sentence) bool {
	return slices.ContainsFunc(sentence.terms, func(term occurrence) bool {
		return term.roles.Has(analysis.RoleNegated) && !term.roles.Has(analysis.RoleCondition) && q.getBestStrength(term.termID) >= backwardStrength
	})
}

// ListOptions returns the stems of the colors, directions and like alternatives that sentence adds to the question.
func (q *Query) ListOptions(sentence *Sentence) []string {
	var options []string
	for _, token := range sentence.listTokens() {
		if term := &q.collection.vocabulary.terms[token.termID]; term.cues.Has(analysis.NamesOption) && !slices.Contains(q.tokenIDs, token.termID) {
			options = append(options, term.text)
		}
	}
	return options
}

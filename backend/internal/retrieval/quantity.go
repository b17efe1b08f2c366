package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
)

// maxUnitDistance is the number of tokens after a number in which its unit stands, as in "21 character cards".
const maxUnitDistance = 3

// Quantity is a number in a sentence.
type Quantity struct {
	// Number is in digits.
	Number string
	// SubjectMatch is the strength with which the words after the number name what the question counts.
	SubjectMatch float64
}

// ListQuantities returns the numbers of sentence that the question lacks, other than page numbers.
func (q *Query) ListQuantities(sentence *Sentence) []Quantity {
	var quantities []Quantity
	tokens := sentence.listTokens()
	for index, token := range tokens {
		if token.class != analysis.ClassNumber || slices.Contains(q.tokenIDs, token.termID) {
			continue
		}
		if index > 0 && q.collection.vocabulary.terms[tokens[index-1].termID].cues.Has(analysis.MarksReference) {
			continue
		}
		quantity := Quantity{Number: q.collection.vocabulary.terms[token.termID].text}
		for _, following := range tokens[index+1 : min(len(tokens), index+1+maxUnitDistance)] {
			quantity.SubjectMatch = max(quantity.SubjectMatch, q.getSubjectStrength(following.termID))
		}
		quantities = append(quantities, quantity)
	}
	return quantities
}

// getSubjectStrength returns how well a term names what is counted: "cards" in "how many cards", "points" in "what is it worth".
func (q *Query) getSubjectStrength(termID int32) float64 {
	if q.Cues.Has(analysis.AsksPoints) && q.collection.vocabulary.terms[termID].cues.Has(analysis.StatesPoints) {
		return 1
	}
	for _, term := range q.Terms {
		if term.IsCounted {
			return float64(term.links[termID].strength)
		}
	}
	return 0
}

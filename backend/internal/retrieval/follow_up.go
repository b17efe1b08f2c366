package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
)

// contextFactor weighs the terms of an earlier question against those of its follow-up.
const contextFactor = 0.6

// addContext adds the cues and terms of the earlier question contextText, except the terms that followUp replaces.
func (q *Query) addContext(contextText string, followUp analysis.Text) {
	context := q.collection.AnalyzeQuestion(contextText)
	q.Cues |= context.Cues
	terms := q.collection.listQueryTerms(context, contextText)
	if slices.ContainsFunc(q.Terms, (*QueryTerm).HasNumber) {
		terms = slices.DeleteFunc(terms, (*QueryTerm).HasNumber)
	} else if index := findSubject(terms); index >= 0 && isBareNoun(followUp) {
		terms = slices.Delete(terms, index, index+1)
	}
	for _, term := range terms {
		term.factor *= contextFactor
		q.addTerm(term)
	}
}

// findSubject returns the index of the first evident noun of terms, or else of the first content word, or -1.
func findSubject(terms []*QueryTerm) int {
	isContentWord := func(term *QueryTerm) bool { return term.Class == analysis.ClassContent && !term.isPhrase() }
	if index := slices.IndexFunc(terms, func(term *QueryTerm) bool { return term.isNoun && isContentWord(term) }); index >= 0 {
		return index
	}
	return slices.IndexFunc(terms, isContentWord)
}

// isBareNoun holds for "And the king?", which replaces a subject, and not for "And on the edge?", which adds a case.
func isBareNoun(followUp analysis.Text) bool {
	for index, token := range followUp.Tokens {
		if token.Class != analysis.ClassContent && !followUp.GetTokenCues(index).Has(analysis.OpensFollowUp) {
			return false
		}
	}
	return true
}

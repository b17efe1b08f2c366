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
	if slices.ContainsFunc(q.Terms, (*QueryTerm).hasNumber) {
		terms = slices.DeleteFunc(terms, (*QueryTerm).hasNumber)
	} else if index := slices.IndexFunc(terms, isSubject); index >= 0 && isBareNoun(followUp) {
		terms = slices.Delete(terms, index, index+1)
	}
	for _, term := range terms {
		term.factor *= contextFactor
		q.addTerm(term)
	}
}

func isSubject(term *QueryTerm) bool { return term.IsNoun && term.Class == analysis.ClassContent }

// isBareNoun holds for "And the king?", which replaces a subject, and not for "And on the edge?", which adds a case.
func isBareNoun(followUp analysis.Text) bool {
	for index, token := range followUp.Tokens {
		if token.Class != analysis.ClassContent && !followUp.GetTokenCues(index).Has(analysis.OpensFollowUp) {
			return false
		}
	}
	return true
}

package answer

import (
	"slices"
	"strings"

	"quibble/backend/internal/retrieval"
)

// Evidence is the result of retrieval, which every Generator starts from.
type Evidence struct {
	Question Question
	// SearchedPageCount is the number of pages of the rulebooks that were searched.
	SearchedPageCount int
	// Findings has one element for each clause of the question.
	Findings []Finding
}

// FindEvidence searches index for question. Equal arguments give equal evidence.
func FindEvidence(index *retrieval.Index, question Question) Evidence {
	return trainedModel.AssessSearch(SearchIndex(index, question))
}

// AssessSearch ranks the candidates of search and estimates how well they answer each clause.
func (m Model) AssessSearch(search Search) Evidence {
	evidence := Evidence{Question: search.Question, SearchedPageCount: search.Collection.PageCount()}
	coveredCount := 0
	for _, clause := range search.Clauses {
		finding := m.assessClause(search.Collection, clause)
		evidence.Findings = append(evidence.Findings, finding)
		if finding.isCovered() {
			coveredCount++
		}
	}
	for index := range evidence.Findings {
		if finding := &evidence.Findings[index]; finding.isCovered() {
			finding.completeFinding(answerBudget.divideAmong(coveredCount))
		}
	}
	return evidence
}

// IsFound reports whether a rule matches. If none does, the status is StatusNotFound and no Generator is needed.
func (e Evidence) IsFound() bool { return slices.ContainsFunc(e.Findings, Finding.isCovered) }

// decideOutcome returns the status of evidence that is found, and the part of the question that it leaves open.
func (e Evidence) decideOutcome() Result {
	result := Result{Status: StatusAnswered}
	var uncoveredTexts []string
	for _, finding := range e.Findings {
		switch {
		case finding.isConflicting():
			return Result{Status: StatusConflicting}
		case !finding.isCovered():
			result.Status = StatusPartial
			uncoveredTexts = append(uncoveredTexts, finding.Text)
		case finding.Confidence < minConfidence:
			result.Status = StatusPartial
		}
	}
	result.UncoveredText = strings.Join(uncoveredTexts, omissionMark)
	return result
}

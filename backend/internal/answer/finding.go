package answer

import (
	"quibble/backend/internal/retrieval"
)

const (
	// minCoverageProbability is the not-found threshold.
	minCoverageProbability = 0.7
	// minConfidence is the threshold below which a match is flagged as partial.
	minConfidence = 0.6
	// minConflictConfidence keeps two weak matches from being shown as rulings that disagree.
	minConflictConfidence = 0.25
)

var answerBudget = budget{wordCount: maxAnswerWordCount, excerptCount: maxExcerptCount}

// Finding is the ranked and assessed result for one clause.
type Finding struct {
	// Clause has its hits in descending order of probability.
	Clause
	// Sentences are those that the extractive answer quotes, the most important first.
	Sentences []*retrieval.Sentence
	// Features has the value of each feature of ListFindingFeatureNames. It is nil if no model was consulted.
	Features            []float64
	CoverageProbability float64
	Confidence          float64

	collection    *retrieval.Collection
	rulings       []*retrieval.Sentence
	isConflicting bool
}

func (m Model) assessClause(collection *retrieval.Collection, clause Clause) Finding {
	clause.Hits = retrieval.RankHits(clause.Hits, m.Ranking)
	finding := Finding{Clause: clause, collection: collection}
	if steps := findOverview(collection, clause.Query); len(steps) > 0 {
		finding.Sentences, finding.CoverageProbability, finding.Confidence = steps, 1, 1
		return finding
	}
	if len(clause.Hits) == 0 {
		return finding
	}
	finding.Sentences = selectSentences(collection, clause.Hits, answerBudget)
	finding.rulings = []*retrieval.Sentence{clause.Hits[0].Sentence}
	finding.Features = findingFeatures.MeasureAll(&finding)
	finding.CoverageProbability = m.Coverage.ComputeProbability(finding.Features)
	finding.Confidence = m.Confidence.ComputeProbability(finding.Features)
	return finding
}

// applyBudget selects the sentences of a covered finding anew, with a ruling of each rulebook if two disagree.
func (f *Finding) applyBudget(share budget) {
	if f.rulings == nil {
		return
	}
	hitsByRulebook := findConflict(f.collection, f.Clause)
	if hitsByRulebook == nil || f.Confidence < minConflictConfidence {
		f.Sentences = selectSentences(f.collection, f.Hits, share)
		return
	}
	f.isConflicting, f.Sentences, f.rulings = true, nil, nil
	for _, hits := range hitsByRulebook {
		f.rulings = append(f.rulings, hits[0].Sentence)
		f.Sentences = append(f.Sentences, selectSentences(f.collection, hits, budget{wordCount: share.wordCount / 2, excerptCount: 1})...)
	}
}

func (f Finding) isCovered() bool { return f.CoverageProbability >= minCoverageProbability }

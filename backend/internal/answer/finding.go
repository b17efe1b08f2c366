package answer

import "quibble/backend/internal/retrieval"

const (
	// minCoverageProbability is the not-found threshold. It is above 0.5 because a wrong answer costs more than none.
	minCoverageProbability = 0.7
	// minConfidence is the threshold below which a match is flagged as partial.
	minConfidence = 0.65
	// minEmphasisProbability is the chance of being the ruling below which the best sentence is quoted without emphasis.
	minEmphasisProbability = 0.3
	// minConflictConfidence keeps two weak matches from being shown as rulings that disagree.
	minConflictConfidence = 0.3
)

// Finding is the ranked and assessed result for one clause.
type Finding struct {
	// Clause has its hits in descending order of probability.
	Clause
	// Sentences are those that the extractive answer quotes, in the order of their excerpts.
	Sentences []*retrieval.Sentence
	// Features has the value of each feature of ListFindingFeatureNames. It is nil for an overview, and without hits.
	Features []float64
	// CoverageProbability is the chance that the rulebooks cover the clause.
	CoverageProbability float64
	// Confidence is the chance that Sentences contain the ruling.
	Confidence float64

	collection *retrieval.Collection
	// rulings has no sentence for an overview, and two if rulebooks disagree.
	rulings []*retrieval.Sentence
}

func (m Model) assessClause(collection *retrieval.Collection, clause Clause) Finding {
	clause.Hits = retrieval.RankHits(clause.Hits, m.Ranking)
	finding := Finding{Clause: clause, collection: collection}
	steps, asksOverview := finding.findOverview()
	if len(steps) > 0 {
		finding.Sentences, finding.CoverageProbability, finding.Confidence = steps, 1, 1
		return finding
	}
	if len(clause.Hits) == 0 {
		return finding
	}
	finding.quoteRulings([][]retrieval.Hit{clause.Hits}, answerBudget)
	finding.Features = findingFeatures.MeasureAll(&finding)
	finding.CoverageProbability = m.Coverage.ComputeProbability(finding.Features)
	// Single sentences answer a question about a whole procedure only in part.
	if !asksOverview {
		finding.Confidence = m.Confidence.ComputeProbability(finding.Features)
	}
	return finding
}

// completeFinding fits a covered finding into its share of the answer, and adds the ruling of a rulebook that disagrees.
func (f *Finding) completeFinding(share budget) {
	if len(f.rulings) == 0 {
		return
	}
	if hitLists := f.findConflict(); hitLists != nil && f.Confidence >= minConflictConfidence {
		f.quoteRulings(hitLists, budget{wordCount: share.wordCount / len(hitLists), excerptCount: 1})
	} else if share != answerBudget {
		f.quoteRulings([][]retrieval.Hit{f.Hits}, share)
	}
}

// quoteRulings selects sentences within share from each of hitLists, whose first hits are the rulings.
func (f *Finding) quoteRulings(hitLists [][]retrieval.Hit, share budget) {
	f.Sentences, f.rulings = nil, nil
	for _, hits := range hitLists {
		f.rulings = append(f.rulings, hits[0].Sentence)
		f.Sentences = append(f.Sentences, f.selectSentences(hits, share)...)
	}
}

// computeRulingProbability returns the chance that sentences contain the ruling or a repetition of it.
func (f Finding) computeRulingProbability(sentences []*retrieval.Sentence) float64 {
	sum := 0.0
	for _, hit := range limitHits(f.Hits, maxSelectableHitCount) {
		if isRepeated(hit.Sentence, sentences) {
			sum += hit.Probability
		}
	}
	return sum
}

// listEmphasizedSentences returns the rulings, or nil if the best sentence is only one of several candidates.
func (f Finding) listEmphasizedSentences() []*retrieval.Sentence {
	if !f.isConflicting() && f.computeRulingProbability(f.rulings) < minEmphasisProbability {
		return nil
	}
	return f.rulings
}

func (f Finding) isCovered() bool { return f.CoverageProbability >= minCoverageProbability }

func (f Finding) isConflicting() bool { return len(f.rulings) > 1 }

package retrieval

import (
	"cmp"
	"slices"

	"quibble/backend/internal/retrieval/scoring"
)

const (
	// maxCandidateCount is the number of sentences whose features are measured for one query.
	maxCandidateCount = 80
	// minCandidateWordCount leaves out a label such as "Setup", which matches a question fully and states nothing.
	minCandidateWordCount = 2
	// sectionCoverageFactor weighs a section's coverage against a sentence's in the choice of candidates.
	sectionCoverageFactor = 0.25
)

// Hit is a sentence that may answer a query.
type Hit struct {
	*Sentence
	// Features has the value of each feature of ListFeatureNames.
	Features []float64
	// Score orders hits. After RankHits it is the weighted sum of Features.
	Score float64
	// Probability is the chance that the sentence is the ruling, given that one of the hits is. RankHits sets it.
	Probability float64
}

// FindHits returns the sentences that cover most of the query, best first, with their features.
func (q *Query) FindHits() []Hit {
	hits := q.selectCandidates()
	for index, hit := range hits {
		hits[index].Features = rankingFeatures.MeasureAll(newCandidate(q, hit.Sentence))
	}
	return hits
}

// RankHits returns hits with their scores and probabilities under weights, most probable first.
func RankHits(hits []Hit, weights scoring.Weights) []Hit {
	ranked := slices.Clone(hits)
	probabilities := make([]float64, len(hits))
	for index, hit := range hits {
		ranked[index].Score = weights.ComputeScore(hit.Features)
		probabilities[index] = ranked[index].Score
	}
	scoring.ApplySoftmax(probabilities)
	for index, probability := range probabilities {
		ranked[index].Probability = probability
	}
	return keepBestHits(ranked)
}

func (q *Query) selectCandidates() []Hit {
	var hits []Hit
	// minScore is the score of the worst candidate so far, once there are enough.
	minScore := 0.0
	for _, section := range q.collection.Sections {
		sectionCoverage := q.computeSectionCoverage(section)
		// No sentence covers more than its section.
		if (1+sectionCoverageFactor)*sectionCoverage <= minScore {
			continue
		}
		for _, parent := range section.Passages {
			for _, sentence := range parent.Sentences {
				if score := q.ComputeCoverage(sentence) + sectionCoverageFactor*sectionCoverage; score > minScore && sentence.WordCount >= minCandidateWordCount {
					hits = append(hits, Hit{Sentence: sentence, Score: score})
				}
			}
		}
		if len(hits) >= 2*maxCandidateCount {
			hits = keepBestHits(hits)
			minScore = hits[len(hits)-1].Score
		}
	}
	return keepBestHits(hits)
}

// computeSectionCoverage returns the share of the query that the text and the headings of section contain.
func (q *Query) computeSectionCoverage(section *Section) float64 {
	coverage := 0.0
	for _, term := range q.Terms {
		match := max(term.inSection[section.id], term.inHeading[section.Heading.id], term.inHeading[section.ParentHeading.id])
		coverage += term.Weight * float64(match)
	}
	return coverage
}

// keepBestHits sorts hits by descending score, then by position, and returns the first maxCandidateCount.
func keepBestHits(hits []Hit) []Hit {
	slices.SortFunc(hits, func(left, right Hit) int { return cmp.Or(cmp.Compare(right.Score, left.Score), left.ID-right.ID) })
	return hits[:min(len(hits), maxCandidateCount)]
}

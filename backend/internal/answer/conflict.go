package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	// A contender is a hit that may be the ruling. Its probability is at least minContenderShare of the best hit's.
	maxContenderCount       = 3
	minContenderShare       = 0.35
	minContenderProbability = 0.15

	// comparedHitCount is the number of a rulebook's best hits among which the ruling's counterpart is sought.
	comparedHitCount = 10
	// minCounterpartRelevance is the share of the ruling's coverage of the question that its counterpart needs.
	minCounterpartRelevance = 0.6
	// scorePerSimilarity is the ranking score that is worth as much as full similarity in the choice of a counterpart.
	scorePerSimilarity = 15
	// alignmentMargin is the similarity by which another sentence must be closer to the counterpart than the ruling is.
	alignmentMargin = 0.2
)

// comparison sets the ruling of one rulebook against the hits of another.
type comparison struct {
	collection *retrieval.Collection
	query      *retrieval.Query
	// hits and otherHits are those of the two rulebooks, best first.
	hits, otherHits []retrieval.Hit
	// counterpart is the sentence of otherHits that is most like the ruling.
	ruling, counterpart *retrieval.Sentence
}

// findConflict returns the hits of two rulebooks that disagree, each with its own ruling first, or nil.
func (f Finding) findConflict() [][]retrieval.Hit {
	minProbability := max(minContenderProbability, minContenderShare*f.Hits[0].Probability)
	for _, contender := range limitHits(f.Hits, maxContenderCount) {
		for _, rulebook := range f.collection.Rulebooks {
			if contender.Probability < minProbability || rulebook == contender.Rulebook() {
				continue
			}
			c := comparison{
				collection: f.collection, query: f.Query, ruling: contender.Sentence,
				hits: filterHits(f.Hits, contender.Rulebook()), otherHits: filterHits(f.Hits, rulebook),
			}
			if c.counterpart = c.findCounterpart(); c.counterpart != nil && c.disagrees() {
				return [][]retrieval.Hit{moveToFront(c.hits, c.ruling), moveToFront(c.otherHits, c.counterpart)}
			}
		}
	}
	return nil
}

func moveToFront(hits []retrieval.Hit, sentence *retrieval.Sentence) []retrieval.Hit {
	index := slices.IndexFunc(hits, func(hit retrieval.Hit) bool { return hit.Sentence == sentence })
	hits[0], hits[index] = hits[index], hits[0]
	return hits
}

func filterHits(hits []retrieval.Hit, rulebook *retrieval.Rulebook) []retrieval.Hit {
	return slices.DeleteFunc(slices.Clone(hits), func(hit retrieval.Hit) bool { return hit.Rulebook() != rulebook })
}

// findCounterpart returns the same rule in otherHits, or nil if the other rulebook is silent.
func (c *comparison) findCounterpart() *retrieval.Sentence {
	var best *retrieval.Sentence
	bestScore := 0.0
	needsNumber := c.query.Cues.Has(analysis.AsksCount) && c.listAnswerNumbers(c.ruling) != nil
	minCoverage := minCounterpartRelevance * c.query.ComputeCoverage(c.ruling)
	for _, hit := range limitHits(c.otherHits, comparedHitCount) {
		if c.query.ComputeCoverage(hit.Sentence) < minCoverage || hit.IsExample || (needsNumber && c.listAnswerNumbers(hit.Sentence) == nil) {
			continue
		}
		if score := hit.Score + scorePerSimilarity*c.computeSimilarity(c.ruling, hit.Sentence); best == nil || score > bestScore {
			best, bestScore = hit.Sentence, score
		}
	}
	return best
}

// isMisaligned reports whether the counterpart restates another sentence of the ruling's rulebook, so that the two are different rules.
func (c *comparison) isMisaligned() bool {
	minSimilarity := c.computeSimilarity(c.ruling, c.counterpart) + alignmentMargin
	return slices.ContainsFunc(c.hits, func(hit retrieval.Hit) bool { return c.computeSimilarity(hit.Sentence, c.counterpart) > minSimilarity })
}

func (c *comparison) computeSimilarity(left, right *retrieval.Sentence) float64 {
	return (left.ComputeOverlap(right) + c.computeMutualSupport(left, right)) / 2
}

func (c *comparison) computeMutualSupport(left, right *retrieval.Sentence) float64 {
	return (c.query.ComputeSupport(left, right) + c.query.ComputeSupport(right, left)) / 2
}

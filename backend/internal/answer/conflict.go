package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	// comparedHitCount is the number of a rulebook's best hits among which the ruling's counterpart is sought.
	comparedHitCount = 10
	// confirmingHitCount is the number of those hits in which the same numbers count as agreement.
	confirmingHitCount = 5
	// minCounterpartRelevance is the share of the ruling's coverage of the question that its counterpart needs.
	minCounterpartRelevance = 0.6
	// scorePerSimilarity is the ranking score that is worth as much as full similarity in the choice of a counterpart.
	scorePerSimilarity = 15
	// minParallelSimilarity is the word overlap from which two sentences state the same rule, or its opposite.
	minParallelSimilarity   = 0.4
	maxDifferentRuleSupport = 0.42

	// Rulebooks are revisions of one text if minCopiedShare of their best hits have a copy in the other.
	minCopySimilarity    = 0.9
	minCopiedShare       = 0.3
	maxRevisedSimilarity = 0.7
)

// comparison sets the ruling of one rulebook against the hits of another.
type comparison struct {
	collection *retrieval.Collection
	query      *retrieval.Query
	// hits and otherHits are those of the two rulebooks, best first. The ruling is hits[0].
	hits, otherHits []retrieval.Hit
	// counterpart is the sentence of otherHits that is most like the ruling.
	ruling, counterpart *retrieval.Sentence
}

// findConflict returns the hits of two rulebooks that disagree, each with its own ruling first, or nil.
func findConflict(collection *retrieval.Collection, clause Clause) [][]retrieval.Hit {
	ruling := clause.Hits[0].Sentence
	for _, rulebook := range collection.Rulebooks {
		if rulebook == ruling.Rulebook() {
			continue
		}
		c := comparison{
			collection: collection, query: clause.Query, ruling: ruling,
			hits: filterHits(clause.Hits, ruling.Rulebook()), otherHits: filterHits(clause.Hits, rulebook),
		}
		index := c.findCounterpart()
		if index < 0 {
			continue
		}
		c.counterpart = c.otherHits[index].Sentence
		if c.differsInNumber() || c.differsInOption() || c.differsInPolarity() || c.differsInFirstPlayer() || c.isRevised() {
			c.otherHits[0], c.otherHits[index] = c.otherHits[index], c.otherHits[0]
			return [][]retrieval.Hit{c.hits, c.otherHits}
		}
	}
	return nil
}

func filterHits(hits []retrieval.Hit, rulebook *retrieval.Rulebook) []retrieval.Hit {
	return slices.DeleteFunc(slices.Clone(hits), func(hit retrieval.Hit) bool { return hit.Rulebook() != rulebook })
}

func limitHits(hits []retrieval.Hit, count int) []retrieval.Hit { return hits[:min(len(hits), count)] }

// findCounterpart returns the index in otherHits of the same rule, or -1 if the other rulebook is silent.
func (c *comparison) findCounterpart() int {
	bestIndex, bestScore := -1, 0.0
	minCoverage := minCounterpartRelevance * c.query.ComputeCoverage(c.ruling)
	for index, hit := range limitHits(c.otherHits, comparedHitCount) {
		score := hit.Score + scorePerSimilarity*(computeOverlap(c.ruling, hit.Sentence)+c.computeMutualSupport(hit.Sentence))/2
		if c.query.ComputeCoverage(hit.Sentence) >= minCoverage && !hit.IsExample && (bestIndex < 0 || score > bestScore) {
			bestIndex, bestScore = index, score
		}
	}
	return bestIndex
}

func computeOverlap(left, right *retrieval.Sentence) float64 {
	return min(left.ComputeSimilarity(right), right.ComputeSimilarity(left))
}

func (c *comparison) computeMutualSupport(other *retrieval.Sentence) float64 {
	return (c.query.ComputeSupport(c.ruling, other) + c.query.ComputeSupport(other, c.ruling)) / 2
}

// differsInNumber holds for "Deal 5 cards" and "Each player gets seven cards".
func (c *comparison) differsInNumber() bool {
	if !c.query.Cues.Has(analysis.AsksCount|analysis.AsksPoints) || c.ruling.IsExample {
		return false
	}
	numbers := c.listAnswerNumbers(c.ruling)
	isConfirmed := slices.ContainsFunc(limitHits(c.otherHits, confirmingHitCount), func(hit retrieval.Hit) bool {
		return slices.Equal(c.listAnswerNumbers(hit.Sentence), numbers)
	})
	return !isConfirmed && areExclusive(numbers, c.listAnswerNumbers(c.counterpart), func(left, right string) bool { return left == right })
}

// listAnswerNumbers returns the numbers that count the question's subject or, if none does, all but the ambiguous "one".
func (c *comparison) listAnswerNumbers(sentence *retrieval.Sentence) []string {
	var subjectNumbers, otherNumbers []string
	for _, quantity := range c.query.ListQuantities(sentence) {
		if quantity.SubjectMatch > 0.5 {
			subjectNumbers = append(subjectNumbers, quantity.Number)
		} else if quantity.Number != "1" {
			otherNumbers = append(otherNumbers, quantity.Number)
		}
	}
	if subjectNumbers != nil {
		return subjectNumbers
	}
	return otherNumbers
}

// differsInOption holds for "Remove the red pieces" and "Do not use the white pieces".
func (c *comparison) differsInOption() bool {
	isSame := func(left, right string) bool {
		return left == right || slices.ContainsFunc(c.collection.Lexicon.ListRelations(left), func(relation analysis.Relation) bool {
			return relation.Term == right
		})
	}
	return c.query.Cues.Has(analysis.AsksOption) && areExclusive(c.query.ListOptions(c.ruling), c.query.ListOptions(c.counterpart), isSame)
}

// areExclusive reports whether each list has a value that the other lacks. A list that only says more agrees.
func areExclusive(left, right []string, isSame func(left, right string) bool) bool {
	hasOwnValue := func(values, others []string) bool {
		return slices.ContainsFunc(values, func(value string) bool {
			return !slices.ContainsFunc(others, func(other string) bool { return isSame(value, other) })
		})
	}
	return hasOwnValue(left, right) && hasOwnValue(right, left)
}

// differsInPolarity holds for "Blanks are wild" and "A blank is not wild".
// A conditional or restricted statement is compatible with a negation: "only if it is empty", "not if it is full".
func (c *comparison) differsInPolarity() bool {
	contradicts := func(negative, positive *retrieval.Sentence) bool {
		return c.query.NegatesQuestion(negative) && !negative.Cues.Has(analysis.StatesCondition) &&
			!positive.Cues.Has(analysis.StatesNegation|analysis.StatesRestriction|analysis.StatesCondition)
	}
	return c.query.Cues.Has(analysis.AsksYesOrNo) && computeOverlap(c.ruling, c.counterpart) >= minParallelSimilarity &&
		(contradicts(c.ruling, c.counterpart) || contradicts(c.counterpart, c.ruling))
}

// differsInFirstPlayer holds for "The youngest starts" and "Whoever last saw the sea goes first".
func (c *comparison) differsInFirstPlayer() bool {
	return c.query.Cues.Has(analysis.AsksPerson) && c.query.Cues.Has(analysis.AsksSetup) &&
		c.ruling.Cues.Has(analysis.StatesPerson) && c.counterpart.Cues.Has(analysis.StatesPerson) &&
		c.computeMutualSupport(c.counterpart) < maxDifferentRuleSupport
}

// isRevised holds where the rulebooks share their text word for word, except for the ruling.
func (c *comparison) isRevised() bool {
	hasCopy := func(sentence *retrieval.Sentence, minSimilarity float64) bool {
		return slices.ContainsFunc(c.otherHits, func(hit retrieval.Hit) bool { return computeOverlap(sentence, hit.Sentence) >= minSimilarity })
	}
	if hasCopy(c.ruling, maxRevisedSimilarity) {
		return false
	}
	leadingHits := limitHits(c.hits, 2*comparedHitCount)
	copiedCount := 0
	for _, hit := range leadingHits {
		if hasCopy(hit.Sentence, minCopySimilarity) {
			copiedCount++
		}
	}
	return float64(copiedCount) >= minCopiedShare*float64(len(leadingHits))
}

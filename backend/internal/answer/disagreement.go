package answer

import (
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	// confirmingHitCount is the number of the other rulebook's best hits in which the same numbers count as agreement.
	confirmingHitCount = 5
	minSubjectMatch    = 0.5
	// minParallelSimilarity is the word overlap from which two sentences state the same rule, or its opposite.
	minParallelSimilarity = 0.3
	// maxDifferentRuleSupport is the mutual support below which two sentences name different criteria.
	maxDifferentRuleSupport = 0.42
	minSameRuleSupport      = 0.7
	// minOppositeCoverage is the share of the question that each of two opposite statements must contain.
	minOppositeCoverage = 0.65

	// Rulebooks are revisions of one text if minCopiedShare of one's best hits have a copy in the other.
	minCopySimilarity    = 0.9
	minCopiedShare       = 0.4
	maxRevisedSimilarity = 0.7
)

func (c *comparison) disagrees() bool {
	return c.differsInNumber() || c.differsInOption() || c.differsInPolarity() || c.differsInFirstPlayer() || c.isRevised()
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

// listAnswerNumbers returns the numbers that count the question's subject. Failing those, it returns
// the sentence's numbers other than the ambiguous "one", and then those of its heading.
func (c *comparison) listAnswerNumbers(sentence *retrieval.Sentence) []string {
	var subjectNumbers, otherNumbers []string
	for _, quantity := range c.query.ListQuantities(sentence) {
		if quantity.SubjectMatch > minSubjectMatch {
			subjectNumbers = append(subjectNumbers, quantity.Number)
		} else if quantity.Number != "1" {
			otherNumbers = append(otherNumbers, quantity.Number)
		}
	}
	switch {
	case subjectNumbers != nil:
		return subjectNumbers
	case otherNumbers != nil:
		return otherNumbers
	default:
		return listHeadingValues(c.query, sentence.Passage.Section.Heading)
	}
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
	return c.query.Cues.Has(analysis.AsksYesOrNo) && c.ruling.ComputeOverlap(c.counterpart) >= minParallelSimilarity &&
		min(c.query.ComputeCoverage(c.ruling), c.query.ComputeCoverage(c.counterpart)) >= minOppositeCoverage &&
		(contradicts(c.ruling, c.counterpart) || contradicts(c.counterpart, c.ruling))
}

// differsInFirstPlayer holds for "The youngest starts" and "Whoever last saw the sea goes first".
func (c *comparison) differsInFirstPlayer() bool {
	supportsCounterpart := func(hit retrieval.Hit) bool {
		return c.query.ComputeSupport(hit.Sentence, c.counterpart) >= minSameRuleSupport
	}
	return c.query.Cues.Has(analysis.AsksPerson) && c.query.Cues.Has(analysis.AsksSetup) &&
		c.ruling.Cues.Has(analysis.StatesPerson) && c.counterpart.Cues.Has(analysis.StatesPerson) &&
		c.computeMutualSupport(c.counterpart) < maxDifferentRuleSupport &&
		!slices.ContainsFunc(limitHits(c.hits, maxContenderCount), supportsCounterpart)
}

// isRevised holds where the rulebooks share their text word for word, except for the ruling.
func (c *comparison) isRevised() bool {
	if c.collection.HasCopy(c.ruling, c.counterpart.Rulebook(), maxRevisedSimilarity) {
		return false
	}
	leadingHits := limitHits(c.hits, comparedHitCount)
	copiedCount := 0
	for _, hit := range leadingHits {
		if c.collection.HasCopy(hit.Sentence, c.counterpart.Rulebook(), minCopySimilarity) {
			copiedCount++
		}
	}
	return float64(copiedCount) >= minCopiedShare*float64(len(leadingHits))
}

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
	// minParallelSimilarity is the similarity from which two sentences state the same rule, or its opposite.
	minParallelSimilarity = 0.18
	// maxDifferentRuleSupport is the mutual support below which two sentences name different criteria.
	maxDifferentRuleSupport = 0.42
	minSameRuleSupport      = 0.7
	// minOppositeCoverage is the share of the question that each of two opposite statements must contain.
	minOppositeCoverage = 0.65

	// minCopyOverlap is the word overlap from which a sentence is a lightly edited copy of another.
	minCopyOverlap = 0.7
)

func (c *comparison) disagrees() bool {
	return (c.differsInNumber() || c.differsInOption() || c.differsInPolarity() || c.differsInCriterion() || c.isRevised()) && !c.isMisaligned()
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
	otherBest := c.otherHits[0].Sentence
	isConfirmed := c.query.NegatesQuestion(c.ruling) && c.query.NegatesQuestion(otherBest) && c.ruling.ComputeSimilarity(otherBest) >= minRewordingSimilarity
	return c.query.Cues.Has(analysis.AsksYesOrNo) && c.computeSimilarity(c.ruling, c.counterpart) >= minParallelSimilarity && !isConfirmed &&
		min(c.query.ComputeCoverage(c.ruling), c.query.ComputeCoverage(c.counterpart)) >= minOppositeCoverage &&
		(contradicts(c.ruling, c.counterpart) || contradicts(c.counterpart, c.ruling))
}

// differsInCriterion holds for "The youngest starts" and "Whoever last saw the sea goes first", and for two different tiebreakers.
func (c *comparison) differsInCriterion() bool {
	sharedCues := c.ruling.Cues & c.counterpart.Cues
	choosesFirstPlayer := c.query.Cues.Has(analysis.AsksPerson) && c.query.Cues.Has(analysis.AsksSetup) && sharedCues.Has(analysis.StatesPerson)
	breaksTie := (c.query.Cues & sharedCues).Has(analysis.NamesTie)
	supportsCounterpart := func(hit retrieval.Hit) bool {
		return c.query.ComputeSupport(hit.Sentence, c.counterpart) >= minSameRuleSupport
	}
	return (choosesFirstPlayer || breaksTie) && c.computeMutualSupport(c.ruling, c.counterpart) < maxDifferentRuleSupport &&
		!slices.ContainsFunc(limitHits(c.hits, maxContenderCount), supportsCounterpart)
}

// isRevised holds where the rulebooks share their text word for word, except for the ruling.
func (c *comparison) isRevised() bool {
	isCopy := func(hit retrieval.Hit) bool {
		return c.ruling.ComputeOverlap(hit.Sentence) >= minCopyOverlap &&
			(!c.query.Cues.Has(analysis.AsksCount) || slices.Equal(c.listAnswerNumbers(c.ruling), c.listAnswerNumbers(hit.Sentence)))
	}
	return c.collection.AreRevisions(c.ruling.Rulebook(), c.counterpart.Rulebook()) && !slices.ContainsFunc(c.otherHits, isCopy)
}

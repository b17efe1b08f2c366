package retrieval

import (
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// maxPairDistance is the number of tokens within which two matches count as a pair.
const maxPairDistance = 4

// sentenceMatchFeatures measure how the words of the sentence itself match the question.
var sentenceMatchFeatures = features{
	{Name: "exactCoverage", Measure: measureLinkCoverage(linkExact)},
	{Name: "synonymCoverage", Measure: measureLinkCoverage(linkSynonym)},
	{Name: "relatedTermCoverage", Measure: measureLinkCoverage(linkRelated)},
	{Name: "weakLinkCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 {
			return (1 - a.strength) * scoring.Indicate(a.kind != linkNone && a.kind != linkVector)
		})
	}},
	{Name: "unweightedCoverage", Measure: func(c *candidate) float64 {
		return c.computeMean(func(term *QueryTerm) float64 { return term.factor }, getStrength)
	}},
	{Name: "phraseCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.term.isPhrase()) })
	}},
	{Name: "numberCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.term.HasNumber()) })
	}},
	{Name: "matchedRarity", Measure: func(c *candidate) float64 {
		sum := 0.0
		for _, a := range c.alignments {
			sum += a.strength * a.term.factor * a.term.rarity
		}
		return sum / 2
	}},
	{Name: "sentencePrecision", Measure: func(c *candidate) float64 { return c.query.computePrecision(c.terms) }},
	{Name: "bigramCoverage", Measure: measureBigramCoverage},
	{Name: "orderedPairCoverage", Measure: measureOrderedPairCoverage},
	{Name: "earlyMatch", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength / (1 + float64(a.position)/4) })
	}},
}

func getStrength(a alignment) float64 { return a.strength }

func getGameTermWeight(term *QueryTerm) float64 { return term.Weight * term.Keyness }

func measureLinkCoverage(kind linkKind) func(*candidate) float64 {
	return func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.kind == kind) })
	}
}

// measureBigramCoverage is the share of the question's adjacent word pairs that the sentence repeats.
func measureBigramCoverage(c *candidate) float64 {
	tokens, queryIDs := c.listTokens(), c.query.tokenIDs
	matchCount := 0.0
	for queryIndex := 1; queryIndex < len(queryIDs); queryIndex++ {
		for index := 1; index < len(tokens); index++ {
			first, second := tokens[index-1], tokens[index]
			if first.termID == queryIDs[queryIndex-1] && second.termID == queryIDs[queryIndex] &&
				(first.class != analysis.ClassStop || second.class != analysis.ClassStop) {
				matchCount++
				break
			}
		}
	}
	return divideOrZero(matchCount, float64(len(queryIDs)-1))
}

// measureOrderedPairCoverage is the share of the question's successive terms that the sentence has close together and in that order.
func measureOrderedPairCoverage(c *candidate) float64 {
	sum := 0.0
	for index := 1; index < len(c.alignments); index++ {
		first, second := c.alignments[index-1], c.alignments[index]
		if distance := second.position - first.position; distance > 0 && distance <= maxPairDistance {
			sum += first.strength * second.strength
		}
	}
	return divideOrZero(sum, float64(len(c.alignments)-1))
}

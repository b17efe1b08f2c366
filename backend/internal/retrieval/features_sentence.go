package retrieval

import (
	"math"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// sentenceMatchFeatures measure how the words of the sentence itself match the question.
var sentenceMatchFeatures = features{
	{Name: "exactCoverage", Measure: measureLinkCoverage(linkExact)},
	{Name: "synonymCoverage", Measure: measureLinkCoverage(linkSynonym)},
	{Name: "relatedTermCoverage", Measure: measureLinkCoverage(linkRelated)},
	{Name: "derivationCoverage", Measure: measureLinkCoverage(linkDerivation)},
	{Name: "nearVectorCoverage", Measure: measureLinkCoverage(linkVector)},
	{Name: "vectorSimilarity", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return max(a.strength, a.similarity) })
	}},
	{Name: "unweightedCoverage", Measure: func(c *candidate) float64 {
		return c.computeMean(func(term *QueryTerm) float64 { return term.factor }, getStrength)
	}},
	{Name: "gameTermCoverage", Measure: func(c *candidate) float64 { return c.computeMean(getGameTermWeight, getStrength) }},
	{Name: "phraseCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.term.isPhrase()) })
	}},
	{Name: "numberCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.term.HasNumber()) })
	}},
	{Name: "lightWordCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.term.Class == analysis.ClassLight) })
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
	{Name: "termProximity", Measure: measureTermProximity},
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

// measureTermProximity is high when terms that are near each other in the question are so in the sentence.
func measureTermProximity(c *candidate) float64 {
	sum, totalWeight := 0.0, 0.0
	for index, first := range c.alignments {
		for offset, second := range c.alignments[index+1:] {
			weight := math.Sqrt(first.term.Weight*second.term.Weight) / float64(offset+1)
			totalWeight += weight
			if distance := max(first.position-second.position, second.position-first.position); distance > 0 {
				sum += weight * first.strength * second.strength / math.Sqrt(float64(distance))
			}
		}
	}
	return divideOrZero(sum, totalWeight)
}

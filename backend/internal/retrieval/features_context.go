package retrieval

import (
	"math"

	"quibble/backend/internal/retrieval/scoring"
)

// recentSentenceCount is the number of earlier sentences of a section that must lack a term for it to be a new subject.
const recentSentenceCount = 8

// contextMatchFeatures measure how the text around the sentence matches the question.
// A feature whose name ends in "Gain" counts only what the sentence itself lacks.
var contextMatchFeatures = features{
	{Name: "previousSentenceGain", Measure: func(c *candidate) float64 { return c.computeNeighborGain(c.previous) }},
	{Name: "topicSentenceGain", Measure: func(c *candidate) float64 { return c.computeNeighborGain(c.Passage.Sentences[0]) }},
	{Name: "passageGain", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return float64(a.term.inPassage[c.Passage.id]) - a.strength })
	}},
	{Name: "sectionCoverage", Measure: func(c *candidate) float64 { return c.query.computeSectionCoverage(c.section) }},
	{Name: "headingGain", Measure: func(c *candidate) float64 { return c.computeHeadingGain(c.section.Heading) }},
	{Name: "parentHeadingGain", Measure: func(c *candidate) float64 { return c.computeHeadingGain(c.section.ParentHeading) }},
	{Name: "labelGain", Measure: func(c *candidate) float64 { return c.computeHeadingGain(c.label) }},
	{Name: "headingCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return float64(a.term.inHeading[c.section.Heading.id]) })
	}},
	{Name: "headingPrecision", Measure: func(c *candidate) float64 { return c.query.computePrecision(c.section.Heading.terms) }},
	{Name: "opensMatchingSection", Measure: measureMatchingSectionStart},
	{Name: "gameTermContextCoverage", Measure: func(c *candidate) float64 {
		return c.computeMean(getGameTermWeight, func(a alignment) float64 { return a.term.GetContextMatch(c.Sentence) })
	}},
	{Name: "nonLexiconContextCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 {
			return scoring.Indicate(!a.term.IsTableTalk) * a.term.GetContextMatch(c.Sentence)
		})
	}},
	{Name: "headingNamesUnaskedSubject", Measure: func(c *candidate) float64 {
		return max(c.query.findUnaskedRarity(c.section.Heading.terms, 0), c.query.findUnaskedRarity(c.label.terms, 0))
	}},
	{Name: "newSubjectCoverage", Measure: measureNewSubjectCoverage},
	{Name: "nearbyDensity", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 {
			var sum float32
			for _, match := range a.term.inSentence[max(0, c.ID-4):min(len(a.term.inSentence), c.ID+5)] {
				sum += match
			}
			return math.Sqrt(float64(sum) / 9)
		})
	}},
}

func measureMatchingSectionStart(c *candidate) float64 {
	return c.query.computePrecision(c.section.Heading.terms) / float64(1+c.ID-c.section.Passages[0].Sentences[0].ID)
}

func (c *candidate) computeNeighborGain(neighbor *Sentence) float64 {
	return c.computeCoverage(func(a alignment) float64 { return max(0, a.term.GetSentenceMatch(neighbor)-a.strength) })
}

func (c *candidate) computeHeadingGain(heading *Heading) float64 {
	return c.computeCoverage(func(a alignment) float64 { return max(0, float64(a.term.inHeading[heading.id])-a.strength) })
}

// measureNewSubjectCoverage is high for the sentence that introduces the question's terms, which usually states the general rule.
func measureNewSubjectCoverage(c *candidate) float64 {
	startID := max(c.ID-recentSentenceCount, c.section.Passages[0].Sentences[0].ID)
	return c.computeCoverage(func(a alignment) float64 {
		var recentMatch float32
		for _, match := range a.term.inSentence[startID:c.ID] {
			recentMatch = max(recentMatch, match)
		}
		return max(0, a.strength-float64(recentMatch))
	})
}

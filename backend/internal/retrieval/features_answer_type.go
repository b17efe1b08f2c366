package retrieval

import (
	"slices"

	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// answerTypeFeatures measure whether the sentence is the kind of statement that the question asks for.
var answerTypeFeatures = features{
	{Name: "countGetsNumber", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.query.Cues.Has(analysis.AsksCount) && c.hasNewNumber())
	}},
	{Name: "countGetsNumberOfSubject", Measure: measureCountedSubject},
	{Name: "countGetsLimit", Measure: measureCuePair(analysis.AsksCount, analysis.StatesLimit)},
	{Name: "countGetsCondition", Measure: measureCuePair(analysis.AsksCount, analysis.StatesCondition)},
	{Name: "proposedAmountGetsLimit", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.query.Cues.Has(analysis.AsksYesOrNo|analysis.AsksPermission) &&
			c.query.Cues.Has(analysis.NamesAmount) && c.Cues.Has(analysis.StatesLimit))
	}},
	{Name: "victoryGetsVictory", Measure: measureCuePair(analysis.AsksVictory, analysis.StatesVictory)},
	{Name: "optionGetsOption", Measure: measureCuePair(analysis.AsksOption, analysis.NamesOption)},
	{Name: "costGetsCost", Measure: measureCuePair(analysis.AsksCost, analysis.StatesCost)},
	{Name: "timeGetsTime", Measure: measureCuePair(analysis.AsksTime, analysis.StatesTime)},
	{Name: "personGetsPerson", Measure: measureCuePair(analysis.AsksPerson, analysis.StatesPerson)},
	{Name: "locationGetsLocation", Measure: measureCuePair(analysis.AsksLocation, analysis.StatesLocation)},
	{Name: "directionGetsDirection", Measure: measureCuePair(analysis.AsksDirection, analysis.StatesDirection)},
	{Name: "permissionGetsPermission", Measure: measureCuePair(analysis.AsksPermission, analysis.StatesPermission)},
	{Name: "permissionGetsNegation", Measure: measureCuePair(analysis.AsksPermission, analysis.StatesNegation)},
	{Name: "permissionGetsRestriction", Measure: measureCuePair(analysis.AsksPermission, analysis.StatesRestriction|analysis.StatesObligation)},
	{Name: "obligationGetsModal", Measure: measureCuePair(analysis.AsksObligation, analysis.StatesObligation|analysis.StatesPermission)},
	{Name: "consequenceGetsCondition", Measure: measureCuePair(analysis.AsksConsequence, analysis.StatesCondition)},
	{Name: "negationGetsNegation", Measure: measureCuePair(analysis.StatesNegation, analysis.StatesNegation)},
	{Name: "explanationGetsSectionStart", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.query.Cues.Has(analysis.AsksDefinition|analysis.AsksMethod)) * measureMatchingSectionStart(c)
	}},
	{Name: "setupGetsSetupSection", Measure: measureSectionTopic(analysis.AsksSetup, analysis.TitlesSetup)},
	{Name: "pointsGetScoringSection", Measure: measureSectionTopic(analysis.AsksPoints, analysis.TitlesScoring|analysis.TitlesEnd)},
}

func measureCuePair(questionCues, sentenceCues analysis.Cues) func(*candidate) float64 {
	return func(c *candidate) float64 {
		return scoring.Indicate(c.query.Cues.Has(questionCues) && c.Cues.Has(sentenceCues))
	}
}

func measureSectionTopic(questionCues, headingCues analysis.Cues) func(*candidate) float64 {
	return func(c *candidate) float64 {
		return scoring.Indicate(c.query.Cues.Has(questionCues) && c.section.HasCues(headingCues))
	}
}

// HasCues reports whether the section's heading or parent heading has any of cues.
func (s *Section) HasCues(cues analysis.Cues) bool {
	return (s.Heading.Cues | s.ParentHeading.Cues).Has(cues)
}

// hasNewNumber reports whether the sentence has a number that the question lacks. A lone "one" is usually a pronoun.
func (c *candidate) hasNewNumber() bool {
	return slices.ContainsFunc(c.quantities, func(quantity Quantity) bool {
		return quantity.Number != "1" || (quantity.SubjectMatch > 0 && c.query.Cues.Has(analysis.AsksPoints))
	})
}

// measureCountedSubject is high when "how many cards" meets "7 cards" or "7 action cards".
func measureCountedSubject(c *candidate) float64 {
	match := 0.0
	for _, quantity := range c.quantities {
		match = max(match, quantity.SubjectMatch)
	}
	return match * scoring.Indicate(c.query.Cues.Has(analysis.AsksCount))
}

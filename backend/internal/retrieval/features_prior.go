package retrieval

import (
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// priorFeatures measure how much the sentence looks like a rule of the standard game, whatever was asked.
var priorFeatures = features{
	{Name: "isFragment", Measure: func(c *candidate) float64 { return scoring.Indicate(c.WordCount < 5) }},
	{Name: "lacksFullStop", Measure: func(c *candidate) float64 { return scoring.Indicate(!strings.ContainsAny(c.Text, ".!")) }},
	{Name: "isQuestionOrIntroduction", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.IntroducesNext())
	}},
	{Name: "isCaption", Measure: measureKind(passage.KindCaption)},
	{Name: "isListItem", Measure: measureKind(passage.KindListItem)},
	{Name: "isTableRow", Measure: measureKind(passage.KindTableRow)},
	{Name: "opensPassage", Measure: func(c *candidate) float64 { return scoring.Indicate(c.OpensPassage()) }},
	{Name: "lateInRulebook", Measure: func(c *candidate) float64 {
		return divideOrZero(float64(c.Passage.Page), float64(c.Rulebook().Document.PageCount))
	}},
	{Name: "isExample", Measure: func(c *candidate) float64 { return scoring.Indicate(c.IsExample) }},
	{Name: "isAside", Measure: func(c *candidate) float64 { return scoring.Indicate(c.IsAside) }},
	{Name: "isAdvice", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.Cues.Has(analysis.MarksAdvice) || c.section.HasCues(analysis.MarksAdvice))
	}},
	{Name: "isCrossReference", Measure: measureCue(analysis.MarksReference)},
	{Name: "inUnaskedVariantSection", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.section.HasCues(analysis.MarksVariant) && !c.query.Cues.Has(analysis.MarksVariant))
	}},
	{Name: "namesUnaskedVariant", Measure: func(c *candidate) float64 {
		return scoring.Indicate(c.Cues.Has(analysis.MarksVariant) && !c.query.Cues.Has(analysis.MarksVariant))
	}},
	{Name: "statesPermission", Measure: measureCue(analysis.StatesPermission)},
	{Name: "statesObligation", Measure: measureCue(analysis.StatesObligation)},
	{Name: "statesEmphasis", Measure: measureCue(analysis.StatesEmphasis)},
	{Name: "tableTalkShare", Measure: measureTableTalkShare},
}

func measureKind(kind passage.Kind) func(*candidate) float64 {
	return func(c *candidate) float64 { return scoring.Indicate(c.Passage.Kind == kind) }
}

func measureCue(cues analysis.Cues) func(*candidate) float64 {
	return func(c *candidate) float64 { return scoring.Indicate(c.Cues.Has(cues)) }
}

// measureTableTalkShare is the share of the sentence's words that the lexicon has. It is low for story text.
func measureTableTalkShare(c *candidate) float64 {
	knownCount, wordCount := 1.0, 2.0
	for _, token := range c.listTokens() {
		if term := &c.query.collection.vocabulary.terms[token.termID]; term.isWord {
			knownCount += scoring.Indicate(term.isTableTalk || term.keyness > 0.4)
			wordCount++
		}
	}
	return knownCount / wordCount
}

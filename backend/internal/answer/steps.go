package answer

import (
	"slices"
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

// listSubsections returns the leading sections that are at or below heading.
func listSubsections(sections []*retrieval.Section, heading *retrieval.Heading) []*retrieval.Section {
	isInside := map[*retrieval.Heading]bool{heading: true}
	for index, section := range sections {
		if section.Rulebook != sections[0].Rulebook || (section.Heading != heading && !isInside[section.ParentHeading]) {
			return sections[:index]
		}
		isInside[section.Heading] = true
	}
	return sections
}

// listSteps returns the sentences of sections without captions, examples, variants and chatter such as "Welcome!".
func listSteps(sections []*retrieval.Section) []*retrieval.Sentence {
	var steps []*retrieval.Sentence
	for _, section := range sections {
		for _, block := range section.Passages {
			if block.Kind != passage.KindCaption && !section.HasCues(sidelineCues) {
				steps = append(steps, block.Sentences...)
			}
		}
	}
	return slices.DeleteFunc(steps, func(sentence *retrieval.Sentence) bool {
		statesRule := sentence.Cues.Has(analysis.StatesPermission | analysis.StatesObligation | analysis.StatesNegation | analysis.StatesCondition)
		return sentence.IsExample || (strings.HasSuffix(sentence.Text, "!") && !statesRule)
	})
}

// shortenSteps fits steps into maxWordCount. It keeps the values that query asks for, then the opening of each step.
func shortenSteps(steps []*retrieval.Sentence, query *retrieval.Query, maxWordCount int) []*retrieval.Sentence {
	depthBySentence := map[*retrieval.Sentence]int{}
	for _, sentence := range steps {
		hasValue := slices.ContainsFunc(query.ListQuantities(sentence), func(quantity retrieval.Quantity) bool { return quantity.SubjectMatch > 0 })
		if !hasValue {
			depthBySentence[sentence] = 1 + sentence.ID - sentence.Passage.Sentences[0].ID
		}
	}
	slices.SortStableFunc(steps, func(left, right *retrieval.Sentence) int { return depthBySentence[left] - depthBySentence[right] })
	wordCount := 0
	for index, sentence := range steps {
		if wordCount += sentence.WordCount; wordCount > maxWordCount {
			return sortByPosition(steps[:index])
		}
	}
	return sortByPosition(steps)
}

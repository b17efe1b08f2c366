package answer

import (
	"math"
	"slices"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	overviewTopics = analysis.TitlesSetup | analysis.TitlesTurn | analysis.TitlesScoring
	detailCues     = analysis.AsksCount | analysis.AsksTime | analysis.AsksPerson | analysis.AsksLocation | analysis.AsksObligation
	sidelineCues   = analysis.MarksVariant | analysis.MarksExample | analysis.MarksAdvice | analysis.MarksCredits

	minOverviewWordCount = 12
	maxOverviewWordCount = 350
	// typicalOverviewWordCount is the length beyond which a section is no more likely to be the main one on its topic.
	typicalOverviewWordCount = 100
	// minHeadingFocus is the share of a heading's content words that must name the topic.
	minHeadingFocus = 0.5
)

// findOverview returns the steps of the section that a question such as "How do we set up?" asks for as a whole.
// It returns nil if query asks for a detail, or no section is on its topic.
func findOverview(collection *retrieval.Collection, query *retrieval.Query) []*retrieval.Sentence {
	topic := query.Cues & overviewTopics
	isDetail := func(term *retrieval.QueryTerm) bool {
		return term.Class != analysis.ClassLight && !term.Cues.Has(topic)
	}
	if topic == 0 || !query.Cues.Has(analysis.AsksProcedure) || query.Cues.Has(detailCues) || slices.ContainsFunc(query.Terms, isDetail) {
		return nil
	}

	var best []*retrieval.Sentence
	bestScore := 0.0
	for index, section := range collection.Sections {
		for _, heading := range []*retrieval.Heading{section.ParentHeading, section.Heading} {
			if !heading.Cues.Has(topic) || section.HasCues(sidelineCues) {
				continue
			}
			focus := computeHeadingFocus(collection, heading, topic)
			if focus < minHeadingFocus {
				continue
			}
			steps := listSteps(listSubsections(collection.Sections[index:], heading))
			wordCount := countWords(steps)
			if score := focus * math.Log(float64(min(wordCount, typicalOverviewWordCount))); wordCount >= minOverviewWordCount && score > bestScore {
				best, bestScore = steps, score
			}
		}
	}
	return shortenSteps(best)
}

// computeHeadingFocus is 1 for "Game setup" and lower for "Scoring a road".
func computeHeadingFocus(collection *retrieval.Collection, heading *retrieval.Heading, topic analysis.Cues) float64 {
	analyzed := collection.AnalyzeQuestion(heading.Text)
	topicWordCount, otherWordCount := 0.0, 0.0
	for index, token := range analyzed.Tokens {
		if analyzed.GetTokenCues(index).Has(topic) {
			topicWordCount++
		} else if token.Class == analysis.ClassContent {
			otherWordCount++
		}
	}
	return topicWordCount / (topicWordCount + otherWordCount)
}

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

// listSteps returns the sentences of sections without captions, examples and variants.
func listSteps(sections []*retrieval.Section) []*retrieval.Sentence {
	var steps []*retrieval.Sentence
	for _, section := range sections {
		for _, block := range section.Passages {
			if block.Kind != passage.KindCaption && !section.HasCues(sidelineCues) {
				steps = append(steps, block.Sentences...)
			}
		}
	}
	return slices.DeleteFunc(steps, func(sentence *retrieval.Sentence) bool { return sentence.IsExample })
}

// shortenSteps fits steps into maxOverviewWordCount. It drops the later sentences of each step before any whole step.
func shortenSteps(steps []*retrieval.Sentence) []*retrieval.Sentence {
	getDepth := func(sentence *retrieval.Sentence) int { return sentence.ID - sentence.Passage.Sentences[0].ID }
	slices.SortStableFunc(steps, func(left, right *retrieval.Sentence) int { return getDepth(left) - getDepth(right) })
	wordCount := 0
	for index, sentence := range steps {
		if wordCount += sentence.WordCount; wordCount > maxOverviewWordCount {
			return sortByPosition(steps[:index])
		}
	}
	return sortByPosition(steps)
}

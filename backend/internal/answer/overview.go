package answer

import (
	"cmp"
	"math"
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	detailCues   = analysis.AsksCount | analysis.AsksTime | analysis.AsksPerson | analysis.AsksLocation | analysis.AsksObligation
	sidelineCues = analysis.MarksVariant | analysis.MarksExample | analysis.MarksAdvice | analysis.MarksCredits

	// maxChapterCount bounds the work on a rulebook with very many headings.
	maxChapterCount      = 40
	minOverviewWordCount = 12
	// typicalOverviewWordCount is the length beyond which a section is no more likely to be the main one on its topic.
	typicalOverviewWordCount = 60
	// minHeadingFocus is the share of a heading's content words that must name the topic.
	minHeadingFocus = 0.3
)

// overviewTopic is a subject that players ask about as a whole.
type overviewTopic struct {
	cue          analysis.Cues
	maxWordCount int
	// isScattered is true if a rulebook usually has several sections on the topic, which all belong in the answer.
	isScattered bool
}

var overviewTopics = []overviewTopic{
	{cue: analysis.TitlesSetup, maxWordCount: 350},
	{cue: analysis.TitlesScoring, maxWordCount: 250, isScattered: true},
	{cue: analysis.TitlesTurn, maxWordCount: 170},
}

// chapter is the steps under a heading and its subheadings.
type chapter struct {
	steps []*retrieval.Sentence
	score float64
}

// findOverview returns the steps of the section that a question such as "How do we set up?" asks for as a whole.
// It returns nil if the question asks for a detail, or no section is on its topic.
func (f Finding) findOverview() []*retrieval.Sentence {
	index := slices.IndexFunc(overviewTopics, func(topic overviewTopic) bool { return topic.isAskedBy(f.Query) })
	if index < 0 {
		return nil
	}
	topic := overviewTopics[index]
	chapters := f.listChapters(topic)
	if len(chapters) == 0 {
		return nil
	}
	steps := slices.MaxFunc(chapters, func(left, right chapter) int { return cmp.Compare(left.score, right.score) }).steps
	for _, other := range chapters {
		if topic.isScattered && other.steps[0].Rulebook() == steps[0].Rulebook() {
			steps = append(steps, other.steps...)
		}
	}
	return shortenSteps(slices.Compact(sortByPosition(steps)), f.Query, topic.maxWordCount)
}

// listChapters returns the chapters on topic in reading order.
func (f Finding) listChapters(topic overviewTopic) []chapter {
	var chapters []chapter
	var previousHeadings []*retrieval.Heading
	for index, section := range f.collection.Sections {
		headings := []*retrieval.Heading{section.ParentHeading, section.Heading}
		for _, heading := range headings {
			if !heading.Cues.Has(topic.cue) || section.HasCues(sidelineCues) || slices.Contains(previousHeadings, heading) {
				continue
			}
			steps := listSteps(listSubsections(f.collection.Sections[index:], heading))
			if score := f.scoreChapter(topic, heading, steps); score > 0 {
				chapters = append(chapters, chapter{steps: steps, score: score})
			}
		}
		if len(chapters) >= maxChapterCount {
			break
		}
		previousHeadings = headings
	}
	return chapters
}

func (t overviewTopic) isAskedBy(query *retrieval.Query) bool {
	isDetail := func(term *retrieval.QueryTerm) bool {
		return term.Class != analysis.ClassLight && !term.Cues.Has(t.cue)
	}
	return query.Cues.Has(t.cue) && query.Cues.Has(analysis.AsksProcedure) && !query.Cues.Has(detailCues) &&
		!slices.ContainsFunc(query.Terms, isDetail)
}

// scoreChapter is 0 unless heading is about the topic, and highest for the section that the ranking favors too.
func (f Finding) scoreChapter(topic overviewTopic, heading *retrieval.Heading, steps []*retrieval.Sentence) float64 {
	focus, wordCount := topic.computeHeadingFocus(f.collection, heading), countWords(steps)
	if focus < minHeadingFocus || wordCount < minOverviewWordCount {
		return 0
	}
	headingMatch := 0.0
	for _, term := range f.Query.Terms {
		headingMatch = max(headingMatch, term.GetHeadingMatch(heading))
	}
	// A long section collects probability merely by being long.
	probability := sumProbabilities(f.Hits, steps) * math.Sqrt(min(1, float64(topic.maxWordCount)/float64(wordCount)))
	// Variants and reference pages come after the standard rules, and a short document is rarely the main one.
	pageCount := float64(max(1, steps[0].Rulebook().Document.PageCount))
	prominence := 1 - float64(steps[0].Passage.Page-1)/pageCount + pageCount/float64(max(1, f.collection.PageCount()))
	return (focus + headingMatch/2 + probability + prominence/2) * math.Sqrt(min(1, float64(wordCount)/typicalOverviewWordCount))
}

// computeHeadingFocus is 1 for "Game setup" and lower for "Scoring a road".
func (t overviewTopic) computeHeadingFocus(collection *retrieval.Collection, heading *retrieval.Heading) float64 {
	analyzed := collection.AnalyzeQuestion(heading.Text)
	topicWordCount, otherWordCount := 0.0, 0.0
	for index, token := range analyzed.Tokens {
		if analyzed.GetTokenCues(index).Has(t.cue) {
			topicWordCount++
		} else if token.Class == analysis.ClassContent {
			otherWordCount++
		}
	}
	return topicWordCount / (topicWordCount + otherWordCount)
}

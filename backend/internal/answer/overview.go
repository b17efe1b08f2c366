package answer

import (
	"cmp"
	"math"
	"slices"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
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
	// statementScore is what a sentence that states the topic adds to a chapter's score. A heading adds up to 1.
	statementScore = 0.9
	// openingSentenceCount is the number of a section's first sentences in which it outlines a turn.
	openingSentenceCount = 5
)

// overviewTopic is a subject that players ask about as a whole.
type overviewTopic struct {
	cue          analysis.Cues
	maxWordCount int
	// isScattered is true if a rulebook usually has several sections on the topic, which all belong in the answer.
	isScattered bool
	// isStatedBy reports whether a sentence shows that its section is on the topic, whatever its heading says.
	isStatedBy func(*retrieval.Sentence) bool
}

var overviewTopics = []overviewTopic{
	{cue: analysis.TitlesSetup, maxWordCount: 350, isStatedBy: func(*retrieval.Sentence) bool { return false }},
	{cue: analysis.TitlesScoring, maxWordCount: 250, isScattered: true, isStatedBy: func(sentence *retrieval.Sentence) bool {
		return sentence.Cues.Has(analysis.StatesPoints) && sentence.Passage.Section.Heading.Cues.Has(analysis.TitlesEnd)
	}},
	{cue: analysis.TitlesTurn, maxWordCount: 170, isStatedBy: func(sentence *retrieval.Sentence) bool {
		return sentence.Cues.Has(analysis.StatesTurnOutline) && sentence.ID-sentence.Passage.Section.Passages[0].Sentences[0].ID < openingSentenceCount
	}},
}

// chapter is the steps under a heading and its subheadings.
type chapter struct {
	steps []*retrieval.Sentence
	score float64
	// isTitled reports whether the heading names the topic.
	isTitled bool
}

// findOverview returns the steps of the section that a question such as "How do we set up?" asks for as a whole.
// isAsked is false for a question about a detail, and steps is nil if no section is on the topic.
func (f Finding) findOverview() (steps []*retrieval.Sentence, isAsked bool) {
	index := slices.IndexFunc(overviewTopics, func(topic overviewTopic) bool { return topic.isAskedBy(f.Query) })
	if index < 0 {
		return nil, false
	}
	topic := overviewTopics[index]
	chapters := f.listChapters(topic)
	if len(chapters) == 0 {
		return nil, true
	}
	isMerged := topic.isScattered && slices.ContainsFunc(chapters, func(other chapter) bool { return other.isTitled })
	if isMerged {
		chapters = slices.DeleteFunc(chapters, func(other chapter) bool { return !other.isTitled })
	}
	steps = slices.MaxFunc(chapters, func(left, right chapter) int { return cmp.Compare(left.score, right.score) }).steps
	for _, other := range chapters {
		if isMerged && other.steps[0].Rulebook() == steps[0].Rulebook() {
			steps = append(steps, other.steps...)
		}
	}
	return shortenSteps(slices.Compact(sortByPosition(steps)), f.Query, topic.maxWordCount), true
}

// listChapters returns the chapters on topic in reading order.
func (f Finding) listChapters(topic overviewTopic) []chapter {
	var chapters []chapter
	var previousHeadings []*retrieval.Heading
	for index, section := range f.collection.Sections {
		headings := []*retrieval.Heading{section.ParentHeading, section.Heading}
		for _, heading := range headings {
			isOnTopic := heading.Cues.Has(topic.cue) || (heading == section.Heading && heading.Text != "" && topic.isStatedIn(section))
			if !isOnTopic || section.HasCues(sidelineCues) || slices.Contains(previousHeadings, heading) {
				continue
			}
			steps := listSteps(listSubsections(f.collection.Sections[index:], heading))
			if score := f.scoreChapter(topic, heading, steps); score > 0 {
				chapters = append(chapters, chapter{steps: steps, score: score, isTitled: heading.Cues.Has(topic.cue)})
			}
		}
		if len(chapters) >= maxChapterCount {
			break
		}
		previousHeadings = headings
	}
	return chapters
}

func (t overviewTopic) isStatedIn(section *retrieval.Section) bool {
	return slices.ContainsFunc(section.Passages, func(block *retrieval.Passage) bool { return slices.ContainsFunc(block.Sentences, t.isStatedBy) })
}

func (t overviewTopic) isAskedBy(query *retrieval.Query) bool {
	isDetail := func(term *retrieval.QueryTerm) bool {
		return term.Class != analysis.ClassLight && !term.Cues.Has(t.cue)
	}
	return query.Cues.Has(t.cue) && query.Cues.Has(analysis.AsksProcedure) && !query.Cues.Has(detailCues) &&
		!slices.ContainsFunc(query.Terms, isDetail)
}

// scoreChapter is 0 unless heading or steps are about the topic, and highest for the section that the ranking favors too.
func (f Finding) scoreChapter(topic overviewTopic, heading *retrieval.Heading, steps []*retrieval.Sentence) float64 {
	focus, wordCount := topic.computeHeadingFocus(f.collection, heading), countWords(steps)
	isStated := slices.ContainsFunc(steps, topic.isStatedBy)
	if (focus < minHeadingFocus && !isStated) || wordCount < minOverviewWordCount {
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
	return (focus*(focus+headingMatch/2) + statementScore*scoring.Indicate(isStated) + probability + prominence/2) * math.Sqrt(min(1, float64(wordCount)/typicalOverviewWordCount))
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
	return topicWordCount / max(1, topicWordCount+otherWordCount)
}

package answer

import (
	"strings"

	"quibble/backend/internal/passage"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

const (
	// maxLeadInWordCount is the length of the longest earlier sentence that is quoted only to make a later one clear.
	maxLeadInWordCount = 35
	// maxListWordCount bounds the items that are quoted after a sentence that introduces them.
	maxListWordCount = 80
	// maxBriefWordCount is the length up to which a ruling and the sentence after it are read at a glance.
	maxBriefWordCount = 32
)

// completeStatement returns sentence and the sentences without which a reader would misunderstand it, in reading order.
func completeStatement(collection *retrieval.Collection, sentence *retrieval.Sentence) []*retrieval.Sentence {
	statement := []*retrieval.Sentence{sentence}
	previous := collection.GetNeighbor(sentence, -1)
	if previous != nil && previous.WordCount <= maxLeadInWordCount && dependsOnPrevious(sentence, previous) {
		statement = []*retrieval.Sentence{previous, sentence}
	}
	if sentence.IntroducesNext() {
		statement = append(statement, listIntroducedSentences(collection, sentence)...)
	}
	return statement
}

// completeRuling returns the statement of ruling. The next sentence of its passage follows if it fits into maxWordCount,
// and either qualifies the ruling ("However, ...") or leaves the answer brief.
func completeRuling(collection *retrieval.Collection, ruling *retrieval.Sentence, maxWordCount int) []*retrieval.Sentence {
	statement := completeStatement(collection, ruling)
	next := collection.GetNeighbor(ruling, 1)
	if next == nil || next.Passage != ruling.Passage || next.IsExample || next.IntroducesNext() || ruling.IntroducesNext() {
		return statement
	}
	wordCount := countWords(statement) + next.WordCount
	qualifiesRuling := next.Cues.Has(analysis.ContinuesPrevious) && next.WordCount <= maxLeadInWordCount
	if wordCount <= maxWordCount && (qualifiesRuling || wordCount <= maxBriefWordCount) {
		return append(statement, next)
	}
	return statement
}

func dependsOnPrevious(sentence, previous *retrieval.Sentence) bool {
	if previous.Passage.Kind == passage.KindCaption {
		return false
	}
	return strings.HasSuffix(previous.Text, "?") || (previous.Passage == sentence.Passage && sentence.Cues.Has(analysis.ContinuesPrevious))
}

// listIntroducedSentences returns the sentence after introduction and, if that opens a list, the opening of each item.
func listIntroducedSentences(collection *retrieval.Collection, introduction *retrieval.Sentence) []*retrieval.Sentence {
	first := collection.GetNeighbor(introduction, 1)
	if first == nil {
		return nil
	}
	sentences := []*retrieval.Sentence{first}
	if !first.Passage.IsItem() {
		return sentences
	}
	for next := collection.GetNeighbor(first, 1); next != nil && next.Passage.IsItem(); next = collection.GetNeighbor(next, 1) {
		if !next.OpensPassage() {
			continue
		}
		if countWords(sentences)+next.WordCount > maxListWordCount {
			break
		}
		sentences = append(sentences, next)
	}
	return sentences
}

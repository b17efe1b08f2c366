package answer

import (
	"slices"
	"strings"
	"unicode/utf8"

	"quibble/backend/internal/retrieval"
)

const (
	omissionMark = " … "
	// maxMarkerLength admits "•" and "12.", and leaves out rule numbers such as "702.19b".
	maxMarkerLength = 3
)

// excerpt is a paragraph of an answer: sentences from one place in a rulebook, in reading order.
type excerpt struct {
	// title says what the sentences are about or where they are from. It may be empty.
	title     string
	sentences []*retrieval.Sentence
}

// groupExcerpts joins the sentences that are adjacent or share a passage. Excerpts keep the order of sentences,
// and the first sentence opens the first excerpt.
func groupExcerpts(sentences []*retrieval.Sentence) []excerpt {
	var excerpts []excerpt
	var previous *retrieval.Sentence
	for _, sentence := range sortByPosition(sentences) {
		if previous == nil || sentence == sentences[0] || !isSamePlace(previous, sentence) {
			excerpts = append(excerpts, excerpt{})
		}
		last := &excerpts[len(excerpts)-1]
		last.sentences = append(last.sentences, sentence)
		previous = sentence
	}
	slices.SortFunc(excerpts, func(left, right excerpt) int {
		return slices.IndexFunc(sentences, left.containsSentence) - slices.IndexFunc(sentences, right.containsSentence)
	})
	return excerpts
}

func isSamePlace(earlier, later *retrieval.Sentence) bool {
	return earlier.Passage == later.Passage || (later.ID == earlier.ID+1 && earlier.Passage.Section == later.Passage.Section)
}

func (e excerpt) containsSentence(sentence *retrieval.Sentence) bool {
	return slices.Contains(e.sentences, sentence)
}

// formatPrefix returns the title, list marker and spacing that precede the sentence at index.
func (e excerpt) formatPrefix(index int) string {
	sentence := e.sentences[index]
	marker := ""
	spansPassages := e.sentences[0].Passage != e.sentences[len(e.sentences)-1].Passage
	if length := utf8.RuneCountInString(sentence.Passage.Marker); spansPassages && sentence.OpensPassage() && length > 0 && length <= maxMarkerLength {
		marker = sentence.Passage.Marker + " "
	}
	switch {
	case index == 0 && e.title == "":
		return marker
	case index == 0 && spansPassages:
		return e.title + ":\n" + marker
	case index == 0:
		return e.title + ": "
	case sentence.Passage != e.sentences[index-1].Passage:
		return "\n" + marker
	case sentence.ID != e.sentences[index-1].ID+1:
		return omissionMark
	default:
		return " "
	}
}

// buildSource cites sentences, which are on one page. The first of them names the section.
func buildSource(sentences []*retrieval.Sentence) Source {
	rulebook, first := sentences[0].Rulebook(), sentences[0].Passage
	source := Source{
		RulebookID:    rulebook.ID,
		RulebookTitle: rulebook.Title,
		Language:      rulebook.Document.Language,
		Page:          first.Page,
		PageCount:     rulebook.Document.PageCount,
		Section:       first.Section.Heading.Text,
	}
	quoted := excerpt{sentences: sortByPosition(sentences)}
	var text strings.Builder
	for index, sentence := range quoted.sentences {
		text.WriteString(quoted.formatPrefix(index) + sentence.Text)
		source.Rects = append(source.Rects, sentence.Rects...)
	}
	source.Excerpt = text.String()
	return source
}

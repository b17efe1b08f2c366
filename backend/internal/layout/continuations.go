package layout

import (
	"slices"
	"strings"

	"quibble/backend/internal/passage"
)

// maxContinuationDistance is how many paragraphs can interrupt a sentence, captions not counted.
const maxContinuationDistance = 4

// joinContinuations merges the parts of a paragraph that a figure, a column break or a page break divides.
func joinContinuations(paragraphs []*paragraph) []*paragraph {
	var joined, bodyParagraphs []*paragraph
	for _, current := range paragraphs {
		if unfinished := findUnfinished(bodyParagraphs, current); unfinished != nil {
			unfinished.lines = append(unfinished.lines, current.lines...)
			continue
		}
		joined = append(joined, current)
		if current.kind != passage.KindCaption {
			bodyParagraphs = append(bodyParagraphs, current)
		}
	}
	return joined
}

// findUnfinished returns the paragraph at the end of earlier whose last sentence current completes, or nil.
func findUnfinished(earlier []*paragraph, current *paragraph) *paragraph {
	if current.kind != passage.KindParagraph {
		return nil
	}
	firstLine := current.lines[0]
	recent := earlier[max(len(earlier)-maxContinuationDistance, 0):]
	for index, candidate := range slices.Backward(recent) {
		lastLine := candidate.lastLine()
		isProse := candidate.kind == passage.KindParagraph || candidate.kind == passage.KindListItem
		if !isProse || endsSentence(lastLine.text) || candidate.wordCount < 4 ||
			!haveSimilarSize(lastLine.font, firstLine.font) || firstLine.pageNumber > lastLine.pageNumber+1 {
			continue
		}
		if startsWithLowercase(firstLine.text) {
			return candidate
		}
		// A capitalized word continues a sentence only after a full line at the end of a column.
		startsColumn := firstLine.pageNumber > lastLine.pageNumber || firstLine.box.Top < lastLine.box.Top
		isFullLine := len(lastLine.words) > maxLabelWordCount-2 && lastLine.box.Right > candidate.box.Right-0.2*candidate.box.Width()
		if index == len(recent)-1 && startsColumn && isFullLine && !strings.HasSuffix(lastLine.text, ")") &&
			firstLine.usesFont(lastLine.font) && (firstLine.pageNumber > lastLine.pageNumber || current.follows(candidate)) {
			return candidate
		}
	}
	return nil
}

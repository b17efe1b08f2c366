package layout

import (
	"regexp"
	"slices"
	"strings"

	"quibble/backend/internal/passage"
)

const (
	// kindHeading marks a paragraph that names a section instead of becoming a passage.
	kindHeading passage.Kind = "heading"
	// maxLabelWordCount is the length of the longest figure label.
	maxLabelWordCount = 6
	// maxContinuationDistance is how many paragraphs can interrupt a sentence, captions not counted.
	maxContinuationDistance = 4
)

// nonRuleText matches a table of contents entry and a copyright notice.
var nonRuleText = regexp.MustCompile(`(\. ?){5,}|©`)

type paragraph struct {
	lines []*line
	// text, box, font and wordCount describe the lines in the paragraph's first column.
	text      string
	box       Box
	font      Font
	wordCount int
	kind      passage.Kind
}

func newParagraph(lines []*line) *paragraph {
	created := &paragraph{lines: lines, box: lines[0].box}
	var histogram fontHistogram
	texts := make([]string, len(lines))
	for index, current := range lines {
		texts[index] = current.text
		created.box = created.box.Union(current.box)
		created.wordCount += len(current.words)
		histogram.add(Word{Text: current.text, Font: current.font})
	}
	created.text, created.font = strings.Join(texts, " "), histogram.mode
	return created
}

func (p *paragraph) lastLine() *line { return p.lines[len(p.lines)-1] }

// follows reports whether p comes directly after previous in content order.
func (p *paragraph) follows(previous *paragraph) bool {
	return p.lines[0].contentIndex == previous.lastLine().contentIndex+1
}

// classifyParagraphs sets the kind of each of a page's paragraphs.
func classifyParagraphs(paragraphs []*paragraph, bodyFont Font) {
	for index, current := range paragraphs {
		current.kind = classifyText(current, bodyFont)
		// A short line in the flow of the body, such as an item of a list without bullets, is no label.
		if current.kind == passage.KindCaption && index > 0 && continuesBody(paragraphs[index-1], current) {
			current.kind = passage.KindParagraph
		}
	}
	markHeadings(paragraphs, bodyFont)
}

func classifyText(candidate *paragraph, bodyFont Font) passage.Kind {
	isSentence := endsSentence(candidate.text)
	switch {
	case isNonRuleText(candidate.text),
		candidate.font.Size < 0.6*bodyFont.Size,
		candidate.font.Size < 0.8*bodyFont.Size && (isUppercase(candidate.text) || candidate.wordCount <= maxLabelWordCount):
		return passage.KindCaption
	case candidate.lines[0].isTableRow:
		return passage.KindTableRow
	case candidate.lines[0].hasMarker():
		return passage.KindListItem
	case !isSentence && candidate.wordCount <= maxLabelWordCount:
		return passage.KindCaption
	default:
		return passage.KindParagraph
	}
}

func isNonRuleText(text string) bool { return nonRuleText.MatchString(text) }

func continuesBody(previous, current *paragraph) bool {
	gap := (current.box.Top - previous.box.Bottom) / current.font.Size
	return previous.kind != passage.KindCaption && current.follows(previous) && gap > -0.5 && gap < 1.5 &&
		current.box.sharesColumn(previous.box) && haveSimilarSize(previous.font, current.font) && !isNonRuleText(current.text)
}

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
			firstLine.usesFont(lastLine.font.Name) && (firstLine.pageNumber > lastLine.pageNumber || current.follows(candidate)) {
			return candidate
		}
	}
	return nil
}

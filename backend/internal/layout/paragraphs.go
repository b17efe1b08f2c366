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
	// maxCaptionWordCount is the length of the longest caption in sentences.
	maxCaptionWordCount = 30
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
	// titled is the paragraph directly below a heading.
	titled *paragraph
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
	var pageFonts fontHistogram
	for _, current := range paragraphs {
		pageFonts.add(Word{Text: current.text, Font: current.font})
	}
	for index, current := range paragraphs {
		current.kind = classifyText(current, bodyFont)
		switch {
		case isCovered(current, paragraphs):
			current.kind = passage.KindCaption
		case current.kind == passage.KindCaption && index > 0 && continuesBody(paragraphs[index-1], current):
			current.kind = passage.KindParagraph
		case current.kind == passage.KindParagraph && isFigureCaption(current, paragraphs, min(bodyFont.Size, pageFonts.mode.Size)):
			current.kind = passage.KindCaption
		}
	}
	markHeadings(paragraphs, bodyFont)
}

// isCovered reports whether a longer text is printed over candidate, which must then be hidden by a clipping path.
func isCovered(candidate *paragraph, paragraphs []*paragraph) bool {
	overlapsCandidate := func(other *line) bool {
		overlap := min(other.box.Right, candidate.box.Right) - max(other.box.Left, candidate.box.Left)
		return overlap > candidate.box.Width()/2 && other.box.SharesRow(candidate.lines[0].box) && other.box.sharesColumn(candidate.lines[0].box)
	}
	return candidate.wordCount <= maxCaptionWordCount && slices.ContainsFunc(paragraphs, func(other *paragraph) bool {
		return other.wordCount > candidate.wordCount && other.font.Name != candidate.font.Name && slices.ContainsFunc(other.lines, overlapsCandidate)
	})
}

// isFigureCaption reports whether candidate is a short text in small type that stands apart from all others.
func isFigureCaption(candidate *paragraph, paragraphs []*paragraph, bodySize float32) bool {
	isSmall := candidate.font.Size < 0.87*bodySize || candidate.font.IsItalic && candidate.font.Size < 0.96*bodySize
	return isSmall && candidate.wordCount <= maxCaptionWordCount && !asideLabel.MatchString(candidate.lines[0].words[0].Text) &&
		!slices.ContainsFunc(paragraphs, func(other *paragraph) bool { return isDirectlyBelow(other, candidate) && candidate.follows(other) })
}

func isDirectlyBelow(upper, lower *paragraph) bool {
	gap := (lower.box.Top - upper.box.Bottom) / lower.font.Size
	return gap > -0.5 && gap < 1.5 && lower.box.sharesColumn(upper.box)
}

func classifyText(candidate *paragraph, bodyFont Font) passage.Kind {
	// The first line of a paragraph can be alone at the foot of a column.
	isSentence := endsSentence(candidate.text) || candidate.font == bodyFont && len(candidate.lines[0].words) > minColumnWordCount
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

// continuesBody reports whether the short text current is in the flow of the body, like an item of a list without bullets.
func continuesBody(previous, current *paragraph) bool {
	return previous.kind != passage.KindCaption && current.follows(previous) && isDirectlyBelow(previous, current) &&
		haveSimilarSize(previous.font, current.font) && !isNonRuleText(current.text)
}

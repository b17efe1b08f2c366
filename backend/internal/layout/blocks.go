package layout

import (
	"slices"
	"strings"
)

const (
	// maxLinePitch is the largest distance between two baselines of one paragraph.
	maxLinePitch = 1.85
	// minParagraphSpacing is the least extra space that separates two paragraphs.
	minParagraphSpacing = 0.17
)

// block is a vertical run of lines of one size in one column.
type block []*line

// buildBlocks appends each of lines to the most recent block that ends directly above it.
func buildBlocks(lines []*line) []block {
	var blocks []block
	for _, current := range lines {
		index := len(blocks) - 1
		for index >= 0 && !isNextInBlock(blocks[index][len(blocks[index])-1], current) {
			index--
		}
		if index < 0 {
			blocks = append(blocks, block{current})
		} else {
			blocks[index] = append(blocks[index], current)
		}
	}
	return blocks
}

func getPitch(upper, lower *line) float32 {
	return (lower.box.Bottom - upper.box.Bottom) / max(upper.font.Size, lower.font.Size)
}

func isNextInBlock(upper, lower *line) bool {
	pitch := getPitch(upper, lower)
	if pitch < 0.5 || pitch > 1.4*maxLinePitch || !upper.box.sharesColumn(lower.box) {
		return false
	}
	if lower.contentIndex == upper.contentIndex+1 {
		isSameSize := haveSimilarSize(upper.font, lower.font)
		// A sentence in progress tolerates double spacing or a change of size.
		return pitch <= maxLinePitch && isSameSize || isMidSentence(upper, lower) && (pitch <= maxLinePitch || isSameSize) &&
			haveSimilarSize(upper.words[len(upper.words)-1].Font, lower.words[0].Font)
	}
	isAligned := getDistance(upper.box.Left, lower.box.Left) < 2*lower.font.Size ||
		getDistance(upper.box.centerX(), lower.box.centerX()) < lower.font.Size
	return pitch <= maxLinePitch && isAligned && haveSimilarSize(upper.font, lower.font)
}

func isMidSentence(upper, lower *line) bool {
	return !endsSentence(upper.text) && startsWithLowercase(lower.text) && !lower.hasMarker()
}

// splitBlock divides lines into paragraphs.
func splitBlock(lines block, bodyFont Font) []*paragraph {
	var paragraphs []*paragraph
	usualPitch := lines.getUsualPitch()
	start := 0
	for index := 1; index <= len(lines); index++ {
		if index == len(lines) || lines.startsParagraph(index, start, usualPitch, bodyFont) {
			paragraphs = append(paragraphs, newParagraph(slices.Clip(lines[start:index])))
			start = index
		}
	}
	return paragraphs
}

// getUsualPitch returns the lower quartile of the pitches, which excludes the space between paragraphs.
func (b block) getUsualPitch() float32 {
	if len(b) < 2 {
		return 0
	}
	pitches := make([]float32, len(b)-1)
	for index := range pitches {
		pitches[index] = getPitch(b[index], b[index+1])
	}
	slices.Sort(pitches)
	return pitches[len(pitches)/4]
}

// startsParagraph reports whether the line at index ends the paragraph that began at start.
func (b block) startsParagraph(index, start int, usualPitch float32, bodyFont Font) bool {
	previous, current := b[index-1], b[index]
	switch {
	case current.isTableRow:
		return previous.isTableRow || !isMidSentence(previous, current)
	case isMidSentence(previous, current), index-start == 1 && endsWithAny(previous.text, ":") && asideLabel.MatchString(previous.text) && !current.hasMarker():
		return false
	case getPitch(previous, current) > usualPitch+minParagraphSpacing || previous.isTableRow:
		return true
	case current.hasMarker():
		return b.startsListItem(index, start)
	case endsSentence(previous.text):
		isIndented := current.box.Left > previous.box.Left+0.6*current.font.Size && !previous.hasMarker()
		leavesListItem := b[start].hasMarker() && current.box.Left < previous.box.Left-0.4*current.font.Size
		return isIndented || leavesListItem || b.endsEarly(index-1) || changesFont(previous, current) ||
			strings.Contains(current.text, ":") && findRunInHeading(newParagraph(b[index:index+1])) != ""
	case endsWithAny(previous.text, ",-/–—&"):
		return false
	default:
		startsWithTitle := b.endsEarly(index-1) && changesFont(previous, current) && !endsWithAny(current.text, ".")
		return startsWithTitle || b.endsTitle(index-1, start, bodyFont)
	}
}

// startsListItem tells a list marker from a dash or number that a sentence wraps to the line at index, as in "see step / 3. Then".
func (b block) startsListItem(index, start int) bool {
	previous, current := b[index-1], b[index]
	isBullet := strings.ContainsAny(current.words[0].Text, bulletCharacters)
	isNextItem := b[start].hasMarker() && current.box.Left < b[start].words[0].Box.Right
	followsTitle := index-start == 1 && len(previous.words) < maxLabelWordCount
	return isBullet || isNextItem || followsTitle || endsSentence(previous.text) || b.endsEarly(index-1) || changesFont(previous, current)
}

// endsTitle reports whether the lines from start to index are a title with no space below it.
func (b block) endsTitle(index, start int, bodyFont Font) bool {
	title, next := b[index], b[index+1]
	hasOwnFont := changesFont(title, next) && (title.font.Name != bodyFont.Name || title.font.Size > next.font.Size)
	hasOwnCase := isUppercase(title.text) && !isUppercase(next.text)
	isShortLine := index == start && len(title.words) <= maxLabelWordCount && isTitleCase(title.text) &&
		(b.endsEarly(index) || title.font.Name == "" && !strings.Contains(title.text, ":"))
	return index-start < 2 && (hasOwnFont || hasOwnCase) || isShortLine || index == start && isShortTitle(title, next)
}

// endsEarly reports whether the first word of the next line would have fitted on the line at index.
// It measures the column at the adjacent lines, since text wraps around figures.
func (b block) endsEarly(index int) bool {
	current, next := b[index], b[index+1]
	right := next.box.Right
	if index > 0 {
		right = max(right, b[index-1].box.Right)
	}
	return current.box.Right+next.words[0].Box.Width()+current.font.Size < right
}

// changesFont reports whether the two lines are set differently throughout, unlike emphasis inside a sentence.
func changesFont(upper, lower *line) bool {
	lastFont, firstFont := upper.words[len(upper.words)-1].Font, lower.words[0].Font
	if lastFont.Name == firstFont.Name && lastFont.IsItalic == firstFont.IsItalic && getDistance(lastFont.Size, firstFont.Size) < 0.05*firstFont.Size {
		return false
	}
	return !upper.usesFont(lower.font) || !lower.usesFont(upper.font) ||
		getDistance(upper.font.Size, lower.font.Size) > 0.08*lower.font.Size
}

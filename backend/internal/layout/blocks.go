package layout

import "slices"

// maxLinePitch is the largest distance between two baselines of one paragraph.
const maxLinePitch = 1.85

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
func splitBlock(lines block) []*paragraph {
	var paragraphs []*paragraph
	usualPitch := lines.getUsualPitch()
	start := 0
	for index := 1; index <= len(lines); index++ {
		if index == len(lines) || lines.startsParagraph(index, start, usualPitch) {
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
func (b block) startsParagraph(index, start int, usualPitch float32) bool {
	previous, current := b[index-1], b[index]
	hasExtraSpace := getPitch(previous, current) > usualPitch+0.17
	switch {
	case current.isTableRow:
		return previous.isTableRow || !isMidSentence(previous, current)
	case current.hasMarker():
		// A number that ends a sentence can wrap to the start of a line: "see step / 3. Then".
		return foldWord(current.words[0].Text) == "" && !endsWithAny(current.words[0].Text, "–-") ||
			endsSentence(previous.text) || hasExtraSpace || b.endsEarly(index-1) || changesFont(previous, current) ||
			b[start].hasMarker() && current.box.Left < b[start].words[1].Box.Left-1 || index == 1 && len(previous.words) < 5
	case isMidSentence(previous, current):
		return false
	case hasExtraSpace || previous.isTableRow:
		return true
	case endsSentence(previous.text):
		isIndented := current.box.Left > previous.box.Left+0.6*current.font.Size && !previous.hasMarker()
		leavesListItem := b[start].hasMarker() && current.box.Left < previous.box.Left-0.4*current.font.Size
		// Many rulebooks break the line after each sentence, so only a clearly short line ends a paragraph.
		return isIndented || leavesListItem || b.endsEarly(index-1) || changesFont(previous, current)
	case endsWithAny(previous.text, ",-/–—&"):
		return false
	default:
		isOwnLine := index-start <= 2 && (changesFont(previous, current) || isUppercase(previous.text) && !isUppercase(current.text))
		return isOwnLine || b.endsEarly(index-1) && (index-start == 1 || changesFont(previous, current))
	}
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
	if lastFont.Name == firstFont.Name && getDistance(lastFont.Size, firstFont.Size) < 0.05*firstFont.Size {
		return false
	}
	return !upper.usesFont(lower.font.Name) || !lower.usesFont(upper.font.Name) ||
		getDistance(upper.font.Size, lower.font.Size) > 0.08*lower.font.Size
}

package layout

const (
	// iconMark stands for a picture inside a sentence, without which "the most ◇ wins" would read as complete.
	iconMark = " ◇"
	// minIconWidth is the narrowest gap that a picture inside a sentence leaves.
	minIconWidth = 1.1
	// minIconGapRatio is the ratio to a line's narrowest gap that tells a picture from justification.
	minIconGapRatio = 3
)

// markIcons appends iconMark to each word of r that a picture follows in the middle of a sentence.
func (r row) markIcons() {
	spaceWidth := float32(maxIconWidth)
	for index := 1; index < len(r); index++ {
		_, width := r.getGap(index)
		spaceWidth = min(spaceWidth, width)
	}
	for index := 1; index < len(r); index++ {
		previous := &r[index-1]
		_, width := r.getGap(index)
		// Recognized text, which has no font name, has inexact gaps.
		isMidSentence := previous.Font.Name != "" && startsWithLowercase(r[index].Text) && !endsSentence(previous.Text) && !listMarker.MatchString(previous.Text)
		if isMidSentence && width >= max(minIconWidth, minIconGapRatio*spaceWidth) {
			previous.Text += iconMark
		}
	}
}

package layout

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// maxPageLineCount bounds the stages that compare every pair of lines. A dense page has 300.
	maxPageLineCount = 1500
	cellSeparator    = " –"
)

// line is the text of one column on one baseline, or a whole table row.
type line struct {
	words []Word
	text  string
	box   Box
	// font is that of most of the characters.
	font       Font
	pageNumber int
	// contentIndex is the line's position in the page's content order.
	contentIndex int
	isTableRow   bool
}

func (l *line) setWords(words []Word) {
	var histogram fontHistogram
	for _, word := range words {
		histogram.add(word)
	}
	l.words, l.text, l.font = words, joinWords(words), histogram.mode
	// A large list number or a superscript must not move the line's baseline.
	l.box = slices.MinFunc(words, func(first, second Word) int {
		return cmp.Compare(getDistance(first.Font.Size, l.font.Size), getDistance(second.Font.Size, l.font.Size))
	}).Box
	l.box.Left, l.box.Right = words[0].Box.Left, words[len(words)-1].Box.Right
}

func (l *line) hasMarker() bool { return len(l.words) > 1 && listMarker.MatchString(l.words[0].Text) }

// usesFont reports whether any word with letters is in font, at any size.
func (l *line) usesFont(font Font) bool {
	return slices.ContainsFunc(l.words, func(word Word) bool {
		return word.Font.Name == font.Name && word.Font.IsItalic == font.IsItalic && CountLetters(word.Text) > 0
	})
}

// buildLines groups the words of a page into lines, in content order.
func buildLines(page Page, pageNumber int, bodyFont Font) []*line {
	var lines []*line
	rows := splitRows(cleanWords(page, bodyFont))
	for index, current := range rows {
		cells, isAligned := current.splitCells(findNeighbors(rows, index))
		cells = slices.DeleteFunc(cells, func(cell row) bool { return cell.isClipped(page) })
		isTableRow := isAligned && len(cells) > 1 && !areProseColumns(cells)
		if isTableRow {
			cells = []row{joinCells(cells)}
		}
		for _, cell := range cells {
			if !isTableRow {
				cell.markIcons()
			}
			created := &line{pageNumber: pageNumber, isTableRow: isTableRow}
			created.setWords(separateBullet(cell))
			lines = append(lines, created)
		}
	}

	lines = mergeNumericCells(mergeFragments(lines[:min(len(lines), maxPageLineCount)]))
	lines = slices.DeleteFunc(lines, isStraySymbol)
	for index, current := range lines {
		current.contentIndex = index
	}
	return lines
}

// isStraySymbol reports whether candidate is a page number or a number or letter on a figure.
func isStraySymbol(candidate *line) bool {
	if candidate.isTableRow {
		return foldWord(candidate.text) == ""
	}
	return CountLetters(candidate.text) < 2 && !endsWithAny(candidate.text, ".") || foldWord(candidate.text) == ""
}

func joinCells(cells []row) row {
	var joined row
	for _, cell := range cells {
		if lastIndex := len(joined) - 1; lastIndex >= 0 && joined[lastIndex].Text != bullet && !endsWithAny(joined[lastIndex].Text, ":–-=") {
			joined[lastIndex].Text += cellSeparator
		}
		joined = append(joined, cell...)
	}
	return joined
}

// separateBullet makes a leading bullet a word of its own, and removes the icons after it.
func separateBullet(words []Word) []Word {
	first := words[0]
	character, size := utf8.DecodeRuneInString(first.Text)
	startsWithBullet := size < len(first.Text) && strings.ContainsRune(bulletCharacters, character) || character == '-' && CountLetters(first.Text) > 2
	if !startsWithBullet && !slices.ContainsFunc(words[1:], func(word Word) bool { return word.Text == bullet }) {
		return words
	}
	separated := append(make([]Word, 0, len(words)+1), first)
	if startsWithBullet {
		separated = append(separated, first)
		separated[0].Text, separated[1].Text = bullet, first.Text[size:]
	}
	for _, word := range words[1:] {
		if word.Text != bullet {
			separated = append(separated, word)
		}
	}
	return separated
}

// mergeFragments joins the parts of a line that are apart in content order, such as a list number
// that is drawn before all the items.
func mergeFragments(lines []*line) []*line {
	for index, left := range lines {
		for otherIndex, right := range lines {
			if right == nil || right == left || !precedesInLine(left, right) {
				continue
			}
			// The longer part keeps its position in content order.
			if len(left.text) > len(right.text) && otherIndex < index {
				index, lines[index] = otherIndex, right
			}
			right.setWords(separateBullet(slices.Concat(left.words, right.words)))
			lines[index] = nil
			break
		}
	}
	return slices.DeleteFunc(lines, func(candidate *line) bool { return candidate == nil })
}

func precedesInLine(left, right *line) bool {
	gap := (right.box.Left - left.box.Right) / right.font.Size
	if gap < -0.3 || gap > 2.5 || right.box.Left <= left.box.Left || !left.box.SharesRow(right.box) {
		return false
	}
	if len(left.words) == 1 && listMarker.MatchString(left.text) {
		return !right.hasMarker() && CountLetters(right.text) > 1
	}
	return gap < 0.5 && haveSimilarSize(left.font, right.font) && getDistance(left.box.Bottom, right.box.Bottom) < 0.15*right.font.Size
}

package layout

import "slices"

const (
	// minGutterWidth is the narrowest gap between two columns or table cells.
	minGutterWidth = 0.9
	// maxIconWidth is the widest gap that a picture inside a sentence leaves.
	maxIconWidth = 4
	// minColumnWordCount tells two columns of prose from the cells of a table.
	minColumnWordCount = 4
)

// row is a run of words that are consecutive in content order and go left to right on one baseline.
// It is one line, a table row, or one line from each of several columns.
type row []Word

func splitRows(words []Word) []row {
	var rows []row
	start := 0
	for index := 1; index <= len(words); index++ {
		if index == len(words) || !continuesRow(words[index-1], words[index]) {
			rows = append(rows, slices.Clip(words[start:index]))
			start = index
		}
	}
	return rows
}

func continuesRow(previous, next Word) bool {
	size := min(previous.Font.Size, next.Font.Size)
	// A large step number beside a paragraph overlaps one of its lines without belonging to it.
	isDecoration := max(previous.Font.Size, next.Font.Size) > 1.3*size && next.Box.Left-previous.Box.Right > 0.6*size &&
		getDistance(previous.Box.Bottom, next.Box.Bottom) > 0.2*size
	return next.Box.SharesRow(previous.Box) && next.Box.Left >= previous.Box.Left && !isDecoration
}

// isClipped reports whether r runs over the edge of page, like the text of a card that is pictured in part.
func (r row) isClipped(page Page) bool {
	box := r.box()
	tolerance := box.Height() / 2
	isOnPage := box.Left > -tolerance && box.Right < page.Width+tolerance && box.centerY() > 0 && box.centerY() < page.Height
	// A long line that the page cuts short is still body text.
	isBodyText := box.Left > 0 && box.Left < page.Width/2 && box.Right < 1.2*page.Width && box.Top > 0 && box.Bottom < page.Height
	return !isOnPage && !isBodyText
}

func (r row) box() Box { return r[0].Box.Union(r[len(r)-1].Box) }

// getGap returns the space before the word at index, and its width in em.
func (r row) getGap(index int) (gap Box, width float32) {
	gap = r[index].Box
	gap.Left, gap.Right = r[index-1].Box.Right, r[index].Box.Left
	return gap, gap.Width() / min(r[index-1].Font.Size, r[index].Font.Size)
}

// hasGutterAt reports whether r has a wide gap of its own that lines up with gap.
func (r row) hasGutterAt(gap Box) bool {
	for index := 1; index < len(r); index++ {
		ownGap, _ := r.getGap(index)
		if min(ownGap.Right, gap.Right)-max(ownGap.Left, gap.Left) >= minGutterWidth*gap.Height() {
			return true
		}
	}
	return false
}

// findNeighbors returns those of the rows before and after rows[index] that are vertically next to it.
func findNeighbors(rows []row, index int) []row {
	var neighbors []row
	box := rows[index].box()
	for _, otherIndex := range []int{index - 1, index + 1} {
		if otherIndex >= 0 && otherIndex < len(rows) && getDistance(rows[otherIndex].box().Top, box.Top) < 3*box.Height() {
			neighbors = append(neighbors, rows[otherIndex])
		}
	}
	return neighbors
}

// splitCells divides r at its gutters. isAligned is true when one of neighbors shares a gutter.
// A gap that a neighbor's text runs across comes from justification or an icon, and is no gutter.
func (r row) splitCells(neighbors []row) (cells []row, isAligned bool) {
	start := 0
	for index := 1; index < len(r); index++ {
		gap, width := r.getGap(index)
		if width < minGutterWidth || index == start+1 && listMarker.MatchString(r[start].Text) {
			continue
		}
		isShared, isCrossed := false, false
		for _, neighbor := range neighbors {
			if neighbor.hasGutterAt(gap) {
				isShared = true
			} else if box := neighbor.box(); box.Left < gap.Left && box.Right > gap.Right {
				isCrossed = true
			}
		}
		isGutter := isShared && (!isCrossed || width > 2) || !isCrossed && width > maxIconWidth
		if isGutter || !haveSimilarSize(r[index-1].Font, r[index].Font) && !isCrossed {
			cells = append(cells, slices.Clip(r[start:index]))
			start, isAligned = index, isAligned || isShared
		}
	}
	return append(cells, r[start:]), isAligned
}

// areProseColumns reports whether cells are lines of separate columns, which some producers write row by row.
func areProseColumns(cells []row) bool {
	return !slices.ContainsFunc(cells, func(cell row) bool { return len(cell) < minColumnWordCount })
}

package layout

import (
	"cmp"
	"regexp"
	"slices"
)

const (
	maxCellGap       = 25
	maxTableRowPitch = 2.4
)

// numericCell matches "3", "+2" and "25 points".
var numericCell = regexp.MustCompile(`^[-+–$€]?\d[\d\-–+/%]*( \pL+)?$`)

// mergeNumericCells joins the rows of tables of numbers that are drawn column by column.
// A number joins the cell to its left when the same happens directly above or below it.
func mergeNumericCells(lines []*line) []*line {
	var numbers []*line
	leftCells := map[*line]*line{}
	for _, candidate := range lines {
		if !numericCell.MatchString(candidate.text) {
			continue
		}
		if left := findLeftCell(lines, candidate); left != nil {
			numbers, leftCells[candidate] = append(numbers, candidate), left
		}
	}
	cells := slices.DeleteFunc(slices.Clone(numbers), func(cell *line) bool {
		return !slices.ContainsFunc(numbers, func(other *line) bool {
			return areStacked(cell, other) && leftCells[cell].box.sharesColumn(leftCells[other].box)
		})
	})

	// From right to left, so that each cell already holds the rest of its row.
	slices.SortStableFunc(cells, func(first, second *line) int { return cmp.Compare(second.box.Left, first.box.Left) })
	isMerged := map[*line]bool{}
	for _, cell := range cells {
		left := leftCells[cell]
		left.setWords(joinCells([]row{left.words, cell.words}))
		left.isTableRow, isMerged[cell] = true, true
	}
	return slices.DeleteFunc(lines, func(candidate *line) bool { return isMerged[candidate] })
}

// findLeftCell returns the nearest line to the left of cell, or nil when that cannot be in the same table.
func findLeftCell(lines []*line, cell *line) *line {
	var nearest *line
	for _, candidate := range lines {
		isBefore := candidate.box.Left < cell.box.Left && candidate.box.Right < cell.box.Left && candidate.box.SharesRow(cell.box)
		if isBefore && (nearest == nil || candidate.box.Right > nearest.box.Right) {
			nearest = candidate
		}
	}
	if nearest == nil || len(nearest.words) > maxLabelWordCount || !haveSimilarSize(nearest.font, cell.font) ||
		cell.box.Left-nearest.box.Right > maxCellGap*cell.font.Size || getDistance(nearest.box.Bottom, cell.box.Bottom) > 0.2*cell.font.Size {
		return nil
	}
	return nearest
}

func areStacked(cell, other *line) bool {
	pitch := getDistance(getPitch(cell, other), 0)
	return pitch > 0.5 && pitch < maxTableRowPitch && cell.box.sharesColumn(other.box)
}

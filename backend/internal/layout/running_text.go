package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// marginFraction is the share of the page height, at the top and at the bottom, that can hold running text.
const marginFraction = 0.12

var (
	// printerMark matches the file name and the timestamp that a layout program prints beside the crop marks.
	printerMark = regexp.MustCompile(`(?i)\.(indd|qxd|qxp)\b|^\d{1,2}[./]\d{1,2}[./]\d{2,4},? \d{1,2}:\d\d`)
	pageLabel   = regexp.MustCompile(`(?i)^\W*(page|seite|página|pagina)? ?\d{1,4}( ?(of|von|de|sur|di|/) ?\d{1,4})?[^\w.]*$`)
)

// runningTextKey identifies a header or footer regardless of the page number in it.
type runningTextKey struct {
	letters  string
	fontSize int
	isHeader bool
}

// removeRunningText deletes headers, footers, page labels and printer marks from pageLines.
func removeRunningText(pages []Page, pageLines [][]*line) {
	linesByKey := map[runningTextKey][]*line{}
	isRemoved := map[*line]bool{}
	for index, lines := range pageLines {
		for _, current := range lines {
			position := current.box.centerY() / pages[index].Height
			if position > marginFraction && position < 1-marginFraction {
				continue
			}
			isRemoved[current] = printerMark.MatchString(current.text) || pageLabel.MatchString(current.text)
			key := runningTextKey{letters: keepLetters(current.text), fontSize: int(current.font.Size), isHeader: position < 0.5}
			linesByKey[key] = append(linesByKey[key], current)
		}
	}

	minRepeatCount := max(min(3, len(pages)), 2, len(pages)/25)
	for _, lines := range linesByKey {
		for _, repeated := range findRepeatedLines(lines, minRepeatCount) {
			isRemoved[repeated] = true
		}
	}
	for index, lines := range pageLines {
		pageLines[index] = slices.DeleteFunc(lines, func(candidate *line) bool { return isRemoved[candidate] })
	}
}

// findRepeatedLines returns those of lines whose vertical position recurs on minRepeatCount pages.
func findRepeatedLines(lines []*line, minRepeatCount int) []*line {
	const bucketHeight = 3 // points
	pagesByBucket := map[int][]int{}
	for _, current := range lines {
		bucket := int(current.box.Top / bucketHeight)
		for _, nearBucket := range []int{bucket - 1, bucket, bucket + 1} {
			if pageNumbers := pagesByBucket[nearBucket]; len(pageNumbers) == 0 || pageNumbers[len(pageNumbers)-1] != current.pageNumber {
				pagesByBucket[nearBucket] = append(pageNumbers, current.pageNumber)
			}
		}
	}
	return slices.DeleteFunc(lines, func(candidate *line) bool {
		return len(pagesByBucket[int(candidate.box.Top/bucketHeight)]) < minRepeatCount
	})
}

func keepLetters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) {
			return character
		}
		return -1
	}, text)
}

package layout

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// minLegibleFontSize is in points. Smaller text belongs to pictured cards and boards.
	minLegibleFontSize = 4.5
	bullet             = "•"
	softHyphen         = "\u00ad"
	// maxShadowCandidateCount bounds the comparisons for a word that fills a page.
	maxShadowCandidateCount = 200
)

var (
	dingbatFontName = regexp.MustCompile(`(?i)dingbat|wingding|webding|ornament`)
	ligatures       = strings.NewReplacer("ﬀ", "ff", "ﬁ", "fi", "ﬂ", "fl", "ﬃ", "ffi", "ﬄ", "ffl", "ﬅ", "st", "ﬆ", "st")
	// ligatureEnd matches a word fragment that ends in a ligature.
	ligatureEnd = regexp.MustCompile(`(f[ilt]|t[fit]|[^oO]ff|Th)$`)
	// numberBeforeNoun matches where a narrow space was lost, as in "1Punkt".
	numberBeforeNoun = regexp.MustCompile(`^(\d+)(\p{Lu}\p{Ll}{2})`)
)

// cleanWords returns the legible words of page with normalized text. An icon glyph becomes a bullet.
func cleanWords(page Page, bodyFont Font) []Word {
	words := make([]Word, 0, len(page.Words))
	boxesByText := map[string][]Box{}
	var fontName string
	var isDingbat bool
	for _, word := range page.Words {
		if !isLegible(word, bodyFont) {
			continue
		}
		if word.Font.Name != fontName {
			fontName, isDingbat = word.Font.Name, dingbatFontName.MatchString(word.Font.Name)
		}
		word.Text = normalizeText(word.Text, isDingbat)
		if word.Text == "" || isShadow(word.Box, boxesByText[word.Text]) {
			continue
		}
		boxesByText[word.Text] = append(boxesByText[word.Text], word.Box)

		if lastIndex := len(words) - 1; lastIndex >= 0 && continuesWord(words[lastIndex], word) {
			if word.Box.Left-words[lastIndex].Box.Right >= minIconWidth*word.Font.Size && word.Font.Name != "" {
				words[lastIndex].Text += iconMark
			}
			words[lastIndex].Text += word.Text
			words[lastIndex].Box.Right = word.Box.Right
			continue
		}
		words = append(words, word)
	}
	return words
}

func isLegible(word Word, bodyFont Font) bool {
	return !word.IsRotated && word.Font.Size >= max(min(minLegibleFontSize, 0.6*bodyFont.Size), 1) && word.Box.Width() >= 0
}

func normalizeText(text string, isDingbat bool) string {
	if stem, isHyphenated := strings.CutSuffix(text, softHyphen); isHyphenated {
		text = stem + "-"
	}
	hasIcon := false
	text = strings.Map(func(character rune) rune {
		switch {
		case isIcon(character) || isDingbat && !strings.ContainsRune(".,:;)”", character):
			hasIcon = true
			return -1
		case !unicode.IsGraphic(character):
			return -1
		default:
			return character
		}
	}, text)
	if hasIcon && text == "" {
		return bullet
	}
	if text != "" && unicode.IsDigit(rune(text[0])) {
		text = numberBeforeNoun.ReplaceAllString(text, "$1 $2")
	}
	return norm.NFC.String(ligatures.Replace(text))
}

// isIcon reports whether character is a glyph without a Unicode meaning.
func isIcon(character rune) bool {
	return character == unicode.ReplacementChar || unicode.IsControl(character) || unicode.Is(unicode.Co, character)
}

// isShadow reports whether box nearly coincides with one of earlierBoxes, as an outline or a drop shadow does.
func isShadow(box Box, earlierBoxes []Box) bool {
	tolerance := box.Height() / 4
	return slices.ContainsFunc(earlierBoxes[max(len(earlierBoxes)-maxShadowCandidateCount, 0):], func(earlier Box) bool {
		return getDistance(box.Left, earlier.Left) < tolerance && getDistance(box.Top, earlier.Top) < tolerance
	})
}

// continuesWord reports whether the space between previous and next is an artifact of the text layer.
func continuesWord(previous, next Word) bool {
	if !previous.Box.SharesRow(next.Box) || next.Box.Left < previous.Box.Left || previous.Text == bullet {
		return false
	}
	gap := (next.Box.Left - previous.Box.Right) / next.Font.Size
	if strings.Trim(next.Text, ".,)") == "" {
		return gap < maxIconWidth
	}
	// Some producers write a space of no width after a ligature and before a hyphen.
	return gap < 0.08 && (next.Text == "-" || startsWithLowercase(next.Text) && ligatureEnd.MatchString(previous.Text))
}

package layout

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"quibble/backend/internal/passage"
)

const (
	maxHeadingWordCount = 12
	maxRunInWordCount   = 6
)

var (
	outlineNumber = regexp.MustCompile(`^\d+(\.\d+)+\.? `)
	// asideLabel matches the labels that introduce a remark or an alternative, not a section.
	asideLabel = regexp.MustCompile(`(?i)^\W*(examples?|notes?|important|tip|hint|remember|reminder|exception|attention|either|or|and|` +
		`beispiel|hinweis|wichtig|achtung|oder|exemple|remarque|ou|ejemplo|nota|importante|esempio|attenzione)[\d\W]*$`)
)

// markHeadings changes the kind of the paragraphs of one page that title the text below them.
func markHeadings(paragraphs []*paragraph, bodyFont Font) {
	// From the bottom up, so that a heading can rest on a subheading.
	sorted := slices.SortedStableFunc(slices.Values(paragraphs), func(first, second *paragraph) int {
		return cmp.Compare(second.box.Top, first.box.Top)
	})
	for _, candidate := range sorted {
		if !hasHeadingShape(candidate, bodyFont) {
			continue
		}
		if titled := findTitledParagraph(candidate, sorted, bodyFont); titled != nil && standsOut(candidate, titled, bodyFont) {
			candidate.kind = kindHeading
		}
	}
}

func hasHeadingShape(candidate *paragraph, bodyFont Font) bool {
	if candidate.wordCount > maxHeadingWordCount || len(candidate.lines) > 3 || candidate.kind == passage.KindTableRow ||
		candidate.font.Size < 0.9*bodyFont.Size || CountLetters(candidate.text) < 3 {
		return false
	}
	isSentencePart := endsWithAny(candidate.text, ".,;") && !strings.HasSuffix(candidate.text, "...") ||
		!isLarger(candidate.font, bodyFont) && (startsWithLowercase(candidate.text) && !candidate.lines[0].hasMarker() || endsWithAny(candidate.text, "!"))
	return !isSentencePart && !asideLabel.MatchString(candidate.text) && !isNonRuleText(candidate.text)
}

func isLarger(font, other Font) bool { return font.Size >= 1.1*other.Size }

// findTitledParagraph returns the nearest text below heading, or nil when heading only labels a figure.
// sorted has the page's paragraphs from the bottom up.
func findTitledParagraph(heading *paragraph, sorted []*paragraph, bodyFont Font) *paragraph {
	isTitle := heading.font.Size >= 1.35*bodyFont.Size
	for _, candidate := range slices.Backward(sorted) {
		if candidate.kind == passage.KindCaption || candidate.box.Top < heading.lastLine().box.centerY() {
			continue
		}
		gap := (candidate.box.Top - heading.box.Bottom) / bodyFont.Size
		if candidate.box.sharesColumn(heading.box) {
			if gap < 2.5 || isTitle || candidate.follows(heading) {
				return candidate
			}
			return nil
		}
		if gap < 4 && (isTitle || candidate.follows(heading) && isLarger(heading.font, bodyFont)) {
			return candidate
		}
	}
	return nil
}

// standsOut reports whether heading is set more prominently than the text that it titles.
func standsOut(heading, titled *paragraph, bodyFont Font) bool {
	textFont := titled.font
	if titled.kind == kindHeading {
		if getProminence(heading) <= getProminence(titled) && !isLarger(heading.font, bodyFont) {
			return false
		}
		textFont = bodyFont
	}
	if isLarger(heading.font, textFont) && (isLarger(heading.font, bodyFont) || heading.font.Name != bodyFont.Name) {
		return true
	}
	if isLarger(textFont, heading.font) || heading.lines[0].words[0].Text == bullet {
		return false
	}
	if endsWithAny(heading.text, ":") && heading.wordCount > maxRunInWordCount {
		return false
	}
	usesTextFont := slices.ContainsFunc(heading.lines, func(current *line) bool {
		return current.usesFont(bodyFont.Name) || current.usesFont(textFont.Name) && !endsSentence(titled.text)
	})
	hasOwnFont := !usesTextFont && (heading.font.IsBold || !isItalic(heading.font) && heading.font.Name != textFont.Name)
	isShortLine := len(heading.lines) == 1 && heading.wordCount <= maxRunInWordCount && !endsSentence(heading.text)
	// Recognized text has no font names, which leaves capitalization as the only sign.
	isScannedTitle := heading.font.Name == "" && isTitleCase(heading.text) && titled.wordCount > maxHeadingWordCount
	return hasOwnFont || isUppercase(heading.text) && !isUppercase(titled.text) ||
		isShortLine && (isScannedTitle || outlineNumber.MatchString(heading.text))
}

func isItalic(font Font) bool {
	return strings.Contains(font.Name, "It") || strings.Contains(font.Name, "Oblique")
}

// getProminence ranks headings by size, and at one size by capitals and weight.
func getProminence(heading *paragraph) float32 {
	prominence := heading.font.Size
	if isUppercase(heading.text) {
		prominence *= 1.08
	}
	if heading.font.IsBold {
		prominence *= 1.06
	}
	return prominence
}

// findRunInHeading returns the emphasized label that opens text, as in "THE BANK: Besides the money", or "".
func findRunInHeading(text *paragraph) string {
	words := text.lines[0].words
	if text.lines[0].hasMarker() {
		words = words[1:]
	}
	for index, word := range words[:min(len(words)-1, maxRunInWordCount)] {
		if !endsWithAny(word.Text, ":.") {
			continue
		}
		label := joinWords(words[:index+1])
		isBold := words[0].Font.IsBold && word.Font.IsBold && !words[index+1].Font.IsBold && endsWithAny(label, ":")
		isEmphasized := isBold || isUppercase(label) && !isUppercase(text.text)
		if !isEmphasized || CountLetters(label) < 3 || startsWithLowercase(label) || asideLabel.MatchString(label) {
			return ""
		}
		return strings.TrimRight(label, ":. ")
	}
	return ""
}

// outline is the stack of headings above the current paragraph.
type outline []outlineEntry

type outlineEntry struct {
	title      string
	prominence float32
}

// push returns o with title in place of the headings that are no more prominent.
func (o outline) push(title string, prominence float32) outline {
	for len(o) > 0 && o[len(o)-1].prominence <= prominence*1.05 {
		o = o[:len(o)-1]
	}
	return append(slices.Clip(o), outlineEntry{title: title, prominence: prominence})
}

// getTitle returns the heading that is depth levels above the innermost one, or "".
func (o outline) getTitle(depth int) string {
	if depth >= len(o) {
		return ""
	}
	return o[len(o)-1-depth].title
}

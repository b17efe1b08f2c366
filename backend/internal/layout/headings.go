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
	outlineNumber = regexp.MustCompile(`^\d+\.[\d.]*`)
	// asideLabel matches the labels that introduce a remark or an alternative, not a section.
	asideLabel = regexp.MustCompile(`(?i)^(\W*(examples?|notes?|important|tip|hint|remember|reminder|exceptions?|attention|either|or|and|` +
		`beispiel|hinweis|wichtig|achtung|ausnahme|oder|exemple|remarque|ou|ejemplo|nota|importante|esempio|attenzione|promemoria)\b)+[\d\W]*$`)
	figureLabel = regexp.MustCompile(`(?i)^(illustration|figure|fig|diagram|abbildung|abb|figura)\.? \w{1,2}$`)
)

// markHeadings changes the kind of the paragraphs of one page that title the text below them.
func markHeadings(paragraphs []*paragraph, bodyFont Font) {
	// From the bottom up, so that a heading can rest on a subheading.
	sorted := slices.SortedStableFunc(slices.Values(paragraphs), func(first, second *paragraph) int {
		return cmp.Compare(second.box.Top, first.box.Top)
	})
	for _, candidate := range sorted {
		if !hasHeadingShape(candidate, bodyFont) || isCovered(candidate, paragraphs) {
			continue
		}
		if titled := findTitledParagraph(candidate, sorted, bodyFont); titled != nil && standsOut(candidate, titled, bodyFont) {
			candidate.kind, candidate.titled = kindHeading, titled
		}
	}
}

func hasHeadingShape(candidate *paragraph, bodyFont Font) bool {
	if candidate.wordCount > maxHeadingWordCount || len(candidate.lines) > 3 || candidate.kind == passage.KindTableRow ||
		candidate.font.Size < 0.9*bodyFont.Size || !isMostlyWords(candidate.text) || figureLabel.MatchString(candidate.text) {
		return false
	}
	isSentencePart := endsWithAny(candidate.text, ".,;") && !strings.HasSuffix(candidate.text, "...") ||
		!isLarger(candidate.font, bodyFont) && (startsWithLowercase(candidate.text) && !candidate.lines[0].hasMarker() || endsWithAny(candidate.text, "!"))
	return !isSentencePart && !asideLabel.MatchString(candidate.text) && !isNonRuleText(candidate.text) &&
		(candidate.font.IsBold || !numericCell.MatchString(candidate.text))
}

func isMostlyWords(text string) bool {
	return slices.ContainsFunc(strings.Fields(text), func(field string) bool { return CountLetters(field) > 1 }) && !strings.Contains(text, "=")
}

// getOutlineNumber returns the number that numbered starts with, such as "7.2.", or "".
func getOutlineNumber(numbered *paragraph) string { return outlineNumber.FindString(numbered.text) }

// numbersChild reports whether the marker of titled extends that of heading, as "7.2a" and "7.2.1" extend "7.2.".
func numbersChild(heading, titled *paragraph) bool {
	number := strings.TrimSuffix(getOutlineNumber(heading), ".")
	suffix, isExtended := strings.CutPrefix(titled.lines[0].words[0].Text, number)
	return number != "" && isExtended && (startsWithLowercase(suffix) || len(suffix) > 1 && suffix[0] == '.')
}

func isLarger(font, other Font) bool { return font.Size >= 1.1*other.Size }

// findTitledParagraph returns the nearest text below heading, or nil when heading only labels a figure.
// sorted has the page's paragraphs from the bottom up.
func findTitledParagraph(heading *paragraph, sorted []*paragraph, bodyFont Font) *paragraph {
	isTitle := heading.font.Size >= 1.35*bodyFont.Size
	// A centered heading need not overlap the text that it titles.
	var offsetText *paragraph
	for _, candidate := range slices.Backward(sorted) {
		if candidate.kind == passage.KindCaption || candidate.box.Top < heading.lastLine().box.centerY() {
			continue
		}
		gap := (candidate.box.Top - heading.box.Bottom) / bodyFont.Size
		if candidate.box.sharesColumn(heading.box) {
			isAligned := heading.box.Left < candidate.lines[0].box.Left+3*bodyFont.Size ||
				getDistance(heading.box.centerX(), candidate.box.centerX()) < 3*bodyFont.Size
			if gap < 2.5 && isAligned || isTitle || candidate.follows(heading) {
				return candidate
			}
			break
		}
		if offsetText == nil && gap < 4 && (isTitle || candidate.follows(heading) && (heading.font.IsBold || isLarger(heading.font, bodyFont))) {
			offsetText = candidate
		}
	}
	return offsetText
}

// standsOut reports whether heading is set more prominently than the text that it titles.
func standsOut(heading, titled *paragraph, bodyFont Font) bool {
	if numbersChild(heading, titled) && !endsSentence(heading.text) || namesSubject(heading, titled) {
		return true
	}
	// Recognized text has no font names and inexact sizes, which leaves capitalization as the main sign.
	if heading.font.Name == "" && !isLarger(heading.font, bodyFont) {
		return isTitleCase(heading.text) && len(heading.lines) == 1 && !strings.ContainsAny(heading.text, ":?") && titled.wordCount > maxHeadingWordCount
	}
	textFont := titled.font
	if titled.kind == kindHeading {
		isRepeated := strings.HasSuffix(strings.ToLower(titled.text), strings.ToLower(heading.text))
		if isRepeated || getProminence(heading) <= getProminence(titled) && !isLarger(heading.font, bodyFont) {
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
		return current.usesFont(bodyFont) || current.usesFont(textFont) && !endsSentence(titled.text)
	})
	hasOwnFont := !usesTextFont && (heading.font.IsBold || !heading.font.IsItalic && heading.font.Name != textFont.Name)
	return hasOwnFont || isUppercase(heading.text) && !isUppercase(titled.text)
}

// namesSubject reports whether heading is a short line whose last word recurs in the prose directly below it.
// That finds a heading which differs from the body only in color, an attribute that Font lacks.
func namesSubject(heading, titled *paragraph) bool {
	title := heading.lines[0]
	subject := foldWord(title.words[len(title.words)-1].Text)
	return len(heading.lines) == 1 && isShortTitle(title, titled.lines[0]) && title.words[0].Text != bullet &&
		titled.kind == passage.KindParagraph && titled.follows(heading) && isDirectlyBelow(heading, titled) &&
		CountLetters(subject) > 3 && strings.Contains(strings.ToLower(titled.text), strings.TrimSuffix(subject, "s"))
}

// isShortTitle reports whether title has a few words, no closing punctuation, and the same left edge as the far longer line next.
func isShortTitle(title, next *line) bool {
	return len(title.words) <= maxLabelWordCount && !endsSentence(title.text) && title.box.Width() < next.box.Width()/2 &&
		getDistance(title.box.Left, next.box.Left) < next.font.Size
}

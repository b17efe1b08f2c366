package layout

import (
	"regexp"
	"slices"
	"strings"
)

// exampleTitle matches the heading of a worked example, which interrupts a section without ending it.
var exampleTitle = regexp.MustCompile(`(?i)\b(examples?|beispiele?|exemples?|ejemplos?|esempio?)\b`)

// getProminence ranks headings by size, and at one size by capitals and weight.
func getProminence(heading *paragraph) float32 {
	prominence := heading.font.Size
	if isUppercase(heading.text) {
		prominence *= 1.08
	}
	if heading.font.IsBold {
		prominence *= 1.06
	}
	if exampleTitle.MatchString(heading.text) {
		return 0
	}
	// In a numbered outline, "7.2" ranks below "7".
	depth := strings.Count(strings.TrimSuffix(getOutlineNumber(heading), "."), ".")
	return prominence / (1 + 0.1*float32(depth))
}

// findRunInHeading returns the emphasized label that opens text, as in "THE BANK: Besides the money" and "Mill – Draw a card", or "".
func findRunInHeading(text *paragraph) string {
	words := text.lines[0].words
	for index, word := range words[:min(len(words)-1, maxRunInWordCount)] {
		precedesDash := slices.Contains([]string{"-", "–", "—"}, words[index+1].Text) && index+2 < len(words) && !startsWithLowercase(words[index+2].Text)
		if !precedesDash && !endsWithAny(word.Text, ":.") {
			continue
		}
		label := joinWords(words[:index+1])
		hasOwnFont := words[0].Font.Name != text.font.Name && word.Font.Name == words[0].Font.Name && words[index+1].Font.Name != word.Font.Name
		isLabel := endsWithAny(label, ":") && (hasOwnFont || word.Font.Name == "" && isTitleCase(label)) ||
			precedesDash && isTitleCase(label) && endsSentence(text.text)
		isEmphasized := isLabel || hasOwnFont && isTitleCase(label) || isUppercase(label) && !isUppercase(text.text)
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

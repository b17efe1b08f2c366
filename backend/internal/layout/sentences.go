package layout

import (
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/clipperhouse/uax29/v2/sentences"

	"quibble/backend/internal/passage"
)

// maxSentenceWordCount divides text without punctuation, such as a list of names.
const maxSentenceWordCount = 150

// abbreviations end in a full stop that does not end a sentence, in the supported languages.
var abbreviations = []string{
	"e.g", "i.e", "vs", "cf", "p", "pp", "pg", "fig", "approx", "ex", "mr", "mrs", "dr", "st",
	"z", "z.b", "bzw", "d.h", "ggf", "ca", "nr", "vgl", "inkl", "evtl", "bzgl", "env", "ej", "pág", "pag",
}

// token is a word of a paragraph. Its text includes the space that follows it.
type token struct {
	text string
	word *Word
	line *line
}

func tokenizeLines(lines []*line, words vocabulary) []token {
	var tokens []token
	isList := !slices.ContainsFunc(lines, func(current *line) bool { return !isListEntry(current.text) })
	for lineIndex, current := range lines {
		for wordIndex, word := range current.words {
			text := word.Text + " "
			if wordIndex == len(current.words)-1 && lineIndex < len(lines)-1 {
				text = words.formatLineEnd(word.Text, lines[lineIndex+1].words[0].Text)
				if isList {
					text = word.Text + "; "
				}
			}
			tokens = append(tokens, token{text: text, word: &current.words[wordIndex], line: current})
		}
	}
	return tokens
}

// isListEntry reports whether text is a line such as "Squid: 3" or "14 red cubes", which only the line break ends.
func isListEntry(text string) bool {
	first, _ := utf8.DecodeRuneInString(text)
	return (unicode.IsUpper(first) || unicode.IsDigit(first)) && strings.ContainsAny(text, "0123456789:") && !endsWithAny(text, ".,:;!?-+")
}

// isAside reports whether most of tokens are in italics or in smaller type than the body.
func isAside(tokens []token, bodyFont Font) bool {
	count := 0
	for _, current := range tokens {
		if font := current.word.Font; font.IsItalic != bodyFont.IsItalic || font.Size < 0.87*bodyFont.Size {
			count++
		}
	}
	return 2*count > len(tokens)
}

func joinTokens(tokens []token) string {
	var text strings.Builder
	for _, current := range tokens {
		text.WriteString(current.text)
	}
	return strings.TrimSpace(text.String())
}

// splitSentences divides tokens at the Unicode sentence boundaries that fall between two words.
func splitSentences(tokens []token) [][]token {
	isBoundary := map[int]bool{}
	for segments := sentences.FromString(joinTokens(tokens)); segments.Next(); {
		isBoundary[segments.End()] = true
	}

	var groups [][]token
	start, offset := 0, 0
	for index, current := range tokens[:len(tokens)-1] {
		offset += len(current.text)
		group := tokens[start : index+1]
		if isBoundary[offset] && isCompleteSentence(group, tokens[index+1]) || len(group) == maxSentenceWordCount {
			groups, start = append(groups, group), index+1
		}
	}
	return append(groups, tokens[start:])
}

func isCompleteSentence(tokens []token, next token) bool {
	lastIndex := len(tokens) - 1
	isAbbreviation := slices.Contains(abbreviations, foldWord(tokens[lastIndex].text)) ||
		lastIndex > 0 && strings.HasSuffix(tokens[lastIndex-1].text, "z. ") && tokens[lastIndex].text == "B. "
	isClosingPunctuation := strings.Trim(next.text, closingPunctuation+".,") == ""
	return !isAbbreviation && !isClosingPunctuation && !startsWithLowercase(next.text) && CountLetters(joinTokens(tokens)) > 1
}

// findMainPage returns the page on which most of tokens lie.
func findMainPage(tokens []token) int { return tokens[(len(tokens)-1)/2].line.pageNumber }

// buildRects returns a rectangle for each line of tokens on pageNumber.
func buildRects(tokens []token, pageNumber int, page Page) []passage.Rect {
	var rects []passage.Rect
	start := 0
	for index, current := range tokens {
		if index < len(tokens)-1 && tokens[index+1].line == current.line {
			continue
		}
		if current.line.pageNumber == pageNumber {
			box := current.line.box
			box.Left, box.Right = tokens[start].word.Box.Left, current.word.Box.Right
			rects = append(rects, toPageFractions(box, page))
		}
		start = index + 1
	}
	return rects
}

func toPageFractions(box Box, page Page) passage.Rect {
	padding := 0.08 * box.Height()
	left, top := toFraction(box.Left-padding, page.Width), toFraction(box.Top-padding, page.Height)
	right, bottom := toFraction(box.Right+padding, page.Width), toFraction(box.Bottom+padding, page.Height)
	return passage.Rect{X: left, Y: top, Width: toFraction(right-left, 1), Height: toFraction(bottom-top, 1)}
}

// toFraction returns part/whole between 0 and 1 with four decimals, which is finer than a pixel of the page image.
func toFraction(part, whole float32) float32 {
	return float32(math.Round(float64(min(max(part/whole, 0), 1))*1e4) / 1e4)
}

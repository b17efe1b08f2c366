package layout

import (
	"math"
	"slices"
	"strings"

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
	box  Box
	line *line
}

func tokenizeLines(lines []*line, words vocabulary) []token {
	var tokens []token
	for lineIndex, current := range lines {
		for wordIndex, word := range current.words {
			text := word.Text + " "
			if wordIndex == len(current.words)-1 && lineIndex < len(lines)-1 {
				text = words.formatLineEnd(word.Text, lines[lineIndex+1].words[0].Text)
			}
			tokens = append(tokens, token{text: text, box: word.Box, line: current})
		}
	}
	return tokens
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
			box.Left, box.Right = tokens[start].box.Left, current.box.Right
			rects = append(rects, toPageFractions(box, page))
		}
		start = index + 1
	}
	return rects
}

func toPageFractions(box Box, page Page) passage.Rect {
	padding := 0.08 * box.Height()
	left, top := max(box.Left-padding, 0), max(box.Top-padding, 0)
	right, bottom := min(box.Right+padding, page.Width), min(box.Bottom+padding, page.Height)
	return passage.Rect{
		X: roundFraction(left / page.Width), Y: roundFraction(top / page.Height),
		Width: roundFraction((right - left) / page.Width), Height: roundFraction((bottom - top) / page.Height),
	}
}

// roundFraction keeps four decimals, which is finer than a pixel of the page image.
func roundFraction(fraction float32) float32 { return float32(math.Round(float64(fraction)*1e4) / 1e4) }

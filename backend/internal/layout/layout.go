// Package layout turns positioned words into passages in reading order. It does no I/O.
//
// The stages are words, lines, blocks, paragraphs and passages. Distances are in em, multiples of
// the font size, unless a name says otherwise.
package layout

import (
	"math"

	"quibble/backend/internal/passage"
)

// Analyze returns the passages of pages, where pages[0] is page 1.
func Analyze(pages []Page) passage.Document {
	bodyFont := findBodyFont(pages)
	pageLines := make([][]*line, len(pages))
	for index, page := range pages {
		pageLines[index] = buildLines(page, index+1, bodyFont)
	}
	removeRunningText(pages, pageLines)

	var paragraphs []*paragraph
	for index, lines := range pageLines {
		var pageParagraphs []*paragraph
		for _, block := range buildBlocks(lines) {
			pageParagraphs = append(pageParagraphs, splitBlock(block, bodyFont)...)
		}
		classifyParagraphs(pageParagraphs, bodyFont)
		paragraphs = append(paragraphs, sortByReadingOrder(pageParagraphs, pages[index].Width)...)
	}

	passages := buildPassages(joinContinuations(paragraphs), pages, buildVocabulary(pageLines), bodyFont)
	return passage.Document{Language: detectLanguage(passages), PageCount: len(pages), Passages: passages}
}

// findBodyFont returns the font that most of the legible text is set in.
func findBodyFont(pages []Page) Font {
	var histogram fontHistogram
	for _, page := range pages {
		for _, word := range page.Words {
			if word.Font.Size >= minLegibleFontSize {
				histogram.add(word)
			}
		}
	}
	return histogram.mode
}

// fontHistogram finds the font with the most characters, with sizes rounded to half a point.
type fontHistogram struct {
	counts map[Font]int
	mode   Font
}

func (h *fontHistogram) add(word Word) {
	if h.counts == nil {
		h.counts = map[Font]int{}
	}
	font := word.Font
	font.Size = float32(math.Round(float64(font.Size)*2) / 2)
	h.counts[font] += len(word.Text)
	if h.counts[font] > h.counts[h.mode] {
		h.mode = font
	}
}

func haveSimilarSize(first, second Font) bool {
	return max(first.Size, second.Size) <= 1.13*min(first.Size, second.Size)
}

func getDistance(first, second float32) float32 { return max(first-second, second-first) }

package extraction

import (
	"context"
	"fmt"
	"slices"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
)

const (
	// maxScannedPageLetterCount is the most text that a stamp or a title adds to a scanned page.
	maxScannedPageLetterCount = 60
	// minScannedPageShare tells a scan from a text document with a cover and a few full-page pictures.
	minScannedPageShare = 0.34
	// scanPixelSize is the longer side of the image that OCR reads: 220 dpi for an A4 page.
	scanPixelSize   = 2600
	defaultLanguage = "en"
)

// recognizeScannedPages returns document with the text of its scanned pages, or unchanged when it is
// no scan or OCR is unavailable. Layout has removed running headers, so they do not count as text.
func (j *job) recognizeScannedPages(ctx context.Context, document passage.Document) (passage.Document, error) {
	var pageIndexes []int
	j.textLayerLetterCounts = countLettersByPage(document)
	for index, letterCount := range j.textLayerLetterCounts {
		if letterCount <= maxScannedPageLetterCount {
			pageIndexes = append(pageIndexes, index)
		}
	}
	if float64(len(pageIndexes)) <= minScannedPageShare*float64(len(j.pages)) || !j.recognizer.SupportsLanguage(defaultLanguage) {
		return document, nil
	}

	// English data reads any supported language well enough to identify it.
	middle := len(pageIndexes) / 2
	if err := j.recognizePage(ctx, pageIndexes[middle], defaultLanguage); err != nil {
		return passage.Document{}, err
	}
	language := layout.Analyze(j.pages).Language
	if language == defaultLanguage || !j.recognizer.SupportsLanguage(language) {
		language, pageIndexes = defaultLanguage, slices.Delete(pageIndexes, middle, middle+1)
	}
	err := j.runInParallel(ctx, len(pageIndexes), func(ctx context.Context, index int) error {
		return j.recognizePage(ctx, pageIndexes[index], language)
	})
	if err != nil {
		return passage.Document{}, err
	}
	return layout.Analyze(j.pages), nil
}

func (j *job) recognizePage(ctx context.Context, index int, language string) error {
	image, err := j.file.RenderPage(ctx, index+1, scanPixelSize)
	if err != nil {
		return err
	}
	words, err := j.recognizer.RecognizeWords(ctx, image, j.pages[index].Width, language)
	if err != nil {
		return fmt.Errorf("recognize page %d: %w", index+1, err)
	}
	// A sparse text layer is exact, so it stays unless the image holds more.
	letterCount := 0
	for _, word := range words {
		letterCount += layout.CountLetters(word.Text)
	}
	if letterCount > j.textLayerLetterCounts[index]+minLetterCount {
		j.pages[index].Words = words
	}
	j.reportPage(index)
	return nil
}

func countLettersByPage(document passage.Document) []int {
	counts := make([]int, document.PageCount)
	for _, current := range document.Passages {
		counts[current.Page-1] += layout.CountLetters(current.Text())
	}
	return counts
}

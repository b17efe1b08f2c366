package extraction_test

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/extraction"
	"quibble/backend/internal/layout"
	"quibble/backend/internal/ocr"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/pdf/pdftest"
)

const (
	englishRule = "Each player takes one boat and three coins, and places the boat at the lighthouse."
	germanRule  = "Jeder Spieler nimmt sich ein Boot und drei Münzen und stellt das Boot neben den Leuchtturm."
)

// stubRecognizer reads the same text on every page, and supports the languages that are its keys.
type stubRecognizer map[string]string

func (r stubRecognizer) SupportsLanguage(language string) bool { return r[language] != "" }

func (r stubRecognizer) RecognizeWords(_ context.Context, _ []byte, _ float32, language string) ([]layout.Word, error) {
	var words []layout.Word
	for index, text := range strings.Fields(r[language]) {
		left := float32(20 + 20*index)
		words = append(words, layout.Word{Text: text, Font: layout.Font{Size: 10}, Box: layout.NewTextBox(left, left+17, 300, 10)})
	}
	return words, nil
}

func extractPDF(t *testing.T, recognizer extraction.Recognizer, content []byte) (passage.Document, error) {
	t.Helper()
	return extraction.New(pdftest.Engine, recognizer).Extract(t.Context(), pdftest.WriteFile(t, content), nil)
}

// buildLongPDF returns pageCount pages of about 400 words.
func buildLongPDF(tb testing.TB, pageCount int) []byte {
	tb.Helper()
	pages := slices.Repeat([]string{strings.Repeat(strings.Repeat(englishRule+" ", 5)+"\n", 5)}, pageCount)
	return pdftest.BuildPDF(tb, pages...)
}

func TestExtractReportsEachPageOnce(t *testing.T) {
	t.Parallel()
	var countSum atomic.Int64

	_, err := extraction.New(pdftest.Engine, stubRecognizer{}).Extract(t.Context(), pdftest.WriteFile(t, buildLongPDF(t, 3)),
		func(processedPageCount, _ int) { countSum.Add(int64(processedPageCount)) })

	require.NoError(t, err)
	assert.EqualValues(t, 1+2+3, countSum.Load())
}

func TestPDFWithTextOnlyInHeadersIsReadAsAScan(t *testing.T) {
	t.Parallel()
	header := "Downloaded from an archive of scanned board game instructions, where you can find thousands more."

	document, err := extractPDF(t, stubRecognizer{"en": englishRule}, pdftest.BuildPDF(t, header, header))

	require.NoError(t, err)
	assert.Equal(t, englishRule, document.Passages[0].Text())
}

func TestScanHasNoTextWithoutOCR(t *testing.T) {
	t.Parallel()
	_, err := extractPDF(t, stubRecognizer{}, pdftest.BuildPDF(t, ""))

	assert.ErrorIs(t, err, extraction.ErrNoText)
}

func TestCoverOfTextDocumentIsNotRecognized(t *testing.T) {
	t.Parallel()
	document, err := extractPDF(t, stubRecognizer{"en": englishRule}, pdftest.BuildPDF(t, "", englishRule, germanRule))

	require.NoError(t, err)
	assert.Equal(t, 2, document.Passages[0].Page)
}

func TestScanIsReadWithTheDataOfItsLanguage(t *testing.T) {
	t.Parallel()
	recognizer := stubRecognizer{"en": strings.ReplaceAll(germanRule, "ü", "u"), "de": germanRule}

	document, err := extractPDF(t, recognizer, pdftest.BuildPDF(t, ""))

	require.NoError(t, err)
	assert.Equal(t, germanRule, document.Passages[0].Text())
}

func scanFirstPage(t *testing.T, content []byte) []byte {
	t.Helper()
	original, err := pdftest.Engine.Open(t.Context(), pdftest.WriteFile(t, content))
	require.NoError(t, err)
	image, err := original.RenderPage(t.Context(), 1, 1600)
	require.NoError(t, err)
	writer := pdftest.NewWriter()
	writer.AddPage()
	width, height := writer.GetPageSize()
	options := fpdf.ImageOptions{ImageType: "jpeg"}
	writer.RegisterImageOptionsReader("scan", options, bytes.NewReader(image))
	writer.ImageOptions("scan", 0, 0, width, height, false, options, 0, "")
	return pdftest.Encode(t, writer)
}

func TestTesseractFindsTheTextOfAScanWhereTheOriginalHasIt(t *testing.T) {
	t.Parallel()
	tesseract := ocr.NewTesseract()
	if !tesseract.SupportsLanguage("en") {
		t.Skip("Tesseract is not installed")
	}
	content := pdftest.BuildPDF(t, englishRule)
	expected, err := extractPDF(t, tesseract, content)
	require.NoError(t, err)

	scanned, err := extractPDF(t, tesseract, scanFirstPage(t, content))

	require.NoError(t, err)
	require.Equal(t, englishRule, scanned.Passages[0].Text())
	expectedRect, rect := expected.Passages[0].Sentences[0].Rects[0], scanned.Passages[0].Sentences[0].Rects[0]
	assert.InDeltaSlice(t, []float32{expectedRect.X, expectedRect.Y, expectedRect.Width}, []float32{rect.X, rect.Y, rect.Width}, 0.01)
}

func BenchmarkExtract(b *testing.B) {
	for _, pageCount := range []int{16, 300} {
		b.Run(fmt.Sprintf("%d pages", pageCount), func(b *testing.B) {
			extractor, path := extraction.New(pdftest.Engine, stubRecognizer{}), pdftest.WriteFile(b, buildLongPDF(b, pageCount))
			for b.Loop() {
				_, err := extractor.Extract(b.Context(), path, nil)
				require.NoError(b, err)
			}
		})
	}
}

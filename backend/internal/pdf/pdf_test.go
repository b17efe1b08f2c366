package pdf_test

import (
	"bytes"
	"context"
	"image/color"
	"image/jpeg"
	"strings"
	"testing"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/pdf"
	"quibble/backend/internal/pdf/pdftest"
)

func openDocument(t *testing.T, engine *pdf.Engine, writer *fpdf.Fpdf) *pdf.Document {
	t.Helper()
	document, err := engine.Open(t.Context(), pdftest.WriteFile(t, pdftest.Encode(t, writer)))
	require.NoError(t, err)
	return document
}

func readWords(t *testing.T, draw func(writer *fpdf.Fpdf)) []layout.Word {
	t.Helper()
	writer := pdftest.NewWriter()
	writer.AddPage()
	draw(writer)
	page, err := openDocument(t, pdftest.Engine, writer).ReadPage(t.Context(), 1)
	require.NoError(t, err)
	require.NotEmpty(t, page.Words)
	return page.Words
}

func TestWordsCarryTheirFont(t *testing.T) {
	t.Parallel()
	words := readWords(t, func(writer *fpdf.Fpdf) {
		writer.Text(50, 100, "plain")
		writer.SetFont("Times", "BI", 20)
		writer.Text(100, 100, "emphasized")
	})

	assert.Equal(t, layout.Font{Name: "Helvetica", Size: 11}, words[0].Font)
	assert.Equal(t, layout.Font{Name: "Times-BoldItalic", Size: 20, IsBold: true, IsItalic: true}, words[1].Font)
}

func TestSlantedTextIsItalicAtItsUprightSize(t *testing.T) {
	t.Parallel()
	words := readWords(t, func(writer *fpdf.Fpdf) {
		writer.TransformBegin()
		writer.TransformSkewX(15, 50, 100)
		writer.Text(50, 100, "slanted")
		writer.TransformEnd()
	})

	assert.Equal(t, layout.Font{Name: "Helvetica", Size: 11, IsItalic: true}, words[0].Font)
}

func TestPositionsAreRelativeToTheCropBox(t *testing.T) {
	t.Parallel()
	words := readWords(t, func(writer *fpdf.Fpdf) {
		width, height := writer.GetPageSize()
		writer.SetPageBox("crop", 20, 0, width-20, height-30)
		writer.Text(50, 100, "word")
	})

	assert.InDelta(t, 30, words[0].Box.Left, 0.5)
	assert.InDelta(t, 72.4, words[0].Box.Bottom, 0.5)
}

func TestLineEndHyphenEndsItsWord(t *testing.T) {
	t.Parallel()
	words := readWords(t, func(writer *fpdf.Fpdf) {
		writer.Text(50, 100, "build a settle-")
		writer.Text(50, 114, "ment here")
	})

	assert.Equal(t, []string{"settle-", "ment"}, []string{words[2].Text, words[3].Text})
}

func TestPageWithoutBackgroundIsRenderedOnWhite(t *testing.T) {
	t.Parallel()
	writer := pdftest.NewWriter()
	writer.AddPage()

	encoded, err := openDocument(t, pdftest.Engine, writer).RenderPage(t.Context(), 1, 100)

	require.NoError(t, err)
	image, err := jpeg.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(image.At(10, 10)))
}

func TestFileWithOnlyAnOwnerPasswordOpens(t *testing.T) {
	t.Parallel()
	writer := pdftest.NewWriter()
	writer.SetProtection(0, "", "owner password")
	writer.AddPage()

	assert.Equal(t, 1, openDocument(t, pdftest.Engine, writer).PageCount())
}

// openSlowDocument returns a document, on an engine with one worker, whose page 1 takes minutes to render.
func openSlowDocument(t *testing.T, pageTimeout time.Duration) *pdf.Document {
	t.Helper()
	engine := pdf.NewEngine(pdf.Options{WorkerCount: 1, PageTimeout: pageTimeout})
	t.Cleanup(engine.Close)
	writer := pdftest.NewWriter()
	writer.AddPage()
	writer.RawWriteStr(strings.Repeat("0 0 m 400 10 l 200 590 l f\n", 100_000))
	writer.AddPage()
	return openDocument(t, engine, writer)
}

func TestSlowPageTimesOut(t *testing.T) {
	t.Parallel()
	_, err := openSlowDocument(t, 3*time.Second).RenderPage(t.Context(), 1, 3000)

	assert.ErrorIs(t, err, pdf.ErrTimeout)
}

func TestEngineReplacesAWorkerThatWasKilled(t *testing.T) {
	t.Parallel()
	document := openSlowDocument(t, time.Hour)
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()
	_, err := document.RenderPage(ctx, 1, 3000)
	require.ErrorIs(t, err, context.DeadlineExceeded)

	_, err = document.ReadPage(t.Context(), 2)

	assert.NoError(t, err)
}

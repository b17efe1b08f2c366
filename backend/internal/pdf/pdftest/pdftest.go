// Package pdftest generates PDF files for tests.
package pdftest

import (
	"bytes"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/pdf"
)

// Engine is shared by the tests of a package, so that they start its child processes once.
var Engine = pdf.NewEngine(pdf.Options{WorkerCount: 2})

// NewWriter returns an empty A5 document that is measured in points.
func NewWriter() *fpdf.Fpdf {
	writer := fpdf.New("P", "pt", "A5", "")
	writer.SetCreationDate(time.Unix(0, 0))
	writer.SetModificationDate(time.Unix(0, 0))
	writer.SetCatalogSort(true)
	writer.SetFont("Helvetica", "", 11)
	return writer
}

// AddTextPage adds a page on which each line of text is a paragraph, or a heading when it starts with "# ".
func AddTextPage(writer *fpdf.Fpdf, text string) {
	encode := writer.UnicodeTranslatorFromDescriptor("")
	writer.AddPage()
	for line := range strings.SplitSeq(text, "\n") {
		content, isHeading := strings.CutPrefix(line, "# ")
		if isHeading {
			writer.SetFont("Helvetica", "B", 16)
		}
		writer.MultiCell(0, 14, encode(content), "", "L", false)
		writer.SetFont("Helvetica", "", 11)
		writer.Ln(8)
	}
}

// Encode returns the bytes of writer's document.
func Encode(tb testing.TB, writer *fpdf.Fpdf) []byte {
	tb.Helper()
	var output bytes.Buffer
	require.NoError(tb, writer.Output(&output))
	return output.Bytes()
}

// BuildPDF returns a PDF with one page from AddTextPage for each of pages.
func BuildPDF(tb testing.TB, pages ...string) []byte {
	tb.Helper()
	writer := NewWriter()
	for _, text := range pages {
		AddTextPage(writer, text)
	}
	return Encode(tb, writer)
}

// BuildProtectedPDF returns a PDF that needs a password.
func BuildProtectedPDF(tb testing.TB) []byte {
	tb.Helper()
	writer := NewWriter()
	writer.SetProtection(0, "user password", "owner password")
	AddTextPage(writer, "Only the password shows this text.")
	return Encode(tb, writer)
}

// WriteFile stores content in a temporary file and returns its path.
func WriteFile(tb testing.TB, content []byte) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), "fixture.pdf")
	require.NoError(tb, os.WriteFile(path, content, 0o600))
	return path
}

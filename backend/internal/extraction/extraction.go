// Package extraction reads the passages of a PDF file from its text layer, and with OCR where it has none.
package extraction

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"

	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/layout"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/pdf"
)

const (
	// MaxPageCount is the length of the longest accepted PDF.
	MaxPageCount = 1000
	// maxWordCount bounds the memory of one extraction. 1,000 dense pages have about 600,000 words.
	maxWordCount = 1_500_000
	// minLetterCount is the least text that can state a rule.
	minLetterCount = 20
)

// The errors that a well-formed PDF can cause.
var (
	ErrTooManyPages = fmt.Errorf("PDF exceeds %d pages or %d words", MaxPageCount, maxWordCount)
	ErrNoText       = errors.New("PDF has no readable text")
)

// Recognizer reads the words in the image of a page. Languages are ISO 639-1 codes.
type Recognizer interface {
	SupportsLanguage(language string) bool
	RecognizeWords(ctx context.Context, image []byte, pageWidth float32, language string) ([]layout.Word, error)
}

// ProgressFunc receives the number of pages read so far. Calls can be concurrent.
type ProgressFunc func(processedPageCount, pageCount int)

// Extractor reads PDF files. It is safe for concurrent use.
type Extractor struct {
	engine     *pdf.Engine
	recognizer Recognizer
}

// New returns an Extractor that reads scanned pages with recognizer.
func New(engine *pdf.Engine, recognizer Recognizer) *Extractor {
	return &Extractor{engine: engine, recognizer: recognizer}
}

// job is the state of one call of Extract.
type job struct {
	*Extractor
	file                  *pdf.Document
	pages                 []layout.Page
	textLayerLetterCounts []int
	onProgress            ProgressFunc
	isPageReported        []bool
	processedPageCount    atomic.Int64
}

// Extract returns the passages of the PDF at path. onProgress may be nil.
// For a bad file it returns ErrTooManyPages, ErrNoText or one of the errors of package pdf.
func (e *Extractor) Extract(ctx context.Context, path string, onProgress ProgressFunc) (passage.Document, error) {
	return e.extractPages(ctx, path, MaxPageCount, onProgress)
}

// ExtractFirstPages is like Extract, but treats the PDF as if it ended after pageCount pages.
func (e *Extractor) ExtractFirstPages(ctx context.Context, path string, pageCount int) (passage.Document, error) {
	return e.extractPages(ctx, path, pageCount, nil)
}

func (e *Extractor) extractPages(ctx context.Context, path string, pageCount int, onProgress ProgressFunc) (passage.Document, error) {
	file, err := e.Open(ctx, path)
	if err != nil {
		return passage.Document{}, err
	}
	pageCount = min(pageCount, file.PageCount())
	current := &job{
		Extractor: e, file: file, onProgress: onProgress,
		pages: make([]layout.Page, pageCount), isPageReported: make([]bool, pageCount),
	}
	if err := current.readTextLayer(ctx); err != nil {
		return passage.Document{}, err
	}
	document, err := current.recognizeScannedPages(ctx, layout.Analyze(current.pages))
	if err != nil {
		return passage.Document{}, err
	}
	for _, letterCount := range countLettersByPage(document) {
		if letterCount >= minLetterCount {
			return document, nil
		}
	}
	return passage.Document{}, ErrNoText
}

// Open parses the PDF at path without reading its pages, and returns the errors of Extract that this reveals.
func (e *Extractor) Open(ctx context.Context, path string) (*pdf.Document, error) {
	file, err := e.engine.Open(ctx, path)
	if err != nil {
		return nil, err
	}
	if file.PageCount() > MaxPageCount {
		return nil, ErrTooManyPages
	}
	return file, nil
}

func (j *job) readTextLayer(ctx context.Context) error {
	var wordCount atomic.Int64
	return j.runInParallel(ctx, len(j.pages), func(ctx context.Context, index int) error {
		page, err := j.file.ReadPage(ctx, index+1)
		if err != nil {
			return err
		}
		if wordCount.Add(int64(len(page.Words))) > maxWordCount {
			return ErrTooManyPages
		}
		j.pages[index] = page
		// A page with less text may still need OCR.
		if len(page.Words) > maxScannedPageLetterCount/2 {
			j.reportPage(index)
		}
		return nil
	})
}

// runInParallel calls process with each index below count, and stops at the first error.
func (j *job) runInParallel(ctx context.Context, count int, process func(ctx context.Context, index int) error) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(j.engine.WorkerCount())
	for index := range count {
		group.Go(func() error { return process(ctx, index) })
	}
	return group.Wait()
}

func (j *job) reportPage(index int) {
	if j.onProgress != nil && !j.isPageReported[index] {
		j.isPageReported[index] = true
		j.onProgress(int(j.processedPageCount.Add(1)), len(j.pages))
	}
}

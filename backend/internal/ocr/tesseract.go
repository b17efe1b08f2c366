// Package ocr recognizes the text of page images with the Tesseract program.
package ocr

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"runtime"
	"slices"
	"strings"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"

	"quibble/backend/internal/layout"
)

const (
	programName = "tesseract"
	pageTimeout = time.Minute
)

// modelNames maps ISO 639-1 codes to the names of Tesseract's language data.
var modelNames = map[string]string{"en": "eng", "de": "deu", "fr": "fra", "es": "spa", "it": "ita"}

// Tesseract runs the tesseract program on the PATH, one process for each CPU at most.
type Tesseract struct {
	slots      *semaphore.Weighted
	listModels func() []string
}

// NewTesseract returns a Tesseract. It looks for the program when the first page needs it.
func NewTesseract() *Tesseract {
	return &Tesseract{
		slots:      semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0))),
		listModels: sync.OnceValue(listInstalledModels),
	}
}

// listInstalledModels returns nil when the program is absent.
func listInstalledModels() []string {
	output, err := runProgram(context.Background(), nil, "--list-langs")
	if err != nil {
		return nil
	}
	return strings.Fields(string(output))
}

// SupportsLanguage reports whether the program and its data for the ISO 639-1 language are installed.
func (t *Tesseract) SupportsLanguage(language string) bool {
	return slices.Contains(t.listModels(), modelNames[language])
}

// RecognizeWords returns the words in image, the JPEG of a page that is pageWidth points wide.
// language is an ISO 639-1 code.
func (t *Tesseract) RecognizeWords(ctx context.Context, image []byte, pageWidth float32, language string) ([]layout.Word, error) {
	if err := t.slots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer t.slots.Release(1)

	output, err := runProgram(ctx, image, "stdin", "stdout", "-l", modelNames[language], "-c", "tessedit_create_hocr=1")
	if err != nil {
		return nil, err
	}
	return parseHOCR(output, pageWidth)
}

func runProgram(ctx context.Context, input []byte, arguments ...string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, pageTimeout)
	defer cancel()
	command := exec.CommandContext(ctx, programName, arguments...)
	// Pages already run in parallel, and OpenMP's threads would spin against each other.
	command.Env = append(os.Environ(), "OMP_THREAD_LIMIT=1")
	command.Stdin = bytes.NewReader(input)
	output, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", programName, errors.Join(err, ctx.Err()))
	}
	return output, nil
}

package evaluation

import (
	"context"
	"encoding/json"
	"errors"
	"io/fs"
	"os"
	"path/filepath"

	"quibble/backend/internal/extraction"
	"quibble/backend/internal/ocr"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/pdf"
)

// NewExtractFunc returns the server's own extraction.
// Unless cacheDirectory is empty, each document is stored there under its file name and extracted only once.
func NewExtractFunc(engine *pdf.Engine, cacheDirectory string) ExtractFunc {
	extractor := extraction.New(engine, ocr.NewTesseract())
	return func(ctx context.Context, path string) (passage.Document, error) {
		if cacheDirectory == "" {
			return extractor.Extract(ctx, path, nil)
		}
		cachePath := filepath.Join(cacheDirectory, filepath.Base(path)+".json")
		var document passage.Document
		if err := readJSON(cachePath, &document); !errors.Is(err, fs.ErrNotExist) {
			return document, err
		}
		document, err := extractor.Extract(ctx, path, nil)
		if err != nil {
			return passage.Document{}, err
		}
		return document, writeJSON(cachePath, document)
	}
}

func writeJSON(path string, value any) error {
	content, err := json.Marshal(value)
	if err != nil {
		return err
	}
	return writeFile(path, content)
}

func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o644)
}

package pdf

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"

	"quibble/backend/internal/layout"
)

// The errors that a file causes. Any other error of this package is a fault of the server.
var (
	ErrNotPDF            = errors.New("file has no PDF header")
	ErrTruncated         = errors.New("PDF has no end-of-file marker")
	ErrPasswordProtected = errors.New("PDF requires a password")
	ErrUnreadable        = errors.New("PDF is malformed")
	ErrTimeout           = errors.New("PDF exceeded the processing timeout")
)

// markerSearchSize is how far from each end of a file its marker is accepted, in bytes.
const markerSearchSize = 1024

// Document is a PDF file that an Engine has opened. It is safe for concurrent use.
type Document struct {
	workers   *pool
	id        string
	path      string
	pageCount int
}

func openDocument(ctx context.Context, workers *pool, path string) (*Document, error) {
	head, tail, err := readFileEnds(path)
	if err != nil {
		return nil, err
	}
	if !bytes.Contains(head, []byte("%PDF-")) {
		return nil, ErrNotPDF
	}
	id := uuid.NewString()
	reply, err := workers.execute(ctx, request{Operation: operationCountPages, DocumentID: id, Path: path})
	if errors.Is(err, ErrUnreadable) && !bytes.Contains(tail, []byte("%%EOF")) {
		return nil, ErrTruncated
	}
	if err != nil {
		return nil, err
	}
	return &Document{workers: workers, id: id, path: path, pageCount: reply.PageCount}, nil
}

// PageCount returns the number of pages.
func (d *Document) PageCount() int { return d.pageCount }

// ReadPage returns the text layer of the 1-based pageNumber.
func (d *Document) ReadPage(ctx context.Context, pageNumber int) (layout.Page, error) {
	reply, err := d.workers.execute(ctx, request{
		Operation: operationReadPage, DocumentID: d.id, Path: d.path, PageIndex: pageNumber - 1,
	})
	if err != nil {
		return layout.Page{}, fmt.Errorf("read page %d: %w", pageNumber, err)
	}
	return reply.Page, nil
}

// RenderPage returns the 1-based pageNumber as a JPEG image whose longer side is pixelSize.
func (d *Document) RenderPage(ctx context.Context, pageNumber, pixelSize int) ([]byte, error) {
	reply, err := d.workers.execute(ctx, request{
		Operation: operationRenderPage, DocumentID: d.id, Path: d.path, PageIndex: pageNumber - 1, PixelSize: pixelSize,
	})
	if err != nil {
		return nil, fmt.Errorf("render page %d: %w", pageNumber, err)
	}
	return reply.JPEG, nil
}

func readFileEnds(path string) (head, tail []byte, err error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, nil, err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return nil, nil, err
	}
	size := min(info.Size(), markerSearchSize)
	head, tail = make([]byte, size), make([]byte, size)
	_, headErr := file.ReadAt(head, 0)
	_, tailErr := file.ReadAt(tail, info.Size()-size)
	return head, tail, errors.Join(headErr, tailErr)
}

// Package pdf reads and renders untrusted PDF files with PDFium.
//
// PDFium runs as WebAssembly, without file system or network access, inside child processes.
// Killing a child enforces the timeout; wazero's own interruption makes every call 2.5 times slower.
package pdf

import (
	"cmp"
	"context"
	"runtime"
	"time"
)

const (
	defaultPageTimeout    = 30 * time.Second
	maxDefaultWorkerCount = 4
)

// Options configures an Engine. The zero value selects the defaults.
type Options struct {
	// WorkerCount limits the child processes. The default is the CPU count, at most 4.
	WorkerCount int
	// PageTimeout limits opening a document, and reading or rendering one page. The default is 30 s.
	PageTimeout time.Duration
}

// Engine runs PDFium in child processes, which start on demand. It is safe for concurrent use.
type Engine struct {
	workerCount            int
	foreground, background *pool
}

// NewEngine returns an Engine. Its child processes end with Close, or with this process.
func NewEngine(options Options) *Engine {
	workerCount := cmp.Or(options.WorkerCount, min(runtime.GOMAXPROCS(0), maxDefaultWorkerCount))
	timeout := cmp.Or(options.PageTimeout, defaultPageTimeout)
	return &Engine{workerCount: workerCount, foreground: newPool(workerCount, timeout), background: newPool(1, timeout)}
}

// WorkerCount returns how many pages of documents from Open the engine processes at once.
func (e *Engine) WorkerCount() int { return e.workerCount }

// Open parses the file at path, which must stay in place while the Document is in use.
// It returns ErrNotPDF, ErrTruncated, ErrPasswordProtected, ErrUnreadable or ErrTimeout for a bad file.
func (e *Engine) Open(ctx context.Context, path string) (*Document, error) {
	return openDocument(ctx, e.foreground, path)
}

// OpenInBackground is like Open, but its documents share one separate process and never delay those from Open.
func (e *Engine) OpenInBackground(ctx context.Context, path string) (*Document, error) {
	return openDocument(ctx, e.background, path)
}

// Close stops the idle child processes. A busy one stops when its call returns.
func (e *Engine) Close() {
	e.foreground.close()
	e.background.close()
}

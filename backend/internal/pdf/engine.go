// Package pdf reads and renders untrusted PDF files with PDFium.
//
// PDFium runs as WebAssembly, without file system or network access, inside child processes.
// Killing a child enforces the timeout; wazero's own interruption makes every call 2.5 times slower.
package pdf

import (
	"cmp"
	"context"
	"runtime"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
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

// Engine is a pool of child processes, which start on demand. It is safe for concurrent use.
type Engine struct {
	options Options
	slots   *semaphore.Weighted
	// firstStart makes one child fill the compilation cache while the others wait.
	firstStart sync.Once

	mutex       sync.Mutex
	idleWorkers []*worker
	isClosed    bool
}

// NewEngine returns an Engine, which the caller must Close.
func NewEngine(options Options) *Engine {
	options.WorkerCount = cmp.Or(options.WorkerCount, min(runtime.GOMAXPROCS(0), maxDefaultWorkerCount))
	options.PageTimeout = cmp.Or(options.PageTimeout, defaultPageTimeout)
	return &Engine{options: options, slots: semaphore.NewWeighted(int64(options.WorkerCount))}
}

// WorkerCount returns how many pages the engine processes at once.
func (e *Engine) WorkerCount() int { return e.options.WorkerCount }

// Close stops the idle child processes. A busy one stops when its call returns.
func (e *Engine) Close() {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	for _, idleWorker := range e.idleWorkers {
		idleWorker.stop()
	}
	e.idleWorkers, e.isClosed = nil, true
}

// execute holds a worker for one request only, so a long document cannot delay a short one.
func (e *Engine) execute(ctx context.Context, message request) (response, error) {
	if err := e.slots.Acquire(ctx, 1); err != nil {
		return response{}, err
	}
	defer e.slots.Release(1)

	activeWorker, err := e.acquireWorker(ctx)
	if err != nil {
		return response{}, err
	}
	ctx, cancel := context.WithTimeoutCause(ctx, e.options.PageTimeout, ErrTimeout)
	defer cancel()
	reply, err := activeWorker.call(ctx, message)
	if err != nil {
		activeWorker.stop()
		return response{}, err
	}
	e.releaseWorker(activeWorker)
	return reply, reply.toError()
}

func (e *Engine) acquireWorker(ctx context.Context) (acquired *worker, err error) {
	e.firstStart.Do(func() { acquired, err = startWorker(ctx) })
	if acquired != nil || err != nil {
		return acquired, err
	}
	if acquired = e.popIdleWorker(); acquired != nil {
		return acquired, nil
	}
	return startWorker(ctx)
}

// popIdleWorker returns the most recently used worker that still runs, or nil.
func (e *Engine) popIdleWorker() *worker {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	for len(e.idleWorkers) > 0 {
		lastIndex := len(e.idleWorkers) - 1
		idleWorker := e.idleWorkers[lastIndex]
		e.idleWorkers = e.idleWorkers[:lastIndex]
		if idleWorker.isRunning() {
			return idleWorker
		}
	}
	return nil
}

func (e *Engine) releaseWorker(released *worker) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.isClosed {
		released.stop()
		return
	}
	e.idleWorkers = append(e.idleWorkers, released)
}

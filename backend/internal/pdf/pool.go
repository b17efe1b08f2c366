package pdf

import (
	"context"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

// pool is a bounded set of child processes, which start on demand.
type pool struct {
	timeout time.Duration
	slots   *semaphore.Weighted
	// firstStart makes one child fill the compilation cache while the others wait.
	firstStart sync.Once

	mutex       sync.Mutex
	idleWorkers []*worker
	isClosed    bool
}

func newPool(workerCount int, timeout time.Duration) *pool {
	return &pool{timeout: timeout, slots: semaphore.NewWeighted(int64(workerCount))}
}

func (p *pool) close() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, idleWorker := range p.idleWorkers {
		idleWorker.stop()
	}
	p.idleWorkers, p.isClosed = nil, true
}

// execute holds a worker for one request only, so a long document cannot delay a short one.
func (p *pool) execute(ctx context.Context, message request) (response, error) {
	if err := p.slots.Acquire(ctx, 1); err != nil {
		return response{}, err
	}
	defer p.slots.Release(1)

	activeWorker, err := p.acquireWorker(ctx)
	if err != nil {
		return response{}, err
	}
	ctx, cancel := context.WithTimeoutCause(ctx, p.timeout, ErrTimeout)
	defer cancel()
	reply, err := activeWorker.call(ctx, message)
	if err != nil {
		activeWorker.stop()
		return response{}, err
	}
	p.releaseWorker(activeWorker)
	return reply, reply.toError()
}

func (p *pool) acquireWorker(ctx context.Context) (acquired *worker, err error) {
	p.firstStart.Do(func() { acquired, err = startWorker(ctx) })
	if acquired != nil || err != nil {
		return acquired, err
	}
	if acquired = p.popIdleWorker(); acquired != nil {
		return acquired, nil
	}
	return startWorker(ctx)
}

// popIdleWorker returns the most recently used worker that still runs, or nil.
func (p *pool) popIdleWorker() *worker {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for len(p.idleWorkers) > 0 {
		lastIndex := len(p.idleWorkers) - 1
		idleWorker := p.idleWorkers[lastIndex]
		p.idleWorkers = p.idleWorkers[:lastIndex]
		if idleWorker.isRunning() {
			return idleWorker
		}
	}
	return nil
}

func (p *pool) releaseWorker(released *worker) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isClosed {
		released.stop()
		return
	}
	p.idleWorkers = append(p.idleWorkers, released)
}

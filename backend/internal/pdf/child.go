package pdf

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"path/filepath"
	"runtime"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	"github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"
	"github.com/wasilibs/wazero-helpers/allocator"
)

const (
	childProcessName = "quibble-pdf-worker"
	// memoryLimitPages is 1 GiB in WebAssembly pages of 64 KiB.
	memoryLimitPages = 16384
	// documentIdleTimeout is how long a child keeps an unused document in memory. The parent needs the most right after the last page.
	documentIdleTimeout = 300 * time.Millisecond
)

// init turns the process into a child when startWorker started it. Dispatching here instead of in
// main works in every executable that imports this package, test binaries included.
func init() {
	if len(os.Args) != 2 || os.Args[0] != childProcessName {
		return
	}
	// The child ends when its input closes, so that a graceful shutdown can finish the current page.
	signal.Ignore(os.Interrupt, syscall.SIGTERM)
	err := serveRequests(os.Args[1])
	fmt.Fprintf(os.Stderr, "%s: %v\n", childProcessName, err)
	os.Exit(1)
}

// getCacheDirectory returns where PDFium's machine code is cached, or "" for a user without a cache
// directory. Compiling takes about 6 s of CPU, and loading from the cache 0.2 s.
func getCacheDirectory() string {
	userDirectory, err := os.UserCacheDir()
	if err != nil {
		return ""
	}
	directory := filepath.Join(userDirectory, "quibble", "pdfium")
	if os.MkdirAll(directory, 0o700) != nil {
		return ""
	}
	return directory
}

func loadPDFium(cacheDirectory string) (pdfium.Pool, error) {
	runtimeConfig := wazero.NewRuntimeConfig().
		WithCoreFeatures(api.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
		WithMemoryLimitPages(memoryLimitPages)
	if cacheDirectory != "" {
		cache, err := wazero.NewCompilationCacheWithDir(cacheDirectory)
		if err != nil {
			return nil, fmt.Errorf("open compilation cache %s: %w", cacheDirectory, err)
		}
		runtimeConfig = runtimeConfig.WithCompilationCache(cache)
	}
	ctx := experimental.WithCompilationWorkers(context.Background(), runtime.GOMAXPROCS(0))
	// The default allocator copies PDFium's memory on the Go heap whenever it grows, and the copies await a collection.
	ctx = experimental.WithMemoryAllocator(ctx, allocator.NewNonMoving())
	return webassembly.Init(webassembly.Config{
		Context:       ctx,
		MaxTotal:      1,
		RuntimeConfig: runtimeConfig,
		FSConfig:      wazero.NewFSConfig(), // The default would mount the host's root directory.
		Stdout:        io.Discard,
		Stderr:        io.Discard,
	})
}

// receiveRequests decodes standard input, and exits the process when the parent closes it.
func receiveRequests(messages chan<- request) {
	decoder := gob.NewDecoder(os.Stdin)
	for {
		var message request
		if decoder.Decode(&message) != nil {
			os.Exit(0)
		}
		messages <- message
	}
}

// serveRequests returns only when it fails.
func serveRequests(cacheDirectory string) error {
	messages := make(chan request, 1)
	go receiveRequests(messages)

	pool, err := loadPDFium(cacheDirectory)
	if err != nil {
		return err
	}
	current := &sandbox{pool: pool}
	encoder := gob.NewEncoder(os.Stdout)
	idleTimer := time.NewTimer(documentIdleTimeout)
	for {
		select {
		case <-idleTimer.C:
			current.closeDocument()
			debug.FreeOSMemory()
		case message := <-messages:
			reply, err := current.handleRequest(message)
			if err != nil {
				// A WebAssembly trap leaves the instance in an undefined state.
				current.closeDocument()
				reply = response{ErrorMessage: err.Error(), IsPasswordProtected: errors.Is(err, pdfiumerrors.ErrPassword)}
			}
			if err := encoder.Encode(reply); err != nil {
				return fmt.Errorf("write response: %w", err)
			}
			idleTimer.Reset(documentIdleTimeout)
		}
	}
}

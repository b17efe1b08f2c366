package pdf

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"os"
	"os/exec"

	"quibble/backend/internal/layout"
)

type operation int

const (
	operationPing operation = iota
	operationCountPages
	operationReadPage
	operationRenderPage
)

// request is a message to a child process.
type request struct {
	Operation operation
	// DocumentID lets the child reuse the document that it has open.
	DocumentID string
	Path       string
	PageIndex  int
	PixelSize  int
}

// response is a child process's reply to a request.
type response struct {
	PageCount           int
	Page                layout.Page
	JPEG                []byte
	ErrorMessage        string
	IsPasswordProtected bool
}

func (r response) toError() error {
	switch {
	case r.IsPasswordProtected:
		return ErrPasswordProtected
	case r.ErrorMessage != "":
		return fmt.Errorf("%w: %s", ErrUnreadable, r.ErrorMessage)
	default:
		return nil
	}
}

// worker is the parent's handle on a child process.
type worker struct {
	process *os.Process
	encoder *gob.Encoder
	decoder *gob.Decoder
	exited  chan struct{}
}

// startWorker runs this executable as a child process and waits until it has loaded PDFium.
func startWorker(ctx context.Context) (*worker, error) {
	executablePath, err := os.Executable()
	if err != nil {
		return nil, fmt.Errorf("locate executable of PDF worker: %w", err)
	}
	command := &exec.Cmd{
		Path:   executablePath,
		Args:   []string{childProcessName, getCacheDirectory()},
		Env:    []string{}, // The child needs none of the server's secrets.
		Stderr: os.Stderr,
	}
	input, inputErr := command.StdinPipe()
	output, outputErr := command.StdoutPipe()
	if err := errors.Join(inputErr, outputErr); err != nil {
		return nil, fmt.Errorf("open pipes of PDF worker: %w", err)
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start PDF worker: %w", err)
	}

	started := &worker{
		process: command.Process,
		encoder: gob.NewEncoder(input),
		decoder: gob.NewDecoder(output),
		exited:  make(chan struct{}),
	}
	go func() {
		_ = command.Wait() // A call in progress reports the exit as a closed pipe.
		close(started.exited)
	}()
	if _, err := started.call(ctx, request{Operation: operationPing}); err != nil {
		started.stop()
		return nil, fmt.Errorf("start PDF worker: %w", err)
	}
	return started, nil
}

// call sends message and waits for the reply. It kills the process when ctx ends first.
func (w *worker) call(ctx context.Context, message request) (response, error) {
	cancelStop := context.AfterFunc(ctx, w.stop)
	var reply response
	err := w.encoder.Encode(message)
	if err == nil {
		err = w.decoder.Decode(&reply)
	}
	if !cancelStop() {
		return response{}, context.Cause(ctx)
	}
	if err != nil {
		return response{}, fmt.Errorf("PDF worker %d exited: %w", w.process.Pid, err)
	}
	return reply, nil
}

func (w *worker) isRunning() bool {
	select {
	case <-w.exited:
		return false
	default:
		return true
	}
}

func (w *worker) stop() {
	_ = w.process.Kill() // It fails only when the process has already exited.
	<-w.exited
}

package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"quibble/backend/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	// unroutedRequestTimeout applies until a request is matched to an operation, which has its own.
	unroutedRequestTimeout = 30 * time.Second
	idleTimeout            = 2 * time.Minute
	shutdownTimeout        = 10 * time.Second
	maxHeaderBytes         = 32 << 10
)

// Listen opens port on every network interface.
func Listen(ctx context.Context, port uint16) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", port))
	if err != nil {
		return nil, fmt.Errorf("cannot open port %d (PORT sets it): %w", port, err)
	}
	return listener, nil
}

// Serve runs the API on listener, metrics, room events, the job workers, the startup tasks and then the periodic jobs.
// When ctx is done, it lets running requests and jobs finish and returns nil.
func (a *App) Serve(ctx context.Context, listener net.Listener, options httpapi.Options) error {
	router, err := httpapi.NewRouter(a.Services, a.deps.Logger, options)
	if err != nil {
		return err
	}
	stopWorkers, err := a.Queue.StartWorkers()
	if err != nil {
		return err
	}
	defer stopWorkers()

	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(groupCtx, listener, router) })
	if a.deps.MetricsListener != nil {
		group.Go(func() error { return a.serveHTTP(groupCtx, a.deps.MetricsListener, a.newMetricsHandler()) })
	}
	group.Go(func() error {
		a.Rooms.Events.Run(groupCtx)
		return nil
	})
	group.Go(func() error {
		for _, task := range a.startupTasks {
			if err := task(groupCtx); err != nil {
				return fmt.Errorf("run startup task: %w", err)
			}
		}
		a.isReady.Store(true)
		a.deps.Logger.InfoContext(ctx, "server is ready", "address", listener.Addr().String())
		a.Queue.RunScheduler(groupCtx, a.deps.Now)
		return nil
	})
	if err := group.Wait(); !errors.Is(err, context.Canceled) {
		return err
	}
	return nil
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       unroutedRequestTimeout,
		WriteTimeout:      unroutedRequestTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.deps.Logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	select {
	case err := <-serveResult:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.deps.Logger.WarnContext(ctx, "closing connections that outlasted the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}

package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/httpserver"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API and the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return serve(command.Context()) },
	}
}

// serve runs one instance until ctx ends, and returns once its requests have drained.
func serve(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.Database.URL, settings.StatementTimeout)
	if err != nil {
		return err
	}
	defer pool.Close()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
	instance, err := newInstance(ctx, settings, pool, logger)
	if err != nil {
		return err
	}

	if err := instance.Handlers.Photos.PrepareDirectory(); err != nil {
		return fmt.Errorf("UPLOAD_DIRECTORY is not writable: %w", err)
	}

	// The workers outlive ctx, because the requests that drain still depend on them.
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { instance.Run(workerCtx) })
	defer workers.Wait()
	defer stopWorkers()

	servers, ctx := errgroup.WithContext(ctx)
	servers.Go(func() error { return listenAndServe(ctx, "HTTP_ADDR", settings.HTTPAddr, instance.Router, logger) })
	if settings.MetricsAddr != "" {
		metrics := httpserver.NewMetricsHandler(pool, instance.Handlers.Search.IsReady)
		servers.Go(func() error { return listenAndServe(ctx, "METRICS_ADDR", settings.MetricsAddr, metrics, logger) })
	}
	return servers.Wait()
}

func listenAndServe(ctx context.Context, variable, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("listen on %s: %w", variable, err)
	}
	logger.Info("listening", "variable", variable, "address", listener.Addr().String())
	return httpserver.Serve(ctx, listener, handler, logger)
}

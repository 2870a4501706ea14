package main

import (
	"context"
	"log/slog"
	"net/http"
	"os"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/app"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API and the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return serve(command.Context()) },
	}
}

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
	instance, err := app.New(ctx, settings, app.Dependencies{Pool: pool, Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	go instance.Run(ctx)
	server := &http.Server{Addr: settings.HTTPAddr, Handler: instance.Router}
	context.AfterFunc(ctx, func() { server.Close() })
	return server.ListenAndServe()
}

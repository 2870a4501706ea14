package main

import (
	"context"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/app"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/mailer"
)

// newInstance assembles an instance on the system clock and the SMTP server of settings.
func newInstance(
	ctx context.Context, settings config.Server, pool *pgxpool.Pool, logger *slog.Logger,
) (*app.App, error) {
	return app.New(ctx, settings, app.Dependencies{
		Pool:   pool,
		Clock:  clock.System{},
		Sender: mailer.NewSMTPSender(settings.SMTP),
		Logger: logger,
	})
}

// runOnInstance calls run with an instance that serves no requests and runs no workers.
func runOnInstance(ctx context.Context, run func(*app.App) error) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	pool, err := connectConsole(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	instance, err := newInstance(ctx, settings, pool, slog.Default())
	if err != nil {
		return err
	}
	return run(instance)
}

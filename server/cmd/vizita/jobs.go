package main

import (
	"context"
	"log/slog"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/app"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/mailer"
)

func newJobsCommand() *cobra.Command {
	return newGroupCommand("jobs", "Work with the scheduled jobs", &cobra.Command{
		Use:   "run",
		Short: "Run each scheduled job once; needs the same environment as serve",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runJobs(command.Context()) },
	})
}

func runJobs(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	pool, err := connectConsole(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	instance, err := app.New(ctx, settings, app.Dependencies{
		Pool:   pool,
		Clock:  clock.System{},
		Sender: mailer.NewSMTPSender(settings.SMTP),
		Logger: slog.Default(),
	})
	if err != nil {
		return err
	}
	return instance.Jobs.RunAll(ctx)
}

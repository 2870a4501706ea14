package main

import (
	"github.com/spf13/cobra"

	"vizita.app/server/internal/app"
)

func newJobsCommand() *cobra.Command {
	return newGroupCommand("jobs", "Work with the scheduled jobs", &cobra.Command{
		Use:   "run",
		Short: "Run each scheduled job once; needs the same environment as serve",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return runOnInstance(ctx, func(instance *app.App) error { return instance.Jobs.RunAll(ctx) })
		},
	})
}

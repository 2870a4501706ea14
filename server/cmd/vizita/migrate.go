package main

import (
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations, cities and specialties included",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			pool, err := connectConsole(command.Context())
			if err != nil {
				return err
			}
			defer pool.Close()
			if err := database.Migrate(stdlib.OpenDBFromPool(pool)); err != nil {
				return err
			}
			_, err = fmt.Fprintln(command.OutOrStdout(), "The database is up to date.")
			return err
		},
	}
}

// Command vizita runs the API server and the administrator's console.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "vizita:", escapeLines(err.Error()))
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:           "vizita",
		Short:         "Vizita's API server and console",
		SilenceErrors: true,
		SilenceUsage:  true,
	}
	root.AddCommand(
		newMigrateCommand(), newServeCommand(), newProvidersCommand(), newReportsCommand(), newUsersCommand(), newJobsCommand(),
	)
	return root
}

// newGroupCommand returns a command that only holds subcommands. It is runnable because cobra otherwise
// answers a mistyped subcommand with the help text and exit code 0.
func newGroupCommand(name, summary string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: summary,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// connectConsole opens a pool without a statement timeout on DATABASE_URL.
func connectConsole(ctx context.Context) (*pgxpool.Pool, error) {
	settings, err := config.LoadDatabase()
	if err != nil {
		return nil, err
	}
	return database.Connect(ctx, settings.URL, 0)
}

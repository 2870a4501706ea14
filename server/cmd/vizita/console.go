package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/provider"
)

// console holds what the review commands share during one run.
type console struct {
	providers *provider.Service
	catalog   *catalog.Catalog
	command   *cobra.Command
	isJSON    bool
}

// withConsole adds the --json flag to command, and makes it connect to the database and call run.
func withConsole(command *cobra.Command, run func(ctx context.Context, c console, args []string) error) *cobra.Command {
	isJSON := command.Flags().Bool("json", false, "print JSON instead of text")
	command.RunE = func(command *cobra.Command, args []string) error {
		ctx := command.Context()
		pool, err := connectConsole(ctx)
		if err != nil {
			return err
		}
		defer pool.Close()
		loaded, err := catalog.Load(ctx, pool)
		if err != nil {
			return err
		}
		// No review command touches photo files.
		providers := provider.NewService(pool, clock.System{}, loaded, nil)
		return run(ctx, console{providers: providers, catalog: loaded, command: command, isJSON: *isJSON}, args)
	}
	return command
}

// printResult writes value with --json, and text without it.
func (c console) printResult(value any, text string) error {
	if c.isJSON {
		return writeJSON(c.command.OutOrStdout(), value)
	}
	_, err := io.WriteString(c.command.OutOrStdout(), text)
	return err
}

func addAdministratorFlag(command *cobra.Command) *string {
	loginName := cmp.Or(os.Getenv("SUDO_USER"), os.Getenv("USER"), "console")
	return command.Flags().String("by", loginName, "administrator's name for the record")
}

func parseID(argument string) (uuid.UUID, error) {
	id, err := uuid.Parse(argument)
	if err != nil {
		return uuid.Nil, fmt.Errorf("ID %q is not a UUID", argument)
	}
	return id, nil
}

// addReasonFlag adds the --reason flag, which must not be blank.
func addReasonFlag(command *cobra.Command) *string {
	reason := command.Flags().String("reason", "", "why; the owner reads this in the app (required)")
	command.PreRunE = func(*cobra.Command, []string) error {
		if *reason = strings.TrimSpace(*reason); *reason == "" {
			return errors.New("--reason is required")
		}
		return nil
	}
	return reason
}

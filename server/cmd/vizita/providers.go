package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/apperror"
)

func newProvidersCommand() *cobra.Command {
	return newGroupCommand("providers", "Import and review listings",
		newImportCommand(),
		newListProvidersCommand(),
		newShowProviderCommand(),
		newPublishCommand(),
		newRejectCommand(),
		newHideCommand(),
	)
}

// withProviderID is withConsole for a command whose only argument is the id of a provider.
func withProviderID(
	command *cobra.Command, run func(ctx context.Context, c console, providerID uuid.UUID) error,
) *cobra.Command {
	command.Args = cobra.ExactArgs(1)
	return withConsole(command, func(ctx context.Context, c console, args []string) error {
		providerID, err := parseID(args[0])
		if err != nil {
			return err
		}
		err = run(ctx, c, providerID)
		if errors.Is(err, apperror.ErrNotFound) {
			return fmt.Errorf("no provider has ID %s", providerID)
		}
		return err
	})
}

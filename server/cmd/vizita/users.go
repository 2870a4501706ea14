package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/app"
	"vizita.app/server/internal/apperror"
)

func newUsersCommand() *cobra.Command {
	return newGroupCommand("users", "Act on a user's written request", newDeleteUserCommand())
}

func newDeleteUserCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "delete EMAIL",
		Short: "Delete an account as its user would in the app; needs the same environment as serve",
		Args:  cobra.ExactArgs(1),
	}
	isConfirmed := command.Flags().BoolP("yes", "y", false, "delete without asking")
	command.RunE = func(command *cobra.Command, args []string) error {
		ctx, email := command.Context(), args[0]
		if !*isConfirmed && !askConfirmation(ctx, command, fmt.Sprintf("Permanently delete the account of %q?", email)) {
			return errNotConfirmed
		}
		err := runOnInstance(ctx, func(instance *app.App) error {
			return instance.Handlers.Accounts.DeleteAccountByEmail(ctx, email)
		})
		if errors.Is(err, apperror.ErrNotFound) || errors.Is(err, apperror.ErrValidationFailed) {
			return fmt.Errorf("no account has the email %q", email)
		}
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), "Deleted the account of %q.\n", email)
		return err
	}
	return command
}

package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/appointment"
)

func newHideCommand() *cobra.Command {
	command := &cobra.Command{Use: "hide ID --reason TEXT", Short: "Unlist a provider and cancel its future appointments"}
	reason, administrator := addReasonFlag(command), addAdministratorFlag(command)
	isConfirmed := command.Flags().BoolP("yes", "y", false, "cancel future appointments without asking")
	return withProviderID(command, func(ctx context.Context, c console, providerID uuid.UUID) error {
		appointments, err := c.providers.ListFutureAppointments(ctx, providerID)
		if err != nil {
			return err
		}
		if len(appointments) > 0 {
			header := []string{"ID", "KIND", "START", "PATIENT", "PHONE"}
			command.PrintErr("Hiding cancels these appointments. Patients without an account get no notice: phone them.\n",
				formatList(appointments, header, formatAppointmentRow))
			if !*isConfirmed && !askConfirmation(ctx, command, fmt.Sprintf("Hide and cancel %d?", len(appointments))) {
				return errNotConfirmed
			}
		}
		if _, err := c.providers.HideAfterConfirmation(ctx, providerID, *reason, *administrator, appointments); err != nil {
			return err
		}
		return c.printDecision(ctx, providerID, "Hid")
	})
}

func formatAppointmentRow(future appointment.Future) []string {
	return []string{
		future.ID.String(), string(future.Kind), formatOptionalInstant(future.Start),
		formatOptional(future.PatientName), formatOptional(future.ContactPhone),
	}
}

package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/appointment"
)

var errNotConfirmed = errors.New("not confirmed, so nothing changed; pass --yes to skip the question")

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

// askConfirmation reports whether the answer is yes. The end of the input and Ctrl-C both mean no.
func askConfirmation(ctx context.Context, command *cobra.Command, question string) bool {
	command.PrintErr(question, " [y/N] ")
	answers := make(chan string, 1)
	go func() {
		scanner := bufio.NewScanner(command.InOrStdin())
		scanner.Scan()
		answers <- strings.ToLower(strings.TrimSpace(scanner.Text()))
	}()
	select {
	case answer := <-answers:
		return answer == "y" || answer == "yes"
	case <-ctx.Done():
		return false
	}
}

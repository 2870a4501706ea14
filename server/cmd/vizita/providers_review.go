package main

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/provider"
)

func newPublishCommand() *cobra.Command {
	command := &cobra.Command{Use: "publish ID", Short: "Publish a provider, or approve its pending changes"}
	administrator := addAdministratorFlag(command)
	return withProviderID(command, func(ctx context.Context, c console, providerID uuid.UUID) error {
		if _, err := c.providers.Publish(ctx, providerID, *administrator); err != nil {
			return err
		}
		return c.printDecision(ctx, providerID, "Published")
	})
}

func newRejectCommand() *cobra.Command {
	command := &cobra.Command{Use: "reject ID --reason TEXT", Short: "Reject a pending provider, or its pending changes"}
	reason, administrator := addReasonFlag(command), addAdministratorFlag(command)
	return withProviderID(command, func(ctx context.Context, c console, providerID uuid.UUID) error {
		listing, err := c.providers.Reject(ctx, providerID, *reason, *administrator)
		if err != nil {
			return err
		}
		if listing.Status == provider.StatusPublished {
			return c.printDecision(ctx, providerID, "Rejected the pending changes of")
		}
		return c.printDecision(ctx, providerID, "Rejected")
	})
}

// printDecision prints the values that are now stored, because the owner can edit them until the decision.
func (c console) printDecision(ctx context.Context, providerID uuid.UUID, verb string) error {
	view, err := c.loadProviderView(ctx, providerID)
	if err != nil {
		return fmt.Errorf("the decision is saved, but reading it back failed: %w", err)
	}
	qualifications := strings.Join(view.Specialties, " | ")
	if view.Title != nil {
		qualifications = *view.Title + "; " + qualifications
	}
	return c.printResult(view, escapeControlCharacters(fmt.Sprintf("%s %s (%s).", verb, view.Name, qualifications))+"\n")
}

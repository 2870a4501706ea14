package main

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/provider"
)

func newListProvidersCommand() *cobra.Command {
	command := &cobra.Command{Use: "list", Short: "List providers, least recently updated first", Args: cobra.NoArgs}
	var filter provider.ListFilter
	command.Flags().StringVar(&filter.Status, "status", "", "only this status: pending, published or hidden")
	command.Flags().BoolVar(&filter.NeedsReview, "needs-review", false, "only new profiles and pending changes")
	return withConsole(command, func(ctx context.Context, c console, _ []string) error {
		statuses := []string{provider.StatusPending, provider.StatusPublished, provider.StatusHidden}
		if filter.Status != "" && !slices.Contains(statuses, filter.Status) {
			return fmt.Errorf("--status %q is not one of %v", filter.Status, statuses)
		}
		overviews, err := c.providers.List(ctx, filter)
		if err != nil {
			return err
		}
		header := []string{"ID", "KIND", "NAME", "CITY", "STATUS", "REVIEW", "REPORTS", "UPDATED"}
		return c.printResult(overviews, cmp.Or(formatList(overviews, header, formatOverviewRow), "No providers match.\n"))
	})
}

func formatOverviewRow(overview provider.Overview) []string {
	review := ""
	switch {
	case overview.HasPendingChanges:
		review = "pending changes"
	case overview.Status == provider.StatusPending:
		review = overview.ReviewState
	}
	return []string{
		overview.ID.String(), overview.Kind, overview.Name, overview.City, overview.Status, review,
		strconv.Itoa(overview.OpenReportCount), formatInstant(overview.UpdatedAt),
	}
}

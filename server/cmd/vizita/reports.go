package main

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/provider"
)

func newReportsCommand() *cobra.Command {
	return newGroupCommand("reports", "Handle reported listings", newListReportsCommand(), newResolveReportCommand())
}

func newListReportsCommand() *cobra.Command {
	command := &cobra.Command{Use: "list", Short: "List open reports, oldest first", Args: cobra.NoArgs}
	var filter provider.ReportFilter
	command.Flags().BoolVar(&filter.IncludesResolved, "all", false, "include resolved reports")
	return withConsole(command, func(ctx context.Context, c console, _ []string) error {
		reports, err := c.providers.ListReports(ctx, filter)
		if err != nil {
			return err
		}
		return c.printResult(reports, cmp.Or(formatReports(reports), "No reports.\n"))
	})
}

func newResolveReportCommand() *cobra.Command {
	command := &cobra.Command{Use: "resolve ID", Short: "Close a report", Args: cobra.ExactArgs(1)}
	note := command.Flags().String("note", "", "what was done, for the record")
	administrator := addAdministratorFlag(command)
	return withConsole(command, func(ctx context.Context, c console, args []string) error {
		reportID, err := parseID(args[0])
		if err != nil {
			return err
		}
		if err := c.providers.ResolveReport(ctx, reportID, *note, *administrator); err != nil {
			return err
		}
		return c.printResult(map[string]any{"id": reportID, "resolved": true}, fmt.Sprintf("Resolved report %s.\n", reportID))
	})
}

func formatReports(reports []provider.Report) string {
	header := []string{"ID", "CREATED", "PROVIDER ID", "PROVIDER", "REASON", "RESOLVED", "DETAILS"}
	return formatList(reports, header, func(report provider.Report) []string {
		return []string{
			report.ID.String(), formatInstant(report.CreatedAt), report.ProviderID.String(), report.ProviderName,
			report.Reason, formatOptionalInstant(report.ResolvedAt),
			strings.ReplaceAll(formatOptional(report.Details), "\n", " "),
		}
	})
}

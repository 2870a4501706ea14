package main

import (
	"cmp"
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"vizita.app/server/internal/provider"
)

func newShowProviderCommand() *cobra.Command {
	command := &cobra.Command{Use: "show ID", Short: "Show a provider with its pending changes, reports and decisions"}
	return withProviderID(command, func(ctx context.Context, c console, providerID uuid.UUID) error {
		view, err := c.loadProviderView(ctx, providerID)
		if err != nil {
			return err
		}
		return c.printResult(view, formatProvider(view))
	})
}

func (c console) loadProviderView(ctx context.Context, providerID uuid.UUID) (providerView, error) {
	details, err := c.providers.GetReviewDetails(ctx, providerID)
	if err != nil {
		return providerView{}, err
	}
	return newProviderView(c.catalog, details), nil
}

func formatProvider(view providerView) string {
	decisionHeader := []string{"TIME", "ACTION", "BY", "NAME", "REASON"}
	return formatProviderFields(view) +
		formatSection("Pending changes", formatPendingChanges(view)) +
		formatSection("Services", formatList(view.Services, []string{"NAME", "MINUTES", "EUR"}, formatServiceRow)) +
		formatSection("Members", formatList(view.Members, []string{"NAME", "EMAIL"}, formatMemberRow)) +
		formatSection("Open reports", formatReports(view.OpenReports)) +
		formatSection("Decisions", formatList(view.Decisions, decisionHeader, formatDecisionRow))
}

func formatSection(heading, table string) string {
	if table == "" {
		return ""
	}
	return "\n" + heading + "\n" + table
}

func formatProviderFields(view providerView) string {
	status := view.Status
	if view.ReviewState != view.Status {
		status += " (" + view.ReviewState + ")"
	}
	return formatTable([][]string{
		{"ID", view.ID.String()},
		{"Kind", view.Kind},
		{"Name", view.Name},
		{"Title", formatOptional(view.Title)},
		{"Specialties", strings.Join(view.Specialties, " | ")},
		{"Status", status},
		{"Reason", formatOptional(view.ReviewReason)},
		{"Licence number", formatOptional(view.LicenceNumber)},
		{"Phone", view.Phone},
		{"Address", view.Address},
		{"City", view.City},
		{"Pin", fmt.Sprintf("%.5f, %.5f (%s)", view.Lat, view.Lng, view.PinSource)},
		{"Languages", strings.Join(view.Languages, ", ")},
		{"Description", strings.ReplaceAll(view.Description, "\n", " ")},
		{"Photo", formatOptional(view.PhotoURL)},
		{"Clinic", formatOptional(view.ClinicName)},
		{"Updated", formatInstant(view.UpdatedAt)},
	})
}

// formatPendingChanges lists each field whose pending value differs from the approved one.
func formatPendingChanges(view providerView) string {
	pending := view.PendingChanges
	if pending == nil {
		return ""
	}
	rows := [][]string{{"FIELD", "APPROVED", "PENDING"}}
	for _, row := range [][]string{
		{"Name", view.Name, pending.Name},
		{"Title", formatOptional(view.Title), formatOptional(pending.Title)},
		{"Specialties", strings.Join(view.Specialties, " | "), strings.Join(pending.Specialties, " | ")},
	} {
		if approvedValue, pendingValue := row[1], row[2]; approvedValue != pendingValue {
			rows = append(rows, row)
		}
	}
	return formatTable(rows)
}

func formatServiceRow(service serviceView) []string {
	return []string{service.Name, strconv.Itoa(service.DurationMin), formatOptional(service.PriceEur)}
}

func formatMemberRow(member provider.Member) []string {
	return []string{member.DisplayName, member.Email}
}

func formatDecisionRow(decision decisionView) []string {
	return []string{
		formatInstant(decision.DecidedAt), decision.Action, cmp.Or(formatOptional(decision.DecidedBy), "(server)"),
		decision.Name, formatOptional(decision.Reason),
	}
}

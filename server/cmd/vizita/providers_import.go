package main

import (
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/importer"
)

func newImportCommand() *cobra.Command {
	var options importer.Options
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Load listings from a .csv or .xlsx file, all rows or none",
		Long: `Load listings from a .csv or .xlsx file, all rows or none. A known external_id updates its listing.

Columns:  external_id, kind, name, specialties, city, address, lat, lng, phone
Optional: title, languages, services, owner_email
Separate the items of specialties, languages and services with |.`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return importListings(command, arguments[0], options)
		},
	}
	command.Flags().BoolVar(&options.ShouldPublish, "publish", false, "publish the listings instead of leaving them for review")
	command.Flags().BoolVar(&options.IsDryRun, "dry-run", false, "check the file and report, but write nothing")
	return command
}

func importListings(command *cobra.Command, path string, options importer.Options) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	pool, err := connectConsole(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()
	catalog, err := catalog.Load(command.Context(), pool)
	if err != nil {
		return err
	}
	file, err := importer.ParseFile(path, content, catalog)
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	options.OnProgress = func(doneCount, totalCount int) {
		if doneCount < totalCount {
			command.PrintErrf("%d of %d rows\n", doneCount, totalCount)
		}
	}
	report, err := importer.ImportFile(command.Context(), pool, file, options, clock.System{}.Now())
	if err != nil {
		return err
	}
	_, err = fmt.Fprint(command.OutOrStdout(), formatImportReport(file, report, options))
	return err
}

func formatImportReport(file importer.File, report importer.Report, options importer.Options) string {
	var text strings.Builder
	for _, title := range file.ListIgnoredColumns() {
		fmt.Fprintf(&text, "Ignored the unknown column %q.\n", title)
	}
	for _, row := range report.Skipped {
		fmt.Fprintf(&text, "Skipped line %d (%q): the listing has an owner, or its owner deleted it.\n", row.Line, row.ExternalID)
	}
	fmt.Fprintf(&text, "Created %d, updated %d, unchanged %d, skipped %d.\n",
		report.CreatedCount, report.UpdatedCount, report.UnchangedCount, len(report.Skipped))
	if options.IsDryRun {
		text.WriteString("Dry run: nothing was written.\n")
	}
	return text.String()
}

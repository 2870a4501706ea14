package main

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"time"
	"unicode"
	"unicode/utf16"

	"vizita.app/server/internal/localtime"
)

const emptyCell = "-"

// escapeControlCharacters replaces each character that a terminal would act on, or that hides or reorders
// text, with its \u escape. The escapes are also valid inside a JSON string.
func escapeControlCharacters(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if !unicode.In(character, unicode.Cc, unicode.Cf, unicode.Zl, unicode.Zp) {
			escaped.WriteRune(character)
			continue
		}
		for _, codeUnit := range utf16.AppendRune(nil, character) {
			fmt.Fprintf(&escaped, `\u%04x`, codeUnit)
		}
	}
	return escaped.String()
}

// escapeLines applies escapeControlCharacters to each line of text and keeps the line breaks.
func escapeLines(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = escapeControlCharacters(line)
	}
	return strings.Join(lines, "\n")
}

// formatTable aligns rows in columns and escapes each cell.
func formatTable(rows [][]string) string {
	var table strings.Builder
	// Writes to a strings.Builder cannot fail.
	writer := tabwriter.NewWriter(&table, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		cells := make([]string, len(row))
		for index, cell := range row {
			cells[index] = escapeControlCharacters(cmp.Or(cell, emptyCell))
		}
		fmt.Fprintln(writer, strings.Join(cells, "\t"))
	}
	writer.Flush()
	return table.String()
}

// formatList returns a table with one row per item, or an empty string if there are no items.
func formatList[T any](items []T, header []string, formatRow func(T) []string) string {
	if len(items) == 0 {
		return ""
	}
	rows := [][]string{header}
	for _, item := range items {
		rows = append(rows, formatRow(item))
	}
	return formatTable(rows)
}

func writeJSON(output io.Writer, value any) error {
	encoded, err := json.MarshalIndent(value, "", "  ")
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, escapeLines(string(encoded)))
	return err
}

// formatInstant returns instant in Kosovo's wall time.
func formatInstant(instant time.Time) string {
	return instant.In(localtime.Zone).Format("2006-01-02 15:04")
}

func formatOptionalInstant(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return formatInstant(*instant)
}

func formatOptional(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

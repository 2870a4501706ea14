package importer

import (
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"vizita.app/server/internal/textnorm"
)

var (
	requiredColumns = []string{"external_id", "kind", "name", "specialties", "city", "address", "lat", "lng", "phone"}
	optionalColumns = []string{"title", "languages", "services", "owner_email"}
	knownColumns    = slices.Concat(requiredColumns, optionalColumns)
)

// minHeaderColumnCount distinguishes a header with missing columns from a title that happens to name one.
const minHeaderColumnCount = 3

// header holds the column of each cell, or an empty string for a cell that names none.
type header struct {
	columns []string
	// ignoredTitles are the cells that name no known column.
	ignoredTitles []string
}

// findColumn ignores case, spaces and punctuation: "External ID" names external_id.
func findColumn(title string) (column string, isFound bool) {
	key := strings.Join(textnorm.SplitWords(title), "")
	for _, column := range knownColumns {
		if strings.ReplaceAll(column, "_", "") == key {
			return column, true
		}
	}
	return "", false
}

func isHeader(cells []string) bool {
	columnCount := 0
	for _, cell := range cells {
		if _, isFound := findColumn(cell); isFound {
			columnCount++
		}
	}
	return columnCount >= minHeaderColumnCount
}

func parseHeader(record record) (header, error) {
	var result header
	for _, cell := range record.cells {
		column, isFound := findColumn(cell)
		if isFound && result.hasColumn(column) {
			return header{}, fmt.Errorf("line %d: the column %s occurs twice", record.line, column)
		}
		if !isFound && !isBlank(cell) {
			result.ignoredTitles = append(result.ignoredTitles, textnorm.CleanLine(cell))
		}
		result.columns = append(result.columns, column)
	}
	if missing := slices.DeleteFunc(slices.Clone(requiredColumns), result.hasColumn); len(missing) > 0 {
		return header{}, fmt.Errorf("line %d: the header lacks the columns: %s", record.line, strings.Join(missing, ", "))
	}
	return result, nil
}

func (h header) hasColumn(column string) bool { return slices.Contains(h.columns, column) }

// getCell returns the value of column in record, with white space collapsed.
func (h header) getCell(record record, column string) string {
	index := slices.Index(h.columns, column)
	if index < 0 || index >= len(record.cells) {
		return ""
	}
	return norm.NFC.String(textnorm.CleanLine(record.cells[index]))
}

func isBlank(cell string) bool { return strings.TrimSpace(cell) == "" }

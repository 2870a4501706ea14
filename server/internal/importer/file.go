package importer

import (
	"errors"
	"fmt"
	"strings"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/provider"
)

// maxReportedProblems keeps the report of a file with one mistake on every line readable.
const maxReportedProblems = 50

// File holds the validated listings of one file.
type File struct {
	header header
	rows   []row
}

// row is one listing. The fields of columns that the file lacks are empty.
type row struct {
	line       int
	externalID string
	input      provider.Input
	ownerEmail string
}

// Problem is one rejected value.
type Problem struct {
	Line   int
	Column string
	Value  string
	Reason string
}

// Problems lists the rejected values of a file in line order.
type Problems []Problem

func (p Problems) Error() string {
	lines := []string{fmt.Sprintf("nothing was imported; invalid values: %d", len(p))}
	for _, problem := range p[:min(len(p), maxReportedProblems)] {
		lines = append(lines, fmt.Sprintf("line %d, column %s, value %q: %s",
			problem.Line, problem.Column, problem.Value, problem.Reason))
	}
	if len(p) > maxReportedProblems {
		lines = append(lines, fmt.Sprintf("and %d more", len(p)-maxReportedProblems))
	}
	return strings.Join(lines, "\n")
}

// ParseFile reads a CSV file or, if fileName ends in .xlsx, a workbook. It returns Problems if a row is invalid.
func ParseFile(fileName string, content []byte, catalog *catalog.Catalog) (File, error) {
	records, err := readRecords(fileName, content)
	if err != nil {
		return File{}, err
	}
	header, err := parseHeader(records[0])
	if err != nil {
		return File{}, err
	}
	file, parser := File{header: header}, newRowParser(header, catalog)
	for _, record := range records[1:] {
		if !isBlank(strings.Join(record.cells, "")) {
			file.rows = append(file.rows, parser.parseRow(record))
		}
	}
	if len(parser.problems) > 0 {
		return File{}, parser.problems
	}
	if len(file.rows) == 0 {
		return File{}, errors.New("the file has no rows below its header")
	}
	return file, nil
}

// ListIgnoredColumns returns the titles of the columns that the import does not read.
func (f File) ListIgnoredColumns() []string { return f.header.ignoredTitles }

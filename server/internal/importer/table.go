package importer

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"path/filepath"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxUnzippedBytes bounds the memory that a workbook can take.
const maxUnzippedBytes = 512 << 20

var delimiters = []rune{',', ';', '\t', '|'}

var errNoHeader = fmt.Errorf("no header row found: expected a .csv or .xlsx file with the columns %s",
	strings.Join(requiredColumns, ", "))

// record is one row of a file. line is its first line in a CSV file, or its row number in a sheet.
type record struct {
	line  int
	cells []string
}

// readRecords returns the header of the file and the records below it.
func readRecords(fileName string, content []byte) ([]record, error) {
	if strings.EqualFold(filepath.Ext(fileName), ".xlsx") {
		return readWorkbook(content)
	}
	return readCSV(content)
}

func readWorkbook(content []byte) (records []record, err error) {
	// Raw values keep the digits of a coordinate that the cell's number format hides.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{RawCellValue: true, UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("open the .xlsx workbook: %w", err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	var listingSheets []string
	for _, sheet := range workbook.GetSheetList() {
		rows, err := workbook.GetRows(sheet)
		if err != nil {
			return nil, fmt.Errorf("read sheet %q: %w", sheet, err)
		}
		if headerIndex := slices.IndexFunc(rows, isHeader); headerIndex >= 0 {
			listingSheets = append(listingSheets, sheet)
			for index := headerIndex; index < len(rows); index++ {
				records = append(records, record{line: index + 1, cells: rows[index]})
			}
		}
	}
	switch len(listingSheets) {
	case 0:
		return nil, errNoHeader
	case 1:
		return records, nil
	default:
		return nil, fmt.Errorf("the sheets %q all hold listings: keep one such sheet in each file", listingSheets)
	}
}

func readCSV(content []byte) ([]record, error) {
	text, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, fmt.Errorf("decode the file: %w", err)
	}
	lines := strings.SplitAfter(strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(text)), "\n")
	for index, line := range lines {
		if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
			return nil, fmt.Errorf("line %d: the encoding is not UTF-8: save the file as \"CSV UTF-8\" or .xlsx", index+1)
		}
	}
	// The header fixes the delimiter. The lines above it are a title and need not be valid CSV.
	for index, line := range lines {
		for _, delimiter := range delimiters {
			if cells, err := newCSVReader(line, delimiter).Read(); err == nil && isHeader(cells) {
				// Blank lines stand in for the title, so that line numbers match the file.
				return parseCSV(strings.Repeat("\n", index)+strings.Join(lines[index:], ""), delimiter)
			}
		}
	}
	return nil, errNoHeader
}

func parseCSV(text string, delimiter rune) ([]record, error) {
	reader := newCSVReader(text, delimiter)
	var records []record
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return nil, fmt.Errorf("%w: enclose the cell in quotes and double each quote inside it", err)
		}
		line, _ := reader.FieldPos(0)
		records = append(records, record{line: line, cells: cells})
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, trimming would also swallow empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

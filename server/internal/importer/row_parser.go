package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/textnorm"
)

const (
	maxExternalIDLength    = 200
	serviceDurationMinutes = 30
	importedPinSource      = "imported"
)

// columnsByField maps the fields of provider.ValidateInput whose column has another name.
var columnsByField = map[string]string{"specialtyIds": "specialties", "cityId": "city"}

var reasonsByCode = map[apperror.FieldCode]string{
	apperror.Required:     "must not be empty",
	apperror.TooFew:       "must not be empty",
	apperror.TooLong:      "is too long",
	apperror.TooMany:      "has too many items",
	apperror.InvalidPhone: "must be one Kosovo phone number, such as 044 123 456",
}

// invalidReasonsByColumn explains apperror.Invalid.
var invalidReasonsByColumn = map[string]string{
	"kind":      "must be professional or clinic",
	"city":      "is not a municipality of Kosovo",
	"languages": "must be codes from " + strings.Join(provider.SpokenLanguages, ", ") + ", separated by |",
}

// rowParser turns the records of one file into rows and collects their problems.
type rowParser struct {
	header            header
	catalog           *catalog.Catalog
	cityIDs           map[string]uuid.UUID
	specialtyIDs      map[string]uuid.UUID
	linesByExternalID map[string]int
	problems          Problems
}

func newRowParser(header header, catalog *catalog.Catalog) *rowParser {
	parser := &rowParser{
		header:            header,
		catalog:           catalog,
		cityIDs:           map[string]uuid.UUID{},
		specialtyIDs:      map[string]uuid.UUID{},
		linesByExternalID: map[string]int{},
	}
	for _, city := range catalog.Cities {
		for _, name := range city.ListNames() {
			parser.cityIDs[foldName(name)] = city.ID
		}
	}
	for _, specialty := range catalog.Specialties {
		parser.specialtyIDs[foldName(specialty.NameSq)] = specialty.ID
		parser.specialtyIDs[foldName(specialty.NameEn)] = specialty.ID
	}
	return parser
}

func foldName(name string) string { return strings.Join(textnorm.SplitWords(name), " ") }

func (p *rowParser) parseRow(record record) row {
	p.checkCells(record)
	externalID := p.parseExternalID(record)
	input := provider.Input{
		Kind:         strings.ToLower(p.header.getCell(record, "kind")),
		Name:         p.header.getCell(record, "name"),
		Title:        new(p.header.getCell(record, "title")),
		SpecialtyIDs: p.parseSpecialties(record),
		CityID:       p.cityIDs[foldName(p.header.getCell(record, "city"))],
		Address:      p.header.getCell(record, "address"),
		Lat:          p.parseCoordinate(record, "lat"),
		Lng:          p.parseCoordinate(record, "lng"),
		PinSource:    importedPinSource,
		Phone:        p.header.getCell(record, "phone"),
		Languages:    splitList(strings.ToLower(p.header.getCell(record, "languages"))),
	}
	for _, name := range splitList(p.header.getCell(record, "services")) {
		input.Services = append(input.Services, provider.ServiceInput{Name: name, DurationMin: serviceDurationMinutes})
	}
	input, fieldErrors := provider.ValidateInput(p.catalog, input)
	for _, fieldError := range fieldErrors {
		p.rejectField(record, fieldError)
	}
	return row{line: record.line, externalID: externalID, input: input, ownerEmail: p.parseOwnerEmail(record)}
}

func (p *rowParser) checkCells(record record) {
	for index := len(p.header.columns); index < len(record.cells); index++ {
		if !isBlank(record.cells[index]) {
			p.problems = append(p.problems, Problem{
				Line: record.line, Column: strconv.Itoa(index + 1), Value: record.cells[index],
				Reason: "lies beyond the header: enclose a cell that contains the delimiter in quotes",
			})
		}
	}
	for _, column := range knownColumns {
		if cell := p.header.getCell(record, column); strings.ContainsFunc(cell, unicode.IsControl) {
			p.rejectCell(record, column, "contains a control character")
		} else if strings.ContainsRune(cell, utf8.RuneError) {
			p.rejectCell(record, column, "has a letter that was lost in a change of encoding")
		}
	}
}

func (p *rowParser) parseExternalID(record record) string {
	externalID := p.header.getCell(record, "external_id")
	firstLine, isDuplicate := p.linesByExternalID[externalID]
	switch {
	case externalID == "":
		p.rejectCell(record, "external_id", reasonsByCode[apperror.Required])
	case utf8.RuneCountInString(externalID) > maxExternalIDLength:
		p.rejectCell(record, "external_id", reasonsByCode[apperror.TooLong])
	case isDuplicate:
		p.rejectCell(record, "external_id", fmt.Sprintf("already occurs on line %d", firstLine))
	default:
		p.linesByExternalID[externalID] = record.line
	}
	return externalID
}

func (p *rowParser) parseSpecialties(record record) []uuid.UUID {
	var specialtyIDs []uuid.UUID
	for _, name := range splitList(p.header.getCell(record, "specialties")) {
		specialtyID, isKnown := p.specialtyIDs[foldName(name)]
		if !isKnown {
			p.rejectCell(record, "specialties", fmt.Sprintf("%q is not a known specialty; separate several with |", name))
		}
		specialtyIDs = append(specialtyIDs, specialtyID)
	}
	return specialtyIDs
}

// parseCoordinate accepts a decimal comma. No coordinate in Kosovo is large enough for a thousands separator.
func (p *rowParser) parseCoordinate(record record, column string) float64 {
	degrees, err := strconv.ParseFloat(strings.Replace(p.header.getCell(record, column), ",", ".", 1), 64)
	if err != nil {
		p.rejectCell(record, column, "must be in decimal degrees, such as 42.6633")
	}
	return degrees
}

func (p *rowParser) parseOwnerEmail(record record) string {
	cell := p.header.getCell(record, "owner_email")
	email, isValid := textnorm.ParseEmail(cell)
	if cell != "" && !isValid {
		p.rejectCell(record, "owner_email", "must be one email address")
	}
	return email
}

func (p *rowParser) rejectField(record record, fieldError apperror.FieldError) {
	field, _, _ := strings.Cut(fieldError.Field, ".")
	column := cmp.Or(columnsByField[field], field)
	if fieldError.Code != apperror.OutsideKosovo {
		p.rejectCell(record, column, cmp.Or(reasonsByCode[fieldError.Code], invalidReasonsByColumn[column], "is invalid"))
	} else if !p.isRejected(record, "lng") {
		p.rejectCell(record, column, fmt.Sprintf("with lng %q, lies outside Kosovo", p.header.getCell(record, "lng")))
	}
}

// rejectCell records only the first reason for each cell.
func (p *rowParser) rejectCell(record record, column, reason string) {
	if !p.isRejected(record, column) {
		value := p.header.getCell(record, column)
		p.problems = append(p.problems, Problem{Line: record.line, Column: column, Value: value, Reason: reason})
	}
}

func (p *rowParser) isRejected(record record, column string) bool {
	for _, problem := range slices.Backward(p.problems) {
		if problem.Line != record.line {
			return false
		}
		if problem.Column == column {
			return true
		}
	}
	return false
}

func splitList(cell string) []string {
	var items []string
	for item := range strings.SplitSeq(cell, "|") {
		if !isBlank(item) {
			items = append(items, strings.TrimSpace(item))
		}
	}
	return items
}

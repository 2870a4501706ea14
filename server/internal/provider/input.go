package provider

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/geocoding"
	"vizita.app/server/internal/phone"
	"vizita.app/server/internal/textnorm"
)

// The kinds of provider.
const (
	KindProfessional = "professional"
	KindClinic       = "clinic"
)

// The statuses of a provider.
const (
	StatusPending   = "pending"
	StatusPublished = "published"
	StatusHidden    = "hidden"
)

// These limits repeat those of openapi.yaml for the import, which does not pass its request validator.
const (
	maxNameLength        = 120
	maxTitleLength       = 80
	maxAddressLength     = 200
	maxServiceNameLength = 100
	maxSpecialtyCount    = 20
	maxServiceCount      = 50
)

const defaultPinSource = "coordinates"

// SpokenLanguages lists the codes that Input.Languages accepts.
var SpokenLanguages = []string{"sq", "en", "sr", "de", "tr", "bs", "fr", "it", "mk", "hr", "es", "ar", "rom"}

var pricePattern = regexp.MustCompile(`^\d{1,6}([.,]\d{1,2})?$`)

// Input holds the fields of a profile that its owner writes.
type Input struct {
	Kind         string
	Name         string
	Title        *string
	SpecialtyIDs []uuid.UUID
	CityID       uuid.UUID
	Address      string
	Lat          float64
	Lng          float64
	// PinSource defaults to "coordinates".
	PinSource     string
	Phone         string
	Description   string
	Languages     []string
	Services      []ServiceInput
	LicenceNumber *string
}

// ServiceInput is one service of an Input.
type ServiceInput struct {
	// ID keeps an existing service of the same provider. Any other value adds a service.
	ID          *uuid.UUID
	Name        string
	PriceEur    *string
	DurationMin int
}

// ValidateInput returns input in its stored form, and the fields that are rejected.
func ValidateInput(catalog *catalog.Catalog, input Input) (Input, apperror.FieldErrors) {
	var fields apperror.FieldErrors
	if input.Kind != KindProfessional && input.Kind != KindClinic {
		fields.Add("kind", apperror.Invalid)
	}
	input.Name = validateLine(&fields, "name", input.Name, maxNameLength)
	if input.Title = textnorm.TrimOptional(input.Title); input.Title != nil {
		input.Title = new(validateLine(&fields, "title", *input.Title, maxTitleLength))
	}
	input.SpecialtyIDs = validateSpecialties(&fields, catalog, input.SpecialtyIDs)
	if _, ok := catalog.FindCity(input.CityID); !ok {
		fields.Add("cityId", apperror.Invalid)
	}
	input.Address = validateLine(&fields, "address", input.Address, maxAddressLength)
	if !geocoding.IsInKosovo(input.Lat, input.Lng) {
		fields.Add("lat", apperror.OutsideKosovo)
	}
	input.PinSource = cmp.Or(input.PinSource, defaultPinSource)
	var isValidPhone bool
	if input.Phone, isValidPhone = phone.Parse(input.Phone); !isValidPhone {
		fields.Add("phone", apperror.InvalidPhone)
	}
	input.Description = strings.TrimSpace(input.Description)
	input.Languages = removeDuplicates(input.Languages)
	if slices.ContainsFunc(input.Languages, func(code string) bool { return !slices.Contains(SpokenLanguages, code) }) {
		fields.Add("languages", apperror.Invalid)
	}
	input.Services = validateServices(&fields, input.Services)
	input.LicenceNumber = textnorm.TrimOptional(input.LicenceNumber)
	return input, fields
}

func validateLine(fields *apperror.FieldErrors, field, text string, maxLength int) string {
	text = textnorm.CleanLine(text)
	if text == "" {
		fields.Add(field, apperror.Required)
	}
	if utf8.RuneCountInString(text) > maxLength {
		fields.Add(field, apperror.TooLong)
	}
	return text
}

func validateSpecialties(fields *apperror.FieldErrors, catalog *catalog.Catalog, ids []uuid.UUID) []uuid.UUID {
	ids = removeDuplicates(ids)
	isUnknown := func(id uuid.UUID) bool {
		_, ok := catalog.FindSpecialty(id)
		return !ok
	}
	switch {
	case len(ids) == 0:
		fields.Add("specialtyIds", apperror.TooFew)
	case len(ids) > maxSpecialtyCount:
		fields.Add("specialtyIds", apperror.TooMany)
	case slices.ContainsFunc(ids, isUnknown):
		fields.Add("specialtyIds", apperror.Invalid)
	}
	return ids
}

func validateServices(fields *apperror.FieldErrors, services []ServiceInput) []ServiceInput {
	if len(services) > maxServiceCount {
		fields.Add("services", apperror.TooMany)
	}
	validated := make([]ServiceInput, len(services))
	seenIDs := map[uuid.UUID]bool{}
	for index, service := range services {
		path := fmt.Sprintf("services.%d.", index)
		if service.ID != nil {
			if seenIDs[*service.ID] {
				fields.Add(path+"id", apperror.Duplicate)
			}
			seenIDs[*service.ID] = true
		}
		service.Name = validateLine(fields, path+"name", service.Name, maxServiceNameLength)
		if service.PriceEur = textnorm.TrimOptional(service.PriceEur); service.PriceEur != nil {
			if !pricePattern.MatchString(*service.PriceEur) {
				fields.Add(path+"priceEur", apperror.InvalidPrice)
			}
			service.PriceEur = new(strings.Replace(*service.PriceEur, ",", ".", 1))
		}
		validated[index] = service
	}
	return validated
}

// removeDuplicates keeps the first occurrence of each value. The result is never nil.
func removeDuplicates[T comparable](values []T) []T {
	unique := make([]T, 0, len(values))
	for _, value := range values {
		if !slices.Contains(unique, value) {
			unique = append(unique, value)
		}
	}
	return unique
}

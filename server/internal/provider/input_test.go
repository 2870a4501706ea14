package provider_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

func TestValidateInputRejectsField(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	setPrice := func(price string) func(*provider.Input) {
		return func(input *provider.Input) {
			input.Services = []provider.ServiceInput{{Name: "Filling", DurationMin: 30, PriceEur: &price}}
		}
	}
	tests := []struct {
		name   string
		change func(*provider.Input)
		field  string
		code   apperror.FieldCode
	}{
		{"blank name", func(i *provider.Input) { i.Name = " \t" }, "name", apperror.Required},
		{"long name", func(i *provider.Input) { i.Name = strings.Repeat("ë", 121) }, "name", apperror.TooLong},
		{"no specialty", func(i *provider.Input) { i.SpecialtyIDs = nil }, "specialtyIds", apperror.TooFew},
		{"unknown specialty", func(i *provider.Input) { i.SpecialtyIDs[0] = uuid.New() }, "specialtyIds", apperror.Invalid},
		{"unknown city", func(i *provider.Input) { i.CityID = uuid.New() }, "cityId", apperror.Invalid},
		{"pin in Skopje", func(i *provider.Input) { i.Lat, i.Lng = 41.9981, 21.4254 }, "lat", apperror.OutsideKosovo},
		{"Albanian phone", func(i *provider.Input) { i.Phone = "+355 69 123 4567" }, "phone", apperror.InvalidPhone},
		{"unknown language", func(i *provider.Input) { i.Languages = []string{"xx"} }, "languages", apperror.Invalid},
		{"negative price", setPrice("-5"), "services.0.priceEur", apperror.InvalidPrice},
		{"price with three decimals", setPrice("1.500"), "services.0.priceEur", apperror.InvalidPrice},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			input := p.newInput()
			test.change(&input)

			_, fields := provider.ValidateInput(p.Catalog, input)

			assert.Equal(t, apperror.FieldErrors{{Field: test.field, Code: test.code}}, fields)
		})
	}
}

func TestValidateInputCountsCodePoints(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	input := p.newInput()
	input.Name = strings.Repeat("ë", 120)

	_, fields := provider.ValidateInput(p.Catalog, input)

	assert.Empty(t, fields)
}

package search

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

const (
	dentist         = "Dr. Arta Krasniqi"
	prizrenDentist  = "Dr. Besa Çela"
	cardiologist    = "Dr. Driton Gashi"
	ophthalmologist = "Dr. Erza Hoxha"
	neurologist     = "Dr. Fisnik Morina"
	paediatrician   = "Dr. Gresa Berisha"
	childSurgeon    = "Dr. Hana Shala"
	clinic          = "Smile & Co"
)

func startDirectory(t *testing.T) *Service {
	t.Helper()
	store := fixture.NewStore(t)
	store.CreateService(store.CreateProvider(fixture.Provider{Name: dentist}), fixture.Service{Name: "Zbardhim"})
	for _, provider := range []fixture.Provider{
		{Name: prizrenDentist, CityName: "Prizren"},
		{Name: cardiologist, SpecialtySlug: "cardiology", CityName: "Pejë"},
		{Name: ophthalmologist, SpecialtySlug: "ophthalmology"},
		{Name: neurologist, SpecialtySlug: "neurology", CityName: "Gjilan"},
		{Name: paediatrician, SpecialtySlug: "paediatrics", CityName: "Gjilan"},
		{Name: childSurgeon, SpecialtySlug: "paediatric-surgery", CityName: "Gjilan"},
		{Name: clinic, Kind: "clinic", SpecialtySlug: "orthodontics", CityName: "Ferizaj"},
	} {
		store.CreateProvider(provider)
	}
	return startService(t, store)
}

func TestTextMatchesWithoutCorrection(t *testing.T) {
	service := startDirectory(t)
	for _, test := range []struct {
		name, text string
		expected   []string
	}{
		{"specialty and city", "dentist prishtine", []string{dentist}},
		{"words in any order", "prishtine dentist", []string{dentist}},
		{"Albanian connecting word", "dentist në Prishtinë", []string{dentist}},
		{"English connecting word", "dentist in Pristina", []string{dentist}},
		{"lay term", "mjek i syve", []string{ophthalmologist}},
		{"English lay term", "eye doctor", []string{ophthalmologist}},
		{"title inside a catalog phrase", "mjek i fëmijëve", []string{paediatrician}},
		{"title before a specialty", "mjek neurolog", []string{neurologist}},
		{"title before a name", "doktor Gashi", []string{cardiologist}},
		{"Dr. before a name without it", "Dr. Smile", []string{clinic}},
		{"prefix of a name", "krasniq", []string{dentist}},
		{"Serbian city name", "Priština", []string{dentist, ophthalmologist}},
		{"Cyrillic city name", "Пећ", []string{cardiologist}},
		{"no diacritics", "cela", []string{prizrenDentist}},
		{"upper case", "ÇELA", []string{prizrenDentist}},
		{"decomposed Unicode", "C\u0327ela", []string{prizrenDentist}},
		{"service", "zbardhim", []string{dentist}},
		{"kind", "klinika ferizaj", []string{clinic}},
		{"ampersand", "smile & co", []string{clinic}},
		{"percent sign", "%", nil},
		{"known specialty without providers", "nefrolog", nil},
		{"known city without providers", "Junik", nil},
		{"word far from every term", "xqzwvy", nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, findNames(t, service, Query{Text: test.text}))
			assert.Nil(t, findPage(t, service, Query{Text: test.text}).CorrectedText)
		})
	}
}

func TestTypoIsCorrected(t *testing.T) {
	service := startDirectory(t)
	for _, test := range []struct {
		name, text, corrected string
		expected              []string
	}{
		{"extra letter", "kardiollog", "kardiolog", []string{cardiologist}},
		{"missing letter", "krasnqi", "krasniqi", []string{dentist}},
		{"other letter", "hoxja", "hoxha", []string{ophthalmologist}},
		{"swapped letters", "gahsi", "gashi", []string{cardiologist}},
		{"two edits in a long word", "ofdalmollog", "oftalmolog", []string{ophthalmologist}},
		{"one word of several", "dentst në prizren", "dentist ne prizren", []string{prizrenDentist}},
		{"specialty without providers", "nefrollog", "nefrolog", nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, findNames(t, service, Query{Text: test.text}))
			assert.Equal(t, &test.corrected, findPage(t, service, Query{Text: test.text}).CorrectedText)
		})
	}
}

func TestCorrectionFitsTheOtherWords(t *testing.T) {
	store := fixture.NewStore(t)
	for _, name := range []string{"Arben Gashi", "Besim Gashi", "Luan Hashi"} {
		store.CreateProvider(fixture.Provider{Name: name})
	}

	assert.Equal(t, []string{"Luan Hashi"}, findNames(t, startService(t, store), Query{Text: "luan jashi"}))
}

func TestOmittedLetterIsLikelierThanWrongLetter(t *testing.T) {
	store := fixture.NewStore(t)
	for _, name := range []string{"Hasani", "Hysni", "Hysni"} {
		store.CreateProvider(fixture.Provider{Name: name})
	}

	assert.Equal(t, []string{"Hasani"}, findNames(t, startService(t, store), Query{Text: "hasni"}))
}

func TestNameRanksAboveCategoryAboveService(t *testing.T) {
	store := fixture.NewStore(t)
	serviceProviderID := store.CreateProvider(fixture.Provider{Name: "Arben", SpecialtySlug: "radiology"})
	store.CreateService(serviceProviderID, fixture.Service{Name: "Dental X-ray"})
	store.CreateProvider(fixture.Provider{Name: "Besim", SpecialtySlug: "dentistry"})
	store.CreateProvider(fixture.Provider{Name: "Zeta Dental", SpecialtySlug: "radiology"})

	assert.Equal(t, []string{"Zeta Dental", "Besim", "Arben"}, findNames(t, startService(t, store), Query{Text: "dental"}))
}

func TestQueryOfElevenWordsIsRefused(t *testing.T) {
	_, err := startDirectory(t).FindProviders(Query{Text: "a b c d e f g h i j k", PageNumber: 1})

	assert.Equal(t, apperror.NewFieldError("q", apperror.TooLong), err)
}

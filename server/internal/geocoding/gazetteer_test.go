package geocoding

import (
	"bytes"
	"encoding/csv"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEveryMunicipalityNameMatchesItsCoordinates(t *testing.T) {
	content, err := os.ReadFile("data/municipalities.csv")
	require.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows, 1+38)

	for _, row := range rows[1:] {
		names := strings.Split(strings.Trim(strings.Join(row[:6], "|"), "|"), "|")
		expectedLat, err := strconv.ParseFloat(row[6], 64)
		require.NoError(t, err)
		expectedLng, err := strconv.ParseFloat(row[7], 64)
		require.NoError(t, err)

		for _, name := range names {
			match := loadGazetteer().match(name, "")

			require.NotNil(t, match, name)
			assert.Equal(t, [2]float64{expectedLat, expectedLng}, [2]float64{match.Lat, match.Lng}, name)
		}
	}
}

func TestMatchFindsTheMunicipality(t *testing.T) {
	tests := []struct{ address, selected, expected string }{
		{`Rr. "Bill Clinton" p.n., 10000 Prishtinë, Kosovë`, "", "Prishtinë"},
		{"Lagjja Kalabria nr.5,Prishtine", "", "Prishtinë"},
		{"Rr. e Prizrenit, Gjakovë", "", "Gjakovë"},
		{"Prizren, Gjakovë", "", "Gjakovë"},
		{"Rr. Hasan Prishtina, Vushtrri", "", "Vushtrri"},
		{"rr nena tereze 12 peje kosove", "", "Pejë"},
		{"Rr. Isa Boletini Mitrovice", "", "Mitrovicë e Jugut"},
		{"Rr. UÇK p.n. Gjilan", "", "Gjilan"},
		{"Prizren Rr. Adem Jashari 3", "", "Prizren"},
		{"PRISHTINE\u0308", "", "Prishtinë"},
		{"Ul. Kralja Petra bb, Severna Mitrovica", "", "Mitrovicë e Veriut"},
		{"ул. Немањина 4, Грачаница", "", "Graçanicë"},
		{"12 Mother Teresa Street, Pristina 10000, Republic of Kosovo", "", "Prishtinë"},
		{"Fushe-Kosove", "", "Fushë Kosovë"},
		{"Fushë Kosovë Kosovë", "", "Fushë Kosovë"},
		{"Urosevac", "", "Ferizaj"},
		{"Dakovica", "", "Gjakovë"},
		{"Kaqanik", "", "Kaçanik"},
		{"Komuna e Pejës", "", "Pejë"},
		{"Komuna e Prizrenit", "", "Prizren"},
		{"Isniq", "", "Deçan"},
		{"Fshati Llazica", "", "Malishevë"},
		{"Rr. Agim Ramadani 24", "Prishtinë", "Prishtinë"},
		{"Rr. Agim Ramadani 24, Prizren", "Prishtinë", "Prizren"},
		{"Hasan Prishtina", "Vushtrri", "Vushtrri"},
	}
	for _, test := range tests {
		t.Run(test.address, func(t *testing.T) {
			match := loadGazetteer().match(test.address, test.selected)

			require.NotNil(t, match)
			assert.Equal(t, test.expected, match.Municipality)
		})
	}
}

func TestMatchReturnsNilWhenNoSettlementIsNamed(t *testing.T) {
	addresses := []string{
		"",
		" , . ",
		"Kosovë",
		"Skopje",
		"Rr. Agim Ramadani 24",
		"Rr. e Prizrenit",
		"Rruga Prizreni nr. 5",
		"Rr. Hasan Prishtina",
		`Rr. "Hasan Prishtina"`,
		"Hasan Prishtina 12",
		"Hasan Prishtina Street",
		"Lidhja e Prizrenit",
		"Magjistralja Prishtinë-Ferizaj km 7",
	}
	for _, address := range addresses {
		t.Run(address, func(t *testing.T) {
			assert.Nil(t, loadGazetteer().match(address, ""))
		})
	}
}

func TestMatchWithStreetLevelEntries(t *testing.T) {
	newEntry := func(kind Precision, municipality string, lat, lng float64, names ...string) *entry {
		return &entry{Kind: kind, Names: names, Municipality: municipality, Lat: lat, Lng: lng}
	}
	var (
		prishtina     = newEntry(PrecisionTown, "Prishtinë", 42.66, 21.16, "Prishtinë")
		peja          = newEntry(PrecisionTown, "Pejë", 42.66, 20.29, "Pejë")
		village       = newEntry(PrecisionVillage, "Prishtinë", 42.72, 21.24, "Mollëkuqe")
		neighbourhood = newEntry(PrecisionNeighbourhood, "Prishtinë", 42.66, 21.17, "Lagjja e Blirëve")
		townStreet    = newEntry(PrecisionStreet, "Prishtinë", 42.66, 21.166, "Rruga e Luleve", "Cvetna ulica")
		villageStreet = newEntry(PrecisionStreet, "Prishtinë", 42.722, 21.24, "Rruga e Luleve")
		datedStreet   = newEntry(PrecisionStreet, "Prishtinë", 42.665, 21.16, "2 Korriku")
	)
	streetGazetteer := newGazetteer([]*entry{
		prishtina, peja, village, neighbourhood, townStreet, villageStreet, datedStreet,
		newEntry(PrecisionStreet, "Prishtinë", 42.65, 21.15, "Rruga Ylberi"),
		newEntry(PrecisionStreet, "Prishtinë", 42.68, 21.17, "Rruga Ylberi"),
		newEntry(PrecisionVillage, "Prishtinë", 42.75, 21.2, "Kodër"),
		newEntry(PrecisionVillage, "Pejë", 42.7, 20.35, "Kodër"),
	})

	tests := []struct {
		name, address, selected string
		expected                *entry
	}{
		{"street in the town", "Rr. e Luleve nr. 5, Prishtinë", "", townStreet},
		{"street in the selected town", "Rruga Luleve 5", "Prishtinë", townStreet},
		{"street by its Serbian name", "Ul. Cvetna 5, Priština", "", townStreet},
		{"street with its marker last", "Cvetna ulica, Priština", "", townStreet},
		{"street whose name starts with a number", "Rr. 2 Korriku 14, Prishtinë", "", datedStreet},
		{"street of the same name in a village", "Rr. e Luleve, Mollëkuqe, Prishtinë", "", villageStreet},
		{"street of another town falls back to the town", "Rr. e Luleve, Pejë", "", peja},
		{"ambiguous street falls back to the town", "Rr. Ylberi, Prishtinë", "", prishtina},
		{"unknown street falls back to the neighbourhood", "Rr. B, Lagja e Blireve, Prishtinë", "", neighbourhood},
		{"village without a town", "Mollekuqe", "", village},
		{"street without a town", "Rr. 2 Korriku", "", nil},
		{"village name of two municipalities", "Kodër", "", nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, streetGazetteer.match(test.address, test.selected))
		})
	}
}

func BenchmarkMatch(b *testing.B) {
	bundled := loadGazetteer()
	for b.Loop() {
		bundled.match(`Rr. "Bill Clinton" p.n., 10000 Prishtinë, Kosovë`, "")
	}
}

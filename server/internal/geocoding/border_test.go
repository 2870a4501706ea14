package geocoding

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestIsInKosovo(t *testing.T) {
	tests := []struct {
		name     string
		lat, lng float64
		expected bool
	}{
		{"Prishtina", 42.6633, 21.1622, true},
		{"Hani i Elezit, at the border", 42.15, 21.29667, true},
		{"Restelicë, in the far south", 41.9428, 20.6672, true},
		{"800 m outside the border", 42.12, 21.3253, true},
		{"1200 m outside the border", 42.12, 21.3302, false},
		{"Skopje", 41.9981, 21.4254, false},
		{"Kukës", 42.0769, 20.4219, false},
		{"Novi Pazar", 43.1367, 20.5122, false},
		{"swapped latitude and longitude", 21.1622, 42.6633, false},
		{"zero", 0, 0, false},
		{"NaN", math.NaN(), math.NaN(), false},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			assert.Equal(t, test.expected, IsInKosovo(test.lat, test.lng))
		})
	}
}

func TestEveryGazetteerEntryIsInKosovo(t *testing.T) {
	for _, entry := range decodeBundledEntries() {
		assert.True(t, IsInKosovo(entry.Lat, entry.Lng), entry.Names[0])
	}
}

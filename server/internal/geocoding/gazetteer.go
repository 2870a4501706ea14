package geocoding

import (
	_ "embed"
	"slices"
	"strings"
	"sync"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// A street belongs to a settlement when it lies within this distance of its
// center. Villages reuse the street names of their town.
const (
	townRadiusMeters     = 5000
	localityRadiusMeters = 2000
)

// entry is a record of data/gazetteer.json.
type entry struct {
	Kind  Precision
	Names []string
	// Municipality is the Albanian name of the municipality that contains the entry.
	Municipality string
	Lat, Lng     float64
}

type nameKey struct {
	kind Precision
	name string
}

type gazetteer struct {
	entriesByName       map[nameKey][]*entry
	seatsByMunicipality map[string]*entry
}

//go:embed data/gazetteer.json
var gazetteerJSON []byte

var loadGazetteer = sync.OnceValue(func() *gazetteer {
	return newGazetteer(decodeBundledEntries())
})

func decodeBundledEntries() []*entry {
	var entries []*entry
	mustDecode(gazetteerJSON, &entries)
	return entries
}

func newGazetteer(entries []*entry) *gazetteer {
	g := &gazetteer{
		entriesByName:       map[nameKey][]*entry{},
		seatsByMunicipality: map[string]*entry{},
	}
	for _, entry := range entries {
		if entry.Kind == PrecisionTown {
			g.seatsByMunicipality[entry.Municipality] = entry
		}
		for _, name := range entry.Names {
			if entry.Kind == PrecisionStreet {
				// The marker keeps a leading number in the name, as in "2 Korriku".
				name = "Rr. " + name
			}
			components := parseAddress(name)
			if len(components) == 0 {
				continue
			}
			key := nameKey{entry.Kind, buildKey(components[0].words)}
			if !slices.Contains(g.entriesByName[key], entry) {
				g.entriesByName[key] = append(g.entriesByName[key], entry)
			}
		}
	}
	return g
}

// match returns the most precise entry that address identifies without
// ambiguity, or nil. selectedMunicipality, which may be empty, applies when
// address names no town.
func (g *gazetteer) match(address, selectedMunicipality string) *entry {
	components := parseAddress(address)
	town, components := g.extractTown(components, g.seatsByMunicipality[selectedMunicipality])

	settlement := town
	if locality := g.findLocality(components, town); locality != nil {
		settlement = locality
	}
	if settlement == nil {
		return nil
	}
	if street := g.findStreet(components, settlement); street != nil {
		return street
	}
	return settlement
}

// extractTown returns the last town that the components name, or selectedTown,
// and the components without that name.
func (g *gazetteer) extractTown(components []component, selectedTown *entry) (*entry, []component) {
	for index, component := range slices.Backward(components) {
		town, remainingWords := g.findTrailingTown(component)
		// Without a separator, the town can be the end of a person's name, so
		// it does not override the user's selection.
		isUncertain := len(remainingWords) > 0 && selectedTown != nil && town != selectedTown
		if town == nil || isUncertain {
			continue
		}
		remaining := slices.Clone(components)
		remaining[index].words = remainingWords
		return town, remaining
	}
	return selectedTown, components
}

// findTrailingTown returns the town whose name ends the component, and the
// words before that name.
func (g *gazetteer) findTrailingTown(c component) (*entry, []string) {
	if c.marker == highwayMarker {
		return nil, nil
	}
	// "Rr. Prizreni" and "Rr. Hasan Prishtina" are streets in any town.
	firstIndex := 0
	if c.marker == streetMarker {
		firstIndex = 2
	}
	for index := firstIndex; index < len(c.words); index++ {
		if index > 0 && c.hasHouseNumber {
			break
		}
		for _, key := range listTownKeys(c.words[index:], c.marker) {
			if towns := g.entriesByName[nameKey{PrecisionTown, key}]; len(towns) > 0 {
				return towns[0], c.words[:index]
			}
		}
	}
	return nil, nil
}

// listTownKeys returns the keys under which words can name a town. A trailing
// "Kosovë" is either the country or part of "Fushë Kosovë".
func listTownKeys(words []string, marker marker) []string {
	var keys []string
	for wordCount := len(words); wordCount >= max(len(trimCountry(words)), 1); wordCount-- {
		keys = append(keys, buildKey(words[:wordCount]))
	}
	if marker == municipalityMarker {
		// The name is in the genitive: "Komuna e Pejës", "Komuna e Prizrenit".
		name := strings.Join(words, " ")
		if strings.HasSuffix(name, "s") || strings.HasSuffix(name, "t") {
			keys = append(keys, buildKey(strings.Fields(name[:len(name)-1])))
		}
	}
	return keys
}

// findLocality returns the neighbourhood or village that the components name.
// Every town has neighbourhoods of the same names, so those need a town.
func (g *gazetteer) findLocality(components []component, town *entry) *entry {
	kinds := []Precision{PrecisionNeighbourhood, PrecisionVillage}
	if town == nil {
		kinds = []Precision{PrecisionVillage}
	}
	for _, kind := range kinds {
		locality := g.findUnique(components, kind, localityMarker, func(candidate *entry) bool {
			return town == nil || candidate.Municipality == town.Municipality
		})
		if locality != nil {
			return locality
		}
	}
	return nil
}

func (g *gazetteer) findStreet(components []component, settlement *entry) *entry {
	radiusMeters := float64(localityRadiusMeters)
	if settlement.Kind == PrecisionTown {
		radiusMeters = townRadiusMeters
	}
	center := orb.Point{settlement.Lng, settlement.Lat}
	return g.findUnique(components, PrecisionStreet, streetMarker, func(candidate *entry) bool {
		return candidate.Municipality == settlement.Municipality &&
			geo.Distance(center, orb.Point{candidate.Lng, candidate.Lat}) <= radiusMeters
	})
}

// findUnique looks up each component that has expectedMarker, then each that
// has none, last first. It returns nil when a name has several eligible
// entries: a coarser result is better than a wrong one.
func (g *gazetteer) findUnique(
	components []component,
	kind Precision,
	expectedMarker marker,
	isEligible func(*entry) bool,
) *entry {
	for _, marker := range []marker{expectedMarker, noMarker} {
		for _, component := range slices.Backward(components) {
			if component.marker != marker {
				continue
			}
			var matches []*entry
			for _, candidate := range g.entriesByName[nameKey{kind, buildKey(component.words)}] {
				if isEligible(candidate) {
					matches = append(matches, candidate)
				}
			}
			if len(matches) == 1 {
				return matches[0]
			}
		}
	}
	return nil
}

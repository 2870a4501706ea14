package search

import (
	"bytes"
	"cmp"
	"math"
	"slices"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/textnorm"
)

// referenceHit is a result of the brute-force search, which shares no data structure with the index.
type referenceHit struct {
	listing    *Listing
	rank       int64
	distanceKm float64
	nextSlot   *time.Time
}

// findByBruteForce returns every match in order. The query's text has no typo, title or connecting word.
func findByBruteForce(entries []entry, catalog *catalog.Catalog, query Query, now time.Time) []referenceHit {
	window := schedule.NewPatientWindow(now)
	var hits []referenceHit
	for _, entry := range entries {
		hit := referenceHit{listing: entry.listing}
		for _, day := range entry.calendar.ListSlots(window, 0) {
			if entry.calendar.AcceptsBookings && hit.nextSlot == nil && len(day.Slots) > 0 {
				hit.nextSlot = new(day.Slots[0].Start())
			}
		}
		if query.Origin != nil {
			origin, point := orb.Point{query.Origin.Lng, query.Origin.Lat}, orb.Point{hit.listing.Lng, hit.listing.Lat}
			hit.distanceKm = geo.DistanceHaversine(origin, point) / orb.EarthRadius * earthRadiusKm
		}
		if !passesFilters(hit, query, localtime.DateOf(now)) {
			continue
		}
		textRank, isMatch := rankText(entry.listing, catalog, query.Text)
		switch {
		case !isMatch:
			continue
		case query.Sort == SortSoonest && hit.nextSlot == nil:
			hit.rank = math.MaxInt64
		case query.Sort == SortSoonest:
			hit.rank = hit.nextSlot.Unix()
		case query.Origin == nil:
			hit.rank = textRank
		}
		hits = append(hits, hit)
	}
	slices.SortFunc(hits, func(a, b referenceHit) int {
		return cmp.Or(cmp.Compare(a.rank, b.rank), cmp.Compare(a.distanceKm, b.distanceKm),
			bytes.Compare(a.listing.nameKey, b.listing.nameKey), bytes.Compare(a.listing.ID[:], b.listing.ID[:]))
	})
	return hits
}

func passesFilters(hit referenceHit, query Query, today localtime.Date) bool {
	lastDate := today
	if query.Availability == AvailableInThreeDays {
		lastDate += 2
	}
	return hit.distanceKm <= 25 &&
		(query.SpecialtyID == nil || slices.Contains(hit.listing.SpecialtyIDs, *query.SpecialtyID)) &&
		(query.CityID == nil || query.Origin != nil || hit.listing.CityID == *query.CityID) &&
		(query.Kind == "" || hit.listing.Kind == query.Kind) &&
		(query.Language == "" || slices.Contains(hit.listing.Languages, query.Language)) &&
		(query.Availability == "" || hit.nextSlot != nil && localtime.DateOf(*hit.nextSlot) <= lastDate)
}

func rankText(listing *Listing, catalog *catalog.Catalog, text string) (rank int64, isMatch bool) {
	words := textnorm.SplitWords(text)
	var nameCount, serviceCount int
	for _, word := range words {
		switch {
		case hasWordWithPrefix([]string{listing.Name}, word):
			nameCount++
		case hasWordWithPrefix(listCategoryPhrases(listing, catalog), word):
		case hasWordWithPrefix(listing.ServiceNames, word):
			serviceCount++
		default:
			return 0, false
		}
	}
	switch {
	case nameCount == len(words):
		return 0, true
	case serviceCount > 0:
		return 3, true
	case nameCount > 0:
		return 1, true
	default:
		return 2, true
	}
}

func listCategoryPhrases(listing *Listing, catalog *catalog.Catalog) []string {
	city, _ := catalog.FindCity(listing.CityID)
	phrases := city.ListNames()
	for _, specialtyID := range listing.SpecialtyIDs {
		specialty, _ := catalog.FindSpecialty(specialtyID)
		phrases = slices.Concat(phrases, specialty.SearchTerms, []string{specialty.NameSq, specialty.NameEn})
	}
	if listing.Kind == "clinic" {
		phrases = append(phrases, clinicTerms...)
	}
	return phrases
}

func hasWordWithPrefix(phrases []string, prefix string) bool {
	return slices.ContainsFunc(textnorm.SplitWords(strings.Join(phrases, " ")), func(word string) bool {
		return strings.HasPrefix(word, prefix) && !slices.Contains(connectingWords, word)
	})
}

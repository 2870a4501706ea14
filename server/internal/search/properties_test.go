package search

import (
	"math/rand/v2"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/agnivade/levenshtein"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/paging"
	"vizita.app/server/internal/schedule"
)

// The words overlap across names, categories and services, so that every rank occurs.
var (
	sampleNames    = []string{"Arta", "Artan", "Besa", "Çela", "Dental", "Gashi", "Krasniqi", "Peja", "Prizreni"}
	sampleServices = []string{"Dental X-ray", "Kontroll", "Artroskopi", "EKG"}
	sampleWords    = []string{"a", "art", "arta", "cela", "d", "dent", "dental", "ekg", "k", "pe", "peja", "priz", "kontroll"}
)

// generateEntries spreads providers around a few towns. A fifth of them share their town's exact centre.
func generateEntries(random *rand.Rand, catalog *catalog.Catalog, count int) []entry {
	entries := make([]entry, count)
	for index := range entries {
		city := catalog.Cities[random.IntN(len(catalog.Cities))]
		spread := []float64{0, 0.002, 0.02, 0.02, 0.2}[random.IntN(5)]
		name := pickValue(random, sampleNames) + " " + pickValue(random, sampleNames)
		entries[index] = entry{calendar: generateCalendar(random), listing: &Listing{
			ID:           uuid.UUID{byte(random.Uint32()), byte(index), byte(index >> 8)},
			Kind:         pickValue(random, []string{"professional", "clinic"}),
			Name:         name,
			nameKey:      []byte(name),
			SpecialtyIDs: []uuid.UUID{pickValue(random, catalog.Specialties).ID, pickValue(random, catalog.Specialties).ID},
			CityID:       city.ID,
			Lat:          city.Lat + random.NormFloat64()*spread,
			Lng:          city.Lng + random.NormFloat64()*spread,
			Languages:    []string{pickValue(random, []string{"sq", "en"})},
			ServiceNames: []string{pickValue(random, sampleServices)},
		}}
	}
	return entries
}

func generateCalendar(random *rand.Rand) *schedule.Calendar {
	start := localtime.NewTimeOfDay(random.IntN(22), 0)
	bookingStart := fixture.GetInstant(random.IntN(3), random.IntN(22), 0)
	return &schedule.Calendar{
		SlotMinutes:     pickValue(random, []int{15, 20, 30, 60}),
		AcceptsBookings: random.IntN(5) > 0,
		WeeklyHours:     []schedule.WeeklyInterval{{Weekday: int16(random.IntN(7)), Start: start, End: start + 180}},
		Bookings:        []schedule.Period{schedule.NewPeriod(bookingStart, bookingStart.Add(2*time.Hour))},
	}
}

func pickValue[T any](random *rand.Rand, values []T) T { return values[random.IntN(len(values))] }

func drawQuery(t *rapid.T, catalog *catalog.Catalog) Query {
	isSet := func(label string) bool { return rapid.IntRange(0, 3).Draw(t, label) == 3 }
	city := rapid.SampledFrom(catalog.Cities).Draw(t, "city")
	query := Query{
		Text: strings.Join(rapid.SliceOfN(rapid.SampledFrom(sampleWords), 0, 2).Draw(t, "words"), " "),
		Sort: rapid.SampledFrom([]Sort{SortRelevance, SortSoonest}).Draw(t, "sort"),
	}
	if rapid.Bool().Draw(t, "has origin") {
		query.Origin = &Location{Lat: city.Lat + rapid.Float64Range(0.001, 0.3).Draw(t, "offset"), Lng: city.Lng}
	}
	if isSet("has city") {
		query.CityID = &city.ID
	}
	if isSet("has specialty") {
		query.SpecialtyID = new(rapid.SampledFrom(catalog.Specialties).Draw(t, "specialty").ID)
	}
	if isSet("has kind") {
		query.Kind = "clinic"
	}
	if isSet("has language") {
		query.Language = "en"
	}
	if isSet("has availability") {
		query.Availability = rapid.SampledFrom([]Availability{AvailableToday, AvailableInThreeDays}).Draw(t, "availability")
	}
	return query
}

// loadSmallCatalog keeps few cities and specialties, so that filters leave several pages.
func loadSmallCatalog(t *testing.T) *catalog.Catalog {
	full := fixture.NewStore(t).Catalog
	return &catalog.Catalog{
		Cities: slices.DeleteFunc(full.Cities, func(city catalog.City) bool {
			return !slices.Contains([]string{"Prishtinë", "Lipjan", "Pejë", "Prizren"}, city.Name)
		}),
		Specialties: slices.DeleteFunc(full.Specialties, func(specialty catalog.Specialty) bool {
			return !slices.Contains([]string{"dentistry", "cardiology", "rheumatology", "urology"}, specialty.Slug)
		}),
	}
}

func TestPagesEqualTheBruteForceResultAsTimePassesAndCalendarsChange(t *testing.T) {
	catalog, clock := loadSmallCatalog(t), clock.NewManual(fixture.Now)
	initialEntries := generateEntries(rand.New(rand.NewPCG(1, 1)), catalog, 1200)

	rapid.Check(t, func(t *rapid.T) {
		clock.Set(fixture.Now)
		entries := slices.Clone(initialEntries)
		x := newIndex(entries, catalog, clock)
		clock.Advance(time.Duration(rapid.IntRange(0, 3*24*60*60).Draw(t, "elapsed seconds")) * time.Second)
		x.nextSlots.followClock()
		random := rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "calendar seed"), 0))
		for range 100 {
			position := random.IntN(len(entries))
			entries[position].calendar = generateCalendar(random)
			x.nextSlots.replaceCalendar(uint32(position), entries[position].calendar)
		}
		query := drawQuery(t, catalog)

		requirePagesEqual(t, x, query, findByBruteForce(entries, catalog, query, clock.Now()))
	})
}

func requirePagesEqual(t *rapid.T, x *index, query Query, expected []referenceHit) {
	var hits []Hit
	for pageNumber := new(1); pageNumber != nil; {
		query.PageNumber = *pageNumber
		result := x.findProviders(query)
		require.Equal(t, len(expected), result.TotalCount)
		require.Len(t, result.Items, min(paging.Size, len(expected)-len(hits)))
		hits, pageNumber = append(hits, result.Items...), result.NextPage
	}
	require.Len(t, hits, len(expected))
	for index, hit := range hits {
		require.Equal(t, expected[index].listing.ID, hit.ID, "hit %d", index)
		require.Equal(t, expected[index].nextSlot, hit.NextSlotStart, "hit %d", index)
		if query.Origin != nil {
			require.InDelta(t, expected[index].distanceKm, *hit.DistanceKm, 1e-6, "hit %d", index)
		}
	}
}

func TestPagePastTheEndIsEmpty(t *testing.T) {
	catalog := loadSmallCatalog(t)
	x := newIndex(generateEntries(rand.New(rand.NewPCG(2, 2)), catalog, 40), catalog, clock.NewManual(fixture.Now))

	rapid.Check(t, func(t *rapid.T) {
		query := drawQuery(t, catalog)
		query.PageNumber = rapid.IntRange(3, 5000).Draw(t, "page")

		require.Equal(t, paging.Page[Hit]{Items: []Hit{}}, x.findProviders(query).Page)
	})
}

func TestSpellingFilterKeepsEveryWordWithinTheEditDistance(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-eж]{1,6}`)
		a, b := word.Draw(t, "a"), word.Draw(t, "b")

		require.True(t, newSpelling(a).mayBeWithin(newSpelling(b), levenshtein.ComputeDistance(a, b)))
	})
}

func TestConcurrentSearchesAgreeWithTheirFilterWhileCalendarsAndTimeChange(t *testing.T) {
	catalog, clock, random := loadSmallCatalog(t), clock.NewManual(fixture.Now), rand.New(rand.NewPCG(3, 3))
	x := newIndex(generateEntries(random, catalog, 1200), catalog, clock)
	query := Query{Text: "d", Origin: &prishtinaCenter, Availability: AvailableToday, Sort: SortSoonest, PageNumber: 1}
	midnight := fixture.GetInstant(1, 0, 0)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			for range 200 {
				for _, hit := range x.findProviders(query).Items {
					assert.True(t, hit.NextSlotStart != nil && hit.NextSlotStart.Before(midnight))
				}
			}
		})
	}
	for range 500 {
		x.nextSlots.replaceCalendar(random.Uint32N(1200), generateCalendar(random))
		clock.Advance(20 * time.Second)
	}
	group.Wait()
}

package search

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
)

func TestOnlyPublishedProvidersAreFound(t *testing.T) {
	store := fixture.NewStore(t)
	for _, status := range []string{"pending", "published", "hidden"} {
		store.CreateProvider(fixture.Provider{Name: status, Status: status})
	}

	assert.Equal(t, []string{"published"}, findNames(t, startService(t, store), Query{}))
}

func TestNamesFollowTheAlbanianAlphabet(t *testing.T) {
	store := fixture.NewStore(t)
	for _, name := range []string{"Zeka", "Dhimitri", "Çela", "Duka", "Curri"} {
		store.CreateProvider(fixture.Provider{Name: name})
	}

	assert.Equal(t, []string{"Curri", "Çela", "Duka", "Dhimitri", "Zeka"}, findNames(t, startService(t, store), Query{}))
}

func TestIdenticalNamesFillPagesWithoutDuplicates(t *testing.T) {
	store := fixture.NewStore(t)
	for range 45 {
		store.CreateProvider(fixture.Provider{})
	}
	service := startService(t, store)

	var pageSizes []int
	providerIDs := map[uuid.UUID]bool{}
	for pageNumber := new(1); pageNumber != nil; {
		result := findPage(t, service, Query{PageNumber: *pageNumber})
		for _, hit := range result.Items {
			providerIDs[hit.ID] = true
		}
		pageSizes, pageNumber = append(pageSizes, len(result.Items)), result.NextPage
	}

	assert.Equal(t, []int{20, 20, 5}, pageSizes)
	assert.Len(t, providerIDs, 45)
}

func TestNearMeSortsByDistanceWithin25Km(t *testing.T) {
	store := fixture.NewStore(t)
	// One degree of latitude is 111.195 km.
	for name, distanceKm := range map[string]float64{"Arben": 25.01, "Besa": 24.99, "Zana": 3} {
		store.CreateProvider(fixture.Provider{Name: name, Lat: prishtinaCenter.Lat + distanceKm/111.195})
	}

	hits := findPage(t, startService(t, store), Query{Origin: &prishtinaCenter}).Items

	require.Len(t, hits, 2)
	assert.InDelta(t, 3, *hits[0].DistanceKm, 0.001)
	assert.InDelta(t, 24.99, *hits[1].DistanceKm, 0.001)
}

func TestNearMeReplacesTheCityFilter(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: "Arben", CityName: "Prishtinë"})
	query := Query{Origin: &prishtinaCenter, CityID: new(store.GetCityID("Pejë"))}

	assert.Equal(t, []string{"Arben"}, findNames(t, startService(t, store), query))
}

func TestSlotExactlyOneHourAheadIsTheLastOffered(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{})
	store.Clock.Set(fixture.GetInstant(0, 8, 0))
	service := startService(t, store)
	require.Equal(t, fixture.GetInstant(0, 9, 0), *findPage(t, service, Query{}).Items[0].NextSlotStart)

	store.Clock.Advance(time.Second)

	assert.Equal(t, fixture.GetInstant(0, 9, 30), *findPage(t, service, Query{}).Items[0].NextSlotStart)
}

func TestProviderLeavesTodayAfterItsLastSlot(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: "Arben"})
	service := startService(t, store)
	require.Equal(t, []string{"Arben"}, findNames(t, service, Query{Availability: AvailableToday}))

	store.Clock.Set(fixture.GetInstant(0, 15, 31))

	assert.Empty(t, findNames(t, service, Query{Availability: AvailableToday}))
}

func TestThreeDaysEndWithTheDayAfterTomorrow(t *testing.T) {
	store := fixture.NewStore(t)
	today := localtime.DateOf(fixture.Now)
	for name, lastBlockedDate := range map[string]localtime.Date{"Arben": today + 1, "Besa": today + 2} {
		store.Exec(`INSERT INTO blocked_dates (provider_id, from_date, to_date) VALUES ($1, $2, $3)`,
			store.CreateProvider(fixture.Provider{Name: name}), today, lastBlockedDate)
	}

	assert.Equal(t, []string{"Arben"}, findNames(t, startService(t, store), Query{Availability: AvailableInThreeDays}))
}

func TestSoonestPutsProvidersWithoutSlotsLast(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: "Arben", BookingsDisabled: true})
	store.CreateProvider(fixture.Provider{Name: "Zana"})

	assert.Equal(t, []string{"Zana", "Arben"}, findNames(t, startService(t, store), Query{Sort: SortSoonest}))
}

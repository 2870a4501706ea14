package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestSearchReturnsCardsWithDistanceNextSlotAndCorrection(t *testing.T) {
	server := apitest.NewServer(t)
	providerID := server.CreateProvider(fixture.Provider{Lat: 42.6903, Lng: 21.1622})
	server.StartWorkers()

	response := server.NewGuest().Get("/providers?q=krasnqi&lat=42.6633&lng=21.1622")

	assert.JSONEq(t, fmt.Sprintf(`{
		"nextPage": null, "totalCount": 1, "correctedQuery": "krasniqi",
		"items": [{
			"id": %q, "kind": "professional", "name": "Dr. Arta Krasniqi", "specialtyIds": [%q], "cityId": %q,
			"lat": 42.6903, "lng": 21.1622, "phone": "+38344123456", "requestsEnabled": true, "bookingsEnabled": true,
			"distanceKm": 3.002, "nextSlotStart": "2027-01-11T08:00:00Z"
		}]
	}`, providerID, server.GetSpecialtyID("dentistry"), server.GetCityID("Prishtinë")), string(response.Body))
}

func TestEachSearchParameterFilters(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateProvider(fixture.Provider{Name: "Arben", BookingsDisabled: true})
	server.CreateProvider(fixture.Provider{
		Name: "Zana", Kind: "clinic", SpecialtySlug: "urology", CityName: "Pejë", Languages: []string{"de"},
	})
	server.StartWorkers()

	for _, parameter := range []string{
		"specialtyId=" + server.GetSpecialtyID("urology").String(),
		"cityId=" + server.GetCityID("Pejë").String(),
		"kind=clinic", "language=de", "availability=today", "availability=threeDays", "sort=soonest",
	} {
		cards := apitest.Decode[httpapi.ProviderCardList](server.NewGuest().Get("/providers?"+parameter), http.StatusOK)

		require.NotEmpty(t, cards.Items, parameter)
		assert.Equal(t, "Zana", cards.Items[0].Name, parameter)
	}
}

func TestSearchWithLatitudeOnlyIsRefused(t *testing.T) {
	response := apitest.NewServer(t).NewGuest().Get("/providers?lat=42.6")

	response.RequireFieldErrors(map[string]string{"lng": "required"})
}

package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

func TestGeocodeAddress(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreatePatient(fixture.User{}))
	geocode := func(body apitest.Object) httpapi.GeocodeResult {
		return apitest.Decode[httpapi.GeocodeResult](client.Post("/geocode", body), http.StatusOK)
	}
	getCityID := func(name string) uuid.UUID {
		return fixture.QueryValue[uuid.UUID](server.Store, `SELECT id FROM cities WHERE name = $1`, name)
	}

	t.Run("every name of every city gives that city's center", func(t *testing.T) {
		for _, city := range server.Catalog.Cities {
			expected := httpapi.GeocodeResult{
				Lat: city.Lat, Lng: city.Lng, CityID: city.ID, MatchPrecision: "town", MatchedName: city.Name,
			}
			for _, name := range city.ListNames() {
				assert.Equal(t, expected, geocode(apitest.Object{"address": name}), name)
			}
		}
	})

	t.Run("a village gives its municipality's id", func(t *testing.T) {
		result := geocode(apitest.Object{"address": "Fshati Isniq"})

		assert.EqualValues(t, "village", result.MatchPrecision)
		assert.Equal(t, getCityID("Deçan"), result.CityID)
	})

	t.Run("an address without a town lies in cityId", func(t *testing.T) {
		result := geocode(apitest.Object{"address": "Rr. Hasan Prishtina 3", "cityId": getCityID("Vushtrri")})

		assert.Equal(t, getCityID("Vushtrri"), result.CityID)
	})

	t.Run("an address without a match gives 404", func(t *testing.T) {
		client.Post("/geocode", apitest.Object{"address": "Skopje"}).RequireProblem(http.StatusNotFound, "not_found")
	})

	t.Run("an unknown cityId is a field error", func(t *testing.T) {
		client.Post("/geocode", apitest.Object{"address": "Pejë", "cityId": uuid.New()}).
			RequireFieldErrors(map[string]string{"cityId": "invalid"})
	})

	t.Run("a guest gets 401", func(t *testing.T) {
		server.NewGuest().Post("/geocode", apitest.Object{"address": "Pejë"}).RequireStatus(http.StatusUnauthorized)
	})
}

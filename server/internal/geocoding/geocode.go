package geocoding

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/catalog"
)

// Precision is the kind of place whose center a Result holds.
type Precision string

// The values of Precision, from the most to the least precise.
const (
	PrecisionStreet        Precision = "street"
	PrecisionNeighbourhood Precision = "neighbourhood"
	PrecisionVillage       Precision = "village"
	PrecisionTown          Precision = "town"
)

// Result is the place that an address identifies.
type Result struct {
	Lat, Lng    float64
	CityID      uuid.UUID
	Precision   Precision
	MatchedName string
}

// Geocode returns the most precise place that address identifies without
// ambiguity, or apperror.ErrNotFound. cityID, which may be nil, is the town to
// assume when address names none.
func Geocode(cities *catalog.Catalog, address string, cityID *uuid.UUID) (Result, error) {
	var selectedMunicipality string
	if cityID != nil {
		city, ok := cities.FindCity(*cityID)
		if !ok {
			return Result{}, apperror.NewFieldError("cityId", apperror.Invalid)
		}
		selectedMunicipality = city.Name
	}

	match := loadGazetteer().match(address, selectedMunicipality)
	if match == nil {
		return Result{}, apperror.ErrNotFound
	}
	cityIndex := slices.IndexFunc(cities.Cities, func(city catalog.City) bool {
		return city.Name == match.Municipality
	})
	if cityIndex < 0 {
		return Result{}, fmt.Errorf("gazetteer municipality %q is not in the cities table", match.Municipality)
	}
	return Result{
		Lat:         match.Lat,
		Lng:         match.Lng,
		CityID:      cities.Cities[cityIndex].ID,
		Precision:   match.Kind,
		MatchedName: match.Names[0],
	}, nil
}

package httpapi

import (
	"context"

	"vizita.app/server/internal/catalog"
)

// ListCities implements GET /cities.
func (h *Handlers) ListCities(context.Context, ListCitiesRequestObject) (ListCitiesResponseObject, error) {
	return ListCities200JSONResponse{Items: mapSlice(h.Catalog.Cities, encodeCity)}, nil
}

// ListSpecialties implements GET /specialties.
func (h *Handlers) ListSpecialties(
	context.Context, ListSpecialtiesRequestObject,
) (ListSpecialtiesResponseObject, error) {
	return ListSpecialties200JSONResponse{Items: mapSlice(h.Catalog.Specialties, encodeSpecialty)}, nil
}

func encodeCity(city catalog.City) City {
	return City{ID: city.ID, Name: city.Name, NameEn: city.NameEn, Aliases: city.Aliases, Lat: city.Lat, Lng: city.Lng}
}

func encodeSpecialty(specialty catalog.Specialty) Specialty {
	return Specialty{
		ID:          specialty.ID,
		Slug:        specialty.Slug,
		NameSq:      specialty.NameSq,
		NameEn:      specialty.NameEn,
		SearchTerms: specialty.SearchTerms,
	}
}

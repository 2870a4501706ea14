package httpapi

import (
	"context"
	"math"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/search"
)

// SearchProviders implements GET /providers.
func (h *Handlers) SearchProviders(
	_ context.Context, request SearchProvidersRequestObject,
) (SearchProvidersResponseObject, error) {
	query, err := decodeSearchQuery(request.Params)
	if err != nil {
		return nil, err
	}
	result, err := h.Search.FindProviders(query)
	if err != nil {
		return nil, err
	}
	return SearchProviders200JSONResponse{
		Items:          mapSlice(result.Items, encodeProviderCard),
		NextPage:       result.NextPage,
		TotalCount:     result.TotalCount,
		CorrectedQuery: result.CorrectedText,
	}, nil
}

func decodeSearchQuery(params SearchProvidersParams) (search.Query, error) {
	query := search.Query{
		Text:         getOrZero(params.Q),
		SpecialtyID:  params.SpecialtyID,
		CityID:       params.CityID,
		Kind:         string(getOrZero(params.Kind)),
		Language:     string(getOrZero(params.Language)),
		Availability: search.Availability(getOrZero(params.Availability)),
		Sort:         search.Sort(getOrZero(params.Sort)),
		PageNumber:   getPageNumber(params.Page),
	}
	switch {
	case params.Lat != nil && params.Lng != nil:
		query.Origin = &search.Location{Lat: *params.Lat, Lng: *params.Lng}
	case params.Lat != nil:
		return search.Query{}, apperror.NewFieldError("lng", apperror.Required)
	case params.Lng != nil:
		return search.Query{}, apperror.NewFieldError("lat", apperror.Required)
	}
	return query, nil
}

func encodeProviderCard(hit search.Hit) ProviderCard {
	return ProviderCard{
		ID:              hit.ID,
		Kind:            ProviderKind(hit.Kind),
		Name:            hit.Name,
		Title:           hit.Title,
		SpecialtyIDs:    hit.SpecialtyIDs,
		CityID:          hit.CityID,
		Lat:             hit.Lat,
		Lng:             hit.Lng,
		Phone:           hit.Phone,
		PhotoURL:        mapPointer(hit.PhotoID, formatCardPhotoURL),
		RequestsEnabled: hit.RequestsEnabled,
		BookingsEnabled: hit.BookingsEnabled,
		DistanceKm:      mapPointer(hit.DistanceKm, roundToMetre),
		NextSlotStart:   hit.NextSlotStart,
	}
}

func roundToMetre(km float64) float64 { return math.Round(km*1000) / 1000 }

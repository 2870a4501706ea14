package httpapi

import (
	"context"

	"vizita.app/server/internal/geocoding"
)

// GeocodeAddress implements POST /geocode.
func (h *Handlers) GeocodeAddress(
	_ context.Context,
	request GeocodeAddressRequestObject,
) (GeocodeAddressResponseObject, error) {
	result, err := geocoding.Geocode(h.Catalog, request.Body.Address, request.Body.CityID)
	if err != nil {
		return nil, err
	}
	return GeocodeAddress200JSONResponse{
		Lat:            result.Lat,
		Lng:            result.Lng,
		CityID:         result.CityID,
		MatchPrecision: MatchPrecision(result.Precision),
		MatchedName:    result.MatchedName,
	}, nil
}

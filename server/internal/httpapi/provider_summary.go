package httpapi

import (
	"github.com/google/uuid"

	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/summary"
)

func encodeProviderSummary(provider summary.Provider) ProviderSummary {
	return ProviderSummary{
		ID:              provider.ID,
		Kind:            ProviderKind(provider.Kind),
		Name:            provider.Name,
		Title:           provider.Title,
		SpecialtyIDs:    provider.SpecialtyIDs,
		CityID:          provider.CityID,
		Address:         provider.Address,
		Lat:             provider.Lat,
		Lng:             provider.Lng,
		PinApproximate:  provider.PinApproximate,
		Phone:           provider.Phone,
		PhotoURL:        mapPointer(provider.PhotoID, formatCardPhotoURL),
		Status:          ProviderStatus(provider.Status),
		RequestsEnabled: provider.RequestsEnabled,
		BookingsEnabled: provider.BookingsEnabled,
	}
}

func formatCardPhotoURL(photoID uuid.UUID) string { return photo.FormatPath(photoID, photo.SizeCard) }

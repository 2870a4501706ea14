// Package summary loads the short form of a provider that appointments, links and invitations show.
package summary

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
)

// Provider is the short form of a provider, whatever its status.
type Provider struct {
	ID              uuid.UUID
	Kind            string
	Name            string
	Title           *string
	SpecialtyIDs    []uuid.UUID
	CityID          uuid.UUID
	Address         string
	Lat             float64
	Lng             float64
	PinApproximate  bool
	Phone           string
	PhotoID         *uuid.UUID
	Status          string
	RequestsEnabled bool
	BookingsEnabled bool
}

// Columns selects the fields of Provider from the providers table.
const Columns = `
	providers.id, providers.kind, providers.name, providers.title, providers.specialty_ids,
	providers.city_id, providers.address, providers.lat, providers.lng, providers.pin_approximate,
	providers.phone, providers.photo_id, providers.status, providers.requests_enabled,
	providers.bookings_enabled`

// LoadProviders returns the providers with providerIDs, keyed by id.
func LoadProviders(ctx context.Context, db database.Querier, providerIDs []uuid.UUID) (map[uuid.UUID]Provider, error) {
	providers, err := database.QueryAll[Provider](ctx, db, `
		SELECT `+Columns+`
		FROM providers
		WHERE id = ANY ($1)`,
		providerIDs)
	if err != nil {
		return nil, fmt.Errorf("load provider summaries: %w", err)
	}
	providersByID := make(map[uuid.UUID]Provider, len(providers))
	for _, provider := range providers {
		providersByID[provider.ID] = provider
	}
	return providersByID, nil
}

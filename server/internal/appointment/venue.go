package appointment

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/summary"
)

// Venue is the provider of an appointment and the clinic under which it was made.
type Venue struct {
	ProviderID uuid.UUID
	ClinicID   *uuid.UUID
	Provider   summary.Provider `db:"-"`
	ClinicName *string          `db:"-"`
}

// loadVenues sets Provider and ClinicName of each venue. The rows of a page share few providers,
// so one more query is faster than a join that repeats them.
func loadVenues(ctx context.Context, db database.Querier, venues ...*Venue) error {
	var providerIDs []uuid.UUID
	for _, venue := range venues {
		for _, providerID := range []*uuid.UUID{&venue.ProviderID, venue.ClinicID} {
			if providerID != nil && !slices.Contains(providerIDs, *providerID) {
				providerIDs = append(providerIDs, *providerID)
			}
		}
	}
	if len(providerIDs) == 0 {
		return nil
	}
	providers, err := summary.LoadProviders(ctx, db, providerIDs)
	if err != nil {
		return err
	}
	for _, venue := range venues {
		venue.Provider = providers[venue.ProviderID]
		if venue.ClinicID != nil {
			venue.ClinicName = new(providers[*venue.ClinicID].Name)
		}
	}
	return nil
}

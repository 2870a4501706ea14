package search

import (
	"bytes"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/schedule"
)

// loadBatchSize keeps each query far below the statement timeout.
const loadBatchSize = 2000

// Listing is what the index holds of a published provider, apart from its calendar.
type Listing struct {
	ID              uuid.UUID
	Kind            string
	Name            string
	Title           *string
	SpecialtyIDs    []uuid.UUID
	CityID          uuid.UUID
	Lat             float64
	Lng             float64
	Phone           string
	PhotoID         *uuid.UUID
	RequestsEnabled bool
	BookingsEnabled bool
	Languages       []string
	ServiceNames    []string

	// nameKey orders names by the Albanian collation when compared as bytes.
	nameKey []byte
}

func compareListings(a, b *Listing) int {
	if order := bytes.Compare(a.nameKey, b.nameKey); order != 0 {
		return order
	}
	return bytes.Compare(a.ID[:], b.ID[:])
}

// entry is one provider as the input of an index.
type entry struct {
	listing  *Listing
	calendar *schedule.Calendar
}

// appendEntries skips a listing inserted after calendars was loaded; its own notification follows.
func appendEntries(entries []entry, listings map[uuid.UUID]*Listing, calendars map[uuid.UUID]*schedule.Calendar) []entry {
	for providerID, listing := range listings {
		if calendar, isLoaded := calendars[providerID]; isLoaded {
			entries = append(entries, entry{listing: listing, calendar: calendar})
		}
	}
	return entries
}

func loadPublishedIDs(ctx context.Context, db database.Querier) ([]uuid.UUID, error) {
	providerIDs, err := database.QueryColumn[uuid.UUID](ctx, db, `
		SELECT id
		FROM providers
		WHERE status = 'published'`)
	if err != nil {
		return nil, fmt.Errorf("load published provider ids: %w", err)
	}
	return providerIDs, nil
}

// loadListings returns those of providerIDs that are published.
func loadListings(ctx context.Context, db database.Querier, providerIDs []uuid.UUID) (map[uuid.UUID]*Listing, error) {
	listings := make(map[uuid.UUID]*Listing, len(providerIDs))
	for batch := range slices.Chunk(providerIDs, loadBatchSize) {
		rows, err := database.QueryAll[Listing](ctx, db, `
			SELECT id, kind, name, title, specialty_ids, city_id, lat, lng, phone, photo_id,
				requests_enabled, bookings_enabled, languages,
				ARRAY(SELECT name FROM services WHERE provider_id = providers.id ORDER BY name) AS service_names
			FROM providers
			WHERE id = ANY ($1) AND status = 'published'`,
			batch)
		if err != nil {
			return nil, fmt.Errorf("load %d listings: %w", len(batch), err)
		}
		collator := collate.New(language.Albanian)
		var keyBuffer collate.Buffer
		for _, listing := range rows {
			listing.nameKey = bytes.Clone(collator.KeyFromString(&keyBuffer, listing.Name))
			keyBuffer.Reset()
			listings[listing.ID] = &listing
		}
	}
	return listings, nil
}

func loadCalendars(
	ctx context.Context, db database.Querier, providerIDs []uuid.UUID, now time.Time,
) (map[uuid.UUID]*schedule.Calendar, error) {
	calendars := make(map[uuid.UUID]*schedule.Calendar, len(providerIDs))
	for batch := range slices.Chunk(providerIDs, loadBatchSize) {
		loaded, err := schedule.LoadCalendars(ctx, db, batch, now)
		if err != nil {
			return nil, err
		}
		maps.Copy(calendars, loaded)
	}
	return calendars, nil
}

package provider

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// InsertOptions holds the fields of a new provider that no client writes.
type InsertOptions struct {
	// Status defaults to StatusPending.
	Status     string
	ClinicID   *uuid.UUID
	ExternalID *string
}

// Insert adds a provider without an owner. input must be the result of ValidateInput.
func Insert(ctx context.Context, tx pgx.Tx, input Input, options InsertOptions, now time.Time) (uuid.UUID, error) {
	batch := &pgx.Batch{}
	providerID := QueueInsert(batch, input, options, now)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return uuid.Nil, fmt.Errorf("insert provider: %w", err)
	}
	return providerID, nil
}

// QueueInsert queues the statements of Insert and returns the id of the new provider.
func QueueInsert(batch *pgx.Batch, input Input, options InsertOptions, now time.Time) uuid.UUID {
	providerID := uuid.New()
	batch.Queue(`
		INSERT INTO providers (
			id, kind, name, title, specialty_ids, city_id, address, lat, lng, pin_source, phone,
			description, languages, licence_number, status, clinic_id, external_id, created_at, updated_at
		)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $18)`,
		providerID, input.Kind, input.Name, input.Title, input.SpecialtyIDs, input.CityID, input.Address,
		input.Lat, input.Lng, input.PinSource, input.Phone, input.Description, input.Languages,
		input.LicenceNumber, cmp.Or(options.Status, StatusPending), options.ClinicID, options.ExternalID, now)
	queueUpsertServices(batch, providerID, input.Services)
	return providerID
}

// QueueReplaceServices queues the statements that make services the list of providerID.
// A service keeps its row, and the bookings that refer to it, if services names its id.
func QueueReplaceServices(batch *pgx.Batch, providerID uuid.UUID, services []ServiceInput) {
	keptIDs := []uuid.UUID{}
	for _, service := range services {
		if service.ID != nil {
			keptIDs = append(keptIDs, *service.ID)
		}
	}
	batch.Queue(`
		DELETE FROM services
		WHERE provider_id = $1 AND id <> ALL ($2)`,
		providerID, keptIDs)
	queueUpsertServices(batch, providerID, services)
}

func queueUpsertServices(batch *pgx.Batch, providerID uuid.UUID, services []ServiceInput) {
	for position, service := range services {
		// The subquery keeps the id of another provider's service from selecting that row.
		batch.Queue(`
			INSERT INTO services (id, provider_id, position, name, price_eur, duration_min)
			VALUES (
				coalesce((SELECT id FROM services WHERE id = $1 AND provider_id = $2), gen_random_uuid()),
				$2, $3, $4, $5, $6
			)
			ON CONFLICT (id) DO UPDATE
			SET position = $3, name = $4, price_eur = $5, duration_min = $6`,
			service.ID, providerID, position, service.Name, service.PriceEur, service.DurationMin)
	}
}

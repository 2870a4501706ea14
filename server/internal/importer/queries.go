package importer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/database"
)

// listingFields are the columns of providers that an import can change.
type listingFields struct {
	Kind         string
	Name         string
	Title        *string
	SpecialtyIDs []uuid.UUID
	CityID       uuid.UUID
	Address      string
	Lat          float64
	Lng          float64
	Phone        string
	Languages    []string
	Status       string
}

// storedListing is a listing of an earlier import.
type storedListing struct {
	listingFields
	ID         uuid.UUID
	ExternalID string
	// HasOwner stays true after the owner deletes their account, which erases the phone: no import restores it.
	HasOwner     bool
	IsInReview   bool
	ServiceNames []string
	// OwnerEmail is the address to which the listing is offered, or empty.
	OwnerEmail string
}

// lockStoredListings waits for any other import, and returns the known listings of rows by external id.
func lockStoredListings(ctx context.Context, tx pgx.Tx, rows []row) (map[string]*storedListing, error) {
	externalIDs := make([]string, len(rows))
	for index, row := range rows {
		externalIDs[index] = row.externalID
	}
	// The rows are read after they are locked, to see an owner who was added while the lock was awaited.
	locks := &pgx.Batch{}
	locks.Queue(`SELECT pg_advisory_xact_lock(hashtext('import listings'))`)
	locks.Queue(`
		SELECT id
		FROM providers
		WHERE external_id = ANY ($1)
		ORDER BY id
		FOR NO KEY UPDATE`,
		externalIDs)
	if err := tx.SendBatch(ctx, locks).Close(); err != nil {
		return nil, fmt.Errorf("lock stored listings: %w", err)
	}
	listings, err := database.QueryAll[storedListing](ctx, tx, `
		SELECT id, external_id, kind, name, title, specialty_ids, city_id, address, lat, lng, phone, languages, status,
			review_state = 'inReview' AS is_in_review,
			phone = '' OR clinic_id IS NOT NULL OR EXISTS (
				SELECT FROM memberships WHERE provider_id = providers.id AND active
			) AS has_owner,
			ARRAY(SELECT name FROM services WHERE provider_id = providers.id ORDER BY position) AS service_names,
			coalesce((
				SELECT max(email)
				FROM invitations
				WHERE provider_id = providers.id AND kind = 'ownership' AND clinic_id IS NULL
			), '') AS owner_email
		FROM providers
		WHERE external_id = ANY ($1)`,
		externalIDs)
	if err != nil {
		return nil, fmt.Errorf("load stored listings: %w", err)
	}
	listingsByExternalID := make(map[string]*storedListing, len(listings))
	for _, listing := range listings {
		listingsByExternalID[listing.ExternalID] = &listing
	}
	return listingsByExternalID, nil
}

func queueFieldUpdate(batch *pgx.Batch, providerID uuid.UUID, fields listingFields, now time.Time) {
	batch.Queue(`
		UPDATE providers
		SET kind = $2, name = $3, title = $4, specialty_ids = $5, city_id = $6, address = $7, lat = $8, lng = $9,
			pin_source = $10, phone = $11, languages = $12, status = $13, updated_at = $14
		WHERE id = $1`,
		providerID, fields.Kind, fields.Name, fields.Title, fields.SpecialtyIDs, fields.CityID, fields.Address,
		fields.Lat, fields.Lng, importedPinSource, fields.Phone, fields.Languages, fields.Status, now)
}

// queueOwnershipOffer lets the account with email take the listing over. An empty email queues nothing.
func queueOwnershipOffer(batch *pgx.Batch, providerID uuid.UUID, email string, now time.Time) {
	if email != "" {
		batch.Queue(`
			INSERT INTO invitations (kind, provider_id, email, created_at)
			VALUES ('ownership', $1, $2, $3)`,
			providerID, email, now)
	}
}

func queueOfferWithdrawal(batch *pgx.Batch, providerID uuid.UUID) {
	batch.Queue(`
		DELETE FROM invitations
		WHERE provider_id = $1 AND kind = 'ownership' AND clinic_id IS NULL`,
		providerID)
}

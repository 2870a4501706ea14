package provider

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/appointment"
)

// A pin that moves less than this is a correction, of which patients are not notified.
const minRelocationMeters = 100

// Created is a new profile with the membership of its creator.
type Created struct {
	Listing    Listing
	Membership Membership
}

// Create adds a pending profile to the account of actor.
func (s *Service) Create(ctx context.Context, actor access.Actor, input Input) (Created, error) {
	input, fields := ValidateInput(s.catalog, input)
	if err := fields.Err(); err != nil {
		return Created{}, err
	}
	now := s.clock.Now()
	var created Created
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		providerID, err := Insert(ctx, tx, input, InsertOptions{}, now)
		if err != nil {
			return err
		}
		if created.Membership, err = AddMember(ctx, tx, actor.UserID, providerID, now); err != nil {
			return err
		}
		created.Listing, err = LoadListing(ctx, tx, providerID, now)
		return err
	})
	return created, err
}

// Update replaces the fields of a profile, and resubmits it if it was rejected.
// On a published profile, the ReviewedFields become pending changes.
func (s *Service) Update(ctx context.Context, actor access.Actor, providerID uuid.UUID, input Input) (Listing, error) {
	return s.editListing(ctx, actor, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		if input.PinSource == "" && input.Lat == current.Lat && input.Lng == current.Lng {
			input.PinSource = current.PinSource
		}
		input, fields := ValidateInput(s.catalog, input)
		if input.Kind != current.Kind {
			fields.Add("kind", apperror.Invalid)
		}
		if err := fields.Err(); err != nil {
			return err
		}
		if err := writeUpdate(ctx, tx, current, input, now); err != nil {
			return err
		}
		if isRelocation(current, input) {
			return appointment.NotifyAddressChange(ctx, tx, now, providerID)
		}
		return nil
	})
}

// editListing runs edit on the locked listing if actor may edit it, and returns the listing afterwards.
func (s *Service) editListing(
	ctx context.Context, actor access.Actor, providerID uuid.UUID,
	edit func(tx pgx.Tx, current Listing, now time.Time) error,
) (Listing, error) {
	if err := actor.RequireStaff(); err != nil {
		return Listing{}, err
	}
	return s.changeListing(ctx, providerID, func(tx pgx.Tx, current Listing, now time.Time) error {
		if err := requireEditor(ctx, tx, actor, providerID); err != nil {
			return err
		}
		return edit(tx, current, now)
	})
}

// changeListing runs change on the locked listing in one transaction, and returns the listing afterwards.
func (s *Service) changeListing(
	ctx context.Context, providerID uuid.UUID, change func(tx pgx.Tx, current Listing, now time.Time) error,
) (Listing, error) {
	now := s.clock.Now()
	var changed Listing
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		current, err := lockListing(ctx, tx, providerID, now)
		if err != nil {
			return err
		}
		if err := change(tx, current, now); err != nil {
			return err
		}
		changed, err = LoadListing(ctx, tx, providerID, now)
		return err
	})
	return changed, err
}

func writeUpdate(ctx context.Context, tx pgx.Tx, current Listing, input Input, now time.Time) error {
	submitted := ReviewedFields{Name: input.Name, Title: input.Title, SpecialtyIDs: input.SpecialtyIDs}
	applied := submitted
	if current.Status == StatusPublished {
		applied = current.GetApprovedFields()
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE providers
		SET name = $2, title = $3, specialty_ids = $4, city_id = $5, address = $6, lat = $7, lng = $8,
			pin_source = $9, phone = $10, description = $11, languages = $12, licence_number = $13,
			review_reason = CASE status WHEN 'hidden' THEN review_reason END, updated_at = $14
		WHERE id = $1`,
		current.ID, applied.Name, applied.Title, applied.SpecialtyIDs, input.CityID, input.Address,
		input.Lat, input.Lng, input.PinSource, input.Phone, input.Description, input.Languages,
		input.LicenceNumber, now)
	QueueReplaceServices(batch, current.ID, input.Services)
	switch {
	case submitted.equals(applied):
		batch.Queue(deletePendingChanges, current.ID)
	case !submitted.equals(current.getSubmittedFields()):
		batch.Queue(`
			INSERT INTO pending_changes (provider_id, name, title, specialty_ids, submitted_at)
			VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT (provider_id) DO UPDATE
			SET name = $2, title = $3, specialty_ids = $4, submitted_at = $5`,
			current.ID, submitted.Name, submitted.Title, submitted.SpecialtyIDs, now)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("update provider %s: %w", current.ID, err)
	}
	return nil
}

const deletePendingChanges = `DELETE FROM pending_changes WHERE provider_id = $1`

func isRelocation(current Listing, input Input) bool {
	pinDistance := geo.DistanceHaversine(orb.Point{current.Lng, current.Lat}, orb.Point{input.Lng, input.Lat})
	return input.Address != current.Address || input.CityID != current.CityID || pinDistance >= minRelocationMeters
}

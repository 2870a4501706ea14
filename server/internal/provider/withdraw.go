package provider

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
)

// ErrWithdrawn means that a profile cannot be published, because Withdraw erased its details.
var ErrWithdrawn = errors.New("the owner deleted their account, which erased this profile")

const (
	withdrawalReason = "The owner deleted their account."
	// withdrawnName is stored once for all readers, so it holds both languages.
	withdrawnName = "Profil i fshirë · Deleted profile"
)

// Withdraw hides the profiles of a deleted account and erases their details. Patients keep what identifies
// their appointment: the specialties, the city and the name of a clinic. The caller holds the locks of providerIDs
// and their linked professionals, and removes the files of photoIDs after tx commits.
func Withdraw(
	ctx context.Context, tx pgx.Tx, providerIDs []uuid.UUID, now time.Time,
) (photoIDs []uuid.UUID, err error) {
	for _, providerID := range providerIDs {
		if err := Hide(ctx, tx, providerID, withdrawalReason, now); err != nil {
			return nil, err
		}
	}
	photoIDs, err = database.QueryColumn[uuid.UUID](ctx, tx, `
		SELECT photo_id
		FROM providers
		WHERE id = ANY ($1) AND photo_id IS NOT NULL`,
		providerIDs)
	if err != nil {
		return nil, fmt.Errorf("list photos of providers %v: %w", providerIDs, err)
	}
	if err := eraseDetails(ctx, tx, providerIDs); err != nil {
		return nil, err
	}
	return photoIDs, appointment.EraseStaffText(ctx, tx, providerIDs)
}

func eraseDetails(ctx context.Context, tx pgx.Tx, providerIDs []uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE providers
		SET name = CASE kind WHEN 'clinic' THEN providers.name ELSE $2 END,
			title = NULL, phone = '', address = '', lat = cities.lat, lng = cities.lng, pin_source = 'town',
			description = '', photo_id = NULL, licence_number = NULL, review_reason = $3, clinic_id = NULL
		FROM cities
		WHERE providers.id = ANY ($1) AND cities.id = city_id`,
		providerIDs, withdrawnName, withdrawalReason)
	batch.Queue(`
		UPDATE review_decisions
		SET name = $2, title = NULL, reason = NULL
		WHERE provider_id = ANY ($1)`,
		providerIDs, withdrawnName)
	batch.Queue(`UPDATE providers SET clinic_id = NULL WHERE clinic_id = ANY ($1)`, providerIDs)
	batch.Queue(`DELETE FROM invitations WHERE provider_id = ANY ($1) OR clinic_id = ANY ($1)`, providerIDs)
	for _, table := range []string{"pending_changes", "services", "weekly_hours", "blocked_dates"} {
		batch.Queue(`DELETE FROM `+table+` WHERE provider_id = ANY ($1)`, providerIDs)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("erase providers %v: %w", providerIDs, err)
	}
	return nil
}

// isWithdrawn relies on ValidateInput, which requires a phone of every other profile.
func (l Listing) isWithdrawn() bool { return l.Phone == "" }

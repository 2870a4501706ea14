package appointment

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// EraseStaffText erases the notes that the staff of providerIDs wrote to patients, and the callers that they
// entered, except those of a clinic that still handles them. The caller holds the locks of the providers' rows.
func EraseStaffText(ctx context.Context, tx pgx.Tx, providerIDs []uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE bookings
		SET cancellation_note = NULL
		WHERE provider_id = ANY ($1) AND status = 'cancelledByProvider' AND cancellation_note IS NOT NULL`,
		providerIDs)
	batch.Queue(`
		UPDATE bookings
		SET caller_name = NULL, contact_phone = NULL, note = NULL
		WHERE provider_id = ANY ($1) AND source = 'staff' AND (clinic_id IS NULL OR clinic_id = ANY ($1))`,
		providerIDs)
	batch.Queue(`
		UPDATE appointment_requests
		SET provider_note = NULL
		WHERE provider_id = ANY ($1) AND provider_note IS NOT NULL`,
		providerIDs)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("erase staff text of providers %v: %w", providerIDs, err)
	}
	return nil
}

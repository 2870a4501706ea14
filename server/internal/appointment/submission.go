package appointment

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/phone"
)

// submission is one attempt to create a booking or a request.
type submission struct {
	actor          access.Actor
	providerID     uuid.UUID
	idempotencyKey *string
	inputHash      []byte

	// The batch from newLockBatch sets the fields below.

	// previousID is the appointment that an earlier attempt with idempotencyKey created.
	previousID *uuid.UUID
	// clinicID is the clinic that the provider is linked to, or the provider itself if it is a clinic.
	clinicID        *uuid.UUID
	isPublished     bool
	requestsEnabled bool
}

func newSubmission(actor access.Actor, providerID uuid.UUID, idempotencyKey *string, input any) (*submission, error) {
	encodedInput, err := json.Marshal(input)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", input, err)
	}
	inputHash := sha256.Sum256(encodedInput)
	return &submission{actor: actor, providerID: providerID, idempotencyKey: idempotencyKey, inputHash: inputHash[:]}, nil
}

// newLockBatch returns a batch that locks the user and the provider, to which the caller adds its own reads.
// The user's lock serializes retries and the checks of per-patient limits.
func (s *submission) newLockBatch() *pgx.Batch {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, s.actor.UserID).QueryRow(func(row pgx.Row) error {
		err := row.Scan()
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.ErrUnauthorized
		}
		return err
	})
	if s.idempotencyKey != nil {
		batch.Queue(`
			SELECT appointment_id, input_hash
			FROM idempotency_keys
			WHERE user_id = $1 AND key = $2`,
			s.actor.UserID, s.idempotencyKey,
		).QueryRow(s.scanPreviousAttempt)
	}
	batch.Queue(`
		SELECT CASE kind WHEN 'clinic' THEN id ELSE clinic_id END, status = 'published', requests_enabled
		FROM providers
		WHERE id = $1
		FOR NO KEY UPDATE`,
		s.providerID,
	).QueryRow(func(row pgx.Row) error {
		return database.MapNoRows(row.Scan(&s.clinicID, &s.isPublished, &s.requestsEnabled))
	})
	return batch
}

func (s *submission) scanPreviousAttempt(row pgx.Row) error {
	var previousHash []byte
	switch err := row.Scan(&s.previousID, &previousHash); {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return err
	case !bytes.Equal(previousHash, s.inputHash):
		return apperror.ErrIdempotencyKeyReused
	default:
		return nil
	}
}

// newWriteBatch returns a batch that stores the idempotency key of appointmentID and remembers
// a patient's contactPhone for their next form. The caller adds the insert of the appointment.
func (s *submission) newWriteBatch(now time.Time, appointmentID uuid.UUID, contactPhone *string) *pgx.Batch {
	batch := &pgx.Batch{}
	if s.idempotencyKey != nil {
		batch.Queue(`
			INSERT INTO idempotency_keys (user_id, key, input_hash, appointment_id, created_at)
			VALUES ($1, $2, $3, $4, $5)`,
			s.actor.UserID, s.idempotencyKey, s.inputHash, appointmentID, now)
	}
	if contactPhone != nil && !s.actor.IsStaff() {
		batch.Queue(`
			UPDATE users
			SET last_contact_phone = $2
			WHERE id = $1 AND last_contact_phone IS DISTINCT FROM $2`,
			s.actor.UserID, contactPhone)
	}
	return batch
}

func scanCount(count *int) func(pgx.Row) error {
	return func(row pgx.Row) error { return row.Scan(count) }
}

// parseContactPhone returns input in E.164, or adds a field error.
func parseContactPhone(input string, fieldErrors *apperror.FieldErrors) string {
	number, isValid := phone.Parse(input)
	if !isValid {
		fieldErrors.Add("contactPhone", apperror.InvalidPhone)
	}
	return number
}

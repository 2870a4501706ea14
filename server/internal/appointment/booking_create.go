package appointment

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/textnorm"
)

const maxFutureBookings = 10

// BookingInput describes a new booking.
type BookingInput struct {
	ProviderID   uuid.UUID
	Start        time.Time
	ServiceID    *uuid.UUID
	Note         *string
	ContactPhone *string
	// AttendeeName is the child or relative for whom a patient books.
	AttendeeName *string
	// CallerName is the patient for whom staff book. It is required of staff.
	CallerName *string
}

// bookedService is the copy of a service that a booking keeps. It is zero if no service was chosen.
type bookedService struct {
	name            *string
	priceEur        *string
	durationMinutes int
}

// CreateBooking books a slot for a patient. A retry with the same idempotencyKey returns the first booking.
func (s *Service) CreateBooking(
	ctx context.Context, actor access.Actor, input BookingInput, idempotencyKey *string,
) (Booking, error) {
	if err := actor.RequirePatient(); err != nil {
		return Booking{}, err
	}
	return s.submitBooking(ctx, actor, input, idempotencyKey)
}

// CreateStaffBooking books a slot for a caller or walk-in, outside the limits that apply to patients.
func (s *Service) CreateStaffBooking(
	ctx context.Context, actor access.Actor, input BookingInput, idempotencyKey *string,
) (Booking, error) {
	if err := actor.RequireStaff(); err != nil {
		return Booking{}, err
	}
	return s.submitBooking(ctx, actor, input, idempotencyKey)
}

func (input BookingInput) normalize(actor access.Actor) (BookingInput, error) {
	var fieldErrors apperror.FieldErrors
	input.Note = textnorm.TrimOptional(input.Note)
	input.AttendeeName = textnorm.TrimOptional(input.AttendeeName)
	input.CallerName = textnorm.TrimOptional(input.CallerName)
	if actor.IsStaff() && input.CallerName == nil {
		fieldErrors.Add("patientName", apperror.Required)
	}
	if input.ContactPhone = textnorm.TrimOptional(input.ContactPhone); input.ContactPhone != nil {
		input.ContactPhone = new(parseContactPhone(*input.ContactPhone, &fieldErrors))
	}
	return input, fieldErrors.Err()
}

func (s *Service) submitBooking(
	ctx context.Context, actor access.Actor, input BookingInput, idempotencyKey *string,
) (Booking, error) {
	input, err := input.normalize(actor)
	if err != nil {
		return Booking{}, err
	}
	// Start is hashed as a number, because time.Time cannot encode every instant that it can parse.
	attempt, err := newSubmission(actor, input.ProviderID, idempotencyKey, struct {
		BookingInput
		Start int64
	}{input, input.Start.Unix()})
	if err != nil {
		return Booking{}, err
	}
	return runTransaction(ctx, s, func(tx pgx.Tx, now time.Time) (Booking, error) {
		service, futureCount, err := lockForBooking(ctx, tx, now, attempt, input.ServiceID)
		if err != nil {
			return Booking{}, err
		}
		if attempt.previousID != nil {
			return loadBooking(ctx, tx, actor, now, *attempt.previousID)
		}
		if err := checkBookingAllowed(ctx, tx, attempt, futureCount); err != nil {
			return Booking{}, err
		}
		if input.ServiceID != nil && service.name == nil {
			return Booking{}, apperror.NewFieldError("serviceId", apperror.Invalid)
		}
		slot, err := checkSlot(ctx, tx, actor, now, slotQuery{
			providerID: input.ProviderID, start: input.Start, durationMinutes: service.durationMinutes,
		})
		if err != nil {
			return Booking{}, err
		}
		return insertBooking(ctx, tx, now, attempt, input, service, slot)
	})
}

// lockForBooking takes the locks of attempt, and reads the service and the user's count of future bookings.
func lockForBooking(
	ctx context.Context, tx pgx.Tx, now time.Time, attempt *submission, serviceID *uuid.UUID,
) (service bookedService, futureCount int, err error) {
	batch := attempt.newLockBatch()
	batch.Queue(`
		SELECT count(*)
		FROM bookings
		WHERE patient_user_id = $1 AND starts_at > $2 AND status = 'confirmed'`,
		attempt.actor.UserID, now,
	).QueryRow(scanCount(&futureCount))
	if serviceID != nil {
		batch.Queue(`
			SELECT name, price_eur::text, duration_min
			FROM services
			WHERE id = $1 AND provider_id = $2`,
			serviceID, attempt.providerID,
		).QueryRow(func(row pgx.Row) error {
			err := row.Scan(&service.name, &service.priceEur, &service.durationMinutes)
			if errors.Is(err, pgx.ErrNoRows) {
				return nil
			}
			return err
		})
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return service, 0, fmt.Errorf("lock calendar %s: %w", attempt.providerID, err)
	}
	return service, futureCount, nil
}

func checkBookingAllowed(ctx context.Context, tx pgx.Tx, attempt *submission, futureCount int) error {
	if attempt.actor.IsStaff() {
		if err := attempt.actor.RequireCalendar(ctx, tx, attempt.providerID); err != nil {
			return err
		}
		if !attempt.isPublished {
			return apperror.ErrBookingsDisabled
		}
		return nil
	}
	if !attempt.isPublished {
		return apperror.ErrNotFound
	}
	if futureCount >= maxFutureBookings {
		return apperror.ErrBookingLimitReached
	}
	return nil
}

func insertBooking(
	ctx context.Context, tx pgx.Tx, now time.Time,
	attempt *submission, input BookingInput, service bookedService, slot schedule.Period,
) (Booking, error) {
	source, patientUserID := SourceOnline, &attempt.actor.UserID
	if attempt.actor.IsStaff() {
		source, patientUserID = SourceStaff, nil
	}
	booking := Booking{ID: uuid.New()}
	batch := attempt.newWriteBatch(now, booking.ID, input.ContactPhone)
	batch.Queue(`
		INSERT INTO bookings AS appointment (
			id, provider_id, clinic_id, source, patient_user_id, caller_name, attendee_name, contact_phone,
			service_id, service_name, price_eur, starts_at, ends_at, note, created_at
		)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
		RETURNING `+bookingColumns,
		booking.ID, input.ProviderID, attempt.clinicID, source, patientUserID, input.CallerName,
		input.AttendeeName, input.ContactPhone, input.ServiceID, service.name, service.priceEur,
		slot.Start(), slot.End(), input.Note, now,
	).Query(func(rows pgx.Rows) (err error) {
		booking, err = pgx.CollectOneRow(rows, pgx.RowToStructByName[Booking])
		return err
	})
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return Booking{}, fmt.Errorf("insert booking: %w", mapOverlap(err))
	}
	booking.applyTime(now)
	return booking, notification.Record(ctx, tx, notification.Event{
		Type: notification.BookingConfirmed, SubjectID: booking.ID, Origin: getOrigin(attempt.actor), OccurredAt: now,
	})
}

// mapOverlap turns a violation of the exclusion constraint into ErrConflict.
// Only a writer that skipped the provider's lock can cause one.
func mapOverlap(err error) error {
	if database.IsConstraintViolation(err, "bookings_no_overlap") {
		return apperror.ErrConflict
	}
	return err
}

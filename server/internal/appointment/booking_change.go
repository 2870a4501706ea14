package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/textnorm"
)

// CancelBooking cancels bookingID. A patient can until CancellableUntil; staff always can, but need a note.
func (s *Service) CancelBooking(
	ctx context.Context, actor access.Actor, bookingID uuid.UUID, note *string,
) (Booking, error) {
	note = textnorm.TrimOptional(note)
	return s.changeBooking(ctx, actor, bookingID, func(tx pgx.Tx, now time.Time, booking Booking) error {
		if err := booking.checkChangeable(actor, now); err != nil {
			return err
		}
		if actor.IsStaff() && note == nil {
			return apperror.NewFieldError("note", apperror.Required)
		}
		freed, err := cancelBooking(ctx, tx, now, bookingID, getOrigin(actor), note)
		if err != nil {
			return err
		}
		return alertEarlierSlot(ctx, tx, now, *freed)
	})
}

// RescheduleBooking moves bookingID to start and keeps its duration. On any error the booking is unchanged.
func (s *Service) RescheduleBooking(
	ctx context.Context, actor access.Actor, bookingID uuid.UUID, start time.Time,
) (Booking, error) {
	return s.changeBooking(ctx, actor, bookingID, func(tx pgx.Tx, now time.Time, booking Booking) error {
		isRetry := booking.Status == BookingConfirmed && booking.Start.Equal(start)
		if isRetry {
			return nil
		}
		if err := booking.checkChangeable(actor, now); err != nil {
			return err
		}
		return moveBooking(ctx, tx, actor, now, booking, start)
	})
}

// SetEarlierSlotAlert sets whether the patient is notified when a slot before bookingID is freed.
func (s *Service) SetEarlierSlotAlert(
	ctx context.Context, actor access.Actor, bookingID uuid.UUID, isEnabled bool,
) (Booking, error) {
	if err := actor.RequirePatient(); err != nil {
		return Booking{}, err
	}
	return s.changeBooking(ctx, actor, bookingID, func(tx pgx.Tx, _ time.Time, booking Booking) error {
		if booking.Status != BookingConfirmed {
			return apperror.ErrAppointmentClosed
		}
		_, err := tx.Exec(ctx, `
			UPDATE bookings
			SET earlier_slot_alert = $2, earlier_slot_start = CASE WHEN $2 THEN earlier_slot_start END
			WHERE id = $1`,
			bookingID, isEnabled)
		return err
	})
}

// changeBooking applies change to the locked booking, and returns the booking as it is afterwards.
func (s *Service) changeBooking(
	ctx context.Context, actor access.Actor, bookingID uuid.UUID,
	change func(tx pgx.Tx, now time.Time, booking Booking) error,
) (Booking, error) {
	return runTransaction(ctx, s, func(tx pgx.Tx, now time.Time) (Booking, error) {
		if err := lockInScope(ctx, tx, actor, "bookings", bookingID); err != nil {
			return Booking{}, err
		}
		original, err := loadBooking(ctx, tx, actor, now, bookingID)
		if err != nil {
			return Booking{}, err
		}
		if err := change(tx, now, original); err != nil {
			return Booking{}, fmt.Errorf("change booking %s: %w", bookingID, err)
		}
		changed, err := loadBookingWithOffer(ctx, tx, actor, now, bookingID)
		// A patient who was due within callWindow needs a call even if the new time is far away.
		changed.RequiresCall = changed.RequiresCall || original.RequiresCall
		return changed, err
	})
}

// checkChangeable returns an error unless actor can cancel or move b at now.
func (b Booking) checkChangeable(actor access.Actor, now time.Time) error {
	if b.Status != BookingConfirmed {
		return apperror.ErrAppointmentClosed
	}
	return checkCancellationWindow(actor, now, b.CancellableUntil())
}

// cancelBooking stores and announces a cancellation, and returns the time that it frees.
func cancelBooking(
	ctx context.Context, tx pgx.Tx, now time.Time, bookingID uuid.UUID, origin notification.Origin, note *string,
) (*freedSlot, error) {
	status := BookingCancelledByProvider
	if origin == notification.ByPatient {
		status = BookingCancelledByPatient
	}
	freed := &freedSlot{appointmentID: bookingID}
	err := tx.QueryRow(ctx, `
		UPDATE bookings
		SET status = $2, cancellation_note = $3, earlier_slot_start = NULL, revision = revision + 1
		WHERE id = $1
		RETURNING provider_id, starts_at, ends_at`,
		bookingID, status, note,
	).Scan(&freed.providerID, &freed.start, &freed.end)
	if err != nil {
		return nil, fmt.Errorf("cancel booking %s: %w", bookingID, err)
	}
	return freed, notification.Record(ctx, tx, notification.Event{
		Type: notification.BookingCancelled, SubjectID: bookingID, Origin: origin, OccurredAt: now,
	})
}

func moveBooking(
	ctx context.Context, tx pgx.Tx, actor access.Actor, now time.Time, booking Booking, start time.Time,
) error {
	slot, err := checkSlot(ctx, tx, actor, now, slotQuery{
		providerID:      booking.Provider.ID,
		start:           start,
		durationMinutes: booking.getDurationMinutes(),
		movedBookingID:  booking.ID,
	})
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE bookings
		SET starts_at = $2, ends_at = $3, earlier_slot_start = NULL, revision = revision + 1
		WHERE id = $1`,
		booking.ID, slot.Start(), slot.End())
	if err != nil {
		return mapOverlap(err)
	}
	err = notification.Record(ctx, tx, notification.Event{
		Type:          notification.BookingMoved,
		SubjectID:     booking.ID,
		Origin:        getOrigin(actor),
		OccurredAt:    now,
		PreviousStart: &booking.Start,
	})
	if err != nil {
		return err
	}
	return alertEarlierSlot(ctx, tx, now, freedSlot{
		appointmentID: booking.ID, providerID: booking.Provider.ID, start: booking.Start, end: booking.End,
	})
}

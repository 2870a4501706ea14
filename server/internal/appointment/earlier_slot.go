package appointment

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/schedule"
)

// alertInterval is the shortest time between two earlier-slot alerts for one booking.
const alertInterval = 24 * time.Hour

// freedSlot is the time that a cancelled or moved appointment no longer occupies.
type freedSlot struct {
	appointmentID uuid.UUID
	providerID    uuid.UUID
	start, end    time.Time
}

// alertEarlierSlot offers freed to each later booking that asked for an alert and could move there.
func alertEarlierSlot(ctx context.Context, tx pgx.Tx, now time.Time, freed freedSlot) error {
	bookings, err := database.QueryAll[Booking](ctx, tx, `
		SELECT `+bookingColumns+`
		FROM bookings AS appointment
		WHERE provider_id = $1 AND status = 'confirmed' AND earlier_slot_alert
			AND id <> $2 AND starts_at > $3 AND starts_at >= $4
			AND (earlier_slot_alerted_at IS NULL OR earlier_slot_alerted_at <= $5)`,
		freed.providerID, freed.appointmentID, freed.start, now.Add(cancellationNotice), now.Add(-alertInterval))
	if err != nil {
		return fmt.Errorf("select bookings with an earlier-slot alert: %w", err)
	}
	if len(bookings) == 0 {
		return nil
	}
	window := schedule.NewPatientWindow(now).DropDaysBefore(localtime.DateOf(freed.start))
	calendar, err := schedule.LoadCalendar(ctx, tx, freed.providerID, window, uuid.Nil)
	if err != nil || !calendar.AcceptsBookings {
		return err
	}
	for _, booking := range bookings {
		if start, isFound := findEarlierStart(*calendar, window, booking, freed); isFound {
			if err := offerEarlierStart(ctx, tx, now, booking.ID, start); err != nil {
				return err
			}
		}
	}
	return nil
}

// findEarlierStart returns the first start before that of booking at which it fits by using freed.
func findEarlierStart(
	calendar schedule.Calendar, window schedule.Window, booking Booking, freed freedSlot,
) (start time.Time, isFound bool) {
	calendar.Bookings = slices.DeleteFunc(slices.Clone(calendar.Bookings), booking.getPeriod().Overlaps)
	freedPeriod := schedule.NewPeriod(freed.start, freed.end)
	for _, day := range calendar.ListSlots(window, booking.getDurationMinutes()) {
		for _, slot := range day.Slots {
			if slot.Overlaps(freedPeriod) && slot.Start().Before(booking.Start) {
				return slot.Start(), true
			}
		}
	}
	return time.Time{}, false
}

func offerEarlierStart(ctx context.Context, tx pgx.Tx, now time.Time, bookingID uuid.UUID, start time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE bookings
		SET earlier_slot_start = $2, earlier_slot_alerted_at = $3
		WHERE id = $1`,
		bookingID, start, now)
	if err != nil {
		return fmt.Errorf("offer an earlier start to booking %s: %w", bookingID, err)
	}
	return notification.Record(ctx, tx, notification.Event{
		Type: notification.EarlierSlot, SubjectID: bookingID, OccurredAt: now, OfferedStart: &start,
	})
}

// dropStaleOffer clears booking.EarlierSlotStart unless actor is a patient who can still move there.
func dropStaleOffer(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, booking *Booking,
) error {
	if booking.EarlierSlotStart == nil || actor.IsStaff() || booking.checkChangeable(actor, now) != nil {
		booking.EarlierSlotStart = nil
		return nil
	}
	_, err := checkSlot(ctx, db, actor, now, slotQuery{
		providerID:      booking.Provider.ID,
		start:           *booking.EarlierSlotStart,
		durationMinutes: booking.getDurationMinutes(),
		movedBookingID:  booking.ID,
	})
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		booking.EarlierSlotStart = nil
		return nil
	}
	return err
}

func loadBookingWithOffer(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, bookingID uuid.UUID,
) (Booking, error) {
	booking, err := loadBooking(ctx, db, actor, now, bookingID)
	if err != nil {
		return Booking{}, err
	}
	err = dropStaleOffer(ctx, db, actor, now, &booking)
	return booking, err
}

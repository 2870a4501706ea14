package appointment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

// slotQuery names the time that a new or moved booking asks for.
type slotQuery struct {
	providerID uuid.UUID
	start      time.Time
	// durationMinutes is 0 for the provider's slot length.
	durationMinutes int
	// movedBookingID is uuid.Nil for a new booking.
	movedBookingID uuid.UUID
}

// checkSlot returns the free slot that actor is offered for query.
func checkSlot(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, query slotQuery,
) (schedule.Period, error) {
	date := localtime.DateOf(query.start)
	window := newWindow(actor, now, date, 1)
	calendar, err := loadBookableCalendar(ctx, db, actor, query.providerID, window, query.movedBookingID)
	if err != nil {
		return schedule.Period{}, err
	}
	return calendar.CheckSlot(window, query.start, query.durationMinutes)
}

// ListRescheduleSlots returns the slots, from fromDate or today, to which actor can move bookingID.
// They include the booking's own time.
func (s *Service) ListRescheduleSlots(
	ctx context.Context, actor access.Actor, bookingID uuid.UUID, fromDate *localtime.Date,
) ([]schedule.SlotDay, error) {
	now := s.clock.Now()
	booking, err := loadBooking(ctx, s.pool, actor, now, bookingID)
	if err != nil {
		return nil, err
	}
	if err := booking.checkChangeable(actor, now); err != nil {
		return nil, err
	}
	if fromDate == nil {
		fromDate = new(localtime.DateOf(now))
	}
	window := newWindow(actor, now, *fromDate, schedule.WindowDayCount)
	calendar, err := loadBookableCalendar(ctx, s.pool, actor, booking.Provider.ID, window, booking.ID)
	if err != nil {
		return nil, err
	}
	return calendar.ListSlots(window, booking.getDurationMinutes()), nil
}

// newWindow returns the days from fromDate that actor can book: staffDayCount days for staff,
// and the rest of the 14 days for a patient.
func newWindow(actor access.Actor, now time.Time, fromDate localtime.Date, staffDayCount int) schedule.Window {
	if actor.IsStaff() {
		return schedule.NewStaffWindow(now, fromDate, staffDayCount)
	}
	return schedule.NewPatientWindow(now).DropDaysBefore(fromDate)
}

func loadBookableCalendar(
	ctx context.Context, db database.Querier, actor access.Actor,
	providerID uuid.UUID, window schedule.Window, movedBookingID uuid.UUID,
) (*schedule.Calendar, error) {
	calendar, err := schedule.LoadCalendar(ctx, db, providerID, window, movedBookingID)
	if err != nil {
		return nil, err
	}
	if !calendar.AcceptsBookings && !actor.IsStaff() {
		return nil, apperror.ErrBookingsDisabled
	}
	return calendar, nil
}

package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/localtime"
)

// maxDayOffset bounds the dates that staff can open or block, in both directions from today.
const maxDayOffset = 10 * 366

// SlotQuery selects the slots of one provider.
type SlotQuery struct {
	ProviderID uuid.UUID
	// FromDate defaults to today.
	FromDate *localtime.Date
	// ServiceID sets the duration, which defaults to the slot length.
	ServiceID *uuid.UUID
}

// ListSlots returns the slots that a patient can book, from query.FromDate to the end of the 14 days.
func (s *Service) ListSlots(ctx context.Context, query SlotQuery) ([]SlotDay, error) {
	window := NewPatientWindow(s.clock.Now())
	if query.FromDate != nil {
		window = window.DropDaysBefore(*query.FromDate)
	}
	calendar, err := LoadCalendar(ctx, s.pool, query.ProviderID, window, uuid.Nil)
	if err != nil {
		return nil, err
	}
	if !calendar.AcceptsBookings {
		return nil, s.getRefusalReason(ctx, query.ProviderID)
	}
	return s.listServiceSlots(ctx, calendar, window, query)
}

// ListStaffSlots returns the slots that staff can book on the 14 days from query.FromDate.
func (s *Service) ListStaffSlots(ctx context.Context, actor access.Actor, query SlotQuery) ([]SlotDay, error) {
	if err := actor.RequireCalendar(ctx, s.pool, query.ProviderID); err != nil {
		return nil, err
	}
	now := s.clock.Now()
	fromDate, err := ResolveDate("from", query.FromDate, now)
	if err != nil {
		return nil, err
	}
	window := NewStaffWindow(now, fromDate, WindowDayCount)
	calendar, err := LoadCalendar(ctx, s.pool, query.ProviderID, window, uuid.Nil)
	if err != nil {
		return nil, err
	}
	return s.listServiceSlots(ctx, calendar, window, query)
}

// ResolveDate returns *date, or the date of now if date is nil.
// It rejects a date more than maxDayOffset days from now with an error that names field.
func ResolveDate(field string, date *localtime.Date, now time.Time) (localtime.Date, error) {
	today := localtime.DateOf(now)
	if date == nil {
		return today, nil
	}
	if *date < today-maxDayOffset || *date > today+maxDayOffset {
		return 0, apperror.NewFieldError(field, apperror.OutOfRange)
	}
	return *date, nil
}

func (s *Service) listServiceSlots(
	ctx context.Context, calendar *Calendar, window Window, query SlotQuery,
) ([]SlotDay, error) {
	if query.ServiceID == nil {
		return calendar.ListSlots(window, 0), nil
	}
	var durationMinutes int
	err := s.pool.QueryRow(ctx, `
		SELECT duration_min
		FROM services
		WHERE id = $1 AND provider_id = $2`,
		query.ServiceID, query.ProviderID,
	).Scan(&durationMinutes)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.NewFieldError("serviceId", apperror.Invalid)
	}
	if err != nil {
		return nil, fmt.Errorf("load duration of service %s: %w", query.ServiceID, err)
	}
	return calendar.ListSlots(window, durationMinutes), nil
}

// getRefusalReason returns ErrBookingsDisabled for a published provider and ErrNotFound for any other.
func (s *Service) getRefusalReason(ctx context.Context, providerID uuid.UUID) error {
	var isPublished bool
	err := s.pool.QueryRow(ctx, `SELECT status = 'published' FROM providers WHERE id = $1`, providerID).Scan(&isPublished)
	switch {
	case err != nil:
		return fmt.Errorf("load status of provider %s: %w", providerID, err)
	case isPublished:
		return apperror.ErrBookingsDisabled
	default:
		return apperror.ErrNotFound
	}
}

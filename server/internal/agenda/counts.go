package agenda

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

// DayCount is the number of bookings and accepted requests that ListItems returns for Date.
type DayCount struct {
	Date             localtime.Date
	AppointmentCount int
	// IsClosed is true if every selected calendar is closed on Date.
	IsClosed bool
}

// CountAppointments returns the counts of the 14 days from fromDate, which defaults to today.
// A nil providerID selects every calendar of actor.
func (s *Service) CountAppointments(
	ctx context.Context, actor access.Actor, fromDate *localtime.Date, providerID *uuid.UUID,
) ([]DayCount, error) {
	if err := actor.RequireStaff(); err != nil {
		return nil, err
	}
	now := s.clock.Now()
	firstDate, err := schedule.ResolveDate("from", fromDate, now)
	if err != nil {
		return nil, err
	}
	scope := appointment.GetScope(actor)
	starts, err := database.QueryColumn[time.Time](ctx, s.pool, `
		SELECT starts_at
		FROM bookings
		WHERE `+scope.Column+` = $1 AND provider_id = coalesce($2, provider_id)
			AND status IN ('confirmed', 'completed') AND starts_at >= $3 AND starts_at < $4
		UNION ALL
		SELECT proposed_start
		FROM appointment_requests
		WHERE `+scope.Column+` = $1 AND provider_id = coalesce($2, provider_id)
			AND status = 'accepted' AND proposed_start >= $3 AND proposed_start < $4`,
		scope.ID, providerID,
		firstDate.At(localtime.StartOfDay), (firstDate + schedule.WindowDayCount).At(localtime.StartOfDay))
	if err != nil {
		return nil, fmt.Errorf("count appointments from %s: %w", firstDate, err)
	}
	providerIDs, err := s.listCalendarIDs(ctx, actor, providerID)
	if err != nil {
		return nil, err
	}
	window := schedule.NewStaffWindow(now, firstDate, schedule.WindowDayCount)
	calendars, err := schedule.LoadWindowCalendars(ctx, s.pool, providerIDs, window)
	if err != nil {
		return nil, err
	}

	counts := make([]DayCount, schedule.WindowDayCount)
	for index := range counts {
		counts[index] = DayCount{Date: firstDate + localtime.Date(index), IsClosed: true}
	}
	for _, calendar := range calendars {
		for index, day := range calendar.ListSlots(window, 0) {
			counts[index].IsClosed = counts[index].IsClosed && day.IsClosed
		}
	}
	for _, start := range starts {
		counts[localtime.DateOf(start)-firstDate].AppointmentCount++
	}
	return counts, nil
}

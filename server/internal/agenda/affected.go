package agenda

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/paging"
	"vizita.app/server/internal/schedule"
)

// AffectedBookings is one page of the bookings that a schedule change affects.
type AffectedBookings struct {
	paging.Page[appointment.Booking]
	// Requests holds all affected accepted requests, whatever the page.
	Requests []appointment.Request
	// HiddenCount counts the affected appointments that the actor may not see, such as those from before a link.
	HiddenCount int
}

// futureAppointment is a confirmed booking or an accepted request that has not started.
type futureAppointment struct {
	ID        uuid.UUID
	IsBooking bool
	StartsAt  time.Time
	EndsAt    time.Time
	IsVisible bool
}

// ListAffectedBookings returns the future appointments of providerID that change affects, soonest first.
// It saves nothing.
func (s *Service) ListAffectedBookings(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, change schedule.Change, pageNumber int,
) (AffectedBookings, error) {
	if err := actor.RequireCalendar(ctx, s.pool, providerID); err != nil {
		return AffectedBookings{}, err
	}
	now := s.clock.Now()
	if err := change.Validate(localtime.DateOf(now)); err != nil {
		return AffectedBookings{}, err
	}
	// An empty window loads the weekly hours without blocks or bookings.
	calendar, err := schedule.LoadCalendar(ctx, s.pool, providerID, schedule.Window{}, uuid.Nil)
	if err != nil {
		return AffectedBookings{}, err
	}
	candidates, err := s.listFutureAppointments(ctx, actor, providerID, now)
	if err != nil {
		return AffectedBookings{}, err
	}

	var affected AffectedBookings
	var bookingIDs []uuid.UUID
	var requests []futureAppointment
	for _, candidate := range candidates {
		switch {
		case !change.AffectsBooking(calendar, schedule.NewPeriod(candidate.StartsAt, candidate.EndsAt)):
		case !candidate.IsVisible:
			affected.HiddenCount++
		case candidate.IsBooking:
			bookingIDs = append(bookingIDs, candidate.ID)
		default:
			requests = append(requests, candidate)
		}
	}
	if affected.Requests, err = s.loadRequests(ctx, actor, providerID, now, requests); err != nil {
		return AffectedBookings{}, err
	}
	idPage := paging.NewPage(bookingIDs[min(paging.GetOffset(pageNumber), len(bookingIDs)):], pageNumber)
	affected.NextPage = idPage.NextPage
	affected.Items, err = appointment.LoadBookings(ctx, s.pool, actor, now, idPage.Items)
	return affected, err
}

func (s *Service) listFutureAppointments(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, now time.Time,
) ([]futureAppointment, error) {
	scope := appointment.GetScope(actor)
	appointments, err := database.QueryAll[futureAppointment](ctx, s.pool, `
		SELECT id, booking_id IS NOT NULL AS is_booking, starts_at, ends_at,
			`+scope.Column+` IS NOT DISTINCT FROM $1 AS is_visible
		FROM notified_appointments
		WHERE provider_id = $2 AND is_scheduled AND starts_at >= $3
		ORDER BY starts_at`,
		scope.ID, providerID, now)
	if err != nil {
		return nil, fmt.Errorf("list future appointments of provider %s: %w", providerID, err)
	}
	return appointments, nil
}

// loadRequests returns the accepted requests of selected, which is sorted by start.
func (s *Service) loadRequests(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, now time.Time, selected []futureAppointment,
) ([]appointment.Request, error) {
	if len(selected) == 0 {
		return nil, nil
	}
	from, to := selected[0].StartsAt, selected[len(selected)-1].EndsAt
	requests, err := appointment.ListAcceptedRequestsBetween(ctx, s.pool, actor, now, &providerID, from, to)
	return slices.DeleteFunc(requests, func(request appointment.Request) bool {
		return !slices.ContainsFunc(selected, func(other futureAppointment) bool { return other.ID == request.ID })
	}), err
}

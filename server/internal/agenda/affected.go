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
	"vizita.app/server/internal/paging"
	"vizita.app/server/internal/schedule"
)

// AffectedBookings is one page of the bookings that a schedule change affects.
type AffectedBookings struct {
	paging.Page[appointment.Booking]
	// HiddenCount counts the affected bookings that the actor may not see, such as those from before a link.
	HiddenCount int
}

type futureBooking struct {
	ID        uuid.UUID
	StartsAt  time.Time
	EndsAt    time.Time
	IsVisible bool
}

// ListAffectedBookings returns the future bookings of providerID that change affects, soonest first. It saves nothing.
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
	scope := appointment.GetScope(actor)
	candidates, err := database.QueryAll[futureBooking](ctx, s.pool, `
		SELECT id, starts_at, ends_at, `+scope.Column+` IS NOT DISTINCT FROM $1 AS is_visible
		FROM bookings
		WHERE provider_id = $2 AND status = 'confirmed' AND starts_at >= $3
		ORDER BY starts_at`,
		scope.ID, providerID, now)
	if err != nil {
		return AffectedBookings{}, fmt.Errorf("list future bookings of provider %s: %w", providerID, err)
	}

	var affected AffectedBookings
	var visibleIDs []uuid.UUID
	for _, booking := range candidates {
		switch {
		case !change.AffectsBooking(calendar, schedule.NewPeriod(booking.StartsAt, booking.EndsAt)):
		case booking.IsVisible:
			visibleIDs = append(visibleIDs, booking.ID)
		default:
			affected.HiddenCount++
		}
	}
	idPage := paging.NewPage(visibleIDs[min(paging.GetOffset(pageNumber), len(visibleIDs)):], pageNumber)
	affected.NextPage = idPage.NextPage
	affected.Items, err = appointment.LoadBookings(ctx, s.pool, actor, now, idPage.Items)
	return affected, err
}

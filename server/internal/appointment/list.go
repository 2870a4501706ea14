package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/paging"
)

// Period selects a part of the bookings. The zero value selects all, latest first.
type Period string

// The values of Period.
const (
	// PeriodUpcoming is the confirmed bookings that have not ended, soonest first.
	PeriodUpcoming Period = "upcoming"
	// PeriodPast is the rest, latest first.
	PeriodPast Period = "past"
)

// State selects a part of the requests. The zero value selects all, latest first.
type State string

// The values of State.
const (
	// StateOpen is the pending requests, oldest first, then the accepted ones that have not ended, soonest first.
	StateOpen State = "open"
	// StateClosed is the rest, latest first.
	StateClosed State = "closed"
)

// The bounds on the start columns add nothing to the conditions on the ends, but let an index skip past rows.
const (
	upcomingCondition = `(status = 'confirmed' AND ends_at > @now AND starts_at > @earliest_start)`
	pendingCondition  = `(status = 'pending' AND created_at > @expiry_cutoff)`
	acceptedCondition = `(status = 'accepted' AND proposed_end > @now AND proposed_start > @earliest_start)`
	openCondition     = `(` + pendingCondition + ` OR ` + acceptedCondition + `)`
	pageClause        = ` LIMIT @limit OFFSET @offset`
)

var bookingClauses = map[Period]string{
	"":             ` ORDER BY starts_at DESC, id DESC`,
	PeriodUpcoming: ` AND ` + upcomingCondition + ` ORDER BY starts_at, id`,
	PeriodPast:     ` AND NOT ` + upcomingCondition + ` ORDER BY starts_at DESC, id DESC`,
}

var requestClauses = map[State]string{
	"":          ` ORDER BY created_at DESC, id DESC`,
	StateOpen:   ` AND ` + openCondition + ` ORDER BY proposed_start NULLS FIRST, created_at, id`,
	StateClosed: ` AND NOT ` + openCondition + ` ORDER BY created_at DESC, id DESC`,
}

// RequestPage is a page of requests, with the count of pending requests on all pages of all states.
type RequestPage struct {
	paging.Page[Request]
	PendingCount int
}

// GetBooking returns bookingID, or ErrNotFound if actor may not see it.
func (s *Service) GetBooking(ctx context.Context, actor access.Actor, bookingID uuid.UUID) (Booking, error) {
	return loadBookingWithOffer(ctx, s.pool, actor, s.clock.Now(), bookingID)
}

// GetRequest returns requestID, or ErrNotFound if actor may not see it.
func (s *Service) GetRequest(ctx context.Context, actor access.Actor, requestID uuid.UUID) (Request, error) {
	return loadRequest(ctx, s.pool, actor, s.clock.Now(), requestID)
}

// ListBookings returns a page of the bookings that actor may see. A nil providerID selects every calendar.
func (s *Service) ListBookings(
	ctx context.Context, actor access.Actor, period Period, providerID *uuid.UUID, pageNumber int,
) (paging.Page[Booking], error) {
	now := s.clock.Now()
	clause := providerCondition + bookingClauses[period] + pageClause
	bookings, err := selectBookings(ctx, s.pool, actor, now, clause, newListArgs(now, providerID, pageNumber))
	if err != nil {
		return paging.Page[Booking]{}, err
	}
	for index := range bookings {
		if err := dropStaleOffer(ctx, s.pool, actor, now, &bookings[index]); err != nil {
			return paging.Page[Booking]{}, err
		}
	}
	return paging.NewPage(bookings, pageNumber), nil
}

// ListRequests returns a page of the requests that actor may see. A nil providerID selects every calendar.
func (s *Service) ListRequests(
	ctx context.Context, actor access.Actor, state State, providerID *uuid.UUID, pageNumber int,
) (RequestPage, error) {
	now := s.clock.Now()
	args := newListArgs(now, providerID, pageNumber)
	requests, err := selectRequests(ctx, s.pool, actor, now, providerCondition+requestClauses[state]+pageClause, args)
	if err != nil {
		return RequestPage{}, err
	}
	page := RequestPage{Page: paging.NewPage(requests, pageNumber)}
	scope := GetScope(actor)
	args["scope_id"] = scope.ID
	err = s.pool.QueryRow(ctx, `
		SELECT count(*)
		FROM appointment_requests
		WHERE `+scope.Column+` = @scope_id AND `+providerCondition+` AND `+pendingCondition,
		args,
	).Scan(&page.PendingCount)
	if err != nil {
		return RequestPage{}, fmt.Errorf("count pending requests: %w", err)
	}
	return page, nil
}

func newListArgs(now time.Time, providerID *uuid.UUID, pageNumber int) pgx.NamedArgs {
	return pgx.NamedArgs{
		"provider_id":    providerID,
		"earliest_start": now.Add(-maxBookingDuration),
		"expiry_cutoff":  now.Add(-RequestLifetime),
		"limit":          paging.QueryLimit,
		"offset":         paging.GetOffset(pageNumber),
	}
}

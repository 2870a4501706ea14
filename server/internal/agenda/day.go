package agenda

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

// ItemKind says what fills the time of an Item.
type ItemKind string

// The values of ItemKind.
const (
	KindBooking ItemKind = "booking"
	KindRequest ItemKind = "request"
	KindBlocked ItemKind = "blocked"
	KindGap     ItemKind = "gap"
)

// Item is one entry of a day. Booking, Request and Reason belong to their Kind.
type Item struct {
	Kind       ItemKind
	ProviderID uuid.UUID
	Start      time.Time
	End        time.Time
	Booking    *appointment.Booking
	Request    *appointment.Request
	Reason     *string
}

// ListItems returns the items of date in time order. A nil providerID selects every calendar of actor.
// A clinic keeps seeing its appointments with an unlinked professional, but not their gaps or time off.
func (s *Service) ListItems(
	ctx context.Context, actor access.Actor, date localtime.Date, providerID *uuid.UUID,
) ([]Item, error) {
	if err := actor.RequireStaff(); err != nil {
		return nil, err
	}
	now := s.clock.Now()
	if _, err := schedule.ResolveDate("date", &date, now); err != nil {
		return nil, err
	}
	items, err := s.loadAppointments(ctx, actor, now, date, providerID)
	if err != nil {
		return nil, err
	}
	providerIDs, err := s.listCalendarIDs(ctx, actor, providerID)
	if err != nil {
		return nil, err
	}
	timeOff, err := schedule.LoadTimeOff(ctx, s.pool, providerIDs, date, date)
	if err != nil {
		return nil, err
	}
	for _, entry := range timeOff {
		items = append(items, Item{
			Kind: KindBlocked, ProviderID: entry.ProviderID,
			Start: date.At(entry.Start), End: date.At(entry.End), Reason: entry.Reason,
		})
	}
	window := schedule.NewStaffWindow(now, date, 1)
	calendars, err := schedule.LoadWindowCalendars(ctx, s.pool, providerIDs, window)
	if err != nil {
		return nil, err
	}
	var gaps []Item
	for _, id := range providerIDs {
		if calendar, isFound := calendars[id]; isFound {
			gaps = append(gaps, findGaps(id, calendar.ListSlots(window, 0)[0].Slots, items)...)
		}
	}
	items = append(items, gaps...)
	slices.SortStableFunc(items, func(a, b Item) int { return a.Start.Compare(b.Start) })
	return items, nil
}

func (s *Service) loadAppointments(
	ctx context.Context, actor access.Actor, now time.Time, date localtime.Date, providerID *uuid.UUID,
) ([]Item, error) {
	from, to := date.At(localtime.StartOfDay), date.At(localtime.EndOfDay)
	bookings, err := appointment.ListBookingsBetween(ctx, s.pool, actor, now, providerID, from, to)
	if err != nil {
		return nil, err
	}
	requests, err := appointment.ListAcceptedRequestsBetween(ctx, s.pool, actor, now, providerID, from, to)
	if err != nil {
		return nil, err
	}
	var items []Item
	for _, booking := range bookings {
		items = append(items, Item{
			Kind: KindBooking, ProviderID: booking.Provider.ID,
			Start: booking.Start, End: booking.End, Booking: &booking,
		})
	}
	for _, request := range requests {
		items = append(items, Item{
			Kind: KindRequest, ProviderID: request.Provider.ID,
			Start: *request.ProposedStart, End: *request.ProposedEnd, Request: &request,
		})
	}
	return items, nil
}

// findGaps joins the consecutive freeSlots of providerID, so that each gap starts at a time that staff can book.
// An accepted request occupies no slot, but as one of items its time is not presented as free.
func findGaps(providerID uuid.UUID, freeSlots []schedule.Period, items []Item) []Item {
	var gaps []Item
	for _, slot := range freeSlots {
		isOccupied := slices.ContainsFunc(items, func(item Item) bool {
			return item.ProviderID == providerID && slot.Overlaps(schedule.NewPeriod(item.Start, item.End))
		})
		switch lastIndex := len(gaps) - 1; {
		case isOccupied:
		case lastIndex >= 0 && gaps[lastIndex].End.Equal(slot.Start()):
			gaps[lastIndex].End = slot.End()
		default:
			gaps = append(gaps, Item{Kind: KindGap, ProviderID: providerID, Start: slot.Start(), End: slot.End()})
		}
	}
	return gaps
}

package schedule

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
)

// calendarScope selects the blocks and bookings that a Calendar is loaded with.
type calendarScope struct {
	fromDate, toDate localtime.Date
	ignoredBookingID uuid.UUID
}

var maxDate = localtime.DateOf(unixMinute(math.MaxInt32).toTime())

// LoadCalendars returns the calendars of providerIDs with all blocks and bookings from the date of now onward,
// so they stay valid as time passes. An unknown id has no entry.
func LoadCalendars(
	ctx context.Context, db database.Querier, providerIDs []uuid.UUID, now time.Time,
) (map[uuid.UUID]*Calendar, error) {
	return loadCalendars(ctx, db, providerIDs, calendarScope{fromDate: localtime.DateOf(now), toDate: maxDate})
}

// LoadWindowCalendars returns the calendars of providerIDs for use with window only.
func LoadWindowCalendars(
	ctx context.Context, db database.Querier, providerIDs []uuid.UUID, window Window,
) (map[uuid.UUID]*Calendar, error) {
	return loadCalendars(ctx, db, providerIDs, newWindowScope(window, uuid.Nil))
}

// LoadCalendar returns the calendar of providerID for use with window only, or ErrNotFound.
// It omits ignoredBookingID, so that a booking being moved does not conflict with itself; uuid.Nil omits none.
func LoadCalendar(
	ctx context.Context, db database.Querier, providerID uuid.UUID, window Window, ignoredBookingID uuid.UUID,
) (*Calendar, error) {
	calendars, err := loadCalendars(ctx, db, []uuid.UUID{providerID}, newWindowScope(window, ignoredBookingID))
	if err != nil {
		return nil, err
	}
	calendar, isFound := calendars[providerID]
	if !isFound {
		return nil, apperror.ErrNotFound
	}
	return calendar, nil
}

func newWindowScope(window Window, ignoredBookingID uuid.UUID) calendarScope {
	scope := calendarScope{ignoredBookingID: ignoredBookingID}
	if len(window.days) > 0 {
		scope.fromDate, scope.toDate = window.days[0].date, window.days[len(window.days)-1].date
	}
	return scope
}

// QueueWindowCalendars is LoadWindowCalendars as part of batch. The map is filled when the batch is closed.
func QueueWindowCalendars(batch *pgx.Batch, providerIDs []uuid.UUID, window Window) map[uuid.UUID]*Calendar {
	return queueCalendars(batch, providerIDs, newWindowScope(window, uuid.Nil))
}

func loadCalendars(
	ctx context.Context, db database.Querier, providerIDs []uuid.UUID, scope calendarScope,
) (map[uuid.UUID]*Calendar, error) {
	batch := &pgx.Batch{}
	calendars := queueCalendars(batch, providerIDs, scope)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("load %d calendars: %w", len(providerIDs), err)
	}
	return calendars, nil
}

func queueCalendars(batch *pgx.Batch, providerIDs []uuid.UUID, scope calendarScope) map[uuid.UUID]*Calendar {
	calendars := make(map[uuid.UUID]*Calendar, len(providerIDs))

	var providerID uuid.UUID
	var settings Calendar
	batch.Queue(`
		SELECT id, slot_minutes, bookings_enabled AND status = 'published'
		FROM providers
		WHERE id = ANY ($1)`,
		providerIDs,
	).Query(func(rows pgx.Rows) error {
		_, err := pgx.ForEachRow(rows, []any{&providerID, &settings.SlotMinutes, &settings.AcceptsBookings}, func() error {
			calendars[providerID] = new(settings)
			return nil
		})
		return err
	})

	// scanInto reads rows that start with a provider id. It skips a provider inserted after the first query.
	scanInto := func(add func(*Calendar), targets ...any) func(pgx.Rows) error {
		return func(rows pgx.Rows) error {
			_, err := pgx.ForEachRow(rows, append([]any{&providerID}, targets...), func() error {
				if calendar, isFound := calendars[providerID]; isFound {
					add(calendar)
				}
				return nil
			})
			return err
		}
	}

	var interval WeeklyInterval
	batch.Queue(`
		SELECT provider_id, weekday, start_minute, end_minute
		FROM weekly_hours
		WHERE provider_id = ANY ($1)
		ORDER BY provider_id, weekday, start_minute`,
		providerIDs,
	).Query(scanInto(
		func(c *Calendar) { c.WeeklyHours = append(c.WeeklyHours, interval) },
		&interval.Weekday, (*int16)(&interval.Start), (*int16)(&interval.End)))

	var block Block
	batch.Queue(`
		SELECT provider_id, from_date, to_date, start_minute, end_minute
		FROM blocked_dates
		WHERE provider_id = ANY ($1) AND to_date >= $2 AND from_date <= $3`,
		providerIDs, scope.fromDate, scope.toDate,
	).Query(scanInto(
		func(c *Calendar) { c.Blocks = append(c.Blocks, block) },
		&block.FromDate, &block.ToDate, (*int16)(&block.Start), (*int16)(&block.End)))

	// A booking fits in one interval of one day, so its start alone selects it.
	var start, end time.Time
	batch.Queue(`
		SELECT provider_id, starts_at, ends_at
		FROM bookings
		WHERE provider_id = ANY ($1) AND starts_at >= $2 AND starts_at < $3 AND status = 'confirmed' AND id <> $4
		ORDER BY provider_id, starts_at`,
		providerIDs, scope.fromDate.At(localtime.StartOfDay), scope.toDate.At(localtime.EndOfDay), scope.ignoredBookingID,
	).Query(scanInto(
		func(c *Calendar) { c.Bookings = append(c.Bookings, NewPeriod(start, end)) },
		&start, &end))

	return calendars
}

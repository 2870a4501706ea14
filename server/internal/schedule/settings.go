package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/rowlock"
)

// Settings is the part of a calendar that repeats every week.
type Settings struct {
	SlotMinutes     int
	RequestsEnabled bool
	BookingsEnabled bool
	WeeklyHours     []WeeklyInterval `db:"-"`
}

// GetSettings returns the settings of a calendar that actor runs.
func (s *Service) GetSettings(ctx context.Context, actor access.Actor, providerID uuid.UUID) (Settings, error) {
	if err := actor.RequireCalendar(ctx, s.pool, providerID); err != nil {
		return Settings{}, err
	}
	return loadSettings(ctx, s.pool, providerID)
}

// UpdateSettings replaces the settings of a calendar that actor runs. Existing bookings stay.
func (s *Service) UpdateSettings(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, settings Settings,
) (Settings, error) {
	var saved Settings
	err := s.editCalendar(ctx, actor, providerID, func(tx pgx.Tx) error {
		if err := validateWeeklyHours(settings.WeeklyHours).Err(); err != nil {
			return err
		}
		batch := &pgx.Batch{}
		batch.Queue(`
			UPDATE providers
			SET slot_minutes = $2, requests_enabled = $3, bookings_enabled = $4, updated_at = $5
			WHERE id = $1`,
			providerID, settings.SlotMinutes, settings.RequestsEnabled, settings.BookingsEnabled, s.clock.Now())
		batch.Queue(`DELETE FROM weekly_hours WHERE provider_id = $1`, providerID)
		for _, interval := range settings.WeeklyHours {
			batch.Queue(`
				INSERT INTO weekly_hours (provider_id, weekday, start_minute, end_minute)
				VALUES ($1, $2, $3, $4)`,
				providerID, interval.Weekday, int16(interval.Start), int16(interval.End))
		}
		err := tx.SendBatch(ctx, batch).Close()
		if err != nil {
			return fmt.Errorf("save schedule of provider %s: %w", providerID, err)
		}
		saved, err = loadSettings(ctx, tx, providerID)
		return err
	})
	return saved, err
}

// editCalendar runs edit in a transaction that holds the provider's row lock, which bookings also take.
// It checks the permission of actor under the lock, so that no unlink commits between the check and the write.
func (s *Service) editCalendar(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, edit func(pgx.Tx) error,
) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := rowlock.LockProviders(ctx, tx, providerID); err != nil {
			return err
		}
		if err := actor.RequireCalendar(ctx, tx, providerID); err != nil {
			return err
		}
		return edit(tx)
	})
}

func loadSettings(ctx context.Context, db database.Querier, providerID uuid.UUID) (Settings, error) {
	settings, err := database.QueryOne[Settings](ctx, db, `
		SELECT slot_minutes, requests_enabled, bookings_enabled
		FROM providers
		WHERE id = $1`,
		providerID)
	if err != nil {
		return Settings{}, fmt.Errorf("load schedule of provider %s: %w", providerID, err)
	}
	settings.WeeklyHours, err = database.QueryAll[WeeklyInterval](ctx, db, `
		SELECT weekday, start_minute AS start, end_minute AS end
		FROM weekly_hours
		WHERE provider_id = $1
		ORDER BY weekday, start_minute`,
		providerID)
	if err != nil {
		return Settings{}, fmt.Errorf("load weekly hours of provider %s: %w", providerID, err)
	}
	return settings, nil
}

func validateWeeklyHours(weeklyHours []WeeklyInterval) apperror.FieldErrors {
	var fields apperror.FieldErrors
	for index, interval := range weeklyHours {
		if interval.End <= interval.Start {
			fields.Add(fmt.Sprintf("weeklyHours.%d.end", index), apperror.EndBeforeStart)
			continue
		}
		for _, earlier := range weeklyHours[:index] {
			if earlier.Weekday == interval.Weekday && max(earlier.Start, interval.Start) < min(earlier.End, interval.End) {
				fields.Add(fmt.Sprintf("weeklyHours.%d.start", index), apperror.Overlapping)
				break
			}
		}
	}
	return fields
}

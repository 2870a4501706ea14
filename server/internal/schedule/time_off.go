package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/textnorm"
)

// maxTimeOffCount bounds the current and future time off of one calendar, which is listed in one page.
const maxTimeOffCount = 200

// TimeOff is a Block that staff entered. The block of an accepted request is not one: it ends with the request.
type TimeOff struct {
	ID         uuid.UUID
	ProviderID uuid.UUID
	Block
	Reason *string
}

// TimeOffInput describes a TimeOff to add. Without Start and End it blocks whole days.
type TimeOffInput struct {
	FromDate localtime.Date
	ToDate   localtime.Date
	Start    *localtime.TimeOfDay
	End      *localtime.TimeOfDay
	Reason   string
}

func (input TimeOffInput) toBlock() Block {
	block := Block{FromDate: input.FromDate, ToDate: input.ToDate, Start: localtime.StartOfDay, End: localtime.EndOfDay}
	if input.Start != nil && input.End != nil {
		block.Start, block.End = *input.Start, *input.End
	}
	return block
}

const timeOffColumns = `id, provider_id, from_date, to_date, start_minute AS start, end_minute AS end, reason`

// isTimeOff excludes the rows of blocked_dates that belong to an accepted request.
const isTimeOff = `NOT EXISTS (
	SELECT
	FROM appointment_requests
	WHERE provider_id = blocked_dates.provider_id AND status = 'accepted' AND blocked_date_id = blocked_dates.id
)`

// LoadTimeOff returns the time off of providerIDs that includes a date from fromDate through toDate, soonest first.
func LoadTimeOff(
	ctx context.Context, db database.Querier, providerIDs []uuid.UUID, fromDate, toDate localtime.Date,
) ([]TimeOff, error) {
	timeOff, err := database.QueryAll[TimeOff](ctx, db, `
		SELECT `+timeOffColumns+`
		FROM blocked_dates
		WHERE provider_id = ANY ($1) AND to_date >= $2 AND from_date <= $3 AND `+isTimeOff+`
		ORDER BY from_date, start_minute, id`,
		providerIDs, fromDate, toDate)
	if err != nil {
		return nil, fmt.Errorf("load time off: %w", err)
	}
	return timeOff, nil
}

// ListTimeOff returns the current and future time off of a calendar that actor runs.
func (s *Service) ListTimeOff(ctx context.Context, actor access.Actor, providerID uuid.UUID) ([]TimeOff, error) {
	if err := actor.RequireCalendar(ctx, s.pool, providerID); err != nil {
		return nil, err
	}
	return LoadTimeOff(ctx, s.pool, []uuid.UUID{providerID}, localtime.DateOf(s.clock.Now()), maxDate)
}

// CreateTimeOff adds all of inputs or none. Existing bookings stay.
// An input that repeats existing time off returns that row, so a retry succeeds.
func (s *Service) CreateTimeOff(
	ctx context.Context, actor access.Actor, providerID uuid.UUID, inputs []TimeOffInput,
) ([]TimeOff, error) {
	today := localtime.DateOf(s.clock.Now())
	created := make([]TimeOff, len(inputs))
	err := s.editCalendar(ctx, actor, providerID, func(tx pgx.Tx) error {
		if err := validateTimeOff("items", inputs, today).Err(); err != nil {
			return err
		}
		for index, input := range inputs {
			var err error
			if created[index], err = upsertTimeOff(ctx, tx, providerID, input); err != nil {
				return fmt.Errorf("save time off of provider %s: %w", providerID, err)
			}
		}
		saved, err := LoadTimeOff(ctx, tx, []uuid.UUID{providerID}, today, maxDate)
		if len(saved) > maxTimeOffCount {
			return apperror.ErrListLimitReached
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	return created, nil
}

// upsertTimeOff inserts input, or replaces the reason of the time off with the same dates and hours.
func upsertTimeOff(ctx context.Context, tx pgx.Tx, providerID uuid.UUID, input TimeOffInput) (TimeOff, error) {
	block := input.toBlock()
	return database.QueryOne[TimeOff](ctx, tx, `
		WITH updated AS (
			UPDATE blocked_dates
			SET reason = coalesce($6, reason)
			WHERE (provider_id, from_date, to_date, start_minute, end_minute) = ($1, $2, $3, $4, $5) AND `+isTimeOff+`
			RETURNING `+timeOffColumns+`
		), inserted AS (
			INSERT INTO blocked_dates (provider_id, from_date, to_date, start_minute, end_minute, reason)
			SELECT $1, $2, $3, $4, $5, $6
			WHERE NOT EXISTS (SELECT FROM updated)
			RETURNING `+timeOffColumns+`
		)
		TABLE updated UNION ALL TABLE inserted`,
		providerID, block.FromDate, block.ToDate, int16(block.Start), int16(block.End), textnorm.TrimOptional(&input.Reason))
}

// DeleteTimeOff removes timeOffID from a calendar that actor runs.
func (s *Service) DeleteTimeOff(ctx context.Context, actor access.Actor, providerID, timeOffID uuid.UUID) error {
	return s.editCalendar(ctx, actor, providerID, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `
			DELETE FROM blocked_dates
			WHERE id = $1 AND provider_id = $2 AND `+isTimeOff,
			timeOffID, providerID)
		if err != nil {
			return fmt.Errorf("delete time off %s: %w", timeOffID, err)
		}
		if result.RowsAffected() == 0 {
			return apperror.ErrNotFound
		}
		return nil
	})
}

// validateTimeOff reports each rejected field of inputs under the array field listName.
func validateTimeOff(listName string, inputs []TimeOffInput, today localtime.Date) apperror.FieldErrors {
	var fields apperror.FieldErrors
	for index, input := range inputs {
		prefix := fmt.Sprintf("%s.%d.", listName, index)
		switch {
		case input.FromDate < today:
			fields.Add(prefix+"fromDate", apperror.InPast)
		case input.ToDate < input.FromDate:
			fields.Add(prefix+"toDate", apperror.EndBeforeStart)
		case input.ToDate > today+maxDayOffset:
			fields.Add(prefix+"toDate", apperror.OutOfRange)
		}
		switch {
		case input.Start == nil && input.End != nil:
			fields.Add(prefix+"start", apperror.Required)
		case input.Start != nil && input.End == nil:
			fields.Add(prefix+"end", apperror.Required)
		case input.Start != nil && *input.End <= *input.Start:
			fields.Add(prefix+"end", apperror.EndBeforeStart)
		}
	}
	return fields
}

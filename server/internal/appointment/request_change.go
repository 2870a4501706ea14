package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/textnorm"
)

// Acceptance is the answer of staff who accept a request. The appointment lasts the provider's slot length.
type Acceptance struct {
	ProposedStart time.Time
	ProviderNote  *string
	// BlockTime also removes the proposed time from the free slots.
	BlockTime bool
}

// AcceptRequest accepts a pending request with a proposed time, whether or not that time is free.
func (s *Service) AcceptRequest(
	ctx context.Context, actor access.Actor, requestID uuid.UUID, acceptance Acceptance,
) (Request, error) {
	if err := actor.RequireStaff(); err != nil {
		return Request{}, err
	}
	acceptance.ProposedStart = acceptance.ProposedStart.Truncate(time.Minute)
	acceptance.ProviderNote = textnorm.TrimOptional(acceptance.ProviderNote)
	return s.changeRequest(ctx, actor, requestID, func(tx pgx.Tx, now time.Time, request Request) error {
		if err := request.checkPending(); err != nil {
			return err
		}
		if !acceptance.ProposedStart.After(now) {
			return apperror.NewFieldError("proposedStart", apperror.InPast)
		}
		if localtime.DateOf(acceptance.ProposedStart) > localtime.DateOf(now)+maxRequestDaysAhead {
			return apperror.NewFieldError("proposedStart", apperror.OutOfRange)
		}
		return acceptRequest(ctx, tx, now, request, acceptance)
	})
}

// DeclineRequest declines a pending request with an optional note.
func (s *Service) DeclineRequest(
	ctx context.Context, actor access.Actor, requestID uuid.UUID, providerNote *string,
) (Request, error) {
	if err := actor.RequireStaff(); err != nil {
		return Request{}, err
	}
	return s.changeRequest(ctx, actor, requestID, func(tx pgx.Tx, now time.Time, request Request) error {
		if err := request.checkPending(); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			UPDATE appointment_requests
			SET status = 'declined', provider_note = $2
			WHERE id = $1`,
			requestID, textnorm.TrimOptional(providerNote))
		if err != nil {
			return err
		}
		return notification.Record(ctx, tx, notification.Event{
			Type: notification.RequestDeclined, SubjectID: requestID, Origin: notification.ByStaff, OccurredAt: now,
		})
	})
}

// CancelRequest cancels a pending or accepted request. Staff need a providerNote; that of a patient is ignored.
func (s *Service) CancelRequest(
	ctx context.Context, actor access.Actor, requestID uuid.UUID, providerNote *string,
) (Request, error) {
	providerNote = textnorm.TrimOptional(providerNote)
	if !actor.IsStaff() {
		providerNote = nil
	}
	return s.changeRequest(ctx, actor, requestID, func(tx pgx.Tx, now time.Time, request Request) error {
		if err := request.checkCancellable(actor, now); err != nil {
			return err
		}
		if actor.IsStaff() && providerNote == nil {
			return apperror.NewFieldError("providerNote", apperror.Required)
		}
		freed, err := cancelRequest(ctx, tx, now, requestID, getOrigin(actor), providerNote)
		if err != nil || freed == nil {
			return err
		}
		return alertEarlierSlot(ctx, tx, now, *freed)
	})
}

// HasOverlap reports whether accepting requestID for proposedStart would overlap another appointment.
func (s *Service) HasOverlap(
	ctx context.Context, actor access.Actor, requestID uuid.UUID, proposedStart time.Time,
) (bool, error) {
	if err := actor.RequireStaff(); err != nil {
		return false, err
	}
	scope := GetScope(actor)
	return getOnlyRow(database.QueryColumn[bool](ctx, s.pool, `
		SELECT `+overlapCondition+`
		FROM (
			SELECT requests.id, provider_id, $3::timestamptz AS proposed_start,
				$3 + slot_minutes * interval '1 minute' AS proposed_end
			FROM appointment_requests AS requests
			JOIN providers ON providers.id = provider_id
			WHERE requests.id = $1 AND requests.`+scope.Column+` = $2
		) AS appointment`,
		requestID, scope.ID, proposedStart))
}

// changeRequest applies change to the locked request, and returns the request as it is afterwards.
func (s *Service) changeRequest(
	ctx context.Context, actor access.Actor, requestID uuid.UUID,
	change func(tx pgx.Tx, now time.Time, request Request) error,
) (Request, error) {
	return runTransaction(ctx, s, func(tx pgx.Tx, now time.Time) (Request, error) {
		if err := lockInScope(ctx, tx, actor, "appointment_requests", requestID); err != nil {
			return Request{}, err
		}
		request, err := loadRequest(ctx, tx, actor, now, requestID)
		if err != nil {
			return Request{}, err
		}
		if err := change(tx, now, request); err != nil {
			return Request{}, fmt.Errorf("change request %s: %w", requestID, err)
		}
		return loadRequest(ctx, tx, actor, now, requestID)
	})
}

func (r Request) checkPending() error {
	switch r.Status {
	case RequestPending:
		return nil
	case RequestExpired:
		return apperror.ErrRequestExpired
	default:
		return apperror.ErrAppointmentClosed
	}
}

func (r Request) checkCancellable(actor access.Actor, now time.Time) error {
	if r.Status != RequestAccepted {
		return r.checkPending()
	}
	if !r.ProposedEnd.After(now) {
		return apperror.ErrAppointmentClosed
	}
	return checkCancellationWindow(actor, now, *r.CancellableUntil())
}

func acceptRequest(ctx context.Context, tx pgx.Tx, now time.Time, request Request, acceptance Acceptance) error {
	start := acceptance.ProposedStart
	_, err := tx.Exec(ctx, `
		WITH block AS (
			INSERT INTO blocked_dates (provider_id, from_date, to_date, start_minute, end_minute)
			SELECT id, @date, @date, @start_minute::smallint, least(@start_minute + slot_minutes, 1440)
			FROM providers
			WHERE id = @provider_id AND @block_time
			RETURNING id
		)
		UPDATE appointment_requests
		SET status = 'accepted',
			proposed_start = @start,
			proposed_end = @start::timestamptz + slot_minutes * interval '1 minute',
			provider_note = @provider_note,
			blocked_date_id = (SELECT id FROM block)
		FROM providers
		WHERE appointment_requests.id = @id AND providers.id = provider_id`,
		pgx.StrictNamedArgs{
			"id":            request.ID,
			"provider_id":   request.Provider.ID,
			"start":         start,
			"date":          localtime.DateOf(start),
			"start_minute":  int16(localtime.TimeOfDayOf(start)),
			"provider_note": acceptance.ProviderNote,
			"block_time":    acceptance.BlockTime,
		})
	if err != nil {
		return err
	}
	return notification.Record(ctx, tx, notification.Event{
		Type: notification.RequestAccepted, SubjectID: request.ID, Origin: notification.ByStaff, OccurredAt: now,
	})
}

// cancelRequest stores and announces a cancellation, and replaces the note given on acceptance.
// It returns the time that it frees, or nil if the request blocked none.
func cancelRequest(
	ctx context.Context, tx pgx.Tx, now time.Time, requestID uuid.UUID, origin notification.Origin, providerNote *string,
) (*freedSlot, error) {
	var cancelled Request
	var blockID *uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE appointment_requests
		SET status = 'cancelled', provider_note = $2, revision = revision + 1
		WHERE id = $1
		RETURNING provider_id, proposed_start, proposed_end, blocked_date_id`,
		requestID, providerNote,
	).Scan(&cancelled.Provider.ID, &cancelled.ProposedStart, &cancelled.ProposedEnd, &blockID)
	if err != nil {
		return nil, fmt.Errorf("cancel request %s: %w", requestID, err)
	}
	err = notification.Record(ctx, tx, notification.Event{
		Type: notification.RequestCancelled, SubjectID: requestID, Origin: origin, OccurredAt: now,
	})
	if err != nil || blockID == nil {
		return nil, err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM blocked_dates WHERE id = $1`, blockID); err != nil {
		return nil, fmt.Errorf("delete the block of request %s: %w", requestID, err)
	}
	return &freedSlot{
		appointmentID: requestID,
		providerID:    cancelled.Provider.ID,
		start:         *cancelled.ProposedStart,
		end:           *cancelled.ProposedEnd,
	}, nil
}

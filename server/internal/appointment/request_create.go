package appointment

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/textnorm"
)

const (
	maxPendingRequests = 3
	// maxRequestDaysAhead bounds the dates that a patient can prefer and that staff can propose.
	maxRequestDaysAhead = 365
)

// RequestInput describes a new request.
type RequestInput struct {
	ProviderID   uuid.UUID
	FromDate     localtime.Date
	ToDate       localtime.Date
	PartOfDay    string
	Reason       string
	ContactPhone string
	AttendeeName *string
}

// CreateRequest sends a patient's request. A retry with the same idempotencyKey returns the first request.
func (s *Service) CreateRequest(
	ctx context.Context, actor access.Actor, input RequestInput, idempotencyKey *string,
) (Request, error) {
	if err := actor.RequirePatient(); err != nil {
		return Request{}, err
	}
	var fieldErrors apperror.FieldErrors
	input.Reason = strings.TrimSpace(input.Reason)
	input.AttendeeName = textnorm.TrimOptional(input.AttendeeName)
	input.ContactPhone = parseContactPhone(input.ContactPhone, &fieldErrors)
	attempt, err := newSubmission(actor, input.ProviderID, idempotencyKey, input)
	if err != nil {
		return Request{}, err
	}
	return runTransaction(ctx, s, func(tx pgx.Tx, now time.Time) (Request, error) {
		pendingCount, err := lockForRequest(ctx, tx, now, attempt)
		if err != nil {
			return Request{}, err
		}
		// The dates are checked only now, so that a retry after midnight still finds its request.
		input.checkDates(localtime.DateOf(now), &fieldErrors)
		switch {
		case attempt.previousID != nil:
			return loadRequest(ctx, tx, actor, now, *attempt.previousID)
		case !attempt.isPublished:
			return Request{}, apperror.ErrNotFound
		case !attempt.requestsEnabled:
			return Request{}, apperror.ErrRequestsDisabled
		case len(fieldErrors) > 0:
			return Request{}, fieldErrors.Err()
		case pendingCount >= maxPendingRequests:
			return Request{}, apperror.ErrRequestLimitReached
		}
		return insertRequest(ctx, tx, now, attempt, input)
	})
}

func (input RequestInput) checkDates(today localtime.Date, fieldErrors *apperror.FieldErrors) {
	if input.FromDate < today {
		fieldErrors.Add("fromDate", apperror.InPast)
	}
	if input.ToDate < input.FromDate {
		fieldErrors.Add("toDate", apperror.EndBeforeStart)
	} else if input.ToDate > today+maxRequestDaysAhead {
		fieldErrors.Add("toDate", apperror.OutOfRange)
	}
}

// lockForRequest takes the locks of attempt, and returns the user's count of pending requests.
func lockForRequest(ctx context.Context, tx pgx.Tx, now time.Time, attempt *submission) (pendingCount int, err error) {
	batch := attempt.newLockBatch()
	batch.Queue(`
		SELECT count(*)
		FROM appointment_requests
		WHERE patient_user_id = @user_id AND `+pendingCondition,
		pgx.NamedArgs{"user_id": attempt.actor.UserID, "expiry_cutoff": now.Add(-RequestLifetime)},
	).QueryRow(scanCount(&pendingCount))
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return 0, fmt.Errorf("lock provider %s: %w", attempt.providerID, err)
	}
	return pendingCount, nil
}

func insertRequest(
	ctx context.Context, tx pgx.Tx, now time.Time, attempt *submission, input RequestInput,
) (Request, error) {
	requestID := uuid.New()
	batch := attempt.newWriteBatch(now, requestID, &input.ContactPhone)
	batch.Queue(`
		INSERT INTO appointment_requests (
			id, provider_id, clinic_id, patient_user_id, attendee_name, from_date, to_date,
			part_of_day, reason, contact_phone, created_at
		)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
		requestID, input.ProviderID, attempt.clinicID, attempt.actor.UserID, input.AttendeeName,
		input.FromDate, input.ToDate, input.PartOfDay, input.Reason, input.ContactPhone, now)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return Request{}, fmt.Errorf("insert request: %w", err)
	}
	err := notification.Record(ctx, tx, notification.Event{
		Type: notification.RequestReceived, SubjectID: requestID, Origin: notification.ByPatient, OccurredAt: now,
	})
	if err != nil {
		return Request{}, err
	}
	return loadRequest(ctx, tx, attempt.actor, now, requestID)
}

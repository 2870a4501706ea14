package appointment

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/summary"
)

// RequestLifetime is how long a request stays pending.
const RequestLifetime = 7 * 24 * time.Hour

// RequestStatus is the state of a Request.
type RequestStatus string

// The values of RequestStatus.
const (
	RequestPending   RequestStatus = "pending"
	RequestAccepted  RequestStatus = "accepted"
	RequestDeclined  RequestStatus = "declined"
	RequestCancelled RequestStatus = "cancelled"
	RequestExpired   RequestStatus = "expired"
)

// Request asks a provider to propose a time. It occupies no slot.
type Request struct {
	ID            uuid.UUID
	Provider      summary.Provider
	ClinicID      *uuid.UUID
	ClinicName    *string
	PatientUserID *uuid.UUID
	PatientName   *string
	AttendeeName  *string
	ContactPhone  string
	FromDate      localtime.Date
	ToDate        localtime.Date
	PartOfDay     string
	Reason        string
	// Status is RequestExpired from ExpiresAt on, also before the hourly job stores that.
	Status        RequestStatus
	ProposedStart *time.Time
	ProposedEnd   *time.Time
	ProviderNote  *string
	// HasOverlap is always false for a patient.
	HasOverlap bool
	CreatedAt  time.Time
}

// ExpiresAt returns the instant at which r expires if it is still pending.
func (r Request) ExpiresAt() time.Time { return r.CreatedAt.Add(RequestLifetime) }

// CancellableUntil returns the last instant at which the patient can cancel r, or nil unless r is accepted.
func (r Request) CancellableUntil() *time.Time {
	if r.Status != RequestAccepted {
		return nil
	}
	return new(r.ProposedStart.Add(-cancellationNotice))
}

// overlapCondition holds if the proposed time of the row named appointment overlaps
// a confirmed booking or another accepted request.
const overlapCondition = `(
	EXISTS (
		SELECT
		FROM bookings
		WHERE provider_id = appointment.provider_id
			AND status = 'confirmed'
			AND tstzrange(starts_at, ends_at) && tstzrange(appointment.proposed_start, appointment.proposed_end)
	) OR EXISTS (
		SELECT
		FROM appointment_requests
		WHERE provider_id = appointment.provider_id
			AND status = 'accepted'
			AND id <> appointment.id
			AND proposed_start < appointment.proposed_end
			AND proposed_end > appointment.proposed_start
	)
)`

const requestColumns = `
	id,` + partyColumns + `,
	patient_user_id,
	(SELECT display_name FROM users WHERE id = patient_user_id) AS patient_name,
	attendee_name, contact_phone, from_date, to_date, part_of_day, reason, status,
	proposed_start, proposed_end, provider_note, created_at,
	status = 'accepted' AND proposed_end > @now AND ` + overlapCondition + ` AS has_overlap`

func selectRequests(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, clause string, args pgx.NamedArgs,
) ([]Request, error) {
	requests, err := selectInScope[Request](ctx, db, actor, now, "appointment_requests", requestColumns, clause, args)
	for index := range requests {
		request := &requests[index]
		request.HasOverlap = request.HasOverlap && actor.IsStaff()
		if request.Status == RequestPending && !now.Before(request.ExpiresAt()) {
			request.Status = RequestExpired
		}
	}
	return requests, err
}

func loadRequest(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time, requestID uuid.UUID,
) (Request, error) {
	return getOnlyRow(selectRequests(ctx, db, actor, now, `id = @id`, pgx.NamedArgs{"id": requestID}))
}

// ListAcceptedRequestsBetween returns the accepted requests that actor may see
// and whose proposed start is in [from, to), soonest first. A nil providerID selects every calendar.
func ListAcceptedRequestsBetween(
	ctx context.Context, db database.Querier, actor access.Actor, now time.Time,
	providerID *uuid.UUID, from, to time.Time,
) ([]Request, error) {
	return selectRequests(ctx, db, actor, now, providerCondition+`
		AND status = 'accepted'
		AND proposed_start >= @from AND proposed_start < @to
		ORDER BY proposed_start, id`,
		pgx.NamedArgs{"provider_id": providerID, "from": from, "to": to})
}

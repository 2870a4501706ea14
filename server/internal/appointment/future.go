package appointment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/database"
	"vizita.app/server/internal/notification"
)

// Kind distinguishes bookings from requests.
type Kind string

// The values of Kind.
const (
	KindBooking Kind = "booking"
	KindRequest Kind = "request"
)

// Future is a pending request, or a booking or accepted request that has not started.
type Future struct {
	ID         uuid.UUID
	Kind       Kind
	ProviderID uuid.UUID
	// Start is nil for a pending request.
	Start        *time.Time
	PatientName  *string
	ContactPhone *string
}

// ListFutureAtProvider returns the appointments that CancelFutureAtProvider would cancel, soonest first.
func ListFutureAtProvider(
	ctx context.Context, db database.Querier, now time.Time, providerID uuid.UUID,
) ([]Future, error) {
	return listFuture(ctx, db, now, Scope{Column: "provider_id", ID: providerID})
}

// CancelFutureAtProvider cancels the future appointments of providerID and notifies both sides.
// The caller holds the lock of the provider's row.
func CancelFutureAtProvider(ctx context.Context, tx pgx.Tx, now time.Time, providerID uuid.UUID) error {
	appointments, err := ListFutureAtProvider(ctx, tx, now, providerID)
	if err != nil {
		return err
	}
	_, err = cancelAll(ctx, tx, now, appointments, notification.BySystem)
	return err
}

// NotifyAddressChange notifies each patient who has a future time with providerID that its address changed.
// The caller holds the lock of the provider's row.
func NotifyAddressChange(ctx context.Context, tx pgx.Tx, now time.Time, providerID uuid.UUID) error {
	appointmentIDs, err := database.QueryColumn[uuid.UUID](ctx, tx, `
		WITH revised_bookings AS (
			UPDATE bookings
			SET revision = revision + 1
			WHERE provider_id = $1 AND status = 'confirmed' AND starts_at > $2
			RETURNING id
		), revised_requests AS (
			UPDATE appointment_requests
			SET revision = revision + 1
			WHERE provider_id = $1 AND status = 'accepted' AND proposed_start > $2
			RETURNING id
		)
		TABLE revised_bookings UNION ALL TABLE revised_requests`,
		providerID, now)
	if err != nil {
		return fmt.Errorf("revise appointments of provider %s: %w", providerID, err)
	}
	return recordAll(ctx, tx, appointmentIDs, notification.Event{
		Type: notification.AddressChanged, Origin: notification.ByStaff, OccurredAt: now,
	})
}

// CancelAndEraseForUser cancels the future appointments of userID, notifies their providers, and erases
// the user's phone and all free text from every appointment. The caller holds the lock of the user's row.
// The user's own providers and their linked professionals are locked together with those of the appointments,
// to keep the lock order.
func CancelAndEraseForUser(ctx context.Context, tx pgx.Tx, now time.Time, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		SELECT
		FROM providers
		WHERE id IN (
			SELECT provider_id FROM bookings WHERE patient_user_id = $1
			UNION SELECT provider_id FROM appointment_requests WHERE patient_user_id = $1
			UNION SELECT provider_id FROM memberships WHERE user_id = $1
			UNION SELECT id FROM providers WHERE clinic_id IN (SELECT provider_id FROM memberships WHERE user_id = $1)
		)
		ORDER BY id
		FOR NO KEY UPDATE`,
		userID)
	if err != nil {
		return fmt.Errorf("lock providers of user %s: %w", userID, err)
	}
	appointments, err := listFuture(ctx, tx, now, Scope{Column: "patient_user_id", ID: userID})
	if err != nil {
		return err
	}
	freedSlots, err := cancelAll(ctx, tx, now, appointments, notification.ByPatient)
	if err != nil {
		return err
	}
	for _, freed := range freedSlots {
		if err := alertEarlierSlot(ctx, tx, now, freed); err != nil {
			return err
		}
	}
	return erasePatient(ctx, tx, userID)
}

func listFuture(ctx context.Context, db database.Querier, now time.Time, scope Scope) ([]Future, error) {
	appointments, err := database.QueryAll[Future](ctx, db, `
		SELECT appointment.id, kind, provider_id, start, contact_phone,
			coalesce(caller_name, display_name) AS patient_name
		FROM (
			SELECT id, 'booking' AS kind, provider_id, starts_at AS start, contact_phone, caller_name, patient_user_id
			FROM bookings
			WHERE `+scope.Column+` = @scope_id AND status = 'confirmed' AND starts_at > @now
			UNION ALL
			SELECT id, 'request', provider_id, proposed_start, contact_phone, NULL, patient_user_id
			FROM appointment_requests
			WHERE `+scope.Column+` = @scope_id
				AND (`+pendingCondition+` OR (status = 'accepted' AND proposed_start > @now))
		) AS appointment
		LEFT JOIN users ON users.id = patient_user_id
		ORDER BY start, appointment.id`,
		pgx.StrictNamedArgs{"scope_id": scope.ID, "now": now, "expiry_cutoff": now.Add(-RequestLifetime)})
	if err != nil {
		return nil, fmt.Errorf("list future appointments with %s %s: %w", scope.Column, scope.ID, err)
	}
	return appointments, nil
}

// cancelAll cancels appointments without a note, and returns the times that this frees.
func cancelAll(
	ctx context.Context, tx pgx.Tx, now time.Time, appointments []Future, origin notification.Origin,
) ([]freedSlot, error) {
	var freedSlots []freedSlot
	for _, appointment := range appointments {
		cancel := cancelBooking
		if appointment.Kind == KindRequest {
			cancel = cancelRequest
		}
		freed, err := cancel(ctx, tx, now, appointment.ID, origin, nil)
		if err != nil {
			return nil, err
		}
		if freed != nil {
			freedSlots = append(freedSlots, *freed)
		}
	}
	return freedSlots, nil
}

func erasePatient(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`
		UPDATE bookings
		SET patient_user_id = NULL, attendee_name = NULL, contact_phone = NULL, note = NULL, cancellation_note = NULL
		WHERE patient_user_id = $1`,
		userID)
	batch.Queue(`
		UPDATE appointment_requests
		SET patient_user_id = NULL, attendee_name = NULL, contact_phone = '', reason = '', provider_note = NULL
		WHERE patient_user_id = $1`,
		userID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("erase appointments of user %s: %w", userID, err)
	}
	return nil
}

// recordAll records event once for each of subjectIDs.
func recordAll(ctx context.Context, tx pgx.Tx, subjectIDs []uuid.UUID, event notification.Event) error {
	for _, subjectID := range subjectIDs {
		event.SubjectID = subjectID
		if err := notification.Record(ctx, tx, event); err != nil {
			return err
		}
	}
	return nil
}

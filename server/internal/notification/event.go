package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// Type says what happened. Each is a NotificationType of openapi.yaml.
type Type string

// The values of Type. Recording BookingConfirmed gives the staff a BookingReceived.
const (
	BookingConfirmed   Type = "bookingConfirmed"
	BookingReceived    Type = "bookingReceived"
	BookingMoved       Type = "bookingMoved"
	BookingCancelled   Type = "bookingCancelled"
	BookingReminder    Type = "bookingReminder"
	EarlierSlot        Type = "earlierSlot"
	RequestReceived    Type = "requestReceived"
	RequestAccepted    Type = "requestAccepted"
	RequestDeclined    Type = "requestDeclined"
	RequestCancelled   Type = "requestCancelled"
	RequestExpired     Type = "requestExpired"
	RequestReminder    Type = "requestReminder"
	AddressChanged     Type = "addressChanged"
	InvitationReceived Type = "invitationReceived"
	ProfilePublished   Type = "profilePublished"
	ProfileRejected    Type = "profileRejected"
	ProfileHidden      Type = "profileHidden"
)

// Origin is the side that caused an appointment event.
type Origin int

// The values of Origin. BySystem covers scheduled jobs and the administrator.
const (
	BySystem Origin = iota
	ByPatient
	ByStaff
)

// Event is a change of which the users of its subject are notified.
type Event struct {
	Type Type
	// SubjectID is the id of the booking, request, invitation or provider that Type refers to.
	SubjectID  uuid.UUID
	Origin     Origin
	OccurredAt time.Time
	// PreviousStart is the start before a BookingMoved.
	PreviousStart *time.Time
	// OfferedStart is the free slot of an EarlierSlot.
	OfferedStart *time.Time
}

// staffTypes maps each appointment event that concerns the staff to the type that they receive.
var staffTypes = map[Type]Type{
	BookingConfirmed: BookingReceived,
	BookingMoved:     BookingMoved,
	BookingCancelled: BookingCancelled,
	RequestReceived:  RequestReceived,
	RequestCancelled: RequestCancelled,
	RequestExpired:   RequestExpired,
}

// Record stores a notification and a pending email for each recipient of event.
// The caller writes the subject's row first, in the same tx: its time and revision are copied.
func Record(ctx context.Context, tx pgx.Tx, event Event) error {
	var err error
	switch event.Type {
	case InvitationReceived:
		err = recordInvitationEvent(ctx, tx, event)
	case ProfilePublished, ProfileRejected, ProfileHidden:
		err = recordProfileEvent(ctx, tx, event)
	default:
		err = recordAppointmentEvent(ctx, tx, event)
	}
	if err != nil {
		return fmt.Errorf("record %s of %s: %w", event.Type, event.SubjectID, err)
	}
	return nil
}

// withMail extends an INSERT into notifications so that it also queues the email of each new row.
func withMail(insertNotifications string) string {
	return `
		WITH recorded AS (` + insertNotifications + `
			RETURNING id, created_at
		)
		INSERT INTO outbox (notification_id, due_at)
		SELECT id, created_at
		FROM recorded`
}

// recordAppointmentEvent notifies the other side. A patient also gets a receipt, already read, of their
// own change to an appointment that has a time: its attachment keeps their calendar correct.
func recordAppointmentEvent(ctx context.Context, tx pgx.Tx, event Event) error {
	staffType, concernsStaff := staffTypes[event.Type]
	// The row lock skips a membership whose account is being deleted, instead of failing its foreign key.
	_, err := tx.Exec(ctx, withMail(`
		INSERT INTO notifications (
			type, membership_id, provider_id, booking_id, request_id,
			starts_at, ends_at, revision, previous_start, read_at, created_at
		)
		SELECT CASE role WHEN 'patient' THEN @patientType ELSE @staffType END,
			memberships.id, appointment.provider_id, booking_id, request_id,
			coalesce(@offeredStart, starts_at), ends_at, revision,
			CASE WHEN @offeredStart::timestamptz IS NULL THEN @previousStart ELSE starts_at END,
			CASE WHEN role = 'patient' AND @isByPatient THEN @now::timestamptz END, @now
		FROM notified_appointments appointment
		JOIN LATERAL (
			SELECT id, role
			FROM memberships
			WHERE active AND (
				(@notifiesStaff AND provider_id IN (appointment.provider_id, appointment.clinic_id))
				OR (user_id = patient_user_id AND role = 'patient' AND (NOT @isByPatient OR starts_at IS NOT NULL))
			)
			FOR KEY SHARE
		) memberships ON true
		WHERE appointment.id = @subjectID`),
		pgx.StrictNamedArgs{
			"subjectID":     event.SubjectID,
			"patientType":   event.Type,
			"staffType":     staffType,
			"notifiesStaff": concernsStaff && event.Origin != ByStaff,
			"isByPatient":   event.Origin == ByPatient,
			"offeredStart":  event.OfferedStart,
			"previousStart": event.PreviousStart,
			"now":           event.OccurredAt,
		})
	return err
}

// recordProfileEvent notifies the members of a provider, or the managers of its clinic if it has none.
func recordProfileEvent(ctx context.Context, tx pgx.Tx, event Event) error {
	_, err := tx.Exec(ctx, withMail(`
		INSERT INTO notifications (type, membership_id, provider_id, created_at)
		SELECT $2, id, $1, $3
		FROM memberships
		WHERE active AND provider_id = coalesce(
			(SELECT provider_id FROM memberships WHERE active AND provider_id = $1 LIMIT 1),
			(SELECT clinic_id FROM providers WHERE id = $1)
		)`),
		event.SubjectID, event.Type, event.OccurredAt)
	return err
}

// recordInvitationEvent notifies the owner of the professional to link, or the invited address.
// An address without an account gets only the email.
func recordInvitationEvent(ctx context.Context, tx pgx.Tx, event Event) error {
	_, err := tx.Exec(ctx, withMail(`
		INSERT INTO notifications (type, membership_id, provider_id, invitation_id, created_at)
		SELECT $2, memberships.id, coalesce(clinic_id, invitations.provider_id), invitations.id, $3
		FROM invitations
		LEFT JOIN users USING (email)
		LEFT JOIN memberships ON active AND (
			(kind = 'link' AND memberships.provider_id = invitations.provider_id)
			OR (memberships.user_id = users.id AND role = 'patient')
		)
		WHERE invitations.id = $1`),
		event.SubjectID, event.Type, event.OccurredAt)
	return err
}

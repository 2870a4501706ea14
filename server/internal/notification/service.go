// Package notification records events and delivers them in the app and by email.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/paging"
)

const (
	notificationRetention = 180 * 24 * time.Hour
	mailRetention         = 7 * 24 * time.Hour
)

// Service runs the operations of this package, each in its own transaction.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// Notification is one event as one membership sees it.
type Notification struct {
	ID           uuid.UUID
	Type         Type
	MembershipID uuid.UUID
	Role         access.Role
	BookingID    *uuid.UUID
	RequestID    *uuid.UUID
	// InvitationID is nil once the invitation is closed.
	InvitationID *uuid.UUID
	ProviderID   uuid.UUID
	ProviderName string
	// PatientName is nil after the patient deleted their account.
	PatientName   *string
	StartsAt      *time.Time
	PreviousStart *time.Time
	ReadAt        *time.Time
	CreatedAt     time.Time
}

// List is a page of notifications with the unread count of all pages.
type List struct {
	paging.Page[Notification]
	UnreadCount int
}

// subjectJoins adds the provider, appointment and patient of each row of notifications.
const subjectJoins = `
	JOIN providers ON providers.id = notifications.provider_id
	LEFT JOIN LATERAL (
		SELECT *
		FROM notified_appointments
		WHERE id = coalesce(notifications.booking_id, notifications.request_id)
		LIMIT 1
	) appointment ON true
	LEFT JOIN users patient ON patient.id = appointment.patient_user_id`

// List returns the notifications of all active memberships of the actor's user, latest first.
func (s *Service) List(ctx context.Context, actor access.Actor, pageNumber int) (List, error) {
	rows, err := database.QueryAll[Notification](ctx, s.pool, `
		SELECT notifications.id, type, membership_id, role, notifications.booking_id, notifications.request_id,
			invitation_id, notifications.provider_id, providers.name AS provider_name,
			coalesce(attendee_name, patient.display_name) AS patient_name,
			notifications.starts_at, previous_start, read_at, notifications.created_at
		FROM (
			SELECT latest.*, role
			FROM memberships
			CROSS JOIN LATERAL (
				SELECT *
				FROM notifications
				WHERE membership_id = memberships.id
				ORDER BY position DESC
				LIMIT $2::bigint + $3::bigint
			) latest
			WHERE user_id = $1 AND active
			ORDER BY position DESC
			LIMIT $2 OFFSET $3
		) notifications`+subjectJoins+`
		ORDER BY position DESC`,
		actor.UserID, paging.QueryLimit, paging.GetOffset(pageNumber))
	if err != nil {
		return List{}, fmt.Errorf("list notifications: %w", err)
	}
	list := List{Page: paging.NewPage(rows, pageNumber)}
	err = s.pool.QueryRow(ctx, `
		SELECT count(*)
		FROM memberships
		JOIN notifications ON membership_id = memberships.id
		WHERE user_id = $1 AND active AND read_at IS NULL`,
		actor.UserID,
	).Scan(&list.UnreadCount)
	if err != nil {
		return List{}, fmt.Errorf("count unread notifications: %w", err)
	}
	return list, nil
}

// MarkRead marks one notification of the actor's user as read.
func (s *Service) MarkRead(ctx context.Context, actor access.Actor, notificationID uuid.UUID) error {
	result, err := s.pool.Exec(ctx, `
		UPDATE notifications
		SET read_at = coalesce(read_at, $3)
		WHERE id = $1 AND membership_id IN (SELECT id FROM memberships WHERE user_id = $2 AND active)`,
		notificationID, actor.UserID, s.clock.Now())
	if err != nil {
		return fmt.Errorf("mark notification %s as read: %w", notificationID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

// MarkAllRead marks every notification of the actor's user as read.
func (s *Service) MarkAllRead(ctx context.Context, actor access.Actor) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE notifications
		SET read_at = $2
		WHERE read_at IS NULL AND membership_id IN (SELECT id FROM memberships WHERE user_id = $1)`,
		actor.UserID, s.clock.Now())
	if err != nil {
		return fmt.Errorf("mark all notifications as read: %w", err)
	}
	return nil
}

// Purge deletes finished mail after mailRetention and notifications after notificationRetention.
func (s *Service) Purge(ctx context.Context) error {
	now := s.clock.Now()
	_, err := s.pool.Exec(ctx, `DELETE FROM outbox WHERE status <> 'pending' AND due_at < $1`, now.Add(-mailRetention))
	if err != nil {
		return fmt.Errorf("purge finished mail: %w", err)
	}
	_, err = s.pool.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, now.Add(-notificationRetention))
	if err != nil {
		return fmt.Errorf("purge notifications: %w", err)
	}
	return nil
}

// CountInvitations returns how many invitations clinicID has sent after since, closed ones included.
func CountInvitations(ctx context.Context, db database.Querier, clinicID uuid.UUID, since time.Time) (int, error) {
	var invitationCount int
	err := db.QueryRow(ctx, `
		SELECT count(*)
		FROM notifications
		WHERE type = 'invitationReceived' AND provider_id = $1 AND created_at > $2`,
		clinicID, since,
	).Scan(&invitationCount)
	if err != nil {
		return 0, fmt.Errorf("count invitations of clinic %s: %w", clinicID, err)
	}
	return invitationCount, nil
}

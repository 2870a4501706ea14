package notification

import (
	"context"
	"fmt"
	"time"
)

const reminderLeadTime = 24 * time.Hour

// RecordDueReminders reminds patients of the appointments that start within reminderLeadTime.
// It skips a patient who was already notified of that start within the same period, as when they
// book for tomorrow. It is idempotent, and meant to run every minute.
func (s *Service) RecordDueReminders(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, withMail(`
		INSERT INTO notifications (
			type, membership_id, provider_id, booking_id, request_id, starts_at, ends_at, revision, created_at
		)
		SELECT CASE WHEN booking_id IS NULL THEN 'requestReminder' ELSE 'bookingReminder' END,
			memberships.id, appointment.provider_id, booking_id, request_id, starts_at, ends_at, revision, $1
		FROM notified_appointments appointment
		JOIN users ON users.id = patient_user_id AND reminders_enabled
		JOIN memberships ON user_id = users.id AND role = 'patient'
		WHERE is_scheduled AND starts_at > $1 AND starts_at <= $1::timestamptz + $2::interval
			AND NOT EXISTS (
				SELECT
				FROM notifications earlier
				WHERE earlier.membership_id = memberships.id
					AND coalesce(earlier.booking_id, earlier.request_id) = appointment.id
					AND earlier.starts_at = appointment.starts_at
					AND earlier.created_at >= appointment.starts_at - $2::interval
			)
		ON CONFLICT DO NOTHING`),
		s.clock.Now(), reminderLeadTime)
	if err != nil {
		return fmt.Errorf("record due reminders: %w", err)
	}
	return nil
}

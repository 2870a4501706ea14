-- Holds no names and no free text: both are joined on read, so deleting an account erases them here too.
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Orders notifications that share a created_at.
    position bigint GENERATED ALWAYS AS IDENTITY,
    type text NOT NULL,
    -- Null for an invitation to an address without an account.
    membership_id uuid REFERENCES memberships ON DELETE CASCADE,
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    booking_id uuid REFERENCES bookings ON DELETE CASCADE,
    request_id uuid REFERENCES appointment_requests ON DELETE CASCADE,
    invitation_id uuid REFERENCES invitations ON DELETE SET NULL,
    -- The time and revision of the appointment when the event occurred.
    starts_at timestamptz,
    ends_at timestamptz,
    revision integer NOT NULL DEFAULT 0,
    previous_start timestamptz,
    read_at timestamptz,
    created_at timestamptz NOT NULL
);

CREATE INDEX ON notifications (membership_id, position);
CREATE INDEX ON notifications (membership_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX ON notifications (request_id) WHERE request_id IS NOT NULL;
CREATE INDEX ON notifications (invitation_id) WHERE invitation_id IS NOT NULL;
CREATE INDEX ON notifications (provider_id, created_at) WHERE type = 'invitationReceived';

-- Two instances that record reminders at once cannot both succeed.
CREATE UNIQUE INDEX ON notifications (coalesce(booking_id, request_id), starts_at)
    WHERE type IN ('bookingReminder', 'requestReminder');

-- The delivery state of each notification's email.
CREATE TABLE outbox (
    notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
    position bigint GENERATED ALWAYS AS IDENTITY,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'sent', 'skipped', 'rejected', 'expired')),
    attempt_count integer NOT NULL DEFAULT 0,
    -- The next attempt while the mail is pending; afterwards, when it left that status.
    due_at timestamptz NOT NULL
);

CREATE INDEX ON outbox (due_at, position) WHERE status = 'pending';

-- The reminder job reads the appointments of the next 24 hours.
CREATE INDEX bookings_reminder_index ON bookings (starts_at) WHERE status = 'confirmed';
CREATE INDEX requests_reminder_index ON appointment_requests (proposed_start) WHERE status = 'accepted';

-- Bookings and requests in one shape, for notifications and the check of a schedule change.
CREATE VIEW notified_appointments AS
SELECT id, id AS booking_id, NULL::uuid AS request_id, provider_id, clinic_id, patient_user_id,
    coalesce(attendee_name, caller_name) AS attendee_name, starts_at, ends_at, revision,
    status = 'confirmed' AS is_scheduled
FROM bookings
UNION ALL
SELECT id, NULL, id, provider_id, clinic_id, patient_user_id,
    attendee_name, proposed_start, proposed_end, revision,
    status = 'accepted'
FROM appointment_requests;

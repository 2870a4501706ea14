CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers,
    -- The clinic under which the booking was made; on a clinic's own calendar, that clinic.
    clinic_id uuid REFERENCES providers,
    -- Null for a booking entered by staff, and after the patient deletes their account.
    patient_user_id uuid REFERENCES users ON DELETE SET NULL,
    source text NOT NULL DEFAULT 'online' CHECK (source IN ('online', 'staff')),
    -- The name that staff entered for a patient without an account.
    caller_name text,
    attendee_name text,
    contact_phone text,
    service_id uuid REFERENCES services ON DELETE SET NULL,
    service_name text,
    price_eur numeric(8, 2),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    note text,
    status text NOT NULL DEFAULT 'confirmed'
        CHECK (status IN ('confirmed', 'cancelledByPatient', 'cancelledByProvider', 'completed')),
    cancellation_note text,
    -- The iCalendar SEQUENCE: rises with each move, cancellation and change of address.
    revision integer NOT NULL DEFAULT 0,
    earlier_slot_alert boolean NOT NULL DEFAULT false,
    -- The start that the last earlier-slot alert offered, and when that alert was sent.
    earlier_slot_start timestamptz,
    earlier_slot_alerted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (starts_at < ends_at),
    CONSTRAINT bookings_no_overlap
        EXCLUDE USING gist (provider_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (status = 'confirmed')
);

CREATE INDEX ON bookings (provider_id, starts_at, id);
CREATE INDEX ON bookings (clinic_id, starts_at, id) WHERE clinic_id IS NOT NULL;
CREATE INDEX ON bookings (patient_user_id, starts_at, id) WHERE patient_user_id IS NOT NULL;
CREATE INDEX ON bookings (service_id) WHERE service_id IS NOT NULL;
CREATE INDEX ON bookings (provider_id, starts_at) WHERE status = 'confirmed' AND earlier_slot_alert;

CREATE TABLE appointment_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers,
    clinic_id uuid REFERENCES providers,
    patient_user_id uuid REFERENCES users ON DELETE SET NULL,
    attendee_name text,
    from_date date NOT NULL,
    to_date date NOT NULL,
    part_of_day text NOT NULL CHECK (part_of_day IN ('any', 'morning', 'afternoon')),
    reason text NOT NULL,
    contact_phone text NOT NULL,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
    proposed_start timestamptz,
    proposed_end timestamptz,
    provider_note text,
    -- The block that the provider added when accepting.
    blocked_date_id uuid REFERENCES blocked_dates ON DELETE SET NULL,
    revision integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (from_date <= to_date),
    CHECK (status <> 'accepted' OR proposed_start IS NOT NULL)
);

CREATE INDEX ON appointment_requests (provider_id, status, proposed_start);
CREATE INDEX ON appointment_requests (provider_id, created_at, id);
CREATE INDEX ON appointment_requests (clinic_id, status, proposed_start) WHERE clinic_id IS NOT NULL;
CREATE INDEX ON appointment_requests (clinic_id, created_at, id) WHERE clinic_id IS NOT NULL;
CREATE INDEX ON appointment_requests (patient_user_id, status) WHERE patient_user_id IS NOT NULL;
CREATE INDEX ON appointment_requests (blocked_date_id) WHERE blocked_date_id IS NOT NULL;
CREATE INDEX ON appointment_requests (created_at) WHERE status = 'pending';

CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key text NOT NULL,
    input_hash bytea NOT NULL,
    -- The booking or request that the first call created.
    appointment_id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

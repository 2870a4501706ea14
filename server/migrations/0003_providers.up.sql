CREATE TABLE providers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Set on imported listings.
    external_id text UNIQUE,
    kind text NOT NULL CHECK (kind IN ('professional', 'clinic')),
    name text NOT NULL,
    title text,
    specialty_ids uuid[] NOT NULL,
    city_id uuid NOT NULL REFERENCES cities,
    address text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    pin_source text NOT NULL DEFAULT 'coordinates'
        CHECK (pin_source IN ('imported', 'device', 'coordinates', 'street', 'streetMap', 'town', 'map')),
    pin_approximate boolean NOT NULL GENERATED ALWAYS AS (pin_source IN ('town', 'map')) STORED,
    phone text NOT NULL,
    languages text[] NOT NULL DEFAULT '{}',
    description text NOT NULL DEFAULT '',
    photo_id uuid,
    licence_number text,
    slot_minutes integer NOT NULL DEFAULT 30 CHECK (slot_minutes IN (15, 20, 30, 60)),
    requests_enabled boolean NOT NULL DEFAULT false,
    bookings_enabled boolean NOT NULL DEFAULT false,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'published', 'hidden')),
    -- Why the profile or its last changes were rejected, or why it is hidden.
    review_reason text,
    review_state text NOT NULL GENERATED ALWAYS AS (
        CASE
            WHEN status <> 'pending' THEN status
            WHEN review_reason IS NULL THEN 'inReview'
            ELSE 'rejected'
        END
    ) STORED,
    -- The clinic that a professional is linked to.
    clinic_id uuid REFERENCES providers,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    CHECK (clinic_id IS NULL OR kind = 'professional')
);

CREATE INDEX ON providers (clinic_id) WHERE clinic_id IS NOT NULL;

CREATE TABLE services (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    position integer NOT NULL DEFAULT 0,
    name text NOT NULL,
    price_eur numeric(8, 2) CHECK (price_eur >= 0),
    duration_min integer NOT NULL CHECK (duration_min > 0)
);

CREATE INDEX ON services (provider_id, position);

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('patient', 'professional', 'clinicManager')),
    provider_id uuid REFERENCES providers ON DELETE CASCADE,
    -- False once revoked.
    active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((role = 'patient') = (provider_id IS NULL)),
    UNIQUE NULLS NOT DISTINCT (user_id, provider_id)
);

CREATE INDEX ON memberships (provider_id);

-- Edits of a published profile that wait for review while the approved values stay in providers.
CREATE TABLE pending_changes (
    provider_id uuid PRIMARY KEY REFERENCES providers ON DELETE CASCADE,
    name text NOT NULL,
    title text,
    specialty_ids uuid[] NOT NULL,
    submitted_at timestamptz NOT NULL
);

CREATE TABLE review_decisions (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    action text NOT NULL CHECK (action IN ('publish', 'reject', 'approveChanges', 'rejectChanges', 'hide')),
    reason text,
    -- The values that the decision was about.
    name text NOT NULL,
    title text,
    specialty_ids uuid[] NOT NULL,
    -- The administrator's name; null when the server hid the profile on its own.
    decided_by text,
    decided_at timestamptz NOT NULL
);

CREATE INDEX ON review_decisions (provider_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    reporter_user_id uuid REFERENCES users ON DELETE SET NULL,
    reason text NOT NULL
        CHECK (reason IN ('wrongDetails', 'closed', 'duplicate', 'notLicensed', 'inappropriate', 'other')),
    details text,
    created_at timestamptz NOT NULL,
    resolved_at timestamptz,
    resolved_by text,
    resolution_note text
);

CREATE INDEX ON reports (provider_id);
CREATE INDEX ON reports (reporter_user_id, created_at);

-- Holds open invitations only: accepting, declining or revoking one deletes its row.
CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN ('link', 'manager', 'ownership')),
    -- The inviting clinic; null for the offer of an imported listing.
    clinic_id uuid REFERENCES providers ON DELETE CASCADE,
    -- The professional to link, or the profile to take over.
    provider_id uuid REFERENCES providers ON DELETE CASCADE,
    email text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((kind = 'manager') = (provider_id IS NULL)),
    CHECK ((kind = 'link') = (email IS NULL)),
    UNIQUE NULLS NOT DISTINCT (kind, clinic_id, provider_id, email)
);

CREATE INDEX ON invitations (email);
CREATE INDEX ON invitations (provider_id);

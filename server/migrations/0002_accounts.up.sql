CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and lower-cased.
    email text NOT NULL UNIQUE,
    password_hash text,
    display_name text NOT NULL,
    language text NOT NULL CHECK (language IN ('sq', 'en')),
    reminders_enabled boolean NOT NULL DEFAULT true,
    last_contact_phone text,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON sessions (user_id);

-- The latest code of each email. Using a code deletes its row.
CREATE TABLE email_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    wrong_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters of code requests and password attempts.
CREATE TABLE attempt_counters (
    -- A keyed hash of the limit's name, the email and, for some limits, the client address.
    key text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

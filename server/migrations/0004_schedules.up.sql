-- Minutes count from midnight in Europe/Belgrade wall time. Ranges are half-open.
CREATE TABLE weekly_hours (
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    -- 0 is Sunday.
    weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    start_minute smallint NOT NULL,
    end_minute smallint NOT NULL,
    CHECK (0 <= start_minute AND start_minute < end_minute AND end_minute <= 1440),
    PRIMARY KEY (provider_id, weekday, start_minute)
);

-- Blocks start_minute to end_minute on each day from from_date through to_date.
CREATE TABLE blocked_dates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    provider_id uuid NOT NULL REFERENCES providers ON DELETE CASCADE,
    from_date date NOT NULL,
    to_date date NOT NULL,
    start_minute smallint NOT NULL DEFAULT 0,
    end_minute smallint NOT NULL DEFAULT 1440,
    reason text,
    CHECK (from_date <= to_date),
    CHECK (0 <= start_minute AND start_minute < end_minute AND end_minute <= 1440)
);

CREATE INDEX ON blocked_dates (provider_id, to_date);

-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE children (
    setting_id          uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                  uuid NOT NULL,
    first_name          text NOT NULL,
    last_name           text NOT NULL,
    dob                 date NOT NULL,
    school_start_date   date CHECK (school_start_date > dob),
    allergies           text NOT NULL,
    medical_notes       text NOT NULL,
    photo_consent       boolean NOT NULL,
    rate_pence_override integer CHECK (rate_pence_override >= 0),
    bookings            jsonb NOT NULL,
    archived            boolean NOT NULL,
    updated_at          timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE own_children (
    setting_id             uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                     uuid NOT NULL,
    first_name             text NOT NULL,
    dob                    date NOT NULL,
    school_start_date      date CHECK (school_start_date > dob),
    is_always_present      boolean NOT NULL,
    bookings               jsonb NOT NULL,
    is_present_in_holidays boolean NOT NULL,
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE guardians (
    setting_id        uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                uuid NOT NULL,
    name              text NOT NULL,
    email             text NOT NULL,
    phone             text NOT NULL,
    relationship      text NOT NULL,
    user_id           uuid REFERENCES users,
    invite_status     text NOT NULL CHECK ((invite_status = 'joined') = (user_id IS NOT NULL)),
    invite_expires_at timestamptz,
    invite_failed_at  timestamptz,
    PRIMARY KEY (setting_id, id)
);
CREATE INDEX guardians_user_index ON guardians (user_id) WHERE user_id IS NOT NULL;

ALTER TABLE memberships ADD CONSTRAINT memberships_guardian_fkey
    FOREIGN KEY (setting_id, guardian_id) REFERENCES guardians ON DELETE CASCADE;

CREATE TABLE guardian_links (
    setting_id        uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                uuid NOT NULL,
    child_id          uuid NOT NULL,
    guardian_id       uuid NOT NULL,
    receives_invoices boolean NOT NULL,
    payment_reference text NOT NULL,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, guardian_id, child_id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    FOREIGN KEY (setting_id, guardian_id) REFERENCES guardians
);

-- An open record occupies the rest of its own date only, so it never blocks a later date.
-- +goose StatementBegin
CREATE FUNCTION get_attendance_period(date date, check_in timestamptz, check_out timestamptz)
RETURNS tstzrange LANGUAGE sql IMMUTABLE AS $$
    SELECT tstzrange(check_in, coalesce(check_out, (date + 1)::timestamp AT TIME ZONE 'Europe/London'))
$$;
-- +goose StatementEnd

CREATE TABLE attendance (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    date           date NOT NULL CHECK (date = (check_in AT TIME ZONE 'Europe/London')::date),
    check_in       timestamptz NOT NULL,
    check_out      timestamptz CHECK (check_out >= check_in),
    late           boolean NOT NULL,
    collected_by   text NOT NULL,
    rate_pence     integer NOT NULL CHECK (rate_pence >= 0),
    late_fee_pence integer NOT NULL CHECK (late_fee_pence >= 0),
    bookings       jsonb NOT NULL,
    recorded_by    uuid NOT NULL,
    invoice_id     uuid CHECK (invoice_id IS NULL OR check_out IS NOT NULL),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    EXCLUDE USING gist (setting_id WITH =, child_id WITH =, get_attendance_period(date, check_in, check_out) WITH &&)
);

-- child_id has no foreign key, because an entry outlives a deleted child.
CREATE TABLE audit_entries (
    setting_id  uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id          uuid NOT NULL,
    action      text NOT NULL,
    child_id    uuid,
    date        date NOT NULL,
    occurred_at timestamptz NOT NULL,
    actor_name  text NOT NULL,
    details     jsonb NOT NULL,
    PRIMARY KEY (setting_id, id)
);

-- +goose Down
DROP TABLE audit_entries, attendance, guardian_links;
DROP FUNCTION get_attendance_period;
ALTER TABLE memberships DROP CONSTRAINT memberships_guardian_fkey;
DROP TABLE guardians, own_children, children;

-- +goose Up

-- One row. Sync cursors carry the epoch, and `wellies rotate-epoch` replaces it after a restore.
CREATE TABLE database_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch        uuid NOT NULL DEFAULT gen_random_uuid(),
    -- The epoch in which the latest restored backup was taken.
    backup_epoch uuid
);
INSERT INTO database_state DEFAULT VALUES;

CREATE TABLE users (
    id            uuid PRIMARY KEY,
    email         text NOT NULL CONSTRAINT users_email_key UNIQUE CHECK (email = lower(email)),
    password_hash text NOT NULL,
    created_at    timestamptz NOT NULL DEFAULT now()
);

-- One row for each sign-in. A token is valid only while its session exists.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE failed_attempts (
    key_hash          text PRIMARY KEY,
    attempt_count     integer NOT NULL,
    window_started_at timestamptz NOT NULL
);

-- The tenant. Every write transaction locks this row first, so revisions commit in order.
CREATE TABLE settings (
    id              uuid PRIMARY KEY,
    revision        bigint NOT NULL,
    -- The revision in the latest restored backup.
    backup_revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE setting_details (
    setting_id          uuid PRIMARY KEY REFERENCES settings ON DELETE CASCADE,
    id                  uuid NOT NULL CHECK (id = setting_id),
    owner_user_id       uuid NOT NULL REFERENCES users CONSTRAINT setting_details_owner_key UNIQUE,
    name                text NOT NULL,
    owner_name          text NOT NULL,
    reg_number          text NOT NULL,
    nation              text NOT NULL,
    default_rate_pence  integer NOT NULL CHECK (default_rate_pence >= 0),
    late_fee_pence      integer NOT NULL CHECK (late_fee_pence >= 0),
    payment_terms_days  integer NOT NULL CHECK (payment_terms_days >= 0),
    capacity            integer NOT NULL CHECK (capacity > 0),
    address             text NOT NULL,
    phone               text NOT NULL,
    bank_account_name   text NOT NULL,
    bank_sort_code      text NOT NULL,
    bank_account_number text NOT NULL,
    merchant_id         text NOT NULL,
    reminders_enabled   boolean NOT NULL,
    ratio_limits        jsonb,
    invoice_counter     integer NOT NULL CHECK (invoice_counter >= 0),
    created_at          timestamptz NOT NULL
);

-- Shared by all memberships, so that a cursor of an earlier membership never matches a later one.
CREATE SEQUENCE access_versions;

CREATE TABLE memberships (
    id             uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role           text NOT NULL CHECK (role IN ('childminder', 'parent')),
    guardian_id    uuid CHECK ((guardian_id IS NOT NULL) = (role = 'parent')),
    display_name   text NOT NULL,
    access_version bigint NOT NULL DEFAULT nextval('access_versions'),
    last_used_at   timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT memberships_user_key UNIQUE (user_id, setting_id),
    UNIQUE (setting_id, guardian_id)
);

-- A device erases its records on membership_revoked, so that answer needs evidence. A missing
-- membership is not evidence: a restored backup also lacks the most recent ones.
CREATE TABLE revoked_memberships (
    id uuid PRIMARY KEY
);

-- +goose StatementBegin
CREATE FUNCTION record_revoked_membership() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO revoked_memberships (id) VALUES (OLD.id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER memberships_after_delete AFTER DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION record_revoked_membership();

-- The latest state of each record as rendered JSON. fields is NULL once the record is deleted, and
-- parent_fields while parents may not see it. The audience columns keep the last parent audience, so
-- that exactly those parents receive the removal. parent_revision is NULL if parents never saw it.
CREATE TABLE changes (
    setting_id      uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    entity          text COLLATE "C" NOT NULL,
    record_id       uuid NOT NULL,
    history_date    date,
    revision        bigint NOT NULL,
    fields          text,
    parent_revision bigint,
    parent_fields   text,
    audience        text CHECK (audience IN ('family', 'billing', 'allParents', 'user')),
    audience_id     uuid,
    PRIMARY KEY (setting_id, entity, record_id)
);
CREATE INDEX changes_revision_index ON changes (setting_id, revision, entity, record_id);
CREATE INDEX changes_parent_revision_index ON changes (setting_id, parent_revision, entity, record_id)
    WHERE parent_revision IS NOT NULL;

CREATE TABLE applied_mutations (
    setting_id  uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    mutation_id uuid NOT NULL,
    PRIMARY KEY (setting_id, mutation_id)
);

-- +goose Down
DROP TABLE applied_mutations, changes, memberships, revoked_memberships, setting_details, settings,
    failed_attempts, sessions, users, database_state;
DROP FUNCTION record_revoked_membership;
DROP SEQUENCE access_versions;

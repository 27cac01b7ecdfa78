-- +goose Up
CREATE TABLE child_profiles (
    setting_id              uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                      uuid NOT NULL,
    child_id                uuid NOT NULL,
    address                 text NOT NULL,
    parental_responsibility text NOT NULL,
    dietary_needs           text NOT NULL,
    gp_name                 text NOT NULL,
    gp_phone                text NOT NULL,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

CREATE TABLE contacts (
    setting_id           uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                   uuid NOT NULL,
    child_id             uuid NOT NULL,
    name                 text NOT NULL,
    relationship         text NOT NULL,
    phone                text NOT NULL,
    is_emergency_contact boolean NOT NULL,
    can_collect          boolean NOT NULL,
    created_at           timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX contacts_child_index ON contacts (setting_id, child_id);

CREATE TABLE accidents (
    setting_id            uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                    uuid NOT NULL,
    child_id              uuid NOT NULL,
    date                  date NOT NULL CHECK (date = (occurred_at AT TIME ZONE 'Europe/London')::date),
    occurred_at           timestamptz NOT NULL,
    kind                  text NOT NULL CHECK (kind IN ('accident', 'existingInjury')),
    location              text NOT NULL,
    description           text NOT NULL,
    injury                text NOT NULL,
    body_areas            jsonb NOT NULL,
    first_aid             text NOT NULL,
    saved_at              timestamptz NOT NULL,
    is_serious            boolean NOT NULL,
    regulator_notified_on date,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

CREATE TABLE medicine_permissions (
    setting_id          uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                  uuid NOT NULL,
    child_id            uuid NOT NULL,
    medicine_name       text NOT NULL,
    reason              text NOT NULL,
    dose                text NOT NULL,
    min_interval_hours  integer NOT NULL CHECK (min_interval_hours >= 0),
    start_date          date NOT NULL,
    end_date            date CHECK (end_date >= start_date),
    instructions        text NOT NULL,
    is_requested_in_app boolean NOT NULL,
    saved_at            timestamptz NOT NULL,
    withdrawn_at        timestamptz,
    withdrawn_by_name   text CHECK ((withdrawn_by_name IS NULL) = (withdrawn_at IS NULL)),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

CREATE TABLE medicine_doses (
    setting_id    uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id            uuid NOT NULL,
    child_id      uuid NOT NULL,
    permission_id uuid NOT NULL,
    date          date NOT NULL CHECK (date = (given_at AT TIME ZONE 'Europe/London')::date),
    given_at      timestamptz NOT NULL,
    medicine_name text NOT NULL,
    dose          text NOT NULL,
    note          text NOT NULL,
    is_early      boolean NOT NULL,
    saved_at      timestamptz NOT NULL,
    flag          text CHECK (flag IN ('permissionWithdrawn', 'permissionMissing')),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id, permission_id) REFERENCES medicine_permissions (setting_id, child_id, id)
);
CREATE INDEX medicine_doses_permission_index ON medicine_doses (setting_id, permission_id);
CREATE INDEX medicine_doses_child_index ON medicine_doses (setting_id, child_id, given_at);

-- Of the three kinds of subject only an accident can be deleted, so accident_id alone needs a foreign key.
CREATE TABLE signatures (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    child_id         uuid NOT NULL,
    date             date NOT NULL CHECK (date = (signed_at AT TIME ZONE 'Europe/London')::date),
    subject_entity   text NOT NULL,
    subject_id       uuid NOT NULL,
    accident_id      uuid GENERATED ALWAYS AS (CASE WHEN subject_entity = 'accident' THEN subject_id END) STORED,
    subject_saved_at timestamptz NOT NULL,
    signer_name      text NOT NULL,
    drawing          text NOT NULL,
    signed_at        timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    FOREIGN KEY (setting_id, child_id, accident_id) REFERENCES accidents (setting_id, child_id, id)
);
CREATE INDEX signatures_subject_index ON signatures (setting_id, subject_id);

CREATE TABLE corrections (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    date           date NOT NULL CHECK (date = (created_at AT TIME ZONE 'Europe/London')::date),
    subject_entity text NOT NULL,
    subject_id     uuid NOT NULL,
    text           text NOT NULL,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX corrections_subject_index ON corrections (setting_id, subject_id);

-- +goose Down
DROP TABLE corrections, signatures, medicine_doses, medicine_permissions, accidents, contacts, child_profiles;

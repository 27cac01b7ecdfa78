-- +goose Up
CREATE TABLE contracts (
    setting_id                  uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                          uuid NOT NULL,
    child_id                    uuid NOT NULL,
    starts_on                   date NOT NULL,
    ends_on                     date CHECK (ends_on >= starts_on),
    rate_pence                  integer NOT NULL CHECK (rate_pence >= 0),
    bookings                    jsonb NOT NULL,
    funding                     jsonb,
    food_pence_per_day          integer NOT NULL CHECK (food_pence_per_day >= 0),
    consumables_pence_per_day   integer NOT NULL CHECK (consumables_pence_per_day >= 0),
    charge_percent              jsonb NOT NULL,
    equal_payments_annual_pence integer CHECK (equal_payments_annual_pence >= 0),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    EXCLUDE USING gist (setting_id WITH =, child_id WITH =, daterange(starts_on, ends_on, '[]') WITH &&)
);

CREATE TABLE council_payments (
    setting_id   uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id           uuid NOT NULL,
    date         date NOT NULL,
    term_start   date NOT NULL,
    amount_pence integer NOT NULL CHECK (amount_pence > 0),
    reference    text NOT NULL,
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE terms (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    name       text NOT NULL,
    start      date NOT NULL,
    "end"      date NOT NULL CHECK ("end" >= start),
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE closures (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    reason     text NOT NULL,
    start      date NOT NULL,
    "end"      date NOT NULL CHECK ("end" >= start),
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE absences (
    setting_id          uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                  uuid NOT NULL,
    child_id            uuid NOT NULL,
    kind                text NOT NULL CHECK (kind IN ('childSick', 'familyHoliday')),
    start               date NOT NULL,
    "end"               date NOT NULL CHECK ("end" >= start),
    note                text NOT NULL,
    reported_by_user_id uuid NOT NULL,
    reported_by_name    text NOT NULL,
    reported_at         timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX absences_child_index ON absences (setting_id, child_id);

CREATE TABLE extra_bookings (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    child_id   uuid NOT NULL,
    date       date NOT NULL,
    start      text NOT NULL,
    "end"      text NOT NULL CHECK ("end" > start),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX extra_bookings_child_index ON extra_bookings (setting_id, child_id);

-- +goose Down
DROP TABLE extra_bookings, absences, closures, terms, council_payments, contracts;

-- +goose Up
CREATE TABLE expenses (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    date             date NOT NULL,
    category         text NOT NULL,
    description      text NOT NULL,
    amount_pence     integer NOT NULL CHECK (amount_pence > 0),
    business_percent integer NOT NULL CHECK (business_percent BETWEEN 0 AND 100),
    photo_id         uuid,
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE other_incomes (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    date             date NOT NULL,
    description      text NOT NULL,
    amount_pence     integer NOT NULL CHECK (amount_pence > 0),
    is_for_childcare boolean NOT NULL,
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE journeys (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    date             date NOT NULL,
    name             text NOT NULL,
    miles_hundredths integer NOT NULL CHECK (miles_hundredths > 0),
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE regular_journeys (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    name             text NOT NULL,
    miles_hundredths integer NOT NULL CHECK (miles_hundredths > 0),
    PRIMARY KEY (setting_id, id)
);

CREATE TABLE tax_year_options (
    setting_id           uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id                   uuid NOT NULL,
    tax_year             integer NOT NULL,
    preferred_method     text NOT NULL CHECK (preferred_method IN ('agreement', 'actualCosts')),
    weekly_hours         integer CHECK (weekly_hours BETWEEN 0 AND 168),
    heating_percent      integer CHECK (heating_percent BETWEEN 0 AND 100),
    housing_percent      integer CHECK (housing_percent BETWEEN 0 AND 100),
    outside_income_pence integer NOT NULL CHECK (outside_income_pence >= 0),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, tax_year)
);

-- +goose Down
DROP TABLE tax_year_options, regular_journeys, journeys, other_incomes, expenses;

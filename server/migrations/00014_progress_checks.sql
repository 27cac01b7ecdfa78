-- +goose Up
CREATE TABLE progress_checks (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    date           date NOT NULL,
    communication  text NOT NULL,
    physical       text NOT NULL,
    personal       text NOT NULL,
    strengths      text NOT NULL,
    support_needed text NOT NULL,
    plan           text NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'shared', 'doneElsewhere')),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

CREATE TABLE renewals (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    name       text NOT NULL,
    due_date   date NOT NULL,
    PRIMARY KEY (setting_id, id)
);

-- +goose Down
DROP TABLE renewals, progress_checks;

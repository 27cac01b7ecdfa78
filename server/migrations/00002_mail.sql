-- +goose Up

-- Mail that is not yet delivered. A row is deleted once it is sent or has failed permanently, so that
-- no single-use code stays readable.
CREATE TABLE mails (
    id              uuid PRIMARY KEY,
    setting_id      uuid REFERENCES settings ON DELETE CASCADE,
    user_id         uuid REFERENCES users ON DELETE CASCADE,
    recipient       text NOT NULL,
    recipient_name  text NOT NULL,
    content         bytea NOT NULL,
    topic           text NOT NULL,
    reference_id    uuid NOT NULL,
    attempt_count   integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    created_at      timestamptz NOT NULL DEFAULT clock_timestamp(),
    CHECK ((setting_id IS NULL) <> (user_id IS NULL))
);
CREATE INDEX mails_due_index ON mails (next_attempt_at);

-- +goose Down
DROP TABLE mails;

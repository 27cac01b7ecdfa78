-- +goose Up
CREATE TABLE password_resets (
    user_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash  text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Deleted settings whose files are still in the bucket, which no transaction can erase.
CREATE TABLE pending_erasures (
    deleted_setting_id uuid PRIMARY KEY
);

-- +goose Down
DROP TABLE pending_erasures, password_resets;

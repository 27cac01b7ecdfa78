-- +goose Up
CREATE TABLE diary_entries (
    setting_id  uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id          uuid NOT NULL,
    child_id    uuid NOT NULL,
    date        date NOT NULL,
    kind        text NOT NULL CHECK (kind IN ('meal', 'bottle', 'nap', 'nappy')),
    occurred_at timestamptz NOT NULL,
    note        text NOT NULL,
    meal_type   text CHECK ((meal_type IS NOT NULL) = (kind = 'meal')),
    portion     text CHECK ((portion IS NOT NULL) = (kind = 'meal')),
    millilitres integer CHECK ((millilitres IS NOT NULL) = (kind = 'bottle')),
    nappy_type  text CHECK ((nappy_type IS NOT NULL) = (kind = 'nappy')),
    ended_at    timestamptz CHECK (ended_at IS NULL OR (kind = 'nap' AND ended_at >= occurred_at)),
    check_times jsonb NOT NULL CHECK (kind = 'nap' OR check_times = '[]'),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX diary_entries_child_index ON diary_entries (setting_id, child_id);

-- +goose Down
DROP TABLE diary_entries;

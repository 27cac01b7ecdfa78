-- +goose Up
CREATE TABLE observations (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    child_id   uuid NOT NULL,
    date       date NOT NULL,
    note       text NOT NULL,
    areas      jsonb NOT NULL,
    next_step  text NOT NULL,
    photo_ids  jsonb NOT NULL CHECK (jsonb_array_length(photo_ids) <= 6),
    status     text NOT NULL CHECK (status IN ('draft', 'shared')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

-- author_user_id has no foreign key, because feedback stays with the setting when its author's account is deleted.
CREATE TABLE comments (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    observation_id uuid NOT NULL,
    author_user_id uuid NOT NULL,
    author_name    text NOT NULL,
    text           text NOT NULL,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id, observation_id) REFERENCES observations (setting_id, child_id, id)
);
CREATE INDEX comments_observation_index ON comments (setting_id, observation_id);

CREATE TABLE acknowledgements (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    observation_id uuid NOT NULL,
    author_user_id uuid NOT NULL,
    author_name    text NOT NULL,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, observation_id, author_user_id),
    FOREIGN KEY (setting_id, child_id, observation_id) REFERENCES observations (setting_id, child_id, id)
);

CREATE TABLE photos (
    setting_id   uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id           uuid NOT NULL,
    child_id     uuid,
    owner_entity text NOT NULL,
    owner_id     uuid NOT NULL,
    width        integer NOT NULL CHECK (width > 0),
    height       integer NOT NULL CHECK (height > 0),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);
CREATE INDEX photos_owner_index ON photos (setting_id, owner_id);
CREATE INDEX photos_child_index ON photos (setting_id, child_id);

-- The deleted photos whose files may still be in the bucket.
CREATE TABLE photo_deletions (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    photo_id   uuid NOT NULL,
    PRIMARY KEY (setting_id, photo_id)
);

-- +goose Down
DROP TABLE photo_deletions, photos, acknowledgements, comments, observations;

-- +goose Up

-- sender_user_id has no foreign key, because a message outlives its sender's account.
CREATE TABLE messages (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    sender_user_id uuid NOT NULL,
    sender_name    text NOT NULL,
    text           text NOT NULL,
    photo_id       uuid,
    sent_at        timestamptz NOT NULL,
    sequence       bigint NOT NULL CHECK (sequence > 0),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, child_id, sequence),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    CHECK (text <> '' OR photo_id IS NOT NULL)
);

-- Each of a user's devices may create a mark for the same thread. The highest sequence counts.
CREATE TABLE read_marks (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id         uuid NOT NULL,
    child_id   uuid NOT NULL,
    user_id    uuid NOT NULL,
    sequence   bigint NOT NULL CHECK (sequence >= 0),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

-- One row for each recipient of a message, until they read it or are mailed about it.
CREATE TABLE unread_reminders (
    setting_id uuid NOT NULL,
    user_id    uuid NOT NULL,
    child_id   uuid NOT NULL,
    sequence   bigint NOT NULL,
    due_at     timestamptz NOT NULL,
    PRIMARY KEY (setting_id, user_id, child_id, sequence),
    FOREIGN KEY (user_id, setting_id) REFERENCES memberships (user_id, setting_id) ON DELETE CASCADE,
    FOREIGN KEY (setting_id, child_id, sequence) REFERENCES messages (setting_id, child_id, sequence) ON DELETE CASCADE
);

-- +goose Down
DROP TABLE unread_reminders, read_marks, messages;

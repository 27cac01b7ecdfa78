-- +goose Up
ALTER TABLE contracts ADD COLUMN keeps_attending boolean;

-- +goose Down
ALTER TABLE contracts DROP COLUMN keeps_attending;

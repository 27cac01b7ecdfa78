-- +goose Up
ALTER TABLE invoices ADD COLUMN entries jsonb, ADD COLUMN calendar jsonb, ADD COLUMN sent_revision bigint;

CREATE TABLE refunds (
    setting_id   uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id           uuid NOT NULL,
    invoice_id   uuid NOT NULL,
    child_id     uuid NOT NULL,
    date         date NOT NULL,
    amount_pence integer NOT NULL CHECK (amount_pence > 0),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, invoice_id),
    FOREIGN KEY (setting_id, invoice_id) REFERENCES invoices
);

-- +goose Down
DROP TABLE refunds;
ALTER TABLE invoices DROP COLUMN entries, DROP COLUMN calendar, DROP COLUMN sent_revision;

-- +goose Up
CREATE TABLE payments (
    setting_id       uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id               uuid NOT NULL,
    invoice_id       uuid NOT NULL,
    child_id         uuid NOT NULL,
    sequence         integer NOT NULL,
    date             date NOT NULL,
    amount_pence     integer NOT NULL CHECK (amount_pence > 0),
    method           text NOT NULL,
    reference        text NOT NULL,
    statement_row_id uuid,
    reversed_at      timestamptz CHECK (reversed_at IS NULL OR method <> 'card'),
    refund_due_pence integer NOT NULL CHECK (refund_due_pence BETWEEN 0 AND amount_pence),
    refunded_on      date CHECK (refunded_on IS NULL OR (refund_due_pence > 0 AND reversed_at IS NULL)),
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, invoice_id, sequence),
    FOREIGN KEY (setting_id, invoice_id) REFERENCES invoices,
    FOREIGN KEY (setting_id, child_id) REFERENCES children
);

CREATE TABLE checkouts (
    setting_id   uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id           uuid NOT NULL,
    invoice_id   uuid NOT NULL,
    merchant_id  text NOT NULL,
    amount_pence integer NOT NULL CHECK (amount_pence > 0),
    status       text NOT NULL CHECK (status IN ('open', 'paid', 'failed', 'cancelled', 'expired')),
    -- Both are empty until the provider has answered.
    provider_id  text NOT NULL,
    url          text NOT NULL,
    expires_at   timestamptz NOT NULL,
    -- True once no money can arrive. A checkout that this server expired stays payable until the provider agrees.
    is_settled   boolean NOT NULL CHECK (NOT (is_settled AND status = 'open')),
    PRIMARY KEY (setting_id, id),
    FOREIGN KEY (setting_id, invoice_id) REFERENCES invoices
);
CREATE UNIQUE INDEX checkouts_open_key ON checkouts (setting_id, invoice_id) WHERE status = 'open';
CREATE INDEX checkouts_unsettled_index ON checkouts (expires_at) WHERE NOT is_settled;

-- +goose Down
DROP TABLE checkouts, payments;

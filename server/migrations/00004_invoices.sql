-- +goose Up
CREATE TABLE invoices (
    setting_id     uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    id             uuid NOT NULL,
    child_id       uuid NOT NULL,
    number         text NOT NULL,
    status         text NOT NULL CHECK (status IN ('draft', 'sent', 'paid', 'void')),
    period_start   date NOT NULL,
    period_end     date NOT NULL CHECK (period_end >= period_start),
    lines          jsonb NOT NULL,
    total_pence    integer NOT NULL CHECK (total_pence >= 0),
    child_name     text,
    provider       jsonb,
    sent_at        timestamptz,
    due_date       date,
    paid_pence     integer NOT NULL CHECK (paid_pence >= 0),
    paid_at        timestamptz,
    payment_method text,
    events         jsonb NOT NULL,
    PRIMARY KEY (setting_id, id),
    UNIQUE (setting_id, number),
    FOREIGN KEY (setting_id, child_id) REFERENCES children,
    CONSTRAINT invoices_sent_at_check CHECK (status = 'void' OR (status = 'draft') = (sent_at IS NULL)),
    CONSTRAINT invoices_snapshot_check CHECK (sent_at IS NULL OR num_nulls(child_name, provider, due_date) = 0)
);
CREATE INDEX invoices_child_index ON invoices (setting_id, child_id);
CREATE INDEX invoices_due_index ON invoices (due_date) WHERE status = 'sent';

-- One row for each resend request, so that a retry sends no second mail.
CREATE TABLE invoice_resends (
    setting_id uuid NOT NULL REFERENCES settings ON DELETE CASCADE,
    invoice_id uuid NOT NULL,
    request_id uuid NOT NULL,
    PRIMARY KEY (setting_id, invoice_id, request_id),
    FOREIGN KEY (setting_id, invoice_id) REFERENCES invoices ON DELETE CASCADE
);

ALTER TABLE attendance ADD CONSTRAINT attendance_invoice_fkey FOREIGN KEY (setting_id, invoice_id) REFERENCES invoices;
CREATE INDEX attendance_invoice_index ON attendance (setting_id, invoice_id) WHERE invoice_id IS NOT NULL;

-- +goose Down
DROP INDEX attendance_invoice_index;
ALTER TABLE attendance DROP CONSTRAINT attendance_invoice_fkey;
DROP TABLE invoice_resends, invoices;

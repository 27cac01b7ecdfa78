-- +goose Up

-- A guardian's latest code. It expires at guardians.invite_expires_at. The row outlives its redemption,
-- so that a retry by the same account succeeds.
CREATE TABLE invitations (
    setting_id  uuid NOT NULL,
    guardian_id uuid NOT NULL,
    code_hash   text NOT NULL UNIQUE,
    -- The reference_id of this code's mail, so that the failure of an earlier mail is ignored.
    mail_reference_id uuid NOT NULL,
    PRIMARY KEY (setting_id, guardian_id),
    FOREIGN KEY (setting_id, guardian_id) REFERENCES guardians ON DELETE CASCADE
);

-- +goose Down
DROP TABLE invitations;

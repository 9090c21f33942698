-- +goose Up
-- Mail that has not been sent yet. A row is written in the transaction that causes the mail, and
-- deleted once the SMTP server has accepted it.
CREATE TABLE outbox_messages (
  id uuid PRIMARY KEY,
  -- Encrypted, because a message can hold an invite code or a reset code.
  encrypted_content bytea NOT NULL,
  enqueued_at timestamptz
);

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON feedback (user_id);

-- For the filters of the audit log.
CREATE INDEX ON audit_entries (business_id, ref_type, occurred_at, id);
CREATE INDEX ON audit_entries (created_by, occurred_at, id);

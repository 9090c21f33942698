-- +goose Up
CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- A lower-case e-mail address or a normalized phone number.
  login_identifier text NOT NULL UNIQUE,
  name text NOT NULL,
  password_hash text NOT NULL,
  recovery_email text,
  created_at timestamptz NOT NULL,
  -- A deleted user is anonymized and kept, because ledger rows refer to their memberships.
  anonymized_at timestamptz
);

-- A token is valid only while its session row exists.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- When the session's newest token expires.
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  currency text NOT NULL CHECK (length(currency) = 3),
  currency_decimal_count integer NOT NULL CHECK (currency_decimal_count IN (0, 2)),
  created_at timestamptz NOT NULL
);

CREATE TABLE stores (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  timezone text NOT NULL,
  order_prefix text NOT NULL,
  allow_negative_stock boolean NOT NULL,
  active boolean NOT NULL,
  receipt_header text NOT NULL,
  receipt_footer text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, order_prefix)
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'clerk')),
  -- An owner has every store and permission, whatever these two columns hold.
  store_ids uuid[] NOT NULL,
  permissions text[] NOT NULL,
  active boolean NOT NULL,
  last_synced_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (business_id, user_id)
);
CREATE UNIQUE INDEX members_active_user_key ON members (user_id) WHERE active;

-- An invite is deleted when it is accepted or revoked.
CREATE TABLE invites (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  login_identifier text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'clerk')),
  store_ids uuid[] NOT NULL,
  permissions text[] NOT NULL,
  code_hash bytea NOT NULL UNIQUE,
  failed_attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members ON DELETE CASCADE,
  UNIQUE (business_id, login_identifier)
);
CREATE INDEX ON invites (login_identifier);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

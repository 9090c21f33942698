-- +goose Up
CREATE TABLE customers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  phone text,
  search_text text NOT NULL,
  tier text NOT NULL CHECK (tier IN ('retail', 'wholesale')),
  note text NOT NULL,
  credit_limit numeric(16,2) CHECK (credit_limit >= 0),
  -- balance = opening_balance - opening_balance_paid + what is owed on open orders.
  balance numeric(16,2) NOT NULL DEFAULT 0 CHECK (balance >= 0),
  opening_balance numeric(16,2) NOT NULL,
  opening_balance_paid numeric(16,2) NOT NULL CHECK (opening_balance_paid BETWEEN 0 AND opening_balance),
  opening_balance_at timestamptz,
  created_at timestamptz NOT NULL,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX ON customers (business_id, search_text, id);
CREATE INDEX ON customers (business_id, balance, id);
CREATE INDEX ON customers (business_id, change_xid, id);
CREATE TRIGGER set_change_xid BEFORE UPDATE ON customers
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();

-- +goose Up
CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  amount numeric(16,2) NOT NULL CHECK (amount > 0),
  category text NOT NULL,
  date date NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'other')),
  note text NOT NULL,
  -- The time of the expense's cash entry.
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members,
  -- A deleted expense keeps its row, so that repeats of its create and delete requests succeed.
  deleted_at timestamptz
);
CREATE INDEX ON expenses (store_id, date, id) WHERE deleted_at IS NULL;

CREATE TABLE day_closes (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  expected_cash numeric(16,2) NOT NULL,
  counted_cash numeric(16,2) NOT NULL CHECK (counted_cash >= 0),
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX ON day_closes (store_id, created_at, id);

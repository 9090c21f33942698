-- +goose Up
CREATE TABLE stocktakes (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  number text NOT NULL,
  -- NULL when the stocktake covers every category.
  category text,
  status text NOT NULL CHECK (status IN ('counting', 'posted', 'cancelled')),
  -- Totals of the lines, stored so that a list of stocktakes reads no lines.
  variant_count integer NOT NULL,
  counted_count integer NOT NULL,
  difference_count integer,
  started_at timestamptz NOT NULL,
  started_by uuid NOT NULL REFERENCES members,
  closed_at timestamptz,
  closed_by uuid REFERENCES members
);
CREATE INDEX ON stocktakes (store_id, started_at, id);

-- Lines change only while their stocktake is locked, so its change numbers commit in order.
CREATE SEQUENCE stocktake_change_numbers;

CREATE TABLE stocktake_lines (
  stocktake_id uuid NOT NULL REFERENCES stocktakes ON DELETE CASCADE,
  -- A line alone is no history: it does not keep a variant that never moved from being deleted.
  variant_id uuid NOT NULL REFERENCES variants ON DELETE CASCADE,
  product_id uuid NOT NULL,
  line_index integer NOT NULL,
  -- The stocktake's store while it is open, and NULL afterwards.
  open_store_id uuid,
  counted integer CHECK (counted >= 0),
  -- Also set by clearing a count, so that an earlier count that arrives late does not restore it.
  counted_at timestamptz,
  change_number bigint,
  -- Both are NULL until the stocktake is posted.
  expected integer,
  unit_cost numeric(12,2),
  PRIMARY KEY (stocktake_id, variant_id),
  CONSTRAINT stocktake_lines_open_key UNIQUE (variant_id, open_store_id)
);
CREATE INDEX ON stocktake_lines (stocktake_id, line_index);
CREATE INDEX ON stocktake_lines (stocktake_id, change_number) WHERE change_number IS NOT NULL;

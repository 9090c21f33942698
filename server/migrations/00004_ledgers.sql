-- +goose Up
CREATE TABLE idempotency_keys (
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  client_uuid uuid NOT NULL,
  operation text NOT NULL,
  resource_id uuid NOT NULL,
  PRIMARY KEY (business_id, client_uuid)
);

-- scope_id is the store or the business within which documents are numbered.
CREATE TABLE document_counters (
  scope_id uuid NOT NULL,
  document_type text NOT NULL,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  last_number bigint NOT NULL,
  PRIMARY KEY (scope_id, document_type)
) WITH (fillfactor = 50);

CREATE TABLE stock_levels (
  variant_id uuid NOT NULL REFERENCES variants ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  product_id uuid NOT NULL,
  qty integer NOT NULL,
  -- The time of the latest posted count, which already reflects every earlier sale.
  counted_at timestamptz,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (variant_id, store_id)
);
CREATE INDEX ON stock_levels (store_id, change_xid, variant_id);
CREATE INDEX ON stock_levels (store_id) WHERE qty < 0;

-- In all ledgers, IDs are UUIDv7, so (occurred_at, id) orders rows by time and then by insertion.
CREATE TABLE stock_moves (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  product_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  delta integer NOT NULL CHECK (delta <> 0),
  reason text NOT NULL CHECK (reason IN ('sale', 'return', 'purchase', 'transfer_out',
    'transfer_in', 'stocktake', 'void', 'opening_stock', 'adjustment', 'supplier_return')),
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  note text NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members,
  FOREIGN KEY (product_id, variant_id) REFERENCES variants (product_id, id)
);
CREATE INDEX ON stock_moves (product_id, store_id, occurred_at, id);
CREATE INDEX ON stock_moves (store_id, occurred_at, id);
CREATE INDEX ON stock_moves (ref_id) WHERE ref_type = 'adjustment';

-- The sum of a store's cash_entries for each method.
CREATE TABLE cash_balances (
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  method text NOT NULL,
  balance numeric(16,2) NOT NULL,
  PRIMARY KEY (store_id, method)
) WITH (fillfactor = 50);

CREATE TABLE cash_entries (
  id uuid PRIMARY KEY,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  amount numeric(16,2) NOT NULL CHECK (amount <> 0),
  kind text NOT NULL CHECK (kind IN ('sale_payment', 'debt_payment', 'refund', 'expense',
    'cash_in', 'cash_out', 'supplier_payment', 'cash_variance')),
  method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'other')),
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  note text NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX ON cash_entries (store_id, occurred_at, id) INCLUDE (kind, method, amount);
CREATE UNIQUE INDEX ON cash_entries (ref_id) WHERE kind = 'expense';

CREATE TABLE customer_entries (
  id uuid PRIMARY KEY,
  customer_id uuid NOT NULL REFERENCES customers ON DELETE CASCADE,
  -- Positive raises the customer's debt.
  amount numeric(16,2) NOT NULL,
  kind text NOT NULL CHECK (kind IN ('opening_balance', 'order', 'payment', 'refund', 'return',
    'void', 'write_off')),
  -- Set for a payment or a refund.
  method text,
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX ON customer_entries (customer_id, occurred_at, id) INCLUDE (amount);

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  -- NULL for a change to the whole business.
  store_id uuid,
  action text NOT NULL,
  ref_type text NOT NULL,
  ref_id uuid NOT NULL,
  details jsonb NOT NULL,
  -- Apart from details, so that it can be withheld from a member without view_cost.
  cost_details jsonb,
  occurred_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX ON audit_entries (business_id, occurred_at, id);

-- +goose Up
CREATE TABLE suppliers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  name text NOT NULL,
  phone text,
  note text NOT NULL,
  search_text text NOT NULL,
  opening_balance numeric(16,2) NOT NULL CHECK (opening_balance >= 0),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON suppliers (business_id, search_text, id);

-- Stock on order is qty_ordered - qty_received of the orders that are 'ordered' or 'partial'.
CREATE TABLE purchase_orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  number text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'ordered', 'partial', 'received', 'cancelled')),
  note text NOT NULL,
  ordered_at timestamptz,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members,
  UNIQUE (business_id, number)
);
CREATE INDEX ON purchase_orders (business_id, created_at, id);
CREATE INDEX ON purchase_orders (store_id, created_at, id);
CREATE INDEX ON purchase_orders (store_id, status, created_at, id);
CREATE INDEX ON purchase_orders (supplier_id, created_at, id);

-- The client chooses a line's ID, so it is unique only within its order.
CREATE TABLE purchase_lines (
  po_id uuid NOT NULL REFERENCES purchase_orders ON DELETE CASCADE,
  id uuid NOT NULL,
  line_index integer NOT NULL,
  product_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  qty_ordered integer NOT NULL CHECK (qty_ordered > 0),
  qty_received integer NOT NULL CHECK (qty_received BETWEEN 0 AND qty_ordered),
  qty_returned integer NOT NULL CHECK (qty_returned BETWEEN 0 AND qty_received),
  unit_cost numeric(12,2) NOT NULL CHECK (unit_cost >= 0),
  PRIMARY KEY (po_id, id),
  FOREIGN KEY (product_id, variant_id) REFERENCES variants (product_id, id)
);
CREATE INDEX ON purchase_lines (product_id, variant_id);

-- A supplier's balance is not stored: it is opening_balance plus the sum of these amounts.
CREATE TABLE supplier_entries (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('receipt', 'return', 'payment')),
  -- Positive raises the debt to the supplier.
  amount numeric(16,2) NOT NULL,
  unit_count bigint NOT NULL,
  po_id uuid REFERENCES purchase_orders ON DELETE CASCADE CHECK ((po_id IS NULL) = (kind = 'payment')),
  method text CHECK ((method IS NOT NULL) = (kind = 'payment')),
  note text NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members
);
CREATE INDEX ON supplier_entries (supplier_id, occurred_at, id) INCLUDE (amount);
CREATE INDEX ON supplier_entries (po_id);

-- Restock suggestions read only the variants that have a reorder point.
CREATE INDEX variants_reorder_idx ON variants (business_id, product_id)
  WHERE reorder_point > 0 AND NOT archived;

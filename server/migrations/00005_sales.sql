-- +goose Up
-- subtotal, discount, total, paid and unit_count are net of the order's returns.
CREATE TABLE sales_orders (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  store_id uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  number text NOT NULL,
  client_uuid uuid NOT NULL,
  -- Deferred, so that deleting a business may cascade to customers before stores.
  customer_id uuid REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  tier text NOT NULL CHECK (tier IN ('retail', 'wholesale')),
  subtotal numeric(16,2) NOT NULL,
  discount numeric(16,2) NOT NULL CHECK (discount BETWEEN 0 AND subtotal),
  total numeric(16,2) NOT NULL CHECK (total = subtotal - discount),
  -- The sum of the order's payment_allocations, which is 0 once it is voided.
  paid numeric(16,2) NOT NULL CHECK (paid BETWEEN 0 AND total),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN voided_at IS NOT NULL THEN 'voided' WHEN paid >= total THEN 'paid' ELSE 'open' END) STORED,
  unit_count bigint NOT NULL,
  note text NOT NULL,
  -- The customer's balance just before and just after the sale was stored.
  previous_balance numeric(16,2),
  new_balance numeric(16,2),
  clerk_id uuid NOT NULL,
  sold_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  voided_by uuid,
  void_reason text NOT NULL DEFAULT '',
  -- [{method, amount}]: what the void handed back.
  void_refunds jsonb,
  UNIQUE (store_id, number),
  UNIQUE (business_id, client_uuid)
);
CREATE INDEX ON sales_orders (store_id, sold_at, id);
CREATE INDEX ON sales_orders (business_id, sold_at, id);
CREATE INDEX ON sales_orders (store_id, status, sold_at, id) WHERE status <> 'paid';
CREATE INDEX ON sales_orders (clerk_id, sold_at, id);
CREATE INDEX ON sales_orders (customer_id, sold_at, id) WHERE customer_id IS NOT NULL;
CREATE INDEX ON sales_orders (customer_id, sold_at, id) WHERE status = 'open';

-- A line repeats what reports need from its order, so that they join nothing. A return line has
-- negative qty, discount and amount. The line's stock move holds the foreign key to the variant.
CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES sales_orders ON DELETE CASCADE,
  id uuid NOT NULL,
  line_index integer NOT NULL,
  store_id uuid NOT NULL,
  product_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty <> 0 AND (qty < 0) = (returned_line_id IS NOT NULL)),
  unit_price numeric(12,2) NOT NULL,
  tier_price numeric(12,2) NOT NULL,
  unit_cost numeric(12,2) NOT NULL,
  -- The line's share of the order's discount.
  discount numeric(16,2) NOT NULL,
  amount numeric(16,2) NOT NULL CHECK (amount = qty * unit_price - discount),
  returned_line_id uuid,
  return_id uuid,
  voided boolean NOT NULL DEFAULT false,
  -- The order's sold_at, or the time of the return.
  occurred_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  PRIMARY KEY (order_id, id)
);
CREATE INDEX ON order_lines (store_id, occurred_at) INCLUDE (product_id, qty, amount, unit_cost) WHERE NOT voided;
CREATE INDEX ON order_lines (product_id, occurred_at);

CREATE TABLE order_returns (
  order_id uuid NOT NULL REFERENCES sales_orders ON DELETE CASCADE,
  id uuid NOT NULL,
  amount numeric(16,2) NOT NULL CHECK (amount >= 0),
  other_debt_reduction numeric(16,2) NOT NULL,
  exchange_credit numeric(16,2) NOT NULL,
  exchange_order_id uuid,
  refund_amount numeric(16,2) NOT NULL CHECK (refund_amount BETWEEN 0 AND amount),
  refund_method text NOT NULL,
  occurred_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  PRIMARY KEY (order_id, id)
);

-- A sale payment is taken for order_id, and a debt payment for the customer's oldest debts. A
-- write-off settles debts as a debt payment does, but moves no money: it has no store or method.
CREATE TABLE payments (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('sale', 'debt', 'write_off')),
  store_id uuid CHECK ((store_id IS NULL) = (kind = 'write_off')),
  method text CHECK ((method IS NULL) = (kind = 'write_off')),
  order_id uuid CHECK ((order_id IS NOT NULL) = (kind = 'sale')),
  customer_id uuid,
  amount numeric(16,2) NOT NULL CHECK (amount > 0),
  note text NOT NULL DEFAULT '',
  -- The customer's balance just after a debt payment or write-off was stored.
  new_balance numeric(16,2),
  -- Set when an order that the payment settled has a return or a void. It can then not be voided.
  is_final boolean NOT NULL DEFAULT false,
  paid_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL,
  voided_at timestamptz,
  void_reason text NOT NULL DEFAULT ''
);
CREATE INDEX ON payments (customer_id, paid_at, id) WHERE customer_id IS NOT NULL;

-- Which debt a payment settles: an order, or the opening balance when order_id is NULL.
-- Rows are only appended; a negative amount takes money off that debt again.
CREATE TABLE payment_allocations (
  payment_id uuid NOT NULL REFERENCES payments ON DELETE CASCADE,
  id uuid NOT NULL,
  order_id uuid,
  amount numeric(16,2) NOT NULL CHECK (amount <> 0),
  PRIMARY KEY (payment_id, id)
);
CREATE INDEX ON payment_allocations (order_id);

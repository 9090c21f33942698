-- +goose Up
-- Stock in transit is the qty of the lines of the transfers that are 'sent'.
CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  number text NOT NULL,
  from_store uuid NOT NULL REFERENCES stores ON DELETE CASCADE,
  to_store uuid NOT NULL REFERENCES stores ON DELETE CASCADE CHECK (to_store <> from_store),
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'received', 'cancelled')),
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  created_by uuid NOT NULL REFERENCES members,
  sent_at timestamptz,
  sent_by uuid REFERENCES members,
  received_at timestamptz,
  received_by uuid REFERENCES members,
  UNIQUE (business_id, number)
);
CREATE INDEX ON transfers (business_id, created_at, id);
CREATE INDEX ON transfers (business_id, status, created_at, id);
CREATE INDEX ON transfers (to_store) WHERE status = 'sent';

-- The client chooses a line's ID, so it is unique only within its transfer.
CREATE TABLE transfer_lines (
  transfer_id uuid NOT NULL REFERENCES transfers ON DELETE CASCADE,
  id uuid NOT NULL,
  line_index integer NOT NULL,
  product_id uuid NOT NULL,
  variant_id uuid NOT NULL,
  qty integer NOT NULL CHECK (qty > 0),
  -- NULL until the transfer is received. The shortage is qty - qty_received.
  qty_received integer CHECK (qty_received BETWEEN 0 AND qty),
  PRIMARY KEY (transfer_id, id),
  FOREIGN KEY (product_id, variant_id) REFERENCES variants (product_id, id)
);
CREATE INDEX ON transfer_lines (product_id, variant_id);

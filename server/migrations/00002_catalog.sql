-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Device sync selects rows by change_xid, the ID of the transaction that last wrote them.
-- +goose StatementBegin
CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END
$$;
-- +goose StatementEnd

-- Tells devices which synced rows no longer exist.
CREATE TABLE deleted_rows (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  table_name text NOT NULL,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
);
CREATE INDEX ON deleted_rows (business_id, change_xid);

CREATE TABLE products (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  code text NOT NULL,
  -- text.FoldCase(code), which makes codes unique without regard to case.
  code_key text NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  search_text text NOT NULL,
  colors text[] NOT NULL,
  sizes text[] NOT NULL,
  photo_paths text[] NOT NULL,
  cost numeric(12,2) NOT NULL CHECK (cost >= 0),
  retail_price numeric(12,2) NOT NULL CHECK (retail_price >= 0),
  wholesale_price numeric(12,2) NOT NULL CHECK (wholesale_price >= 0),
  archived boolean NOT NULL,
  created_at timestamptz NOT NULL,
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  CONSTRAINT products_code_key UNIQUE (business_id, code_key)
);
CREATE INDEX ON products (business_id, created_at, id);
CREATE INDEX ON products (business_id, change_xid, id);
CREATE INDEX ON products USING gin (search_text gin_trgm_ops);
CREATE TRIGGER set_change_xid BEFORE UPDATE ON products
  FOR EACH ROW EXECUTE FUNCTION set_change_xid();

-- A product without colours or sizes has variants with '' in that column. A change to a variant
-- must also update its product's row, because devices sync variants with their product.
CREATE TABLE variants (
  id uuid PRIMARY KEY,
  business_id uuid NOT NULL,
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  color text NOT NULL,
  size text NOT NULL,
  barcode text,
  reorder_point integer NOT NULL CHECK (reorder_point >= 0),
  archived boolean NOT NULL,
  UNIQUE (product_id, id),
  -- Deferrable, so that one statement can swap two barcodes. Under UNIQUE, writing a barcode would
  -- lock the row against foreign key checks, and so could deadlock with a sale.
  CONSTRAINT variants_barcode_key EXCLUDE (business_id WITH =, barcode WITH =) DEFERRABLE
);

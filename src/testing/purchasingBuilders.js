import { createTestId, STORE_ID } from './builders';

const CREATED_AT = '2027-01-15T10:00:00Z';

const buildFirstVariantLine = ({ id, code, name, variants: [variant] }) => ({
  id: createTestId(),
  product_id: id,
  product_code: code,
  product_name: name,
  variant_id: variant.id,
  color: variant.color,
  size: variant.size,
});

export const buildSupplier = overrides => ({
  id: createTestId(),
  name: 'Harbour Knits',
  note: '',
  opening_balance: '0.00',
  balance: '0.00',
  created_at: CREATED_AT,
  ...overrides,
});

/** Builds an order of 10 units of the first variant of `product` at 30.00, of which 6 have arrived. */
export const buildPartialPurchase = product => ({
  id: createTestId(),
  number: 'PO-1',
  store_id: STORE_ID,
  supplier_id: createTestId(),
  supplier_name: 'Harbour Knits',
  status: 'partial',
  note: '',
  created_at: CREATED_AT,
  created_by_name: 'Ana Rivera',
  qty_ordered: 10,
  qty_received: 6,
  qty_returned: 0,
  total: '300.00',
  returned_amount: '0.00',
  entries: [],
  lines: [
    {
      ...buildFirstVariantLine(product),
      qty_ordered: 10,
      qty_received: 6,
      qty_returned: 0,
      unit_cost: '30.00',
    },
  ],
});

/** Builds a draft of 5 units of the first variant of `product`, to a store without access. */
export const buildTransfer = (product, overrides) => ({
  id: createTestId(),
  number: 'T-001',
  from_store: STORE_ID,
  from_store_name: 'Stall A',
  to_store: createTestId(),
  to_store_name: 'High Street',
  status: 'draft',
  note: '',
  created_at: CREATED_AT,
  created_by_name: 'Ana Rivera',
  qty: 5,
  shortage: 0,
  lines: [{ ...buildFirstVariantLine(product), qty: 5, shortage: 0 }],
  ...overrides,
});

import { buildMember, createTestId, STORE_ID } from './builders';

export function buildOrderLine(product, variant, overrides) {
  return {
    id: createTestId(),
    product_id: product.id,
    product_code: product.code,
    product_name: product.name,
    variant_id: variant.id,
    color: variant.color,
    size: variant.size,
    qty: 4,
    returned_qty: 0,
    unit_price: '50.00',
    ...overrides,
  };
}

/** Builds today's order of 4 × 50.00 of the product's first variant, of which 120.00 is paid. */
export function buildOrder(product, overrides) {
  const soldAt = new Date().toISOString();
  const payment = {
    id: createTestId(),
    kind: 'sale',
    method: 'cash',
    amount: '120.00',
    paid_at: soldAt,
  };
  return {
    id: createTestId(),
    number: 'A-7',
    client_uuid: createTestId(),
    store_id: STORE_ID,
    customer_id: createTestId(),
    customer_name: 'Maya Boutique',
    clerk_id: buildMember().id,
    clerk_name: 'Ana Rivera',
    tier: 'wholesale',
    status: 'open',
    note: '',
    subtotal: '200.00',
    discount: '0.00',
    total: '200.00',
    paid: '120.00',
    amount_owed: '80.00',
    unit_count: 4,
    previous_balance: '1000.00',
    new_balance: '1080.00',
    customer_balance: '1080.00',
    sold_at: soldAt,
    sold_date: soldAt.slice(0, 10),
    lines: [buildOrderLine(product, product.variants[0])],
    payments: [payment],
    returns: [],
    ...overrides,
  };
}

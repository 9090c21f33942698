import { PERMISSIONS } from '../constants/domain';

let idCount = 0;

/** Returns a UUID that sorts after every earlier one, as the server's UUIDv7 do. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-7000-8000-${String(idCount).padStart(12, '0')}`;
}

const BUSINESS_ID = createTestId();
export const STORE_ID = createTestId();
const USER_ID = createTestId();
const MEMBER_ID = createTestId();

export const buildUser = overrides => ({
  id: USER_ID,
  name: 'Ana Rivera',
  login_identifier: 'ana@example.com',
  ...overrides,
});

export const buildBusiness = overrides => ({
  id: BUSINESS_ID,
  name: 'Juniper Apparel',
  currency: 'USD',
  currency_decimal_count: 2,
  ...overrides,
});

export const buildStore = overrides => ({
  id: STORE_ID,
  name: 'Stall A',
  currency: 'USD',
  currency_decimal_count: 2,
  timezone: 'UTC',
  utc_offset: '+00:00',
  allow_negative_stock: false,
  active: true,
  receipt_header: '',
  receipt_footer: '',
  order_prefix: 'A',
  ...overrides,
});

export const buildMember = overrides => ({
  id: MEMBER_ID,
  business_id: BUSINESS_ID,
  user_id: USER_ID,
  role: 'owner',
  store_ids: [STORE_ID],
  permissions: PERMISSIONS,
  active: true,
  ...overrides,
});

/** Builds a product with one variant for each colour and size, in that order. */
export function buildProduct({ colors = ['Sage', 'Oat'], sizes = ['S', 'M'], ...overrides } = {}) {
  const orBlank = values => (values.length > 0 ? values : ['']);
  return {
    id: createTestId(),
    code: 'HD-204',
    name: 'Fleece Hoodie',
    category: 'Tops',
    retail_price: '80.00',
    wholesale_price: '50.00',
    photo_paths: [],
    thumbnail_paths: [],
    archived: false,
    created_at: '2027-01-01T00:00:00Z',
    colors,
    sizes,
    variants: orBlank(colors).flatMap(color =>
      orBlank(sizes).map(size => ({
        id: createTestId(),
        color,
        size,
        reorder_point: 0,
        archived: false,
      })),
    ),
    ...overrides,
  };
}

/** Gives every variant of `product` the same `qty`. */
export const buildStockLevels = (product, qty) =>
  product.variants.map(variant => ({ variant_id: variant.id, product_id: product.id, qty }));

export const buildCustomer = overrides => ({
  id: createTestId(),
  name: 'Maya Boutique',
  phone: '+1 202 555 0142',
  tier: 'wholesale',
  balance: '0.00',
  note: '',
  ...overrides,
});

/** Builds the body of `POST /orders`: `qty` of the product's first variant at 50.00, fully paid. */
export const buildOrderRequest = (product, { qty = 1, ...overrides } = {}) => ({
  client_uuid: createTestId(),
  store_id: STORE_ID,
  tier: 'wholesale',
  lines: [{ id: createTestId(), variant_id: product.variants[0].id, qty, unit_price: '50.00' }],
  payments: [{ amount: `${qty * 50}.00`, method: 'cash' }],
  ...overrides,
});

export const buildSyncPage = (items, overrides) => ({
  items,
  deleted_ids: [],
  next_cursor: 'cursor',
  has_more: false,
  is_reset: false,
  ...overrides,
});

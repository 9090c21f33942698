import { createTestId, STORE_ID } from './builders';

export const buildStocktake = overrides => ({
  id: createTestId(),
  store_id: STORE_ID,
  number: 'ST-001',
  scope: 'all',
  status: 'counting',
  variant_count: 4,
  counted_count: 0,
  started_at: '2027-01-15T09:00:00Z',
  started_by_name: 'Ana Rivera',
  ...overrides,
});

/** The fake server's routes for `stocktake`. They start with `counts` and keep what is uploaded. */
export function buildStocktakeResponses(stocktake, counts = []) {
  const changes = [...counts];
  return {
    'GET /stocktakes': { items: [stocktake], next_cursor: null },
    'GET /stocktakes/:id': stocktake,
    'GET /stocktakes/:id/counts': ({ query }) => ({
      items: changes.slice(query.after),
      last_change_number: changes.length,
      has_more: false,
    }),
    'PATCH /stocktakes/:id/lines': ({ body }) => {
      changes.push(...body.lines);
      return stocktake;
    },
  };
}

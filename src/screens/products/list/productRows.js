import { orderBy, sumBy } from 'lodash';

import { getActiveVariants } from '../../../components';
import { matchesSearch } from '../../../utils/text';

export const SORTS = ['newest', 'sales', 'stock'];

export const ALL_FILTER = { kind: 'all' };

/** A product is low when its stock is at or below the sum of its reorder points, if above 0. */
export function buildStockRow(product, qty) {
  const reorderPoint = sumBy(getActiveVariants(product), 'reorder_point');
  const isLow = !product.archived && reorderPoint > 0 && qty <= reorderPoint;
  return { id: product.id, product, qty, isLow };
}

/** `filter.kind` is 'all', 'lowStock', 'archived' or 'category', which also has `category`. */
export function filterRows(rowsById, catalog, { filter, query }) {
  if (filter.kind === 'archived') {
    return Object.values(rowsById).filter(
      ({ product }) => product.archived && matchesSearch(`${product.code} ${product.name}`, query),
    );
  }
  const products = catalog.searchProducts({ query, category: filter.category });
  const rows = products.map(product => rowsById[product.id]);
  return filter.kind === 'lowStock' ? rows.filter(row => row.isLow) : rows;
}

/** Ties go to the newest product. IDs are UUIDv7, so they sort in creation order. */
export function sortRows(rows, sort, unitsSoldById = {}) {
  const sortKeys = {
    newest: ['id'],
    stock: ['qty', 'id'],
    sales: [row => unitsSoldById[row.id] ?? 0, 'id'],
  };
  return orderBy(rows, sortKeys[sort], ['desc', 'desc']);
}

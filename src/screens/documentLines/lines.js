import { groupBy, mapValues, sumBy } from 'lodash';

import { createUuid } from '../../utils/ids';

// A line has `id`, `product_id`, `product_code`, `product_name`, `variant_id`, `color` and `size`,
// as the API returns it. The API allows several lines of one variant; the grid shows their sum.

/** Returns the grid's `{[variantId]: qty}`. */
export const sumByVariant = (lines, getQty = line => line.qty) =>
  mapValues(groupBy(lines, 'variant_id'), variantLines => sumBy(variantLines, getQty));

/** Returns `lines`, each with its share of `quantities` as `qty`, at most `getLimit(line)`. */
export function allocateQuantities(lines, quantities, getLimit) {
  const remaining = { ...quantities };
  return lines.map(line => {
    const qty = Math.min(remaining[line.variant_id], getLimit(line));
    remaining[line.variant_id] -= qty;
    return { ...line, qty };
  });
}

export const buildLine = (product, variant, qty) => ({
  id: createUuid(),
  product_id: product.id,
  product_code: product.code,
  product_name: product.name,
  variant_id: variant.id,
  color: variant.color,
  size: variant.size,
  qty,
});

/**
 * Applies the grid's `changes` for `product`. A line that drops to 0 stays in the list, so that it
 * keeps its ID, which the server needs for a line with receipts.
 */
export function applyQuantityChanges(lines, changes, product) {
  const unapplied = { ...changes };
  const changedLines = lines.map(line => {
    if (!(line.variant_id in changes)) {
      return line;
    }
    const qty = unapplied[line.variant_id] ?? 0;
    delete unapplied[line.variant_id];
    return { ...line, qty };
  });
  const newLines = product.variants
    .filter(variant => unapplied[variant.id] > 0)
    .map(variant => buildLine(product, variant, unapplied[variant.id]));
  return [...changedLines, ...newLines];
}

/**
 * Returns the product that `lines` belong to, with only their variants. The catalogue adds the
 * photo and the order of colours and sizes, but a document is complete without it.
 */
export function buildLineProduct(lines, getProduct) {
  const [{ product_id: id, product_code: code, product_name: name }] = lines;
  const { colors = [], sizes = [], thumbnail_paths: thumbnailPaths = [] } = getProduct(id) ?? {};
  const variants = Object.values(groupBy(lines, 'variant_id')).map(([line]) => ({
    id: line.variant_id,
    color: line.color,
    size: line.size,
  }));
  return { id, code, name, colors, sizes, thumbnail_paths: thumbnailPaths, variants };
}

/** Returns `[{id, lines}]`, one item per product, in order of first appearance. */
export const groupByProduct = lines =>
  Object.entries(groupBy(lines, 'product_id')).map(([id, groupLines]) => ({
    id,
    lines: groupLines,
  }));

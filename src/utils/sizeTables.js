import { groupBy, intersection, sumBy, union } from 'lodash';

/** Orders `usedValues` as the product lists them. Values that it no longer lists come last. */
function orderValues(usedValues, productValues = []) {
  return union(intersection(productValues, usedValues), usedValues);
}

function buildRow(color, lines, sizes, getQty) {
  const cells = sizes.map(size => {
    const cellLines = lines.filter(line => line.size === size);
    return { size, qty: sumBy(cellLines, getQty), lines: cellLines };
  });
  return { color, cells, qty: sumBy(cells, 'qty') };
}

/**
 * Groups document lines, each with `product_id`, `color` and `size`, into one colour × size table
 * per product, in order of first appearance.
 */
export function groupLinesByProduct(lines, { getProduct, getQty = line => line.qty } = {}) {
  return Object.entries(groupBy(lines, 'product_id')).map(([productId, productLines]) => {
    const product = getProduct?.(productId);
    const usedColors = productLines.map(line => line.color);
    const usedSizes = productLines.map(line => line.size);
    const sizes = orderValues(usedSizes, product?.sizes);
    const linesByColor = groupBy(productLines, 'color');
    const rows = orderValues(usedColors, product?.colors).map(color =>
      buildRow(color, linesByColor[color], sizes, getQty),
    );
    return { productId, lines: productLines, sizes, rows, qty: sumBy(rows, 'qty') };
  });
}

import { sumBy } from 'lodash';

import { groupOrderLines } from '../../../utils/orderLines';

const getReturnableQty = line => line.qty - line.returned_qty;

/**
 * Returns the order's sold products in the shape that QuantityGrid takes. A grid cell stands for
 * the lines of one variant at one price, has the first one's ID, and holds at most `returnableQty`.
 */
export function listReturnableProducts(order, getProduct) {
  const returnableLines = order.lines.filter(line => getReturnableQty(line) > 0);

  return groupOrderLines(returnableLines, getProduct).map(group => {
    const variants = group.rows.flatMap(({ color, cells }) =>
      cells
        .filter(cell => cell.qty > 0)
        .map(({ size, lines }) => ({
          id: lines[0].id,
          color,
          size,
          lines,
          returnableQty: sumBy(lines, getReturnableQty),
        })),
    );
    return {
      id: group.id,
      code: group.code,
      name: group.name,
      unitPrice: group.unitPrice,
      thumbnail_paths: getProduct(group.productId)?.thumbnail_paths,
      colors: group.rows.map(row => row.color),
      sizes: group.sizes,
      variants,
      returnableQty: sumBy(variants, 'returnableQty'),
    };
  });
}

const listCells = products => products.flatMap(product => product.variants);

export const selectEveryUnit = products =>
  Object.fromEntries(listCells(products).map(cell => [cell.id, cell.returnableQty]));

/** Turns grid `quantities` into request lines. A cell's units come from its lines in order. */
export function buildReturnLines(products, quantities) {
  return listCells(products).flatMap(cell => {
    let remainingQty = quantities[cell.id] ?? 0;
    return cell.lines.flatMap(line => {
      const qty = Math.min(remainingQty, getReturnableQty(line));
      remainingQty -= qty;
      return qty > 0 ? [{ line_id: line.id, qty }] : [];
    });
  });
}

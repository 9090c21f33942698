import { groupBy } from 'lodash';

import { multiplyAmount } from './money';
import { groupLinesByProduct } from './sizeTables';
import { getShortReference } from './text';

/** Returns the order's number, or its short reference while it waits to sync and has none. */
export const getOrderLabel = order => order.number ?? `#${getShortReference(order.client_uuid)}`;

/** Returns one colour × size table for each product and unit price among an order's `lines`. */
function groupByProductAndPrice(lines, { getProduct, isReturn }) {
  const linesByKey = groupBy(lines, line => `${line.product_id}/${line.unit_price}`);
  return Object.entries(linesByKey).map(([key, groupLines]) => {
    const [{ product_code: code, product_name: name, unit_price: unitPrice }] = groupLines;
    const [table] = groupLinesByProduct(groupLines, {
      getProduct,
      getQty: line => Math.abs(line.qty),
    });
    return {
      ...table,
      id: `${isReturn ? 'returned' : 'sold'}/${key}`,
      code,
      name,
      unitPrice,
      isReturn,
      amount: multiplyAmount(unitPrice, isReturn ? -table.qty : table.qty),
    };
  });
}

/**
 * Groups an order's lines for display: what was sold, then what was returned. A group's `amount`
 * is before the discount and negative for a return, so the amounts add up to the subtotal.
 */
export function groupOrderLines(lines, getProduct) {
  const soldLines = lines.filter(line => line.qty > 0);
  const returnedLines = lines.filter(line => line.qty < 0);
  return [
    ...groupByProductAndPrice(soldLines, { getProduct, isReturn: false }),
    ...groupByProductAndPrice(returnedLines, { getProduct, isReturn: true }),
  ];
}

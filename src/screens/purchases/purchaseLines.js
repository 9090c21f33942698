import { sumBy, uniq } from 'lodash';

import { multiplyAmount, sumAmounts } from '../../utils/money';

export const getOutstandingQty = line => line.qty_ordered - line.qty_received;

export const getReturnableQty = line => line.qty_received - line.qty_returned;

/** Returns the formatted sum of `qty` × `unit_cost`, or undefined while a cost is hidden or unknown. */
export function formatLinesCost(lines, formatMoney) {
  return lines.length > 0 && lines.every(line => line.unit_cost)
    ? formatMoney(sumAmounts(lines.map(line => multiplyAmount(line.unit_cost, line.qty))))
    : undefined;
}

/** Returns "17 × $21.00", or undefined unless `lines` share one visible cost. */
export function formatUnitsAtCost(lines, formatMoney) {
  const [unitCost, ...otherCosts] = uniq(lines.map(line => line.unit_cost));
  return unitCost && otherCosts.length === 0
    ? `${sumBy(lines, 'qty')} × ${formatMoney(unitCost)}`
    : undefined;
}

export const toLineQuantities = lines =>
  lines.filter(line => line.qty > 0).map(line => ({ line_id: line.id, qty: line.qty }));

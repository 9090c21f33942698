import { isPlainObject, mapValues, omit } from 'lodash';

const COST_FIELDS = ['cost', 'unit_cost', 'gross_profit'];

/**
 * Removes cost and profit at any depth. What the device keeps never has them, so withdrawing
 * `view_cost` leaves nothing to find there.
 */
export function omitCosts(value) {
  if (Array.isArray(value)) {
    return value.map(omitCosts);
  }
  return isPlainObject(value) ? mapValues(omit(value, COST_FIELDS), omitCosts) : value;
}

import { sortBy } from 'lodash';

import { compareAmounts, isPositiveAmount } from '../../utils/money';

export const CUSTOMER_SORTS = ['name', 'balance', 'oldest_debt'];

/** A debt that is still only on this device has no date, and is the newest. */
const UNDATED_DEBT = '9999-12-31';

export const isDebtor = customer => isPositiveAmount(customer.balance);

const getDebtDate = customer => (isDebtor(customer) && customer.oldest_debt_date) || UNDATED_DEBT;

/** `customers` is in name order, which also breaks ties. */
export function sortCustomers(customers, sort) {
  if (sort === 'balance') {
    return [...customers].sort((left, right) => compareAmounts(right.balance, left.balance));
  }
  if (sort === 'oldest_debt') {
    return sortBy(customers, getDebtDate, customer => !isDebtor(customer));
  }
  return customers;
}

import { sortBy, sumBy } from 'lodash';

import {
  isPositiveAmount,
  minAmount,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
  ZERO_AMOUNT,
} from './money';

/** `lines` are `{qty, unit_price}`. The server computes the same; see testdata/order_totals.json. */
export function calculateOrderTotals(lines, discount = ZERO_AMOUNT) {
  const subtotal = sumAmounts(lines.map(line => multiplyAmount(line.unit_price, line.qty)));
  return { subtotal, total: subtractAmounts(subtotal, discount), unitCount: sumBy(lines, 'qty') };
}

/** Takes up to `limit` from `payments` in order. Returns the parts taken and what is left. */
function takeFromPayments(payments, limit) {
  let remainingLimit = limit;
  const taken = payments.map(payment => {
    const amount = minAmount(payment.amount, remainingLimit);
    remainingLimit = subtractAmounts(remainingLimit, amount);
    return { ...payment, amount };
  });
  const left = payments.map((payment, index) => ({
    ...payment,
    amount: subtractAmounts(payment.amount, taken[index].amount),
  }));
  return { taken: taken.filter(payment => isPositiveAmount(payment.amount)), left };
}

const sumPayments = payments => sumAmounts(payments.map(payment => payment.amount));

/**
 * Divides the `{amount, method}` payments that a customer hands over between the order's `total`,
 * at most `debtLimit` of earlier debt, and change. Cash is used last, since change is given in cash.
 */
export function settlePayments({ total, payments, debtLimit = ZERO_AMOUNT }) {
  const cashLast = sortBy(payments, payment => payment.method === 'cash');
  const order = takeFromPayments(cashLast, total);
  const debt = takeFromPayments(order.left, debtLimit);
  const paid = sumPayments(order.taken);

  return {
    orderPayments: order.taken,
    debtPayments: debt.taken,
    paid,
    owed: subtractAmounts(total, paid),
    excess: sumPayments(order.left),
    debtPaid: sumPayments(debt.taken),
    change: sumPayments(debt.left),
  };
}

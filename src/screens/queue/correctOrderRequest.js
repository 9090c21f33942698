import { getPaidAmount, getSubtotal } from '../../models/queueEntry';
import { createUuid } from '../../utils/ids';
import {
  addAmounts,
  isPositiveAmount,
  minAmount,
  subtractAmounts,
  ZERO_AMOUNT,
} from '../../utils/money';

/** Returns `lines` with the quantities in `changes`. A new variant gets `unitPrice`. */
export function changeLineQuantities(lines, changes, unitPrice) {
  const addedLines = Object.keys(changes)
    .filter(variantId => !lines.some(line => line.variant_id === variantId))
    .map(variantId => ({ id: createUuid(), variant_id: variantId, unit_price: unitPrice }));
  return [...lines, ...addedLines]
    .map(line => (line.variant_id in changes ? { ...line, qty: changes[line.variant_id] } : line))
    .filter(line => line.qty > 0);
}

/** Keeps `payments` in order until they reach `total`. */
function capPayments(payments, total) {
  let remainder = total;
  return payments.flatMap(payment => {
    const amount = minAmount(payment.amount, remainder);
    remainder = subtractAmounts(remainder, amount);
    return isPositiveAmount(amount) ? [{ ...payment, amount }] : [];
  });
}

function addToFirstPayment([first = { method: 'cash', amount: ZERO_AMOUNT }, ...others], amount) {
  return [{ ...first, amount: addAmounts(first.amount, amount) }, ...others];
}

/**
 * Returns `request` with other `lines`, adjusted so that the server's rules still hold: the
 * discount and payments never exceed the order, and a walk-in order is fully paid.
 */
export function correctOrderRequest(request, lines) {
  const subtotal = getSubtotal({ lines });
  const discount = minAmount(request.discount ?? ZERO_AMOUNT, subtotal);
  const total = subtractAmounts(subtotal, discount);
  const unpaidAmount = subtractAmounts(total, getPaidAmount(request));
  const payments =
    !request.customer_id && isPositiveAmount(unpaidAmount)
      ? addToFirstPayment(request.payments, unpaidAmount)
      : capPayments(request.payments, total);
  return { ...request, lines, discount, payments };
}

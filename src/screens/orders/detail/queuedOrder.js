import { getAmountOwed, getPaidAmount } from '../../../models/queueEntry';
import { addAmounts, isPositiveAmount, toAmount, ZERO_AMOUNT } from '../../../utils/money';
import { calculateOrderTotals } from '../../../utils/orderTotals';

function buildLine(line, catalog) {
  const { product, variant } = catalog.getVariant(line.variant_id) ?? {};
  return {
    ...line,
    product_id: product?.id ?? line.variant_id,
    product_code: product?.code ?? '',
    product_name: product?.name ?? '',
    color: variant?.color ?? '',
    size: variant?.size ?? '',
  };
}

/** Presents a queued sale as an Order with no `id` or `number`, to show and print it alike. */
export function buildQueuedOrder(entry, { catalog, customers }) {
  const { request, previousBalance } = entry;
  const amountOwed = getAmountOwed(entry);
  const newBalance = previousBalance && addAmounts(previousBalance, amountOwed);

  return {
    ...request,
    status: isPositiveAmount(amountOwed) ? 'open' : 'paid',
    subtotal: calculateOrderTotals(request.lines).subtotal,
    discount: toAmount(request.discount ?? ZERO_AMOUNT),
    total: entry.amount,
    paid: getPaidAmount(request),
    amount_owed: amountOwed,
    unit_count: entry.unitCount,
    clerk_name: entry.memberName,
    customer_name: entry.customerName,
    customer_balance: customers.getCustomer(entry.customerId)?.balance ?? newBalance,
    previous_balance: previousBalance,
    new_balance: newBalance,
    lines: request.lines.map(line => buildLine(line, catalog)),
    payments: request.payments.map(payment => ({
      ...payment,
      kind: 'sale',
      paid_at: request.sold_at,
      created_by_name: entry.memberName,
    })),
    returns: [],
  };
}

import { maxAmount, subtractAmounts, ZERO_AMOUNT } from '../../utils/money';

/** Gives a debt payment's queue entry the shape of an API payment, without an `id`. */
export function toQueuedPayment(entry) {
  const { request, amount, previousBalance } = entry;
  return {
    kind: 'debt',
    store_id: entry.storeId,
    customer_id: entry.customerId,
    customer_name: entry.customerName,
    amount,
    method: request.method,
    note: request.note,
    allocations: [],
    paid_at: request.paid_at,
    created_by_name: entry.memberName,
    previous_balance: previousBalance,
    new_balance:
      previousBalance && maxAmount(subtractAmounts(previousBalance, amount), ZERO_AMOUNT),
    balance_synced_at: entry.balanceSyncedAt,
  };
}

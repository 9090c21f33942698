import { createUuid } from '../utils/ids';

/** Returns the requests that record `cart`: its `order`, and its `debtPayments` if it has any. */
export function buildSale(cart, storeId, soldAt) {
  const { orderPayments, debtPayments } = cart.settlement;
  return {
    order: {
      client_uuid: cart.correctedUuid ?? cart.clientUuid,
      store_id: storeId,
      customer_id: cart.customer?.id,
      tier: cart.tier,
      lines: cart.lines.map(line => ({ id: createUuid(), ...line })),
      discount: cart.appliedDiscount,
      payments: orderPayments.map(({ amount, method }) => ({ amount, method })),
      note: cart.note.trim(),
      sold_at: soldAt,
    },
    debtPayments: debtPayments.map(({ clientUuid, amount, method }) => ({
      client_uuid: clientUuid,
      store_id: storeId,
      amount,
      method,
      paid_at: soldAt,
    })),
  };
}

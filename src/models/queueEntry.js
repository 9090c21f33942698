import { types } from 'mobx-state-tree';

import { negateAmount, subtractAmounts, sumAmounts, toAmount, ZERO_AMOUNT } from '../utils/money';
import { calculateOrderTotals } from '../utils/orderTotals';

/** Entries are held as immutable snapshots of this type, which validates them on reading. */
const QueueEntry = types.model('QueueEntry', {
  clientUuid: types.string,
  sequenceNumber: types.integer,
  kind: types.enumeration(['order', 'debt_payment', 'customer']),
  request: types.refinement(types.frozen(), request => Boolean(request)),
  status: types.enumeration(['waiting', 'rejected']),
  /** The server's `{code, status, details}` for a rejected entry. */
  error: types.frozen(),
  isReported: types.boolean,
  serverAddress: types.string,
  businessId: types.string,
  storeId: types.string,
  memberId: types.string,
  createdAt: types.string,
  // The rest lets the entry be shown and printed with no connection.
  memberName: types.string,
  customerId: types.maybeNull(types.string),
  customerName: types.maybeNull(types.string),
  previousBalance: types.maybeNull(types.string),
  balanceSyncedAt: types.maybeNull(types.string),
  amount: types.string,
  unitCount: types.integer,
});

// An entry cannot be fetched again, so a new version must still read this one.
export const QUEUE_ENTRY_FORMAT = { version: 1, isValid: entry => QueueEntry.is(entry) };

export const getPaidAmount = orderRequest =>
  sumAmounts(orderRequest.payments.map(payment => payment.amount));

export const getAmountOwed = ({ amount, request }) =>
  subtractAmounts(amount, getPaidAmount(request));

/** Returns an entry's `amount` (an order's total, or the sum paid) and `unitCount`. */
export function summarizeRequest(kind, request) {
  if (kind === 'order') {
    const { total, unitCount } = calculateOrderTotals(request.lines, request.discount);
    return { amount: total, unitCount };
  }
  return { amount: toAmount(request.amount ?? ZERO_AMOUNT), unitCount: 0 };
}

/** Returns what an order or a debt payment adds to its customer's balance. */
export const getBalanceChange = entry =>
  entry.kind === 'order' ? getAmountOwed(entry) : negateAmount(entry.amount);

/** Binds a request to the signed-in member and records what its receipt shows. */
export function createQueueEntry({ session, customers }, { kind, customerId = null, ...fields }) {
  const customer = kind === 'customer' ? fields.request : customers.getCustomer(customerId);
  return {
    ...fields,
    ...summarizeRequest(kind, fields.request),
    kind,
    status: 'waiting',
    error: null,
    isReported: false,
    serverAddress: session.serverAddress,
    businessId: session.business.id,
    storeId: fields.request.store_id ?? session.storeId,
    memberId: session.member.id,
    createdAt: session.getServerTime(),
    memberName: session.user.name || session.user.login_identifier,
    customerId,
    customerName: customer?.name ?? null,
    previousBalance: customer?.balance ?? null,
    balanceSyncedAt: customers.syncedAt ?? null,
  };
}

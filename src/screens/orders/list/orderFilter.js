import { getShortReference, matchesSearch } from '../../../utils/text';

// A filter is `{dateRange, customerId, status, clerkId, search}`, with null or '' for "all".

/** A search or a customer looks at every date, until the user chooses some. */
export function getDefaultDateRange({ customerId, search }, today) {
  return customerId || search ? null : { startDate: today, endDate: today };
}

/** A customer's debt spans stores, so a customer's orders come from every accessible store. */
export function toListParams({ dateRange, customerId, status, clerkId, search }, storeId) {
  return {
    store: customerId ? undefined : storeId,
    start_date: dateRange?.startDate,
    end_date: dateRange?.endDate,
    customer: customerId ?? undefined,
    status: status ?? undefined,
    clerk: clerkId ?? undefined,
    search: search || undefined,
  };
}

export function includesDate({ dateRange }, date) {
  return !dateRange || (dateRange.startDate <= date && date <= dateRange.endDate);
}

export const isOnlyDate = ({ dateRange }, date) =>
  dateRange?.startDate === date && dateRange?.endDate === date;

export const hasCriteria = ({ customerId, status, clerkId, search }) =>
  Boolean(customerId || status || clerkId || search);

/** Filters the device's copy of today's orders. Only those sold or opened here have lines. */
export function matchesFilter(order, { customerId, status, clerkId, search }) {
  const searchedTexts = [
    order.number,
    `#${getShortReference(order.client_uuid)}`,
    ...(order.lines ?? []).map(line => `${line.product_code} ${line.product_name}`),
  ];
  return (
    (!customerId || order.customer_id === customerId) &&
    (!status || order.status === status) &&
    (!clerkId || order.clerk_id === clerkId) &&
    searchedTexts.some(text => matchesSearch(text, search))
  );
}

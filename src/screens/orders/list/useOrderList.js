import { keyBy } from 'lodash';

import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { useOrders } from '../../../queries/orders';
import { sumAmounts } from '../../../utils/money';
import { includesDate, matchesFilter, toListParams } from './orderFilter';

function sumDay(orders) {
  const countedOrders = orders.filter(order => order.status !== 'voided');
  return {
    order_count: countedOrders.length,
    total: sumAmounts(countedOrders.map(order => order.total)),
  };
}

/**
 * Returns the orders that match `filter`, and each date's total if the member may see it. When the
 * server cannot be reached, they come from the device's copy of today (`isDeviceCopy`).
 */
export function useOrderList(filter) {
  const { session, todayOrders } = useStores();
  const today = useFormat().getToday();
  const query = useOrders(toListParams(filter, session.storeId));
  const isUnreachable = query.error?.status === null;

  if (isUnreachable && !query.data && includesDate(filter, today)) {
    const orders = todayOrders.orders.filter(order => matchesFilter(order, filter));
    const totalsByDate = session.hasPermission('view_reports') ? { [today]: sumDay(orders) } : {};
    return { query, orders, totalsByDate, isDeviceCopy: true };
  }
  const dayTotals = query.data?.pages.flatMap(page => page.day_totals ?? []);
  return {
    query,
    orders: query.items,
    totalsByDate: keyBy(dayTotals, 'date'),
    isDeviceCopy: false,
  };
}

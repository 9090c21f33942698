import { isMatch, orderBy, pick } from 'lodash';
import { getEnv, getRoot } from 'mobx-state-tree';

import { listOrdersOfDate } from '../services/api/sync';
import { omitCosts } from '../utils/costs';
import { toStoreDate } from '../utils/dates';
import { createCachedCollection } from './createCachedCollection';

const getToday = session => toStoreDate(session.getServerTime(), session.store.utc_offset);

const isSoldToday = (order, session) => order.sold_date === getToday(session);

/** Presents a page of today's order list as a sync page that also drops earlier days. */
async function fetchTodayPage(self, cursor) {
  const { session } = getRoot(self);
  const earlierOrders = Object.values(self.itemsById).filter(order => !isSoldToday(order, session));
  const { client } = getEnv(self);
  const page = await listOrdersOfDate(client, session.storeId, getToday(session), cursor);
  return {
    items: page.items,
    deleted_ids: earlierOrders.map(order => order.id),
    next_cursor: page.next_cursor ?? undefined,
    has_more: page.next_cursor !== null,
  };
}

/** A list row has no lines, so it replaces a cached order only if that order has changed. */
function selectChangedRows(rows, ordersById) {
  return rows.filter(row => !isMatch(ordersById[row.id], pick(row, 'status', 'total', 'paid')));
}

/** The current store's orders of today, for use with no connection. */
export const TodayOrderStore = createCachedCollection('TodayOrderStore', {
  version: 1,
  isValidItem: order => typeof order.id === 'string' && typeof order.sold_at === 'string',
  fetchChanges: fetchTodayPage,
  toItems: selectChangedRows,
})
  .views(self => ({
    /** Newest first. */
    get orders() {
      const { session } = getRoot(self);
      const orders = Object.values(self.itemsById).filter(
        order => session.store && isSoldToday(order, session),
      );
      return orderBy(orders, [order => Date.parse(order.sold_at), 'id'], ['desc', 'desc']);
    },

    /** Returns an order with its lines, if it was sold or opened on this device. */
    getOrder(orderId) {
      const order = self.itemsById[orderId];
      return order?.lines ? order : undefined;
    },
  }))
  .actions(self => ({
    saveOrder(order) {
      const { session } = getRoot(self);
      if (self.cache && order.store_id === session.storeId && isSoldToday(order, session)) {
        self.putItems([omitCosts(order)]);
        self.saveCache();
      }
    },
  }));

import { noop } from 'lodash';
import { getEnv, types } from 'mobx-state-tree';

import { CART_VERSION, CartStore } from './CartStore';
import { CatalogStore } from './CatalogStore';
import { ConnectionStore } from './ConnectionStore';
import { COUNTS_VERSION, CountStore } from './CountStore';
import { CustomerStore } from './CustomerStore';
import { LastPriceStore } from './LastPriceStore';
import { QueueStore } from './QueueStore';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import { StockStore } from './StockStore';
import { TodayOrderStore } from './TodayOrderStore';

/** The stores that hold a member's unfinished work, with the version of their stored snapshot. */
export const MEMBER_STORE_VERSIONS = { cart: CART_VERSION, counts: COUNTS_VERSION };

export const RootStore = types
  .model('RootStore', {
    session: types.optional(SessionStore, {}),
    settings: types.optional(SettingsStore, {}),
    connection: types.optional(ConnectionStore, {}),
    catalog: types.optional(CatalogStore, {}),
    stock: types.optional(StockStore, {}),
    customers: types.optional(CustomerStore, {}),
    lastPrices: types.optional(LastPriceStore, {}),
    todayOrders: types.optional(TodayOrderStore, {}),
    queue: types.optional(QueueStore, {}),
    cart: types.optional(CartStore, {}),
    counts: types.optional(CountStore, {}),
  })
  .volatile(() => ({
    /** True once the stored state has been read. */
    isReady: false,
  }))
  .views(self => ({
    get canSynchronize() {
      return self.isReady && self.connection.isOnline && self.connection.isInForeground;
    },
    get client() {
      return getEnv(self).client;
    },
    get queryClient() {
      return getEnv(self).queryClient;
    },
  }))
  .actions(self => ({
    markReady() {
      self.isReady = true;
    },

    // None of the following throws: each store keeps its own `error`.

    refreshCaches: () =>
      Promise.all([self.catalog.refresh(), self.stock.refresh(), self.customers.refresh()]),

    /** Marks every query stale. Those of the focused screen refetch at once, the rest on focus. */
    invalidateQueries() {
      self.queryClient.invalidateQueries();
    },

    refreshAfterWrite() {
      self.invalidateQueries();
      return self.refreshCaches();
    },

    /** Sends what is waiting on the device, then fetches whatever may have changed. */
    async synchronize() {
      self.invalidateQueries();
      const refreshProfile = self.session.refresh().catch(noop);
      await self.queue.send();
      await Promise.all([
        refreshProfile,
        self.refreshCaches(),
        self.todayOrders.refresh(),
        self.counts.synchronize(),
      ]);
      await self.session.renewOldToken().catch(noop);
      self.lastPrices.prefetch();
    },
  }));

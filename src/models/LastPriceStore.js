import { findLast, isString, keyBy, noop } from 'lodash';
import { getEnv, getRoot, types } from 'mobx-state-tree';

import { listLastPrices } from '../services/api/sync';
import { getBusinessCacheKey } from '../services/storage/keys';
import { readRecord, writeRecord } from '../services/storage/records';
import { toStoreDate } from '../utils/dates';
import { createSerialTask } from '../utils/scheduling';

const PRICES_FORMAT = {
  version: 1,
  isValid: prices => prices.every(price => isString(price.unit_price)),
};
const PREFETCH_DATE_FORMAT = { version: 1, isValid: isString };
const MAX_PREFETCH_COUNT = 200;

/** What each customer last paid for each product. It is stored per customer and read on demand. */
export const LastPriceStore = types
  .model('LastPriceStore')
  .volatile(() => ({ pricesByCustomerId: {} }))
  .views(self => ({
    /** Returns `{unit_price, sold_at}`. A sale that is still queued is the latest. */
    getLastPrice(customerId, productId) {
      const { catalog, queue } = getRoot(self);
      const variantIds = catalog.getProduct(productId)?.variants.map(variant => variant.id) ?? [];
      const findLine = ({ request }) =>
        request.lines?.find(line => variantIds.includes(line.variant_id));
      const queuedSale = findLast(
        queue.entries,
        entry => customerId && entry.customerId === customerId && findLine(entry),
      );
      return queuedSale
        ? { unit_price: findLine(queuedSale).unit_price, sold_at: queuedSale.request.sold_at }
        : self.pricesByCustomerId[customerId]?.[productId];
    },
  }))
  .actions(self => {
    const { client, storage } = getEnv(self);
    const getSession = () => getRoot(self).session;
    const getKey = name => getBusinessCacheKey(getSession().business.id, `lastPrices:${name}`);

    async function fetchPrices(customerId) {
      const { items } = await listLastPrices(client, customerId);
      await writeRecord(storage, getKey(customerId), PRICES_FORMAT, items);
      return items;
    }

    async function loadThenFetchPrices(customerId) {
      const storedPrices = await readRecord(storage, getKey(customerId), PRICES_FORMAT);
      self.setPrices(customerId, storedPrices ?? []);
      self.setPrices(customerId, await fetchPrices(customerId));
    }

    async function prefetchWholesalePrices() {
      const { customers } = getRoot(self);
      const today = toStoreDate(getSession().getServerTime(), getSession().store.utc_offset);
      const prefetchDate = await readRecord(storage, getKey('date'), PREFETCH_DATE_FORMAT);
      if (prefetchDate === today || !customers.isLoaded) {
        return;
      }
      const wholesaleCustomers = Object.values(customers.itemsById).filter(
        customer => customer.tier === 'wholesale',
      );
      for (const customer of wholesaleCustomers.slice(-MAX_PREFETCH_COUNT)) {
        await fetchPrices(customer.id);
      }
      await writeRecord(storage, getKey('date'), PREFETCH_DATE_FORMAT, today);
    }

    // A last price is only a suggestion, so neither of these reports a failure.
    return {
      refreshCustomer: customerId => loadThenFetchPrices(customerId).catch(noop),

      /** Once a day, stores the prices of wholesale customers, who may next be served offline. */
      prefetch: createSerialTask(() => prefetchWholesalePrices().catch(noop)),

      setPrices(customerId, prices) {
        const pricesByProductId = keyBy(prices, 'product_id');
        self.pricesByCustomerId = { ...self.pricesByCustomerId, [customerId]: pricesByProductId };
      },

      close() {
        self.pricesByCustomerId = {};
      },
    };
  });

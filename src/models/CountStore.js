import { isEmpty, noop, omit, orderBy, sumBy } from 'lodash';
import { getRoot, types } from 'mobx-state-tree';

import { getStocktake } from '../services/api/stocktakes';
import { StocktakeCounts } from './StocktakeCounts';

export const COUNTS_VERSION = 1;

/**
 * The stocktakes that the member can resume offline: every open one that the device has seen, and
 * a closed one for as long as the device holds counts that it did not include.
 */
export const CountStore = types
  .model('CountStore', { stocktakesById: types.frozen({}) })
  .views(self => {
    const countsByKey = new Map();

    return {
      /** Returns the stocktakes of `storeId`, newest first. */
      listStocktakes(storeId) {
        const stocktakes = Object.values(self.stocktakesById);
        return orderBy(stocktakes, 'id', 'desc').filter(({ store_id }) => store_id === storeId);
      },

      /** Returns the member's StocktakeCounts for `stocktake`, which loads on first use. */
      getCounts(stocktake) {
        const root = getRoot(self);
        const key = `${root.session.member.id}/${stocktake.id}`;
        if (!countsByKey.has(key)) {
          countsByKey.set(key, new StocktakeCounts(root, stocktake));
        }
        return countsByKey.get(key);
      },

      /** The number of counts, over all stocktakes, that wait on the device for their upload. */
      get pendingCount() {
        const stocktakes = getRoot(self).session.member ? Object.values(self.stocktakesById) : [];
        return sumBy(stocktakes, stocktake => self.getCounts(stocktake).pendingCounts.length);
      },
    };
  })
  .actions(self => ({
    putStocktake(stocktake) {
      self.stocktakesById = { ...self.stocktakesById, [stocktake.id]: stocktake };
    },

    deleteStocktake(stocktakeId) {
      self.stocktakesById = omit(self.stocktakesById, stocktakeId);
    },

    /** Takes a stocktake as the server has just returned it, and synchronizes its counts. */
    async trackStocktake(stocktake) {
      const isOpen = stocktake.status === 'counting';
      if (!getRoot(self).session.member || !(isOpen || self.stocktakesById[stocktake.id])) {
        return;
      }
      const counts = self.getCounts(stocktake);
      self.putStocktake(stocktake);
      await counts.synchronize();
      if (!isOpen && isEmpty(counts.localCountsById)) {
        self.deleteStocktake(stocktake.id);
        await counts.deleteStoredData().catch(noop);
      }
    },

    /** Never throws: counts that cannot be uploaded stay on the device. */
    synchronize: () =>
      Promise.all(
        Object.keys(self.stocktakesById).map(stocktakeId =>
          getStocktake(getRoot(self).client, stocktakeId).then(self.trackStocktake, noop),
        ),
      ),
  }));

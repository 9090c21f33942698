import { groupBy, isPlainObject, map, sum } from 'lodash';
import { getEnv, getRoot } from 'mobx-state-tree';

import { listStockChanges } from '../services/api/sync';
import { createCachedCollection } from './createCachedCollection';

/** Merges stock levels into one `{id, quantities}` per product, a third of their size. */
function mergeStockLevels(stockLevels, itemsById) {
  return map(groupBy(stockLevels, 'product_id'), (productLevels, productId) => ({
    id: productId,
    quantities: {
      ...itemsById[productId]?.quantities,
      ...Object.fromEntries(productLevels.map(level => [level.variant_id, level.qty])),
    },
  }));
}

/** The current store's stock, less the sales that are still on this device. */
export const StockStore = createCachedCollection('StockStore', {
  version: 1,
  isValidItem: item => typeof item.id === 'string' && isPlainObject(item.quantities),
  fetchChanges: (self, cursor) =>
    listStockChanges(getEnv(self).client, getRoot(self).session.storeId, cursor),
  toItems: mergeStockLevels,
}).views(self => ({
  get pendingQuantities() {
    const { storeId } = getRoot(self).session;
    const quantities = new Map();
    self.pendingEntries
      .filter(entry => entry.kind === 'order' && entry.storeId === storeId)
      .flatMap(entry => entry.request.lines)
      .forEach(line => {
        quantities.set(line.variant_id, (quantities.get(line.variant_id) ?? 0) + line.qty);
      });
    return quantities;
  },

  getVariantQty(productId, variantId) {
    const cachedQty = self.itemsById[productId]?.quantities[variantId] ?? 0;
    return cachedQty - (self.pendingQuantities.get(variantId) ?? 0);
  },

  getProductQty(productId) {
    const variants = getRoot(self).catalog.getProduct(productId)?.variants ?? [];
    return sum(variants.map(variant => self.getVariantQty(productId, variant.id)));
  },
}));

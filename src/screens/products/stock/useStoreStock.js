import { keyBy, sumBy, union } from 'lodash';
import { useMemo } from 'react';

import { useStores } from '../../../context/StoresContext';
import { useProductStock } from '../../../queries/stock';

const getItemKey = (storeId, variantId) => `${storeId}/${variantId}`;

/**
 * Returns a product's stock by store. The current store's comes from the device's copy, so it is
 * known offline and allows for queued sales. Call it inside an observer.
 */
export function useStoreStock(product) {
  const { session, stock } = useStores();
  const query = useProductStock(product.id);
  const items = query.data?.items;
  const itemsByKey = useMemo(
    () => keyBy(items, item => getItemKey(item.store_id, item.variant_id)),
    [items],
  );

  const getQty = (storeId, variantId) =>
    storeId === session.storeId
      ? stock.getVariantQty(product.id, variantId)
      : itemsByKey[getItemKey(storeId, variantId)]?.qty ?? 0;
  const sumVariants = getValue => sumBy(product.variants, variant => getValue(variant.id));
  const sumIncoming = (storeId, field) =>
    sumVariants(variantId => itemsByKey[getItemKey(storeId, variantId)]?.[field] ?? 0);

  const knownStores = items ? session.stores : [session.store];
  const stores = knownStores.map(({ id, name }) => ({
    id,
    name,
    getQty: variantId => getQty(id, variantId),
    qty: sumVariants(variantId => getQty(id, variantId)),
    inTransitQty: sumIncoming(id, 'in_transit_qty'),
    onOrderQty: sumIncoming(id, 'on_order_qty'),
  }));
  return { stores, refetch: query.refetch };
}

/**
 * Returns `product` with only the variants whose stock matters, all marked active. A removed colour
 * or size can hold stock again after a return or a late delivery, and must then be visible.
 */
export function selectStockedVariants(product, getQty) {
  const variants = product.variants
    .filter(variant => !variant.archived || getQty(variant.id) !== 0)
    .map(variant => ({ ...variant, archived: false }));
  const listNames = (names, field) =>
    union(
      names,
      variants.map(variant => variant[field]),
    );
  return {
    ...product,
    variants,
    colors: listNames(product.colors, 'color'),
    sizes: listNames(product.sizes, 'size'),
  };
}

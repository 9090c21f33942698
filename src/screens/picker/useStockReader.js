import { useStores } from '../../context/StoresContext';

/**
 * Returns `(product, variant) => qty` for the picker's store, or null when stock is hidden or
 * unknown. The device caches only the current store; `getStockQty` supplies another store's.
 */
export function useStockReader({ storeId, stockRule, getStockQty }) {
  const { session, stock } = useStores();
  const isCached = stock.isLoaded && (storeId ?? session.storeId) === session.storeId;

  if (stockRule === 'hide') {
    return null;
  }
  if (getStockQty) {
    return getStockQty;
  }
  return isCached ? (product, variant) => stock.getVariantQty(product.id, variant.id) : null;
}

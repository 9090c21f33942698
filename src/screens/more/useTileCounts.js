import { useStores } from '../../context/StoresContext';
import { useRouteNames } from '../../hooks/useHasRoute';
import { useRestockCount } from '../../queries/restock';
import { useIncomingTransferCount } from '../../queries/transfers';

/** Returns what awaits the member in the current store, by route name. */
export function useTileCounts() {
  const { storeId } = useStores().session;
  const routeNames = useRouteNames();
  const getOptions = routeName => ({ enabled: storeId !== null && routeNames.has(routeName) });

  return {
    Restock: useRestockCount(storeId, getOptions('Restock')).data?.product_count,
    Transfers: useIncomingTransferCount(storeId, getOptions('Transfers')).data?.transfer_count,
  };
}

import { useStores } from '../context/StoresContext';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  changeStocktake,
  getStocktake,
  getStocktakeTotals,
  listStocktakeLines,
  listStocktakes,
  startStocktake,
} from '../services/api/stocktakes';

// Every stocktake that the server returns is tracked, so that it can be resumed offline.

export function useStocktakes(storeId) {
  const { counts } = useStores();
  return usePagedQuery(['stocktakes', storeId], async (client, cursor) => {
    const page = await listStocktakes(client, { store: storeId, cursor });
    page.items.forEach(counts.trackStocktake);
    return page;
  });
}

/** Until the server answers, `data` is the device's copy. Call it in an observer. */
export function useStocktake(stocktakeId) {
  const { counts } = useStores();
  const query = useApiQuery(['stocktake', stocktakeId], async client => {
    const stocktake = await getStocktake(client, stocktakeId);
    counts.trackStocktake(stocktake);
    return stocktake;
  });
  const data = query.data ?? counts.stocktakesById[stocktakeId];
  return { ...query, data, isPending: query.isPending && !data };
}

export const useStocktakeTotals = stocktakeId =>
  useApiQuery(['stocktakeTotals', stocktakeId], client => getStocktakeTotals(client, stocktakeId));

export const useStocktakeLines = (stocktakeId, result) =>
  usePagedQuery(['stocktakeLines', stocktakeId, result], (client, cursor) =>
    listStocktakeLines(client, stocktakeId, { result, cursor }),
  );

function useStocktakeUpdate() {
  const { counts, queryClient } = useStores();
  return stocktake => {
    queryClient.setQueryData(['stocktake', stocktake.id], stocktake);
    counts.trackStocktake(stocktake);
  };
}

export const useStartStocktake = () =>
  useIdempotentMutation(startStocktake, { onSuccess: useStocktakeUpdate() });

/** `action` is 'zero-uncounted', 'post' or 'cancel'. */
export const useChangeStocktake = (stocktakeId, action) =>
  useApiMutation(client => changeStocktake(client, stocktakeId, action), {
    onSuccess: useStocktakeUpdate(),
  });

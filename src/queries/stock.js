import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { createStockAdjustment, getProductStock, listStockHistory } from '../services/api/stock';

export const useProductStock = productId =>
  useApiQuery(['productStock', productId], client => getProductStock(client, productId));

export const useStockHistory = (productId, storeId, variantId) =>
  usePagedQuery(['stockHistory', productId, storeId, variantId], (client, cursor) =>
    listStockHistory(client, productId, { store: storeId, variant: variantId, cursor }),
  );

export const useCreateStockAdjustment = () => useIdempotentMutation(createStockAdjustment);

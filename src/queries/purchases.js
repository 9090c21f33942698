import { keepPreviousData } from '@tanstack/react-query';

import { useStores } from '../context/StoresContext';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import { usePagedQuery } from '../hooks/usePagedQuery';
import {
  changePurchaseStatus,
  createPurchase,
  getPurchase,
  listCostOffers,
  listProductCosts,
  listPurchases,
  receivePurchase,
  returnPurchase,
  updatePurchase,
} from '../services/api/purchases';

/** `filter` has any of `store`, `supplier` and `status`, a comma-separated list. */
export const usePurchases = filter =>
  usePagedQuery(['purchases', filter], (client, cursor) =>
    listPurchases(client, { ...filter, cursor }),
  );

export const usePurchase = purchaseId =>
  useApiQuery(['purchase', purchaseId], client => getPurchase(client, purchaseId), {
    enabled: Boolean(purchaseId),
  });

/** Updates the order `purchaseId`, or creates one when it is undefined. */
export function useSavePurchase(purchaseId) {
  const creation = useIdempotentMutation(createPurchase);
  const update = useApiMutation((client, request) => updatePurchase(client, purchaseId, request));
  return purchaseId ? update : creation;
}

export const useChangePurchaseStatus = (purchaseId, action) =>
  useApiMutation(client => changePurchaseStatus(client, purchaseId, action));

export const useReceivePurchase = purchaseId =>
  useIdempotentMutation((client, request) => receivePurchase(client, purchaseId, request));

export const useReturnPurchase = purchaseId =>
  useIdempotentMutation((client, request) => returnPurchase(client, purchaseId, request));

/** Its data maps each of `productIds` to its cost. The device's catalogue holds no costs. */
export const useProductCosts = productIds =>
  useApiQuery(['productCosts', productIds], client => listProductCosts(client, productIds), {
    enabled: productIds.length > 0,
    placeholderData: keepPreviousData,
    select: ({ items }) => Object.fromEntries(items.map(item => [item.product_id, item.cost])),
  });

/** Returns `fetchCostOffers(lines)`. Offers depend on the current stock, so none is cached. */
export function useCostOfferReader() {
  const { client } = useStores();
  return async lines => (await listCostOffers(client, lines)).items;
}

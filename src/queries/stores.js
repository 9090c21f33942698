import { useApiQuery } from '../hooks/useApiQuery';
import { useProfileMutation } from '../hooks/useProfileMutation';
import { createStore, listStores, updateBusiness, updateStore } from '../services/api/stores';

/** Includes deactivated stores and, for a member who may transfer, stores without access. */
export const useBusinessStores = () => useApiQuery(['stores'], listStores);

/** Updates the store `storeId`, or creates one when it is undefined. */
export const useSaveStore = storeId =>
  useProfileMutation((client, request) =>
    storeId ? updateStore(client, storeId, request) : createStore(client, request),
  );

export const useUpdateBusiness = businessId =>
  useProfileMutation((client, request) => updateBusiness(client, businessId, request));

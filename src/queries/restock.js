import { useApiQuery } from '../hooks/useApiQuery';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { countRestockSuggestions, listRestockSuggestions } from '../services/api/restock';

export const useRestockSuggestions = storeId =>
  usePagedQuery(['restockSuggestions', storeId], (client, cursor) =>
    listRestockSuggestions(client, { store: storeId, cursor }),
  );

export const useRestockCount = (storeId, options) =>
  useApiQuery(
    ['restockCount', storeId],
    client => countRestockSuggestions(client, storeId),
    options,
  );

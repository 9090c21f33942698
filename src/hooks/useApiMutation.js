import { useMutation } from '@tanstack/react-query';

import { useStores } from '../context/StoresContext';
import { waitAtMost } from '../utils/scheduling';

const CACHE_REFRESH_TIMEOUT_MS = 3000;

/**
 * Writes with `sendRequest(client, request)`. The mutation settles once the device's caches hold
 * the change, so the next screen shows it, and every query is then refetched.
 */
export function useApiMutation(sendRequest, options) {
  const root = useStores();
  return useMutation({
    async mutationFn(request) {
      const result = await sendRequest(root.client, request);
      await waitAtMost(root.refreshCaches(), CACHE_REFRESH_TIMEOUT_MS);
      root.invalidateQueries();
      return result;
    },
    ...options,
  });
}

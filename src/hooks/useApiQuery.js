import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useStores } from '../context/StoresContext';
import { useRefresh } from './useRefresh';

/** Reads `fetchResource(client)`. A covered screen stops refetching until it is focused again. */
export function useApiQuery(queryKey, fetchResource, options) {
  const { client } = useStores();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchResource(client),
    subscribed: useIsFocused(),
    ...options,
  });
  return { ...query, ...useRefresh(query.refetch) };
}

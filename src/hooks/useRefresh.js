import { useCallback, useState } from 'react';

/** State for pull to refresh, which must not spin during background refetches. */
export function useRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    try {
      await refetch();
    } finally {
      setIsRefreshing(false);
    }
  }, [refetch]);

  return { refresh, isRefreshing };
}

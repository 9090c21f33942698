import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useStores } from '../context/StoresContext';
import { useRefresh } from './useRefresh';

/** Reads a list whose pages, from `fetchPage(client, cursor)`, are `{items, next_cursor}`. */
export function usePagedQuery(queryKey, fetchPage, options) {
  const { client } = useStores();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(client, pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.next_cursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);

  return {
    ...query,
    ...useRefresh(query.refetch),
    items,
    firstPage: pages?.[0],
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}

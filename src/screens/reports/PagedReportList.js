import { CardList } from '../../components';

/** A CardList over the pages of `query`. */
export function PagedReportList({ query, ...listProps }) {
  return (
    <CardList
      data={query.items}
      onRefresh={query.refresh}
      isRefreshing={query.isRefreshing}
      onLoadMore={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      {...listProps}
    />
  );
}

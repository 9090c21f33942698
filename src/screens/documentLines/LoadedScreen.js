import { DetailSkeleton, QueryState, Screen } from '../../components';

/** Renders `children(data)`, a whole Screen, once `query` has loaded, and its state until then. */
export function LoadedScreen({ query, title, backIcon, children }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title} backIcon={backIcon} isScrollable={false}>
      <QueryState query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  );
}

import { DetailSkeleton } from '../Skeleton/Skeleton';
import { QueryState } from '../States/QueryState';
import { Screen } from './Screen';

/** Renders `children(data)`, a whole Screen, once `query` has loaded, and its state until then. */
export function LoadedScreen({ query, title, backIcon, errorTitle, children }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title} backIcon={backIcon} isScrollable={false}>
      <QueryState query={query} skeleton={<DetailSkeleton isInset />} errorTitle={errorTitle} />
    </Screen>
  );
}

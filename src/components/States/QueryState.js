import { getErrorMessage, isOfflineError } from '../../utils/errors';
import { ListSkeleton } from '../Skeleton/Skeleton';
import { ErrorState, OfflineState } from './EmptyState';

/**
 * Renders the loading, offline, error or empty state of a TanStack query, or else `children`,
 * which may be a function of the query's data. Data that has loaded survives a failed refetch.
 */
export function QueryState({
  query,
  isEmpty,
  empty,
  skeleton = <ListSkeleton />,
  errorTitle,
  offlineMessage,
  children,
}) {
  const hasData = (query.data ?? query.firstPage) !== undefined;
  const retry = () => query.refetch();

  if (!hasData && isOfflineError(query.error)) {
    return <OfflineState message={offlineMessage} onRetry={retry} />;
  }
  if (!hasData && query.error) {
    return <ErrorState title={errorTitle} message={getErrorMessage(query.error)} onRetry={retry} />;
  }
  if (query.isPending) {
    return skeleton;
  }
  if (isEmpty) {
    return empty;
  }
  return typeof children === 'function' ? children(query.data) : children;
}

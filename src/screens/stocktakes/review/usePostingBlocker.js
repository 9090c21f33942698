import { useTranslation } from 'react-i18next';

import { useStores } from '../../../context/StoresContext';

/**
 * Returns the Banner props that say why the stock cannot be updated now, or null. Counts and sales
 * that wait on this device would change the differences. Call it in an observer.
 */
export function usePostingBlocker(stocktake, counts) {
  const { t } = useTranslation('stocktakes');
  const { connection, queue, synchronize } = useStores();
  const hasWaitingSales = queue.ownEntries.some(
    ({ kind, status, storeId }) =>
      kind === 'order' && status === 'waiting' && storeId === stocktake.store_id,
  );

  if (!connection.isOnline) {
    return { tone: 'inverse', icon: 'cloud-off-outline', message: t('errors:offline') };
  }
  if (counts.pendingCounts.length > 0 || hasWaitingSales) {
    return {
      icon: 'sync',
      message: t(hasWaitingSales ? 'post.waitingForSales' : 'post.waitingForCounts'),
      ...(!connection.isServerReachable && {
        actionLabel: t('common:retry'),
        onAction: synchronize,
      }),
    };
  }
  return null;
}

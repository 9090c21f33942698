import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, EmptyState, Screen, showErrorToast } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { ConnectionBanner } from './ConnectionBanner';
import { QueueRow } from './QueueRow';
import { sortEntries } from './sortEntries';

export const QueueScreen = observer(function QueueScreen() {
  const { t } = useTranslation('queue');
  const { connection, queue, synchronize } = useStores();
  const { refresh, isRefreshing } = useRefresh(synchronize);
  const retryAll = useMutation({
    mutationFn: queue.retryAllEntries,
    onError: showErrorToast,
  });
  const canRetry = connection.isOnline && queue.entries.some(queue.canSubmit);
  const count = queue.unreadableCount;

  return (
    <Screen
      title={t('title')}
      toolbar={<ConnectionBanner hasAction={false} />}
      footer={
        canRetry && (
          <Button
            icon="sync"
            label={t('syncAll')}
            isLoading={retryAll.isPending}
            onPress={() => retryAll.mutate()}
          />
        )
      }
      isScrollable={false}
    >
      <CardList
        data={sortEntries(queue.entries)}
        keyExtractor={entry => entry.clientUuid}
        renderItem={({ item }) => <QueueRow entry={item} />}
        header={count > 0 ? <Banner tone="warning" message={t('unreadable', { count })} /> : null}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        onRefresh={refresh}
        isRefreshing={isRefreshing}
      />
    </Screen>
  );
});

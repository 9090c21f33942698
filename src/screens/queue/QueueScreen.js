import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, EmptyState, Screen } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useRefresh } from '../../hooks/useRefresh';
import { ConnectionBanner } from './ConnectionBanner';
import { QueueRow } from './QueueRow';
import { sortEntries } from './sortEntries';

export const QueueScreen = observer(function QueueScreen() {
  const { t } = useTranslation('queue');
  const { queue, synchronize } = useStores();
  const { refresh, isRefreshing } = useRefresh(synchronize);
  const count = queue.unreadableCount;

  return (
    <Screen
      title={t('title')}
      toolbar={<ConnectionBanner hasAction={false} />}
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

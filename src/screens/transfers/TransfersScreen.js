import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  Fab,
  ListDetail,
  QueryState,
  Screen,
  TopTabs,
} from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useBusinessStores } from '../../queries/stores';
import { useIncomingTransferCount, useTransfers } from '../../queries/transfers';
import { SingleStoreState } from './SingleStoreState';
import { TransferDetail } from './TransferDetailScreen';
import { TransferRow } from './TransferRow';

const FILTERS_BY_TAB = {
  all: {},
  incoming: { direction: 'incoming', status: 'sent' },
  outgoing: { direction: 'outgoing' },
};

export const TransfersScreen = observer(function TransfersScreen({ navigation }) {
  const { t } = useTranslation('transfers');
  const { store } = useStores().session;
  const [tab, setTab] = useState('all');
  const transfers = useTransfers({ store: store.id, ...FILTERS_BY_TAB[tab] });
  const incomingCount = useIncomingTransferCount(store.id).data?.transfer_count;
  const hasSingleStore =
    useBusinessStores().data?.items.filter(({ active }) => active).length === 1;
  const { selectedId, open } = useDetailSelection('TransferDetail', 'transferId');

  const tabs = Object.keys(FILTERS_BY_TAB).map(value => ({
    value,
    label: t(`tab.${value}`),
    count: value === 'incoming' && incomingCount > 0 ? incomingCount : undefined,
  }));

  const empty = hasSingleStore ? (
    <SingleStoreState />
  ) : (
    <EmptyState icon="swap-horizontal" title={t(`empty.${tab}`)} message={t('empty.message')} />
  );

  const list = (
    <Screen
      title={t('title')}
      subtitle={store.name}
      isScrollable={false}
      toolbar={<TopTabs options={tabs} value={tab} onChange={setTab} />}
      fab={
        !hasSingleStore && (
          <Fab label={t('newTransfer')} onPress={() => navigation.navigate('TransferForm')} />
        )
      }
    >
      <QueryState query={transfers} isEmpty={transfers.items.length === 0} empty={empty}>
        <CardList
          pagedQuery={transfers}
          renderItem={({ item }) => (
            <TransferRow
              transfer={item}
              storeId={store.id}
              isSelected={item.id === selectedId}
              onPress={() => open(item.id)}
            />
          )}
          extraData={selectedId}
          hasFab
        />
      </QueryState>
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={selectedId && <TransferDetail key={selectedId} transferId={selectedId} />}
      placeholder={t('placeholder')}
    />
  );
});

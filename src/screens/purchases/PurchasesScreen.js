import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Banner,
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  Fab,
  ListDetail,
  QueryState,
  Screen,
} from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { usePurchases } from '../../queries/purchases';
import { useRestockCount } from '../../queries/restock';
import { PurchaseDetail } from './PurchaseDetailScreen';
import { PurchaseRow } from './PurchaseRow';

const STATUSES_BY_FILTER = {
  all: undefined,
  open: 'ordered,partial',
  draft: 'draft',
  received: 'received',
  cancelled: 'cancelled',
};

export const PurchasesScreen = observer(function PurchasesScreen({ navigation }) {
  const { t } = useTranslation('purchases');
  const { store } = useStores().session;
  const [filter, setFilter] = useState('all');
  const purchases = usePurchases({ store: store.id, status: STATUSES_BY_FILTER[filter] });
  const lowProductCount = useRestockCount(store.id).data?.product_count;
  const { selectedId, open } = useDetailSelection('PurchaseDetail', 'purchaseId');

  const restockBanner = lowProductCount ? (
    <Banner
      tone="warning"
      message={t('list.lowStock', { count: lowProductCount })}
      actionLabel={t('list.restock')}
      onAction={() => navigation.navigate('Restock')}
    />
  ) : null;

  const empty =
    filter === 'all' ? (
      <EmptyState
        icon="truck-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    ) : (
      <EmptyState
        icon="filter-outline"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
      />
    );

  const list = (
    <Screen
      title={t('list.title')}
      subtitle={store.name}
      isScrollable={false}
      action={
        <AppBarAction
          label={t('suppliers:title')}
          onPress={() => navigation.navigate('Suppliers')}
        />
      }
      toolbar={
        <ChipRow>
          {Object.keys(STATUSES_BY_FILTER).map(name => (
            <Chip
              key={name}
              label={t(`filter.${name}`)}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      }
      fab={<Fab label={t('newPurchase')} onPress={() => navigation.navigate('PurchaseForm')} />}
    >
      <QueryState query={purchases}>
        <CardList
          pagedQuery={purchases}
          renderItem={({ item }) => (
            <PurchaseRow
              purchase={item}
              isSelected={item.id === selectedId}
              onPress={() => open(item.id)}
            />
          )}
          extraData={selectedId}
          header={restockBanner}
          empty={empty}
          hasFab
        />
      </QueryState>
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={selectedId && <PurchaseDetail key={selectedId} purchaseId={selectedId} />}
      placeholder={t('list.placeholder')}
    />
  );
});

import { groupBy } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  CardList,
  EmptyState,
  Inset,
  QueryState,
  Screen,
  SearchBar,
  Text,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { joinDetails } from '../../../utils/text';
import { ConnectionBanner } from '../../queue/ConnectionBanner';
import { QueueSection } from '../../queue/QueueSection';
import { OrderRow } from '../OrderRow';
import { getDefaultDateRange, hasCriteria, isOnlyDate } from './orderFilter';
import { OrderFilters } from './OrderFilters';
import { useOrderList } from './useOrderList';

const NoOrders = observer(function NoOrders({ filter }) {
  const { t } = useTranslation('orders');
  const { getToday } = useFormat();
  const { session } = useStores();
  const openTab = useOpenTab();

  if (hasCriteria(filter) || !isOnlyDate(filter, getToday())) {
    const hintKey = session.stores.length > 1 ? 'list.noMatchInStoreHint' : 'list.noMatchHint';
    const message = t(hintKey, { store: session.store.name });
    return <EmptyState icon="magnify" title={t('list.noMatch')} message={message} />;
  }
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('list.emptyToday')}
      message={t('list.emptyTodayHint')}
      actionLabel={t('action.newSale')}
      actionIcon="plus"
      onAction={() => openTab('Sell')}
    />
  );
});

const OrderSections = observer(function OrderSections({ filter, selectedId, onSelect }) {
  const { t } = useTranslation('orders');
  const { formatMoney, formatRelativeDate, getToday } = useFormat();
  const { queue } = useStores();
  const { query, orders, totalsByDate, isDeviceCopy } = useOrderList(filter);
  const hasQueuedEntries = !filter.search && queue.unawaitedEntries.length > 0;

  const sections = Object.entries(groupBy(orders, 'sold_date')).map(([date, data]) => {
    const dayTotal = totalsByDate[date];
    const orderCount = dayTotal && t('common:orderCount', { count: dayTotal.order_count });
    const title = joinDetails(formatRelativeDate(date), orderCount);
    return { key: date, title, trailing: dayTotal && formatMoney(dayTotal.total), data };
  });

  const list = (
    <CardList
      pagedQuery={query}
      sections={sections}
      extraData={selectedId}
      renderItem={({ item }) => (
        <OrderRow
          order={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      header={hasQueuedEntries && <QueueSection customerId={filter.customerId} />}
      empty={hasQueuedEntries ? null : <NoOrders filter={filter} />}
      footer={
        isDeviceCopy &&
        !isOnlyDate(filter, getToday()) && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {t('list.onlyToday')}
          </Text>
        )
      }
    />
  );
  return isDeviceCopy ? (
    list
  ) : (
    <QueryState query={query} errorTitle={t('list.error')}>
      {list}
    </QueryState>
  );
});

export function OrderList({ customerId = null, selectedId, onSelect }) {
  const { t } = useTranslation('orders');
  const { getToday } = useFormat();
  const [choices, setChoices] = useState({ customerId, status: null, clerkId: null });
  // null while the search bar is closed.
  const [searchText, setSearchText] = useState(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  const isSearching = searchText !== null;
  const criteria = { ...choices, search };
  const filter = { dateRange: getDefaultDateRange(criteria, getToday()), ...criteria };

  return (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      action={
        <AppBarAction
          icon={isSearching ? 'magnify-close' : 'magnify'}
          label={t(isSearching ? 'list.closeSearch' : 'common:search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
      toolbar={
        <>
          <ConnectionBanner hasAction={false} />
          {isSearching ? (
            <Inset>
              <SearchBar
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t('list.search')}
                autoFocus
                testID="order-search"
              />
            </Inset>
          ) : null}
          <OrderFilters
            filter={filter}
            onChange={changes => setChoices({ ...choices, ...changes })}
          />
        </>
      }
    >
      <OrderSections filter={filter} selectedId={selectedId} onSelect={onSelect} />
    </Screen>
  );
}

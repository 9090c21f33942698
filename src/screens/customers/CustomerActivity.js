import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, EmptyState, ListSkeleton, QueryState, TopTabs } from '../../components';
import { useStores } from '../../context/StoresContext';
import { useDocumentLink } from '../../hooks/useDocumentLink';
import { useRefresh } from '../../hooks/useRefresh';
import { useCustomerEntries } from '../../queries/customers';
import { useOrders } from '../../queries/orders';
import { usePayments } from '../../queries/payments';
import { useLayout } from '../../theme';
import { OrderRow } from '../orders/OrderRow';
import { CustomerEntryRow } from './CustomerEntryRow';
import { PaymentRow } from './PaymentRow';

/** One list under `header` and three tabs. Only the visible tab's query runs. */
export const CustomerActivity = observer(function CustomerActivity({ customerId, header }) {
  const { t } = useTranslation('customers');
  const { synchronize } = useStores();
  const { margin } = useLayout();
  const getDocumentLink = useDocumentLink();
  const [tabName, setTabName] = useState('history');

  const tabs = {
    history: {
      query: useCustomerEntries(customerId, { enabled: tabName === 'history' }),
      renderItem: ({ item }) => <CustomerEntryRow entry={item} />,
    },
    orders: {
      query: useOrders({ customer: customerId }, { enabled: tabName === 'orders' }),
      renderItem: ({ item }) => (
        <OrderRow hasDate order={item} onPress={getDocumentLink('order', item.id)} />
      ),
    },
    payments: {
      query: usePayments(customerId, { enabled: tabName === 'payments' }),
      renderItem: ({ item }) => <PaymentRow payment={item} />,
    },
  };
  const { query, renderItem } = tabs[tabName];
  const { refresh, isRefreshing } = useRefresh(() => Promise.all([synchronize(), query.refetch()]));

  return (
    <CardList
      pagedQuery={query}
      renderItem={renderItem}
      header={
        <>
          {header}
          <TopTabs
            options={Object.keys(tabs).map(value => ({ value, label: t(`detail.tab.${value}`) }))}
            value={tabName}
            onChange={setTabName}
            style={{ marginHorizontal: -margin }}
          />
        </>
      }
      empty={
        <QueryState query={query} skeleton={<ListSkeleton rowCount={5} isInset={false} />}>
          <EmptyState icon="text-box-outline" message={t(`detail.empty.${tabName}`)} />
        </QueryState>
      }
      onRefresh={refresh}
      isRefreshing={isRefreshing}
    />
  );
});

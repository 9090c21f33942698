import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBarAction,
  Card,
  CardList,
  EmptyState,
  Figure,
  ListCard,
  ListItem,
  LoadedScreen,
  QueryState,
  Screen,
  TopTabs,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { usePurchases } from '../../queries/purchases';
import { useSupplier, useSupplierEntries } from '../../queries/suppliers';
import { useLayout } from '../../theme';
import { isPositiveAmount } from '../../utils/money';
import { ContactHeading } from '../customers/ContactHeading';
import { PurchaseRow } from '../purchases/PurchaseRow';
import { getBalanceDisplay } from './describeBalance';
import { SupplierActions } from './SupplierActions';
import { SupplierEntryRow } from './SupplierEntryRow';

function SupplierOverview({ supplier }) {
  const { t } = useTranslation('suppliers');
  const { formatMoney } = useFormat();
  const balance = supplier.balance && getBalanceDisplay(supplier.balance);

  return (
    <>
      <ContactHeading contact={supplier} subtitle={supplier.phone} />
      {balance ? (
        <Card>
          <Figure
            label={t(`balance.${balance.kind}`)}
            value={formatMoney(balance.amount)}
            testID="headline-figure"
          />
        </Card>
      ) : null}
    </>
  );
}

function SupplierBody({ supplier, refetchSupplier }) {
  const { t } = useTranslation('suppliers');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { margin } = useLayout();
  const [tab, setTab] = useState('history');
  const entries = useSupplierEntries(supplier.id);
  const purchases = usePurchases({ supplier: supplier.id });
  const query = tab === 'history' ? entries : purchases;
  const openPurchase = purchaseId => navigation.navigate('PurchaseDetail', { purchaseId });
  const hasOpeningBalance =
    Boolean(supplier.opening_balance) && isPositiveAmount(supplier.opening_balance);
  const showsOpeningBalance =
    tab === 'history' && hasOpeningBalance && entries.isSuccess && !entries.hasNextPage;

  const renderItem = ({ item }) =>
    tab === 'history' ? (
      <SupplierEntryRow entry={item} onPress={item.po_id && (() => openPurchase(item.po_id))} />
    ) : (
      <PurchaseRow purchase={item} onPress={() => openPurchase(item.id)} />
    );

  return (
    <CardList
      pagedQuery={query}
      renderItem={renderItem}
      header={
        <>
          <SupplierOverview supplier={supplier} />
          <TopTabs
            options={[
              { value: 'history', label: t('history') },
              { value: 'purchases', label: t('purchases:list.title') },
            ]}
            value={tab}
            onChange={setTab}
            style={{ marginHorizontal: -margin }}
          />
        </>
      }
      empty={
        <QueryState
          query={query}
          isEmpty={!showsOpeningBalance}
          empty={<EmptyState icon="truck-outline" message={t(`empty.${tab}`)} />}
        />
      }
      footer={
        showsOpeningBalance && (
          <ListCard>
            <ListItem
              icon="book-open-outline"
              title={t('openingBalance')}
              value={formatMoney(supplier.opening_balance, { signed: true })}
            />
          </ListCard>
        )
      }
      onRefresh={() => Promise.all([refetchSupplier(), query.refresh()])}
    />
  );
}

export function SupplierDetail({ supplierId }) {
  const { t } = useTranslation('suppliers');
  const navigation = useNavigation();
  const query = useSupplier(supplierId);

  return (
    <LoadedScreen query={query} title={t('purchases:supplier')}>
      {supplier => (
        <Screen
          title={t('purchases:supplier')}
          action={
            <AppBarAction
              label={t('common:edit')}
              onPress={() => navigation.navigate('SupplierForm', { supplierId })}
            />
          }
          footer={<SupplierActions supplier={supplier} />}
          isScrollable={false}
        >
          <SupplierBody supplier={supplier} refetchSupplier={query.refetch} />
        </Screen>
      )}
    </LoadedScreen>
  );
}

export function SupplierDetailScreen({ route }) {
  const { supplierId } = route.params;
  return <SupplierDetail key={supplierId} supplierId={supplierId} />;
}

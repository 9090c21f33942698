import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  Fab,
  Inset,
  ListCard,
  ListDetail,
  ListItem,
  OptionSheet,
  Screen,
  SearchBar,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useHasRoute } from '../../hooks/useHasRoute';
import { useRefresh } from '../../hooks/useRefresh';
import { sumAmounts } from '../../utils/money';
import { ConnectionBanner } from '../queue/ConnectionBanner';
import { CustomerCacheState } from './CustomerCacheState';
import { CustomerDetail } from './CustomerDetailScreen';
import { CustomerRow } from './CustomerRow';
import { CUSTOMER_SORTS, isDebtor, sortCustomers } from './sortCustomers';

function CollectionLink({ debtors, onPress }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();

  return (
    <ListCard>
      <ListItem
        icon="hand-coin-outline"
        iconTone="warning"
        title={t('collection.title')}
        subtitle={t('debtorCount', { count: debtors.length })}
        value={formatMoney(sumAmounts(debtors.map(debtor => debtor.balance)))}
        hasChevron
        onPress={onPress}
      />
    </ListCard>
  );
}

function SortChip({ value, onChange }) {
  const { t } = useTranslation('customers');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip hasMenu icon="sort" label={t(`list.sort.${value}`)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('list.sortTitle')}
        options={CUSTOMER_SORTS.map(sort => ({ value: sort, label: t(`list.sort.${sort}`) }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

export const CustomersScreen = observer(function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const { customers, synchronize } = useStores();
  const { refresh, isRefreshing } = useRefresh(synchronize);
  const hasCollection = useHasRoute('Collection');
  const [search, setSearch] = useState('');
  const [isDebtorsOnly, setIsDebtorsOnly] = useState(false);
  const [sort, setSort] = useState('name');
  const { selectedId, open } = useDetailSelection('CustomerDetail', 'customerId');

  const hasCustomers = customers.all.length > 0;
  const matches = customers.searchCustomers(search);
  const debtors = matches.filter(isDebtor);
  const addCustomer = () => navigation.navigate('CustomerForm');

  const toolbar = (
    <>
      <ConnectionBanner />
      <Inset>
        <SearchBar value={search} onChangeText={setSearch} placeholder={t('list.search')} />
      </Inset>
      <ChipRow>
        <Chip
          label={t('common:all')}
          isSelected={!isDebtorsOnly}
          onPress={() => setIsDebtorsOnly(false)}
        />
        <Chip
          label={t('list.debtorsOnly')}
          isSelected={isDebtorsOnly}
          onPress={() => setIsDebtorsOnly(true)}
        />
        <SortChip value={sort} onChange={setSort} />
      </ChipRow>
    </>
  );

  const list = (
    <Screen
      title={t('list.title')}
      isScrollable={false}
      toolbar={hasCustomers && toolbar}
      fab={hasCustomers && <Fab label={t('list.add')} onPress={addCustomer} />}
    >
      <CustomerCacheState
        isEmpty={!hasCustomers}
        empty={
          <EmptyState
            icon="account-group-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            actionLabel={t('list.add')}
            actionIcon="plus"
            onAction={addCustomer}
          />
        }
      >
        <CardList
          hasFab
          data={sortCustomers(isDebtorsOnly ? debtors : matches, sort)}
          header={
            hasCollection &&
            !search &&
            debtors.length > 0 && (
              <CollectionLink debtors={debtors} onPress={() => navigation.navigate('Collection')} />
            )
          }
          renderItem={({ item }) => (
            <CustomerRow
              customer={item}
              isSelected={item.id === selectedId}
              onPress={() => open(item.id)}
            />
          )}
          empty={
            <EmptyState
              icon={search ? 'account-search-outline' : 'check-circle-outline'}
              title={search ? t('list.noMatchTitle') : t('collection.emptyTitle')}
              message={search ? t('list.noMatchMessage') : t('collection.emptyMessage')}
            />
          }
          onRefresh={refresh}
          isRefreshing={isRefreshing}
        />
      </CustomerCacheState>
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={selectedId && <CustomerDetail key={selectedId} customerId={selectedId} />}
      placeholder={t('list.placeholder')}
    />
  );
});

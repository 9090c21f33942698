import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Fab, Inset, ListDetail, Screen, SearchBar } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useSuppliers } from '../../queries/suppliers';
import { SupplierDetail } from './SupplierDetailScreen';
import { SupplierList } from './SupplierList';

export function SuppliersScreen({ navigation }) {
  const { t } = useTranslation('suppliers');
  const [search, setSearch] = useState('');
  const suppliers = useSuppliers(useDebouncedValue(search.trim()));
  const { selectedId, open } = useDetailSelection('SupplierDetail', 'supplierId');
  const isSelectionListed = suppliers.items.some(supplier => supplier.id === selectedId);

  const empty = search ? (
    <EmptyState icon="magnify" title={t('list.noMatchTitle')} message={t('list.noMatchMessage')} />
  ) : (
    <EmptyState icon="factory" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
  );

  const list = (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <Inset>
          <SearchBar value={search} onChangeText={setSearch} placeholder={t('list.search')} />
        </Inset>
      }
      fab={<Fab label={t('add')} onPress={() => navigation.navigate('SupplierForm')} />}
    >
      <SupplierList
        query={suppliers}
        selectedId={selectedId}
        onSelect={supplier => open(supplier.id)}
        empty={empty}
        hasFab
      />
    </Screen>
  );

  return (
    <ListDetail
      list={list}
      detail={isSelectionListed && <SupplierDetail key={selectedId} supplierId={selectedId} />}
      placeholder={t('list.placeholder')}
    />
  );
}

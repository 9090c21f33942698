import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Avatar, Banner, Button, Icon, ListItem, SearchBar, Sheet, Text } from '../../components';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { CustomerSummary } from './CustomerSummary';
import { NewCustomerSheet } from './NewCustomerSheet';

function CustomerOption({ customer, isSelected, onPress }) {
  const { t } = useTranslation('sell');

  return (
    <ListItem
      leading={<Avatar name={customer?.name} />}
      title={customer?.name ?? t('common:walkIn')}
      subtitle={
        customer ? (
          <CustomerSummary tier={customer.tier} balance={customer.balance} phone={customer.phone} />
        ) : (
          t('customer.walkInHint')
        )
      }
      trailing={isSelected ? <Icon name="check" size={22} color="accent" /> : null}
      aria-selected={isSelected}
      onPress={onPress}
    />
  );
}

const CustomerList = observer(function CustomerList({ query, selectedId, onSelect }) {
  const { t } = useTranslation('sell');
  const { customers } = useStores();

  const renderEmpty = () => {
    if (customers.isLoaded || !customers.error) {
      const emptyText = t(query ? 'customer.noMatch' : 'customer.empty');
      return (
        <Text color="textSecondary" align="center">
          {customers.isLoaded ? emptyText : t('components:state.loading')}
        </Text>
      );
    }
    return (
      <Banner
        tone="error"
        message={getErrorMessage(customers.error)}
        actionLabel={t('common:retry')}
        onAction={customers.refresh}
      />
    );
  };

  return (
    <FlatList
      data={customers.searchCustomers(query)}
      keyExtractor={customer => customer.id}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        query ? null : <CustomerOption isSelected={!selectedId} onPress={() => onSelect(null)} />
      }
      ListEmptyComponent={<View style={styles.empty}>{renderEmpty()}</View>}
      renderItem={({ item }) => (
        <CustomerOption
          customer={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
});

/** Picks a cached customer, or null for a walk-in, or adds a new one. All of it works offline. */
export function CustomerSheet({ isVisible, onClose, selectedId, onSelect }) {
  const { t } = useTranslation('sell');
  const [query, setQuery] = useState('');
  // 'requested' lasts until this sheet has closed, since iOS presents one modal at a time.
  const [form, setForm] = useState({ status: 'closed', initialText: '' });

  const selectCustomer = customer => {
    // Picking the same customer again keeps the tier and payment that the clerk has set.
    if (customer?.id !== selectedId) {
      onSelect(customer);
    }
    onClose();
  };

  const requestForm = () => {
    setForm({ status: 'requested', initialText: query.trim() });
    onClose();
  };

  const finishClosing = () => {
    setQuery('');
    if (form.status === 'requested') {
      setForm({ ...form, status: 'open' });
    }
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onModalHide={finishClosing}
        title={t('common:customer')}
        isTall
        isScrollable={false}
        footer={
          <Button
            variant="tonal"
            icon="account-plus-outline"
            label={t('customer.new')}
            onPress={requestForm}
          />
        }
      >
        <SearchBar
          value={query}
          onChangeText={setQuery}
          placeholder={t('customer.search')}
          style={styles.search}
        />
        <CustomerList query={query} selectedId={selectedId} onSelect={selectCustomer} />
      </Sheet>
      <NewCustomerSheet
        isVisible={form.status === 'open'}
        initialText={form.initialText}
        onClose={() => setForm({ ...form, status: 'closed' })}
        onCreated={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginVertical: spacing.xs, marginHorizontal: spacing.lg },
  empty: { padding: spacing.xl },
});

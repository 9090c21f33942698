import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, PickerField, SearchBar, Sheet } from '../../components';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSaveSupplier, useSuppliers } from '../../queries/suppliers';
import { spacing } from '../../theme';
import { normalizeSearchText } from '../../utils/text';
import { SubmitActions } from '../documentLines/SubmitActions';
import { useSubmission } from '../documentLines/useSubmission';
import { SupplierList } from './SupplierList';

/** Typing a name that no supplier has offers to add it, so a first purchase needs no other screen. */
function SupplierSheet({ isVisible, onClose, selectedId, onSelect }) {
  const { t } = useTranslation('suppliers');
  const [search, setSearch] = useState('');
  const name = search.trim().slice(0, MAX_NAME_LENGTH);
  const suppliers = useSuppliers(useDebouncedValue(name));
  const submission = useSubmission(useSaveSupplier(), onSelect);
  const isNameListed = suppliers.items.some(
    supplier => normalizeSearchText(supplier.name) === normalizeSearchText(name),
  );

  const addAction = name !== '' && !isNameListed && (
    <SubmitActions submission={submission}>
      <Button
        variant={suppliers.items.length > 0 ? 'tonal' : 'filled'}
        icon="plus"
        label={t('field.addNamed', { name })}
        isLoading={submission.isSubmitting}
        onPress={() => submission.submit(() => ({ name }))}
      />
    </SubmitActions>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onModalHide={() => setSearch('')}
      title={t('purchases:supplier')}
      isTall
      isScrollable={false}
      footer={addAction}
    >
      <View style={styles.search}>
        <SearchBar
          value={search}
          onChangeText={setSearch}
          placeholder={t('field.search')}
          testID="supplier-search"
        />
      </View>
      <SupplierList
        query={suppliers}
        selectedId={selectedId}
        onSelect={onSelect}
        empty={<EmptyState icon="factory" message={t(name ? 'field.noMatch' : 'field.empty')} />}
      />
    </Sheet>
  );
}

/** The required `supplier` of a react-hook-form form, as `{id, name}`. */
export function SupplierField({ control, isDisabled }) {
  const { t } = useTranslation('suppliers');
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'supplier',
    rules: { required: t('field.required') },
  });

  const selectSupplier = ({ id, name }) => {
    field.onChange({ id, name });
    setIsOpen(false);
  };

  return (
    <>
      <PickerField
        label={t('purchases:supplier')}
        text={field.value?.name}
        placeholder={t('field.placeholder')}
        error={fieldState.error?.message}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        testID="supplier-field"
      />
      <SupplierSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        selectedId={field.value?.id}
        onSelect={selectSupplier}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

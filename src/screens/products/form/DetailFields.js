import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormAmountField, FormTextField, IconButton, OptionSheet, Row } from '../../../components';
import { useStores } from '../../../context/StoresContext';
import { spacing } from '../../../theme';
import { compareAmounts } from '../../../utils/money';

const MAX_PRICE = '9999999999.99';
const REQUIRED_TEXT = { validate: text => text.trim() !== '' };

export function NameField({ control, isRequired, ...fieldProps }) {
  const { t } = useTranslation('products');
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name="name"
      label={t(isRequired ? 'common:name' : 'form.optionalName')}
      rules={isRequired ? REQUIRED_TEXT : undefined}
      maxLength={200}
      autoCapitalize="words"
    />
  );
}

export function CodeField({ control }) {
  const { t } = useTranslation('products');
  return (
    <FormTextField
      flex
      control={control}
      name="code"
      label={t('form.code')}
      rules={REQUIRED_TEXT}
      maxLength={64}
      autoCapitalize="characters"
      autoCorrect={false}
      selectTextOnFocus
    />
  );
}

/** Takes a new category as text, or an existing one from a sheet. */
export const CategoryField = observer(function CategoryField({ form }) {
  const { t } = useTranslation('products');
  const { categories } = useStores().catalog;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <FormTextField
        flex
        control={form.control}
        name="category"
        label={t('form.category')}
        maxLength={100}
        trailing={
          categories.length > 0 ? (
            <IconButton
              icon="chevron-down"
              iconSize={20}
              color="textSecondary"
              label={t('form.chooseCategory')}
              onPress={() => setIsSheetVisible(true)}
            />
          ) : null
        }
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('form.category')}
        options={categories.map(category => ({ value: category, label: category }))}
        value={form.getValues('category')}
        onSelect={category => form.setValue('category', category, { shouldDirty: true })}
      />
    </>
  );
});

export const PriceFields = observer(function PriceFields({ control }) {
  const { t } = useTranslation('products');
  const { session } = useStores();
  const validate = amount =>
    !amount || compareAmounts(amount, MAX_PRICE) <= 0 || t('form.errors.priceTooHigh');
  const renderField = (name, label, isRequired) => (
    <FormAmountField
      control={control}
      name={name}
      label={label}
      rules={{ required: isRequired, validate }}
      // Amounts without decimals, such as dong, are long and wrap to two fields in a row.
      style={session.store.currency_decimal_count > 0 ? styles.shortField : styles.longField}
    />
  );

  return (
    <Row align="flex-start" isWrapping style={styles.prices}>
      {session.hasPermission('view_cost') ? renderField('cost', t('form.cost')) : null}
      {renderField('wholesalePrice', t('common:tier.wholesale'))}
      {renderField('retailPrice', t('common:tier.retail'), true)}
    </Row>
  );
});

const styles = StyleSheet.create({
  prices: { rowGap: spacing.md },
  shortField: { flexGrow: 1, flexBasis: 88 },
  longField: { flexGrow: 1, flexBasis: 132 },
});

import { isEmpty } from 'lodash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormQuantityField, ListCard, ListItem, QuantitySheet, Text } from '../../../components';
import { MAX_LINE_QTY } from '../../../constants/limits';
import { useStores } from '../../../context/StoresContext';
import { useDraftProduct, useOpeningStock } from './useDraftProduct';
import { VariantSettingsSheet } from './VariantSettingsSheet';

/** The opening stock of a new product, and the reorder points and barcodes of any product. */
export const StockSettings = observer(function StockSettings({ editor, isNew }) {
  const { t } = useTranslation('products');
  const { session } = useStores();
  const { control, setValue } = editor.form;
  const [openSheet, setOpenSheet] = useState(null);
  const draftProduct = useDraftProduct(control);
  const { unitCount, gridProps } = useOpeningStock(control, draftProduct);
  const [barcodes, reorderPoints] = useWatch({ control, name: ['barcodes', 'reorderPoints'] });
  const barcodeError = useFormState({ control, name: 'barcodes' }).errors.barcodes;
  const variants = draftProduct?.variants ?? [];

  const showSheet = sheetName => {
    ['colors', 'sizes'].forEach(editor.addTypedOptions);
    setOpenSheet(sheetName);
  };
  const closeSheet = () => setOpenSheet(null);
  const openingStockText = t('form.openingStockHint', { store: session.store.name });

  return (
    <>
      <ListCard>
        {isNew && session.hasPermission('stocktake') ? (
          <ListItem
            icon="package-variant-closed"
            iconTone="primary"
            title={t('reasons.opening_stock')}
            subtitle={openingStockText}
            value={unitCount > 0 ? t('common:pieceCount', { count: unitCount }) : undefined}
            hasChevron
            disabled={!draftProduct}
            onPress={() => showSheet('openingStock')}
          />
        ) : null}
        <ListItem
          icon="alert-outline"
          iconTone="primary"
          title={t('variants.reorderPoint')}
          subtitle={t(
            isEmpty(reorderPoints) ? 'form.reorderPointHint' : 'form.reorderPointsDiffer',
          )}
          trailing={
            <FormQuantityField
              control={control}
              name="reorderPoint"
              accessibilityLabel={t('variants.reorderPoint')}
              placeholder={isEmpty(reorderPoints) ? '0' : '–'}
              max={MAX_LINE_QTY}
              onChange={() => setValue('reorderPoints', {}, { shouldDirty: true })}
              style={styles.reorderPoint}
            />
          }
        />
        <ListItem
          icon="barcode"
          iconTone={barcodeError ? 'error' : 'primary'}
          title={t('variants.title')}
          subtitle={
            barcodeError ? (
              <Text role="alert" variant="bodySmall" weight="medium" color="error">
                {barcodeError.message}
              </Text>
            ) : (
              t('form.barcodeCount', {
                barcodeCount: variants.filter(({ id }) => barcodes[id]?.trim()).length,
                variantCount: variants.length,
              })
            )
          }
          hasChevron
          disabled={!draftProduct}
          onPress={() => showSheet('variants')}
        />
      </ListCard>
      {draftProduct ? (
        <>
          <QuantitySheet
            {...gridProps}
            isVisible={openSheet === 'openingStock'}
            onClose={closeSheet}
            subtitle={openingStockText}
          />
          <VariantSettingsSheet
            control={control}
            draftProduct={draftProduct}
            isVisible={openSheet === 'variants'}
            onClose={closeSheet}
          />
        </>
      ) : null}
    </>
  );
});

const styles = StyleSheet.create({ reorderPoint: { width: 72 } });

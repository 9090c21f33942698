import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getActiveVariants, showToast } from '../../components';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatVariantName } from '../../utils/text';
import { PickerContext } from './PickerTile';
import { ProductBrowser } from './ProductBrowser';
import { ProductQuantitySheet } from './ProductQuantitySheet';

/**
 * Search, barcode entry, categories and the photo grid over the cached catalogue. A tile opens a
 * ProductQuantitySheet, which receives `sheetProps`; with `addsSingleVariant`, a product that has
 * one variant is added in one tap instead. `ref.openProduct(product)` also opens the sheet.
 * `onPickProduct(product)` and `onScan({product, variant})` replace the default response to a tile
 * and to a barcode.
 */
export function ProductPicker({
  ref,
  renderHeader,
  onAddProduct,
  addsSingleVariant,
  fixedCategory,
  onPickProduct,
  onScan,
  bottomPadding,
  margin,
  ...sheetProps
}) {
  const { t } = useTranslation('picker');
  const [openProduct, setOpenProduct] = useState(null);
  const { quantities, onChange } = sheetProps;
  useImperativeHandle(ref, () => ({ openProduct: setOpenProduct }), []);

  const addUnit = (product, variant) =>
    onChange({ [variant.id]: (quantities[variant.id] ?? 0) + 1 }, product);

  const addScannedUnit = ({ product, variant }) => {
    addUnit(product, variant);
    showToast(t('scanned', { name: `${product.name} ${formatVariantName(variant)}`.trim() }));
  };

  const scanVariant = useStableCallback(onScan ?? addScannedUnit);

  const pickProduct = useStableCallback(product => {
    const variants = getActiveVariants(product);
    Keyboard.dismiss();
    if (onPickProduct) {
      onPickProduct(product);
    } else if (addsSingleVariant && variants.length === 1) {
      addUnit(product, variants[0]);
    } else {
      setOpenProduct(product);
    }
  });

  return (
    <>
      <PickerContext.Provider value={sheetProps}>
        <ProductBrowser
          renderHeader={renderHeader}
          onPickProduct={pickProduct}
          onScan={scanVariant}
          fixedCategory={fixedCategory}
          onAddProduct={onAddProduct}
          bottomPadding={bottomPadding}
          margin={margin}
        />
      </PickerContext.Provider>
      <ProductQuantitySheet
        {...sheetProps}
        product={openProduct}
        onClose={() => setOpenProduct(null)}
      />
    </>
  );
}

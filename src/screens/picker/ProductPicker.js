import { useImperativeHandle, useState } from 'react';
import { Keyboard } from 'react-native';

import { getActiveVariants } from '../../components';
import { useStableCallback } from '../../hooks/useStableCallback';
import { PickerContext } from './PickerTile';
import { ProductBrowser } from './ProductBrowser';
import { ProductQuantitySheet } from './ProductQuantitySheet';

/**
 * Search, barcode entry, categories and the photo grid over the cached catalogue. A tile opens a
 * ProductQuantitySheet, which receives `sheetProps`; with `addsSingleVariant`, a product that has
 * one variant is added in one tap instead. `ref.openProduct(product)` also opens the sheet.
 */
export function ProductPicker({
  ref,
  renderHeader,
  onAddProduct,
  addsSingleVariant,
  bottomPadding,
  margin,
  ...sheetProps
}) {
  const [openProduct, setOpenProduct] = useState(null);
  const { quantities, onChange } = sheetProps;
  useImperativeHandle(ref, () => ({ openProduct: setOpenProduct }), []);

  const addUnit = useStableCallback((product, variant) =>
    onChange({ [variant.id]: (quantities[variant.id] ?? 0) + 1 }, product),
  );

  const pickProduct = useStableCallback(product => {
    const variants = getActiveVariants(product);
    Keyboard.dismiss();
    if (addsSingleVariant && variants.length === 1) {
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
          onScanVariant={addUnit}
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

import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState } from '../../components';
import { MAX_LINE_COUNT } from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { ProductPickerSheet, ProductQuantitySheet } from '../picker';
import { QuickAddSheet } from '../products/QuickAddSheet';
import { LineList } from './LineList';
import { groupByProduct, sumByVariant } from './lines';
import { ProductLines } from './ProductLines';

/** A product stays listed while it has units, or receipts that an edit may not remove. */
const selectShownLines = lines =>
  groupByProduct(lines)
    .filter(group => group.lines.some(line => line.qty > 0 || line.qty_received > 0))
    .flatMap(group => group.lines);

/**
 * The body of a purchase or transfer form. `editor` comes from useEditableLines, and
 * `getLineProps(lines)` adds props to the ProductLines of one product.
 */
export const LineEditor = observer(function LineEditor({
  editor,
  storeId,
  stockRule,
  initialProductId,
  canAddProduct,
  error,
  isDisabled,
  getLineProps,
  header,
  footer,
}) {
  const { t } = useTranslation('documentLines');
  const { catalog } = useStores();
  const [openProduct, setOpenProduct] = useState(catalog.getProduct(initialProductId) ?? null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAddingProduct, setIsAddingProduct] = useState(false);
  const isProductRequested = useRef(false);
  const shownLines = selectShownLines(editor.lines);
  const gridProps = {
    storeId,
    stockRule,
    quantities: sumByVariant(editor.lines),
    onChange: editor.changeQuantities,
  };

  // iOS cannot present a modal while another is closing, so the product sheet waits for the picker.
  const requestProduct = () => {
    isProductRequested.current = true;
    setIsPickerOpen(false);
  };
  const finishPicking = () => {
    setIsAddingProduct(isProductRequested.current);
    isProductRequested.current = false;
  };

  const removeProduct = product => {
    editor.changeQuantities(Object.fromEntries(product.variants.map(({ id }) => [id, 0])), product);
    setOpenProduct(null);
  };

  const renderLines = lines => (
    <ProductLines
      lines={lines}
      error={error}
      onPress={
        isDisabled
          ? undefined
          : product => setOpenProduct(catalog.getProduct(product.id) ?? product)
      }
      onFix={editor.changeQuantities}
      {...getLineProps?.(lines)}
    />
  );

  return (
    <>
      <LineList
        lines={shownLines}
        hint={t('tapToEdit')}
        renderLines={renderLines}
        header={header}
        empty={<EmptyState message={t('noLines')} />}
        footer={
          <>
            {editor.isOverLimit ? (
              <Banner tone="error" message={t('tooManyLines', { max: MAX_LINE_COUNT })} />
            ) : null}
            <Button
              variant="tonal"
              icon="plus"
              label={t(shownLines.length > 0 ? 'addMoreStyles' : 'addStyles')}
              disabled={isDisabled}
              onPress={() => setIsPickerOpen(true)}
              testID="add-styles"
            />
            {footer}
          </>
        }
      />
      <ProductPickerSheet
        {...gridProps}
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onModalHide={finishPicking}
        onAddProduct={canAddProduct ? requestProduct : undefined}
      />
      <ProductQuantitySheet
        {...gridProps}
        product={openProduct}
        onClose={() => setOpenProduct(null)}
        onRemove={removeProduct}
      />
      {canAddProduct ? (
        <QuickAddSheet
          isVisible={isAddingProduct}
          hasOpeningStock={false}
          onClose={() => setIsAddingProduct(false)}
          onCreated={setOpenProduct}
        />
      ) : null}
    </>
  );
});

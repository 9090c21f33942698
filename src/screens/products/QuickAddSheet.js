import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  FieldFrame,
  Fieldset,
  QuantityGrid,
  Row,
  Sheet,
  showToast,
} from '../../components';
import { useStores } from '../../context/StoresContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { CodeField, NameField, PriceFields } from './form/DetailFields';
import { PhotoField } from './form/PhotoField';
import { SaveActions } from './form/SaveActions';
import { useDraftProduct, useOpeningStock } from './form/useDraftProduct';
import { useProductForm } from './form/useProductForm';
import { VariantFields } from './form/VariantFields';

function OpeningStockGrid({ control }) {
  const { t } = useTranslation('products');
  const draftProduct = useDraftProduct(control);
  const { gridProps } = useOpeningStock(control, draftProduct);

  return (
    draftProduct && (
      <>
        <Divider />
        <FieldFrame label={t('quickAdd.quantities')}>
          <QuantityGrid {...gridProps} />
        </FieldFrame>
      </>
    )
  );
}

/**
 * Adds a product in one sheet. `onCreated(product)` is called after the sheet has closed, so it may
 * open another. Closing without saving keeps the entries for the next time.
 */
export const QuickAddSheet = observer(function QuickAddSheet({
  isVisible,
  onClose,
  onCreated,
  hasOpeningStock = true,
}) {
  const { t } = useTranslation('products');
  const { session } = useStores();
  const createdProduct = useRef(null);
  const editor = useProductForm({
    onSaved(product) {
      createdProduct.current = product;
      onClose();
    },
  });
  const { control } = editor.form;
  const hasEntries = editor.form.formState.isDirty;

  // The suggested code follows the catalogue as it is when the sheet opens.
  const refreshSuggestedCode = useStableCallback(() => hasEntries || editor.restart());
  useEffect(() => {
    if (isVisible) {
      refreshSuggestedCode();
    }
  }, [isVisible, refreshSuggestedCode]);

  const finishClosing = () => {
    const product = createdProduct.current;
    if (product) {
      createdProduct.current = null;
      editor.restart();
      showToast(t('form.saved'));
      onCreated?.(product);
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => editor.isSaving || onClose()}
      onModalHide={finishClosing}
      title={t('form.newTitle')}
      footer={<SaveActions editor={editor} />}
    >
      <Fieldset isDisabled={editor.isLocked}>
        <PhotoField control={control} />
        <Row align="flex-start">
          <NameField control={control} flex={1.6} />
          <CodeField control={control} />
        </Row>
        <PriceFields control={control} />
        <VariantFields editor={editor} />
        {hasOpeningStock && session.hasPermission('stocktake') ? (
          <OpeningStockGrid control={control} />
        ) : null}
      </Fieldset>
    </Sheet>
  );
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DetailSkeleton,
  Fieldset,
  QueryState,
  Row,
  Screen,
  showToast,
} from '../../../components';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useProduct } from '../../../queries/products';
import { spacing } from '../../../theme';
import { CategoryField, CodeField, NameField, PriceFields } from './DetailFields';
import { PhotoField } from './PhotoField';
import { ArchiveAction, DeleteButton } from './ProductStatusActions';
import { SaveActions } from './SaveActions';
import { StockSettings } from './StockSettings';
import { useProductForm } from './useProductForm';
import { VariantFields } from './VariantFields';

function ProductForm({ product }) {
  const { t } = useTranslation('products');
  const navigation = useNavigation();
  const editor = useProductForm({ product, onSaved: finishSaving });
  const { control, formState } = editor.form;
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);

  function finishSaving() {
    showToast(t('form.saved'));
    close();
  }

  function close() {
    leaveScreen();
  }

  // The screens below this one show the product, which may no longer exist.
  function closeAll() {
    leaveScreen(() => navigation.popToTop());
  }

  return (
    <Screen
      title={t(product ? 'form.editTitle' : 'form.newTitle')}
      backIcon="close"
      action={product && <ArchiveAction product={product} onDone={close} />}
      footer={<SaveActions editor={editor} />}
    >
      <Fieldset isDisabled={editor.isLocked}>
        <PhotoField control={control} />
        <Card gap={spacing.md}>
          <NameField control={control} isRequired />
          <Row align="flex-start">
            <CodeField control={control} />
            <CategoryField form={editor.form} />
          </Row>
          <PriceFields control={control} />
        </Card>
        <Card gap={spacing.md}>
          <VariantFields editor={editor} />
        </Card>
        <StockSettings editor={editor} isNew={!product} />
        {product && <DeleteButton product={product} onDone={closeAll} />}
      </Fieldset>
    </Screen>
  );
}

/** Opens the form on a product that was fetched just now, and ignores later refetches. */
function ProductLoader({ productId }) {
  const { t } = useTranslation('products');
  const [product, setProduct] = useState(null);
  const query = useProduct(productId, { enabled: !product });

  if (product) {
    return <ProductForm product={product} />;
  }
  if (query.isSuccess && query.isFetchedAfterMount) {
    setProduct(query.data);
  }
  return (
    <Screen title={t('form.editTitle')} backIcon="close" isScrollable={false}>
      <QueryState
        query={{ error: query.error, refetch: query.refetch, isPending: true }}
        skeleton={<DetailSkeleton />}
      />
    </Screen>
  );
}

export function ProductFormScreen({ route }) {
  const productId = route.params?.productId;
  return productId ? <ProductLoader key={productId} productId={productId} /> : <ProductForm />;
}

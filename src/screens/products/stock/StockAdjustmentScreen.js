import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  countUnits,
  FieldFrame,
  Fieldset,
  QuantityGrid,
  Screen,
  SegmentedControl,
  showToast,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useStores } from '../../../context/StoresContext';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useCreateStockAdjustment } from '../../../queries/stock';
import { getErrorMessage, getFailingLines } from '../../../utils/errors';
import { formatVariantName } from '../../../utils/text';
import { CachedProduct } from '../CachedProduct';
import { ProductHeading } from '../ProductHeading';
import { selectStockedVariants, useStoreStock } from './useStoreStock';

const SIGNS_BY_REASON = { damaged: -1, lost: -1, found: 1, opening_stock: 1 };

function describeError(t, error, product) {
  const failingLines = getFailingLines(error);
  const variant = product.variants.find(candidate => failingLines[candidate.id]);
  if (!variant) {
    return getErrorMessage(error);
  }
  return t('adjustment.insufficientStock', {
    name: formatVariantName(variant) || product.name,
    qty: failingLines[variant.id].available_qty,
  });
}

const AdjustmentForm = observer(function AdjustmentForm({ product, storeId, missingQuantities }) {
  const { t } = useTranslation('products');
  const { formatNumber } = useFormat();
  const { session } = useStores();
  const store = session.getStore(storeId ?? session.storeId);
  const storeStock = useStoreStock(product).stores.find(candidate => candidate.id === store.id);
  // The units that a sale lacks are in the buyer's hands, so they have been found.
  const [reason, setReason] = useState(missingQuantities ? 'found' : 'damaged');
  const [quantities, setQuantities] = useState(missingQuantities ?? {});
  const adjustment = useCreateStockAdjustment();

  const getQty = id => storeStock?.getQty(id) ?? 0;
  const stockedProduct = selectStockedVariants(product, getQty);
  const { variants } = stockedProduct;
  const sign = SIGNS_BY_REASON[reason];
  const unitCount = countUnits(variants, quantities);
  const { leaveScreen } = useUnsavedChangesGuard(unitCount > 0 && quantities !== missingQuantities);

  const getCaption = ({ id }) => {
    const qtyText = formatNumber(getQty(id));
    return quantities[id]
      ? `${qtyText} → ${formatNumber(getQty(id) + sign * quantities[id])}`
      : t('history.remaining', { qty: qtyText });
  };

  const save = () => {
    // Each variant has one line, so its ID also identifies the line in a refusal.
    const lines = variants
      .filter(({ id }) => quantities[id] > 0)
      .map(({ id }) => ({ id, variant_id: id, delta: sign * quantities[id] }));
    const onSuccess = () => {
      showToast(t('adjustment.saved'));
      leaveScreen();
    };
    adjustment.mutate({ store_id: store.id, reason, lines }, { onSuccess });
  };

  const footer = (
    <>
      {adjustment.error ? (
        <Banner tone="error" message={describeError(t, adjustment.error, product)} />
      ) : null}
      <Button
        label={t(adjustment.isRequestFrozen ? 'common:retry' : 'adjustment.save')}
        amount={unitCount > 0 ? (sign > 0 ? '+' : '') + formatNumber(sign * unitCount) : undefined}
        disabled={unitCount === 0}
        isLoading={adjustment.isPending}
        onPress={save}
      />
    </>
  );

  return (
    <Screen title={t('adjustment.title')} subtitle={store.name} backIcon="close" footer={footer}>
      <ProductHeading product={product} />
      <Fieldset isDisabled={adjustment.isPending || adjustment.isRequestFrozen}>
        <FieldFrame helper={t(sign > 0 ? 'adjustment.increaseHint' : 'adjustment.decreaseHint')}>
          <SegmentedControl
            options={Object.keys(SIGNS_BY_REASON).map(value => ({
              value,
              label: t(`adjustment.reasons.${value}`),
            }))}
            value={reason}
            onChange={setReason}
          />
        </FieldFrame>
        <Card>
          <QuantityGrid
            product={stockedProduct}
            quantities={quantities}
            onChange={changes => setQuantities(current => ({ ...current, ...changes }))}
            getCaption={getCaption}
            hasSizeRuns={reason === 'opening_stock'}
          />
        </Card>
      </Fieldset>
    </Screen>
  );
});

/** Params: `productId`, optionally `storeId` and a sale's `missingQuantities` by variant ID. */
export function StockAdjustmentScreen({ route }) {
  const { t } = useTranslation('products');
  const { productId, storeId, missingQuantities } = route.params;
  return (
    <CachedProduct productId={productId} title={t('adjustment.title')}>
      {product => (
        <AdjustmentForm product={product} storeId={storeId} missingQuantities={missingQuantities} />
      )}
    </CachedProduct>
  );
}

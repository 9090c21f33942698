import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Card, LoadedScreen, Screen, showToast } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { usePurchase, useSavePurchase } from '../../queries/purchases';
import { LineEditor } from '../documentLines/LineEditor';
import { NoteField } from '../documentLines/NoteField';
import { SubmitActions } from '../documentLines/SubmitActions';
import { useEditableLines } from '../documentLines/useEditableLines';
import { useSubmission } from '../documentLines/useSubmission';
import { SupplierField } from '../suppliers/SupplierField';
import { CostOfferSheet } from './CostOfferSheet';
import { PurchaseFormActions } from './PurchaseFormActions';
import { formatLinesCost } from './purchaseLines';
import { UnitCostField } from './UnitCostField';
import { useCostOffer } from './useCostOffer';
import { hasInvalidCost, useUnitCosts } from './useUnitCosts';

const toRequestLine = line => ({
  id: line.id,
  variant_id: line.variant_id,
  qty_ordered: line.qty,
  unit_cost: line.unit_cost,
});

const PurchaseForm = observer(function PurchaseForm({
  navigation,
  purchase,
  supplier = null,
  initialLines = [],
  productId,
}) {
  const { t } = useTranslation('purchases');
  const { formatMoney } = useFormat();
  const { session } = useStores();
  const storeId = purchase?.store_id ?? session.storeId;
  const canViewCost = session.hasPermission('view_cost');
  const form = useForm({ defaultValues: { supplier, note: purchase?.note ?? '' } });
  const [pendingStatus, setPendingStatus] = useState();
  const { askCostUpdate, sheetProps } = useCostOffer();

  const submission = useSubmission(useSavePurchase(purchase?.id), finishSaving);
  const editor = useEditableLines(initialLines, submission.clearError);
  const costs = useUnitCosts(editor.lines, canViewCost);
  const { leaveScreen } = useUnsavedChangesGuard(
    form.formState.isDirty || editor.isDirty || costs.isDirty || submission.isRequestFrozen,
  );
  const lines = costs.addUnitCosts(editor.filledLines);

  function finishSaving(savedPurchase) {
    const hasAddedStock = !purchase && savedPurchase.status === 'received';
    showToast(t(hasAddedStock ? 'documentLines:stockReceived' : 'common:saved'));
    if (purchase) {
      leaveScreen();
    } else {
      leaveScreen(() => navigation.replace('PurchaseDetail', { purchaseId: savedPurchase.id }));
    }
  }

  async function buildRequest(values, status) {
    const request = {
      supplier_id: values.supplier.id,
      note: values.note,
      lines: lines.map(toRequestLine),
    };
    if (purchase) {
      return request;
    }
    const shouldUpdateCost = status === 'received' && (await askCostUpdate(lines));
    return shouldUpdateCost === null
      ? null
      : { ...request, store_id: storeId, status, update_cost: shouldUpdateCost };
  }

  function savePurchase(status) {
    setPendingStatus(status);
    form.handleSubmit(values => submission.submit(() => buildRequest(values, status)))();
  }

  const getLineProps = productLines => {
    const costLines = costs.addUnitCosts(productLines);
    return {
      amount: formatLinesCost(costLines, formatMoney),
      children: canViewCost && (
        <UnitCostField
          lines={costLines}
          isDisabled={submission.isLocked}
          onChange={costs.setUnitCost}
        />
      ),
    };
  };

  return (
    <Screen
      title={purchase ? t('form.editTitle', { number: purchase.number }) : t('newPurchase')}
      subtitle={session.getStore(storeId)?.name}
      backIcon="close"
      isScrollable={false}
      footer={
        <SubmitActions submission={submission}>
          {form.formState.errors.supplier ? (
            <Banner tone="error" message={t('suppliers:field.required')} />
          ) : null}
          <PurchaseFormActions
            isNew={!purchase}
            amount={formatLinesCost(lines, formatMoney)}
            canSave={editor.canSave && !lines.some(hasInvalidCost)}
            isSaving={submission.isSubmitting}
            pendingStatus={pendingStatus}
            onSave={savePurchase}
          />
        </SubmitActions>
      }
    >
      <LineEditor
        editor={editor}
        storeId={storeId}
        stockRule="show"
        initialProductId={productId}
        canAddProduct={session.hasPermission('edit_products')}
        error={submission.error}
        isDisabled={submission.isLocked}
        getLineProps={getLineProps}
        header={
          <Card>
            <SupplierField
              control={form.control}
              isDisabled={submission.isLocked || purchase?.qty_received > 0}
            />
          </Card>
        }
        footer={<NoteField control={form.control} isDisabled={submission.isLocked} />}
      />
      <CostOfferSheet {...sheetProps} />
    </Screen>
  );
});

/** A new order may start from the params `productId`, `supplier` (`{id, name}`) and `lines`. */
export function PurchaseFormScreen({ navigation, route }) {
  const { purchaseId, productId, supplier, lines } = route.params ?? {};
  const { t } = useTranslation('purchases');
  const query = usePurchase(purchaseId);

  if (!purchaseId) {
    return (
      <PurchaseForm
        navigation={navigation}
        supplier={supplier}
        initialLines={lines}
        productId={productId}
      />
    );
  }
  return (
    <LoadedScreen query={query} title={t('purchase')} backIcon="close">
      {purchase => (
        <PurchaseForm
          navigation={navigation}
          purchase={purchase}
          supplier={{ id: purchase.supplier_id, name: purchase.supplier_name }}
          initialLines={purchase.lines.map(line => ({ ...line, qty: line.qty_ordered }))}
        />
      )}
    </LoadedScreen>
  );
}

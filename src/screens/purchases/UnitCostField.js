import { useTranslation } from 'react-i18next';

import { AmountField } from '../../components';

/** Edits the cost of those of one product's `lines` that have no receipts. */
export function UnitCostField({ lines, isDisabled, onChange }) {
  const { t } = useTranslation('purchases');
  const line = lines.find(({ qty, qty_received: receivedQty }) => qty > 0 && !receivedQty);
  if (!line) {
    return null;
  }

  // The key drops the field's typed text when the list recycles its row for another product.
  return (
    <AmountField
      key={line.product_id}
      isInline
      label={t('form.unitCost')}
      value={line.unit_cost}
      error={line.unit_cost === '' ? t('common:validation.required') : undefined}
      editable={!isDisabled}
      onChange={amount => onChange(line.product_id, amount)}
      testID={`unit-cost-${line.product_code}`}
    />
  );
}

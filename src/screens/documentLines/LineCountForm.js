import { mapValues, sumBy } from 'lodash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, Button, QuantitySheet, Screen, showToast } from '../../components';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { LineList } from './LineList';
import { allocateQuantities, sumByVariant } from './lines';
import { ProductLines } from './ProductLines';
import { SubmitActions } from './SubmitActions';
import { useSubmission } from './useSubmission';

/**
 * A screen that counts some of the units of `lines`, at most `getLimit(line)` each: what arrived or
 * what goes back. The callbacks receive the lines with their count as `qty`. `buildRequest` may be
 * asynchronous, and returns null to stay on the screen.
 */
export function LineCountForm({
  title,
  subtitle,
  lines,
  getLimit,
  startsFull,
  allowsZero,
  mutation,
  buildRequest,
  getSubmitLabel,
  getAmount,
  successMessage,
  renderHeader,
  footer,
}) {
  const { t } = useTranslation('documentLines');
  const [changes, setChanges] = useState(null);
  const [openProduct, setOpenProduct] = useState(null);
  const { leaveScreen } = useUnsavedChangesGuard(changes !== null || mutation.isRequestFrozen);
  const submission = useSubmission(mutation, () => {
    showToast(successMessage);
    leaveScreen();
  });

  const openLines = lines.filter(line => getLimit(line) > 0);
  const limits = sumByVariant(openLines, getLimit);
  const zeros = mapValues(limits, () => 0);
  const quantities = { ...(startsFull ? limits : zeros), ...changes };
  const countedLines = allocateQuantities(openLines, quantities, getLimit);
  const unitCount = sumBy(countedLines, 'qty');
  const isFull = unitCount === sumBy(openLines, getLimit);

  const changeQuantities = gridChanges => {
    setChanges(current => ({ ...current, ...mapValues(gridChanges, qty => qty ?? 0) }));
    submission.clearError();
  };

  const renderLines = productLines => (
    <ProductLines
      lines={productLines}
      caption={t('countOfTotal', {
        qty: sumBy(productLines, 'qty'),
        total: sumBy(productLines, getLimit),
      })}
      amount={getAmount?.(productLines)}
      error={submission.error}
      onPress={submission.isLocked ? undefined : setOpenProduct}
      onFix={changeQuantities}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      backIcon="close"
      isScrollable={false}
      action={
        <AppBarAction
          label={t(isFull ? 'common:clear' : 'common:all')}
          disabled={submission.isLocked}
          onPress={() => changeQuantities(isFull ? zeros : limits)}
        />
      }
      footer={
        <SubmitActions submission={submission}>
          <Button
            label={getSubmitLabel(unitCount)}
            amount={getAmount?.(countedLines)}
            disabled={unitCount === 0 && !allowsZero}
            isLoading={submission.isSubmitting}
            onPress={() => submission.submit(() => buildRequest(countedLines))}
            testID="submit-count"
          />
        </SubmitActions>
      }
    >
      <LineList
        lines={countedLines}
        hint={t('tapToEdit')}
        renderLines={renderLines}
        header={renderHeader(countedLines)}
        footer={footer}
      />
      <QuantitySheet
        isVisible={openProduct !== null}
        onClose={() => setOpenProduct(null)}
        product={openProduct}
        quantities={sumByVariant(countedLines)}
        onChange={changeQuantities}
        getLimit={variant => limits[variant.id] ?? 0}
        getCaption={variant => t('ofTotal', { total: limits[variant.id] ?? 0 })}
        isLimitStrict
      />
    </Screen>
  );
}

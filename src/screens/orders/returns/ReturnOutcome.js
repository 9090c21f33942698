import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Column,
  PaymentMethodPicker,
  SegmentedControl,
  Skeleton,
  SummaryRow,
  Text,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errors';
import { addAmounts, isPositiveAmount, negateAmount, subtractAmounts } from '../../../utils/money';

/** Returns the one figure that the return or exchange ends in. */
function getFinalFigure({ preview, amountDue, isOnAccount }) {
  if (isPositiveAmount(amountDue)) {
    return {
      labelKey: isOnAccount ? 'outcome.addedToBalance' : 'outcome.toPay',
      amount: amountDue,
    };
  }
  return { labelKey: 'outcome.refund', amount: preview.refund_amount };
}

/** Returns what stays owed on an exchange's new order because the return settles older debt. */
function getCarriedDebt({ preview, exchange, amountDue }) {
  return subtractAmounts(subtractAmounts(exchange.total, preview.exchange_credit), amountDue);
}

/** Returns the signed amounts that lead from the returned value to the final figure. */
function listSteps(form) {
  const { preview, exchange, isExchange } = form;
  const debtReduction = addAmounts(preview.owed_reduction, preview.other_debt_reduction);
  if (!isExchange) {
    return [
      ['outcome.owedReduction', preview.owed_reduction],
      ['outcome.writeOffReduction', preview.write_off_reduction],
      ['outcome.otherDebtReduction', preview.other_debt_reduction],
    ];
  }
  return [
    ['outcome.writeOffReduction', preview.write_off_reduction],
    ['outcome.newItems', exchange.total],
    ['outcome.balanceReduction', subtractAmounts(debtReduction, getCarriedDebt(form))],
  ];
}

function SettlementFields({ form, hasCustomer }) {
  const { t } = useTranslation('orders');
  const canUseAccount = hasCustomer && isPositiveAmount(form.amountDue);
  const hasMethod = form.isPaymentTaken || isPositiveAmount(form.preview.refund_amount);

  return (
    <>
      {canUseAccount ? (
        <SegmentedControl
          value={form.isOnAccount ? 'onAccount' : 'now'}
          onChange={value => form.setIsOnAccount(value === 'onAccount')}
          options={[
            { value: 'now', label: t('exchange.payNow') },
            { value: 'onAccount', label: t('exchange.onAccount') },
          ]}
        />
      ) : null}
      {hasMethod ? <PaymentMethodPicker value={form.method} onChange={form.setMethod} /> : null}
    </>
  );
}

/** The server's calculation, shown before anything is recorded. `form` is from `useReturnForm`. */
export function ReturnOutcome({ form, hasCustomer }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const { preview, previewQuery } = form;

  if (previewQuery.isError) {
    return (
      <Banner
        tone="error"
        message={getErrorMessage(previewQuery.error)}
        actionLabel={t('common:retry')}
        onAction={previewQuery.refetch}
      />
    );
  }
  if (!preview) {
    return <Skeleton height={96} />;
  }

  const { labelKey, amount } = getFinalFigure(form);
  const steps = listSteps(form).filter(([, stepAmount]) => isPositiveAmount(stepAmount));
  const carriedDebt = getCarriedDebt(form);
  // The steps are taken off the value for a refund, and the value off the steps for a payment.
  const isPayment = isPositiveAmount(form.amountDue);
  const formatSigned = (value, isDeducted) => formatMoney(isDeducted ? negateAmount(value) : value);

  return (
    <Card gap={spacing.md}>
      <Column testID="return-outcome">
        <SummaryRow label={t('outcome.value')} value={formatSigned(preview.amount, isPayment)} />
        {steps.map(([key, stepAmount]) => (
          <SummaryRow key={key} label={t(key)} value={formatSigned(stepAmount, !isPayment)} />
        ))}
        <SummaryRow
          label={t(labelKey)}
          value={formatMoney(amount)}
          isStrong
          testID="return-figure"
        />
      </Column>
      {isPositiveAmount(carriedDebt) ? (
        <Text variant="bodySmall" color="textSecondary">
          {t('exchange.carriedDebt', { amount: formatMoney(carriedDebt) })}
        </Text>
      ) : null}
      {preview.is_permitted ? (
        <SettlementFields form={form} hasCustomer={hasCustomer} />
      ) : (
        <Banner tone="warning" message={t('return.needsPermission')} />
      )}
    </Card>
  );
}

import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, Column, Row, SummaryRow, Text } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { isPositiveAmount, negateAmount } from '../../utils/money';

/** Returns the one figure that the clerk acts on: what is still owed, or the change to give. */
function getOutcome({ customer, settlement: { owed, change } }) {
  if (isPositiveAmount(owed)) {
    return {
      kind: customer ? 'owed' : 'unpaid',
      amount: owed,
      color: customer ? 'warning' : 'error',
    };
  }
  return { kind: 'change', amount: change, color: isPositiveAmount(change) ? 'success' : 'text' };
}

const CreditLimitWarning = observer(function CreditLimitWarning() {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { creditExcess, customer } = useStores().cart.current;

  return creditExcess ? (
    <Banner
      tone="warning"
      message={t('credit.warning', {
        excess: formatMoney(creditExcess),
        limit: formatMoney(customer.credit_limit),
      })}
    />
  ) : null;
});

/** What the payment leaves owed or as change, and the customer's balance before and after. */
export const PaymentSummary = observer(function PaymentSummary({ isCompact }) {
  const { t } = useTranslation('sell');
  const { formatMoney } = useFormat();
  const { current } = useStores().cart;
  const { customer, previousBalance, newBalance, settlement } = current;
  const { kind, amount, color } = getOutcome(current);
  const hasBalance =
    customer && (isPositiveAmount(previousBalance) || isPositiveAmount(newBalance));

  const compactSummary = (
    <Row justify="space-between" isWrapping gap={spacing.xs}>
      <Text variant="bodySmall" color="textSecondary" isNumeric>
        {hasBalance
          ? t('payment.balanceChange', {
              before: formatMoney(previousBalance),
              after: formatMoney(newBalance),
            })
          : ''}
      </Text>
      <Text weight="bold" color={color} isNumeric testID="payment-outcome">
        {t(`outcomeShort.${kind}`, { amount: formatMoney(amount) })}
      </Text>
    </Row>
  );

  const fullSummary = (
    <Column>
      <SummaryRow
        isStrong
        label={t(`outcome.${kind}`)}
        value={formatMoney(amount)}
        valueColor={color}
        testID="payment-outcome"
      />
      {hasBalance ? (
        <SummaryRow label={t('payment.previousBalance')} value={formatMoney(previousBalance)} />
      ) : null}
      {isPositiveAmount(settlement.debtPaid) ? (
        <SummaryRow
          label={t('payment.debtPaid')}
          value={formatMoney(negateAmount(settlement.debtPaid))}
          valueColor="success"
        />
      ) : null}
      {hasBalance ? (
        <SummaryRow label={t('payment.newBalance')} value={formatMoney(newBalance)} />
      ) : null}
    </Column>
  );

  return (
    <Column gap={spacing.sm}>
      {isCompact ? compactSummary : fullSummary}
      <CreditLimitWarning />
    </Column>
  );
});

import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Figure, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { isPositiveAmount, negateAmount } from '../../utils/money';

export function CashSummaryCard({ summary, range, method }) {
  const { t } = useTranslation('cash');
  const { formatDate, formatMoney, getToday } = useFormat();
  const balanceLabel =
    range.endDate >= getToday()
      ? t('journal.currentBalance')
      : t('journal.balanceOn', { date: formatDate(range.endDate) });
  const methodLabel = method ? t(`common:method.${method}`) : t('journal.allMethods');

  return (
    <Card gap={spacing.sm}>
      <Figure
        label={`${balanceLabel} · ${methodLabel}`}
        value={formatMoney(summary.closing_balance)}
        testID="cash-balance"
      />
      <Divider />
      <Column>
        <SummaryRow
          label={t('journal.openingBalance', { date: formatDate(range.startDate, 'short') })}
          value={formatMoney(summary.opening_balance)}
        />
        <SummaryRow
          label={t('journal.moneyIn')}
          value={formatMoney(summary.money_in, { signed: true })}
          valueColor={isPositiveAmount(summary.money_in) ? 'success' : 'text'}
        />
        <SummaryRow
          label={t('journal.moneyOut')}
          value={formatMoney(negateAmount(summary.money_out))}
        />
      </Column>
    </Card>
  );
}

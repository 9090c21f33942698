import { useTranslation } from 'react-i18next';

import { Column, Divider, Figure, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme';
import { isPositiveAmount } from '../../utils/money';

export function CashEntryDetails({ entry }) {
  const { t } = useTranslation('cash');
  const { formatMoney, formatDateTime } = useFormat();
  const isMoneyIn = isPositiveAmount(entry.amount);
  const details = [
    [t('common:date'), formatDateTime(entry.occurred_at)],
    [isMoneyIn ? t('entry.from') : t('entry.to'), entry.counterparty_name],
    [t('expenses:category'), entry.expense_category],
    [t('method'), t(`common:method.${entry.method}`)],
    [t('entry.recordedBy'), entry.created_by_name],
    [t('common:note'), entry.note],
    [t('entry.balanceAfter'), formatMoney(entry.running_balance)],
  ].filter(([, value]) => value);

  return (
    <Column gap={spacing.sm}>
      <Figure
        label={isMoneyIn ? t('journal.moneyIn') : t('journal.moneyOut')}
        value={formatMoney(entry.amount, { signed: true })}
        color={isMoneyIn ? 'success' : 'text'}
      />
      <Divider />
      <Column>
        {details.map(([label, value]) => (
          <SummaryRow key={label} label={label} value={value} />
        ))}
      </Column>
    </Column>
  );
}

import { useTranslation } from 'react-i18next';

import { Column, SummaryRow } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { makeStyles, radii, spacing } from '../../../theme';
import { isPositiveAmount } from '../../../utils/money';

/** What a void does to stock and debt, and what to hand back. */
export function VoidOutcome({ preview }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const styles = useStyles();

  const renderAmount = (label, amount) =>
    isPositiveAmount(amount) ? <SummaryRow label={label} value={formatMoney(amount)} /> : null;

  return (
    <Column style={styles.outcome} testID="void-outcome">
      {preview.is_counted_since_sale ? null : (
        <SummaryRow
          label={t('void.restocked')}
          value={t('common:pieceCount', { count: preview.unit_count })}
        />
      )}
      {renderAmount(t('outcome.owedReduction'), preview.owed_reduction)}
      {renderAmount(t('outcome.otherDebtReduction'), preview.other_debt_reduction)}
      {preview.refunds.map(({ method, amount }) => (
        <SummaryRow
          key={method}
          label={t('void.handBack', { method: t(`common:method.${method}`) })}
          value={formatMoney(amount)}
          isStrong
        />
      ))}
      {preview.refunds.length === 0 ? <SummaryRow label={t('void.noRefund')} isStrong /> : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outcome: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

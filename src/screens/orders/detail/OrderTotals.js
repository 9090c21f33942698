import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, SummaryRow } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { spacing } from '../../../theme';
import { isPositiveAmount, negateAmount } from '../../../utils/money';

export function OrderTotals({ order }) {
  const { t } = useTranslation('common');
  const { formatMoney } = useFormat();

  return (
    <Column style={styles.totals}>
      <SummaryRow
        label={`${t('subtotal')} · ${t('pieceCount', { count: order.unit_count })}`}
        value={formatMoney(order.subtotal)}
      />
      {isPositiveAmount(order.discount) ? (
        <SummaryRow label={t('discount')} value={formatMoney(negateAmount(order.discount))} />
      ) : null}
      <SummaryRow
        label={t('total')}
        value={formatMoney(order.total)}
        isStrong
        testID="order-total"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});

import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { isPositiveAmount } from '../../utils/money';

/** With `hasAmount`, an open order says how much it owes. */
export function OrderStatusBadge({ order, hasAmount }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();

  if (order.status === 'voided') {
    return <StatusBadge tone="neutral" label={t('status.voided')} />;
  }
  if (order.unit_count === 0) {
    return <StatusBadge tone="neutral" icon="undo-variant" label={t('status.returned')} />;
  }
  if (order.status === 'paid') {
    return <StatusBadge tone="success" icon="check" label={t('status.paid')} />;
  }
  if (hasAmount) {
    const amount = formatMoney(order.amount_owed);
    return <StatusBadge tone="warning" label={t('status.owes', { amount })} />;
  }
  return isPositiveAmount(order.paid) ? (
    <StatusBadge tone="warning" icon="circle-half-full" label={t('status.partlyPaid')} />
  ) : (
    <StatusBadge tone="warning" icon="circle-outline" label={t('status.unpaid')} />
  );
}

import { useTranslation } from 'react-i18next';

import { Banner, Card, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { getPaidAmount, getSubtotal, summarizeRequest } from '../../models/queueEntry';
import {
  isNegativeAmount,
  isPositiveAmount,
  negateAmount,
  subtractAmounts,
  ZERO_AMOUNT,
} from '../../utils/money';

/** The totals of `request`, and the money that changes hands if it differs from `storedRequest`. */
export function OrderTotals({ request, storedRequest }) {
  const { t } = useTranslation('queue');
  const { formatMoney } = useFormat();
  const discount = request.discount ?? ZERO_AMOUNT;
  const total = summarizeRequest('order', request).amount;
  const paidAmount = getPaidAmount(request);
  const amountOwed = subtractAmounts(total, paidAmount);
  const paidChange = subtractAmounts(paidAmount, getPaidAmount(storedRequest));

  return (
    <>
      <Card>
        {isPositiveAmount(discount) && (
          <>
            <SummaryRow label={t('common:subtotal')} value={formatMoney(getSubtotal(request))} />
            <SummaryRow label={t('common:discount')} value={formatMoney(negateAmount(discount))} />
          </>
        )}
        <SummaryRow label={t('common:total')} value={formatMoney(total)} isStrong />
        <SummaryRow label={t('paid')} value={formatMoney(paidAmount)} />
        {isPositiveAmount(amountOwed) && (
          <SummaryRow label={t('owed')} value={formatMoney(amountOwed)} valueColor="warning" />
        )}
      </Card>
      {isNegativeAmount(paidChange) && (
        <Banner
          tone="warning"
          icon="cash"
          title={t('handBack', { amount: formatMoney(negateAmount(paidChange)) })}
        />
      )}
      {isPositiveAmount(paidChange) && (
        <Banner
          tone="warning"
          icon="cash"
          title={t('collect', { amount: formatMoney(paidChange) })}
        />
      )}
    </>
  );
}

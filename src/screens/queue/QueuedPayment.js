import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { AmountField, Card, SummaryRow } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { spacing } from '../../theme';
import { isPositiveAmount } from '../../utils/money';

export const isPaymentComplete = ({ amount }) => Boolean(amount) && isPositiveAmount(amount);

export const QueuedPayment = observer(function QueuedPayment({
  entry,
  request,
  isEditable,
  onChange,
}) {
  const { t } = useTranslation('queue');
  const { formatMoney } = useFormat();
  const customer = useStores().customers.getCustomer(entry.customerId);

  return (
    <Card gap={spacing.sm}>
      {isEditable && (
        <AmountField
          label={t('common:amount')}
          value={request.amount}
          onChange={amount => onChange({ ...request, amount })}
          error={isPaymentComplete(request) ? undefined : t('common:validation.positiveAmount')}
        />
      )}
      <SummaryRow label={t('paidBy')} value={t(`common:method.${request.method}`)} />
      {customer && <SummaryRow label={t('currentBalance')} value={formatMoney(customer.balance)} />}
    </Card>
  );
});

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormAmountField } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { compareAmounts, isPositiveAmount, subtractAmounts } from '../../utils/money';

/** The form field `amount` of a payment or a write-off, which may not exceed `balance`. */
export function SettlementAmountField({ control, label, balance }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const amount = useWatch({ control, name: 'amount' });
  const isWithinBalance = value => compareAmounts(value, balance) <= 0;

  const validate = value => {
    if (!value || !isPositiveAmount(value)) {
      return t('common:validation.positiveAmount');
    }
    return isWithinBalance(value) || t('payment.overpayment', { amount: formatMoney(balance) });
  };

  return (
    <FormAmountField
      control={control}
      name="amount"
      label={label}
      rules={{ validate }}
      helper={
        amount && isWithinBalance(amount)
          ? t('payment.remaining', { amount: formatMoney(subtractAmounts(balance, amount)) })
          : undefined
      }
    />
  );
}

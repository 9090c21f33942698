import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Fieldset,
  FormAmountField,
  FormPaymentMethodPicker,
  Sheet,
  showToast,
} from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAddOrderPayment } from '../../../queries/orders';
import { compareAmounts, isPositiveAmount } from '../../../utils/money';

export function AddPaymentSheet({ order, isVisible, onClose }) {
  const { t } = useTranslation('orders');
  const { formatMoney } = useFormat();
  const { mutateAsync, isRequestFrozen } = useAddOrderPayment(order.id);
  // The amount follows what is owed, until the user types another.
  const form = useForm({
    values: { amount: order.amount_owed, method: 'cash' },
    resetOptions: { keepDirtyValues: true },
  });
  const amount = form.watch('amount');
  const amountOwed = formatMoney(order.amount_owed);
  const tooMuchMessage = t('addPayment.tooMuch', { amount: amountOwed });

  async function savePayment(values) {
    await mutateAsync(values);
    form.reset(undefined, { keepDirtyValues: false });
    onClose();
    showToast(t('addPayment.saved'));
  }

  const { submit, isSubmitting, errorMessage } = useFormSubmit(form, savePayment, {
    amount: { overpayment: t('errors:overpayment') },
  });

  // A frozen request may already be on the order, so what is owed now says nothing about it.
  const rules = {
    validate: {
      isPositive: value =>
        isRequestFrozen ||
        (value !== '' && isPositiveAmount(value)) ||
        t('common:validation.positiveAmount'),
      isOwed: value =>
        isRequestFrozen || compareAmounts(value, order.amount_owed) <= 0 || tooMuchMessage,
    },
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('action.addPayment')}
      subtitle={t('addPayment.owed', { amount: amountOwed })}
      footer={
        <Button
          label={t(isRequestFrozen ? 'common:retry' : 'addPayment.save')}
          amount={amount && !isRequestFrozen ? formatMoney(amount) : undefined}
          onPress={submit}
          isLoading={isSubmitting}
          testID="save-payment"
        />
      }
    >
      <Fieldset isDisabled={isRequestFrozen || isSubmitting}>
        <FormAmountField
          control={form.control}
          name="amount"
          rules={rules}
          label={t('common:amount')}
          testID="payment-amount"
        />
        <FormPaymentMethodPicker
          control={form.control}
          name="method"
          label={t('customers:payment.method')}
        />
      </Fieldset>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </Sheet>
  );
}

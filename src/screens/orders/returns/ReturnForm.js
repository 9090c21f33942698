import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Fieldset, Screen, showToast } from '../../../components';
import { useFormat } from '../../../context/FormatContext';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../../utils/errors';
import { isPositiveAmount, ZERO_AMOUNT } from '../../../utils/money';
import { ExchangeProducts } from './ExchangeProducts';
import { ReturnedProducts } from './ReturnedProducts';
import { ReturnOutcome } from './ReturnOutcome';
import { useReturnForm } from './useReturnForm';

/** Returns the button's text, which names the money that changes hands. */
function describeSubmission(form, { t, formatMoney }) {
  const label = t(form.isExchange ? 'exchange.save' : 'return.save');
  const refundAmount = form.preview?.refund_amount ?? ZERO_AMOUNT;
  if (form.mutation.isRequestFrozen) {
    return { label: t('common:retry') };
  }
  if (form.isPaymentTaken) {
    return { label, amount: formatMoney(form.amountDue), caption: t('outcome.toPay') };
  }
  return isPositiveAmount(refundAmount)
    ? { label, amount: formatMoney(refundAmount), caption: t('outcome.refund') }
    : { label };
}

export const ReturnForm = observer(function ReturnForm({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const form = useReturnForm(order);
  const { leaveScreen } = useUnsavedChangesGuard(form.hasReturnLines || form.isExchange);
  const { error, isPending } = form.mutation;

  // An exchange answers with its new order, which has a receipt to print.
  function showResult(resultOrder) {
    if (resultOrder.id === order.id) {
      const { refund_amount: refundAmount } = resultOrder.returns[resultOrder.returns.length - 1];
      const amount = formatMoney(refundAmount);
      showToast(
        isPositiveAmount(refundAmount) ? t('return.refunded', { amount }) : t('return.saved'),
      );
      leaveScreen();
    } else {
      leaveScreen(() =>
        navigation.replace('OrderDetail', { orderId: resultOrder.id, isNewSale: true }),
      );
    }
  }

  return (
    <Screen
      title={t('return.title')}
      subtitle={`${order.number} · ${order.customer_name ?? t('common:walkIn')}`}
      footer={
        <>
          {error ? <Banner tone="error" message={getErrorMessage(error)} /> : null}
          <Button
            {...describeSubmission(form, { t, formatMoney })}
            disabled={!form.canSubmit && !isPending}
            isLoading={isPending}
            onPress={() => form.submit(showResult)}
            testID="save-return"
          />
        </>
      }
    >
      <Fieldset isDisabled={form.isLocked}>
        <ReturnedProducts
          products={form.products}
          quantities={form.quantities}
          onChange={form.changeQuantities}
        />
        <ExchangeProducts exchange={form.exchange} error={error} />
        {form.hasReturnLines ? (
          <ReturnOutcome form={form} hasCustomer={Boolean(order.customer_id)} />
        ) : null}
      </Fieldset>
    </Screen>
  );
});

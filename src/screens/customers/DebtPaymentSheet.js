import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Fieldset,
  FormNoteField,
  FormPaymentMethodPicker,
  Sheet,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { getErrorMessage } from '../../utils/errors';
import { createUuid } from '../../utils/ids';
import { SettlementAmountField } from './SettlementAmountField';

/**
 * Queues a debt payment. `draft` comes from `createPaymentDraft`, once for each opening, and
 * `onRecorded(clientUuid)` is called when the sheet has closed.
 */
export function DebtPaymentSheet({ customer, draft, isVisible, onClose, onRecorded }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const { customers, queue, session } = useStores();
  const isRecorded = useRef(false);
  const { control, handleSubmit, setError, watch, formState } = useForm({
    defaultValues: { amount: draft.balance, method: 'cash', note: '' },
  });
  const { isSubmitting, errors } = formState;
  const amount = watch('amount');

  const recordPayment = handleSubmit(async values => {
    try {
      const request = { ...values, client_uuid: draft.clientUuid, store_id: session.storeId };
      await queue.submitDebtPayment(customer.id, request);
      isRecorded.current = true;
      onClose();
    } catch (error) {
      const isOverpayment = error.code === 'overpayment';
      setError(isOverpayment ? 'amount' : 'root', { message: getErrorMessage(error) });
      if (isOverpayment) {
        customers.refresh();
      }
    }
  });

  // The cached balance drops as soon as the payment is queued, while this sheet is still open.
  const balance = isSubmitting || !isVisible ? draft.balance : customer.balance;

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => !isSubmitting && onClose()}
      onModalHide={() => isRecorded.current && onRecorded(draft.clientUuid)}
      title={t('payment.record')}
      subtitle={t('payment.owes', { name: customer.name, amount: formatMoney(balance) })}
      footer={
        <Button
          label={t('payment.save')}
          amount={amount ? formatMoney(amount) : undefined}
          isLoading={isSubmitting}
          onPress={recordPayment}
        />
      }
    >
      <Fieldset isDisabled={isSubmitting}>
        <SettlementAmountField control={control} label={t('payment.amount')} balance={balance} />
        <FormPaymentMethodPicker control={control} name="method" label={t('payment.method')} />
        <FormNoteField control={control} />
      </Fieldset>
      {errors.root ? <Banner tone="error" message={errors.root.message} /> : null}
    </Sheet>
  );
}

export const createPaymentDraft = customer => ({
  clientUuid: createUuid(),
  balance: customer.balance,
});

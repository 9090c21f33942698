import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Fieldset,
  FormAmountField,
  FormPaymentMethodPicker,
  Sheet,
  showToast,
} from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useStores } from '../../context/StoresContext';
import { usePaySupplier } from '../../queries/suppliers';
import { compareAmounts, isPositiveAmount, minAmount, subtractAmounts } from '../../utils/money';
import { NoteField } from '../documentLines/NoteField';
import { SubmitActions } from '../documentLines/SubmitActions';
import { useSubmission } from '../documentLines/useSubmission';
import { describeBalance } from './describeBalance';

function getDefaultValues(supplier, purchase) {
  const amount = purchase
    ? minAmount(supplier.balance, subtractAmounts(purchase.total, purchase.returned_amount))
    : supplier.balance;
  return { amount, method: 'cash', note: purchase?.number ?? '' };
}

/**
 * Pays `supplier` from the store `storeId`; absent while nothing is owed or the balance is hidden.
 * The amount starts at the balance, or at the value of `purchase` if that is less.
 */
export const PaySupplierButton = observer(function PaySupplierButton({
  supplier,
  storeId,
  purchase,
}) {
  const { t } = useTranslation('suppliers');
  const { formatMoney } = useFormat();
  const { session } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm();
  const submission = useSubmission(usePaySupplier(supplier.id), () => {
    setIsOpen(false);
    showToast(t('payment.done'));
  });
  const isOwed = Boolean(supplier.balance) && isPositiveAmount(supplier.balance);

  const openSheet = () => {
    if (!submission.isRequestFrozen) {
      reset(getDefaultValues(supplier, purchase));
      submission.clearError();
    }
    setIsOpen(true);
  };

  const amountRules = {
    required: t('common:validation.positiveAmount'),
    validate: {
      isPositive: amount => isPositiveAmount(amount) || t('common:validation.positiveAmount'),
      isWithinBalance: amount =>
        compareAmounts(amount, supplier.balance) <= 0 || t('errors:overpayment'),
    },
  };
  const payAmount = handleSubmit(values =>
    submission.submit(() => ({ ...values, store_id: storeId })),
  );

  return (
    <>
      {isOwed || submission.isRequestFrozen ? (
        <Button icon="cash" label={t('payment.action')} onPress={openSheet} />
      ) : null}
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('payment.title', { name: supplier.name })}
        subtitle={supplier.balance && describeBalance(supplier.balance, formatMoney)}
        footer={
          <SubmitActions submission={submission}>
            <Button
              label={t('payment.submit')}
              isLoading={submission.isSubmitting}
              onPress={payAmount}
            />
          </SubmitActions>
        }
      >
        <Fieldset isDisabled={submission.isLocked}>
          <FormAmountField
            control={control}
            name="amount"
            label={t('common:amount')}
            helper={t('payment.help', { name: session.getStore(storeId)?.name })}
            rules={amountRules}
          />
          <FormPaymentMethodPicker
            control={control}
            name="method"
            label={t('customers:payment.method')}
          />
          <NoteField control={control} />
        </Fieldset>
      </Sheet>
    </>
  );
});

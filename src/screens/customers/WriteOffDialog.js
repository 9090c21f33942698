import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Fieldset, FormNoteField, showToast } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useCreateWriteOff } from '../../queries/payments';
import { getErrorMessage } from '../../utils/errors';
import { SettlementAmountField } from './SettlementAmountField';

/** The amount starts blank, so that an accidental tap cannot write off the whole balance. */
export function WriteOffDialog({ customer, isVisible, onClose }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const { mutate, isPending, isRequestFrozen, error } = useCreateWriteOff(customer.id);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { amount: '', note: '' } });

  const writeOff = values =>
    mutate(values, {
      onSuccess({ amount }) {
        showToast(t('writeOff.saved', { amount: formatMoney(amount) }));
        reset();
        onClose();
      },
    });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('writeOff.title')}
      message={t('writeOff.message', {
        name: customer.name,
        amount: formatMoney(customer.balance),
      })}
      confirmLabel={isRequestFrozen ? t('common:retry') : t('writeOff.confirm')}
      // A retry skips validation: the first attempt may already have lowered the balance.
      onConfirm={isRequestFrozen ? () => writeOff() : handleSubmit(writeOff)}
      onCancel={onClose}
      isDestructive
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    >
      <Fieldset isDisabled={isPending || isRequestFrozen}>
        <SettlementAmountField
          control={control}
          label={t('writeOff.amount')}
          balance={customer.balance}
        />
        <FormNoteField control={control} label={t('reason')} />
      </Fieldset>
    </ConfirmDialog>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, TextField } from '../../components';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { useFormat } from '../../context/FormatContext';
import { useVoidPayment } from '../../queries/payments';
import { getErrorMessage } from '../../utils/errors';

export function VoidPaymentDialog({ payment, isVisible, onClose }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormat();
  const { mutate, isPending, error } = useVoidPayment(payment.id);
  const [reason, setReason] = useState('');
  const subject = payment.kind === 'write_off' ? 'writeOff' : 'payment';

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`void.${subject}.title`)}
      message={t(`void.${subject}.message`, {
        name: payment.customer_name,
        amount: formatMoney(payment.amount),
        method: payment.method && t(`common:method.${payment.method}`),
      })}
      confirmLabel={t('void.confirm')}
      cancelLabel={t('void.keep')}
      onConfirm={() => mutate({ reason }, { onSuccess: onClose })}
      onCancel={onClose}
      isDestructive
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    >
      <TextField
        label={t('reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmDialog>
  );
}

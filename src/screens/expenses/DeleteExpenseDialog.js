import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components';
import { useFormat } from '../../context/FormatContext';
import { useDeleteExpense } from '../../queries/expenses';
import { getErrorMessage } from '../../utils/errors';

/** `onDeleted` is called once the dialog has closed. */
export function DeleteExpenseDialog({ expense, isVisible, onClose, onDeleted }) {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useFormat();
  const { mutate, isPending, error } = useDeleteExpense(expense.id);
  const isDeleted = useRef(false);

  function finishDeletion() {
    isDeleted.current = true;
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('deleteTitle')}
      message={t('deleteMessage', {
        category: expense.category,
        amount: formatMoney(expense.amount),
      })}
      confirmLabel={t('deleteConfirm')}
      onConfirm={() => mutate(undefined, { onSuccess: finishDeletion })}
      onCancel={onClose}
      onModalHide={() => isDeleted.current && onDeleted()}
      isDestructive
      isLoading={isPending}
      error={error && getErrorMessage(error)}
    />
  );
}

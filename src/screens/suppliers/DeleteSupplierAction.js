import { useTranslation } from 'react-i18next';

import { useDeleteSupplier } from '../../queries/suppliers';
import { ConfirmedAction } from '../documentLines/ConfirmedAction';

export function DeleteSupplierAction({ supplier, onDeleted }) {
  const { t } = useTranslation('suppliers');
  const deletion = useDeleteSupplier(supplier.id);

  return (
    <ConfirmedAction
      mutation={deletion}
      flex={false}
      icon="trash-can-outline"
      isDestructive
      label={t('delete.action')}
      title={t('delete.title', { name: supplier.name })}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      errorMessages={{ invalid_state: t('delete.hasHistory') }}
      onDone={onDeleted}
    />
  );
}

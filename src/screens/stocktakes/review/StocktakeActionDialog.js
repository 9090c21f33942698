import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { useChangeStocktake } from '../../../queries/stocktakes';
import { getErrorMessage } from '../../../utils/errors';

/** Confirms and sends an `action` of useChangeStocktake. `onDone` follows the dialog's closing. */
export function StocktakeActionDialog({ stocktake, action, onClose, onDone, ...dialogProps }) {
  const { t } = useTranslation('stocktakes');
  const change = useChangeStocktake(stocktake.id, action);

  const finish = () => {
    if (change.isSuccess) {
      onDone?.();
    }
    change.reset();
  };

  return (
    <ConfirmDialog
      {...dialogProps}
      cancelLabel={t('common:back')}
      onConfirm={() => change.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
      onModalHide={finish}
      isLoading={change.isPending}
      error={change.error && getErrorMessage(change.error)}
      testID={`${action}-dialog`}
    />
  );
}

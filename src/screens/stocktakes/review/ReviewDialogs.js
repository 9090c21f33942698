import { useTranslation } from 'react-i18next';

import { Banner, showToast } from '../../../components';
import { StocktakeActionDialog } from './StocktakeActionDialog';

/** The confirmations of a review. `openAction` names the visible one, if any. */
export function ReviewDialogs({ stocktake, totals, openAction, isBlocked, onDismiss, onClosed }) {
  const { t } = useTranslation('stocktakes');
  const differenceCount = totals?.difference_count ?? 0;
  const notCountedCount = totals?.not_counted_count ?? 0;
  const getDialogProps = action => ({
    stocktake,
    action,
    isVisible: openAction === action,
    onClose: onDismiss,
  });

  return (
    <>
      <StocktakeActionDialog
        {...getDialogProps('zero-uncounted')}
        title={t('zero.title', { count: notCountedCount })}
        message={t('zero.message')}
        confirmLabel={t('zero.action')}
        isConfirmDisabled={isBlocked}
      />
      <StocktakeActionDialog
        {...getDialogProps('post')}
        title={t('post.title')}
        message={
          differenceCount > 0 ? t('post.message', { count: differenceCount }) : t('post.noChanges')
        }
        confirmLabel={t('post.action')}
        isConfirmDisabled={isBlocked}
        onDone={() => {
          showToast(t('status.posted'));
          onClosed?.();
        }}
      >
        {notCountedCount > 0 ? (
          <Banner tone="warning" message={t('post.notCounted', { count: notCountedCount })} />
        ) : null}
      </StocktakeActionDialog>
      <StocktakeActionDialog
        {...getDialogProps('cancel')}
        title={t('cancel.title')}
        message={t('cancel.message')}
        confirmLabel={t('cancel.action')}
        isDestructive
        onDone={onClosed}
      />
    </>
  );
}

import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog } from '../../components';
import { useStores } from '../../context/StoresContext';

/** Signs out once the dialog has closed, because signing out unmounts it. */
export const SignOutDialog = observer(function SignOutDialog({ isVisible, onClose }) {
  const { t } = useTranslation('account');
  const { session, queue, counts } = useStores();
  const isConfirmedRef = useRef(false);

  const confirm = () => {
    isConfirmedRef.current = true;
    onClose();
  };

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      onConfirm={confirm}
      onCancel={onClose}
      onModalHide={() => isConfirmedRef.current && session.signOut()}
      testID="sign-out-dialog"
    >
      {queue.ownEntryCount > 0 ? (
        <Banner
          tone="warning"
          message={t('signOut.queueWarning', { count: queue.ownEntryCount })}
        />
      ) : null}
      {counts.pendingCount > 0 ? (
        <Banner
          tone="warning"
          message={t('signOut.countWarning', { count: counts.pendingCount })}
        />
      ) : null}
    </ConfirmDialog>
  );
});

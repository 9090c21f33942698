import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../components';
import { DiscardDialogContext } from '../context/DiscardDialogContext';

/** Holds the one dialog that `useUnsavedChangesGuard` opens. */
export function DiscardDialogProvider({ children }) {
  const { t } = useTranslation('common');
  const [isVisible, setIsVisible] = useState(false);
  const onDiscard = useRef(null);

  const confirmDiscard = useCallback(callback => {
    onDiscard.current = callback;
    setIsVisible(true);
  }, []);

  function discard() {
    setIsVisible(false);
    onDiscard.current();
  }

  return (
    <DiscardDialogContext value={confirmDiscard}>
      {children}
      <ConfirmDialog
        isVisible={isVisible}
        title={t('unsavedChanges.title')}
        message={t('unsavedChanges.message')}
        confirmLabel={t('unsavedChanges.discard')}
        cancelLabel={t('unsavedChanges.keepEditing')}
        isDestructive
        onConfirm={discard}
        onCancel={() => setIsVisible(false)}
      />
    </DiscardDialogContext>
  );
}

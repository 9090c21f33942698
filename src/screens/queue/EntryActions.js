import { useMutation } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Row, showErrorToast, showToast } from '../../components';
import { useStores } from '../../context/StoresContext';

export const EntryActions = observer(function EntryActions({
  entry,
  correctedRequest,
  isRetryDisabled,
  onRetried,
}) {
  const { t } = useTranslation('queue');
  const { connection, queue } = useStores();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isDiscardConfirmed = useRef(false);
  const { clientUuid } = entry;

  function reportRetry() {
    onRetried();
    const remainingEntry = queue.getEntry(clientUuid);
    if (remainingEntry?.error) {
      showToast(t('rejectedAgain'), { tone: 'error' });
    } else if (remainingEntry) {
      showToast(t(connection.isOnline ? 'stillWaiting' : 'waitingForNetwork'), { tone: 'primary' });
    }
  }

  const retry = useMutation({
    mutationFn: () => queue.retryEntry(clientUuid, correctedRequest),
    onSuccess: reportRetry,
    onError: showErrorToast,
  });
  const discard = useMutation({
    mutationFn: () => queue.discardEntry(clientUuid),
    onError: showErrorToast,
  });

  function closeDialog(isConfirmed) {
    isDiscardConfirmed.current = isConfirmed;
    setIsDialogVisible(false);
  }

  return (
    <Row>
      {entry.error && (
        <Button
          flex
          variant="outlined"
          isDestructive
          label={t('discard.action')}
          isLoading={discard.isPending}
          disabled={retry.isPending}
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <Button
        flex
        icon="sync"
        label={t(entry.error ? 'common:retry' : 'syncNow')}
        isLoading={retry.isPending}
        disabled={isRetryDisabled || discard.isPending}
        onPress={() => retry.mutate()}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        onConfirm={() => closeDialog(true)}
        onCancel={() => closeDialog(false)}
        // Discarding unmounts this component, which must not happen under an open modal.
        onModalHide={() => isDiscardConfirmed.current && discard.mutate()}
      />
    </Row>
  );
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Column,
  ConfirmDialog,
  SegmentedControl,
  showToast,
  Skeleton,
  Text,
  TextField,
} from '../../../components';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { useVoidOrder, useVoidPreview } from '../../../queries/orders';
import { spacing } from '../../../theme';
import { getErrorMessage } from '../../../utils/errors';
import { VoidOutcome } from './VoidOutcome';

/** It has no default, because either wrong answer leaves the stock wrong. */
function RestockQuestion({ value, onChange }) {
  const { t } = useTranslation('orders');

  return (
    <Column gap={spacing.sm}>
      <Text>{t('void.countedQuestion')}</Text>
      <SegmentedControl
        value={value}
        onChange={onChange}
        options={[
          { value: 'comingBack', label: t('void.comingBack') },
          { value: 'neverLeft', label: t('void.neverLeft') },
        ]}
      />
    </Column>
  );
}

/** With `onCopy` it is "Void and copy": that is called once the dialog has closed after the void. */
export function VoidOrderDialog({ order, isVisible, onClose, onCopy }) {
  const { t } = useTranslation('orders');
  const [reason, setReason] = useState('');
  const [restockAnswer, setRestockAnswer] = useState(null);
  const voidOrder = useVoidOrder(order.id);
  const preview = useVoidPreview(order.id, { enabled: isVisible && voidOrder.isIdle });
  const needsRestockAnswer = preview.data?.is_counted_since_sale;
  const isPreviewCurrent = preview.isSuccess && !preview.isFetching;

  const confirmVoid = () =>
    voidOrder.mutate({ reason, restock: restockAnswer !== 'neverLeft' }, { onSuccess: onClose });

  function finishClosing() {
    if (voidOrder.isSuccess) {
      showToast(t('void.done', { number: order.number }));
      onCopy?.();
    }
    voidOrder.reset();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('void.title', { number: order.number })}
      message={t(onCopy ? 'void.copyMessage' : 'void.message')}
      confirmLabel={t(onCopy ? 'action.voidAndCopy' : 'void.confirm')}
      cancelLabel={t('void.keep')}
      onConfirm={confirmVoid}
      onCancel={() => !voidOrder.isPending && onClose()}
      onModalHide={finishClosing}
      isDestructive
      isLoading={voidOrder.isPending}
      isConfirmDisabled={!isPreviewCurrent || (needsRestockAnswer && !restockAnswer)}
      error={voidOrder.error && getErrorMessage(voidOrder.error)}
    >
      {preview.isPending ? <Skeleton height={72} /> : null}
      {preview.isError ? (
        <Banner
          tone="error"
          message={getErrorMessage(preview.error)}
          actionLabel={t('common:retry')}
          onAction={preview.refetch}
        />
      ) : null}
      {preview.isSuccess ? <VoidOutcome preview={preview.data} /> : null}
      {needsRestockAnswer ? (
        <RestockQuestion value={restockAnswer} onChange={setRestockAnswer} />
      ) : null}
      <TextField
        label={t('void.reason')}
        value={reason}
        onChangeText={setReason}
        maxLength={MAX_NOTE_LENGTH}
      />
    </ConfirmDialog>
  );
}

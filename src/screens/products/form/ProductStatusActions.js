import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBarAction, Button, ConfirmDialog, showToast } from '../../../components';
import { useDeleteProduct, useSetProductArchived } from '../../../queries/products';
import { getErrorMessage } from '../../../utils/errors';

/**
 * Returns `open` and the `dialog` that confirms the action `kind` before it runs `mutation`.
 * `onDone` receives the result once the dialog has closed, so that it may leave the screen.
 */
function useConfirmation({ kind, product, mutation, request, onDone }) {
  const { t } = useTranslation('products');
  const [isVisible, setIsVisible] = useState(false);
  const close = () => setIsVisible(false);

  const dialog = (
    <ConfirmDialog
      isVisible={isVisible}
      title={t(`status.${kind}.title`, { name: product.name })}
      message={t(`status.${kind}.message`)}
      confirmLabel={t(`status.${kind}.action`)}
      isDestructive={kind !== 'restore'}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(request, { onSuccess: close })}
      onCancel={() => !mutation.isPending && close()}
      onModalHide={() => (mutation.isSuccess ? onDone(mutation.data) : mutation.reset())}
    />
  );
  return { open: () => setIsVisible(true), dialog };
}

/** Archives `product`, or restores it when it is archived. */
export function ArchiveAction({ product, onDone }) {
  const { t } = useTranslation('products');
  const kind = product.archived ? 'restore' : 'archive';
  const { open, dialog } = useConfirmation({
    kind,
    product,
    mutation: useSetProductArchived(product.id),
    request: !product.archived,
    onDone() {
      showToast(t(`status.${kind}.done`));
      onDone();
    },
  });

  return (
    <>
      <AppBarAction
        label={t(`status.${kind}.action`)}
        isDestructive={!product.archived}
        onPress={open}
      />
      {dialog}
    </>
  );
}

export function DeleteButton({ product, onDone }) {
  const { t } = useTranslation('products');
  const { open, dialog } = useConfirmation({
    kind: 'delete',
    product,
    mutation: useDeleteProduct(product.id),
    onDone({ archived }) {
      showToast(t(archived ? 'status.delete.archivedInstead' : 'status.delete.done'));
      onDone();
    },
  });

  return (
    <>
      <Button
        variant="text"
        isDestructive
        icon="trash-can-outline"
        label={t('status.delete.button')}
        onPress={open}
      />
      {dialog}
    </>
  );
}

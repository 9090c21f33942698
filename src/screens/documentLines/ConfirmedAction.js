import { useState } from 'react';

import { Button, ConfirmDialog } from '../../components';
import { getErrorMessage } from '../../utils/errors';

/** A secondary button that runs `mutation` after a confirmation. `errorMessages` is keyed by code. */
export function ConfirmedAction({
  mutation,
  label,
  icon,
  isDestructive,
  onDone,
  errorMessages,
  flex = true,
  ...dialogProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  const openDialog = () => {
    mutation.reset();
    setIsOpen(true);
  };

  return (
    <>
      <Button
        flex={flex}
        isCompact
        variant="outlined"
        label={label}
        icon={icon}
        isDestructive={isDestructive}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        isVisible={isOpen}
        isDestructive={isDestructive}
        isLoading={mutation.isPending}
        error={
          mutation.error &&
          (errorMessages?.[mutation.error.code] ?? getErrorMessage(mutation.error))
        }
        onConfirm={() => mutation.mutate(undefined, { onSuccess: () => setIsOpen(false) })}
        onCancel={() => setIsOpen(false)}
        onModalHide={() => mutation.isSuccess && onDone?.()}
      />
    </>
  );
}

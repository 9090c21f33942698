import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../testing/renderScreen';
import { ConfirmDialog } from './ConfirmDialog';

/** Renders a dialog that closes when it is confirmed. */
async function renderDialog() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn(), onModalHide: jest.fn() };

  function DialogScreen() {
    const [isVisible, setIsVisible] = useState(true);
    const confirm = () => {
      handlers.onConfirm();
      setIsVisible(false);
    };
    return (
      <ConfirmDialog {...handlers} isVisible={isVisible} confirmLabel="Pay" onConfirm={confirm} />
    );
  }

  await renderScreen(DialogScreen);
  return handlers;
}

test('a closing modal ignores a second tap', async () => {
  const { onConfirm } = await renderDialog();

  fireEvent.press(screen.getByText('Pay'));
  fireEvent.press(screen.getByText('Pay'));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('a closing modal ignores its scrim', async () => {
  const { onCancel } = await renderDialog();

  fireEvent.press(screen.getByText('Pay'));
  fireEvent(screen.getByText('Pay'), 'backdropPress');

  expect(onCancel).not.toHaveBeenCalled();
});

test('a modal reports once that it has closed', async () => {
  const { onModalHide } = await renderDialog();

  fireEvent.press(screen.getByText('Pay'));

  await waitFor(() => expect(onModalHide).toHaveBeenCalledTimes(1));
});

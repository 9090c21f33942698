import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../components';
import { renderScreen } from '../testing/renderScreen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const sendForm = jest.fn();

function EditedForm({ navigation }) {
  const { leaveScreen } = useUnsavedChangesGuard(true);

  async function save() {
    await sendForm();
    leaveScreen(() => navigation.replace('Settings'));
  }

  return (
    <>
      <Button label="Back" onPress={() => navigation.goBack()} />
      <Button label="Save" onPress={save} />
    </>
  );
}

test('going back asks first, and stays', async () => {
  const { navigation } = await renderScreen(EditedForm);

  fireEvent.press(screen.getByText('Back'));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).not.toBe('Home');
});

test('discarding leaves the screen', async () => {
  const { navigation } = await renderScreen(EditedForm);

  fireEvent.press(screen.getByText('Back'));
  fireEvent.press(await screen.findByText('Discard'));

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('saving leaves without a question', async () => {
  const { navigation } = await renderScreen(EditedForm);

  await act(async () => fireEvent.press(screen.getByText('Save')));

  expect(navigation.getCurrentRoute().name).toBe('Settings');
});

test('a save that ends after the user has left replaces no other screen', async () => {
  let respond;
  sendForm.mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
  const { navigation } = await renderScreen(EditedForm);
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(screen.getByText('Back'));
  fireEvent.press(await screen.findByText('Discard'));

  await act(async () => respond());

  expect(navigation.getCurrentRoute().name).toBe('Home');
});

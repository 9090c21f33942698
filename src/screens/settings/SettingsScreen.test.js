import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { SettingsScreen } from './SettingsScreen';

test('sets the paper size', async () => {
  const { stores } = await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByText('A5'));

  expect(stores.settings.paperSize).toBe('a5');
});

test('changes the language at once', async () => {
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByText('Tiếng Việt'));

  expect(await screen.findByText('Cài đặt')).toBeOnTheScreen();
});

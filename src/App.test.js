import { fireEvent, render, screen } from '@testing-library/react-native';

import App from './App';
import { createMemoryStorage } from './testing/memoryStorage';
import { createTestDeviceAdapters } from './testing/testDeviceAdapters';

test('offers to start again when the stored data cannot be read', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  const deviceAdapters = createTestDeviceAdapters({
    storage,
    isConnected: false,
    serverAddress: 'https://shop.test',
  });
  render(<App deviceAdapters={deviceAdapters} />);

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByTestId('sign-in-submit')).toBeOnTheScreen();
});

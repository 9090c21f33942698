import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../testing/renderScreen';
import { ExportScreen } from './ExportScreen';

test('shares the chosen kind for its dates', async () => {
  const { server, deviceAdapters } = await renderScreen(ExportScreen, {
    responses: { 'GET /exports': {} },
  });

  await fireEvent.press(screen.getByText('Orders'));
  await fireEvent.press(screen.getByText('Export and share'));

  await waitFor(() => expect(deviceAdapters.sharing.shareFile).toHaveBeenCalledTimes(1));
  expect(server.getRequests('GET /exports')[0].query).toMatchObject({
    kind: 'orders',
    start_date: expect.stringMatching(/-01$/),
  });
});

test('says that an export needs a connection', async () => {
  await renderScreen(ExportScreen, { isOnline: false });

  await fireEvent.press(screen.getByText('Export and share'));

  expect(await screen.findByText(/try again when connected/)).toBeOnTheScreen();
});

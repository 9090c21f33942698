import { fireEvent, screen } from '@testing-library/react-native';

import { errorResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { DayCloseScreen } from './DayCloseScreen';

async function renderWithCount(countText) {
  const app = await renderScreen(DayCloseScreen, {
    responses: {
      'GET /cash-drawer': { expected_cash: '200.00' },
      'GET /day-closes': { items: [], next_cursor: null },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Cash counted'), countText);
  return app;
}

test.each([
  ['195', '$5.00 short'],
  ['200', 'Exact'],
  ['200.10', '$0.10 over'],
])('shows a count of %s as %s', async (countText, expectedText) => {
  await renderWithCount(countText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('asks before it records a difference', async () => {
  const { server } = await renderWithCount('195');

  fireEvent.press(screen.getByText('Close the day'));

  expect(await screen.findByText('Record the difference?')).toBeOnTheScreen();
  expect(server.getRequests('POST /day-closes')).toHaveLength(0);
});

test('shows the new figure when cash moved during the count', async () => {
  const { server } = await renderWithCount('200');
  const refusal = errorResponse(409, 'invalid_state', [{ field: 'expected_cash' }]);
  server.respond('POST /day-closes', refusal);
  server.respond('GET /cash-drawer', { expected_cash: '230.00' });

  fireEvent.press(screen.getByText('Close the day'));

  expect(await screen.findByText('$30.00 short')).toBeOnTheScreen();
  expect(screen.getByText(/Cash moved while you were counting/)).toBeOnTheScreen();
});

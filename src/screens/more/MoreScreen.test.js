import { screen } from '@testing-library/react-native';

import { buildMember } from '../../testing/builders';
import { renderScreen } from '../../testing/renderScreen';
import { MoreScreen } from './MoreScreen';

test('leaves out what a clerk may not open', async () => {
  await renderScreen(MoreScreen, { member: buildMember({ role: 'clerk', permissions: [] }) });

  expect(screen.getByText('Customers')).toBeOnTheScreen();
  expect(screen.queryByText(/Cash journal|Purchases|Stores|Audit log|Staff/)).toBeNull();
});

test('counts the incoming transfers', async () => {
  await renderScreen(MoreScreen, {
    member: buildMember({ role: 'clerk', permissions: ['transfers'] }),
    responses: { 'GET /transfers/incoming-count': { transfer_count: 2 } },
  });

  expect(await screen.findByLabelText('Transfers, 2')).toBeOnTheScreen();
});

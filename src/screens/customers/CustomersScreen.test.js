import { fireEvent, screen } from '@testing-library/react-native';

import { buildCustomer, buildMember } from '../../testing/builders';
import { renderScreen } from '../../testing/renderScreen';
import { CustomersScreen } from './CustomersScreen';

const customers = [
  buildCustomer({ name: 'Chị Đào', balance: '40.00' }),
  buildCustomer({ name: 'Lee', balance: '0.00' }),
];

test('searches without accents while offline', async () => {
  await renderScreen(CustomersScreen, {
    customers,
    prepare: ({ deviceAdapters }) => deviceAdapters.connectivity.setConnected(false),
  });

  fireEvent.changeText(screen.getByLabelText('Name or phone'), 'dao');

  expect(screen.getByText('Chị Đào')).toBeOnTheScreen();
  expect(screen.queryByText('Lee')).toBeNull();
});

test('lists only debtors on request', async () => {
  await renderScreen(CustomersScreen, { customers });

  fireEvent.press(screen.getByText('Owing'));

  expect(screen.getByText('Chị Đào')).toBeOnTheScreen();
  expect(screen.queryByText('Lee')).toBeNull();
});

test('hides the total debt from a member without view_reports', async () => {
  const member = buildMember({ role: 'clerk', permissions: [] });

  await renderScreen(CustomersScreen, { customers, member });

  expect(screen.getByText('Chị Đào')).toBeOnTheScreen();
  expect(screen.queryByText('Collect debts')).toBeNull();
});

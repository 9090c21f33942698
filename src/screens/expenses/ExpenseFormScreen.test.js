import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STORE_ID } from '../../testing/builders';
import { timeoutResponse } from '../../testing/fakeServer';
import { renderScreen } from '../../testing/renderScreen';
import { ExpenseFormScreen } from './ExpenseFormScreen';

const renderForm = (responses, params) =>
  renderScreen(ExpenseFormScreen, {
    params,
    responses: { 'GET /expense-categories': { items: ['Tea'] }, ...responses },
  });

test('names a missing amount and category beside their fields', async () => {
  await renderForm();

  fireEvent.press(screen.getByText('Save expense'));

  expect(await screen.findByText('Enter an amount above zero')).toBeOnTheScreen();
  expect(screen.getByText('Choose or type a category')).toBeOnTheScreen();
});

test('retries a timed-out expense with the same request', async () => {
  const { server } = await renderForm({ 'POST /expenses': timeoutResponse() });
  fireEvent.changeText(screen.getByLabelText('Amount'), '30');
  fireEvent.press(await screen.findByText('Tea'));
  fireEvent.press(screen.getByText('Save expense'));
  await screen.findByText('The server took too long to answer. Please try again.');

  fireEvent.press(screen.getByText('Try again'));

  await waitFor(() => expect(server.getRequests('POST /expenses')).toHaveLength(2));
  const [first, second] = server.getRequests('POST /expenses');
  expect(first.body).toMatchObject({ amount: '30.00', category: 'Tea', method: 'cash' });
  expect(second.body).toEqual(first.body);
});

test('sends only the changed fields of an edit', async () => {
  const route = 'PATCH /expenses/:id';
  const expense = {
    id: 'rent',
    store_id: STORE_ID,
    amount: '30.00',
    category: 'Rent',
    date: '2026-03-01',
    method: 'cash',
    note: '',
  };
  const { server } = await renderForm(
    { 'GET /expenses/:id': expense, [route]: timeoutResponse() },
    { expenseId: expense.id },
  );
  fireEvent.changeText(await screen.findByLabelText('Amount'), '45');

  fireEvent.press(screen.getByText('Save expense'));

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
  expect(server.getRequests(route)[0].body).toEqual({ amount: '45.00' });
});

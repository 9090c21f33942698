import { fireEvent, screen } from '@testing-library/react-native';

import { resources } from '../../i18n';
import { createTestId } from '../../testing/builders';
import { renderScreen } from '../../testing/renderScreen';
import { ACTIONS } from './actions';
import { AuditLogScreen } from './AuditLogScreen';

const DOCUMENT_ID = createTestId();

function renderEntry(action, refType, details) {
  const entry = {
    id: createTestId(),
    action,
    ref_type: refType,
    ref_id: DOCUMENT_ID,
    details,
    occurred_at: '2027-01-15T12:00:00Z',
    created_by_name: 'Ben Okafor',
  };
  return renderScreen(AuditLogScreen, {
    responses: {
      'GET /audit-entries': { items: [entry], next_cursor: null },
      'GET /members': { items: [] },
    },
  });
}

test('has a title for every action', () => {
  expect(Object.keys(resources.en.audit.action)).toEqual(
    expect.arrayContaining(Object.keys(ACTIONS)),
  );
});

test('opens the order of a void', async () => {
  const details = { order_number: 'A-12', amount: '80.00', unit_count: 2, refund_amount: '80.00' };
  const { navigation } = await renderEntry('order_voided', 'order', details);

  fireEvent.press(await screen.findByText('Voided A-12'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OrderDetail',
    params: { orderId: DOCUMENT_ID },
  });
});

test('shows only what changed in an expense', async () => {
  const expense = { category: 'Rent', amount: '30.00', date: '2027-01-15', method: 'cash' };

  await renderEntry('expense_updated', 'expense', {
    old: expense,
    new: { ...expense, amount: '45.00' },
  });

  expect(await screen.findByText('Rent · $30.00 → $45.00')).toBeOnTheScreen();
});

test('describes a cost change whose amounts are withheld', async () => {
  await renderEntry('product_cost_changed', 'product', {
    product_code: 'TS-1',
    product_name: 'Tee',
  });

  expect(await screen.findByText('TS-1')).toBeOnTheScreen();
});

test('lists an action that it does not know', async () => {
  await renderEntry('future_action', 'order', {});

  expect(await screen.findByText('Made a change')).toBeOnTheScreen();
});

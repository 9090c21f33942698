import totalsCases from '../../testdata/order_totals.json';
import { calculateOrderTotals, settlePayments } from './orderTotals';

const cash = amount => ({ method: 'cash', amount });
const card = amount => ({ method: 'card', amount });

test.each(totalsCases)('totals match the server for $name', ({ lines, discount, expected }) => {
  expect(calculateOrderTotals(lines, discount)).toMatchObject({
    subtotal: expected.subtotal,
    total: expected.total,
  });
});

describe('settlePayments', () => {
  test('returns money above the total as change, not as paid', () => {
    const settlement = settlePayments({ total: '85.00', payments: [cash('100.00')] });

    expect(settlement).toMatchObject({ orderPayments: [cash('85.00')], change: '15.00' });
  });

  test('leaves the unpaid part owed', () => {
    expect(settlePayments({ total: '200.00', payments: [cash('100.00')] }).owed).toBe('100.00');
  });

  test('records no payment of zero', () => {
    expect(settlePayments({ total: '50.00', payments: [cash('0.00')] }).orderPayments).toEqual([]);
  });

  test('takes change from cash before any other method', () => {
    const settlement = settlePayments({ total: '85.00', payments: [cash('50.00'), card('50.00')] });

    expect(settlement.orderPayments).toEqual([card('50.00'), cash('35.00')]);
  });

  test('pays no more than debtLimit towards earlier debt', () => {
    const settlement = settlePayments({
      total: '50.00',
      payments: [cash('100.00')],
      debtLimit: '30.00',
    });

    expect(settlement).toMatchObject({ debtPayments: [cash('30.00')], change: '20.00' });
  });
});

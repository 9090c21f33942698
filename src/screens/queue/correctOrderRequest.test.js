import { correctOrderRequest } from './correctOrderRequest';

const buildLines = qty => [{ id: 'line', variant_id: 'variant', qty, unit_price: '50.00' }];

const request = {
  lines: buildLines(3),
  payments: [
    { amount: '40.00', method: 'cash' },
    { amount: '110.00', method: 'card' },
  ],
};

test('a smaller order keeps its payments in order, up to the new total', () => {
  expect(correctOrderRequest(request, buildLines(1)).payments).toEqual([
    { amount: '40.00', method: 'cash' },
    { amount: '10.00', method: 'card' },
  ]);
});

test('a larger walk-in order stays fully paid', () => {
  expect(correctOrderRequest(request, buildLines(4)).payments[0].amount).toBe('90.00');
});

test("a larger order on a customer's account keeps what was paid", () => {
  const corrected = correctOrderRequest({ ...request, customer_id: 'maya' }, buildLines(4));

  expect(corrected.payments).toEqual(request.payments);
});

test('the discount never exceeds the new subtotal', () => {
  const corrected = correctOrderRequest({ ...request, discount: '60.00' }, buildLines(1));

  expect(corrected).toMatchObject({ discount: '50.00', payments: [] });
});

import { getEntryTitle, sumEntriesByKind } from './customerEntries';

test.each([
  [{ kind: 'opening_balance', amount: '-500.00' }, 'Old debt corrected'],
  [{ kind: 'write_off', amount: '20.00' }, 'Write-off reversed'],
  [{ kind: 'refund', amount: '20.00', ref_type: 'payment' }, 'Payment voided'],
  [{ kind: 'refund', amount: '20.00', ref_type: 'order' }, 'Refund'],
])('titles %j as %s', (entry, expectedTitle) => {
  expect(getEntryTitle(entry)).toBe(expectedTitle);
});

test('sums orders, payments and whichever other kinds occur', () => {
  const totals = sumEntriesByKind([
    { kind: 'order', amount: '0.10' },
    { kind: 'return', amount: '-0.05' },
    { kind: 'order', amount: '0.20' },
  ]);

  expect(totals.map(({ label, amount }) => `${label} ${amount}`)).toEqual([
    'Orders 0.30',
    'Payments 0.00',
    'Returns -0.05',
  ]);
});

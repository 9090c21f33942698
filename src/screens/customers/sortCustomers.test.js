import { sortCustomers } from './sortCustomers';

const customers = [
  { name: 'settled', balance: '0.00' },
  { name: 'queued', balance: '9.00' },
  { name: 'recent', balance: '100.00', oldest_debt_date: '2027-01-02' },
  { name: 'old', balance: '20.00', oldest_debt_date: '2026-10-01' },
];

test.each([
  ['balance', ['recent', 'old', 'queued', 'settled']],
  ['oldest_debt', ['old', 'recent', 'queued', 'settled']],
])('sorts by %s', (sort, expectedNames) => {
  expect(sortCustomers(customers, sort).map(customer => customer.name)).toEqual(expectedNames);
});

import { guessCurrency } from './guessCurrency';

test.each([
  ['VN', 'VND'],
  ['DE', 'EUR'],
  ['IS', 'USD'],
  [undefined, 'USD'],
])('suggests for the region %s the currency %s', (region, expectedCurrency) => {
  expect(guessCurrency(region)).toBe(expectedCurrency);
});

import { createFormat } from './format';

const dollars = createFormat();
const dong = createFormat({ language: 'vi', currency: 'VND', decimals: 0 });

describe('formatMoney', () => {
  test.each([
    ['1240.5', '$1,240.50'],
    ['-12', '−$12.00'],
    ['99999999999999.99', '$99,999,999,999,999.99'],
  ])('shows %s dollars as %s', (amount, expected) => {
    expect(dollars.formatMoney(amount)).toBe(expected);
  });

  test('shows dong in Vietnamese with dots, no decimals and the symbol last', () => {
    expect(dong.formatMoney('1250000000.00')).toBe('1.250.000.000\u00a0₫');
  });

  test('signs a positive amount on request, but never zero', () => {
    const amounts = ['5', '0'].map(amount => dollars.formatMoney(amount, { signed: true }));

    expect(amounts).toEqual(['+$5.00', '$0.00']);
  });
});

describe('parseAmount', () => {
  test.each([
    ['19,90', '19.90'],
    ['19.9', '19.90'],
    ['19.', '19.00'],
    ['.5', '0.50'],
    ['$1,240.00', '1240.00'],
    ['1.240,50', '1240.50'],
    ['1,240', '1240.00'],
    ['１２０', '120.00'],
  ])('reads %s as %s dollars', (text, expected) => {
    expect(dollars.parseAmount(text)).toBe(expected);
  });

  test.each(['1,2,3', '19.905', '', '.', '-5', '1e3', 'ten', '123456789012345'])(
    'refuses "%s"',
    text => {
      expect(dollars.parseAmount(text)).toBeNull();
    },
  );

  test.each(['en', 'vi'])('reads 150.000 as 150,000 dong in %s', language => {
    const { parseAmount } = createFormat({ language, currency: 'VND', decimals: 0 });

    expect(parseAmount('150.000')).toBe('150000.00');
  });

  test('refuses a fraction of a dong', () => {
    expect(dong.parseAmount('150.5')).toBeNull();
  });
});

describe('store time', () => {
  const createStoreFormat = options =>
    createFormat({ getCurrentInstant: () => '2027-01-15T18:00:00Z', ...options });

  test.each([
    ['+07:00', '16 Jan 2027, 00:30'],
    ['-03:30', '15 Jan 2027, 14:00'],
  ])('shows an instant at offset %s', (utcOffset, expected) => {
    const { formatDateTime } = createStoreFormat({ utcOffset });

    expect(formatDateTime('2027-01-15T17:30:00.123456Z')).toBe(expected);
  });

  test.each([
    ['2027-01-16', 'Today'],
    ['2027-01-15', 'Yesterday'],
    ['2027-01-02', '2 Jan'],
    ['2026-12-31', '31 Dec 2026'],
  ])("names %s relative to the store's day", (date, expected) => {
    expect(createStoreFormat({ utcOffset: '+07:00' }).formatRelativeDate(date)).toBe(expected);
  });

  test.each([
    ['zh', '2027年1月15日'],
    ['vi', '15/01/2027'],
  ])('writes a date the %s way', (language, expected) => {
    expect(createStoreFormat({ language }).formatDate('2027-01-15')).toBe(expected);
  });
});

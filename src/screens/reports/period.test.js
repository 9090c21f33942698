import { createPeriod, getComparisonRange, getTrendScope, stepPeriod } from './period';

test('steps from a long month to the whole of a short one', () => {
  expect(stepPeriod(createPeriod('month', '2027-03-31'), -1)).toEqual({
    kind: 'month',
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test('compares a month in progress with the same days of the month before', () => {
  expect(getComparisonRange(createPeriod('month', '2027-01-15'), '2027-01-15')).toEqual({
    startDate: '2026-12-01',
    endDate: '2026-12-15',
  });
});

test('never lets a comparison overlap the period itself', () => {
  const { endDate } = getComparisonRange(createPeriod('month', '2027-03-30'), '2027-03-30');

  expect(endDate).toBe('2027-02-28');
});

test('charts a long range by month', () => {
  const period = { kind: 'range', startDate: '2026-01-01', endDate: '2026-12-31' };

  expect(getTrendScope(period, 6).trendInterval).toBe('month');
});

import { addDays, addMonths, countDays, getMonthRange, getWeekRange } from '../../utils/dates';

export const PERIOD_KINDS = ['day', 'week', 'month', 'range'];

const MAX_DAILY_POINT_COUNT = 62;

const shiftRange = ({ startDate, endDate }, dayCount) => ({
  startDate: addDays(startDate, dayCount),
  endDate: addDays(endDate, dayCount),
});

/** Returns `{kind, startDate, endDate}` for the period around `date`. A range is the last 30 days. */
export function createPeriod(kind, date) {
  const ranges = {
    day: { startDate: date, endDate: date },
    week: getWeekRange(date),
    month: getMonthRange(date),
    range: { startDate: addDays(date, -29), endDate: date },
  };
  return { kind, ...ranges[kind] };
}

/** Returns the period before (`step` -1) or after (`step` 1). */
export function stepPeriod(period, step) {
  const { kind, startDate, endDate } = period;
  return kind === 'month'
    ? createPeriod(kind, addMonths(startDate, step))
    : { kind, ...shiftRange(period, step * countDays(startDate, endDate)) };
}

/** Returns the period before, cut to as many days as have passed while `period` is in progress. */
export function getComparisonRange(period, today) {
  const { startDate, endDate } = stepPeriod(period, -1);
  if (period.endDate <= today) {
    return { startDate, endDate };
  }
  const elapsedEndDate = addDays(startDate, countDays(period.startDate, today) - 1);
  return { startDate, endDate: elapsedEndDate < endDate ? elapsedEndDate : endDate };
}

/** Returns what the chart shows. One day is shown after the days that led up to it. */
export function getTrendScope({ kind, startDate, endDate }, leadingDayCount) {
  return {
    trendRange: {
      startDate: kind === 'day' ? addDays(endDate, -leadingDayCount) : startDate,
      endDate,
    },
    trendInterval: countDays(startDate, endDate) > MAX_DAILY_POINT_COUNT ? 'month' : 'day',
  };
}

export function formatPeriod({ kind, startDate, endDate }, { formatDate }) {
  if (kind === 'day' || kind === 'month') {
    return formatDate(startDate, kind === 'day' ? 'weekday' : 'month');
  }
  // Without years, so that the label fits beside the store's name. The chart gives the full dates.
  return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
}

import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

// A date is a "YYYY-MM-DD" string in a store's calendar. An instant is an RFC 3339 string.

const MILLISECONDS_PER_MINUTE = 60 * 1000;

export const isDateString = value => /^\d{4}-\d{2}-\d{2}$/.test(value);

/** Returns midnight of `date` in the device's time zone. */
export const parseDateString = date => parseISO(date);

const toDateString = deviceDate => lightFormat(deviceDate, 'yyyy-MM-dd');

export const addDays = (date, dayCount) => toDateString(addDaysToDate(parseISO(date), dayCount));

export const addMonths = (date, monthCount) =>
  toDateString(addMonthsToDate(parseISO(date), monthCount));

/** Counts both `startDate` and `endDate`. */
export const countDays = (startDate, endDate) =>
  differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;

/** A week runs from Monday to Sunday. */
export const getWeekRange = date => ({
  startDate: toDateString(startOfISOWeek(parseISO(date))),
  endDate: toDateString(endOfISOWeek(parseISO(date))),
});

export const getMonthRange = date => ({
  startDate: toDateString(startOfMonth(parseISO(date))),
  endDate: toDateString(endOfMonth(parseISO(date))),
});

function toStoreDateTime(instant, utcOffset) {
  const [hours, minutes] = utcOffset.slice(1).split(':').map(Number);
  const offsetMinutes = (utcOffset.startsWith('-') ? -1 : 1) * (hours * 60 + minutes);
  const shiftedTime = parseISO(instant).getTime() + offsetMinutes * MILLISECONDS_PER_MINUTE;
  return new Date(shiftedTime).toISOString();
}

/** `utcOffset` is a store's `utc_offset`, such as "+07:00". */
export const toStoreDate = (instant, utcOffset) => toStoreDateTime(instant, utcOffset).slice(0, 10);

export const toStoreTime = (instant, utcOffset) =>
  toStoreDateTime(instant, utcOffset).slice(11, 16);

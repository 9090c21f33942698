import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';

import { i18n } from '../i18n';
import { addDays, isDateString, parseDateString, toStoreDate, toStoreTime } from './dates';

const DATE_LOCALES = {
  en: {
    locale: enUS,
    patterns: {
      medium: 'd MMM yyyy',
      short: 'd MMM',
      weekday: 'EEE d MMM',
      weekdayShort: 'EEE',
      month: 'MMMM yyyy',
      monthShort: 'MMM',
    },
  },
  zh: {
    locale: zhCN,
    patterns: {
      medium: 'yyyy年M月d日',
      short: 'M月d日',
      weekday: 'M月d日 EEE',
      weekdayShort: 'EEE',
      month: 'yyyy年M月',
      monthShort: 'M月',
    },
  },
  vi: {
    locale: vi,
    patterns: {
      medium: 'dd/MM/yyyy',
      short: 'dd/MM',
      weekday: 'EEE, dd/MM',
      weekdayShort: 'EEEEE',
      month: "'Tháng' M/yyyy",
      monthShort: "'Th'M",
    },
  },
};

/** Creates the date functions of `useFormat`. Instants are shown in the store's time. */
export function createDateFormat({ language, utcOffset, getCurrentInstant }) {
  const { locale, patterns } = DATE_LOCALES[language];
  const t = i18n.getFixedT(language, 'common');

  const toDate = value => (isDateString(value) ? value : toStoreDate(value, utcOffset));
  const getToday = () => toDate(getCurrentInstant());
  const formatTime = instant => toStoreTime(instant, utcOffset);
  const formatDate = (value, style = 'medium') =>
    format(parseDateString(toDate(value)), patterns[style], { locale });

  const isInCurrentYear = date => date.slice(0, 4) === getToday().slice(0, 4);

  function formatRelativeDate(value) {
    const date = toDate(value);
    const today = getToday();
    if (date === today) {
      return t('common:today');
    }
    if (date === addDays(today, -1)) {
      return t('common:yesterday');
    }
    return formatDate(date, isInCurrentYear(date) ? 'short' : 'medium');
  }

  function formatDateRange(startDate, endDate) {
    const style = isInCurrentYear(startDate) && isInCurrentYear(endDate) ? 'short' : 'medium';
    return startDate === endDate
      ? formatDate(startDate, style)
      : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  }

  return {
    utcOffset,
    getToday,
    toStoreDate: toDate,
    formatDate,
    formatTime,
    formatRelativeDate,
    formatDateTime: instant => `${formatDate(instant)}, ${formatTime(instant)}`,
    formatRelativeDateTime: instant => `${formatRelativeDate(instant)} ${formatTime(instant)}`,
    formatDateRange,
  };
}

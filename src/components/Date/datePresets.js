import { addDays, addMonths, getMonthRange } from '../../utils/dates';

/** Returns the usual ranges that end on or before `today`, keyed by their translation key. */
export function getDatePresets(today) {
  const yesterday = addDays(today, -1);
  return {
    today: { startDate: today, endDate: today },
    yesterday: { startDate: yesterday, endDate: yesterday },
    last7Days: { startDate: addDays(today, -6), endDate: today },
    last30Days: { startDate: addDays(today, -29), endDate: today },
    thisMonth: { startDate: getMonthRange(today).startDate, endDate: today },
    lastMonth: getMonthRange(addMonths(today, -1)),
    thisYear: { startDate: `${today.slice(0, 4)}-01-01`, endDate: today },
  };
}

export function findPresetKey(range, today) {
  const presets = getDatePresets(today);
  return Object.keys(presets).find(
    key => presets[key].startDate === range?.startDate && presets[key].endDate === range?.endDate,
  );
}

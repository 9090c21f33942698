import { useFormat } from '../../context/FormatContext';
import { countDays } from '../../utils/dates';
import { isDebtor } from './sortCustomers';

function getTone(dayCount) {
  if (dayCount > 60) {
    return 'error';
  }
  return dayCount > 30 ? 'warning' : 'neutral';
}

/** Returns `{dayCount, tone}` for the customer's oldest debt, or null if none predates today. */
export function useDebtAge(customer) {
  const { getToday } = useFormat();
  if (!isDebtor(customer) || !customer.oldest_debt_date) {
    return null;
  }
  const dayCount = countDays(customer.oldest_debt_date, getToday()) - 1;
  return dayCount > 0 ? { dayCount, tone: getTone(dayCount) } : null;
}

import { flatten } from 'lodash';

import { joinDetails } from '../../utils/text';
import { ACTIONS } from './actions';

const MAX_LISTED_COUNT = 3;

/** Returns the functions that turn an entry's `details` into text. Each accepts an absent value. */
function createFormatters(t, format) {
  const formatMoney = amount => (amount ? format.formatMoney(amount) : null);
  return {
    t,
    formatMoney,
    formatPieces: count => t('common:pieceCount', { count }),
    formatRefund: amount =>
      Number(amount) > 0 && t('detail.refunded', { amount: formatMoney(amount) }),
    formatEnteredAt: time => time && t('detail.enteredAt', { time: format.formatDateTime(time) }),
    formatDate: date => date && format.formatDate(date),
    formatList: (names, totalCount = names.length) =>
      names.slice(0, MAX_LISTED_COUNT).join(', ') +
      (totalCount > MAX_LISTED_COUNT
        ? ` ${t('detail.moreCount', { number: totalCount - MAX_LISTED_COUNT })}`
        : ''),
  };
}

/** Puts an audit entry in plain words. An action that a newer server records is still listed. */
export function describeEntry({ action, details, member_name: memberName }, t, format) {
  const formatters = createFormatters(t, format);
  const { icon = 'history', tone = 'neutral', hasNoDocument, describe } = ACTIONS[action] ?? {};
  return {
    icon,
    tone,
    hasDocument: !hasNoDocument,
    title: t([`action.${action}`, 'action.unknown'], {
      replace: { ...details, member_name: memberName },
    }),
    summary: joinDetails(...flatten(describe?.(details, formatters))),
    amount: formatters.formatMoney(details.amount ?? details.net_value) ?? undefined,
  };
}

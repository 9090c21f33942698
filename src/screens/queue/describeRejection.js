import { i18n } from '../../i18n';
import { getErrorMessage, getFailingLines } from '../../utils/errors';
import { formatVariantName } from '../../utils/text';

const t = i18n.getFixedT(null, 'queue');

/** Returns `{line, availableQty}` for those of `lines` that `error` says are short. */
export function findShortages(lines, error) {
  const detailsByLineId = getFailingLines(error);
  return lines.flatMap(line => {
    const availableQty = detailsByLineId[line.id]?.available_qty;
    return line.qty > availableQty ? [{ line, availableQty: Math.max(availableQty, 0) }] : [];
  });
}

export function describeShortage(name, availableQty) {
  return availableQty > 0
    ? t('cause.shortage', { name, qty: availableQty })
    : t('cause.soldOut', { name });
}

/** Returns why the server rejected `entry`, naming the first style that is short. */
export function describeRejection(entry, catalog) {
  const [shortage] = findShortages(entry.request.lines ?? [], entry.error);
  const match = shortage && catalog.getVariant(shortage.line.variant_id);
  if (match) {
    const name = [match.product.name, formatVariantName(match.variant)].filter(Boolean).join(', ');
    return describeShortage(name, shortage.availableQty);
  }
  return entry.error.code === 'not_found' ? t('cause.notFound') : getErrorMessage(entry.error);
}

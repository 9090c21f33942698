import { MAX_LINE_QTY } from '../../constants/limits';

/** Returns the integer that the digits of `text` spell, at most `max`, or null without digits. */
export function parseQuantity(text, max = MAX_LINE_QTY) {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  return digits === '' ? null : Math.min(Number(digits), max);
}

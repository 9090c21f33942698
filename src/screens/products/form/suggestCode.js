import { maxBy } from 'lodash';

import { getNameKey } from './options';

const NUMBERED_CODE = /^(.*?)(\d{1,9})$/;
const CODE_BEFORE_FIRST = 'S-000';

/** Returns the next unused code after that of the newest product whose code ends in a number. */
export function suggestCode(products) {
  const numberedProducts = products.filter(product => NUMBERED_CODE.test(product.code));
  const latestCode = maxBy(numberedProducts, 'id')?.code ?? CODE_BEFORE_FIRST;
  const [, prefix, digits] = latestCode.match(NUMBERED_CODE);
  const usedKeys = new Set(products.map(product => getNameKey(product.code)));
  const formatCode = number => prefix + String(number).padStart(digits.length, '0');

  let number = Number(digits) + 1;
  while (usedKeys.has(getNameKey(formatCode(number)))) {
    number += 1;
  }
  return formatCode(number);
}

import { memoize, sortBy } from 'lodash';

import { swatches } from '../../theme';

const CHINESE_CHARACTER = /[\u4e00-\u9fff]/;

// Longest first, so that "navy blue" is tried before "blue".
const SWATCH_NAMES = sortBy(
  Object.entries(swatches).flatMap(([color, names]) => names.map(name => ({ name, color }))),
  ({ name }) => -name.length,
);

/** Returns the hex colour that `colorName` mentions, or undefined when it mentions none. */
export const findSwatchColor = memoize(colorName => {
  const words = ` ${colorName.normalize('NFC').toLowerCase().replace(/[-/,]/g, ' ')} `;
  // Chinese has no spaces; other names must be whole words, or "tan" would match "tangerine".
  const isMentioned = ({ name }) =>
    words.includes(CHINESE_CHARACTER.test(name) ? name : ` ${name} `);
  return SWATCH_NAMES.find(isMentioned)?.color;
});

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SHORT_REFERENCE_LENGTH = 8;

/** Removes case and accents. The server applies the same steps; see testdata/search.json. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();
}

export function matchesSearch(text, query) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

/** Returns the reference that finds an order whose receipt was printed before it had a number. */
export function getShortReference(clientUuid) {
  return clientUuid.slice(0, SHORT_REFERENCE_LENGTH).toUpperCase();
}

/** Returns "A-12 · Today", leaving out the `details` that are absent. */
export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** Returns "Indigo 32". A variant may lack a colour, a size or both. */
export function formatVariantName({ color, size }) {
  return [color, size].filter(Boolean).join(' ');
}

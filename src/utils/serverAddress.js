// A regular expression, because React Native's URL class accepts any string.
const SERVER_ADDRESS = /^(https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;

/** Returns the address without a trailing slash, or null. The scheme defaults to HTTPS. */
export function parseServerAddress(text, { isHttpsRequired = false } = {}) {
  const trimmedText = text.trim();
  const address = trimmedText.includes('://') ? trimmedText : `https://${trimmedText}`;
  const match = SERVER_ADDRESS.exec(address);
  if (!match) {
    return null;
  }
  const [, scheme, host, port = '', path = ''] = match;
  if (isHttpsRequired && scheme.toLowerCase() !== 'https') {
    return null;
  }
  return `${scheme}://${host}`.toLowerCase() + port + path.replace(/\/+$/, '');
}

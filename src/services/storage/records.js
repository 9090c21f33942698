// A record is a stored JSON value with the version of its format.

export const serializeRecord = ({ version }, value) => JSON.stringify({ version, value });

/** Returns undefined if `text` is missing, damaged, of another version or fails `isValid`. */
export function parseRecord(text, { version, isValid }) {
  try {
    const record = JSON.parse(text);
    return record.version === version && isValid(record.value) ? record.value : undefined;
  } catch {
    return undefined;
  }
}

export async function readRecord(storage, key, format) {
  return parseRecord(await storage.getItem(key), format);
}

export function writeRecord(storage, key, format, value) {
  return storage.setItem(key, serializeRecord(format, value));
}

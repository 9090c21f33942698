/**
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string} name
 * @property {string} type MIME type.
 * @property {number} size In bytes.
 * @property {object} formPart The value to append to a FormData for upload.
 */

/** @returns {PickedFile} */
export function createPickedFile({ uri, name, type, size }) {
  // Android refuses to send a file part that has no content type.
  const formPart = { uri, name, type: type ?? 'application/octet-stream' };
  return { ...formPart, size, formPart };
}

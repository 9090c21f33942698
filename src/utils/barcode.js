import JsBarcode from 'jsbarcode';

// The blank margin that a scanner needs on each side.
const QUIET_ZONE_MODULE_COUNT = 11;
const BAR = /1+/g;

function encodeModules(text, format) {
  const target = {};
  // With a `valid` callback, JsBarcode leaves `encodings` unset instead of throwing.
  JsBarcode(target, text, { format, flat: true, valid: () => {} });
  return target.encodings?.map(encoding => encoding.data).join('');
}

/**
 * Returns the SVG `viewBox` and `path` of `text` as an EAN-13 if it is one, or else as Code 128.
 * Returns null for text that neither can hold, such as Chinese.
 */
export function buildBarcodeShape(text) {
  // Given 12 digits, the EAN-13 encoder would append a check digit and so change the code.
  const modules =
    (text.length === 13 && encodeModules(text, 'EAN13')) || encodeModules(text, 'CODE128');
  if (!modules) {
    return null;
  }
  const bars = [...modules.matchAll(BAR)].map(
    ({ 0: bar, index }) => `M${QUIET_ZONE_MODULE_COUNT + index} 0h${bar.length}v1h-${bar.length}z`,
  );
  return { viewBox: `0 0 ${modules.length + 2 * QUIET_ZONE_MODULE_COUNT} 1`, path: bars.join('') };
}

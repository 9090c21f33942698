import { get } from 'lodash';

import { formatVariantName } from '../../../utils/text';

/** Returns the form field and the message for a refusal that has a field, or else undefined. */
export function describeRefusal(t, error, { request, product }) {
  const detail = error.details?.[0] ?? {};
  if (error.code === 'duplicate_key' && detail.field === 'code') {
    return { name: 'code', message: t('form.errors.duplicateCode') };
  }
  if (error.code === 'duplicate_key' && detail.field?.endsWith('.barcode')) {
    const barcode = get(request, detail.field);
    return { name: 'barcodes', message: t('form.errors.duplicateBarcode', { barcode }) };
  }
  const stockedVariant = product?.variants.find(variant => variant.id === detail.line_id);
  if (error.code === 'invalid_state' && stockedVariant) {
    const name = formatVariantName(stockedVariant);
    return { name: detail.field, message: t('form.errors.holdsStock', { name }) };
  }
  return undefined;
}

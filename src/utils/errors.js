import { keyBy } from 'lodash';

import { i18n } from '../i18n';

/** Translates an error's code. An error's own `message` is technical and is never shown. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error?.code}`, 'errors:unknown']);
}

export const isOfflineError = error => error?.code === 'offline';

/** Returns the details of a refusal, keyed by the `id` of the request's line. */
export function getFailingLines(error) {
  const lineDetails = (error?.details ?? []).filter(detail => detail.line_id);
  return keyBy(lineDetails, 'line_id');
}

import { getErrorMessage } from '../../utils/errors';

const FILE_CAUSE_PATTERN = /^file\.(\w+)(?:\[(\d+)\])?$/;

/** Explains a refusal of the whole file by the cause that its first detail names. */
export function getImportErrorMessage(error, t) {
  const [, cause, rowNumber] = FILE_CAUSE_PATTERN.exec(error.details?.[0]?.field ?? '') ?? [];
  if (cause) {
    return t([`data:fileError.${cause}`, 'data:fileError.format'], { rowNumber });
  }
  return error.code === 'payload_too_large' ? t('data:fileError.size') : getErrorMessage(error);
}

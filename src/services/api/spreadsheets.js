// A 20 MB file takes minutes on a market's mobile connection.
const FILE_TIMEOUT_MS = 5 * 60 * 1000;

const IMPORT_PATHS = { products: '/product-imports', customers: '/customer-imports' };
const DOWNLOAD_CONFIG = { responseType: 'blob', timeout: FILE_TIMEOUT_MS };

/**
 * `columnMapping` gives fields by column index. `onProgress` receives the uploaded share, 0 to 1.
 * @returns {Promise<import('./schema').ProductImport | import('./schema').CustomerImport>}
 */
export function uploadImport(client, { kind, file, storeId, columnMapping, isDryRun, onProgress }) {
  const formData = new FormData();
  formData.append('file', file.formPart);
  formData.append('dry_run', String(isDryRun));
  formData.append('column_mapping', JSON.stringify(columnMapping));
  if (kind === 'products') {
    formData.append('store_id', storeId);
  }
  return client.upload(IMPORT_PATHS[kind], formData, {
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  });
}

/** @returns {Promise<Blob>} */
export const downloadTemplate = (client, { kind, language }) =>
  client.get('/import-templates', { kind, language }, DOWNLOAD_CONFIG);

/** @returns {Promise<Blob>} */
export const downloadExport = (client, { kind, storeId, range, language }) =>
  client.get(
    '/exports',
    { kind, language, store: storeId, start_date: range?.startDate, end_date: range?.endDate },
    DOWNLOAD_CONFIG,
  );

/** @typedef {import('./schema').Product} Product */

// A photo is far larger than any JSON request, and market halls have a weak signal.
const PHOTO_UPLOAD_TIMEOUT_MS = 60000;

/** @returns {Promise<Product>} */
export const getProduct = (client, id) => client.get(`/products/${id}`);

/**
 * @param {import('./schema').CreateProductRequest} request
 * @returns {Promise<Product>}
 */
export const createProduct = (client, request) => client.post('/products', request);

/**
 * @param {import('./schema').UpdateProductRequest} request
 * @returns {Promise<Product>}
 */
export const updateProduct = (client, id, request) => client.patch(`/products/${id}`, request);

/** @returns {Promise<import('./schema').ProductDeletion>} */
export const deleteProduct = (client, id) => client.delete(`/products/${id}`);

/** @returns {Promise<Product>} */
export const generateProductBarcodes = (client, id) => client.post(`/products/${id}/barcodes`);

/** @returns {Promise<Product>} */
export function addProductPhoto(client, id, file, clientUuid) {
  const formData = new FormData();
  formData.append('file', file.formPart);
  return client.upload(`/products/${id}/photos`, formData, {
    params: { client_uuid: clientUuid },
    timeout: PHOTO_UPLOAD_TIMEOUT_MS,
  });
}

/** @returns {Promise<import('./schema').ProductSalesList>} */
export const listProductSales = (client, storeId) =>
  client.get('/product-sales', { store: storeId });

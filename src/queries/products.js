import { difference, isEqual } from 'lodash';

import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { useIdempotentMutation } from '../hooks/useIdempotentMutation';
import {
  addProductPhoto,
  createProduct,
  deleteProduct,
  generateProductBarcodes,
  getProduct,
  listProductSales,
  updateProduct,
} from '../services/api/products';

export const useProduct = (id, options) =>
  useApiQuery(['product', id], client => getProduct(client, id), options);

const toUnitsByProductId = ({ items }) =>
  Object.fromEntries(items.map(item => [item.product_id, item.units_sold]));

/** Its `data` maps product IDs to the units sold in the last 7 days. */
export const useProductSales = storeId =>
  useApiQuery(['productSales', storeId], client => listProductSales(client, storeId), {
    select: toUnitsByProductId,
  });

/** Creates a product, or updates the product `id`. */
export const useSaveProduct = id =>
  useIdempotentMutation((client, request) =>
    id ? updateProduct(client, id, request) : createProduct(client, request),
  );

export const useSetProductArchived = id =>
  useApiMutation((client, archived) => updateProduct(client, id, { archived }));

export const useDeleteProduct = id => useApiMutation(client => deleteProduct(client, id));

export const useGenerateProductBarcodes = id =>
  useApiMutation(client => generateProductBarcodes(client, id));

/**
 * Uploads those of `photos` that have a `file`, then puts all in the order of `photos`.
 * A photo's `id` is its idempotency key, so a repeat after a failure adds none twice.
 */
async function savePhotos(client, { product, photos }) {
  let latestProduct = product;
  for (const { id, file } of photos.filter(photo => photo.file)) {
    latestProduct = await addProductPhoto(client, product.id, file, id);
  }
  const addedPaths = difference(latestProduct.photo_paths, product.photo_paths);
  const orderedPaths = photos.map(photo => photo.path ?? addedPaths.shift());
  const photoPaths = [...orderedPaths, ...addedPaths];
  return isEqual(photoPaths, latestProduct.photo_paths)
    ? latestProduct
    : updateProduct(client, product.id, { photo_paths: photoPaths });
}

export const useSaveProductPhotos = () => useApiMutation(savePhotos);

import { memoize, orderBy, uniq } from 'lodash';
import { getEnv } from 'mobx-state-tree';

import { listProductChanges } from '../services/api/sync';
import { normalizeSearchText } from '../utils/text';
import { createCachedCollection } from './createCachedCollection';

const UPC_A = /^\d{12}$/;
const EAN_13_FORM_OF_UPC_A = /^0\d{12}$/;

/** Memoizes a function of one immutable object for as long as that object lives. */
function memoizeWeakly(compute) {
  return Object.assign(memoize(compute), { cache: new WeakMap() });
}

// Each index is built on first use, so that starting the app pays for none of them.
const getSearchText = memoizeWeakly(product =>
  normalizeSearchText(`${product.code} ${product.name}`),
);

const getVariantIndex = memoizeWeakly(productsById => {
  const matchesById = new Map();
  Object.values(productsById).forEach(product =>
    product.variants.forEach(variant => matchesById.set(variant.id, { product, variant })),
  );
  return matchesById;
});

const getBarcodeIndex = memoizeWeakly(productsById => {
  const matchesByBarcode = new Map();
  Object.values(productsById).forEach(product =>
    product.variants
      .filter(variant => variant.barcode && !variant.archived && !product.archived)
      .forEach(variant => matchesByBarcode.set(variant.barcode, { product, variant })),
  );
  return matchesByBarcode;
});

/** Scanners report the same symbol as 12-digit UPC-A or as EAN-13 with a leading zero. */
function getEquivalentBarcode(barcode) {
  if (UPC_A.test(barcode)) {
    return `0${barcode}`;
  }
  return EAN_13_FORM_OF_UPC_A.test(barcode) ? barcode.slice(1) : undefined;
}

export const CatalogStore = createCachedCollection('CatalogStore', {
  version: 1,
  isValidItem: product =>
    typeof product.id === 'string' &&
    [product.colors, product.sizes, product.variants].every(Array.isArray),
  fetchChanges: (self, cursor) => listProductChanges(getEnv(self).client, cursor),
}).views(self => ({
  /** The products on sale, newest first. IDs are UUIDv7, so they sort in creation order. */
  get products() {
    const products = Object.values(self.itemsById).filter(product => !product.archived);
    return orderBy(products, 'id', 'desc');
  },

  get categories() {
    const categories = uniq(self.products.map(product => product.category)).filter(Boolean);
    return categories.sort((left, right) => left.localeCompare(right));
  },

  getProduct: productId => self.itemsById[productId],

  /** Returns `{product, variant}`, archived ones included. */
  getVariant: variantId => getVariantIndex(self.itemsById).get(variantId),

  /** Returns the `{product, variant}` on sale with exactly this barcode. */
  findByBarcode(text) {
    const barcode = text.trim();
    const matchesByBarcode = getBarcodeIndex(self.itemsById);
    return matchesByBarcode.get(barcode) ?? matchesByBarcode.get(getEquivalentBarcode(barcode));
  },

  /** Builds what a search needs ahead of the first keystroke, while the keyboard opens. */
  prepareSearch() {
    getBarcodeIndex(self.itemsById);
    self.products.forEach(product => getSearchText(product));
  },

  /** Matches `query` against part of a code or name, or a whole barcode. */
  searchProducts({ query = '', category = null }) {
    const searchText = normalizeSearchText(query);
    const products = category
      ? self.products.filter(product => product.category === category)
      : self.products;
    if (!searchText) {
      return products;
    }
    const barcodeProduct = self.findByBarcode(query)?.product;
    return products.filter(
      product => product === barcodeProduct || getSearchText(product).includes(searchText),
    );
  },
}));

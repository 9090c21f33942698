// The older styles stay without barcodes, so that the demo can also show how they are created.
const LABELLED_PRODUCT_COUNT = 10;

module.exports = async function loadBarcodes({ api, products }) {
  for (const product of products.slice(0, LABELLED_PRODUCT_COUNT)) {
    await api.post(`/products/${product.id}/barcodes`);
  }
};

import { buildProduct } from '../testing/builders';
import { createTestStores } from '../testing/createTestStores';

const loadCatalog = async products => (await createTestStores({ products })).stores.catalog;

function buildProductWithBarcodes(barcodes) {
  const product = buildProduct({ colors: [], sizes: barcodes });
  const variants = product.variants.map(variant => ({ ...variant, barcode: variant.size }));
  return { ...product, variants };
}

test('lists products on sale, newest first', async () => {
  const products = [buildProduct(), buildProduct({ archived: true }), buildProduct()];

  const catalog = await loadCatalog(products);

  expect(catalog.products).toEqual([products[2], products[0]]);
});

test.each(['Đầm', 'dam do', 'Đầm đỏ'.normalize('NFD'), 'dr-7'])(
  'finds "Đầm đỏ" by "%s"',
  async query => {
    const dress = buildProduct({ name: 'Đầm đỏ', code: 'DR-7' });

    const catalog = await loadCatalog([dress, buildProduct()]);

    expect(catalog.searchProducts({ query })).toEqual([dress]);
  },
);

test.each([
  ['00417', '00417'],
  ['417', '417'],
  ['036000291452', '0036000291452'],
  ['0417', undefined],
])('the scanned text %s finds the barcode %s', async (text, expected) => {
  const catalog = await loadCatalog([buildProductWithBarcodes(['00417', '417', '0036000291452'])]);

  expect(catalog.findByBarcode(text)?.variant.barcode).toBe(expected);
});

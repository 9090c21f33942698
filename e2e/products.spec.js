const { expect, test } = require('./support');

async function openProduct({ app, shop }, fields) {
  const product = await shop.createProduct(fields);
  await app.signIn(shop.owner);
  await app.open('Products');
  await app.getButton(product.name).click();
  return product;
}

test('saves a new style once when the first response is lost', async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('ProductForm');
  await app.getByLabel('Name').fill('Canvas Tote');
  await app.getByLabel('Retail').fill('19');
  await app.getButton('Opening stock').click();
  await app.getButton('Increase').click();
  await app.getByTestId('grid-done').click();
  const dropResponse = route => route.fetch().then(() => route.abort());
  await app.page.route(`${process.env.SERVER_URL}/products`, dropResponse, { times: 1 });

  await app.getButton('Save style').click();
  await app.getButton('Try again').click();

  await expect(app.getByText('Style saved')).toBeVisible();
  const { items } = await shop.api.get('/products');
  expect(items.map(product => product.stock_qty)).toEqual([1]);
});

test('adds a style with its stock from the Sell tab in one sheet', async ({ app, shop, photo }) => {
  await shop.createProduct({ code: 'TS-118' });
  await app.signIn(shop.owner);

  await app.getButton('Add style').click();
  await app.chooseFile(app.getButton('Add photo'), photo);
  await app.page.getByRole('textbox', { name: 'Retail' }).fill('15');
  await app.getButton('Black').click();
  await app.getByLabel('S–XL').click();
  await app.getButton('size run').click();
  await app.getButton('Save style').click();

  await expect(app.getByTestId('grid-done')).toBeVisible();
  const { items } = await shop.api.get('/products', { search: 'TS-119' });
  expect(items).toMatchObject([{ stock_qty: 4, photo_paths: [expect.any(String)] }]);
});

test('renames a colour and adds a size without losing stock', async ({ app, shop }) => {
  await openProduct({ app, shop }, { qty: 4 });

  await app.getButton('Edit').click();
  await app.getByLabel('Red').click();
  await app.getByLabel('Rename').fill('Wine');
  await app.getButton('Add size').click();
  await app.getByLabel('New size').fill('XL');
  await app.getButton('Save style').click();

  await expect(app.getButton('Wine M 4 in stock')).toBeVisible();
  await expect(app.getButton('Wine XL 0 in stock')).toBeVisible();
});

test('archives a deleted style that has history, and restores it', async ({ app, shop }) => {
  await openProduct({ app, shop }, { qty: 1 });

  await app.getButton('Edit').click();
  await app.getButton('Delete style').click();
  await app.getByLabel('Delete').click();
  await app.getButton('Archived').click();
  await app.getButton('Pocket Tee').click();
  await app.getButton('Edit').click();
  await app.getButton('Restore').click();
  await app.getByLabel('Restore').last().click();

  await expect(app.getButton('Restock')).toBeVisible();
});

test('writes off a damaged piece and shows it in the history', async ({ app, shop }) => {
  await openProduct({ app, shop }, { qty: 4 });

  await app.getButton('Adjust stock').click();
  await app.getButton('Blue M').first().click();
  await app.getButton('Update stock').click();

  await expect(app.getButton('Blue M 3 in stock')).toBeVisible();
  await expect(app.getByText('Damaged')).toBeVisible();
  await expect(app.getByText('23 left')).toBeVisible();
});

test('creates the missing barcodes and prints a label for each variant', async ({ app, shop }) => {
  const product = await openProduct({ app, shop });

  await app.getButton('Price labels').click();
  await app.getButton('Create barcodes').click();
  await expect(app.getByText(/^20\d{11}$/)).toBeVisible();
  await app.getButton('Print 6 labels').click();

  const { html } = await app.readPrinted();
  const { variants } = await shop.api.get(`/products/${product.id}`);
  expect(html.match(/\b20\d{11}\b/g)).toEqual(variants.map(variant => variant.barcode));
});

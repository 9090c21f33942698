const { expect, test } = require('./support');

test('imports a file after one column is named by hand', async ({ app, shop }) => {
  const buffer = Buffer.from(
    'code,name,size,price,Left\n007,Wrap Dress,M,80,5\n007,Wrap Dress,L,80,3\n',
  );
  await app.signIn(shop.owner);
  await app.open('Import');

  await app.chooseFile(app.getButton('Choose a file'), {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await app.getByText('Left').click();
  await app.page.getByRole('radio', { name: 'Stock', exact: true }).click();
  await expect(app.getByText('Not imported')).toHaveCount(0);
  await app.getButton('Preview import').click();
  await app.getButton('Import 1 style').click();

  await expect(app.getByText('Your styles are imported and ready to sell.')).toBeVisible();
  const { items } = await shop.api.get('/stock-levels', { store: shop.store.id });
  expect(items.map(level => level.qty).sort()).toEqual([3, 5]);
});

test('shares a product export that imports again', async ({ app, shop }) => {
  await shop.createProduct({ name: 'Wrap Dress', qty: 5 });
  await app.signIn(shop.owner);
  await app.open('Export');

  await app.getButton('Export and share').click();

  const { fileName, base64 } = await app.readShared();
  expect(fileName).toMatch(/^products_.+\.xlsx$/);
  await app.open('Import');
  await app.chooseFile(app.getButton('Choose a file'), {
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(base64, 'base64'),
  });
  await app.getButton('Preview import').click();
  await expect(app.getByText('Every row was understood.')).toBeVisible();
});

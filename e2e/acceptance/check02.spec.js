const { expect, test } = require('../support');

test('a product with 2 colours, 3 sizes and a photo has 6 variants and shows in the photo grid', async ({
  app,
  shop,
  photo,
}) => {
  await app.signIn(shop.owner);
  await app.open('Products');

  await app.getButton('Add style').click();
  await app.chooseFile(app.getButton('Add photo'), photo);
  await app.getByLabel('Name').fill('Wrap Dress');
  await app.getByLabel('Retail').fill('49');
  await app.getButton('Black').click();
  await app.getButton('White').click();
  await app.getByLabel('New size').fill('S, M, L');
  await app.getButton('Add size').click();
  await expect(app.getByText('2 colours × 3 sizes = 6 items')).toBeVisible();
  await app.getButton('Save style').click();

  await app.getButton('Wrap Dress').click();
  await expect(app.getButton('0 in stock, sold out')).toHaveCount(6);
  await app.launch();
  await expect(app.getButton('Wrap Dress').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

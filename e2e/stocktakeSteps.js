const { expect } = require('./support');

/** Types `counted` for the first variant of `product`, from the count screen. */
async function countFirstVariant(app, product, counted) {
  await app.getByTestId(`tile-${product.code}`).click();
  await app.getByTestId('grid-quantity').fill(String(counted));
  await app.getByTestId('grid-done').click();
}

/** Posts the stocktake from its review. */
async function updateStock(app) {
  await app.getByTestId('update-stock').click();
  await app.getByTestId('post-dialog').getByRole('button', { name: 'Update stock' }).click();
  await expect(app.getByText('Stocktake ST-001')).toBeVisible();
}

module.exports = { countFirstVariant, updateStock };

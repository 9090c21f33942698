const { expect } = require('@playwright/test');

/** Sells `qty` of the product's first variant to the cart's customer, from the Sell tab. */
async function sellFirstVariant(app, product, qty = 1) {
  await app.getByTestId(`tile-${product.code}`).click();
  await app
    .getByTestId(/^cell-/)
    .first()
    .click({ clickCount: qty });
  await app.getByTestId('grid-done').click();
  // A wide window shows the cart beside the grid, and a narrow one behind the cart bar.
  await expect(app.getByTestId('cart-bar').or(app.getByTestId('save-order'))).toBeVisible();
  if (await app.getByTestId('cart-bar').isVisible()) {
    await app.getByTestId('cart-bar').click();
  }
  await app.getByTestId('save-order').click();
  await expect(app.getByTestId('new-sale')).toBeVisible();
}

/** Waits until the product's tile shows its stock, which means that both are cached. */
async function waitForCachedStock(app, product) {
  await expect(app.getByTestId(`tile-${product.code}`)).toContainText(/\d left/);
}

function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  window.dispatchEvent(new Event('offline'));
}

/**
 * Switches to airplane mode, which lasts through `app.launch()`. Unlike `app.setOffline`, it lets
 * the browser load the preview itself, as a phone loads the installed app.
 */
async function enterAirplaneMode({ page }) {
  await page.route(`${process.env.SERVER_URL}/**`, route => route.abort());
  await page.addInitScript(reportOffline);
  await page.evaluate(reportOffline);
}

async function leaveAirplaneMode({ page }) {
  await page.unroute(`${process.env.SERVER_URL}/**`);
  await page.evaluate(() => {
    delete navigator.onLine;
    window.dispatchEvent(new Event('online'));
  });
}

module.exports = { enterAirplaneMode, leaveAirplaneMode, sellFirstVariant, waitForCachedStock };

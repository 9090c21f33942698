const { expect, test } = require('./support');
const { VIEWPORTS } = require('./support/browser');

test.use({ viewport: VIEWPORTS.tablet });

test("a tablet's rail leaves a stacked screen in one tap", async ({ app, shop }) => {
  await app.signIn(shop.owner);
  await app.open('Settings');
  await expect(app.getByText('Printer paper size')).toBeVisible();

  await app.getByTestId('tab-Reports').click();

  await expect(app.getByTestId('net-sales')).toBeVisible();
});
